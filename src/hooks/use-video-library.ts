import { SERVICES } from "~/api/registry";
import { getTmdbKey } from "~/models/discovery/discovery";
import type { Instance } from "~/models/instances/instance";
import type { Title } from "~/models/library/title";
import { getTitlesQuery } from "~/queries/library/titles";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";

/** The enabled Sonarr and Radarr instances. */
export function useVideoManagers(): Instance[] {
	return useEnabledInstances("library").filter(({ type }) => {
		const { titleKind } = SERVICES[type];
		return titleKind === "movie" || titleKind === "series";
	});
}

export function useLibraryTitles(): Title[] {
	const { data } = useInstanceQueries(useVideoManagers(), getTitlesQuery);
	return data.flatMap((titles) => titles ?? []);
}

/** The `getTmdbKey` of every film and series in a library. */
export function useLibraryKeys(): Set<string> {
	return new Set(useLibraryTitles().map(getTmdbKey));
}
