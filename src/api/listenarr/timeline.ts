import { HISTORY_EVENTS, type HistoryEvent, type HistoryRecord } from "~/models/queue/history";
import { MAX_TITLE_HISTORY_COUNT, type TimelineOperations } from "../capabilities/library-manager";
import {
	readEnum,
	readNumber,
	readObjects,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import {
	createCalendarEntry,
	isDateInRange,
	readCalendarDate,
	widenRange,
} from "../managers/calendar";
import type { ListenarrApi } from "./api";
import { mapBook, readAuthors, readInstant } from "./book";
import { type BookReferenceCache, mapBooks, type ReferenceMap } from "./library";
import type { BookHistoryRecordWire, BookHistoryWire } from "./wire-types";

const HISTORY_BATCH_SIZE = 200;
const EVENTS: Record<string, HistoryEvent> = {
	Grabbed: "grabbed",
	Imported: "imported",
	DownloadFailed: "failed",
	ImportFailed: "failed",
};

function mapHistoryRecords(
	instanceId: string,
	raw: Unverified<BookHistoryRecordWire>,
	references: ReferenceMap,
): HistoryRecord[] {
	const event = readEnum<HistoryEvent | null>(raw.eventType, EVENTS, null);
	const occurredAt = readInstant(raw.timestamp);
	if (!event || Number.isNaN(Date.parse(occurredAt))) return [];
	return [
		{
			instanceId,
			id: readNumber(raw.id),
			event,
			occurredAt,
			downloadId: readOptionalString(raw.downloadId),
			releaseName: readString(raw.sourceTitle ?? raw.audiobookTitle),
			title: references.get(raw.audiobookId) ?? null,
			part: null,
			quality: null,
			message: event === "failed" ? readOptionalString(raw.message) : null,
		},
	];
}

export function createTimelineOperations(
	api: ListenarrApi,
	books: BookReferenceCache,
): TimelineOperations {
	/** The route filters by one event type only, so batches are read until `minCount` records match. */
	async function collectRecords(
		filter: { events: readonly HistoryEvent[]; audiobookId?: number },
		minCount: number,
		signal?: AbortSignal,
	): Promise<HistoryRecord[]> {
		const records: HistoryRecord[] = [];
		for (let offset = 0; records.length < minCount; offset += HISTORY_BATCH_SIZE) {
			const query = { limit: HISTORY_BATCH_SIZE, offset, audiobookId: filter.audiobookId };
			const { history, total } = await api.requestObject<BookHistoryWire>("/history", {
				query,
				signal,
			});
			const batch = readObjects(history);
			const references = await books.resolveRecords(batch, signal);
			const mapped = batch.flatMap((raw) => mapHistoryRecords(api.instanceId, raw, references));
			records.push(...mapped.filter(({ event }) => filter.events.includes(event)));
			if (batch.length === 0 || offset + HISTORY_BATCH_SIZE >= readNumber(total)) break;
		}
		return records;
	}

	return {
		/** Listenarr has no calendar route. */
		async listCalendarEntries(requestedRange, signal) {
			const range = widenRange(requestedRange);
			const entries = await mapBooks(
				api,
				(raw) => {
					const date = readCalendarDate(raw.publishedDate);
					if (!date || raw.monitored !== true || !isDateInRange(date, range)) return [];
					const book = mapBook(api.instanceId, raw);
					return createCalendarEntry(book, {
						id: `book-${book.remoteId}`,
						subject: { type: "book", authors: readAuthors(raw) },
						time: { type: "date", date },
						hasFile: book.hasFile,
					});
				},
				signal,
			);
			return entries.flat();
		},
		async listHistory({ page, pageSize, events }, signal) {
			if (events.length === 0) return { items: [], hasMore: false };
			const endIndex = page * pageSize;
			const records = await collectRecords({ events }, endIndex + 1, signal);
			return {
				items: records.slice(endIndex - pageSize, endIndex),
				hasMore: records.length > endIndex,
			};
		},
		listTitleHistory: (audiobookId, signal) =>
			collectRecords({ events: HISTORY_EVENTS, audiobookId }, MAX_TITLE_HISTORY_COUNT, signal),
	};
}
