import { type QueryKey, replaceEqualDeep } from "@tanstack/react-query";
import type { DownloadList } from "~/models/queue/download";
import { getItemKey, type ManagedItem } from "~/models/queue/queue-row";
import { hasSameElements } from "~/models/same-elements";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import { createTitleResolver } from "~/queries/library/title-resolver";
import { createQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";
import { prunePauseAllRecord } from "~/state/pause-all";

export const QUEUE_POLL_INTERVAL_MS = 5_000;

/** Live updates read a manager's queue earlier when it signals a change, and when a client's list changes. */
export const MANAGER_POLL_INTERVAL_MS = 30_000;

/** A screen that opens refetches at once, unless another screen has just polled. */
const QUEUE_STALE_TIME_MS = 2_000;

/** Reads the client without the cache, and removes resumed downloads from its Pause all record. */
export async function readDownloads(
	runtime: AppRuntime,
	instanceId: string,
	signal?: AbortSignal,
): Promise<DownloadList> {
	const startedAt = Date.now();
	const list = await (await getClient(runtime, instanceId, "downloads")).listDownloads(signal);
	prunePauseAllRecord(runtime.store, instanceId, list, startedAt);
	return list;
}

export function getDownloadsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<DownloadList> {
	return {
		...createInstanceQuery(runtime, {
			instanceId,
			key: ["downloads"],
			fetchData: (signal) => readDownloads(runtime, instanceId, signal),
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
	return previous && hasSameElements(items, previous) ? previous : items;
}

/** Reads the manager without the cache. `titleId` limits the result to one title. */
export async function readQueueItems(
	runtime: AppRuntime,
	instanceId: string,
	signal?: AbortSignal,
	titleId?: number,
): Promise<ManagedItem[]> {
	const manager = await getClient(runtime, instanceId, "library");
	const resolveTitles = createTitleResolver(runtime, instanceId);
	return (await manager.listQueueItems(signal, { titleId, resolveTitles })).map((item) => ({
		...item,
		canBlocklist: manager.canBlocklist,
		canImportManually: manager.importFiles !== undefined,
		removalDeletesData: manager.removalDeletesData,
	}));
}

export function getQueueItemsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<ManagedItem[]> {
	return {
		...createInstanceQuery(runtime, {
			instanceId,
			key: ["queueItems"],
			fetchData: (signal) => readQueueItems(runtime, instanceId, signal),
			isPersisted: true,
			staleTime: MANAGER_POLL_INTERVAL_MS,
		}),
		structuralSharing: (previous, current) =>
			shareItems(previous as ManagedItem[] | undefined, current as ManagedItem[]),
	};
}

/** The items of one title. Until its first read, it shows those of the cached queue. */
export function getTitleQueueItemsQuery(
	runtime: AppRuntime,
	instanceId: string,
	titleId: number,
): InstanceQuery<ManagedItem[]> {
	const { queryKey: queueKey, structuralSharing } = getQueueItemsQuery(runtime, instanceId);
	const getQueueState = () => runtime.queryClient.getQueryState(queueKey);
	return {
		...createInstanceQuery(runtime, {
			instanceId,
			key: ["queueItems", titleId],
			fetchData: (signal) => readQueueItems(runtime, instanceId, signal, titleId),
			staleTime: 0,
		}),
		initialData: () => getQueueState()?.data?.filter(({ title }) => title?.titleId === titleId),
		initialDataUpdatedAt: () => getQueueState()?.dataUpdatedAt,
		structuralSharing,
	};
}

/** The queries that list the downloads of one client. */
export function listDownloadQueryKeys(instanceId: string): QueryKey[] {
	return [createQueryKey(instanceId, "downloads"), createQueryKey(instanceId, "clientHistory")];
}
