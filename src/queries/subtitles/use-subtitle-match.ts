import type { Instance } from "~/models/instances/instance";
import { type InstanceResults, useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import { getServedManagersQuery } from "./subtitles";

/** Asks every Bazarr whether it serves the manager `managerId`. */
export function useSubtitleMatch(
	managerId: string | undefined,
): InstanceResults<string[]> & { instance: Instance | undefined } {
	const instances = useEnabledInstances("subtitles");
	const results = useInstanceQueries(instances, getServedManagersQuery);
	const instance = instances.find((_, index) =>
		results.data[index]?.some((id) => id === managerId),
	);
	return { ...results, instance };
}

/** The Bazarr that serves the manager of `title`, if there is one. */
export function useSubtitleInstance(
	title: { instanceId: string } | undefined,
): Instance | undefined {
	return useSubtitleMatch(title?.instanceId).instance;
}
