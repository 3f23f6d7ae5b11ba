import { NO_SEARCH_FILTER } from "~/models/indexers/indexer-search";
import type { LookupResult, LookupTarget } from "~/models/library/lookup";
import type { Release } from "~/models/library/release";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

export function getLookupQuery(
	runtime: AppRuntime,
	instanceId: string,
	term: string,
	target: LookupTarget = "titles",
): InstanceQuery<LookupResult[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["lookup", term, target],
		async fetchData(signal) {
			const manager = await getClient(runtime, instanceId, "library");
			if (target === "titles") return manager.lookupTitles(term, signal);
			return (await manager.albums?.lookupAlbums(term, signal)) ?? [];
		},
		// `libraryId` changes when a title is added or deleted elsewhere.
		staleTime: 0,
	});
}

/** Each search counts towards the indexers' limits, so the query is disabled and runs only on request. */
export function getIndexerSearchQuery(
	runtime: AppRuntime,
	instanceId: string,
	term: string,
	filter = NO_SEARCH_FILTER,
): InstanceQuery<Release[]> {
	const query = createInstanceQuery(runtime, {
		instanceId,
		key: ["indexerSearch", term, filter],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "indexers")).searchReleases(term, filter, signal),
	});
	return { ...query, enabled: false };
}
