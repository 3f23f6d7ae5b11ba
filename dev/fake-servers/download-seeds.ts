import type { DownloadStore, FakeClientName, FakeDownload } from "./download-store";
import type { FakeContext, FakeService } from "./fake-service";
import { HOUR_MS } from "./manager/dates";

const GIGABYTE = 1e9;
const GENERATED_ACTIVE_COUNT = 10;

export const FREE_BYTES = 1_840 * GIGABYTE;
export const TOTAL_BYTES = 8_000 * GIGABYTE;
export const DOWNLOAD_DIRECTORY = "/data/downloads";
export const CATEGORIES = ["audiobooks", "linux", "movies", "music", "tv"];
export const TRACKER_PASSKEY = "dev-tracker-passkey";
export const TRACKER_URLS = [
	`https://tracker.example.org/${TRACKER_PASSKEY}/announce`,
	"udp://open.example.net:6969/announce",
];

export type FakeDownloadClient = FakeService & {
	/** Loses what the real process loses when it restarts: sessions, connections and temporary ids. */
	restart(): void;
};

type Seed = [name: string, gigabytes: number, progress: number, fields?: Partial<FakeDownload>];

const COMPLETED = { state: "completed" } as const;

const SEEDS: Record<FakeClientName, Seed[]> = {
	qbittorrent: [
		["debian-13.1.0-amd64-DVD-1", 4.0, 0.18, { speedBps: 1_400_000, uploadSpeedBps: 90_000 }],
		["ubuntu-26.04-desktop-amd64", 6.3, 1, { ...COMPLETED, uploadSpeedBps: 420_000 }],
		["archlinux-2026.12.01-x86_64", 1.4, 1, COMPLETED],
	],
	transmission: [
		["Fedora-Workstation-Live-44-x86_64", 2.7, 0.31, { speedBps: 800_000, uploadSpeedBps: 40_000 }],
		["FreeBSD-15.0-RELEASE-amd64-dvd1", 4.4, 0.56, { state: "paused" }],
		["linuxmint-22.2-cinnamon-64bit", 3.0, 1, { ...COMPLETED, uploadSpeedBps: 150_000 }],
	],
	deluge: [
		["openSUSE-Leap-16.0-DVD-x86_64", 4.6, 0.42, { speedBps: 1_100_000, uploadSpeedBps: 60_000 }],
		["raspios-trixie-arm64-full", 3.2, 1, { ...COMPLETED, uploadSpeedBps: 75_000 }],
	],
	sabnzbd: [
		["Rocky-10.1-x86_64-dvd1", 9.2, 0, { speedBps: 3_600_000 }],
		["alpine-extended-3.23.0-x86_64", 1.1, 1, COMPLETED],
	],
	nzbget: [
		["AlmaLinux-10.1-x86_64-dvd", 8.8, 0.27, { speedBps: 2_800_000 }],
		["slackware64-15.0-install-dvd", 3.8, 0, { speedBps: 2_800_000 }],
		["nixos-graphical-26.05-x86_64", 3.6, 1, COMPLETED],
		["gentoo-livegui-amd64-20261206", 4.1, 1, COMPLETED],
		["NetBSD-11.0-amd64-dvd", 2.4, 0.61, { state: "failed", errorMessage: "Missing articles" }],
	],
};

function generateSeeds(count: number): Seed[] {
	return Array.from({ length: count }, (_, index): Seed => {
		const name = `archive-volume-${String(index + 1).padStart(5, "0")}`;
		const gigabytes = 5 + (index % 17);
		return index < GENERATED_ACTIVE_COUNT
			? [name, gigabytes, 0.1, { speedBps: 900_000 }]
			: [name, gigabytes, 1, COMPLETED];
	});
}

/** Adds the downloads that no manager grabbed: a few Linux images, or `itemCount` generated ones. */
export function seedDownloads(client: FakeClientName, context: FakeContext): void {
	const seeds = context.itemCount === undefined ? SEEDS[client] : generateSeeds(context.itemCount);
	for (const [index, [name, gigabytes, progress, fields]] of seeds.entries()) {
		const addedAt = Date.now() - (index * 9 + 1) * HOUR_MS;
		const hasEnded = fields?.state === "completed" || fields?.state === "failed";
		context.downloads.add({
			client,
			name,
			category: "linux",
			sizeBytes: Math.round(gigabytes * GIGABYTE),
			downloadedBytes: Math.round(gigabytes * GIGABYTE * progress),
			addedAt,
			completedAt: hasEnded ? addedAt + HOUR_MS / 2 : null,
			...fields,
		});
	}
}

export type FakeFile = { path: string; sizeBytes: number; downloadedBytes: number };

export function listFiles({ name, sizeBytes, downloadedBytes, manager }: FakeDownload): FakeFile[] {
	const sizesByName = {
		[`${name}.${manager ? "mkv" : "iso"}`]: Math.max(0, sizeBytes - 6_000),
		"README.txt": 5_000,
		SHA256SUMS: 1_000,
	};
	return Object.entries(sizesByName).map(([fileName, fileSizeBytes]) => ({
		path: `${name}/${fileName}`,
		sizeBytes: fileSizeBytes,
		downloadedBytes: Math.min(fileSizeBytes, downloadedBytes),
	}));
}

export function getSwarm({ state, downloadedBytes, name }: FakeDownload) {
	const ratio = state === "completed" ? 1 + name.length / 25 : 0.12;
	return {
		ratio,
		uploadedBytes: Math.round(downloadedBytes * ratio),
		seederCount: state === "downloading" ? 8 + (name.length % 30) : 0,
		leecherCount: state === "downloading" || state === "completed" ? 1 + (name.length % 7) : 0,
	};
}

export function toUnixSeconds(timeMs: number | null): number {
	return Math.floor((timeMs ?? 0) / 1000);
}

/** The name in a magnet link, URL, torrent file or NZB file. Null when `source` is none of them. */
export function readSourceName(source: string, fileName = ""): string | null {
	if (/^(magnet|https?):/.test(source)) {
		const url = new URL(source);
		return url.searchParams.get("dn") ?? (url.pathname.split("/").at(-1) || source.slice(-40));
	}
	if (source.includes("<nzb")) return fileName.replace(/\.nzb$/, "");
	const [, length, rest] = /^d.*?4:name(\d+):(.*)/s.exec(source) ?? [];
	return rest?.slice(0, Number(length)) ?? null;
}

/** Returns null when `client` already has a download with this name. */
export function addUserDownload(
	store: DownloadStore,
	client: FakeClientName,
	name: string,
	category = "",
): FakeDownload | null {
	if (store.list(client).some((download) => download.name === name)) return null;
	return store.add({ client, name, category, sizeBytes: 3 * GIGABYTE, speedBps: 1_500_000 });
}

/** Gives each download the next integer id when it is first seen. */
export function createNumericIds(firstId = 1): (download: FakeDownload) => number {
	const ids = new Map<FakeDownload, number>();
	return (download) => {
		if (!ids.has(download)) ids.set(download, firstId + ids.size);
		return ids.get(download) as number;
	};
}

export function pickFields(
	record: Record<string, unknown>,
	keys: string[],
): Record<string, unknown> {
	return Object.fromEntries(keys.filter((key) => key in record).map((key) => [key, record[key]]));
}

export function decodeBase64(content: unknown): string {
	return Buffer.from(String(content), "base64").toString("latin1");
}
