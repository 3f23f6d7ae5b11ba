import { createHash } from "node:crypto";
import type { FakeInstanceName } from "../test-logins";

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
	/** The speed while the state is `downloading`. */
	speedBps: number;
	category: string;
	addedAt: number;
	completedAt: number | null;
	errorMessage: string | null;
	/** The manager that grabbed it. */
	manager: FakeInstanceName | null;
};

type NewDownload = Pick<FakeDownload, "client" | "name" | "sizeBytes"> & Partial<FakeDownload>;

function createDownloadId(client: FakeClientName, name: string): string {
	const hash = createHash("sha1").update(`${client}/${name}`).digest("hex");
	if (client === "sabnzbd") return `SABnzbd_nzo_${hash.slice(0, 8)}`;
	return client === "nzbget" ? hash.slice(0, 32) : hash;
}

/** The downloads of all fake clients. Progress advances with the clock whenever they are read. */
export class DownloadStore {
	/** Every removal, so that tests can tell whether data was deleted. */
	readonly removals: { download: FakeDownload; deletedData: boolean }[] = [];
	readonly pausedClients = new Set<FakeClientName>();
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
			...fields,
		};
		this.downloads.push(download);
		return download;
	}

	/** The records are live: changing one changes the store. */
	list(client?: FakeClientName): FakeDownload[] {
		this.advanceProgress();
		return this.downloads.filter((download) => !client || download.client === client);
	}

	remove(download: FakeDownload, deletedData: boolean): void {
		this.downloads = this.downloads.filter((other) => other !== download);
		this.removals.push({ download, deletedData });
	}

	getCurrentSpeed(download: FakeDownload): number {
		const isRunning = download.state === "downloading" && !this.pausedClients.has(download.client);
		return isRunning ? download.speedBps : 0;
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
