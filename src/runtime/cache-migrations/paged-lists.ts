import type { LoadedPages, Page } from "~/models/paging";
import { type CacheMigration, createDataMigration } from "./cache-migration";

/** The page size of requests and missing subtitles in format 1. */
const FORMAT_1_PAGE_SIZE = 20;

export function addPageCount<Item>(page: Page<Item>): LoadedPages<Item> {
	return { ...page, pageCount: Math.max(1, Math.ceil(page.items.length / FORMAT_1_PAGE_SIZE)) };
}

/** Format 1 stored history as an array of pages, in which a record could repeat. */
function joinHistoryPages(pages: Page<{ id: number }>[]): LoadedPages<{ id: number }> {
	const records = pages.flatMap(({ items }) => items);
	return {
		items: [...new Map(records.map((record) => [record.id, record])).values()],
		hasMore: pages.at(-1)?.hasMore ?? false,
		pageCount: Math.max(1, pages.length),
	};
}

export const PAGED_LIST_MIGRATIONS: CacheMigration[] = [
	createDataMigration("history", joinHistoryPages),
	createDataMigration("missingSubtitles", addPageCount),
];
