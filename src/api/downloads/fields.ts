import type { DownloadActivity, DownloadState } from "~/models/queue/download";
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
	return match?.[1] ?? null;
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
