import { Hono } from "hono";
import { createArtworkResponse } from "../catalog/artwork";
import type { CatalogTitle } from "../catalog/catalog";
import type { FakeContext } from "../fake-service";
import type { ManagerState } from "../manager/fake-manager";
import { createNotFoundError, createValidationError, getById } from "./errors";
import type { Resource, ServarrDefinition } from "./manager-definition";
import { serializeImages } from "./resources";

const ID_TERM_PATTERN = /^(tvdb|tmdb|imdb|lidarr):(.+)$/;

function toPascalCase(key: string): string {
	return key.charAt(0).toUpperCase() + key.slice(1);
}

export function createLibraryRoutes(
	context: FakeContext,
	{ library, activity }: ManagerState,
	definition: ServarrDefinition,
): Hono {
	const { resource, externalIdKey, serializeTitle } = definition;
	const routes = new Hono();

	function lookUpTerm(term: string): CatalogTitle[] {
		const [, source, id] = ID_TERM_PATTERN.exec(term) ?? [];
		if (!source) return library.searchMetadata(term);
		return library.listKnownTitles().filter(({ tmdbId, externalId }) => {
			const idsBySource: Record<string, string> = { tmdb: `${tmdbId}`, imdb: `tt9${tmdbId}` };
			return id === (idsBySource[source] ?? externalId);
		});
	}

	function serializeLookupResult(catalog: CatalogTitle): Resource {
		const title = library.findByExternalId(catalog.externalId);
		const images = serializeImages(context, catalog);
		const fields = title
			? serializeTitle(title)
			: { ...definition.serializeMetadata(catalog), images };
		return { ...fields, remotePoster: images[0]?.remoteUrl };
	}

	function validateNewTitle(body: Resource): CatalogTitle {
		for (const key of [externalIdKey, "rootFolderPath", ...definition.requiredAddKeys]) {
			if (!body[key])
				throw createValidationError(toPascalCase(key), `'${toPascalCase(key)}' must not be empty.`);
		}
		if (!library.listQualityProfiles().some(({ id }) => id === body.qualityProfileId))
			throw createValidationError("QualityProfileId", "Quality Profile does not exist");
		if (library.findByExternalId(body[externalIdKey]))
			throw createValidationError(
				toPascalCase(externalIdKey),
				`This ${resource} has already been added`,
			);
		const catalog = library
			.listKnownTitles()
			.find(({ externalId }) => externalId === `${body[externalIdKey]}`);
		if (!catalog)
			throw createValidationError(
				toPascalCase(externalIdKey),
				`A ${resource} with this ID was not found`,
			);
		return catalog;
	}

	routes.get(`/${resource}`, ({ json }) => json(library.titles.map(serializeTitle)));
	routes.get(`/${resource}/lookup`, ({ req, json }) =>
		json(lookUpTerm(req.query("term") ?? "").map(serializeLookupResult)),
	);
	routes.get(`/${resource}/:id`, ({ req, json }) =>
		json(serializeTitle(getById(library.titles, req.param("id")))),
	);
	routes.post(`/${resource}`, async ({ req, json }) => {
		const body = await req.json();
		const title = library.addTitle(validateNewTitle(body), {
			monitored: body.monitored === true,
			qualityProfileId: body.qualityProfileId,
			rootFolderPath: body.rootFolderPath,
			tags: body.tags ?? [],
			addRequest: body,
		});
		if (body.addOptions?.[definition.searchOnAddKey]) activity.searchItems(title, title.items);
		return json(serializeTitle(title), 201);
	});

	routes.get(`/mediacover${resource === "artist" ? "/artist" : ""}/:id/:fileName`, ({ req }) => {
		const { catalog } = getById(library.titles, req.param("id"));
		if (!catalog.hasArtwork) throw createNotFoundError();
		if (req.param("fileName")?.startsWith("fanart"))
			return createArtworkResponse(catalog.title, "backdrop");
		return createArtworkResponse(catalog.title, resource === "artist" ? "cover" : "poster");
	});
	routes.get("/qualityprofile", ({ json }) => json(library.listQualityProfiles()));
	routes.get("/rootfolder", ({ json }) =>
		json(
			library.definition.rootFolderPaths.map((path, index) => ({
				id: index + 1,
				path,
				accessible: true,
				freeSpace: 5.4e12 / (index * 5 + 1),
			})),
		),
	);
	routes.get("/calendar", ({ req, json }) => {
		const query = req.query();
		return json(
			definition.listCalendarResources(
				Date.parse(query.start ?? ""),
				Date.parse(query.end ?? ""),
				query,
			),
		);
	});
	return routes;
}
