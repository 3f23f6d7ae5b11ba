export type BookFileWire = { id: number; path: string; size: number; format: string };

/** A list entry has `fileCount` and `status`. A detail has `description` and `files` instead. */
export type BookWire = {
	id: number;
	title: string;
	authors: string[];
	asin?: string;
	publishYear?: string;
	publishedDate?: string;
	added: string;
	runtime?: number;
	imageUrl?: string;
	genres?: string[];
	monitored: boolean;
	qualityProfileId?: number;
	explicit?: boolean;
	abridged?: boolean;
	seriesMemberships?: unknown[];
	basePath?: string;
	filePath?: string;
	fileCount?: number;
	fileSize?: number;
	status?: string;
	description?: string;
	files?: BookFileWire[];
};

export type BookSearchResultWire = {
	asin?: string;
	title: string;
	subtitle?: string;
	description?: string;
	imageUrl?: string;
	publisher?: string;
	language?: string;
	region?: string;
	authors: { name: string }[];
	narrators: { name: string }[];
	genres: { name: string }[];
	series: { name: string; position?: number }[];
	isbn?: string;
	releaseDate?: string;
	lengthMinutes?: number;
};

export type BookDeletionWire = { warnings: string[] };

export type BookReleaseWire = {
	downloadReference: string;
	indexerId?: number;
	source: string;
	title: string;
	downloadType: string;
	size: number;
	publishedDate: string;
	seeders?: number;
	quality?: string;
};

export type SearchAndDownloadWire = { success: boolean; message: string };

export type JobWire = { jobId?: string; status?: string; error?: string };

export type BulkUpdateResultWire = { success: boolean; moveJobId?: string; errors: string[] };

export type FileRenameWire = {
	fileId: number;
	currentPath: string;
	newPath: string;
	changed: boolean;
};

export type RenamePreviewWire = {
	audiobookId: number;
	currentFolderPath?: string;
	currentFolderSemantics?: unknown;
	newFolderPath?: string;
	fileRenames: FileRenameWire[];
};

export type BookHistoryRecordWire = {
	id: number;
	timestamp: string;
	eventType: string;
	audiobookId?: number;
	audiobookTitle?: string;
	sourceTitle?: string;
	message?: string;
	downloadId?: string;
};

export type BookHistoryWire = { history: BookHistoryRecordWire[]; total: number };

export type StorageWire = {
	disks: { label: string; path: string; freeBytes: number; totalBytes: number }[];
};

export type ListenarrErrorWire = {
	message?: string;
	error?: string;
	detail?: string;
	title?: string;
};
