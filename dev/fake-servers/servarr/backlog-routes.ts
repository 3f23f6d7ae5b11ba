import { Hono } from "hono";
import type { BlocklistEntryWire } from "~/api/servarr/wire/backlog";
import { isVersionAtLeast } from "~/models/instances/version";
import { FAILURE_MESSAGE } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import type { ManagerState } from "../manager/fake-manager";
import { type FakeItem, isCutoffUnmet, isMissing } from "../manager/library";
import type { Query, Resource, ServarrDefinition } from "./manager-definition";
import { serializePage, serializeQuality } from "./resources";

const RADARR_BACKLOG_VERSION = "5.6";

/** `wanted/missing`, `wanted/cutoff` and the blocklist. */
export function createBacklogRoutes(
	{ library, activity }: ManagerState,
	definition: ServarrDefinition,
	version: string,
): Hono {
	const { resource } = definition;
	const routes = new Hono();

	/** Radarr lists a movie without a file whether it is available or not. */
	function isListedAsMissing(item: FakeItem): boolean {
		return resource === "movie" ? !item.hasFile : isMissing(item);
	}

	function serializeBacklog(isListed: (item: FakeItem) => boolean, query: Query): Resource {
		const rows = library
			.listItems()
			.filter(({ title, item }) => title.monitored && item.monitored && isListed(item))
			.sort((first, second) => first.item.releasesAt - second.item.releasesAt);
		if (query.sortDirection === "descending") rows.reverse();
		return serializePage(rows, query, ({ title, item }) => {
			const flags = {
				...query,
				includeMovie: "true",
				includeEpisode: "true",
				includeAlbum: "true",
			};
			const { movie, episode, album, series, artist } = definition.serializeReferences(
				title,
				item,
				flags,
			);
			const hasEmbeddedFile =
				resource === "series" && query.includeEpisodeFile === "true" && item.hasFile;
			return {
				...((movie ?? episode ?? album) as Resource),
				...{ series, artist },
				episodeFile: hasEmbeddedFile ? { quality: serializeQuality(item.quality) } : undefined,
			};
		});
	}

	/** Newest first. An entry's id is that of the first history record of its release. */
	function listBlocklistEvents() {
		return [...activity.blocklist].reverse().flatMap((name) => {
			const events = activity.events.filter(({ release }) => release.name === name);
			const [firstEvent] = events;
			if (!firstEvent || !library.titles.includes(firstEvent.release.title)) return [];
			return { ...firstEvent, id: firstEvent.firstRecordId, occurredAt: events.at(-1)?.occurredAt };
		});
	}

	if (resource !== "movie" || isVersionAtLeast(version, RADARR_BACKLOG_VERSION)) {
		routes.get("/wanted/missing", ({ req, json }) =>
			json(serializeBacklog(isListedAsMissing, req.query())),
		);
		routes.get("/wanted/cutoff", ({ req, json }) =>
			json(serializeBacklog((item) => isCutoffUnmet(library.definition, item), req.query())),
		);
	}
	routes.get("/blocklist", ({ req, json }) =>
		json(
			serializePage(listBlocklistEvents(), req.query(), ({ id, release, occurredAt = 0 }) => ({
				...({
					id,
					sourceTitle: release.name,
					date: formatInstant(occurredAt),
					quality: serializeQuality(release.quality),
					indexer: release.indexer,
					message: FAILURE_MESSAGE,
				} satisfies BlocklistEntryWire),
				[`${resource}Id`]: release.title.id,
				[resource]: definition.serializeTitle(release.title),
			})),
		),
	);
	routes.delete("/blocklist/bulk", async ({ req, json }) => {
		const { ids } = await req.json<{ ids: number[] }>();
		for (const { id, release } of listBlocklistEvents())
			if (ids.includes(id)) activity.blocklist.delete(release.name);
		return json({});
	});
	return routes;
}
