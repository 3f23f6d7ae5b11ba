import {
	decode as decodeBase64,
	encodeURI as encodeBase64Url,
	isValid as isBase64,
} from "js-base64";
import { parseLookupTerm } from "./library/search-term";

/** What a link from another app asks for. */
export type IncomingLink =
	{ type: "magnet"; url: string } | { type: "file"; uri: string } | { type: "title"; url: string };

/** Null for anything else, which includes the app's own `cuestack://` links. */
function parseIncomingLink(text: string): IncomingLink | null {
	const url = text.trim();
	if (/^magnet:/i.test(url)) return { type: "magnet", url };
	if (/^(file|content):\/\//i.test(url)) return { type: "file", uri: url };
	const isTitleLink = /^https?:/i.test(url) && parseLookupTerm(url).kinds !== null;
	return isTitleLink ? { type: "title", url } : null;
}

/**
 * The route for a URL that the system hands to the app. The parameter is Base64, because expo-router
 * decodes percent escapes twice, which would change a magnet link's name and trackers.
 */
export function getRouteForSystemUrl(url: string): string {
	return parseIncomingLink(url) ? `/open?link=${encodeBase64Url(url)}` : url;
}

/** The inverse of `getRouteForSystemUrl`, for its `link` parameter. */
export function readLinkParameter(parameter: string): IncomingLink | null {
	return isBase64(parameter) && parameter.length % 4 !== 1
		? parseIncomingLink(decodeBase64(parameter))
		: null;
}
