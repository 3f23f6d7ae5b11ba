import { queryOptions, useQueries } from "@tanstack/react-query";
import type { DownloadClient } from "~/api/capabilities/download-client";
import { getClient } from "~/queries/instance-query";
import { createQueryKey } from "~/queries/query-keys";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";

function listFeatures(client: Partial<DownloadClient>) {
	return {
		canSetCategory: client.setCategory !== undefined,
		canCreateCategory: client.createCategory !== undefined,
		canTag: client.changeTags !== undefined,
		canRecheck: client.recheckDownloads !== undefined,
		canReannounce: client.reannounceDownloads !== undefined,
		canLimitTorrentSpeed: client.setTorrentSpeedLimits !== undefined,
		canLimitUpload: client.setUploadLimit !== undefined,
		canMoveData: client.moveData !== undefined,
		canRename: client.renameDownload !== undefined,
		canListPeers: client.listPeers !== undefined,
		canSetPassword: client.setPassword !== undefined,
		canPauseForDuration: client.pauseClientFor !== undefined,
		canClearWarnings: client.clearWarnings !== undefined,
		priorities: client.priorities ?? [],
		filePriorities: client.filePriorities ?? [],
		shareLimitFields: client.shareLimitFields ?? [],
	};
}

/** Which optional operations a download client has. */
export type ClientFeatures = ReturnType<typeof listFeatures>;

const NO_FEATURES = listFeatures({});

/** Sends no request. It is a query because a client is created asynchronously, from the secure store. */
function getFeaturesQuery(runtime: AppRuntime, instanceId: string) {
	return queryOptions({
		queryKey: createQueryKey(instanceId, "clientFeatures"),
		queryFn: async () => listFeatures(await getClient(runtime, instanceId, "downloads")),
	});
}

/** One entry per instance. A client has no features until it has been created. */
export function useFeaturesOfClients(instanceIds: string[]): ClientFeatures[] {
	const runtime = useRuntime();
	const results = useQueries({ queries: instanceIds.map((id) => getFeaturesQuery(runtime, id)) });
	return results.map(({ data }) => data ?? NO_FEATURES);
}

export function useClientFeatures(instanceId: string | undefined): ClientFeatures {
	return useFeaturesOfClients(instanceId ? [instanceId] : [])[0] ?? NO_FEATURES;
}
