import { useEffect, useState } from "react";

const TICK_INTERVAL_MS = 1000;

type Countdown = { remainingSeconds: number; restartCountdown(): void };

/** Counts against the clock, because timers stop while the user is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
	const [startTime, setStartTime] = useState(Date.now);
	const [now, setNow] = useState(startTime);
	const elapsedSeconds = Math.max(0, Math.floor((now - startTime) / 1000));
	const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
	const isRunning = remainingSeconds > 0;
	useEffect(() => {
		if (!isRunning) return;
		const timer = setInterval(() => setNow(Date.now()), TICK_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [isRunning]);
	return { remainingSeconds, restartCountdown: () => setStartTime(Date.now()) };
}
