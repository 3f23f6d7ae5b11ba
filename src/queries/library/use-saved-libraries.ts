import { useQueries } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { Instance } from "~/models/instances/instance";
import type { Title } from "~/models/library/title";
import { applyUpdates } from "~/queries/data-updates";
import { useStableArray } from "~/queries/use-stable-array";
import { useRuntime } from "~/runtime/app-runtime";
import { overlaysAtom } from "~/state/overlays";
import { getTitlesQuery } from "./titles";

/** The cached library of each instance, or undefined without one. It downloads nothing, and works in a sheet. */
export function useSavedLibraries(instances: Instance[]): (Title[] | undefined)[] {
	const runtime = useRuntime();
	const overlays = useAtomValue(overlaysAtom);
	const queries = instances.map(({ id }) => ({ ...getTitlesQuery(runtime, id), enabled: false }));
	const results = useQueries({ queries });
	return useStableArray(
		queries.map(({ queryKey }, index) => applyUpdates(overlays, queryKey, results[index]?.data)),
	);
}
