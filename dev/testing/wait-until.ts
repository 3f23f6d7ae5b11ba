import { setTimeout as delay } from "node:timers/promises";

const POLL_INTERVAL_MS = 100;

/** Repeats `check` until it does not throw and returns its result. On timeout, throws its last error. */
export async function waitUntil<Result>(
	check: () => Result | Promise<Result>,
	timeoutMs = 20_000,
): Promise<Result> {
	const deadline = Date.now() + timeoutMs;
	for (;;) {
		try {
			return await check();
		} catch (error) {
			if (Date.now() >= deadline) throw error;
		}
		await delay(POLL_INTERVAL_MS);
	}
}
