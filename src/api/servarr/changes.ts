import type {
	ChangeOperations,
	HistoryCursor,
	ManagerChange,
} from "../capabilities/change-operations";
import {
	type JsonObject,
	readEnum,
	readNumber,
	readObject,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import type { ServarrApi } from "./api";
import type { ManagerProfile } from "./manager-profile";
import { requestPage } from "./paging";
import { connectHub } from "./signalr";
import type { HistoryRecordWire } from "./wire/common";
import type { HubMessageWire } from "./wire/hub";

const HUB_PATH = "/signalr/messages";
const EMPTY_HISTORY_CURSOR: HistoryCursor = { date: "2000-01-01T00:00:00Z", recordId: 0 };

const CHANGES_BY_NAME: Record<string, ManagerChange> = {
	queue: { type: "queue" },
	health: { type: "health" },
	tag: { type: "tags" },
};

/** A message about an episode, an album, a track or a file is a change of the title that it names. */
function mapMessage(
	titleResource: ManagerProfile["resource"],
	{ name, version, body }: Unverified<HubMessageWire>,
): ManagerChange | null {
	if (version === 5) return null;
	const { action, resource } = readObject<HubMessageWire["body"]>(body);
	const isTitle = name === titleResource;
	const titleId = readPositiveNumber(readObject(resource)[isTitle ? "id" : `${titleResource}Id`]);
	if (titleId === null) return readEnum<ManagerChange | null>(name, CHANGES_BY_NAME, null);
	return { type: isTitle && action === "deleted" ? "title_deleted" : "title", titleId };
}

/** The later of `cursor` and `record`, for each of the date and the id. */
function advanceCursor(
	cursor: HistoryCursor,
	record: Unverified<HistoryRecordWire>,
): HistoryCursor {
	const date = readString(record.date);
	return {
		date: Date.parse(date) > Date.parse(cursor.date) ? date : cursor.date,
		recordId: Math.max(cursor.recordId, readNumber(record.id)),
	};
}

/** `history/since` includes the records of the cursor's own second. SQLite can reuse a deleted record's id. */
function isAfterCursor(
	{ id, date }: Unverified<HistoryRecordWire>,
	cursor: HistoryCursor,
): boolean {
	return readNumber(id) > cursor.recordId || Date.parse(readString(date)) > Date.parse(cursor.date);
}

export function createChangeOperations(
	api: ServarrApi,
	{ resource }: ManagerProfile,
): ChangeOperations {
	return {
		subscribe(openSocket, { onConnect, onChange, onDisconnect }) {
			const target = api.http.getSocketTarget(HUB_PATH, "access_token");
			if (!target) return null;
			return connectHub(openSocket, target, {
				onConnect,
				onDisconnect,
				onInvocation(message) {
					const change = mapMessage(resource, readObject<HubMessageWire>(message));
					if (change) onChange(change);
				},
			});
		},
		async getHistoryCursor(signal) {
			const query = { page: 1, pageSize: 1, sortKey: "date", sortDirection: "descending" };
			const { items } = await requestPage(api, "/history", query, signal);
			return items.reduce(advanceCursor, EMPTY_HISTORY_CURSOR);
		},
		async listChangedTitles(cursor, signal) {
			const options = { query: { date: cursor.date }, signal };
			const records = (await api.requestObjects<JsonObject>("/history/since", options)).filter(
				(record) => isAfterCursor(record, cursor),
			);
			const titleIds = records.flatMap(
				(record) => readPositiveNumber(record[`${resource}Id`]) ?? [],
			);
			return { titleIds: [...new Set(titleIds)], cursor: records.reduce(advanceCursor, cursor) };
		},
	};
}
