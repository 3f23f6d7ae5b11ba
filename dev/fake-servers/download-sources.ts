import type { DownloadStore, FakeClientName, FakeDownload } from "./download-store";

export function decodeBase64(content: unknown): string {
	return Buffer.from(String(content), "base64").toString("latin1");
}

/** The fakes fetch no link. One whose path contains "/404" simulates an address that answers 404. */
export function isBrokenLink(source: string): boolean {
	return /^https?:.*\/404/.test(source);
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

type AddOptions = { category?: string; isPaused?: boolean; source?: string };

/** Returns null when `client` already has a download with this name. */
export function addUserDownload(
	store: DownloadStore,
	client: FakeClientName,
	name: string,
	{ category = "", isPaused = false, source = "" }: AddOptions = {},
): FakeDownload | null {
	if (store.list(client).some((download) => download.name === name)) return null;
	const state = isPaused ? "paused" : "downloading";
	// No peer exists for a magnet link without a tracker, so its metadata never arrives.
	const hasMetadata = !source.startsWith("magnet:") || source.includes("&tr=");
	return store.add({
		client,
		name,
		category,
		state,
		hasMetadata,
		sizeBytes: 3e9,
		speedBps: 1_500_000,
	});
}

/** Adds a Usenet job that fails before it downloads anything. */
export function addRejectedJob(
	store: DownloadStore,
	fields: Pick<FakeDownload, "client" | "name" | "problem"> & Partial<FakeDownload>,
): FakeDownload {
	const id = `rejected_${store.list().length}_${store.removals.length}`;
	return store.add({
		id,
		state: "failed",
		sizeBytes: 0,
		hasMetadata: false,
		completedAt: Date.now(),
		...fields,
	});
}
