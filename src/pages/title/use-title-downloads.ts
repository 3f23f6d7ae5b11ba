import type { QueueRow } from "~/models/queue/queue-row";
import { joinQueue } from "~/models/queue/queue-row";
import type { TitleId } from "~/queries/library/title-keys";
import {
	getDownloadsQuery,
	getTitleQueueItemsQuery,
	MANAGER_POLL_INTERVAL_MS,
	QUEUE_POLL_INTERVAL_MS,
} from "~/queries/queue/queue";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useStableArray } from "~/queries/use-stable-array";
import { useEnabledInstances } from "~/state/instances";

/**
 * The title's rows of the live queue. The join reads every download client, so it runs only for a title
 * in its manager's queue, and not while `isTitleLoading`, when it would delay the title's own requests.
 */
export function useTitleDownloads(
	{ instanceId, remoteId }: TitleId,
	isTitleLoading: boolean,
): QueueRow[] {
	const managers = useEnabledInstances("library").filter(({ id }) => id === instanceId);
	const clients = useEnabledInstances("downloads");
	const [items = []] = useInstanceQueries(
		managers,
		(runtime) => getTitleQueueItemsQuery(runtime, instanceId, remoteId),
		{ refetchInterval: MANAGER_POLL_INTERVAL_MS },
	).data;
	const isJoined = items.length > 0 && !isTitleLoading;
	const { data: lists } = useInstanceQueries(isJoined ? clients : [], getDownloadsQuery, {
		refetchInterval: QUEUE_POLL_INTERVAL_MS,
	});
	const rows = isJoined
		? joinQueue(
				lists.flatMap((list) => list ?? []),
				items,
			)
		: [];
	return useStableArray(rows.filter(({ item }) => item !== null));
}
