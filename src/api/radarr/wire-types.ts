import type { RatingWire, TitleWire } from "../servarr/wire/common";
import type { FileWire } from "../servarr/wire/files";

export type MovieRatingsWire = {
	imdb?: RatingWire;
	tmdb?: RatingWire;
	metacritic?: RatingWire;
	rottenTomatoes?: RatingWire;
};

export type MovieCollectionWire = { title: string; tmdbId: number };

/** The fields that a lookup result and a library entry share. */
export type MovieMetadataWire = {
	title: string;
	originalTitle: string;
	titleSlug: string;
	year: number;
	tmdbId: number;
	imdbId?: string;
	youTubeTrailerId?: string;
	overview: string;
	genres: string[];
	studio?: string;
	runtime: number;
	certification?: string;
	ratings: MovieRatingsWire;
	collection?: MovieCollectionWire;
};

export type MovieWire = TitleWire &
	MovieMetadataWire & {
		status: string;
		inCinemas?: string;
		digitalRelease?: string;
		physicalRelease?: string;
		releaseDate?: string;
		lastSearchTime?: string;
		minimumAvailability: string;
		isAvailable: boolean;
		hasFile: boolean;
		movieFileId: number;
		movieFile?: FileWire;
		sizeOnDisk: number;
	};

export type CreditWire = {
	personName: string;
	personTmdbId: number;
	type: "cast" | "crew";
	order: number;
	character?: string;
	job?: string;
};

export type CollectionMovieWire = { tmdbId: number; title: string; year: number };

export type CollectionWire = MovieCollectionWire & { movies: CollectionMovieWire[] };
