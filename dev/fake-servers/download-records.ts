import type { FakeDownload } from "./download-store";

export const FREE_BYTES = 1_840e9;
export const TOTAL_BYTES = 8_000e9;
export const DOWNLOAD_DIRECTORY = "/data/downloads";
export const CATEGORIES = ["audiobooks", "linux", "movies", "music", "tv"];
export const TRACKER_PASSKEY = "dev-tracker-passkey";
export const TRACKER_URLS = [
	`https://tracker.example.org/${TRACKER_PASSKEY}/announce`,
	"udp://open.example.net:6969/announce",
];

type FakeFile = { path: string; sizeBytes: number; downloadedBytes: number };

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
