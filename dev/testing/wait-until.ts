import { setTimeout as delay } from "node:timers/promises";

const FIRST_INTERVAL_MS = 10;
const MAX_INTERVAL_MS = 100;

/** Repeats `check` until it does not throw and returns its result. On timeout, throws its last error. */
export async function waitUntil<Result>(
	check: () => Result | Promise<Result>,
	timeoutMs = 20_000,
): Promise<Result> {
	const deadline = Date.now() + timeoutMs;
	let intervalMs = FIRST_INTERVAL_MS;
	for (;;) {
		try {
			return await check();
		} catch (error) {
			if (Date.now() >= deadline) throw error;
		}
		await delay(intervalMs);
		intervalMs = Math.min(intervalMs * 2, MAX_INTERVAL_MS);
	}
}
