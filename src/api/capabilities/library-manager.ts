import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import type { LibraryFile } from "~/models/library/library-file";
import type { AddChoices, AddOptions, LookupResult } from "~/models/library/lookup";
import type { Title } from "~/models/library/title";
import type { Page } from "~/models/paging";
import type { HistoryEvent, HistoryRecord } from "~/models/queue/history";
import type {
	DownloadOrigin,
	ImportRetryOutcome,
	QueueItem,
	QueueRemoval,
	RemovalSettings,
	TitleReference,
} from "~/models/queue/queue-item";
import type { ImportList } from "~/models/storage/cleanup-plan";
import type { AlbumOperations } from "./album-operations";
import type { BacklogOperations } from "./backlog-operations";
import type { ChangeOperations } from "./change-operations";
import type { ServiceClient } from "./service-client";
import type {
	FileOperations,
	ImportOperations,
	SearchOperations,
	TitleOperations,
} from "./title-operations";

export const MAX_TITLE_HISTORY_COUNT = 200;

/** With it, the manager need not embed a title in each record. A deleted title is absent from the result. */
export type TitleResolver = (titleIds: number[]) => Promise<ReadonlyMap<number, TitleReference>>;

export type HistoryRequest = {
	/** From 1. */
	page: number;
	pageSize: number;
	events: readonly HistoryEvent[];
	resolveTitles?: TitleResolver;
};

export interface LookupOperations {
	lookupTitles(term: string, signal?: AbortSignal): Promise<LookupResult[]>;
	/** Finds the title with this `Title.externalId`. */
	lookupByExternalId?(externalId: string, signal?: AbortSignal): Promise<LookupResult | null>;
	getAddOptions(signal?: AbortSignal): Promise<AddOptions>;
	addTitle(result: LookupResult, choices: AddChoices): Promise<Title>;
}

export type QueueRequest = {
	/** Limits the result to the items of one title. */
	titleId?: number;
	resolveTitles?: TitleResolver;
};

export interface QueueOperations {
	listQueueItems(signal?: AbortSignal, request?: QueueRequest): Promise<QueueItem[]>;
	/** Whether `QueueRemoval.blocklist` is supported. */
	canBlocklist: boolean;
	/** Whether `QueueRemoval.removeFromClient` also deletes the data. */
	removalDeletesData: boolean;
	getRemovalSettings?(signal?: AbortSignal): Promise<RemovalSettings>;
	getDownloadOrigin?(downloadId: string): Promise<DownloadOrigin>;
	/** Resolves with `absent`, and has no other effect, when the item had already left the queue. */
	removeQueueItem(item: QueueItem, removal: QueueRemoval): Promise<"removed" | "absent">;
	/** Blocklists the release of a grab record and deletes nothing. See `RemovalSettings.redownloadsFailed`. */
	failGrab?(grabRecordId: number): Promise<void>;
	/** Sends a delayed release to the download client now. */
	grabQueueItem?(item: QueueItem): Promise<void>;
	/** Throws `no_effect` when the import stays blocked. */
	retryImport(item: QueueItem): Promise<ImportRetryOutcome>;
}

export interface TimelineOperations {
	/** `start` and `end` are ISO 8601 instants. Entries up to one day outside the range can be included. */
	listCalendarEntries(
		range: { start: string; end: string },
		signal?: AbortSignal,
	): Promise<CalendarEntry[]>;
	/** Newest first. A page that is not the last can hold fewer than `pageSize` records. */
	listHistory(request: HistoryRequest, signal?: AbortSignal): Promise<Page<HistoryRecord>>;
	/** Newest first. Records beyond `MAX_TITLE_HISTORY_COUNT` can be omitted. */
	listTitleHistory(titleId: number, signal?: AbortSignal): Promise<HistoryRecord[]>;
	/** Newest first. It also has records that are too old for `listTitleHistory`. */
	listEpisodeHistory?(episodeId: number, signal?: AbortSignal): Promise<HistoryRecord[]>;
}

export interface CleanupReads {
	/** The lists that add titles automatically. */
	listImportLists(): Promise<ImportList[]>;
	/** By file id, the download from which each of the title's `files` was imported, where the history has it. */
	findImportedDownloadIds(titleId: number, files: LibraryFile[]): Promise<Map<number, string>>;
}

/** Sonarr, Radarr, Lidarr and Listenarr. */
export interface LibraryManager
	extends ServiceClient,
		TitleOperations,
		FileOperations,
		Partial<ImportOperations>,
		Partial<CleanupReads>,
		LookupOperations,
		SearchOperations,
		QueueOperations,
		TimelineOperations {
	backlog: BacklogOperations;
	albums?: AlbumOperations;
	changes?: ChangeOperations;
}
