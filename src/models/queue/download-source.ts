import type { DownloadProtocol } from "~/models/library/release";

/** Something that the user supplies for a client to download. */
export type DownloadSource =
	{ type: "link"; url: string } | { type: "file"; name: string; bytes: Uint8Array<ArrayBuffer> };

export type AddOptions = { category: string | null; isPaused?: boolean };

export type AddOutcome = "added" | "added_without_category" | "duplicate";

/** An NZB of this size describes more than 150 GB. */
export const MAX_SOURCE_FILE_BYTES = 32_000_000;

export type LinkRejection =
	"empty" | "several_links" | "not_a_link" | "invalid_magnet" | "magnet_needs_torrent_client";

type ParsedLink = { ok: true; url: string } | { ok: false; reason: LinkRejection };

const INFO_HASH_PATTERN = /^[0-9a-f]{40}$/i;
const MAGNET_TOPIC_PATTERN =
	/[?&]xt=urn(:|%3A)(btih(:|%3A)([0-9a-f]{40}|[a-z2-7]{32})|btmh(:|%3A)1220[0-9a-f]{64})(&|$)/i;

/** Accepts a magnet link, a bare info hash or an HTTP address, as pasted from a page or a message. */
export function parseDownloadLink(input: string, protocol: DownloadProtocol): ParsedLink {
	const text = input
		.replace(/[\u200B-\u200D\uFEFF]/g, "")
		.trim()
		.replace(/^[<"'“](.*)[>"'”]$/s, "$1");
	if (text === "") return { ok: false, reason: "empty" };
	if (/\s(magnet:|https?:\/\/)/i.test(text) && /^(magnet|https?):/i.test(text)) {
		return { ok: false, reason: "several_links" };
	}
	const url = (INFO_HASH_PATTERN.test(text) ? `magnet:?xt=urn:btih:${text}` : text)
		.replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase())
		.replace(/\s*[\r\n]\s*/g, "")
		.replaceAll("&amp;", "&")
		.replace(/\s/g, "%20");
	if (/^https?:\/\/[^/?#]+/.test(url)) return { ok: true, url };
	if (!url.startsWith("magnet:")) return { ok: false, reason: "not_a_link" };
	if (protocol !== "torrent") return { ok: false, reason: "magnet_needs_torrent_client" };
	return MAGNET_TOPIC_PATTERN.test(url)
		? { ok: true, url }
		: { ok: false, reason: "invalid_magnet" };
}

/** Reads the content, because pickers report unreliable names and media types. */
export function detectFileProtocol(bytes: Uint8Array): DownloadProtocol | null {
	const header = String.fromCharCode(...bytes.subarray(0, 2048));
	if (/^d\d+:/.test(header)) return "torrent";
	return /<nzb[\s>]/i.test(header) ? "usenet" : null;
}
