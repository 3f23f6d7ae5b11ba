import { sha256 } from "@noble/hashes/sha2";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils";
import type { EventKind, RelayKey } from "./instance-event";

/** The same UUID as `create_event_id` in server/cuestack/relay/events.py returns. */
export function createEventId(accountUid: string, values: RelayKey["values"]): string {
	const digest = bytesToHex(sha256(utf8ToBytes([accountUid, ...values].join("\n"))));
	return digest.slice(0, 32).replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

/** It is not scoped, because a download client and its manager know a download by the same id. */
export function createDownloadKey(kind: EventKind, downloadId: string): RelayKey {
	return { values: [kind, downloadId.toLowerCase()], isScoped: false };
}

export function createSharedKey(kind: EventKind, idOrName: string): string {
	return `${kind}:${idOrName.toLowerCase()}`;
}
