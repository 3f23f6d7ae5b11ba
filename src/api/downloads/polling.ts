import { delay } from "../delay";
import { ServiceError } from "../http/service-error";
import { readBack } from "../read-back";

/** qBittorrent refreshes its states every 1.5 s, and shows a resume after up to 3 s. */
const EFFECT_TIMEOUT_MS = 6_000;
/** The time that a client gets to fetch a link, or to stop a job's post-processing. */
export const SLOW_EFFECT_TIMEOUT_MS = 20_000;

const FIRST_INTERVAL_MS = 50;
const MAX_INTERVAL_MS = 500;

/**
 * Repeats `read`, which verifies an accepted write, until it returns a truthy value or `timeoutMs` has
 * passed. Returns the last value.
 */
export async function pollResult<Result>(
	read: () => Promise<Result>,
	timeoutMs = EFFECT_TIMEOUT_MS,
): Promise<Result> {
	const deadline = performance.now() + timeoutMs;
	for (
		let intervalMs = FIRST_INTERVAL_MS;
		;
		intervalMs = Math.min(intervalMs * 2, MAX_INTERVAL_MS)
	) {
		const isLastRead = performance.now() >= deadline;
		const result = await readBack(read);
		if (result || isLastRead) return result;
		await delay(intervalMs);
	}
}

/** Throws `no_effect` unless `hasEffect` becomes true within `timeoutMs`. */
export async function confirmEffect(
	hasEffect: () => Promise<boolean>,
	timeoutMs?: number,
): Promise<void> {
	if (!(await pollResult(hasEffect, timeoutMs))) throw new ServiceError("no_effect");
}
