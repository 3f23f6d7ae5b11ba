import type { NamedWire, QualityWire } from "./common";

/** `audioLanguages` and `subtitles` are lists that "/" separates. */
export type MediaInfoWire = {
	videoCodec?: string;
	videoDynamicRangeType?: string;
	resolution?: string;
	audioCodec?: string;
	audioChannels?: number;
	audioLanguages?: string;
	subtitles?: string;
	/** Lidarr only, with the unit, like `audioBits` and `audioSampleRate`. */
	audioBitRate?: string;
	audioBits?: string;
	audioSampleRate?: string;
};

export type FileWire = {
	id: number;
	path: string;
	relativePath?: string;
	size: number;
	dateAdded: string;
	quality: QualityWire;
	qualityCutoffNotMet: boolean;
	releaseGroup?: string;
	languages?: NamedWire[];
	customFormats?: NamedWire[];
	customFormatScore?: number;
	mediaInfo?: MediaInfoWire;
};

export type MediaManagementWire = {
	recycleBin: string;
	recycleBinCleanupDays: number;
	autoUnmonitorPreviouslyDownloadedEpisodes?: boolean;
	autoUnmonitorPreviouslyDownloadedMovies?: boolean;
};

export type RenameWire = {
	episodeFileId?: number;
	movieFileId?: number;
	trackFileId?: number;
	existingPath: string;
	newPath: string;
};

/** Radarr has `enabled` and `enableAuto`, and the others `enableAutomaticAdd`. Only Lidarr has `shouldMonitorExisting`. */
export type ImportListWire = {
	name: string;
	enableAutomaticAdd?: boolean;
	enabled?: boolean;
	enableAuto?: boolean;
	shouldMonitorExisting?: boolean;
};
