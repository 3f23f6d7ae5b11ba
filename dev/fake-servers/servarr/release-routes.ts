import { Hono } from "hono";
import type { ReleaseWire } from "~/api/servarr/wire/releases";
import type { ManagerState } from "../manager/fake-manager";
import type { FakeTitle } from "../manager/library";
import type { FakeRelease } from "../manager/releases";
import { createNotFoundError } from "./errors";
import type { ServarrDefinition } from "./manager-definition";
import { LANGUAGES, serializeQuality } from "./resources";

const FRENCH = [{ id: 2, name: "French" }];

/** Keyed by release name. Each value is the title to which the manager maps a release instead of the searched one. */
export type ReleaseMappings = Map<string, FakeTitle>;

export function createReleaseRoutes(
	{ activity }: ManagerState,
	{ resource, selectItems }: ServarrDefinition,
	mappings: ReleaseMappings,
): Hono {
	const cachedReleases = new Map<string, FakeRelease>();
	const routes = new Hono();

	function serializeRelease(release: FakeRelease): ReleaseWire {
		const { guid, indexerId, indexer, protocol, ageHours, name, score, items } = release;
		const mappedTitle = mappings.get(name) ?? release.title;
		const rejections = [
			...(mappings.has(name) ? [`Wrong ${resource}`] : release.rejections),
			...(activity.blocklist.has(name) ? ["Release is blocklisted"] : []),
		];
		const isFreeleech = name.endsWith("-LUMEN");
		const videoFields = { languages: name.endsWith("-MOTH") ? FRENCH : LANGUAGES };
		const fieldsByResource: Record<typeof resource, Partial<ReleaseWire>> = {
			series: {
				...videoFields,
				mappedSeriesId: mappedTitle.id,
				fullSeason: items.length > 1,
				indexerFlags: Number(isFreeleech),
			},
			movie: {
				...videoFields,
				mappedMovieId: mappedTitle.id,
				indexerFlags: isFreeleech ? ["G_Freeleech"] : [],
			},
			artist: { discography: items.length > 1, indexerFlags: Number(isFreeleech) },
		};
		const unreadFields = {
			approved: rejections.length === 0,
			rejected: rejections.length > 0,
			downloadUrl: "https://indexer.example/get?apikey=indexer-secret",
		};
		return {
			...unreadFields,
			...fieldsByResource[resource],
			guid,
			indexerId,
			indexer,
			protocol,
			ageHours,
			rejections,
			title: name,
			size: release.sizeBytes,
			seeders: release.seederCount,
			quality: serializeQuality(release.quality),
			customFormats: score > 1000 ? [{ id: 1, name: "Tier 1 group" }] : [],
			customFormatScore: score,
		};
	}

	routes.get("/release", ({ req, json }) => {
		const selections = selectItems(req.query());
		for (const item of selections.flatMap(({ items }) => items)) item.lastSearchAt = Date.now();
		const releases = selections.flatMap(({ title, items }) => activity.listReleases(title, items));
		for (const release of releases)
			cachedReleases.set(`${release.indexerId}/${release.guid}`, release);
		return json(releases.map(serializeRelease));
	});
	routes.post("/release", async ({ req, json }) => {
		const { guid, indexerId, shouldOverride, quality, languages } = await req.json();
		const release = cachedReleases.get(`${indexerId}/${guid}`);
		if (!release)
			throw createNotFoundError("Couldn't find requested release in cache, try searching again");
		if (shouldOverride && !(quality && languages))
			return json({ message: "Value can not be null" }, 500);
		if (activity.listTracked().some((tracked) => tracked.release.name === release.name))
			return json({ message: "The download client already has this release" }, 409);
		const title = shouldOverride ? undefined : mappings.get(release.name);
		activity.grabRelease(title ? { ...release, title, items: title.items.slice(0, 1) } : release);
		return json({ guid, indexerId });
	});
	return routes;
}
