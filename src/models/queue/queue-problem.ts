import { MINUTE_MS } from "~/models/duration";
import { type Download, type DownloadProblemCode, isHistoryEntry } from "./download";
import type { QueueItem, QueueProblem } from "./queue-item";

const METADATA_TIMEOUT_MS = 30 * MINUTE_MS;

/** The causes that have fixes of their own. Any other `problemCode` only explains a failure. */
const PROBLEM_TYPES: Partial<Record<DownloadProblemCode, QueueProblem["type"]>> = {
	missing_files: "missing_files",
	encrypted: "encrypted",
	unwanted_extension: "unwanted_extension",
	duplicate: "duplicate",
};

/** `now` is in milliseconds since the epoch. */
export function isMetadataOverdue({ activity, addedAt }: Download, now: number): boolean {
	return activity === "fetching_metadata" && now - Date.parse(addedAt ?? "") >= METADATA_TIMEOUT_MS;
}

function getClientProblemType(download: Download, now: number): QueueProblem["type"] | null {
	const { state, activity, problemCode, torrent } = download;
	if (isHistoryEntry(download) && state !== "failed") return null;
	const specificType = problemCode && PROBLEM_TYPES[problemCode];
	if (specificType && state !== "downloading" && state !== "queued") return specificType;
	if (state === "failed") return "failed";
	if (torrent?.trackerStatus === "unregistered") return "unregistered";
	if (isMetadataOverdue(download, now)) return "no_metadata";
	if (activity === "stalled") return "stalled";
	return state === "warning" ? "warning" : null;
}

/** The manager's snapshot is up to a minute old, so its problem counts only once the transfer has ended. */
export function getDownloadProblem(
	download: Download,
	item: QueueItem | null,
	now: number,
): QueueProblem | null {
	const hasEnded = download.state === "completed" || isHistoryEntry(download);
	const managerProblem = (hasEnded && item?.problem?.type !== "stalled" && item?.problem) || null;
	const type = getClientProblemType(download, now);
	// A stuck import can still be fixed after the tracker has dropped the torrent.
	if (!type || (type === "unregistered" && managerProblem)) return managerProblem;
	const message =
		type === "unregistered" ? download.torrent?.trackerMessage : download.errorMessage;
	return { type, messages: message ? [message] : [] };
}
