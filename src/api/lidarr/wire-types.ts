import type { ImageWire, RatingWire, TitleWire } from "../servarr/wire/common";
import type { FileWire } from "../servarr/wire/files";

export type TrackStatisticsWire = {
	trackFileCount: number;
	trackCount: number;
	totalTrackCount: number;
	sizeOnDisk: number;
};

/** The fields that a lookup result and a library entry share. */
export type ArtistMetadataWire = {
	artistName: string;
	foreignArtistId: string;
	overview: string;
	genres: string[];
	disambiguation?: string;
	status: string;
	ratings?: RatingWire;
};

export type ArtistWire = TitleWire &
	ArtistMetadataWire & {
		metadataProfileId: number;
		nextAlbum?: AlbumWire;
		statistics: TrackStatisticsWire;
	};

export type AlbumReleaseWire = { id: number; monitored: boolean };

export type AlbumWire = {
	id: number;
	artistId: number;
	title: string;
	releaseDate?: string;
	lastSearchTime?: string;
	monitored: boolean;
	releases: AlbumReleaseWire[];
	images: ImageWire[];
	statistics: TrackStatisticsWire;
	artist?: ArtistWire;
};

export type TrackWire = {
	id: number;
	trackNumber: string;
	absoluteTrackNumber: number;
	mediumNumber: number;
	title: string;
	duration: number;
	hasFile: boolean;
	trackFileId: number;
};

export type TrackFileWire = FileWire & { albumId: number };
