import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 30_000;

/**
 * The current time in milliseconds since the epoch. It is updated every `TICK_INTERVAL_MS`, for
 * relative times such as "12 min ago".
 */
export function useNow(): number {
	const [now, setNow] = useState(Date.now);
	useEffect(() => {
		const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
		return () => clearInterval(timer);
	}, []);
	return now;
}
