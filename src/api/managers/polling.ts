import { delay } from "../delay";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";

const FIRST_POLL_DELAY_MS = 125;
const MAX_POLL_DELAY_MS = 2_000;
const MAX_CONSECUTIVE_FAILURE_COUNT = 4;

/**
 * Polls an accepted job until it has ended or `TIMEOUT_MS.search` has passed, and returns its last state.
 * A failed poll says nothing about the job, so repeated failures give `unconfirmed`.
 */
export async function pollJob<State>(
	initialState: State,
	readState: () => Promise<State>,
	isRunning: (state: State) => boolean,
): Promise<State> {
	const deadline = performance.now() + TIMEOUT_MS.search;
	let state = initialState;
	let delayMs = FIRST_POLL_DELAY_MS;
	let failureCount = 0;
	while (isRunning(state) && performance.now() < deadline) {
		await delay(delayMs);
		delayMs = Math.min(delayMs * 2, MAX_POLL_DELAY_MS);
		try {
			state = await readState();
			failureCount = 0;
		} catch {
			failureCount += 1;
			if (failureCount === MAX_CONSECUTIVE_FAILURE_COUNT) throw new ServiceError("unconfirmed");
		}
	}
	return state;
}
