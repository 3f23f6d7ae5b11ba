import { tryParseUrl } from "~/models/instances/base-url";
import { type ProbeOptions, sendProbe } from "./probe";

const PROBE_PATH = "/ping";
const MAX_REDIRECT_COUNT = 4;
const LOGIN_LOCATION_PATTERN = /log-?[io]n|sign[-_]?in|auth|sso|[?&](rd|redirect\w*|returnUrl)=/i;

/** Whether the `Location` header of a response from `address` leads to a login page. */
export function isLoginRedirect(location: string | null | undefined, address: string): boolean {
	const target = location ? tryParseUrl(location, address) : null;
	// A redirect that keeps an API path is a moved address, even when that path is a login route.
	if (!target || target.pathname.includes("/api/")) return false;
	return LOGIN_LOCATION_PATTERN.test(target.pathname + target.search);
}

/** A redirect to HTTPS or to a URL base keeps the request's path. One to a login page does not. */
async function findRedirectTarget(baseUrl: string, options: ProbeOptions): Promise<URL | null> {
	const response = await sendProbe(baseUrl, PROBE_PATH, options).catch(() => null);
	const location = response?.getHeader("location");
	const target = location ? tryParseUrl(location, baseUrl) : null;
	return target?.pathname.endsWith(PROBE_PATH) && /^https?:$/.test(target.protocol) ? target : null;
}

/** Returns the base URL after the redirects whose target `isAllowed`, or `baseUrl` when they do not end. */
export async function followRedirects(
	baseUrl: string,
	options: ProbeOptions,
	isAllowed: (target: URL) => boolean,
): Promise<string> {
	let currentUrl = baseUrl;
	for (let count = 0; count <= MAX_REDIRECT_COUNT; count += 1) {
		const target = await findRedirectTarget(currentUrl, options);
		if (!target || !isAllowed(target)) return currentUrl;
		currentUrl = target.origin + target.pathname.slice(0, -PROBE_PATH.length);
	}
	return baseUrl;
}
