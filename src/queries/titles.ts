import type { Title } from "~/models/title";
import { createInstanceQuery, getClient, type InstanceQuery } from "./instance-query";
import type { AppRuntime } from "./runtime";

const LIBRARY_STALE_TIME_MS = 60 * 60_000;

/** An instance's whole library. It is the largest download, so it is refreshed hourly and on request. */
export function getTitlesQuery(runtime: AppRuntime, instanceId: string): InstanceQuery<Title[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["titles"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listTitles(signal),
		isPersisted: true,
		staleTime: LIBRARY_STALE_TIME_MS,
	});
}

/** Applies a write's result to the cached library, without downloading it again or changing its age. */
export function updateCachedTitles(
	runtime: AppRuntime,
	instanceId: string,
	update: (titles: Title[]) => Title[],
): void {
	const { queryKey } = getTitlesQuery(runtime, instanceId);
	const updatedAt = runtime.queryClient.getQueryState(queryKey)?.dataUpdatedAt;
	runtime.queryClient.setQueryData(queryKey, (titles) => titles && update(titles), { updatedAt });
}
