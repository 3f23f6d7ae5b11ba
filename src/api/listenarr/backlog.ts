import type { Backlog, BacklogItem, BacklogKind } from "~/models/library/backlog";
import type { Title } from "~/models/library/title";
import type { BacklogOperations } from "../capabilities/backlog-operations";
import { type JsonObject, readBoolean } from "../http/decode";
import { createBacklogItem, isTitleInBacklog } from "../managers/backlog";
import { readCalendarDate } from "../managers/calendar";
import type { ListenarrApi } from "./api";
import { mapBook, mapBookDetail } from "./book";
import { mapBooks } from "./library";

function mapBookItem(book: Title, raw: JsonObject): BacklogItem {
	const publishedDate = readCalendarDate(raw.publishedDate);
	return createBacklogItem(book, {
		releaseAt: publishedDate && `${publishedDate}T00:00:00Z`,
		isReleased: book.hasFile || book.isIncomplete,
		lastSearchAt: null,
		reportsSearches: false,
	});
}

/** Listenarr has no route for either list, so both come from its library. */
export function createBacklogOperations(api: ListenarrApi): BacklogOperations {
	async function listItems(kind: BacklogKind, signal?: AbortSignal): Promise<Backlog> {
		const items = await mapBooks(
			api,
			(raw) => {
				const book = mapBook(api.instanceId, raw);
				return isTitleInBacklog(book, kind) ? mapBookItem(book, raw) : [];
			},
			signal,
		);
		return { items: items.flat(), isTruncated: false };
	}

	return {
		listItems,
		countCutoffUnmetItems: async (signal) => (await listItems("cutoffUnmet", signal)).items.length,
		async listItemsWithoutFile({ titleId }, signal) {
			const raw = await api.requestObject(`/library/${titleId}`, { signal });
			const book = mapBookDetail(api.instanceId, raw);
			return book.hasFile ? [] : [mapBookItem(book, raw)];
		},
		async getIndexerAvailability(signal) {
			const indexers = await api.requestObjects("/indexers", { signal });
			return {
				tagIdLists: indexers.filter(({ isEnabled }) => readBoolean(isEnabled)).map(() => []),
				areAllFailing: false,
			};
		},
	};
}
