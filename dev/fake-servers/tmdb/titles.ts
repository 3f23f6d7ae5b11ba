import dayjs from "dayjs";
import type { GenreWire, TmdbMediaType } from "~/api/tmdb/wire-types";
import {
	type CatalogTitle,
	listCuratedTitles,
	listExternalTitles,
	listLibraryTitles,
} from "../catalog/catalog";
import { pickInteger } from "../catalog/random";

const CATALOG_KINDS = { movie: "movie", tv: "series" } as const;
const UPCOMING_YEAR = 2026;

/** TMDB numbers the genres of movies and of series separately. */
const GENRE_ID_OFFSETS = { movie: 1, tv: 101 };

const GENRE_NAMES =
	"Action,Adventure,Animation,Comedy,Crime,Documentary,Drama,Family,Fantasy,History,Horror,Music,Mystery,Romance,Science Fiction,Thriller,War,Western".split(
		",",
	);

export const COLLECTION = { id: 500, name: "The Ocean Collection" };

export function getMediaType(title: CatalogTitle): TmdbMediaType {
	return title.kind === "movie" ? "movie" : "tv";
}

export function findTitle(mediaType: string, tmdbId: number): CatalogTitle | undefined {
	const kind = CATALOG_KINDS[mediaType as TmdbMediaType];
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
export function listTrendingTitles(mediaType: TmdbMediaType): CatalogTitle[] {
	const kind = CATALOG_KINDS[mediaType];
	return interleaveItems(listExternalTitles(kind), listLibraryTitles(kind));
}

export function listPopularTitles(mediaType: TmdbMediaType): CatalogTitle[] {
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

export function listAllGenres(mediaType: TmdbMediaType): GenreWire[] {
	return GENRE_NAMES.map((name, index) => ({ id: GENRE_ID_OFFSETS[mediaType] + index, name }));
}

export function listGenres(title: CatalogTitle): GenreWire[] {
	const allGenres = listAllGenres(getMediaType(title));
	return title.genres.flatMap((name) => allGenres.filter((genre) => genre.name === name));
}

export function isInCollection({ title }: CatalogTitle): boolean {
	return title.includes("Ocean");
}

export function listCollectionMovies(): CatalogTitle[] {
	return listCuratedTitles(CATALOG_KINDS.movie).filter(isInCollection);
}

/** The newest titles outside the libraries are released in the coming months, whatever today's date is. */
export function getReleaseDate({ title, year, libraryId }: CatalogTitle): string {
	if (year < UPCOMING_YEAR || libraryId !== null) return `${year}-01-01`;
	return dayjs()
		.add(pickInteger(`${title}/release`, 7, 90), "day")
		.format("YYYY-MM-DD");
}

export function getRating({ title }: CatalogTitle): number {
	return pickInteger(`${title}/rating`, 6400, 8900) / 1000;
}

export function getRuntimeMinutes({ title }: CatalogTitle): number {
	return pickInteger(`${title}/runtime`, 88, 142);
}
