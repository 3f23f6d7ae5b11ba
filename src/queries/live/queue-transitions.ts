import type { ManagerChange } from "~/api/capabilities/change-operations";
import type { DownloadList } from "~/models/queue/download";
import type { QueueItem } from "~/models/queue/queue-item";
import { hasDownloadTransition, listDepartedTitleIds } from "~/models/queue/queue-transition";
import { parseQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";

/**
 * Derives a manager's changes from the polls that screens run, so they also show without a socket. A
 * client's changed list can change the manager's queue, and an item leaves that queue when it is imported.
 */
export function watchQueueTransitions(
	{ queryClient }: AppRuntime,
	managerId: string,
	onChange: (change: ManagerChange) => void,
): () => void {
	const dataBeforeFetch = new WeakMap<object, unknown>();
	return queryClient.getQueryCache().subscribe((event) => {
		if (event.type !== "updated") return;
		const { query, action } = event;
		const { instanceId, resourceName } = parseQueryKey(query.queryKey);
		const isOwnQueue = resourceName === "queueItems" && instanceId === managerId;
		if (!isOwnQueue && resourceName !== "downloads") return;
		if (action.type === "fetch") dataBeforeFetch.set(query, query.state.data);
		if (action.type !== "success" || action.manual) return;

		const previous = dataBeforeFetch.get(query);
		dataBeforeFetch.delete(query);
		if (previous === undefined) return;
		if (isOwnQueue) {
			for (const titleId of listDepartedTitleIds(previous as QueueItem[], query.state.data))
				onChange({ type: "title", titleId });
		} else if (hasDownloadTransition(previous as DownloadList, query.state.data)) {
			onChange({ type: "queue" });
		}
	});
}
