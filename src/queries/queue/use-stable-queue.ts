import { replaceEqualDeep } from "@tanstack/react-query";
import { useState } from "react";
import { MINUTE_MS } from "~/models/duration";
import type { ClientQueue } from "~/models/queue/pause-all";
import { hasSameElements } from "~/models/same-elements";
import type { InstanceLoadState } from "~/queries/use-instance-queries";
import type { Queue } from "./use-queue";

/** Ages are shown in whole minutes. */
const MAX_READ_TIME_LAG_MS = MINUTE_MS;

function isEqualValue(first: unknown, second: unknown): boolean {
	return replaceEqualDeep(first, second) === first;
}

function isSameClient(first: ClientQueue, second: ClientQueue): boolean {
	return (
		first.instanceId === second.instanceId &&
		hasSameElements(first.downloads, second.downloads) &&
		isEqualValue(first.transfer, second.transfer)
	);
}

/** The first read after `focusedAt` always differs, because it replaces cached data with live data. */
function isSameState(
	{ updatedAt: previousTime, ...previous }: InstanceLoadState,
	{ updatedAt: currentTime, ...current }: InstanceLoadState,
	focusedAt: number,
): boolean {
	if (!isEqualValue(previous, current)) return false;
	if (previousTime === null || currentTime === null || previousTime < focusedAt)
		return previousTime === currentTime;
	return Math.abs(currentTime - previousTime) < MAX_READ_TIME_LAG_MS;
}

/**
 * Returns the same object through the polls that change nothing, so that they render no child. Its
 * `updatedAt` values then lag by up to `MAX_READ_TIME_LAG_MS`. `focusedAt` is the result of `useFocusTime`.
 */
export function useStableQueue(queue: Queue, focusedAt: number): Queue {
	const [stableQueue, setStableQueue] = useState(queue);
	const isUnchanged =
		hasSameElements(stableQueue.rows, queue.rows) &&
		hasSameElements([...stableQueue.staleIds], [...queue.staleIds]) &&
		hasSameElements(stableQueue.clients, queue.clients, isSameClient) &&
		hasSameElements(stableQueue.states, queue.states, (previous, current) =>
			isSameState(previous, current, focusedAt),
		);
	if (isUnchanged) return stableQueue;
	setStableQueue(queue);
	return queue;
}
