import type { QueueRow } from "~/models/queue/queue-row";
import { createQueryKey } from "~/queries/query-keys";
import { getRowItemKey } from "~/queries/queue/queue-steps";
import { UnconfirmedBadge } from "../unconfirmed-badge";

export function RowUnconfirmedBadge({ row: { key, sourceId, download } }: { row: QueueRow }) {
	return (
		<UnconfirmedBadge
			queryKey={createQueryKey(sourceId, download ? "downloads" : "queueItems")}
			itemKey={getRowItemKey(key)}
		/>
	);
}
