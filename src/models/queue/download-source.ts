import { Gunzip } from "fflate";
import type { DownloadProtocol } from "~/models/library/release";

export type SourceFile = { type: "file"; name: string; bytes: Uint8Array<ArrayBuffer> };

/** Something that the user supplies for a client to download. */
export type DownloadSource = { type: "link"; url: string } | SourceFile;

export type AddOptions = { category: string | null; isPaused?: boolean };

export type AddOutcome = "added" | "added_without_category" | "duplicate";

/** An NZB of this size describes more than 150 GB. The limit also applies after decompression. */
export const MAX_SOURCE_FILE_BYTES = 32_000_000;

export type LinkRejection =
	"empty" | "not_a_link" | "invalid_magnet" | "magnet_needs_torrent_client";

export type FileRejection = "file_too_large" | "unknown_file";

type ParsedLinks = { ok: true; urls: string[] } | { ok: false; reason: LinkRejection };

type ParsedFile =
	| { ok: true; protocol: DownloadProtocol; source: SourceFile }
	| { ok: false; reason: FileRejection };

const INVISIBLE_CHARACTER_PATTERN = /[\u200B-\u200D\uFEFF]/g;
const INFO_HASH_PATTERN = /(?<=^|\s)[0-9a-f]{40}(?=[.,;]?(\s|$))/gi;
/** A URL in a link's query follows "=", so it does not start a link. */
const LINK_START_PATTERN = /(?<=^|[\s<>("'“‘«[:,;])(?=magnet:\?|https?:\/\/[^\s/?#])/i;
const MAGNET_TOPIC_PATTERN =
	/[?&]xt=urn(:|%3A)(btih(:|%3A)([0-9a-f]{40}|[a-z2-7]{32})|btmh(:|%3A)1220[0-9a-f]{64})(&|$)/i;
const CLOSING_BRACKETS: Record<string, string> = { ")": "(", "]": "[" };
/** Gzip expands at most about 1,000 times, so one chunk exceeds the size limit by at most 16 MB. */
const GZIP_CHUNK_BYTES = 16_384;

/** Removes the punctuation of a surrounding sentence. A bracket that the link itself opened stays. */
function trimPunctuation(link: string): string {
	const trimmed = link.replace(/[.,;:!?'’»]+$/, "");
	const openingBracket = CLOSING_BRACKETS[trimmed.slice(-1)];
	if (!openingBracket) return trimmed;
	const isBalanced =
		trimmed.split(openingBracket).length >= trimmed.split(trimmed.slice(-1)).length;
	return isBalanced ? trimmed : trimPunctuation(trimmed.slice(0, -1));
}

/** Whether `line` is the rest of `link`, which a mail program wrapped, and not text after it. */
function continuesLink(link: string, line: string): boolean {
	if (/\s/.test(link) || !/^\S+$/.test(line)) return false;
	const isIncompleteMagnet = /^magnet:/i.test(link) && !MAGNET_TOPIC_PATTERN.test(link);
	return isIncompleteMagnet || /[=&%/]/.test(line) || /[=&%/?]$/.test(link);
}

/**
 * `text` starts with a link. A space ends it, except in a magnet's display name: there it is kept when
 * further parameters follow, or when the link is not part of a sentence.
 */
function extractLink(text: string, isInSentence: boolean): string {
	const [unquoted = ""] = text.split(/[<>"“”]/);
	const [firstLine = "", ...nextLines] = unquoted.trim().split(/\s*[\r\n]\s*/);
	let line = firstLine;
	for (const nextLine of nextLines) {
		if (!continuesLink(line, nextLine)) break;
		line += nextLine;
	}
	const [firstWord = ""] = line.split(/\s/);
	const hasSpacedName = /[?&]dn=[^&]*$/.test(firstWord);
	if (hasSpacedName && !isInSentence) return line;
	const withParameters = hasSpacedName ? /^.*&\w+=\S*/.exec(line)?.[0] : undefined;
	return trimPunctuation(withParameters ?? firstWord);
}

function findLinks(text: string): string[] {
	const parts = text.split(LINK_START_PATTERN);
	return parts.flatMap((part, index) => {
		if (!/^(magnet:\?|https?:\/\/[^\s/?#])/i.test(part)) return [];
		const isInSentence = /[^\s<"“][^\S\r\n]*$/.test(parts[index - 1]?.slice(-200) ?? "");
		return extractLink(part, isInSentence)
			.replace(/^[a-z]+:/i, (scheme) => scheme.toLowerCase())
			.replace(/\s/g, "%20");
	});
}

/** Finds each magnet link, bare info hash and HTTP address in text from a page or a message. */
export function parseDownloadLinks(input: string, protocol: DownloadProtocol): ParsedLinks {
	const text = input.replace(INVISIBLE_CHARACTER_PATTERN, "").replaceAll("&amp;", "&").trim();
	if (text === "") return { ok: false, reason: "empty" };
	const withMagnets = text.replace(INFO_HASH_PATTERN, (hash, _end, offset: number) => {
		const isWrappedTopic = /btih:\s*$/i.test(text.slice(Math.max(0, offset - 10), offset));
		return isWrappedTopic ? hash : `magnet:?xt=urn:btih:${hash}`;
	});
	const urls = [...new Set(findLinks(withMagnets))];
	if (urls.length === 0) return { ok: false, reason: "not_a_link" };
	const magnets = urls.filter((url) => url.startsWith("magnet:"));
	if (magnets.length > 0 && protocol !== "torrent") {
		return { ok: false, reason: "magnet_needs_torrent_client" };
	}
	const isValid = magnets.every((magnet) => MAGNET_TOPIC_PATTERN.test(magnet));
	return isValid ? { ok: true, urls } : { ok: false, reason: "invalid_magnet" };
}

/** Reads the content, because pickers report unreliable names and media types. */
function detectFileProtocol(bytes: Uint8Array): DownloadProtocol | null {
	const header = String.fromCharCode(...bytes.subarray(0, 2048));
	if (/^d\d+:/.test(header)) return "torrent";
	return /<nzb[\s>]/i.test(header) ? "usenet" : null;
}

function decompressGzip(bytes: Uint8Array): Uint8Array<ArrayBuffer> | FileRejection {
	const chunks: Uint8Array[] = [];
	let sizeBytes = 0;
	const stream = new Gunzip((chunk) => {
		chunks.push(chunk);
		sizeBytes += chunk.length;
	});
	try {
		for (let start = 0; start < bytes.length; start += GZIP_CHUNK_BYTES) {
			const end = start + GZIP_CHUNK_BYTES;
			stream.push(bytes.subarray(start, end), end >= bytes.length);
			if (sizeBytes > MAX_SOURCE_FILE_BYTES) return "file_too_large";
		}
	} catch {
		return "unknown_file";
	}
	const content = new Uint8Array(sizeBytes);
	let offset = 0;
	for (const chunk of chunks) {
		content.set(chunk, offset);
		offset += chunk.length;
	}
	return content;
}

/** Accepts a torrent or NZB file, also one that is compressed with gzip. */
export function readSourceFile(name: string, bytes: Uint8Array<ArrayBuffer>): ParsedFile {
	const isGzip = bytes[0] === 0x1f && bytes[1] === 0x8b;
	const content = isGzip ? decompressGzip(bytes) : bytes;
	if (typeof content === "string") return { ok: false, reason: content };
	const protocol = detectFileProtocol(content);
	if (protocol === null) return { ok: false, reason: "unknown_file" };
	const source = { type: "file", name: name.replace(/\.gz$/i, ""), bytes: content } as const;
	return { ok: true, protocol, source };
}
