import {
	type CatalogTitle,
	listCuratedTitles,
	listExternalTitles,
	listLibraryTitles,
} from "../catalog/catalog";
import { pickInteger, pickItem } from "../catalog/random";

export type MediaType = "movie" | "tv";

const CATALOG_KINDS = { movie: "film", tv: "series" } as const;
const FIRST_NAMES = "Ada Bruno Chiara Dev Elin Femi Greta Hugo Ines Jonah Keiko Luca".split(" ");
const LAST_NAMES = "Aldous Brandt Corvo Daneri Ekwe Falk Garland Holm Ishida Joubert".split(" ");

export function getMediaType(title: CatalogTitle): MediaType {
	return title.kind === "film" ? "movie" : "tv";
}

export function findTitle(mediaType: string, tmdbId: number): CatalogTitle | undefined {
	const kind = CATALOG_KINDS[mediaType as MediaType];
	return kind && listCuratedTitles(kind).find((title) => title.tmdbId === tmdbId);
}

/** Alternates the two lists, and ends with the rest of the longer one. */
export function interleaveItems<Item>(first: Item[], second: Item[]): Item[] {
	const length = Math.max(first.length, second.length);
	return Array.from({ length }, (_, index) => [first[index], second[index]])
		.flat()
		.filter((item) => item !== undefined);
}

/** Titles outside and inside the library in turn, so that the first rows show both. */
export function listTrendingTitles(mediaType: MediaType): CatalogTitle[] {
	const kind = CATALOG_KINDS[mediaType];
	return interleaveItems(listExternalTitles(kind), listLibraryTitles(kind));
}

export function listPopularTitles(mediaType: MediaType): CatalogTitle[] {
	const kind = CATALOG_KINDS[mediaType];
	return interleaveItems(listLibraryTitles(kind).slice(3), listExternalTitles(kind).reverse());
}

export function getImagePath(title: CatalogTitle, shape: "poster" | "backdrop"): string | null {
	return title.hasArtwork ? `/${shape}-${getMediaType(title)}-${title.tmdbId}.jpg` : null;
}

/** Season 0 holds the specials. */
export function listSeasons(title: CatalogTitle): { seasonNumber: number; episodeCount: number }[] {
	return [0, 1, 2, 3].map((seasonNumber) => ({
		seasonNumber,
		episodeCount: seasonNumber === 0 ? 2 : pickInteger(`${title.title}/${seasonNumber}`, 6, 10),
	}));
}

function generatePersonName(key: string): string {
	return `${pickItem(`${key}/first`, FIRST_NAMES)} ${pickItem(`${key}/last`, LAST_NAMES)}`;
}

export function listCast({ title }: CatalogTitle): { name: string; character: string }[] {
	return Array.from({ length: 6 }, (_, index) => ({
		name: generatePersonName(`${title}/actor/${index}`),
		character: pickItem(`${title}/role/${index}/first`, FIRST_NAMES),
	}));
}

export function listGenres({ genres }: CatalogTitle): { id: number; name: string }[] {
	return genres.map((name, id) => ({ id, name }));
}

export function getRating({ title }: CatalogTitle): number {
	return pickInteger(`${title}/rating`, 6400, 8900) / 1000;
}

export function getRuntimeMinutes({ title }: CatalogTitle): number {
	return pickInteger(`${title}/runtime`, 88, 142);
}
