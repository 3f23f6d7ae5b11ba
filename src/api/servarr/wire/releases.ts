import type { NamedWire, QualityWire } from "./common";

export type ReleaseWire = {
	guid: string;
	indexerId: number;
	indexer: string;
	title: string;
	protocol: string;
	size: number;
	ageHours: number;
	seeders?: number;
	quality?: QualityWire;
	languages?: NamedWire[];
	customFormats?: NamedWire[];
	customFormatScore?: number;
	rejections?: string[];
	/** A bit mask in Sonarr and Lidarr, and names in Radarr and Prowlarr. */
	indexerFlags?: number | string[];
	fullSeason?: boolean;
	discography?: boolean;
	episodeNumbers?: number[];
	mappedSeriesId?: number;
	mappedMovieId?: number;
};
