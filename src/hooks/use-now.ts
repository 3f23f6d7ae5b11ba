import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 30_000;

/** The current time in milliseconds since the epoch, for text such as "12 min ago" that must stay true. */
export function useNow(): number {
	const [now, setNow] = useState(Date.now);
	useEffect(() => {
		const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
		return () => clearInterval(timer);
	}, []);
	return now;
}
