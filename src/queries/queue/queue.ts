import { queryOptions, replaceEqualDeep } from "@tanstack/react-query";
import type { DownloadList } from "~/models/queue/download";
import { getItemKey, type ManagedItem } from "~/models/queue/queue-row";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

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
