import { MINUTE_MS } from "~/models/duration";
import { getRetryDelayMs } from "~/models/retry-delay";
import { getClient } from "~/queries/instance-query";
import { revalidateLibrary } from "~/queries/library/titles";
import { createQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createChangeApplier } from "./change-applier";
import { watchQueueTransitions } from "./queue-transitions";

/** With a socket, the poll only keeps the stored history cursor recent. */
export const HISTORY_POLL_INTERVAL_MS = { withSocket: 10 * MINUTE_MS, withoutSocket: 30_000 };

/** Keeps one manager's cached data current, over its socket or by polling, until the returned function is called. */
export function followManager(runtime: AppRuntime, instanceId: string): () => void {
	const controller = new AbortController();
	const { applyChange, catchUp } = createChangeApplier(runtime, instanceId, controller.signal);
	const stopWatchingQueues = watchQueueTransitions(runtime, instanceId, applyChange);
	let unsubscribe: (() => void) | null | undefined;
	let pollTimer: ReturnType<typeof setInterval> | undefined;
	let retryTimer: ReturnType<typeof setTimeout> | undefined;
	let failureCount = 0;

	function startPolling(intervalMs: number): void {
		clearInterval(pollTimer);
		pollTimer = setInterval(catchUp, intervalMs);
	}

	/** The hub replays nothing, so everything that can have changed unobserved is read. */
	function readMissedChanges(): void {
		catchUp();
		revalidateLibrary(runtime, instanceId, "resume");
		runtime.queryClient.invalidateQueries(
			{ queryKey: createQueryKey(instanceId, "queueItems") },
			{ cancelRefetch: false },
		);
	}

	function handleConnect(): void {
		if (failureCount > 0) readMissedChanges();
		else catchUp();
		failureCount = 0;
		startPolling(HISTORY_POLL_INTERVAL_MS.withSocket);
	}

	function handleDisconnect(): void {
		if (controller.signal.aborted) return;
		if (failureCount === 0) startPolling(HISTORY_POLL_INTERVAL_MS.withoutSocket);
		retryTimer = setTimeout(connectSocket, getRetryDelayMs(failureCount));
		failureCount += 1;
	}

	async function connectSocket(): Promise<void> {
		try {
			const { changes } = await getClient(runtime, instanceId, "library");
			if (controller.signal.aborted) return;
			unsubscribe = changes?.subscribe(runtime.dependencies.openSocket, {
				onConnect: handleConnect,
				onChange: applyChange,
				onDisconnect: handleDisconnect,
			});
		} catch {
			handleDisconnect();
		}
	}

	readMissedChanges();
	startPolling(HISTORY_POLL_INTERVAL_MS.withoutSocket);
	connectSocket();
	return () => {
		controller.abort();
		stopWatchingQueues();
		clearInterval(pollTimer);
		clearTimeout(retryTimer);
		unsubscribe?.();
	};
}
