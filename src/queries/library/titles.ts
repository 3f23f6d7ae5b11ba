import { HOUR_MS } from "~/models/duration";
import type { Title } from "~/models/library/title";
import { commitUpdate, createUpdate } from "~/queries/data-updates";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";

const LIBRARY_STALE_TIME_MS = HOUR_MS;

/** It can be applied to a list that already has the change. Returning `titles` itself means no change. */
export type TitlesUpdate = (titles: Title[]) => Title[];

/** An instance's whole library. It is the largest download, so it is refreshed hourly and on request. */
export function getTitlesQuery(runtime: AppRuntime, instanceId: string): InstanceQuery<Title[]> {
	return {
		...createInstanceQuery(runtime, {
			instanceId,
			key: ["titles"],
			fetchData: async () => (await getClient(runtime, instanceId, "library")).listTitles(),
			isPersisted: true,
			isAbortable: false,
			staleTime: LIBRARY_STALE_TIME_MS,
		}),
		// Structural sharing compares by index, so one insertion would copy every later title.
		structuralSharing: false,
	};
}

/** Applies a write's result to the cached library, without downloading it again or changing its age. */
export function updateCachedTitles(
	runtime: AppRuntime,
	instanceId: string,
	update: TitlesUpdate,
): void {
	commitUpdate(runtime, createUpdate(getTitlesQuery(runtime, instanceId), update));
}
