import type { Instance } from "~/models/instances/instance";
import { type BacklogKind, type BacklogRow, createBacklogRows } from "~/models/library/backlog";
import {
	type InstanceLoadState,
	isAnyInstancePending,
	useInstanceQueries,
} from "~/queries/use-instance-queries";
import { getBacklogQuery, getCutoffUnmetCountQuery } from "./backlog";

type BacklogResults = {
	/** Newest release first. */
	rows: BacklogRow[];
	/** The instances that have more items than `rows` holds. */
	truncatedInstances: Instance[];
	states: InstanceLoadState[];
	/** `rows` is empty, and an instance has not answered yet. */
	isLoading: boolean;
	refetch(): Promise<unknown>;
};

export function useBacklog(instances: Instance[], kind: BacklogKind): BacklogResults {
	const { data, states, refetch } = useInstanceQueries(instances, (runtime, instanceId) =>
		getBacklogQuery(runtime, instanceId, kind),
	);
	const rows = createBacklogRows(data);
	return {
		rows,
		truncatedInstances: instances.filter((_instance, index) => data[index]?.isTruncated),
		states,
		isLoading: rows.length === 0 && isAnyInstancePending(states),
		refetch,
	};
}

/** Undefined unless every instance has a count, because a partial sum would read as the total. */
function sumCounts(counts: (number | undefined)[]): number | undefined {
	const knownCounts = counts.filter((count) => count !== undefined);
	if (knownCounts.length < counts.length) return undefined;
	return knownCounts.reduce((total, count) => total + count, 0);
}

/** The number of episodes, movies, albums and books of each kind. */
export function useBacklogCounts(instances: Instance[]): Record<BacklogKind, number | undefined> {
	const missing = useInstanceQueries(instances, (runtime, instanceId) =>
		getBacklogQuery(runtime, instanceId, "missing"),
	);
	const cutoffUnmet = useInstanceQueries(instances, getCutoffUnmetCountQuery);
	return {
		missing: sumCounts(
			missing.data.map((backlog) => (backlog?.isTruncated ? undefined : backlog?.items.length)),
		),
		cutoffUnmet: sumCounts(cutoffUnmet.data),
	};
}
