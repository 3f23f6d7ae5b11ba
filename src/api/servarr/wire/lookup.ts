/** The response fields that looking up and adding a title read, besides those of a library entry. */

export type LookupResultWire = {
	/** Absent or 0 unless the library has the title. */
	id?: number;
	overview?: string;
	remotePoster?: string;
};

export type AlbumLookupWire = {
	id?: number;
	artistId?: number;
	foreignAlbumId: string;
	title: string;
	overview?: string;
	releaseDate?: string;
	remoteCover?: string;
	monitored: boolean;
	artist: Record<string, unknown>;
};

export type AddRootFolderWire = { path: string; accessible: boolean; freeSpace?: number };

/** `GET /api/v5/settings/metadata` of Sonarr 5. */
export type MetadataSettingsWire = { preferredMetadataLanguage: number };

/** `POST library/preview-path` of Listenarr. */
export type PathPreviewWire = { fullPath: string };
