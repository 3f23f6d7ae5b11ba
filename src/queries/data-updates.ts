import { type DataTag, partialMatchKey, type QueryKey } from "@tanstack/react-query";
import { TIMEOUT_MS } from "~/api/http/timeouts";
import type { AppRuntime } from "~/runtime/app-runtime";
import { type DataUpdate, overlaysAtom } from "~/state/overlays";

/** `apply` must be idempotent, and should return `data` itself when it changes nothing. */
export function createUpdate<Data>(
	{ queryKey }: { queryKey: DataTag<QueryKey, Data, Error> },
	apply: (data: Data) => Data,
	lagMs?: number,
): DataUpdate {
	return { queryKey, apply, lagMs };
}

/** Like `createUpdate`, for every query that starts with `keyPrefix`. All of them must hold `Data`. */
export function createPrefixUpdate<Data>(
	keyPrefix: QueryKey,
	apply: (data: Data) => Data,
): DataUpdate {
	return { queryKey: keyPrefix, apply };
}

/** The result of each update for each input, so that overlaid data keeps its identity between renders. */
const resultsByUpdate = new WeakMap<DataUpdate, WeakMap<object, unknown>>();

function applyUpdate(data: unknown, update: DataUpdate): unknown {
	if (typeof data !== "object" || data === null) return update.apply(data);
	const results = resultsByUpdate.get(update) ?? new WeakMap();
	resultsByUpdate.set(update, results);
	if (!results.has(data)) results.set(data, update.apply(data));
	return results.get(data);
}

/** Applies those of `updates` that match `queryKey`, in order. */
export function applyUpdates<Data>(updates: DataUpdate[], queryKey: QueryKey, data: Data): Data {
	if (data === undefined) return data;
	return updates
		.filter((update) => partialMatchKey(queryKey, update.queryKey))
		.reduce(applyUpdate, data) as Data;
}

/** The cached data with the overlays of the writes in progress, as a screen shows it. */
export function getShownData<Data>(
	{ store, queryClient }: AppRuntime,
	{ queryKey }: { queryKey: DataTag<QueryKey, Data, Error> },
): Data | undefined {
	return applyUpdates(store.get(overlaysAtom), queryKey, queryClient.getQueryData<Data>(queryKey));
}

/** Writes a change that the service has confirmed to the cache, without changing the data's age. */
export function commitUpdate(runtime: AppRuntime, update: DataUpdate): void {
	const { queryClient } = runtime;
	const now = performance.now();
	runtime.committedUpdates = [
		...runtime.committedUpdates.filter(({ expiresAt }) => expiresAt + TIMEOUT_MS.library > now),
		{ update, expiresAt: now + (update.lagMs ?? 0) },
	];
	for (const query of queryClient.getQueryCache().findAll({ queryKey: update.queryKey })) {
		const { data, dataUpdatedAt, isInvalidated } = query.state;
		const updatedData = applyUpdates([update], query.queryKey, data);
		if (updatedData === data) continue;
		queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
		if (isInvalidated) query.invalidate();
	}
}

/** Corrects a response that can predate committed updates. `startedAt` is a `performance.now()` value. */
export function applyCommittedUpdates<Data>(
	{ committedUpdates }: AppRuntime,
	queryKey: QueryKey,
	data: Data,
	startedAt: number,
): Data {
	const updates = committedUpdates
		.filter(({ expiresAt }) => startedAt < expiresAt)
		.map(({ update }) => update);
	return applyUpdates(updates, queryKey, data);
}
