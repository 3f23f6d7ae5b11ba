import { queryOptions, replaceEqualDeep } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { DownloadList } from "~/models/download";
import type { Instance } from "~/models/instance";
import type { ClientQueue } from "~/models/pause-all";
import { overrideDownloads, overrideItems, selectActions } from "~/models/queue-override";
import {
	getItemKey,
	isRowOfInstance,
	joinQueue,
	type ManagedItem,
	type QueueRow,
} from "~/models/queue-row";
import { useEnabledInstances } from "~/state/instances";
import { queueOverridesAtom } from "~/state/queue";
import { createInstanceQuery, getClient, type InstanceQuery } from "./instance-query";
import type { AppRuntime } from "./runtime";
import { type InstanceLoadState, useInstanceQueries } from "./use-instance-queries";

export const QUEUE_POLL_INTERVAL_MS = 5_000;

/** A screen that opens refetches at once, unless another screen has just polled. */
const QUEUE_STALE_TIME_MS = 2_000;

export function getDownloadsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<DownloadList> {
	return {
		...createInstanceQuery(runtime, {
			instanceId,
			key: ["downloads"],
			fetchData: async (signal) =>
				(await getClient(runtime, instanceId, "downloads")).listDownloads(signal),
			isPersisted: true,
			staleTime: QUEUE_STALE_TIME_MS,
		}),
		// The client keeps the identity of unchanged downloads, which sharing by index would lose.
		structuralSharing: false,
	};
}

/** Keeps the identity of unchanged items, also when their index changes. */
function shareItems(previous: ManagedItem[] | undefined, current: ManagedItem[]): ManagedItem[] {
	const previousByKey = new Map(previous?.map((item) => [getItemKey(item), item]));
	const items = current.map((item) => replaceEqualDeep(previousByKey.get(getItemKey(item)), item));
	const isUnchanged =
		previous?.length === items.length && items.every((item, index) => item === previous[index]);
	return isUnchanged ? previous : items;
}

export function getQueueItemsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<ManagedItem[]> {
	return {
		...createInstanceQuery(runtime, {
			instanceId,
			key: ["queueItems"],
			fetchData: async (signal) => {
				const manager = await getClient(runtime, instanceId, "library");
				return (await manager.listQueueItems(signal)).map((item) => ({
					...item,
					canBlocklist: manager.canBlocklist,
					canImportManually: manager.importFiles !== undefined,
					removalDeletesData: manager.removalDeletesData,
				}));
			},
			isPersisted: true,
			staleTime: QUEUE_STALE_TIME_MS,
		}),
		structuralSharing: (previous, current) =>
			shareItems(previous as ManagedItem[] | undefined, current as ManagedItem[]),
	};
}

/** Local data: it is in the cache so that it survives a relaunch and is deleted with its instance. */
export function getPauseAllIdsQuery(instanceId: string): InstanceQuery<string[]> {
	return queryOptions<string[]>({
		queryKey: [instanceId, "pauseAllIds"],
		queryFn: () => [],
		enabled: false,
		meta: { isPersisted: true },
	});
}

/** Discards any running read of the instances' queues, which can predate a write, and reads again. */
export async function refreshQueues(
	{ queryClient }: AppRuntime,
	instanceIds: Iterable<string>,
): Promise<void> {
	const queryKeys = [...new Set(instanceIds)].flatMap((id) => [
		[id, "downloads"],
		[id, "queueItems"],
	]);
	await Promise.all(
		queryKeys.map(async (queryKey) => {
			await queryClient.cancelQueries({ queryKey });
			await queryClient.invalidateQueries({ queryKey });
		}),
	);
}

export type Queue = {
	/** Unsorted. A row keeps its identity until it changes. */
	rows: QueueRow[];
	/** The download clients that have data. */
	clients: ClientQueue[];
	states: InstanceLoadState[];
	isLoading: boolean;
	refetch(): Promise<unknown>;
};

type QueueOptions = {
	refetchInterval?: number;
	/** Limits the result to one client or manager. */
	instanceId?: string;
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

/** The merged queue of all clients and managers, with the expected results of recent writes applied. */
export function useQueue({
	refetchInterval = QUEUE_POLL_INTERVAL_MS,
	instanceId,
}: QueueOptions = {}): Queue {
	const clientInstances = useEnabledInstances("downloads");
	const managerInstances = useEnabledInstances("library");
	const overrides = useAtomValue(queueOverridesAtom);
	const downloads = useInstanceQueries(
		clientInstances,
		limitPolling(getDownloadsQuery, clientInstances, instanceId),
		{ refetchInterval },
	);
	const queueItems = useInstanceQueries(
		managerInstances,
		limitPolling(getQueueItemsQuery, managerInstances, instanceId),
		{ refetchInterval },
	);
	const pauseAllIds = useInstanceQueries(clientInstances, (_runtime, id) =>
		getPauseAllIdsQuery(id),
	);

	const clients = downloads.states.flatMap(({ instance: { id }, updatedAt }, index) => {
		const list = downloads.data[index];
		if (!list) return [];
		const overridden = overrideDownloads(list, id, selectActions(overrides, id, updatedAt ?? 0));
		return { ...overridden, instanceId: id, pauseAllIds: pauseAllIds.data[index] ?? [] };
	});
	const items = queueItems.states.flatMap(({ instance, updatedAt }, index) =>
		overrideItems(
			queueItems.data[index] ?? [],
			selectActions(overrides, instance.id, updatedAt ?? 0),
		),
	);
	const allRows = joinQueue(clients, items);
	const rows = instanceId ? allRows.filter((row) => isRowOfInstance(row, instanceId)) : allRows;
	const states = [...queueItems.states, ...downloads.states].filter(
		({ instance }) => !instanceId || instance.id === instanceId,
	);
	return {
		rows,
		clients: clients.filter((client) => !instanceId || client.instanceId === instanceId),
		states,
		isLoading: rows.length === 0 && states.some(({ updatedAt, failure }) => !updatedAt && !failure),
		refetch: () => Promise.all([downloads.refetch(), queueItems.refetch()]),
	};
}
