export type NamedWire = { id: number; name: string };

export type TagWire = { id: number; label: string };

export type ImageWire = { coverType: string; url?: string; remoteUrl?: string; extension?: string };

export type RatingWire = { votes: number; value: number };

export type QualityWire = {
	quality: NamedWire;
	revision: { version: number; real: number; isRepack: boolean };
};

export type PageWire<Record = unknown> = { totalRecords: number; records: Record[] };

export type CommandWire = { id: number; name: string; status: string; message?: string };

export type RootFolderWire = { path: string; accessible: boolean; freeSpace?: number };

/** The fields that a series, a movie and an artist in the library share. */
export type LibraryFieldsWire = {
	id: number;
	monitored: boolean;
	qualityProfileId: number;
	rootFolderPath: string;
	path: string;
	tags: number[];
	added: string;
	images: ImageWire[];
};

export type TitleWire = LibraryFieldsWire & { overview: string; runtime?: number };

export type HistoryRecordWire = {
	id: number;
	date: string;
	eventType: string;
	sourceTitle: string;
	downloadId?: string;
	quality: QualityWire;
	data: {
		message?: string;
		indexer?: string;
		fileId?: string;
		droppedPath?: string;
		importedPath?: string;
	};
};

export type SystemStatusWire = { appName?: string; version: string };

export type HealthWire = { source: string; type: string; message: string; wikiUrl?: string };

export type DiskSpaceWire = { path: string; label: string; freeSpace: number; totalSpace: number };

export type ErrorWire = {
	message?: string;
	errorMessage?: string;
	errors?: { [path: string]: string[] };
};
