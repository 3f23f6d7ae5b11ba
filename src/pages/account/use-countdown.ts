import { useEffect, useState } from "react";
import { getElapsedMs, readClock } from "~/models/clock";

const TICK_INTERVAL_MS = 1000;

type Countdown = { remainingSeconds: number; restartCountdown(): void };

/** Compares clock readings instead of counting ticks, because timers stop while the app is suspended. */
export function useCountdown(durationSeconds: number): Countdown {
	const [start, setStart] = useState(readClock);
	const [now, setNow] = useState(start);
	const elapsedSeconds = Math.max(0, Math.floor(getElapsedMs(start, now) / 1000));
	const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
	const isRunning = remainingSeconds > 0;
	useEffect(() => {
		if (!isRunning) return;
		const timer = setInterval(() => setNow(readClock()), TICK_INTERVAL_MS);
		return () => clearInterval(timer);
	}, [isRunning]);
	return { remainingSeconds, restartCountdown: () => setStart(readClock()) };
}
