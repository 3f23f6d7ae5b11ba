import type { CatalogTitle } from "./catalog/catalog";
import { pickInteger } from "./catalog/random";
import type { FakeContext } from "./fake-service";
import type { FakeServarrManager } from "./servarr/manager";

/** The Plex server that the fake Seerr scans and the fake Tautulli monitors. */
export const PLEX_SERVER_ID = "5f2c9e1a7b3d4c6e8f0a1b2c3d4e5f6a7b8c9d0e";

const FOUR_K_KEY_OFFSET = 10_000_000;

/** Plex's agent finds no catalogue entry for these, so their items have no ids. */
const UNMATCHED_TITLES = ["Home Movies"];

export type PlexItem = {
	title: CatalogTitle;
	ratingKey: number;
	is4k: boolean;
	isMatched: boolean;
	addedAt: number;
};

export function getPlexUserId(userName: string): number {
	return pickInteger(`plex/${userName}`, 1_000_000, 9_999_999);
}

export function getRatingKey({ tmdbId }: CatalogTitle, is4k: boolean): number {
	return tmdbId + (is4k ? FOUR_K_KEY_OFFSET : 0);
}

/** One item for each movie and series with a file. The 4K movies are in a library of their own. */
export function listPlexItems(context: FakeContext): PlexItem[] {
	return (["radarr", "radarr4k", "sonarr"] as const).flatMap((name) =>
		context
			.getService<FakeServarrManager>(name)
			.library.titles.filter(({ items }) => items.some(({ hasFile }) => hasFile))
			.map(({ catalog: title, addedAt }) => ({
				title,
				addedAt,
				is4k: name === "radarr4k",
				ratingKey: getRatingKey(title, name === "radarr4k"),
				isMatched: !UNMATCHED_TITLES.includes(title.title),
			})),
	);
}
