import { Hono } from "hono";
import type { TagWire } from "~/api/servarr/wire/common";
import type { ManagerState } from "../manager/fake-manager";
import type { FakeTitle } from "../manager/library";
import type { FakeCommand } from "./command-queue";
import { createNotFoundError, createServerError, createValidationError } from "./errors";
import type { Resource, ServarrDefinition } from "./manager-definition";

const SETTING_KEYS = ["seriesType", "seasonFolder", "minimumAvailability", "metadataProfileId"];

function applyTags(title: FakeTitle, tagIds: number[], mode: unknown): void {
	if (mode === "replace") title.tags = tagIds;
	else if (mode === "remove") title.tags = title.tags.filter((id) => !tagIds.includes(id));
	else title.tags = [...new Set([...title.tags, ...tagIds])];
}

/** The routes that change or delete titles, and the tags. */
export function createEditRoutes(
	{ library, files }: ManagerState,
	{ resource, serializeTitle }: ServarrDefinition,
	commands: FakeCommand[],
): Hono {
	const tags: TagWire[] = ["favorites", "family", "keep"].map((label, index) => ({
		id: index + 1,
		label,
	}));
	const routes = new Hono();

	/** One unknown id fails the request before any change. */
	function getTitles(titleIds: number[]): FakeTitle[] {
		const idSet = new Set(titleIds);
		const titles = library.titles.filter(({ id }) => idSet.has(id));
		if (titles.length === idSet.size) return titles;
		throw createServerError(
			`Expected query to return ${idSet.size} rows but returned ${titles.length}`,
		);
	}

	routes.put(`/${resource}/editor`, async ({ req, json }) => {
		const body = await req.json();
		const titles = getTitles(body[`${resource}Ids`]);
		const { rootFolderPath, moveFiles = false } = body;
		if (rootFolderPath && !library.definition.rootFolderPaths.includes(rootFolderPath))
			throw createValidationError(
				"RootFolderPath",
				`Root folder '${rootFolderPath}' does not exist`,
			);
		const settings: Resource = Object.fromEntries(
			Object.entries(body).filter(([key]) => SETTING_KEYS.includes(key)),
		);
		for (const title of titles) {
			title.monitored = body.monitored ?? title.monitored;
			title.qualityProfileId = body.qualityProfileId ?? title.qualityProfileId;
			title.settings = { ...title.settings, ...settings };
			if (body.tags) applyTags(title, body.tags, body.applyTags);
			if (rootFolderPath) files.moveTitle(title, rootFolderPath, moveFiles);
		}
		if (rootFolderPath && moveFiles) {
			const name = { series: "BulkMoveSeries", movie: "BulkMoveMovie", artist: "BulkMoveArtist" }[
				resource
			];
			commands.push({ id: commands.length + 1, body: { name }, message: "Completed" });
		}
		return json(titles.map(serializeTitle), 202);
	});
	routes.delete(`/${resource}/:id`, ({ req, body }) => {
		const titleId = Number(req.param("id"));
		const title =
			resource === "series"
				? getTitles([titleId])[0]
				: library.titles.find(({ id }) => id === titleId);
		if (!title) throw createNotFoundError();
		const deletesFiles = req.query("deleteFiles") === "true";
		const exclusionKey = resource === "movie" ? "addImportExclusion" : "addImportListExclusion";
		if (deletesFiles) files.deleteDirectory(title);
		if (req.query(exclusionKey) === "true") library.exclusions.push(title.catalog.externalId);
		library.deleteTitle(title, deletesFiles);
		return body(null, 200);
	});
	routes.get("/tag", ({ json }) => json(tags));
	routes.post("/tag", async ({ req, json }) => {
		const label = String((await req.json()).label).toLowerCase();
		if (resource === "movie" && !/^[a-z0-9-]+$/.test(label))
			throw createValidationError("Label", "Allowed characters a-z, 0-9 and -");
		const tag = tags.find((other) => other.label === label) ?? { id: tags.length + 1, label };
		if (!tags.includes(tag)) tags.push(tag);
		return json(tag, 201);
	});
	return routes;
}
