import type { ImportCandidate, QueueItem } from "~/models/queue/queue-item";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import { refreshQueues } from "~/queries/queue/queue";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getTitleDetailQuery } from "./title-detail";
import { getTitleKey } from "./title-keys";

/** The manager reads every file for this list, so it is requested once per visit. */
export function getImportCandidatesQuery(
	runtime: AppRuntime,
	item: QueueItem,
): InstanceQuery<ImportCandidate[]> {
	const query = createInstanceQuery(runtime, {
		instanceId: item.instanceId,
		key: ["importCandidates", item.downloadId],
		fetchData: async (signal) => {
			const manager = await getClient(runtime, item.instanceId, "library");
			return manager.listImportCandidates?.(item, signal) ?? [];
		},
		staleTime: Number.POSITIVE_INFINITY,
	});
	return { ...query, gcTime: 0 };
}

/** Reading a title's detail also updates its entry in the cached library. */
function refreshTitles(
	runtime: AppRuntime,
	instanceId: string,
	candidates: ImportCandidate[],
): void {
	for (const remoteId of new Set(candidates.flatMap(({ match }) => match?.titleId ?? []))) {
		runtime.queryClient.invalidateQueries({ queryKey: getTitleKey({ instanceId, remoteId }) });
		runtime.queryClient.prefetchQuery(getTitleDetailQuery(runtime, { instanceId, remoteId }));
	}
}

export async function importCandidates(
	runtime: AppRuntime,
	item: QueueItem,
	candidates: ImportCandidate[],
): Promise<void> {
	const manager = await getClient(runtime, item.instanceId, "library");
	try {
		await manager.importFiles?.(item, candidates);
	} finally {
		refreshQueues(runtime, [item.instanceId]);
		refreshTitles(runtime, item.instanceId, candidates);
	}
}
