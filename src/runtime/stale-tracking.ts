import { hashKey, type QueryKey } from "@tanstack/react-query";
import { type StaleMark, staleMarksAtom, storedStaleMarksAtom } from "~/state/stale-marks";
import type { AppRuntime } from "./app-runtime";
import { isPersistedQuery } from "./persistence";

type TrackingRuntime = Pick<AppRuntime, "store" | "queryClient">;

/** Called before a request is sent, so that the marks survive when the app is killed during it. */
export function addStaleMarks(
	{ store, queryClient }: TrackingRuntime,
	queryKeys: QueryKey[],
	itemKeys: string[],
): StaleMark[] {
	const queries = queryKeys.flatMap((queryKey) =>
		queryClient.getQueryCache().findAll({ queryKey }),
	);
	const addedMarks = [...new Set(queries)].map((query) => ({
		queryKey: query.queryKey,
		itemKeys,
		isPersisted: isPersistedQuery(query),
		isSending: true,
	}));
	if (addedMarks.length > 0) store.set(staleMarksAtom, (marks) => [...marks, ...addedMarks]);
	return addedMarks;
}

export function removeStaleMarks({ store }: TrackingRuntime, removedMarks: StaleMark[]): void {
	if (removedMarks.length === 0) return;
	store.set(staleMarksAtom, (marks) => marks.filter((mark) => !removedMarks.includes(mark)));
}

/** After a write with an unknown outcome, `keptMarks` stay until their queries have been read again. */
export function keepStaleMarks({ store }: TrackingRuntime, keptMarks: StaleMark[]): void {
	store.set(staleMarksAtom, (marks) =>
		marks.map((mark) => (keptMarks.includes(mark) ? { ...mark, isSending: false } : mark)),
	);
}

/** Invalidates the restored queries that were marked when the app last ran. */
export function restoreStaleMarks({ store, queryClient }: TrackingRuntime): void {
	const storedMarks = store.get(storedStaleMarksAtom);
	if (storedMarks.length === 0) return;
	const marks = storedMarks
		.filter(({ queryKey }) => queryClient.getQueryState(queryKey))
		.map((mark) => ({ ...mark, isPersisted: true, isSending: false }));
	store.set(staleMarksAtom, () => marks);
	for (const { queryKey } of marks) queryClient.invalidateQueries({ queryKey, exact: true });
}

/** Removes a query's marks when it has been read again or has left the cache. */
export function startStaleTracking(runtime: TrackingRuntime): void {
	runtime.queryClient.getQueryCache().subscribe((event) => {
		const isRead =
			event.type === "updated" && event.action.type === "success" && !event.action.manual;
		const isRemoved = event.type === "removed";
		if (!isRead && !isRemoved) return;
		const endedMarks = runtime.store
			.get(staleMarksAtom)
			.filter(({ queryKey }) => hashKey(queryKey) === event.query.queryHash)
			.filter(({ isSending }) => isRemoved || !isSending);
		removeStaleMarks(runtime, endedMarks);
	});
}
