import type { BasicAuth } from "./instance";

export const MAX_URL_LENGTH = 2000;

type BaseUrlError = "empty" | "too_long" | "missing_scheme" | "invalid";

type ParsedBaseUrl =
	| { ok: true; baseUrl: string; isLocal: boolean; basicAuth?: BasicAuth }
	| { ok: false; reason: BaseUrlError };

/** Zero-width and direction marks, which arrive with text copied from chats and web pages. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Pasting an address after a typed scheme repeats the scheme. */
const REPEATED_SCHEME_PATTERN = /^(https?:\/\/)+(?=https?:\/\/)/i;
const HOSTNAME_PATTERN = /^(\[[\da-f:.]+\]|[\p{L}\d_-]+(\.[\p{L}\d_-]+)*\.?)$/u;

const LOOPBACK_PATTERN = /^(127(\.\d+){3}|\[::1\]|(.+\.)?localhost)$/;
const PRIVATE_IPV4_PATTERN = /^(10\.\d+|192\.168|172\.(1[6-9]|2\d|3[01])|169\.254)\.\d+\.\d+$/;
const PRIVATE_IPV6_PATTERN = /^\[(f[cd][\da-f]{2}|fe[89ab][\da-f]):/;
const LAN_NAME_PATTERN = /^[^.:]+$|\.(local|localdomain|lan|home|home\.arpa|internal)$/;
const TAILSCALE_PATTERN =
	/^100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$|^\[fd7a:115c:a1e0:|\.ts\.net$/;

export function isLoopbackHost(hostname: string): boolean {
	return LOOPBACK_PATTERN.test(hostname);
}

/** A link-local address in a server's settings belongs to that server's own link, not to this device's. */
export function isLinkLocalHost(hostname: string): boolean {
	return /^(169\.254\.\d+\.\d+$|\[fe[89ab][\da-f]:)/.test(hostname);
}

export function isPrivateIpv4(hostname: string): boolean {
	return PRIVATE_IPV4_PATTERN.test(hostname);
}

/** Whether `hostname` can belong to a different device on each network. */
export function isLanHost(hostname: string): boolean {
	const name = hostname.replace(/\.$/, "");
	if (TAILSCALE_PATTERN.test(name)) return false;
	return [LOOPBACK_PATTERN, PRIVATE_IPV4_PATTERN, PRIVATE_IPV6_PATTERN, LAN_NAME_PATTERN].some(
		(pattern) => pattern.test(name),
	);
}

/** Removes what pasting adds around and inside a value. */
export function cleanPastedText(text: string): string {
	return text.replace(INVISIBLE_PATTERN, "").trim();
}

function cleanAddress(input: string): string {
	return cleanPastedText(input)
		.replace(/^[<"'“‘`](.*)[>"'”’`]$/, "$1")
		.replace(REPEATED_SCHEME_PATTERN, "");
}

/** A "%" that starts no escape sequence is literal. */
function decodeUserInfo(text: string): string {
	try {
		return decodeURIComponent(text);
	} catch {
		return text;
	}
}

/** Returns null when `text` is not a URL, absolute or relative to `base`. */
export function tryParseUrl(text: string, base?: string): URL | null {
	try {
		return new URL(text, base);
	} catch {
		return null;
	}
}

/** Normalizes a typed or pasted address. `baseUrl` has no credentials, query, fragment or trailing slash. */
export function parseBaseUrl(input: string): ParsedBaseUrl {
	if (input.length > MAX_URL_LENGTH) return { ok: false, reason: "too_long" };
	const text = cleanAddress(input);
	if (text === "") return { ok: false, reason: "empty" };
	if (!/^https?:\/\//i.test(text)) return { ok: false, reason: "missing_scheme" };

	// The URL parser would silently join two pasted lines.
	const url = /[\r\n\t]/.test(text) ? null : tryParseUrl(text);
	if (!url || !HOSTNAME_PATTERN.test(url.hostname) || url.port === "0")
		return { ok: false, reason: "invalid" };

	const path = url.pathname.replace(/\/+/g, "/").replace(/\/$/, "");
	const basicAuth = {
		username: decodeUserInfo(url.username),
		password: decodeUserInfo(url.password),
	};
	return {
		ok: true,
		baseUrl: `${url.protocol}//${url.host.toLowerCase()}${path}`,
		isLocal: isLanHost(url.hostname) || TAILSCALE_PATTERN.test(url.hostname),
		...((url.username || url.password) && { basicAuth }),
	};
}

/** Returns `input` with `scheme` in place of an absent or mistyped one, or null when that is no address. */
export function addScheme(input: string, scheme: "http" | "https"): string | null {
	const remainder = cleanAddress(input).replace(/^(https?[:;]?\/+|https?:|\/\/)/i, "");
	const address = `${scheme}://${remainder}`;
	return !remainder.includes("://") && parseBaseUrl(address).ok ? address : null;
}

/** Whether requests to `input` cross the internet unencrypted. */
export function isPublicPlainHttp(input: string): boolean {
	const parsed = parseBaseUrl(input);
	return parsed.ok && !parsed.isLocal && parsed.baseUrl.startsWith("http:");
}

/** Returns the host of a typed host or address, or null when `input` is neither. */
export function parseHostname(input: string): string | null {
	const parsed = parseBaseUrl(addScheme(input, "http") ?? "");
	return parsed.ok ? new URL(parsed.baseUrl).hostname : null;
}

/** For display, where the host and the path are what tells addresses apart. */
export function removeScheme(address: string): string {
	return address.replace(/^https?:\/\//, "");
}
