import {
	getRevalidationAgeMs,
	MAX_LIBRARY_AGE_MS,
	type RevalidationTrigger,
} from "~/models/library/library-freshness";
import type { Title } from "~/models/library/title";
import { commitUpdate, createUpdate } from "~/queries/data-updates";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

/** It can be applied to a list that already has the change. Returning `titles` itself means no change. */
type TitlesUpdate = (titles: Title[]) => Title[];

/** An instance's whole library. It is the largest download, so live updates patch it between revalidations. */
export function getTitlesQuery(runtime: AppRuntime, instanceId: string): InstanceQuery<Title[]> {
	return {
		...createInstanceQuery(runtime, {
			instanceId,
			key: ["titles"],
			fetchData: async () => (await getClient(runtime, instanceId, "library")).listTitles(),
			isPersisted: true,
			isAbortable: false,
			staleTime: MAX_LIBRARY_AGE_MS,
		}),
		// Structural sharing compares by index, so one insertion would copy every later title.
		structuralSharing: false,
	};
}

/** Downloads a saved library again when it is old enough for `trigger`. It never rejects. */
export async function revalidateLibrary(
	runtime: AppRuntime,
	instanceId: string,
	trigger: RevalidationTrigger,
): Promise<void> {
	const { queryClient, dependencies } = runtime;
	const query = getTitlesQuery(runtime, instanceId);
	const isCellular = await dependencies.network.isCellular().catch(() => false);
	const titles = queryClient.getQueryData(query.queryKey);
	if (!titles) return;
	const staleTime = getRevalidationAgeMs(titles.length, trigger, isCellular);
	await queryClient.prefetchQuery({ ...query, staleTime });
}

/** Applies a confirmed change to the cached library, without downloading it again or changing its age. */
export function updateCachedTitles(
	runtime: AppRuntime,
	instanceId: string,
	update: TitlesUpdate,
): void {
	commitUpdate(runtime, createUpdate(getTitlesQuery(runtime, instanceId), update));
}
