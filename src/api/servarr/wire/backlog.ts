/** The response fields that the missing and cutoff-unmet lists and the blocklist read. */

type EmbeddedResource = Record<string, unknown>;

export type BacklogEpisodeWire = {
	id: number;
	seriesId: number;
	seasonNumber: number;
	episodeNumber: number;
	title: string;
	airDateUtc?: string;
	monitored: boolean;
	hasFile: boolean;
	lastSearchTime?: string;
	episodeFile?: BacklogFileWire;
	series?: EmbeddedResource;
};

export type BacklogFileWire = { quality?: unknown };

export type BacklogSeriesWire = { id: number; seasons: BacklogSeasonWire[] };

export type BacklogSeasonWire = {
	seasonNumber: number;
	statistics?: { totalEpisodeCount: number };
};

export type BacklogMovieWire = {
	isAvailable: boolean;
	/** The date from which `isAvailable` is true. Since Radarr 5.10. */
	releaseDate?: string;
	inCinemas?: string;
	digitalRelease?: string;
	physicalRelease?: string;
	lastSearchTime?: string;
};

export type BacklogAlbumWire = {
	id: number;
	artistId: number;
	title: string;
	releaseDate?: string;
	monitored: boolean;
	lastSearchTime?: string;
	statistics?: BacklogAlbumStatisticsWire;
	artist?: EmbeddedResource;
};

export type BacklogAlbumStatisticsWire = { trackFileCount: number; totalTrackCount: number };

export type BlocklistEntryWire = {
	id: number;
	sourceTitle: string;
	date: string;
	quality: unknown;
	indexer?: string;
	message?: string;
};

export type IndexerUsageWire = {
	enableRss: boolean;
	enableAutomaticSearch: boolean;
	tags: number[];
};
