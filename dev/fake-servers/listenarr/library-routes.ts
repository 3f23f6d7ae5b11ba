import { Hono } from "hono";
import type { BookSearchResultWire, BookWire } from "~/api/listenarr/wire-types";
import type { PathPreviewWire } from "~/api/servarr/wire/lookup";
import { isVersionAtLeast } from "~/models/instances/version";
import { createArtworkResponse, getArtworkUrl } from "../catalog/artwork";
import type { CatalogTitle } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import type { FakeContext } from "../fake-service";
import { formatInstant } from "../manager/dates";
import type { ManagerState } from "../manager/fake-manager";
import { type FakeTitle, getSizeOnDisk, isCutoffUnmet } from "../manager/library";
import { getTitlePath, listRecordedFiles } from "../manager/library-files";
import { createNotFoundError, getById } from "../servarr/errors";

const NARRATOR = "Edith Marlowe";

/** Listenarr's stored instants are UTC without the `Z`. */
export function formatStoredInstant(time: number): string {
	return formatInstant(time).slice(0, -1);
}

function getRuntimeMinutes({ tmdbId }: CatalogTitle): number {
	return pickInteger(`${tmdbId}/runtime`, 380, 940);
}

function serializeBook({
	id,
	catalog,
	monitored,
	addedAt,
	qualityProfileId,
	items,
	settings,
}: FakeTitle): BookWire {
	return {
		id,
		monitored,
		qualityProfileId,
		abridged: settings.abridged === true,
		title: catalog.title,
		authors: [catalog.credit],
		asin: catalog.externalId,
		publishYear: `${catalog.year}`,
		publishedDate: formatStoredInstant(items[0]?.releasesAt ?? 0),
		added: formatStoredInstant(addedAt),
		runtime: getRuntimeMinutes(catalog),
		imageUrl: `/api/v1/images/${catalog.externalId}`,
	};
}

function serializeListEntry(title: FakeTitle): BookWire {
	const fileCount = title.items.filter(({ hasFile }) => hasFile).length;
	const isBelowCutoff = title.items.some((item) => isCutoffUnmet(title.definition, item));
	const qualityStatus = isBelowCutoff ? "quality-mismatch" : "quality-match";
	return {
		...serializeBook(title),
		fileCount,
		fileSize: fileCount > 0 ? getSizeOnDisk(title.items) : undefined,
		status: fileCount > 0 ? qualityStatus : "no-file",
	};
}

function serializeDetail(title: FakeTitle): BookWire {
	const { catalog } = title;
	const basePath = getTitlePath(title);
	return {
		...serializeBook(title),
		description: `<p>${catalog.overview}</p><p>Read by <b>${NARRATOR}</b>.</p>`,
		genres: catalog.genres,
		basePath,
		files: title.items
			.flatMap((item) => listRecordedFiles(title, item))
			.map(({ id, relativePath, sizeBytes }) => ({
				id,
				path: `${basePath}/${relativePath}`,
				size: sizeBytes,
				format: "m4b",
			})),
	};
}

function serializeSearchResult(context: FakeContext, catalog: CatalogTitle): BookSearchResultWire {
	return {
		asin: catalog.externalId,
		title: catalog.title,
		authors: [{ name: catalog.credit }],
		narrators: [{ name: NARRATOR }],
		genres: catalog.genres.map((name) => ({ name })),
		series: [],
		imageUrl: getArtworkUrl(context, catalog.title, "cover"),
		releaseDate: `${catalog.year}-03-04`,
		lengthMinutes: getRuntimeMinutes(catalog),
		description: `<p>${catalog.overview}</p>`,
		isbn: `978000${catalog.tmdbId}`,
		region: "us",
	};
}

export function createLibraryRoutes(
	context: FakeContext,
	{ library, activity }: ManagerState,
): Hono {
	const { rootFolderPaths } = library.definition;
	const routes = new Hono();

	/** Before version 1.11.4, only `destinationPath` selects a root folder other than the default. */
	function selectRootFolder(body: { destinationRoot?: string; destinationPath?: string }): string {
		const readsRoot = isVersionAtLeast(context.version ?? "1.11.4", "1.11.4");
		const destination = body.destinationPath ?? (readsRoot ? body.destinationRoot : undefined);
		return rootFolderPaths.find((path) => destination?.startsWith(path)) ?? rootFolderPaths[0];
	}

	routes.get("/library", ({ json }) => json(library.titles.map(serializeListEntry)));
	routes.get("/library/:id", ({ req, json }) =>
		json(serializeDetail(getById(library.titles, req.param("id")))),
	);
	routes.post("/library/preview-path", async ({ req, json }) => {
		const { metadata, destinationRoot = rootFolderPaths[0] } = await req.json();
		return json({ fullPath: `${destinationRoot}/${metadata.title}` } satisfies PathPreviewWire);
	});
	routes.post("/library/add", async ({ req, json }) => {
		const body = await req.json();
		const { asin, authors, isbn } = body.metadata;
		const catalog = library.listKnownTitles().find(({ externalId }) => externalId === asin);
		if (!catalog || typeof authors[0] !== "string" || !Array.isArray(isbn))
			return json({ title: "One or more validation errors occurred.", status: 400 }, 400);
		const existing = library.findByExternalId(asin);
		if (existing)
			return json(
				{ message: "Audiobook already exists in library", audiobook: serializeBook(existing) },
				409,
			);
		const { monitored, qualityProfileId } = body;
		const title = library.addTitle(catalog, {
			monitored,
			qualityProfileId,
			rootFolderPath: selectRootFolder(body),
			addRequest: body,
		});
		if (body.autoSearch) activity.searchItems(title, title.items);
		return json({
			message: "Audiobook added to library successfully",
			audiobook: serializeBook(title),
		});
	});
	routes.post("/search", async ({ req, json }) =>
		json(
			library
				.searchMetadata((await req.json()).query)
				.map((catalog) => serializeSearchResult(context, catalog)),
		),
	);
	routes.get("/images/:asin", ({ req }) => {
		const title = library.findByExternalId(req.param("asin"));
		if (!title) throw createNotFoundError();
		return createArtworkResponse(title.catalog.title, "cover");
	});
	routes.get("/qualityprofile", ({ json }) =>
		json(
			library.listQualityProfiles().map((profile) => ({ ...profile, isDefault: profile.id === 2 })),
		),
	);
	routes.get("/rootfolders", ({ json }) =>
		json(
			rootFolderPaths.map((path, index) => ({
				id: index + 1,
				name: "Audiobooks",
				path,
				isDefault: index === 0,
			})),
		),
	);
	return routes;
}
