import { useAtomValue } from "jotai";
import { useState } from "react";
import { SERVICES } from "~/api/registry";
import type { Instance } from "~/models/instances/instance";
import type { QueueRow } from "~/models/queue/queue-row";
import { createRowSorter, type QueueSort, type SeedingSort } from "~/models/queue/queue-sort";
import { MANAGER_POLL_INTERVAL_MS, QUEUE_POLL_INTERVAL_MS } from "~/queries/queue/queue";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import { useFocusTime } from "~/queries/use-is-visible";
import { trackerRulesAtom } from "~/state/queue";
import { useRefresh } from "../screen/use-refresh";

function getPollIntervalMs({ type }: Instance): number {
	return SERVICES[type].capability === "library"
		? MANAGER_POLL_INTERVAL_MS
		: QUEUE_POLL_INTERVAL_MS;
}

/**
 * Sorts again when the screen opens, when an instance's cached data is replaced by live data, on pull
 * to refresh, and when the sort or a tracker rule changes. Any other poll leaves the order as it is.
 */
export function useSortedRows(
	rows: QueueRow[],
	sort: QueueSort | SeedingSort,
	states: InstanceLoadState[],
): QueueRow[] {
	const rules = useAtomValue(trackerRulesAtom);
	const focusedAt = useFocusTime();
	const inputs = {
		sort,
		rules,
		focusedAt,
		isRefreshing: useRefresh()?.isRefreshing,
		liveInstanceCount: states.filter(
			({ instance, updatedAt }) => (updatedAt ?? 0) > focusedAt - getPollIntervalMs(instance),
		).length,
	};
	const createSorter = () => ({ inputs, sortRows: createRowSorter(sort, rules) });
	const [sorter, setSorter] = useState(createSorter);
	const inputNames = Object.keys(inputs) as (keyof typeof inputs)[];
	if (inputNames.some((name) => inputs[name] !== sorter.inputs[name])) setSorter(createSorter());
	return sorter.sortRows(rows);
}
