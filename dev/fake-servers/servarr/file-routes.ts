import { Hono } from "hono";
import type { ImportListWire, MediaManagementWire, RenameWire } from "~/api/servarr/wire/files";
import type { ManagerState } from "../manager/fake-manager";
import { createNotFoundError, getById } from "./errors";
import type { ServarrDefinition } from "./manager-definition";

const FILE_NAMES = {
	series: { path: "episodefile", idKey: "episodeFileId" },
	movie: { path: "moviefile", idKey: "movieFileId" },
	artist: { path: "trackfile", idKey: "trackFileId" },
} as const;

export function createFileRoutes(
	{ library, files }: ManagerState,
	{ resource }: ServarrDefinition,
): Hono {
	const { path, idKey } = FILE_NAMES[resource];
	const routes = new Hono();
	routes.get("/config/mediamanagement", ({ json }) => {
		const { recycleBinCleanupDays, unmonitorsDeleted } = files.settings;
		return json({
			recycleBin: files.recycleBinPath,
			recycleBinCleanupDays,
			autoUnmonitorPreviouslyDownloadedEpisodes:
				resource === "series" ? unmonitorsDeleted : undefined,
			autoUnmonitorPreviouslyDownloadedMovies: resource === "movie" ? unmonitorsDeleted : undefined,
		} satisfies MediaManagementWire);
	});
	routes.get("/importlist", ({ json }) =>
		json(
			library.importLists.map(
				({ name, isAutomatic }): ImportListWire =>
					resource === "movie"
						? { name, enabled: true, enableAuto: isAutomatic }
						: { name, enableAutomaticAdd: isAutomatic },
			),
		),
	);
	routes.delete(`/${path}/:id`, ({ req, body }) => {
		const stored = files.findFile(Number(req.param("id")));
		if (!stored) throw createNotFoundError();
		files.deleteFile(stored);
		return body(null, 200);
	});
	routes.get("/rename", ({ req, json }) =>
		json(
			files.listRenames(getById(library.titles, req.query(`${resource}Id`))).map(
				({ file, newPath }): RenameWire => ({
					[idKey]: file.id,
					existingPath: file.relativePath,
					newPath,
				}),
			),
		),
	);
	return routes;
}
