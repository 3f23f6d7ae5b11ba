import type { IndexerStatsWire, IndexerStatusWire } from "~/api/prowlarr/wire-types";
import type { FakeContext } from "../fake-service";
import { createServarrBase, type ServarrBase } from "../servarr/base";
import { createCommandQueueRoutes } from "../servarr/command-queue";
import { createNotFoundError, getById } from "../servarr/errors";
import { createProwlarrSettingsRoutes } from "../service-references";
import {
	type FakeIndexer,
	type FakeRelease,
	formatIndexer,
	formatUsage,
	getBackoffEnd,
	listReleases,
	seedIndexers,
} from "./indexers";

export type FakeProwlarr = ServarrBase & {
	indexers: FakeIndexer[];
	/** The titles of the releases that were sent to a download client. */
	sentTitles: string[];
};

export function createFakeProwlarr(context: FakeContext): FakeProwlarr {
	const base = createServarrBase(context, {
		appName: "Prowlarr",
		apiVersion: "v1",
		defaultVersion: "3.2.1.5871",
		eventFlags: ["onGrab"],
	});
	const { api } = base;
	const indexers = seedIndexers(context.itemCount);
	const sentTitles: string[] = [];
	const searchedReleases = new Map<string, FakeRelease>();

	function updateHealth(): Promise<void> {
		const names = indexers
			.filter(({ enable, disabledTill }) => enable && disabledTill)
			.map(({ name }) => name);
		const message = `Indexers unavailable due to failures: ${names.join(", ")}`;
		return base.setHealthIssues(
			names.length > 0 ? [{ source: "IndexerStatusCheck", type: "warning", message }] : [],
		);
	}
	void updateHealth();

	api.route("/", createProwlarrSettingsRoutes());
	api.route(
		"/",
		createCommandQueueRoutes([], ({ name }) => base.upkeep.runTask(String(name))),
	);
	api.get("/indexer", ({ json }) => json(indexers.map(formatIndexer)));
	api.get("/indexer/:id", ({ req, json }) =>
		json(formatIndexer(getById(indexers, req.param("id")))),
	);
	api.get("/indexerstats", ({ json }) =>
		json({
			indexers: indexers.filter(({ enable }) => enable).map(formatUsage),
		} satisfies IndexerStatsWire),
	);
	api.get("/indexerstatus", ({ json }) =>
		json(
			indexers.flatMap(({ id, disabledTill }) =>
				disabledTill ? ({ indexerId: id, disabledTill } satisfies IndexerStatusWire) : [],
			),
		),
	);

	api.put("/indexer/bulk", async ({ req, json }) => {
		const { ids, enable } = await req.json<{ ids: number[]; enable: boolean }>();
		const changed = ids.map((id) => Object.assign(getById(indexers, id), { enable }));
		await updateHealth();
		return json(changed.map(formatIndexer), 202);
	});

	api.post("/indexer/test", async ({ req, json }) => {
		const indexer = getById(indexers, (await req.json<{ id: number }>()).id);
		const { testFailure } = indexer;
		indexer.disabledTill = testFailure && !testFailure.isWarning ? getBackoffEnd() : null;
		await updateHealth();
		return testFailure ? json([{ propertyName: "", ...testFailure }], 400) : json({});
	});

	api.get("/search", ({ req, json }) => {
		const available = indexers.filter(({ enable, disabledTill }) => enable && !disabledTill);
		const indexerIds = req.queries("indexerIds")?.map(Number);
		const categoryIds = req.queries("categories")?.map(Number);
		if (indexerIds && !available.some(({ id }) => indexerIds.includes(id)))
			return json({ message: "Search failed due to all selected indexers being unavailable" }, 400);
		const releases = listReleases(req.query("query") ?? "", available, context.secrets.apiKey)
			.filter(({ indexerId }) => indexerIds?.includes(indexerId) ?? true)
			.filter(({ categories }) => categories.some(({ id }) => categoryIds?.includes(id) ?? true));
		for (const release of releases) searchedReleases.set(release.guid, release);
		return json(releases);
	});

	api.post("/search", async ({ req, json }) => {
		const release = searchedReleases.get((await req.json<{ guid: string }>()).guid);
		if (!release)
			throw createNotFoundError("Couldn't find requested release in cache, try searching again");
		sentTitles.push(release.title);
		const client = release.protocol === "torrent" ? "qbittorrent" : "sabnzbd";
		context.downloads.add({
			client,
			name: release.title,
			sizeBytes: release.size,
			category: "prowlarr",
		});
		return json(release);
	});

	return { ...base, indexers, sentTitles };
}
