import type { Title } from "~/models/library/title";
import type { InstanceQuery } from "~/queries/instance-query";
import { getTitlesQuery } from "~/queries/library/titles";
import type { AppRuntime } from "~/runtime/app-runtime";

/** Downloads a library only when the device has none, or when the saved one is invalidated. */
export function getSavedTitlesQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<Title[]> {
	return { ...getTitlesQuery(runtime, instanceId), staleTime: Number.POSITIVE_INFINITY };
}
