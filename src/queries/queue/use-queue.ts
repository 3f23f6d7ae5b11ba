import { useAtomValue } from "jotai";
import { MINUTE_MS } from "~/models/duration";
import type { Instance } from "~/models/instances/instance";
import type { Download, DownloadList } from "~/models/queue/download";
import type { ClientQueue } from "~/models/queue/pause-all";
import {
	isRowOfInstance,
	joinQueue,
	type ManagedItem,
	type QueueRow,
} from "~/models/queue/queue-row";
import type { InstanceQuery } from "~/queries/instance-query";
import {
	type InstanceLoadState,
	isAnyInstancePending,
	useInstanceQueries,
} from "~/queries/use-instance-queries";
import { useFocusTime } from "~/queries/use-is-visible";
import { useStableArray } from "~/queries/use-stable-array";
import type { AppRuntime } from "~/runtime/app-runtime";
import { isConnectedAtom } from "~/state/instance-checks";
import { useEnabledInstances } from "~/state/instances";
import {
	getDownloadsQuery,
	getQueueItemsQuery,
	MANAGER_POLL_INTERVAL_MS,
	QUEUE_POLL_INTERVAL_MS,
} from "./queue";
import { useStableQueue } from "./use-stable-queue";

export type Queue = {
	/** Unsorted. A row keeps its identity until it changes. */
	rows: QueueRow[];
	/** The download clients that have data. */
	clients: ClientQueue[];
	states: InstanceLoadState[];
	/** The instances that cannot be reached, whose rows show cached values. */
	staleIds: ReadonlySet<string>;
	isLoading: boolean;
	refetch(): Promise<unknown>;
};

type QueueOptions = {
	/** Limits the result to one client or manager. */
	instanceId?: string;
	/** Managers are polled no more often than `MANAGER_POLL_INTERVAL_MS`. */
	pollIntervalMs?: number;
};

/** The other instances of the selected one's kind are read only once, to detect an ambiguous join. */
function limitPolling<Data>(
	getQuery: (runtime: AppRuntime, instanceId: string) => InstanceQuery<Data>,
	instances: Instance[],
	selectedId: string | undefined,
): typeof getQuery {
	if (!instances.some(({ id }) => id === selectedId)) return getQuery;
	return (runtime, id) => ({
		...getQuery(runtime, id),
		enabled: ({ state }) => id === selectedId || state.status === "pending",
	});
}

const NO_DOWNLOADS: Download[] = [];

/** The result keeps its identity through a poll that changes no row, so that nothing is sorted or counted again. */
function useJoinedRows(
	lists: (DownloadList | undefined)[],
	queues: (ManagedItem[] | undefined)[],
	instanceId: string | undefined,
	now: number,
): QueueRow[] {
	const downloadArrays = useStableArray(lists.map((list) => list?.downloads ?? NO_DOWNLOADS));
	const pauseFlags = useStableArray(lists.map((list) => list?.transfer.isPaused === true));
	const allRows = joinQueue(
		downloadArrays.map((downloads, index) => ({
			downloads,
			transfer: { isPaused: pauseFlags[index] ?? false },
		})),
		queues.flatMap((items) => items ?? []),
		now,
	);
	return instanceId ? allRows.filter((row) => isRowOfInstance(row, instanceId)) : allRows;
}

function useStaleIds(states: InstanceLoadState[]): ReadonlySet<string> {
	const isConnected = useAtomValue(isConnectedAtom);
	const staleStates = states.filter(({ failure }) => failure || !isConnected);
	return new Set(useStableArray(staleStates.map(({ instance }) => instance.id)));
}

/** The merged queue of all clients and managers, with the overlays of the writes in progress. */
export function useQueue({
	instanceId,
	pollIntervalMs = QUEUE_POLL_INTERVAL_MS,
}: QueueOptions = {}): Queue {
	const clientInstances = useEnabledInstances("downloads");
	const managerInstances = useEnabledInstances("library");
	const downloads = useInstanceQueries(
		clientInstances,
		limitPolling(getDownloadsQuery, clientInstances, instanceId),
		{ refetchInterval: pollIntervalMs },
	);
	const queueItems = useInstanceQueries(
		managerInstances,
		limitPolling(getQueueItemsQuery, managerInstances, instanceId),
		{ refetchInterval: Math.max(pollIntervalMs, MANAGER_POLL_INTERVAL_MS) },
	);

	const clients = clientInstances.flatMap(({ id }, index) => {
		const list = downloads.data[index];
		return list ? { ...list, instanceId: id } : [];
	});
	// The join's only use of the time is to find overdue metadata, for which a minute is precise enough.
	const lastReadTime = Math.max(0, ...downloads.states.map(({ updatedAt }) => updatedAt ?? 0));
	const now = Math.floor(lastReadTime / MINUTE_MS) * MINUTE_MS;
	const rows = useJoinedRows(downloads.data, queueItems.data, instanceId, now);
	const states = [...queueItems.states, ...downloads.states].filter(
		({ instance }) => !instanceId || instance.id === instanceId,
	);
	const staleIds = useStaleIds(states);
	const queue = {
		rows,
		clients: clients.filter((client) => !instanceId || client.instanceId === instanceId),
		states,
		staleIds,
		isLoading: rows.length === 0 && isAnyInstancePending(states),
		refetch: () => Promise.all([downloads.refetch(), queueItems.refetch()]),
	};
	return useStableQueue(queue, useFocusTime());
}
