import { useQueries } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { toFailure } from "~/api/http/service-error";
import type { Failure } from "~/models/failure";
import type { Instance } from "~/models/instance";
import { instanceChecksAtom } from "~/state/instance-checks";
import type { InstanceQuery } from "./instance-query";
import { type AppRuntime, useRuntime } from "./runtime";
import { useStableArray } from "./use-stable-array";

/** How one instance's part of a screen stands. */
export type InstanceLoadState = {
	instance: Instance;
	/** The query's failure, or else that of the instance's status check. */
	failure: Failure | null;
	/** When the shown data was downloaded, in milliseconds since the epoch. Null without data. */
	updatedAt: number | null;
};

export type InstanceResults<Data> = {
	/** One entry per instance, undefined until it has data. Its identity changes only with the data. */
	data: (Data | undefined)[];
	states: InstanceLoadState[];
	/** No instance has data, and at least one can still deliver some. */
	isLoading: boolean;
	refetch(): Promise<unknown>;
};

/** Whether an instance has neither data nor a failure yet, so that an empty list can still get rows. */
export function isAnyInstancePending(states: InstanceLoadState[]): boolean {
	return states.some(({ failure, updatedAt }) => !failure && updatedAt === null);
}

/** Runs one query per instance, and only while the screen is visible. */
export function useInstanceQueries<Data>(
	instances: Instance[],
	getQuery: (runtime: AppRuntime, instanceId: string) => InstanceQuery<Data>,
	{ refetchInterval }: { refetchInterval?: number } = {},
): InstanceResults<Data> {
	const runtime = useRuntime();
	const checks = useAtomValue(instanceChecksAtom);
	const queries = instances.map(({ id }) => ({ ...getQuery(runtime, id), refetchInterval }));
	// The `combine` option would compare and copy every title and torrent at each change of any query.
	const results = useQueries({ queries, subscribed: useIsFocused() });
	const data = useStableArray(results.map((result) => result.data));
	const errors = useStableArray(results.map(({ error }) => error));
	const updateTimes = useStableArray(results.map(({ dataUpdatedAt }) => dataUpdatedAt));
	const states = instances.map((instance, index) => ({
		instance,
		failure: errors[index] ? toFailure(errors[index]) : (checks[instance.id]?.failure ?? null),
		updatedAt: updateTimes[index] || null,
	}));
	return {
		data,
		states,
		isLoading: data.every((entry) => entry === undefined) && states.some(({ failure }) => !failure),
		refetch: () =>
			Promise.all(
				queries.map(({ queryKey }) =>
					runtime.queryClient.refetchQueries({ queryKey, exact: true }, { cancelRefetch: false }),
				),
			),
	};
}
