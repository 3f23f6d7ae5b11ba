import type { Download, DownloadActivity, DownloadState } from "~/models/queue/download";
import { readNumber, readOptionalNumber, readString } from "../http/decode";

export type StateAndActivity = [state: DownloadState, activity: DownloadActivity | null];

/** The number of history entries that a Usenet client's list includes. */
export const HISTORY_LIMIT = 100;

export const KIBIBYTE = 1024;

const MAX_UNIX_SECONDS = 2 ** 32 - 2;
const URL_PATTERN = /\b[a-z][a-z0-9]{1,9}:\/\/(?:[^\s/?#]*@)?(\[[^\]\s]*\]|[^\s/?#:]+)[^\s"'<>]*/gi;

/** Reduces each URL to its host: announce and NZB URLs contain passkeys and API keys. */
export function redactUrls(text: string): string {
	return text.includes("://") ? text.replace(URL_PATTERN, "$1") : text;
}

/** Returns the client's own text without URLs, or null when it is empty. */
export function readMessage(value: unknown): string | null {
	return redactUrls(readString(value).trim()) || null;
}

/** Returns the host of an announce URL, or null when `value` is not a URL. */
export function readHost(value: unknown): string | null {
	const [match] = readString(value).matchAll(URL_PATTERN);
	return match?.[1]?.toLowerCase() ?? null;
}

/** Clients send 0, -1 or an unsigned -1 for "never". */
export function readUnixTime(value: unknown): string | null {
	const seconds = readNumber(value);
	return seconds > 0 && seconds <= MAX_UNIX_SECONDS ? new Date(seconds * 1000).toISOString() : null;
}

/** Clients send a negative number for "unknown". */
export function readNonNegative(value: unknown): number | null {
	const parsed = readOptionalNumber(value);
	return parsed !== null && parsed >= 0 ? parsed : null;
}

/** Converts a POSIX or Windows path to the form of `Download.contentPath`. Null when it is empty. */
export function normalizePath(value: unknown): string | null {
	const path = readString(value);
	const withSlashes = path.startsWith("/") ? path : path.replaceAll("\\", "/");
	return withSlashes.replace(/(.)\/{2,}/g, "$1/").replace(/(.)\/$/, "$1") || null;
}

/** Null when `directory` or `relativePath` is empty. */
export function joinPath(directory: unknown, relativePath: unknown): string | null {
	const parts = [readString(directory), readString(relativePath)];
	return parts.includes("") ? null : normalizePath(parts.join("/"));
}

/** A torrent's info hash is its id, its key for joining a manager's queue, and its name until it has one. */
export function readTorrentIdentity(
	hash: string,
	name: unknown,
): Pick<Download, "id" | "joinKey" | "protocol" | "name"> {
	return { id: hash, joinKey: hash, protocol: "torrent", name: readString(name) || hash };
}

/** See `TorrentStatus.seedTimeSeconds`. */
export function readSeedTime(seconds: unknown): number {
	return Math.floor((readNonNegative(seconds) ?? 0) / 60) * 60;
}

/** For a limit in units of `bytesPerUnit` per second, where 0 or a negative value is unlimited. */
export function readSpeedLimit(value: unknown, bytesPerUnit = 1): number | null {
	const limit = readNumber(value);
	return limit > 0 ? Math.round(limit * bytesPerUnit) : null;
}

export function toPercent(part: number, total: number): number {
	return total > 0 ? Math.min(100, Math.max(0, (part / total) * 100)) : 0;
}

/** Rounds to at least 1, because 0 means unlimited or blocks the transfer, depending on the client. */
export function toLimitUnits(limitBps: number, bytesPerUnit: number): number {
	return Math.max(1, Math.round(limitBps / bytesPerUnit));
}

/** The key of `mapping` whose value is `value`. */
export function findKey<Key extends string>(
	mapping: Partial<Record<Key, number>>,
	value: unknown,
): Key | undefined {
	return (Object.keys(mapping) as Key[]).find((key) => mapping[key] === value);
}
