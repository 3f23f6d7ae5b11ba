import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";
import type { QueueRow } from "~/models/queue/queue-row";
import { refetchTitle } from "~/queries/library/title-detail";
import type { TitleId } from "~/queries/library/title-keys";
import { getQueueItemsQuery, QUEUE_POLL_INTERVAL_MS } from "~/queries/queue/queue";
import { useQueue } from "~/queries/queue/use-queue";
import { useStableArray } from "~/queries/use-stable-array";
import { useRuntime } from "~/runtime/app-runtime";

/** Polls the manager's queue. An item that leaves it can have been imported, so the title then reloads. */
function useHasQueueItem({ instanceId, remoteId }: TitleId): boolean {
	const runtime = useRuntime();
	const { data: items = [] } = useQuery({
		...getQueueItemsQuery(runtime, instanceId),
		refetchInterval: QUEUE_POLL_INTERVAL_MS,
		subscribed: useIsFocused(),
		select: (allItems) => allItems.filter(({ title }) => title?.titleId === remoteId),
	});
	const previousItemsRef = useRef(items);
	useEffect(() => {
		const itemIds = new Set(items.map(({ id }) => id));
		const hasItemLeft = previousItemsRef.current.some(({ id }) => !itemIds.has(id));
		previousItemsRef.current = items;
		if (hasItemLeft) refetchTitle(runtime, { instanceId, remoteId });
	}, [items, runtime, instanceId, remoteId]);
	return items.length > 0;
}

/**
 * The title's rows of the live queue. The join reads every download client, so it runs only for a title
 * in its manager's queue, and not while `isTitleLoading`, when it would delay the title's own requests.
 */
export function useTitleDownloads(id: TitleId, isTitleLoading: boolean): QueueRow[] {
	const isEnabled = useHasQueueItem(id) && !isTitleLoading;
	const { rows } = useQueue({ instanceId: id.instanceId, isEnabled });
	return useStableArray(rows.filter(({ item }) => item?.title?.titleId === id.remoteId));
}
