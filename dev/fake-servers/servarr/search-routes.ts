import { Hono } from "hono";
import { formatDownloadId } from "../manager/activity";
import type { ManagerState } from "../manager/fake-manager";
import type { FakeRelease } from "../manager/releases";
import { createNotFoundError, getById } from "./errors";
import type { Resource, Selection, ServarrDefinition } from "./manager-definition";
import { serializeQuality } from "./resources";

export type FakeCommand = { id: number; body: Resource; message: string };

const COMMANDS_WITHOUT_EFFECT = [
	"RssSync",
	"RefreshMonitoredDownloads",
	"ProcessMonitoredDownloads",
	"CheckHealth",
];

function serializeRelease(release: FakeRelease): Resource {
	const { guid, indexerId, indexer, protocol, ageHours, rejections } = release;
	return {
		...{ guid, indexerId, indexer, protocol, ageHours, rejections },
		title: release.name,
		size: release.sizeBytes,
		seeders: release.seederCount,
		quality: serializeQuality(release.quality),
		customFormatScore: release.score,
		approved: rejections.length === 0,
		rejected: rejections.length > 0,
		downloadUrl: "https://indexer.example/get?apikey=indexer-secret",
	};
}

/** A command takes effect when it is posted, and is reported as completed from its first poll. */
export function createSearchRoutes(
	{ library, activity }: ManagerState,
	definition: ServarrDefinition,
	commands: FakeCommand[],
): Hono {
	const cachedReleases = new Map<string, FakeRelease>();
	const routes = new Hono();

	function searchSelections(selections: Selection[]): string {
		const grabCount = selections.reduce(
			(total, { title, items }) => total + activity.searchItems(title, items),
			0,
		);
		return `Completed search. ${grabCount} reports downloaded.`;
	}

	function importFiles(files: Resource[]): string {
		const tracked = activity
			.listTracked()
			.find(({ download }) => formatDownloadId(download) === files[0]?.downloadId);
		const selections = files.flatMap(definition.selectItems);
		if (!tracked || !selections[0]) throw createNotFoundError();
		const items = [...new Set(selections.flatMap((selection) => selection.items))];
		activity.importDownload(tracked, { ...tracked.release, title: selections[0].title, items });
		return `Manually imported ${files.length} files`;
	}

	/** Returns the command's final message, or null for an unknown command. */
	function executeCommand(body: Resource): string | null {
		const name = String(body.name);
		if (name === "ManualImport") return importFiles(body.files as Resource[]);
		if (name === definition.missingSearchCommand)
			return searchSelections(
				library.titles
					.filter(({ monitored }) => monitored)
					.map((title) => ({ title, items: title.items })),
			);
		if (name.endsWith("Search")) return searchSelections(definition.selectItems(body));
		return COMMANDS_WITHOUT_EFFECT.includes(name) ? "Completed" : null;
	}

	routes.post("/command", async ({ req, json }) => {
		const body = await req.json<Resource>();
		const message = executeCommand(body);
		if (message === null) return json({ message: "Sequence contains no matching element" }, 500);
		const id = commands.push({ id: commands.length + 1, body, message });
		return json({ id, name: body.name, status: "queued" }, 201);
	});
	routes.get("/command/:id", ({ req, json }) => {
		const { id, body, message } = getById(commands, req.param("id"));
		return json({ id, name: body.name, status: "completed", message });
	});
	routes.get("/release", ({ req, json }) => {
		const releases = definition
			.selectItems(req.query())
			.flatMap(({ title, items }) => activity.listReleases(title, items));
		for (const release of releases)
			cachedReleases.set(`${release.indexerId}/${release.guid}`, release);
		return json(releases.map(serializeRelease));
	});
	routes.post("/release", async ({ req, json }) => {
		const { guid, indexerId } = await req.json();
		const release = cachedReleases.get(`${indexerId}/${guid}`);
		if (!release)
			throw createNotFoundError("Couldn't find requested release in cache, try searching again");
		if (activity.listTracked().some((tracked) => tracked.release.name === release.name))
			return json({ message: "The download client already has this release" }, 409);
		activity.grabRelease(release);
		return json({ guid, indexerId });
	});
	return routes;
}
