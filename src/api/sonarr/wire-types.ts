import type { ImageWire, RatingWire, TitleWire } from "../servarr/wire/common";
import type { FileWire } from "../servarr/wire/files";

export type EpisodeStatisticsWire = {
	episodeFileCount: number;
	episodeCount: number;
	totalEpisodeCount: number;
	sizeOnDisk: number;
};

export type SeasonWire = {
	seasonNumber: number;
	monitored: boolean;
	statistics: EpisodeStatisticsWire;
};

/** The fields that a lookup result and a library entry share. */
export type SeriesMetadataWire = {
	title: string;
	titleSlug: string;
	year: number;
	tvdbId: number;
	tmdbId: number;
	imdbId?: string;
	overview: string;
	genres: string[];
	network?: string;
	runtime: number;
	seriesType: string;
	certification?: string;
	ratings: RatingWire;
};

export type SeriesWire = TitleWire &
	SeriesMetadataWire & {
		status: string;
		nextAiring?: string;
		seasonFolder: boolean;
		seasons: SeasonWire[];
		statistics: EpisodeStatisticsWire;
	};

export type EpisodeWire = {
	id: number;
	seriesId: number;
	seasonNumber: number;
	episodeNumber: number;
	absoluteEpisodeNumber?: number;
	title: string;
	overview?: string;
	airDateUtc?: string;
	lastSearchTime?: string;
	runtime: number;
	monitored: boolean;
	hasFile: boolean;
	episodeFileId: number;
	episodeFile?: FileWire;
	series?: SeriesWire;
	images?: ImageWire[];
};
