import { Hono } from "hono";
import type {
	BookDeletionWire,
	BulkUpdateResultWire,
	JobWire,
	RenamePreviewWire,
} from "~/api/listenarr/wire-types";
import { isVersionAtLeast } from "~/models/instances/version";
import type { ManagerState } from "../manager/fake-manager";
import { getTitlePath } from "../manager/library-files";
import { getById } from "../servarr/errors";

/** The routes that change a book or its files. */
export function createEditRoutes({ library, files }: ManagerState, version: string): Hono {
	const routes = new Hono();
	routes.put("/library/:id", async ({ req, json }) => {
		const title = getById(library.titles, req.param("id"));
		// Before 1.3.0 the body is bound to a whole book, whose defaults replace the omitted fields.
		const defaults = isVersionAtLeast(version, "1.3.0")
			? { ...title, ...title.settings }
			: { monitored: true, qualityProfileId: title.qualityProfileId, abridged: false };
		const { monitored, qualityProfileId, abridged } = { ...defaults, ...(await req.json()) };
		Object.assign(title, { monitored, qualityProfileId, settings: { abridged } });
		return json({ message: "Audiobook updated successfully" });
	});
	routes.delete("/library/:id", ({ req, json }) => {
		const title = getById(library.titles, req.param("id"));
		const deletesDirectory = req.query("deleteFolder") === "true";
		const deletesFiles = deletesDirectory || req.query("deleteFiles") === "true";
		if (deletesFiles) for (const item of title.items) files.deleteItemFiles(title, item);
		if (deletesDirectory) files.deleteDirectory(title);
		library.deleteTitle(title, deletesFiles);
		return json({ warnings: [] } satisfies BookDeletionWire);
	});
	routes.post("/library/bulk-update", async ({ req, json }) => {
		const { ids, pathChange } = await req.json();
		const results = (ids as number[]).map((id): BulkUpdateResultWire => {
			if (!isVersionAtLeast(version, "1.3.0"))
				return { success: false, errors: ["No valid updates provided for this audiobook"] };
			const moveFiles = pathChange.mode === "Physical";
			files.moveTitle(getById(library.titles, id), pathChange.destinationRootOrPath, moveFiles);
			return { success: true, moveJobId: moveFiles ? `move-${id}` : undefined, errors: [] };
		});
		return json({ results });
	});
	routes.get("/library/move/:jobId", ({ json }) =>
		json({ status: files.failsTransfers ? "Failed" : "Completed" } satisfies JobWire),
	);
	routes.post("/library/:id/rescan-metadata", ({ req, json }) =>
		json({ audiobookId: getById(library.titles, req.param("id")).id }),
	);
	routes.post("/library/:id/scan", ({ req, json }) => {
		files.rescanTitle(getById(library.titles, req.param("id")));
		return json({ jobId: `scan-${req.param("id")}` } satisfies JobWire, 202);
	});
	routes.get("/library/scan/:jobId", ({ json }) => json({ status: "Completed" } satisfies JobWire));
	routes.post("/library/:id/rename/preview", ({ req, json }) => {
		const title = getById(library.titles, req.param("id"));
		const directory = getTitlePath(title);
		return json({
			audiobookId: title.id,
			currentFolderPath: directory,
			newFolderPath: directory,
			fileRenames: files.listRenames(title).map(({ file, newPath }) => ({
				fileId: file.id,
				currentPath: `${directory}/${file.relativePath}`,
				newPath: `${directory}/${newPath}`,
				changed: true,
			})),
		} satisfies RenamePreviewWire);
	});
	routes.post("/library/:id/rename", async ({ req, json }) => {
		const { fileRenames } = await req.json<RenamePreviewWire>();
		files.renameFiles(
			getById(library.titles, req.param("id")),
			fileRenames.map(({ fileId }) => fileId),
		);
		return json({ success: !files.failsTransfers });
	});
	return routes;
}
