import type { HistoryCursor } from "~/api/capabilities/change-operations";
import { getAgeMs } from "~/models/clock";
import { MINUTE_MS } from "~/models/duration";
import { MAX_LIBRARY_AGE_MS } from "~/models/library/library-freshness";
import { createInstanceQuery, getClient } from "~/queries/instance-query";
import { getTitlesQuery } from "~/queries/library/titles";
import { createQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";

/**
 * Passes the titles that the manager's history names since the last call to `applyChanges`. The cursor
 * is stored only after that has succeeded, so the next call repeats a failed one.
 */
export async function syncHistory(
	runtime: AppRuntime,
	instanceId: string,
	applyChanges: (titleIds: number[]) => Promise<void>,
): Promise<void> {
	const { queryClient } = runtime;
	const { changes } = await getClient(runtime, instanceId, "library");
	if (!changes) return;
	const state = queryClient.getQueryState<HistoryCursor>(
		createQueryKey(instanceId, "historyCursor"),
	);

	const readCursor = async (signal: AbortSignal): Promise<HistoryCursor> => {
		// `history/since` is unpaged, so after a long absence the whole library is read instead.
		if (state?.data && getAgeMs(state.dataUpdatedAt) < MAX_LIBRARY_AGE_MS) {
			const { titleIds, cursor } = await changes.listChangedTitles(state.data, signal);
			if (titleIds.length > 0) await applyChanges(titleIds);
			return cursor;
		}
		const cursor = await changes.getHistoryCursor(signal);
		queryClient.invalidateQueries(
			{
				queryKey: getTitlesQuery(runtime, instanceId).queryKey,
				predicate: (query) => getAgeMs(query.state.dataUpdatedAt) > MINUTE_MS,
			},
			{ cancelRefetch: false },
		);
		return cursor;
	};

	await queryClient.fetchQuery(
		createInstanceQuery(runtime, {
			instanceId,
			key: ["historyCursor"],
			fetchData: readCursor,
			isPersisted: true,
			staleTime: 0,
		}),
	);
}
