type HeaderMap = Record<string, string>;

/**
 * A later header replaces an earlier one whose name differs only in case. Cookies are joined instead,
 * because a proxy and the service behind it can each need one.
 */
export function mergeHeaders(...headerMaps: (HeaderMap | undefined)[]): HeaderMap {
	const entries = new Map<string, [name: string, value: string]>();
	for (const [name, value] of headerMaps.flatMap((headers) => Object.entries(headers ?? {}))) {
		const key = name.toLowerCase();
		const earlierCookie = key === "cookie" && entries.get(key)?.[1];
		entries.set(key, [name, earlierCookie ? `${earlierCookie}; ${value}` : value]);
	}
	return Object.fromEntries(entries.values());
}
