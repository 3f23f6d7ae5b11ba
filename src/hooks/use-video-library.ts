import { SERVICES } from "~/api/registry";
import { getTitleStates, type TitleStates } from "~/models/discovery/title-state";
import type { Instance } from "~/models/instances/instance";
import type { Title } from "~/models/library/title";
import { getTitlesQuery } from "~/queries/library/titles";
import { getQueueItemsQuery } from "~/queries/queue/queue";
import { getOpenRequestsQuery } from "~/queries/requests/requests";
import { type InstanceLoadState, useInstanceQueries } from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";

/** The enabled Sonarr and Radarr instances. */
export function useVideoManagers(): Instance[] {
	return useEnabledInstances("library").filter(({ type }) => {
		const { titleKind } = SERVICES[type];
		return titleKind === "movie" || titleKind === "series";
	});
}

type VideoLibrary = { titles: Title[]; states: InstanceLoadState[]; refetch(): Promise<unknown> };

/** The titles of every Sonarr and Radarr. */
export function useVideoLibrary(): VideoLibrary {
	const { data, states, refetch } = useInstanceQueries(useVideoManagers(), getTitlesQuery);
	return { titles: data.flatMap((titles) => titles ?? []), states, refetch };
}

/** Which titles are requested, in a library or downloading. A source without data contributes nothing. */
export function useTitleStates(): { states: TitleStates; refetch(): Promise<unknown> } {
	const library = useVideoLibrary();
	const queues = useInstanceQueries(useVideoManagers(), getQueueItemsQuery);
	const requests = useInstanceQueries(useEnabledInstances("requests"), getOpenRequestsQuery);
	return {
		states: getTitleStates(
			requests.data.flatMap((references) => references ?? []),
			library.titles,
			queues.data.flatMap((items) => items ?? []),
		),
		refetch: () => Promise.all([library.refetch(), queues.refetch(), requests.refetch()]),
	};
}
