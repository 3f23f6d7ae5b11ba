import { MAX_TITLE_HISTORY_COUNT } from "~/api/capabilities/library-manager";
import type { Instance } from "~/models/instances/instance";
import {
	type ReasonEvidence,
	type ReasonSummary,
	summarizeMissingReasons,
} from "~/models/library/missing-reason";
import type { TitleScope } from "~/models/library/title";
import {
	getQueueItemsQuery,
	getTitleQueueItemsQuery,
	MANAGER_POLL_INTERVAL_MS,
} from "~/queries/queue/queue";
import {
	type InstanceLoadState,
	type InstanceResults,
	isAnyInstancePending,
	useInstanceQueries,
} from "~/queries/use-instance-queries";
import { useEnabledInstances } from "~/state/instances";
import {
	getIndexerAvailabilityQuery,
	getItemsWithoutFileQuery,
	getRecentHistoryQuery,
} from "./backlog";
import { getTitleHistoryQuery } from "./title-detail";

const POLLING = { refetchInterval: MANAGER_POLL_INTERVAL_MS };

/** Cached data of a failed instance is no evidence, because it can be outdated. */
function getCurrentData<Data>(results: InstanceResults<Data>, index: number): Data | undefined {
	return results.states[index]?.failure ? undefined : results.data[index];
}

export type BacklogEvidence = {
	/** An instance is absent while one of its reads is pending. */
	evidenceByInstance: ReadonlyMap<string, ReasonEvidence>;
	refetch(): Promise<unknown>;
};

/** The evidence for the reasons of any item of `instances`. */
export function useBacklogEvidence(instances: Instance[]): BacklogEvidence {
	const queues = useInstanceQueries(instances, getQueueItemsQuery, POLLING);
	const histories = useInstanceQueries(instances, getRecentHistoryQuery);
	const indexers = useInstanceQueries(instances, getIndexerAvailabilityQuery);
	const entries = instances.flatMap(({ id }, index): [string, ReasonEvidence][] => {
		const states = [queues, histories, indexers].flatMap((results) => results.states[index] ?? []);
		if (isAnyInstancePending(states)) return [];
		const evidence = {
			queueItems: getCurrentData(queues, index),
			history: getCurrentData(histories, index),
			indexers: getCurrentData(indexers, index),
		};
		return [[id, evidence]];
	});
	return {
		evidenceByInstance: new Map(entries),
		refetch: () => Promise.all([queues.refetch(), histories.refetch(), indexers.refetch()]),
	};
}

export type MissingReasonResult = {
	/** Null when every item of the scope has its file. Undefined while loading and after a failure. */
	summary: ReasonSummary | null | undefined;
	/** The read of the scope's items. Undefined for an instance that is not an enabled manager. */
	state: InstanceLoadState | undefined;
};

/**
 * Why a title, a season, an album or an episode has no file. It never searches the indexers.
 * `seasonNumbers` limits a series to those seasons.
 */
export function useMissingReason(
	instanceId: string,
	scope: TitleScope,
	seasonNumbers?: number[],
): MissingReasonResult {
	const instances = useEnabledInstances("library").filter(({ id }) => id === instanceId);
	const items = useInstanceQueries(instances, (runtime) =>
		getItemsWithoutFileQuery(runtime, instanceId, scope),
	);
	const queues = useInstanceQueries(
		instances,
		(runtime) => getTitleQueueItemsQuery(runtime, instanceId, scope.titleId),
		POLLING,
	);
	const histories = useInstanceQueries(instances, (runtime) =>
		getTitleHistoryQuery(runtime, { instanceId, remoteId: scope.titleId }),
	);
	const indexers = useInstanceQueries(instances, getIndexerAvailabilityQuery);

	const [state] = items.states;
	const scopeItems = getCurrentData(items, 0)?.filter(
		({ subject }) =>
			subject.type !== "episode" || (seasonNumbers?.includes(subject.seasonNumber) ?? true),
	);
	const isPending = isAnyInstancePending([
		...queues.states,
		...histories.states,
		...indexers.states,
	]);
	if (!scopeItems || isPending) return { summary: undefined, state };
	const records = getCurrentData(histories, 0);
	const summary = summarizeMissingReasons(scopeItems, {
		queueItems: getCurrentData(queues, 0),
		history: records && { records, isComplete: records.length < MAX_TITLE_HISTORY_COUNT },
		indexers: getCurrentData(indexers, 0),
	});
	return { summary, state };
}
