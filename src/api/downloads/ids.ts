import { ServiceError } from "../http/service-error";

export const TORRENT_HASH_PATTERN = /^([0-9a-f]{40}|[0-9a-f]{64})$/i;

/** Throws unless `id` names exactly one download: clients read values such as "all" as selectors. */
export function assertValidId(id: string, idPattern: RegExp): void {
	if (typeof id !== "string" || !idPattern.test(id)) throw new ServiceError("not_found");
}

/** Throws unless each of `ids` is a hash. Returns them in lower case, the form of `Download.id`. */
export function toHashes(ids: string[]): string[] {
	for (const id of ids) assertValidId(id, TORRENT_HASH_PATTERN);
	return ids.map((id) => id.toLowerCase());
}

/**
 * Every command on downloads goes through this function. Transmission and Deluge apply a command
 * with an absent or empty list to all torrents, so `sendCommand` is not called for one.
 */
export async function runForIds(
	ids: string[] | undefined,
	idPattern: RegExp,
	sendCommand: (ids: string[]) => Promise<unknown>,
): Promise<void> {
	if (!ids || ids.length === 0) return;
	for (const id of ids) assertValidId(id, idPattern);
	await sendCommand(ids);
}
