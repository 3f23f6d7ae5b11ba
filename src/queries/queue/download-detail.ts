import type { DownloadDetail, FilePriority } from "~/models/queue/download-detail";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

/** A download's detail with what its client can do with it. */
export type LoadedDetail = DownloadDetail & {
	filePriorities: readonly FilePriority[];
	canRecheck: boolean;
};

/** Not persisted, because it holds the server's paths. */
export function getDownloadDetailQuery(
	runtime: AppRuntime,
	instanceId: string,
	downloadId: string,
): InstanceQuery<LoadedDetail> {
	return createInstanceQuery<LoadedDetail>(runtime, {
		instanceId,
		key: ["downloadDetail", downloadId],
		fetchData: async (signal) => {
			const client = await getClient(runtime, instanceId, "downloads");
			return {
				...(await client.getDownloadDetail(downloadId, signal)),
				filePriorities: client.filePriorities ?? [],
				canRecheck: client.recheckDownloads !== undefined,
			};
		},
		staleTime: 0,
	});
}

export function getCategoriesQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<string[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["categories"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "downloads")).listCategories(signal),
	});
}
