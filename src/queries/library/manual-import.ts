import type { ImportCandidate, ImportOptions } from "~/models/library/manual-import";
import type { QueueItem } from "~/models/queue/queue-item";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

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

/** The manager's rejections of `candidate` with the user's corrections. */
export function getImportRejectionsQuery(
	runtime: AppRuntime,
	item: QueueItem,
	candidate: ImportCandidate,
): InstanceQuery<string[]> {
	const { path, match, quality, languages } = candidate;
	return createInstanceQuery(runtime, {
		instanceId: item.instanceId,
		key: ["importRejections", path, { match, quality, languages }],
		fetchData: async (signal) => {
			const manager = await getClient(runtime, item.instanceId, "library");
			return manager.evaluateImport?.(item, candidate, signal) ?? [];
		},
	});
}

export function getImportOptionsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<ImportOptions> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["importOptions"],
		fetchData: async (signal) => {
			const manager = await getClient(runtime, instanceId, "library");
			return manager.getImportOptions?.(signal) ?? { qualities: [], languages: [] };
		},
	});
}
