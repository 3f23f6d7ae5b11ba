const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

/** An exponential backoff. Its jitter spreads the reconnections that follow a restart of a server. */
export function getRetryDelayMs(failureCount: number): number {
	const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
	return delayMs * (0.5 + Math.random() / 2);
}
