/** A manager announces one change in several messages, which arrive within about this time. */
const COLLECTION_DELAY_MS = 100;

/**
 * Returns a function that requests a run of `task`. Requests that arrive before a run starts share it.
 * A run starts at least `cooldownMs` after the end of the previous one, and none starts after `signal`
 * has aborted. A rejection of `task` is ignored.
 */
export function createCoalescingTask(
	task: () => Promise<unknown>,
	cooldownMs: number,
	signal: AbortSignal,
): () => void {
	let timer: ReturnType<typeof setTimeout> | undefined;
	let isBusy = false;
	let isRequested = false;

	async function runIfRequested(): Promise<void> {
		isBusy = isRequested;
		if (!isRequested) return;
		isRequested = false;
		await task().catch(() => undefined);
		if (!signal.aborted) timer = setTimeout(runIfRequested, cooldownMs);
	}

	signal.addEventListener("abort", () => clearTimeout(timer));
	return () => {
		isRequested = true;
		if (isBusy || signal.aborted) return;
		isBusy = true;
		timer = setTimeout(runIfRequested, COLLECTION_DELAY_MS);
	};
}
