import type { DownloadStore, FakeClientName, FakeDownload } from "./download-store";

export function decodeBase64(content: unknown): string {
	return Buffer.from(String(content), "base64").toString("latin1");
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
	return store.add({ client, name, category, sizeBytes: 3e9, speedBps: 1_500_000 });
}
