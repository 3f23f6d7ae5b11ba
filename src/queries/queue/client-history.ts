import { toItemRange } from "~/models/paging";
import type { Download } from "~/models/queue/download";
import { createDownloadRow, type QueueRow } from "~/models/queue/queue-row";
import { getClient } from "~/queries/instance-query";
import { getPagedQuery, type PagedList } from "~/queries/paged-list";
import { useInstanceQuery } from "~/queries/use-instance-queries";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";

const PAGE_SIZE = 100;
const HISTORY_STALE_TIME_MS = 5_000;

/** A Usenet client's whole history. It is not persisted, because the list of downloads holds its newest part. */
export function getClientHistoryList(runtime: AppRuntime, instanceId: string): PagedList<Download> {
	return {
		instanceId,
		key: ["clientHistory"],
		pageSize: PAGE_SIZE,
		async fetchPage(request, signal) {
			const client = await getClient(runtime, instanceId, "downloads");
			const { offset, limit } = toItemRange(request);
			const page = await client.listHistory?.({ offset, limit }, signal);
			return { items: page?.downloads ?? [], hasMore: offset + limit < (page?.totalCount ?? 0) };
		},
		getItemKey: ({ id }) => id,
		isPersisted: false,
		staleTime: HISTORY_STALE_TIME_MS,
	};
}

/** The row of an entry that the history screen has loaded. It sends no request. */
export function useLoadedHistoryRow(instanceId: string, downloadId: string): QueueRow | undefined {
	const runtime = useRuntime();
	const query = getPagedQuery(runtime, getClientHistoryList(runtime, instanceId));
	const { data } = useInstanceQuery({ ...query, enabled: false });
	const download = data?.items.find(({ id }) => id === downloadId);
	return download && createDownloadRow(download);
}
