import { DAY_MS } from "~/models/duration";
import type { HistoryRecord } from "~/models/history";
import type { TimelineOperations } from "../capabilities/library-manager";
import {
	type JsonObject,
	readNumber,
	readObject,
	readOptionalString,
	readString,
} from "../http/decode";
import type { ServarrApi } from "./api";
import { type InstantRange, type ManagerProfile, readTitleReference } from "./manager-profile";
import { requestPage } from "./paging";
import { readQualityName } from "./release";

/** Calendar dates are stored as UTC midnight, which can be outside a range of local days. */
export function widenRange({ start, end }: InstantRange): InstantRange {
	return {
		start: new Date(Date.parse(start) - DAY_MS).toISOString(),
		end: new Date(Date.parse(end) + DAY_MS).toISOString(),
	};
}

export function isDateInRange(date: string, { start, end }: InstantRange): boolean {
	const midnight = `${date}T00:00:00.000Z`;
	return midnight >= start && midnight <= end;
}

export function createTimelineOperations(
	api: ServarrApi,
	profile: ManagerProfile,
): TimelineOperations {
	const { resource, records, calendar } = profile;

	/** Drops renames, deletions and other events that the app does not show. */
	function mapHistoryRecords(raw: JsonObject): HistoryRecord[] {
		const event = records.historyTypes.find(({ name }) => name === raw.eventType)?.event;
		const occurredAt = readString(raw.date);
		if (!event || Number.isNaN(Date.parse(occurredAt))) return [];
		return [
			{
				instanceId: api.instanceId,
				id: readNumber(raw.id),
				event,
				occurredAt,
				downloadId: readOptionalString(raw.downloadId),
				releaseName: readString(raw.sourceTitle),
				title: readTitleReference(profile, raw),
				part: records.readPart(raw),
				quality: readQualityName(raw.quality),
				message: event === "failed" ? readOptionalString(readObject(raw.data).message) : null,
			},
		];
	}

	return {
		async listCalendarEntries(requestedRange, signal) {
			const range = widenRange(requestedRange);
			const query = { ...range, ...calendar.embedFlags };
			const resources = await api.requestObjects("/calendar", { query, signal });
			return resources.flatMap((raw) => calendar.mapEntries(raw, range));
		},
		async listHistory({ page, pageSize, events }, signal) {
			const eventType = records.historyTypes
				.filter(({ event }) => events.includes(event))
				.map(({ code }) => code);
			if (eventType.length === 0) return { items: [], hasMore: false };
			const query = {
				...records.embedFlags,
				page,
				pageSize,
				eventType,
				sortKey: "date",
				sortDirection: "descending",
			};
			const { items, hasMore } = await requestPage(api, "/history", query, signal);
			// Sonarr 3 ignores the `eventType` filter.
			return {
				items: items.flatMap(mapHistoryRecords).filter(({ event }) => events.includes(event)),
				hasMore,
			};
		},
		async listTitleHistory(titleId, signal) {
			const query = { ...records.embedFlags, [`${resource}Id`]: titleId };
			return (await api.requestObjects(`/history/${resource}`, { query, signal }))
				.flatMap(mapHistoryRecords)
				.sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));
		},
	};
}
