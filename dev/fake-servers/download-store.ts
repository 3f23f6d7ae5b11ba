import type { QueueMove } from "~/models/queue/download-detail";
import type { ShareLimitAction } from "~/models/queue/download-torrent";
import { FakeDisk } from "./disk";
import {
	createDownloadId,
	createRecord,
	type FakeClientName,
	type FakeDownload,
	listFiles,
	type NewDownload,
} from "./download-records";

export type { FakeClientName, FakeDownload, FakeDownloadState } from "./download-records";

const USENET_CLIENTS: ReadonlySet<FakeClientName> = new Set(["sabnzbd", "nzbget"]);

/** Varies by up to 15%, in steps of one second. */
function getJitteredSpeed(meanBps: number, phase: number): number {
	const time = Math.floor(Date.now() / 1000) + (phase % 97);
	return Math.round(meanBps * (1 + 0.1 * Math.sin(time / 7) + 0.05 * Math.sin(time / 2.3)));
}

/** SABnzbd lists a job in its history during post-processing; NZBGet keeps it in the queue. */
function isInHistory({ client, state, postProcessingStage }: FakeDownload): boolean {
	if (client === "sabnzbd" && postProcessingStage !== null) return true;
	return state === "completed" || (state === "failed" && USENET_CLIENTS.has(client));
}

/** The downloads of all fake clients. Progress advances with the clock whenever they are read. */
export class DownloadStore {
	readonly disk = new FakeDisk();
	/** Every removal, so that tests can tell whether data was deleted. */
	readonly removals: { download: FakeDownload; deletedData: boolean }[] = [];
	readonly pausedClients = new Set<FakeClientName>();
	/** The download limit in effect, in bytes per second. */
	readonly speedLimits = new Map<FakeClientName, number>();
	/** The end of a timed pause, in Unix milliseconds. */
	readonly resumeTimes = new Map<FakeClientName, number>();
	/** What a torrent client does at a share limit. An absent client stops the torrent. */
	readonly shareLimitActions = new Map<FakeClientName, ShareLimitAction>();
	private downloads: FakeDownload[] = [];
	private advancedAt = Date.now();

	/** Also writes the download's files to `disk`, unless its `problem` is `missing_files`. */
	add(fields: NewDownload): FakeDownload {
		const download = createRecord(fields);
		this.downloads.push(download);
		if (download.problem !== "missing_files") this.writeFiles(download);
		return download;
	}

	/** Adds a torrent with another hash that seeds the files of `original`. */
	addCrossSeed(original: FakeDownload, fields: Partial<FakeDownload> = {}): FakeDownload {
		const client = fields.client ?? original.client;
		const id = createDownloadId(client, `${original.id}/${this.downloads.length}`);
		return this.add({ ...structuredClone(original), id, manager: null, ...fields });
	}

	getContentPath({ directory, contentName }: FakeDownload): string {
		return `${directory}/${contentName}`;
	}

	listFilePaths(download: FakeDownload): string[] {
		return listFiles(download).map(({ path }) => `${download.directory}/${path}`);
	}

	/** Moves or renames the files on `disk`. A cross-seed keeps the old path. */
	moveContent(
		download: FakeDownload,
		target: Partial<Pick<FakeDownload, "directory" | "contentName">>,
	): void {
		const sourcePath = this.getContentPath(download);
		Object.assign(download, target);
		this.disk.movePath(sourcePath, this.getContentPath(download));
	}

	/** The records are live: changing one changes the store. */
	list(client?: FakeClientName): FakeDownload[] {
		this.endTimedPauses();
		this.scheduleUsenetJobs();
		this.advanceProgress();
		return this.downloads.filter((download) => !client || download.client === client);
	}

	remove(download: FakeDownload, deletedData: boolean): void {
		this.downloads = this.downloads.filter((other) => other !== download);
		this.removals.push({ download, deletedData });
		if (deletedData) for (const path of this.listFilePaths(download)) this.disk.deletePath(path);
	}

	/** The unfinished downloads of `client`, in queue order. */
	listQueue(client: FakeClientName): FakeDownload[] {
		return this.list(client).filter((download) => !isInHistory(download));
	}

	/** The finished jobs of a Usenet client, newest first. */
	listHistory(client: FakeClientName): FakeDownload[] {
		return this.list(client)
			.filter(isInHistory)
			.sort(
				(left, right) => (right.completedAt ?? right.addedAt) - (left.completedAt ?? left.addedAt),
			);
	}

	setClientPaused(client: FakeClientName, isPaused: boolean): void {
		this.advanceProgress();
		this.resumeTimes.delete(client);
		if (isPaused) this.pausedClients.add(client);
		else this.pausedClients.delete(client);
	}

	reannounce(download: FakeDownload): void {
		download.trackerStatus = download.nextTrackerStatus ?? download.trackerStatus;
		if (download.state === "stalled") download.state = "downloading";
	}

	/** Compares the torrent's progress with `disk`. A torrent whose files are absent starts from 0. */
	recheck(download: FakeDownload): void {
		if (this.hasAllFiles(download)) {
			if (download.problem !== "missing_files") return;
			const isComplete = download.downloadedBytes === download.sizeBytes;
			Object.assign(download, { state: isComplete ? "completed" : "downloading", problem: null });
			return;
		}
		Object.assign(download, {
			state: "downloading",
			problem: null,
			downloadedBytes: 0,
			completedAt: null,
		});
		this.writeFiles(download);
	}

	/** Applies the client's share limit action when the torrent has reached one of its own limits. */
	enforceShareLimits(download: FakeDownload): void {
		const { ratio, ratioLimit, seedTimeSeconds, seedTimeLimitSeconds } = download;
		const hasReachedLimit =
			(typeof ratioLimit === "number" && ratio >= ratioLimit) ||
			(typeof seedTimeLimitSeconds === "number" && seedTimeSeconds >= seedTimeLimitSeconds);
		if (download.state !== "completed" || !hasReachedLimit) return;
		const action = this.shareLimitActions.get(download.client) ?? "stop";
		if (action === "stop") this.pause(download);
		else if (action !== "continue") this.remove(download, action === "remove_with_data");
	}

	hasAllFiles(download: FakeDownload): boolean {
		return this.listFilePaths(download).every((path) => this.disk.hasFile(path));
	}

	pause(download: FakeDownload): void {
		if (download.state === "completed") download.isSeeding = false;
		else if (download.state !== "failed") download.state = "paused";
	}

	/** Also restarts a failed download, except one whose files are missing, which needs `recheck`. */
	resume(download: FakeDownload): void {
		if (download.problem === "missing_files") return;
		if (download.state === "completed") download.isSeeding = true;
		else if (download.state === "paused" || download.state === "failed") {
			Object.assign(download, {
				state: "downloading",
				errorMessage: null,
				problem: null,
				completedAt: null,
			});
		}
	}

	setForced(download: FakeDownload, isForced: boolean): void {
		download.isForced = isForced;
		if (!isForced) return;
		this.resume(download);
		if (download.state === "completed" || download.state === "failed") return;
		download.state = "downloading";
		if (USENET_CLIENTS.has(download.client)) this.move(download, "top");
	}

	/** Moves several downloads and keeps their order. */
	moveAll(downloads: FakeDownload[], move: QueueMove): void {
		const isReversed = move === "top" || move === "down";
		for (const download of isReversed ? [...downloads].reverse() : downloads)
			this.move(download, move);
	}

	/** `target` is a direction or an index in `listQueue`. */
	move(download: FakeDownload, target: QueueMove | number): void {
		const queue = this.listQueue(download.client);
		const index = queue.indexOf(download);
		if (index === -1) return;
		const indexes = { top: 0, up: Math.max(0, index - 1), down: index + 1, bottom: queue.length };
		queue.splice(index, 1);
		queue.splice(typeof target === "number" ? target : indexes[target], 0, download);
		const queued = new Set(queue);
		this.downloads = [...queue, ...this.downloads.filter((other) => !queued.has(other))];
	}

	getCurrentSpeed(download: FakeDownload): number {
		const { state, client, isForced, hasMetadata, postProcessingStage } = download;
		const ignoresPause = isForced && USENET_CLIENTS.has(client);
		const isClientPaused = this.pausedClients.has(client) && !ignoresPause;
		if (state !== "downloading" || isClientPaused || !hasMetadata || postProcessingStage) return 0;
		const speedBps = getJitteredSpeed(download.speedBps, download.sizeBytes);
		const limitBps = this.speedLimits.get(download.client);
		if (!limitBps) return speedBps;
		const totalBps = this.downloads
			.filter((other) => other.client === client && other.state === "downloading")
			.reduce((sum, other) => sum + getJitteredSpeed(other.speedBps, other.sizeBytes), 0);
		return totalBps > limitBps ? Math.floor((speedBps * limitBps) / totalBps) : speedBps;
	}

	getCurrentUploadSpeed(download: FakeDownload): number {
		const isSeeding = download.state === "completed" && download.isSeeding;
		const isRunning = isSeeding || download.state === "downloading";
		if (!isRunning || this.pausedClients.has(download.client)) return 0;
		return getJitteredSpeed(download.uploadSpeedBps, download.name.length);
	}

	getClientSpeeds(client: FakeClientName): { speedBps: number; uploadSpeedBps: number } {
		const totals = { speedBps: 0, uploadSpeedBps: 0 };
		for (const download of this.list(client)) {
			totals.speedBps += this.getCurrentSpeed(download);
			totals.uploadSpeedBps += this.getCurrentUploadSpeed(download);
		}
		return totals;
	}

	private writeFiles(download: FakeDownload): void {
		for (const { path, sizeBytes } of listFiles(download)) {
			this.disk.writeFile(`${download.directory}/${path}`, sizeBytes);
		}
	}

	private endTimedPauses(): void {
		for (const [client, resumeTime] of this.resumeTimes) {
			if (Date.now() >= resumeTime) this.setClientPaused(client, false);
		}
	}

	/** A Usenet client downloads only the first unpaused job of its queue. */
	private scheduleUsenetJobs(): void {
		const busyClients = new Set<FakeClientName>();
		for (const download of this.downloads) {
			const isRunnable = download.state === "downloading" || download.state === "queued";
			if (!isRunnable || download.postProcessingStage || !USENET_CLIENTS.has(download.client))
				continue;
			download.state = busyClients.has(download.client) ? "queued" : "downloading";
			busyClients.add(download.client);
		}
	}

	private advanceProgress(): void {
		const now = Date.now();
		const elapsedSeconds = (now - this.advancedAt) / 1000;
		this.advancedAt = now;
		for (const download of this.downloads) {
			const gainedBytes = Math.round(this.getCurrentSpeed(download) * elapsedSeconds);
			download.downloadedBytes = Math.min(
				download.sizeBytes,
				download.downloadedBytes + gainedBytes,
			);
			if (gainedBytes > 0 && download.downloadedBytes === download.sizeBytes) {
				download.state = "completed";
				download.completedAt = now;
			}
		}
	}
}
