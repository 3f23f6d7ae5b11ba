import pLimit from "p-limit";
import { HOUR_MS, MINUTE_MS } from "~/models/duration";
import type { Title } from "~/models/library/title";
import type { AudienceSources } from "~/models/storage/audience";
import type { PlayHistory, PlexLink, RequestIndex } from "~/models/storage/play-history";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import { createQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";

export const PLEX_LOOKUP_BATCH_SIZE = 100;
const MAX_CONCURRENT_LOOKUPS = 4;
const HISTORY_STALE_TIME_MS = 5 * MINUTE_MS;

/** The first read pages through Tautulli's whole history. Later ones add the newer plays to the saved result. */
export function getPlayHistoryQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<PlayHistory> {
	const queryKey = createQueryKey(instanceId, "viewings");
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["viewings"],
		fetchData: async () =>
			(await getClient(runtime, instanceId, "stats")).readPlayHistory(
				runtime.queryClient.getQueryData<PlayHistory>(queryKey),
			),
		isPersisted: true,
		isAbortable: false,
		staleTime: HISTORY_STALE_TIME_MS,
	});
}

export function getRequestIndexQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<RequestIndex> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["requestIndex"],
		fetchData: async () => (await getClient(runtime, instanceId, "requests")).readRequestIndex(),
		isPersisted: true,
		isAbortable: false,
		staleTime: HOUR_MS,
	});
}

/** The Plex items that searches through Tautulli have found, and the names that were searched, oldest first. */
type PlexLookups = { links: PlexLink[]; searchedNames: string[] };

/** Searches for the names of `titles` that were never searched, and then for the least recently searched. */
async function lookUpTitles(
	runtime: AppRuntime,
	instanceId: string,
	titles: Title[],
): Promise<PlexLookups> {
	const { queryClient } = runtime;
	const saved = queryClient.getQueryData<PlexLookups>(createQueryKey(instanceId, "plexLookups"));
	const { links, searchedNames } = saved ?? { links: [], searchedNames: [] };
	const searchOrder = new Map(searchedNames.map((name, index) => [name, index]));
	const names = [...new Set(titles.map(({ title }) => title))]
		.sort((first, second) => (searchOrder.get(first) ?? -1) - (searchOrder.get(second) ?? -1))
		.slice(0, PLEX_LOOKUP_BATCH_SIZE);
	const client = await getClient(runtime, instanceId, "stats");
	const { serverId } = await queryClient.fetchQuery(getPlayHistoryQuery(runtime, instanceId));
	const limit = pLimit(MAX_CONCURRENT_LOOKUPS);
	const foundLinks = await Promise.all(
		names.map((name) => limit(() => client.searchPlex(serverId, name))),
	).finally(() => limit.clearQueue());
	const linksByKey = new Map(
		[...links, ...foundLinks.flat()].map((link) => [link.ratingKey, link]),
	);
	return {
		links: [...linksByKey.values()],
		searchedNames: [...searchedNames.filter((name) => !names.includes(name)), ...names],
	};
}

/** A lookup takes one request for each title, so it runs only when the user fetches it with `titles`. */
export function getPlexLookupsQuery(
	runtime: AppRuntime,
	instanceId: string,
	titles: Title[] = [],
): InstanceQuery<PlexLookups> {
	const query = createInstanceQuery(runtime, {
		instanceId,
		key: ["plexLookups"],
		fetchData: () => lookUpTitles(runtime, instanceId, titles),
		isPersisted: true,
		isAbortable: false,
		staleTime: 0,
	});
	return { ...query, enabled: false };
}

/** Each array has one entry for each instance, which is undefined without data. */
export function combineAudienceSources(
	histories: (PlayHistory | undefined)[],
	lookups: (PlexLookups | undefined)[],
	indexes: (RequestIndex | undefined)[],
): AudienceSources {
	return {
		histories: histories.flatMap((history) => history ?? []),
		links: [...indexes, ...lookups].flatMap((source) => source?.links ?? []),
		requests: indexes.flatMap((index) => index?.requests ?? []),
	};
}
