import type { Query } from "@tanstack/react-query";
import { HOUR_MS } from "~/models/duration";
import type { Title } from "~/models/title";
import { createInstanceQuery, getClient, type InstanceQuery } from "./instance-query";
import type { AppRuntime } from "./runtime";

const LIBRARY_STALE_TIME_MS = HOUR_MS;

/** It can be applied to a list that already has the change. Returning `titles` itself means no change. */
export type TitlesUpdate = (titles: Title[]) => Title[];

/** The updates since each library's running download began. Its response can predate them. */
const concurrentUpdates = new WeakMap<Query, TitlesUpdate[]>();

function findTitlesQuery({ queryClient }: AppRuntime, instanceId: string): Query | undefined {
	return queryClient.getQueryCache().find({ queryKey: [instanceId, "titles"] });
}

async function downloadTitles(runtime: AppRuntime, instanceId: string): Promise<Title[]> {
	const updates: TitlesUpdate[] = [];
	const query = findTitlesQuery(runtime, instanceId);
	if (query) concurrentUpdates.set(query, updates);
	const titles = await (await getClient(runtime, instanceId, "library")).listTitles();
	return updates.reduce((current, update) => update(current), titles);
}

/** An instance's whole library. It is the largest download, so it is refreshed hourly and on request. */
export function getTitlesQuery(runtime: AppRuntime, instanceId: string): InstanceQuery<Title[]> {
	return {
		...createInstanceQuery(runtime, {
			instanceId,
			key: ["titles"],
			fetchData: () => downloadTitles(runtime, instanceId),
			isPersisted: true,
			isAbortable: false,
			staleTime: LIBRARY_STALE_TIME_MS,
		}),
		// Structural sharing compares by index, so one insertion would copy every later title.
		structuralSharing: false,
	};
}

/** Applies a write's result to the cached library, without downloading it again or changing its age. */
export function updateCachedTitles(
	runtime: AppRuntime,
	instanceId: string,
	update: TitlesUpdate,
): void {
	const query = findTitlesQuery(runtime, instanceId);
	if (!query) return;
	const { fetchStatus, dataUpdatedAt, isInvalidated } = query.state;
	if (fetchStatus === "fetching") concurrentUpdates.get(query)?.push(update);

	const { queryClient } = runtime;
	const options = getTitlesQuery(runtime, instanceId);
	const titles = queryClient.getQueryData(options.queryKey);
	const updatedTitles = titles && update(titles);
	if (updatedTitles === titles) return;
	// A restored query that no screen has observed yet lacks the option that persists it.
	query.setOptions({ ...query.options, meta: options.meta, structuralSharing: false });
	queryClient.setQueryData(options.queryKey, updatedTitles, { updatedAt: dataUpdatedAt });
	if (isInvalidated) query.invalidate();
}
