import { Hono } from "hono";
import { isVersionAtLeast } from "~/models/instances/version";
import { FAILURE_MESSAGE, type FakeHistoryRecord } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import type { ManagerState } from "../manager/fake-manager";
import { getById } from "./errors";
import type { Query, Resource, ServarrDefinition } from "./manager-definition";
import { serializePage, serializeQuality } from "./resources";

export function createHistoryRoutes(
	{ activity }: ManagerState,
	definition: ServarrDefinition,
	version: string,
): Hono {
	const { resource, historyTypes } = definition;
	const hasFilterLists = isVersionAtLeast(version, definition.historyFilterVersion);
	const routes = new Hono();

	function serializeRecord(record: FakeHistoryRecord, query: Query): Resource {
		const { id, event, occurredAt, downloadId, release, item } = record;
		return {
			id,
			...definition.serializeReferences(release.title, item, query),
			date: formatInstant(occurredAt),
			eventType: historyTypes[event].name,
			sourceTitle: release.name,
			downloadId,
			quality: serializeQuality(release.quality),
			data:
				event === "failed"
					? { message: FAILURE_MESSAGE }
					: {
							indexer: release.indexer,
							downloadUrl: "https://indexer.example/get?apikey=indexer-secret",
						},
		};
	}

	routes.get("/history", ({ req, json }) => {
		const eventCodes = req.queries("eventType");
		if (!hasFilterLists && eventCodes && eventCodes.length > 1)
			return json({ message: "Input string was not in a correct format." }, 500);
		const titleIds = hasFilterLists ? req.queries(`${resource}Ids`) : undefined;
		const downloadId = req.query("downloadId");
		const records = activity
			.listRecords()
			.filter((record) => !downloadId || record.downloadId === downloadId)
			.filter(({ event }) => !eventCodes || eventCodes.includes(`${historyTypes[event].code}`))
			.filter(({ release }) => !titleIds || titleIds.includes(`${release.title.id}`));
		return json(serializePage(records, req.query(), (row) => serializeRecord(row, req.query())));
	});
	routes.post("/history/failed/:id", ({ req, json }) => {
		activity.failGrab(getById(activity.listRecords(), req.param("id")));
		return json({});
	});
	// Like the real route, it never embeds the episode or album.
	routes.get(`/history/${resource}`, ({ req, json }) =>
		json(
			activity
				.listRecords()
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
