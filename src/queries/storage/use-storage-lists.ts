import { useMutation } from "@tanstack/react-query";
import dayjs from "dayjs";
import { useAtomValue } from "jotai";
import { MINUTE_MS } from "~/models/duration";
import type { Title } from "~/models/library/title";
import type { QueueRow } from "~/models/queue/queue-row";
import { type Audience, createAudience } from "~/models/storage/audience";
import {
	listLargestTitles,
	listSeededRows,
	type StorageEntry,
} from "~/models/storage/storage-lists";
import { useQueue } from "~/queries/queue/use-queue";
import {
	type InstanceLoadState,
	isAnyInstancePending,
	useInstanceQueries,
} from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";
import { trackerRulesAtom } from "~/state/queue";
import { unplayedPeriodAtom } from "~/state/storage";
import {
	combineAudienceSources,
	getPlayHistoryQuery,
	getPlexLookupsQuery,
	getRequestIndexQuery,
} from "./audience";
import { getSavedTitlesQuery } from "./libraries";

type Loaded<Data> = Data & { states: InstanceLoadState[]; isLoading: boolean };

/** `entries` are the titles with files, the largest first. */
export type StoredTitles = Loaded<{ entries: StorageEntry[] }>;

/** `audience` is null without Tautulli, and until its history has been read. */
export type LoadedAudience = Loaded<{ audience: Audience | null }>;

export type SeededRows = Loaded<{ rows: QueueRow[] }>;

export function useStoredTitles(): StoredTitles {
	const { data, states, isLoading } = useInstanceQueries(
		useEnabledInstances("library"),
		getSavedTitlesQuery,
	);
	return { entries: listLargestTitles(data.flatMap((titles) => titles ?? [])), states, isLoading };
}

export function useAudience(): LoadedAudience {
	const statsInstances = useEnabledInstances("stats");
	const requestInstances = useEnabledInstances("requests");
	const { data: histories, states: historyStates } = useInstanceQueries(
		statsInstances,
		getPlayHistoryQuery,
	);
	const { data: lookups } = useInstanceQueries(statsInstances, getPlexLookupsQuery);
	// Without Tautulli, no list uses Seerr's data.
	const { data: indexes, states: indexStates } = useInstanceQueries(
		statsInstances.length > 0 ? requestInstances : [],
		getRequestIndexQuery,
	);
	const states = [...historyStates, ...indexStates];
	const isLoading = isAnyInstancePending(states.filter(({ updatedAt }) => updatedAt === null));
	const hasHistory = !isLoading && histories.some((history) => history !== undefined);
	const audience = hasHistory
		? createAudience(combineAudienceSources(histories, lookups, indexes))
		: null;
	return { audience, states, isLoading };
}

/** The start of the chosen period, in milliseconds since the epoch. It changes once a day. */
export function useUnplayedSince(now: number): number {
	return dayjs(now).startOf("day").subtract(useAtomValue(unplayedPeriodAtom), "month").valueOf();
}

export function useSeededRows(): SeededRows {
	const rules = useAtomValue(trackerRulesAtom);
	const clientIds = useEnabledInstances("downloads").map(({ id }) => id);
	const { rows, states, isLoading } = useQueue({ pollIntervalMs: MINUTE_MS });
	return {
		rows: listSeededRows(rows, rules),
		states: states.filter(({ instance }) => clientIds.includes(instance.id)),
		isLoading,
	};
}

/** Searches Plex, through each Tautulli, for the next batch of `titles`. A failure shows a toast. */
export function usePlexLookup(): { lookUpTitles(titles: Title[]): void; isPending: boolean } {
	const runtime = useRuntime();
	const instances = useEnabledInstances("stats");
	const { mutate, isPending } = useMutation({
		mutationFn: (titles: Title[]) =>
			Promise.all(
				instances.map(({ id }) =>
					runtime.queryClient.fetchQuery(getPlexLookupsQuery(runtime, id, titles)),
				),
			),
	});
	return { lookUpTitles: mutate, isPending };
}
