import { useQueries } from "@tanstack/react-query";
import type { Instance } from "~/models/instances/instance";
import { mergeOptions, type SharedOption } from "~/models/library/library-filter";
import type { NamedOption } from "~/models/library/title";
import { useStableArray } from "~/queries/use-stable-array";
import { useRuntime } from "~/runtime/app-runtime";
import { getEditOptionsQuery } from "./title-detail";

type LibraryOptions = {
	profiles: SharedOption[];
	tags: SharedOption[];
	profilesByInstance: Record<string, NamedOption[] | undefined>;
};

/** The quality profiles and tags of those of `instances` that have answered. It also works in a sheet. */
export function useLibraryOptions(instances: Instance[]): LibraryOptions {
	const runtime = useRuntime();
	const results = useQueries({
		queries: instances.map(({ id }) => getEditOptionsQuery(runtime, id)),
	});
	const options = useStableArray(results.map(({ data }) => data));
	const mergeField = (field: "qualityProfiles" | "tags") =>
		mergeOptions(
			instances.map(({ id }, index) => ({
				instanceId: id,
				options: options[index]?.[field] ?? [],
			})),
		);
	return {
		profiles: mergeField("qualityProfiles"),
		tags: mergeField("tags"),
		profilesByInstance: Object.fromEntries(
			instances.map(({ id }, index) => [id, options[index]?.qualityProfiles]),
		),
	};
}
