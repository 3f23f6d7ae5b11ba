import { MINUTE_MS } from "./duration";

/** A rendered `now` can be this much older than a timestamp that it is compared with. */
const FUTURE_TOLERANCE_MS = MINUTE_MS;

/** A point in time within this process, on both clocks. */
export type ClockReading = { wallTime: number; monotonicTime: number };

export function readClock(): ClockReading {
	return { wallTime: Date.now(), monotonicTime: performance.now() };
}

/**
 * For an interval that must include a suspension. It takes the larger difference, because the wall clock
 * can be set back and `performance.now()` stops while a phone sleeps. Other intervals use the latter alone.
 */
export function getElapsedMs(start: ClockReading, end: ClockReading = readClock()): number {
	return Math.max(end.wallTime - start.wallTime, end.monotonicTime - start.monotonicTime);
}

/** The age of a stored `Date.now()` value. A future one predates a change of the clock, and is infinitely old. */
export function getAgeMs(timestamp: number, now: number = Date.now()): number {
	const ageMs = now - timestamp;
	return ageMs < -FUTURE_TOLERANCE_MS ? Number.POSITIVE_INFINITY : Math.max(0, ageMs);
}
