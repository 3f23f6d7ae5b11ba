import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { useEffect, useState } from "react";
import type { QueueRow } from "~/models/queue/queue-row";
import { createRowSorter } from "~/models/queue/queue-view";
import { QUEUE_POLL_INTERVAL_MS } from "~/queries/queue/queue";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { queueSortAtom } from "~/state/queue";
import { useRefresh } from "../screen/use-refresh";

/**
 * Sorts again when the screen opens, when an instance's cached data is replaced by live data, on pull
 * to refresh, and when the sort changes. Any other poll leaves the order as it is.
 */
export function useSortedRows(rows: QueueRow[], states: InstanceLoadState[]): QueueRow[] {
	const sort = useAtomValue(queueSortAtom);
	const isRefreshing = useRefresh()?.isRefreshing;
	const [sortRows] = useState(createRowSorter);
	const [focusedAt, setFocusedAt] = useState(Date.now);
	const isFocused = useIsFocused();
	useEffect(() => {
		if (isFocused) setFocusedAt(Date.now());
	}, [isFocused]);
	const liveFlags = states.map(
		({ updatedAt }) => (updatedAt ?? 0) > focusedAt - QUEUE_POLL_INTERVAL_MS,
	);
	return sortRows(rows, sort, [focusedAt, isRefreshing, ...liveFlags].join());
}
