import { ServiceError } from "~/api/http/service-error";
import type { Episode } from "~/models/library/episode";
import type { HistoryRecord } from "~/models/queue/history";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { MAX_PERSISTED_TITLE_QUERY_COUNT } from "./title-detail";
import type { TitleId } from "./title-keys";

export function getEpisodeQuery(
	runtime: AppRuntime,
	{ instanceId, remoteId }: TitleId,
	episodeId: number,
): InstanceQuery<Episode> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["title", remoteId, "episode", episodeId],
		async fetchData(signal) {
			const client = await getClient(runtime, instanceId, "library");
			if (!client.getEpisode) throw new ServiceError("not_found");
			return client.getEpisode(episodeId, signal);
		},
		isPersisted: true,
		maxPersistedCount: MAX_PERSISTED_TITLE_QUERY_COUNT,
	});
}

export function getEpisodeHistoryQuery(
	runtime: AppRuntime,
	{ instanceId, remoteId }: TitleId,
	episodeId: number,
): InstanceQuery<HistoryRecord[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["titleHistory", remoteId, episodeId],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listEpisodeHistory?.(episodeId, signal) ??
			[],
	});
}
