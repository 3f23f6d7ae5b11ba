import { Hono } from "hono";
import type { AlbumLookupWire } from "~/api/servarr/wire/lookup";
import { getArtworkUrl } from "../catalog/artwork";
import type { CatalogTitle } from "../catalog/catalog";
import type { FakeContext } from "../fake-service";
import { formatInstant } from "../manager/dates";
import type { ManagerState } from "../manager/fake-manager";
import type { ItemSeed } from "../manager/library";
import { createValidationError } from "../servarr/errors";
import { serializeArtist, serializeMetadata } from "./resources";

type KnownAlbum = { catalog: CatalogTitle; seed: ItemSeed; index: number; foreignAlbumId: string };

/** Looks up and adds single albums. Mount it before the route `/album/:id`. */
export function createAlbumRoutes(context: FakeContext, { library, activity }: ManagerState): Hono {
	const routes = new Hono();

	function listKnownAlbums(): KnownAlbum[] {
		return library.listKnownTitles().flatMap((catalog) =>
			library.definition.createItems(catalog).map((seed, index) => ({
				...{ catalog, seed, index },
				foreignAlbumId: `a${index}${catalog.externalId.slice(2)}`,
			})),
		);
	}

	function serializeResult({ catalog, seed, index, foreignAlbumId }: KnownAlbum): AlbumLookupWire {
		const artist = library.findByExternalId(catalog.externalId);
		const album = artist?.items[index];
		return {
			id: album?.id,
			artistId: artist?.id,
			foreignAlbumId,
			title: seed.name,
			releaseDate: formatInstant(seed.releasesAt),
			remoteCover: getArtworkUrl(context, seed.name, "cover"),
			monitored: album?.monitored ?? false,
			artist: artist ? serializeArtist(context, artist) : serializeMetadata(catalog),
		};
	}

	routes.get("/album/lookup", ({ req, json }) => {
		const term = (req.query("term") ?? "").toLowerCase();
		const matches = listKnownAlbums().filter(
			({ seed, foreignAlbumId }) =>
				term === `lidarr:${foreignAlbumId}` || seed.name.toLowerCase().includes(term),
		);
		return json(matches.map(serializeResult));
	});
	routes.post("/album", async ({ req, json }) => {
		const body = await req.json();
		const known = listKnownAlbums().find((album) => album.foreignAlbumId === body.foreignAlbumId);
		if (!known)
			throw createValidationError("ForeignAlbumId", "An album with this ID was not found");
		if (library.findByExternalId(known.catalog.externalId))
			throw createValidationError("ForeignAlbumId", "This album has already been added.");
		const { qualityProfileId, metadataProfileId, rootFolderPath, addOptions } = body.artist;
		if (!qualityProfileId || !metadataProfileId || !rootFolderPath)
			throw createValidationError("Artist", "The artist's profiles and path must not be empty.");
		const artist = library.addTitle(known.catalog, {
			...{ qualityProfileId, rootFolderPath },
			monitored: body.artist.monitored === true && addOptions?.monitor !== "none",
			tags: body.artist.tags ?? [],
			addRequest: body,
		});
		// Without `albumsToMonitor`, the default monitors every album.
		if (addOptions?.albumsToMonitor)
			for (const [index, album] of artist.items.entries()) album.monitored = index === known.index;
		if (body.addOptions?.searchForNewAlbum)
			activity.searchItems(artist, artist.items.slice(known.index, known.index + 1));
		return json(serializeResult(known), 201);
	});
	return routes;
}
