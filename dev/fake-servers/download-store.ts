import { createHash } from "node:crypto";
import type { QueueMove } from "~/models/queue/download-detail";
import type { FakeInstanceName } from "../test-logins";
import { FakeDisk } from "./disk";

export type FakeClientName = "qbittorrent" | "sabnzbd" | "nzbget" | "transmission" | "deluge";

export type FakeDownloadState =
	"queued" | "downloading" | "paused" | "stalled" | "failed" | "completed";

export type FakeDownload = {
	client: FakeClientName;
	/** The torrent hash, SABnzbd `nzo_id` or NZBGet `drone` parameter: a manager's `downloadId`. */
	id: string;
	name: string;
	state: FakeDownloadState;
	sizeBytes: number;
	downloadedBytes: number;
	/** The mean speed while the state is `downloading`. */
	speedBps: number;
	category: string;
	addedAt: number;
	completedAt: number | null;
	errorMessage: string | null;
	/** The manager that grabbed it. */
	manager: FakeInstanceName | null;
	/** A completed torrent seeds until it is paused. */
	isSeeding: boolean;
	uploadSpeedBps: number;
	isForced: boolean;
	/** The client's own priority values by file index. An absent one is the client's default. */
	filePriorities: Record<number, number>;
};

const USENET_CLIENTS: ReadonlySet<FakeClientName> = new Set(["sabnzbd", "nzbget"]);

/** Varies by up to 15%, in steps of one second. */
function getJitteredSpeed(meanBps: number, phase: number): number {
	const time = Math.floor(Date.now() / 1000) + (phase % 97);
	return Math.round(meanBps * (1 + 0.1 * Math.sin(time / 7) + 0.05 * Math.sin(time / 2.3)));
}

type NewDownload = Pick<FakeDownload, "client" | "name" | "sizeBytes"> & Partial<FakeDownload>;

function createDownloadId(client: FakeClientName, name: string): string {
	const hash = createHash("sha1").update(`${client}/${name}`).digest("hex");
	if (client === "sabnzbd") return `SABnzbd_nzo_${hash.slice(0, 8)}`;
	return client === "nzbget" ? hash.slice(0, 32) : hash;
}

/** The downloads of all fake clients. Progress advances with the clock whenever they are read. */
export class DownloadStore {
	readonly disk = new FakeDisk();
	/** Every removal, so that tests can tell whether data was deleted. */
	readonly removals: { download: FakeDownload; deletedData: boolean }[] = [];
	readonly pausedClients = new Set<FakeClientName>();
	/** The download limit in effect, in bytes per second. */
	readonly speedLimits = new Map<FakeClientName, number>();
	private downloads: FakeDownload[] = [];
	private advancedAt = Date.now();

	add(fields: NewDownload): FakeDownload {
		const download: FakeDownload = {
			id: createDownloadId(fields.client, fields.name),
			state: "downloading",
			downloadedBytes: 0,
			speedBps: 4_000_000,
			category: "",
			addedAt: Date.now(),
			completedAt: null,
			errorMessage: null,
			manager: null,
			isSeeding: true,
			uploadSpeedBps: 0,
			isForced: false,
			filePriorities: {},
			...fields,
		};
		this.downloads.push(download);
		return download;
	}

	/** The records are live: changing one changes the store. */
	list(client?: FakeClientName): FakeDownload[] {
		this.scheduleUsenetJobs();
		this.advanceProgress();
		return this.downloads.filter((download) => !client || download.client === client);
	}

	remove(download: FakeDownload, deletedData: boolean): void {
		this.downloads = this.downloads.filter((other) => other !== download);
		this.removals.push({ download, deletedData });
	}

	/** The unfinished downloads of `client`, in queue order. */
	listQueue(client: FakeClientName): FakeDownload[] {
		const finishedStates = USENET_CLIENTS.has(client) ? ["completed", "failed"] : ["completed"];
		return this.list(client).filter(({ state }) => !finishedStates.includes(state));
	}

	/** The finished jobs of a Usenet client, newest first. */
	listHistory(client: FakeClientName): FakeDownload[] {
		return this.list(client)
			.filter(({ state }) => state === "completed" || state === "failed")
			.sort(
				(left, right) => (right.completedAt ?? right.addedAt) - (left.completedAt ?? left.addedAt),
			);
	}

	setClientPaused(client: FakeClientName, isPaused: boolean): void {
		this.advanceProgress();
		if (isPaused) this.pausedClients.add(client);
		else this.pausedClients.delete(client);
	}

	reannounce(download: FakeDownload): void {
		if (download.state === "stalled") download.state = "downloading";
	}

	pause(download: FakeDownload): void {
		if (download.state === "completed") download.isSeeding = false;
		else if (download.state !== "failed") download.state = "paused";
	}

	/** Also restarts a failed download. */
	resume(download: FakeDownload): void {
		if (download.state === "completed") download.isSeeding = true;
		else if (download.state === "paused" || download.state === "failed") {
			Object.assign(download, { state: "downloading", errorMessage: null, completedAt: null });
		}
	}

	setForced(download: FakeDownload, isForced: boolean): void {
		download.isForced = isForced;
		if (!isForced || download.state === "completed") return;
		download.state = "downloading";
		if (USENET_CLIENTS.has(download.client)) this.move(download, "top");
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
		const isRunning = download.state === "downloading" && !this.pausedClients.has(download.client);
		if (!isRunning) return 0;
		const speedBps = getJitteredSpeed(download.speedBps, download.sizeBytes);
		const limitBps = this.speedLimits.get(download.client);
		if (!limitBps) return speedBps;
		const totalBps = this.downloads
			.filter(({ client, state }) => client === download.client && state === "downloading")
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

	/** A Usenet client downloads only the first unpaused job of its queue. */
	private scheduleUsenetJobs(): void {
		const busyClients = new Set<FakeClientName>();
		for (const download of this.downloads) {
			const isRunnable = download.state === "downloading" || download.state === "queued";
			if (!isRunnable || !USENET_CLIENTS.has(download.client)) continue;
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
