import type { DownloadDetail } from "~/models/queue/download-detail";
import type { Peer } from "~/models/queue/download-torrent";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

/** Its `files` is empty. Not persisted, because it holds the server's paths. */
export function getDownloadDetailQuery(
	runtime: AppRuntime,
	instanceId: string,
	downloadId: string,
): InstanceQuery<DownloadDetail> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["downloadDetail", downloadId],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "downloads")).getDownloadDetail(downloadId, signal, {
				omitsFiles: true,
			}),
		staleTime: 0,
	});
}

/** Its key starts with that of `getDownloadDetailQuery`, so a write's update applies to both. */
export function getDetailWithFilesQuery(
	runtime: AppRuntime,
	instanceId: string,
	downloadId: string,
): InstanceQuery<DownloadDetail> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["downloadDetail", downloadId, "withFiles"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "downloads")).getDownloadDetail(downloadId, signal),
		staleTime: 0,
	});
}

/** The data holds peers' addresses, so it is not persisted and leaves memory with its screen. */
export function getPeersQuery(
	runtime: AppRuntime,
	instanceId: string,
	downloadId: string,
): InstanceQuery<Peer[]> {
	const query = createInstanceQuery(runtime, {
		instanceId,
		key: ["peers", downloadId],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "downloads")).listPeers?.(downloadId, signal) ?? [],
		staleTime: 0,
	});
	return { ...query, gcTime: 0 };
}
