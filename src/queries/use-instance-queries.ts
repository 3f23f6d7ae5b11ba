import { type QueryKey, type UseQueryResult, useQueries, useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { toFailure } from "~/api/http/service-error";
import { getAgeMs } from "~/models/clock";
import { MINUTE_MS } from "~/models/duration";
import type { Failure } from "~/models/failure";
import type { Instance } from "~/models/instances/instance";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";
import { checkOutcomesAtom } from "~/state/instance-checks";
import { overlaysAtom } from "~/state/overlays";
import { applyUpdates } from "./data-updates";
import type { InstanceQuery } from "./instance-query";
import { refreshQuery } from "./refresh";
import { useIsVisible } from "./use-is-visible";
import { useStableArray } from "./use-stable-array";

/** The load state of one instance's query. */
export type InstanceLoadState = {
	instance: Instance;
	/** The query's failure, or else that of the instance's status check. */
	failure: Failure | null;
	/** When the shown data was downloaded, in milliseconds since the epoch. Null without data. */
	updatedAt: number | null;
	/** The shown data is older than `MAX_UNLABELLED_AGE_MS`, and a read of newer data is running. */
	isRevalidating?: boolean;
};

/**
 * Data older than this is labelled with its age, and no empty state is shown for it while it is
 * being read again.
 */
export const MAX_UNLABELLED_AGE_MS = 5 * MINUTE_MS;

export type InstanceResults<Data> = {
	/** One entry per instance, undefined until it has data. Its identity changes only with the data. */
	data: (Data | undefined)[];
	states: InstanceLoadState[];
	/** No instance has data, and at least one can still deliver some. */
	isLoading: boolean;
	refetch(): Promise<unknown>;
};

/** Whether the instance has neither current data nor a failure yet, so an empty list can still get rows. */
export function isInstancePending({
	failure,
	updatedAt,
	isRevalidating,
}: InstanceLoadState): boolean {
	return !failure && (updatedAt === null || isRevalidating === true);
}

export function isAnyInstancePending(states: InstanceLoadState[]): boolean {
	return states.some(isInstancePending);
}

function isOld(dataUpdatedAt: number): boolean {
	return dataUpdatedAt > 0 && getAgeMs(dataUpdatedAt) > MAX_UNLABELLED_AGE_MS;
}

function isRevalidating({ dataUpdatedAt, fetchStatus }: UseQueryResult): boolean {
	return isOld(dataUpdatedAt) && fetchStatus === "fetching";
}

/** `fetchStatus` is watched only while the data is old, because each poll would otherwise render twice. */
function listWatchedFields(
	{ queryClient }: AppRuntime,
	queryKey: QueryKey,
): (keyof UseQueryResult)[] {
	const fields = ["data", "error", "dataUpdatedAt"] as const;
	const dataUpdatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
	return isOld(dataUpdatedAt) ? [...fields, "fetchStatus"] : [...fields];
}

/** One query with the overlays of the writes in progress. Use it for data that a write changes. */
export function useInstanceQuery<Data>(query: InstanceQuery<Data>): {
	data: Data | undefined;
	result: UseQueryResult<Data>;
} {
	const result = useQuery(query);
	return { data: applyUpdates(useAtomValue(overlaysAtom), query.queryKey, result.data), result };
}

/** Runs one query per instance, and only while the screen is visible. */
export function useInstanceQueries<Data>(
	instances: Instance[],
	getQuery: (runtime: AppRuntime, instanceId: string) => InstanceQuery<Data>,
	{ refetchInterval }: { refetchInterval?: number } = {},
): InstanceResults<Data> {
	const runtime = useRuntime();
	const checks = useAtomValue(checkOutcomesAtom);
	const queries = instances.map(({ id }) => {
		const query = getQuery(runtime, id);
		const notifyOnChangeProps = () => listWatchedFields(runtime, query.queryKey);
		return { ...query, refetchInterval, notifyOnChangeProps };
	});
	// The `combine` option would compare and copy every title and torrent at each change of any query.
	const results = useQueries({ queries, subscribed: useIsVisible() });
	const overlays = useAtomValue(overlaysAtom);
	const data = useStableArray(
		queries.map(({ queryKey }, index) => applyUpdates(overlays, queryKey, results[index]?.data)),
	);
	const errors = useStableArray(results.map(({ error }) => error));
	const updateTimes = useStableArray(results.map(({ dataUpdatedAt }) => dataUpdatedAt));
	const revalidations = useStableArray(results.map(isRevalidating));
	const states = instances.map((instance, index) => ({
		instance,
		failure: errors[index] ? toFailure(errors[index]) : (checks[instance.id]?.failure ?? null),
		updatedAt: updateTimes[index] || null,
		isRevalidating: revalidations[index],
	}));
	return {
		data,
		states,
		isLoading: data.every((entry) => entry === undefined) && states.some(({ failure }) => !failure),
		refetch: () => Promise.all(queries.map(({ queryKey }) => refreshQuery(runtime, queryKey))),
	};
}
