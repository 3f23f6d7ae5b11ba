import type { Page } from "~/models/paging";
import { HISTORY_EVENTS, type HistoryRecord } from "~/models/queue/history";
import {
	type HistoryRequest,
	MAX_TITLE_HISTORY_COUNT,
	type TimelineOperations,
	type TitleResolver,
} from "../capabilities/library-manager";
import {
	type JsonObject,
	readNumber,
	readObject,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import { widenRange } from "../managers/calendar";
import type { ServarrApi } from "./api";
import {
	createTitleReader,
	getEmbedFlags,
	type ManagerProfile,
	type TitleReader,
} from "./manager-profile";
import { requestPage } from "./paging";
import { readQualityName } from "./release";
import type { HistoryRecordWire } from "./wire/common";

export function createTimelineOperations(
	api: ServarrApi,
	profile: ManagerProfile,
): TimelineOperations {
	const { resource, records, calendar } = profile;
	const embedFlags = getEmbedFlags(profile);

	/** Drops renames, deletions and other events that the app does not show. */
	function mapHistoryRecord(
		raw: Unverified<HistoryRecordWire>,
		readTitle: TitleReader,
	): HistoryRecord[] {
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
				title: readTitle(raw),
				part: records.readPart(raw),
				quality: readQualityName(raw.quality),
				message:
					event === "failed"
						? readOptionalString(readObject<HistoryRecordWire["data"]>(raw.data).message)
						: null,
			},
		];
	}

	async function mapHistory(
		resources: JsonObject[],
		resolveTitles?: TitleResolver,
	): Promise<HistoryRecord[]> {
		const readTitle = await createTitleReader(profile, resources, resolveTitles);
		return resources.flatMap((raw) => mapHistoryRecord(raw, readTitle));
	}

	async function listHistory(
		{ page, pageSize, events, titleId, resolveTitles }: HistoryRequest & { titleId?: number },
		signal?: AbortSignal,
	): Promise<Page<HistoryRecord>> {
		const eventType = records.historyTypes
			.filter(({ event }) => events.includes(event))
			.map(({ code }) => code);
		if (eventType.length === 0) return { items: [], hasMore: false };
		// A version before `historyFilterVersion` answers a repeated `eventType` with 500, or reads only its first value.
		const canFilter = await api.hasMinimumVersion(records.historyFilterVersion, signal);
		const query = {
			...getEmbedFlags(profile, resolveTitles),
			...(canFilter && { eventType, [`${resource}Ids`]: titleId }),
			page,
			pageSize,
			sortKey: "date",
			sortDirection: "descending",
		};
		const { items, hasMore } = await requestPage(api, "/history", query, signal);
		return {
			items: (await mapHistory(items, resolveTitles)).filter(({ event }) => events.includes(event)),
			hasMore,
		};
	}

	async function listEpisodeHistory(
		episodeId: number,
		signal?: AbortSignal,
	): Promise<HistoryRecord[]> {
		const paging = {
			page: 1,
			pageSize: MAX_TITLE_HISTORY_COUNT,
			sortKey: "date",
			sortDirection: "descending",
		};
		const query = { ...embedFlags, ...paging, episodeId };
		return mapHistory((await requestPage(api, "/history", query, signal)).items);
	}

	return {
		listHistory,
		listEpisodeHistory: resource === "series" ? listEpisodeHistory : undefined,
		async listCalendarEntries(requestedRange, signal) {
			const range = widenRange(requestedRange);
			const query = { ...range, ...calendar.embedFlags };
			const resources = await api.requestObjects("/calendar", { query, signal });
			return resources.flatMap((raw) => calendar.mapEntries(raw, range));
		},
		async listTitleHistory(titleId, signal) {
			if (await api.hasMinimumVersion(records.historyFilterVersion, signal)) {
				const request = { page: 1, pageSize: MAX_TITLE_HISTORY_COUNT, events: HISTORY_EVENTS };
				return (await listHistory({ ...request, titleId }, signal)).items;
			}
			// This route is unpaged and embeds no episode or album, whatever the flags say.
			const query = { ...embedFlags, [`${resource}Id`]: titleId };
			const resources = await api.requestObjects(`/history/${resource}`, { query, signal });
			return mapHistory(resources);
		},
	};
}
