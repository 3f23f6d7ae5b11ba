import { Hono } from "hono";
import type { HistoryRecordWire } from "~/api/servarr/wire/common";
import { isVersionAtLeast } from "~/models/instances/version";
import { FAILURE_MESSAGE, type FakeHistoryRecord } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import type { ManagerState } from "../manager/fake-manager";
import { type FakeFile, getTitlePath } from "../manager/library-files";
import { getById } from "./errors";
import type { Query, ServarrDefinition } from "./manager-definition";
import { serializePage, serializeQuality } from "./resources";

type HistoryRow = FakeHistoryRecord & { type: { name: string; code: number }; file?: FakeFile };

const TRACK_IMPORT_TYPE = { name: "trackFileImported", code: 3 };
const TRACK_RECORD_ID_STRIDE = 1_000_000;
const GRAB_DATA: Record<string, string> = {
	downloadUrl: "https://indexer.example/get?apikey=indexer-secret",
};

export function createHistoryRoutes(
	{ activity }: ManagerState,
	definition: ServarrDefinition,
	version: string,
): Hono {
	const { resource, historyTypes } = definition;
	const hasFilterLists = isVersionAtLeast(version, definition.historyFilterVersion);
	const routes = new Hono();

	/** Lidarr follows the record of an imported album with one record per track file. */
	function listRows(): HistoryRow[] {
		return activity.listRecords().flatMap((record): HistoryRow[] => {
			const { event, release, item } = record;
			const row = { ...record, type: historyTypes[event] };
			if (event !== "imported") return [row];
			const files = release.title.definition.formatFiles(release.title, item);
			if (resource !== "artist") return [{ ...row, file: files[0] }];
			const fileRows = files.map((file) => ({
				...row,
				id: record.id * TRACK_RECORD_ID_STRIDE + file.id,
				type: TRACK_IMPORT_TYPE,
				file,
			}));
			return [row, ...fileRows];
		});
	}

	function serializeData({ event, release, item, file }: HistoryRow): HistoryRecordWire["data"] {
		if (event === "failed") return { message: FAILURE_MESSAGE };
		if (!file) return { ...GRAB_DATA, indexer: release.indexer };
		return {
			fileId: `${file.id}`,
			droppedPath: item.importedFrom ?? `/downloads/${release.name}/${file.id}`,
			importedPath: `${getTitlePath(release.title)}/${file.relativePath}`,
		};
	}

	function serializeRecord(row: HistoryRow, query: Query): HistoryRecordWire {
		const { id, type, occurredAt, downloadId, release, item } = row;
		return {
			id,
			...definition.serializeReferences(release.title, item, query),
			date: formatInstant(occurredAt),
			eventType: type.name,
			sourceTitle: release.name,
			downloadId,
			quality: serializeQuality(release.quality),
			data: serializeData(row),
		};
	}

	routes.get("/history", ({ req, json }) => {
		const eventCodes = req.queries("eventType");
		if (!hasFilterLists && eventCodes && eventCodes.length > 1)
			return json({ message: "Input string was not in a correct format." }, 500);
		const titleIds = hasFilterLists ? req.queries(`${resource}Ids`) : undefined;
		const { downloadId, episodeId } = req.query();
		const records = listRows()
			.filter(({ item }) => !episodeId || `${item.id}` === episodeId)
			.filter((record) => !downloadId || record.downloadId === downloadId)
			.filter(({ type }) => !eventCodes || eventCodes.includes(`${type.code}`))
			.filter(({ release }) => !titleIds || titleIds.includes(`${release.title.id}`));
		return json(serializePage(records, req.query(), (row) => serializeRecord(row, req.query())));
	});
	// Oldest first, unpaged, and with the records of `date` itself.
	routes.get("/history/since", ({ req, json }) =>
		json(
			listRows()
				.filter(({ occurredAt }) => occurredAt >= Date.parse(req.query("date") ?? ""))
				.reverse()
				.map((row) => serializeRecord(row, req.query())),
		),
	);
	routes.post("/history/failed/:id", ({ req, json }) => {
		activity.failGrab(getById(activity.listRecords(), req.param("id")));
		return json({});
	});
	// Like the real route, it never embeds the episode or album.
	routes.get(`/history/${resource}`, ({ req, json }) =>
		json(
			listRows()
				.filter(({ release }) => `${release.title.id}` === req.query(`${resource}Id`))
				.map((row) => ({
					...serializeRecord(row, req.query()),
					episode: undefined,
					album: undefined,
				})),
		),
	);
	return routes;
}
