import { DAY_MS, MINUTE_MS } from "~/models/duration";
import type { HistoryEvent } from "~/models/queue/history";
import { DownloadStore, type FakeDownload } from "../download-store";
import type { FakeContext } from "../fake-service";
import {
	CLIENT_LABELS,
	DEFAULT_DOWNLOAD_SETTINGS,
	EXTERNAL_CLIENT_LABEL,
	isRemovable,
	isUsenetDownload,
} from "./download-settings";
import {
	CURATED_TITLE_COUNT,
	type FakeItem,
	type FakeLibrary,
	type FakeTitle,
	isMissing,
} from "./library";
import type { FakeLibraryFiles } from "./library-files";
import { type FakeRelease, listReleases } from "./releases";

/** One event of one download. The APIs list it once per item. */
export type FakeEvent = {
	/** The record id of the first item; the following items count up from it. */
	firstRecordId: number;
	event: HistoryEvent;
	occurredAt: number;
	downloadId: string;
	release: FakeRelease;
};

export type FakeHistoryRecord = FakeEvent & { id: number; item: FakeItem };

export type TrackedDownload = {
	/** The queue row id of the first item; the following items count up from it. */
	firstRowId: number;
	release: FakeRelease;
	download: FakeDownload;
	clientLabel: string;
	store: DownloadStore;
	/** It stays in the queue after it completes, until it is imported manually. */
	isImportBlocked: boolean;
	/** The cause of `isImportBlocked` has been fixed, so the next refresh imports the download. */
	isImportableOnRetry?: boolean;
	/** The manager matched the download to no title. */
	isUnmatched: boolean;
};

/** A release that a delay profile holds back. */
export type PendingRelease = { firstRowId: number; release: FakeRelease };

export type DownloadOptions = Partial<FakeDownload> & {
	/** 0 to 1. */
	progress?: number;
	/** Puts the download in "Seedbox", a client that the stack does not have. */
	isExternal?: boolean;
	isImportBlocked?: boolean;
	isUnmatched?: boolean;
	/** False for a download that the user put in the manager's category, which has no grab record. */
	isGrabbed?: boolean;
};

const SEEDED_HISTORY_MS = 45 * DAY_MS;
const GRAB_DURATION_SECONDS = 1500;
const CATEGORIES = { series: "tv", movie: "movies", artist: "music", book: "audiobooks" };

export const FAILURE_MESSAGE = "Repair failed, not enough repair blocks (412 short)";

/** Managers spell a torrent's hash in upper case. */
export function formatDownloadId(download: FakeDownload): string {
	return isUsenetDownload(download) ? download.id : download.id.toUpperCase();
}

/** The queue and the history of one manager. */
export class FakeActivity {
	readonly events: FakeEvent[] = [];
	/** The names of the releases that an automatic search skips. */
	readonly blocklist = new Set<string>();
	readonly settings = { ...DEFAULT_DOWNLOAD_SETTINGS };
	readonly pendingReleases = new Set<PendingRelease>();
	/** While false, Listenarr lists no download. */
	areClientsReachable = true;
	/** Delivers the webhooks of an event. */
	publishEvent: (event: FakeEvent) => Promise<void> = async () => {};
	private readonly externalDownloads = new DownloadStore();
	private tracked: TrackedDownload[] = [];
	private nextRecordId = 1;
	private nextRowId = 1;

	constructor(
		private readonly context: FakeContext,
		private readonly library: FakeLibrary,
		private readonly files: FakeLibraryFiles,
	) {}

	listReleases(title: FakeTitle, items: FakeItem[]): FakeRelease[] {
		return listReleases(this.library.definition, title, items);
	}

	getBestRelease(title: FakeTitle, items: FakeItem[]): FakeRelease {
		const [release] = this.listReleases(title, items);
		if (!release) throw new Error(`No release covers 0 items of title=${title.catalog.title}`);
		return release;
	}

	/** Adds a grab and an import for each recent file, and a failed attempt before some of them. */
	seedHistory(): void {
		const now = Date.now();
		for (const title of this.library.titles.slice(0, CURATED_TITLE_COUNT)) {
			const files = title.items.filter(({ hasFile }) => hasFile);
			const newFiles = files.filter(({ releasesAt }) => now - releasesAt < SEEDED_HISTORY_MS);
			const lastSeason = files.filter(
				({ seasonNumber }) => seasonNumber === files.at(-1)?.seasonNumber,
			);
			const downloads =
				newFiles.length > 0
					? newFiles.map((item) => ({ items: [item], grabbedAt: item.releasesAt + 70 * MINUTE_MS }))
					: [{ items: lastSeason, grabbedAt: title.addedAt + 40 * MINUTE_MS }];
			for (const { items, grabbedAt } of downloads) {
				const importedAt = grabbedAt + 18 * MINUTE_MS;
				const [release, failedRelease] = this.listReleases(title, items);
				if (!release || !failedRelease || importedAt > now) continue;
				const downloadId = `${this.context.name}-${this.nextRecordId}`;
				if (title.id % 6 === 3)
					this.addEvent("failed", failedRelease, `${downloadId}-failed`, grabbedAt - MINUTE_MS);
				this.addEvent("grabbed", release, downloadId, grabbedAt);
				this.addEvent("imported", release, downloadId, importedAt);
			}
		}
	}

	/** Resolves when its webhooks are delivered. */
	recordEvent(event: HistoryEvent, release: FakeRelease, downloadId: string): Promise<void> {
		return this.publishEvent(this.addEvent(event, release, downloadId, Date.now()));
	}

	/** Sends `release` to a download client and records the grab. */
	grabRelease(release: FakeRelease, options: DownloadOptions = {}): TrackedDownload {
		const {
			progress = 0,
			isExternal = false,
			isImportBlocked = false,
			isUnmatched = false,
			isGrabbed = !isUnmatched,
			...fields
		} = options;
		const { name } = this.context;
		const store = isExternal ? this.externalDownloads : this.context.downloads;
		const sizeBytes = fields.sizeBytes ?? release.sizeBytes;
		const download = store.add({
			client: release.protocol === "usenet" ? "sabnzbd" : "qbittorrent",
			name: release.name,
			sizeBytes,
			downloadedBytes: Math.round(sizeBytes * progress),
			speedBps: Math.round(sizeBytes / GRAB_DURATION_SECONDS),
			category: CATEGORIES[this.library.definition.kind],
			manager: name === "tmdb" ? null : name,
			...fields,
		});
		const clientLabel = isExternal ? EXTERNAL_CLIENT_LABEL : CLIENT_LABELS[download.client];
		const tracked = {
			firstRowId: this.nextRowId,
			release,
			download,
			clientLabel,
			store,
			isImportBlocked,
			isUnmatched,
		};
		this.nextRowId += release.items.length;
		this.tracked.push(tracked);
		if (isGrabbed)
			void this.publishEvent(
				this.addEvent("grabbed", release, formatDownloadId(download), download.addedAt),
			);
		return tracked;
	}

	delayRelease(release: FakeRelease): void {
		this.pendingReleases.add({ firstRowId: this.nextRowId, release });
		this.nextRowId += release.items.length;
	}

	/** Grabs the best release of the missing items among `items`, one per season. Returns the grab count. */
	searchItems(title: FakeTitle, items: FakeItem[]): number {
		for (const item of items) item.lastSearchAt = Date.now();
		const queuedItems = this.listTracked().flatMap(({ release }) => release.items);
		const missingItems = items.filter((item) => isMissing(item) && !queuedItems.includes(item));
		const releases = [...new Set(missingItems.map(({ seasonNumber }) => seasonNumber))].flatMap(
			(seasonNumber) =>
				this.listReleases(
					title,
					missingItems.filter((item) => item.seasonNumber === seasonNumber),
				).find(({ name, rejections }) => rejections.length === 0 && !this.blocklist.has(name)) ??
				[],
		);
		for (const release of releases) this.grabRelease(release);
		return releases.length;
	}

	/** First imports the completed downloads, and forgets those that left their client or lost their title. */
	listTracked(): TrackedDownload[] {
		const stored = new Set([...this.context.downloads.list(), ...this.externalDownloads.list()]);
		const titles = new Set(this.library.titles);
		this.tracked = this.tracked.filter(
			({ download, release }) => stored.has(download) && titles.has(release.title),
		);
		for (const tracked of this.tracked) {
			if (tracked.download.state === "completed" && !tracked.isImportBlocked)
				this.importDownload(tracked);
		}
		return this.tracked;
	}

	refreshDownloads(): void {
		for (const tracked of this.tracked)
			if (tracked.isImportableOnRetry) tracked.isImportBlocked = false;
		this.listTracked();
	}

	/** The downloads as of the last `listTracked`, including those that have left their client since. */
	listSnapshot(): TrackedDownload[] {
		return this.tracked;
	}

	/**
	 * `release` names what the files are, when a manual import corrected the match. With
	 * `removeCompletedDownloads`, a removable download is then deleted with all its data.
	 */
	importDownload(tracked: TrackedDownload, release = tracked.release): void {
		for (const item of release.items) this.files.importItem(release.title, item, release.quality);
		this.tracked = this.tracked.filter((other) => other !== tracked);
		void this.recordEvent("imported", release, formatDownloadId(tracked.download));
		if (this.settings.removeCompletedDownloads && isRemovable(tracked.download, this.settings))
			tracked.store.remove(tracked.download, true);
	}

	/** Blocklists the release of a grab record, and searches again unless a setting or `skipsSearch` prevents it. */
	failGrab({ release, downloadId }: FakeEvent, skipsSearch = false): void {
		this.blocklist.add(release.name);
		void this.recordEvent("failed", release, downloadId);
		if (this.settings.autoRedownloadFailed && !skipsSearch)
			this.searchItems(release.title, release.items);
	}

	findGrab(download: FakeDownload): FakeEvent | undefined {
		return this.events.find(
			({ event, downloadId }) => event === "grabbed" && downloadId === formatDownloadId(download),
		);
	}

	removeDownload(
		tracked: TrackedDownload,
		removal: { fromClient: boolean; deletesData: boolean },
	): void {
		this.tracked = this.tracked.filter((other) => other !== tracked);
		if (removal.fromClient) tracked.store.remove(tracked.download, removal.deletesData);
	}

	/** Newest first, one record per item. */
	listRecords(): FakeHistoryRecord[] {
		const titles = new Set(this.library.titles);
		return this.events
			.filter(({ release }) => titles.has(release.title))
			.flatMap((event) =>
				event.release.items.map((item, index) => ({
					...event,
					id: event.firstRecordId + index,
					item,
				})),
			)
			.sort((first, second) => second.occurredAt - first.occurredAt || second.id - first.id);
	}

	private addEvent(
		event: HistoryEvent,
		release: FakeRelease,
		downloadId: string,
		occurredAt: number,
	): FakeEvent {
		const record = { firstRecordId: this.nextRecordId, event, occurredAt, downloadId, release };
		this.nextRecordId += release.items.length;
		this.events.push(record);
		return record;
	}
}
