import { DOWNLOAD_DEFAULTS, TRANSFER_DEFAULTS } from "~/models/queue/download";
import type { TorrentStatus } from "~/models/queue/download-torrent";
import { type CacheMigration, createDataMigration } from "./cache-migration";

type Format1List = { downloads: { protocol: string }[]; transfer: object };

/** Format 1 has no seeding data. With `isPrivate` null no seeding goal counts as met. */
const UNKNOWN_TORRENT: TorrentStatus = {
	isPrivate: null,
	ratio: 0,
	uploadedBytes: 0,
	seedTimeSeconds: 0,
	tags: [],
	shareLimits: { ratio: "global", seedTimeSeconds: "global" },
	trackerHost: null,
	trackerStatus: "waiting",
	trackerMessage: null,
};

export const DOWNLOAD_MIGRATIONS: CacheMigration[] = [
	createDataMigration("downloads", ({ downloads, transfer }: Format1List) => ({
		downloads: downloads.map((download) => ({
			...DOWNLOAD_DEFAULTS,
			torrent: download.protocol === "torrent" ? UNKNOWN_TORRENT : null,
			...download,
		})),
		transfer: { ...TRANSFER_DEFAULTS, ...transfer },
	})),
];
