import { HOUR_MS } from "~/models/duration";
import type { CollectionMovie, Credit } from "~/models/library/title-metadata";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { TitleId } from "./title-keys";

export function getCreditsQuery(
	runtime: AppRuntime,
	{ instanceId, remoteId }: TitleId,
): InstanceQuery<Credit[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["credits", remoteId],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listCredits?.(remoteId, signal) ?? [],
		staleTime: HOUR_MS,
	});
}

export function getCollectionMoviesQuery(
	runtime: AppRuntime,
	instanceId: string,
	tmdbId: number,
): InstanceQuery<CollectionMovie[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["collection", tmdbId],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listCollectionMovies?.(tmdbId, signal) ??
			[],
		staleTime: HOUR_MS,
	});
}
