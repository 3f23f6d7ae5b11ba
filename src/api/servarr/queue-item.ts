import type { DownloadState } from "~/models/queue/download";
import type { QueueItem, QueueProblem, TitleReference } from "~/models/queue/queue-item";
import {
	readEnum,
	readNumber,
	readObjects,
	readOptionalString,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import type { ManagerProfile } from "./manager-profile";
import type { QueueRowWire, StatusMessageWire } from "./queue-wire-types";
import { readProtocol, readQualityName } from "./release";

type RawRow = Unverified<QueueRowWire>;

const STATES: Record<string, DownloadState> = {
	downloading: "downloading",
	paused: "paused",
	completed: "completed",
	failed: "failed",
	warning: "warning",
	downloadClientUnavailable: "warning",
};
const DELAYED_STATUSES = ["delay", "downloadClientUnavailable", "fallback"];
const BLOCKED_IMPORT_STATES = ["importBlocked", "importFailed"];
const FAILED_STATES = ["failed", "failedPending", "downloadFailed", "downloadFailedPending"];
const TIME_SPAN_PATTERN = /^(?:(\d+)\.)?(\d+):(\d+):(\d+)/;

/** Parses `[d.]hh:mm:ss[.fffffff]` to seconds. Any other value gives 0. */
function readTimeSpan(value: unknown): number {
	const [, days = 0, hours = 0, minutes = 0, seconds = 0] =
		TIME_SPAN_PATTERN.exec(readString(value)) ?? [];
	return ((Number(days) * 24 + Number(hours)) * 60 + Number(minutes)) * 60 + Number(seconds);
}

function readProblemType(raw: RawRow): QueueProblem["type"] | null {
	const trackedState = readString(raw.trackedDownloadState);
	const hasWarning =
		raw.trackedDownloadStatus === "warning" || raw.trackedDownloadStatus === "error";
	if (raw.status === "failed" || FAILED_STATES.includes(trackedState)) return "failed";
	if (raw.status === "downloadClientUnavailable") return "client_unavailable";
	const isImportBlocked =
		BLOCKED_IMPORT_STATES.includes(trackedState) ||
		(trackedState === "importPending" && hasWarning);
	if (raw.status === "completed" && isImportBlocked) return "import_blocked";
	if (raw.status === "warning" && /stalled/i.test(readString(raw.errorMessage))) return "stalled";
	return raw.status === "warning" || hasWarning ? "warning" : null;
}

function readProblem(raw: RawRow): QueueProblem | null {
	const type = readProblemType(raw);
	if (!type) return null;
	// An entry's `title` is a file name when it has messages, and the message itself when it has none.
	const statusMessages = readObjects<StatusMessageWire>(raw.statusMessages).flatMap((entry) => {
		const messages = readStrings(entry.messages);
		return messages.length > 0 ? messages : [readString(entry.title)];
	});
	const messages = new Set([readString(raw.errorMessage), ...statusMessages]);
	return { type, messages: [...messages].filter((message) => message !== "") };
}

function readStage(raw: RawRow): QueueItem["stage"] {
	if (DELAYED_STATUSES.includes(readString(raw.status))) return "delayed";
	return raw.status === "completed" ? "importing" : "downloading";
}

function mapQueueRow(instanceId: string, raw: RawRow, title: TitleReference | null): QueueItem {
	const state = readEnum(raw.status, STATES, "queued");
	const sizeBytes = readNumber(raw.size);
	const remainingBytes = Math.min(sizeBytes, readNumber(raw.sizeleft));
	const remainingSeconds = state === "downloading" ? readTimeSpan(raw.timeleft) : 0;
	return {
		instanceId,
		id: String(readNumber(raw.id)),
		downloadId: readOptionalString(raw.downloadId),
		releaseName: readString(raw.title),
		title,
		parts: [],
		protocol: readProtocol(raw.protocol),
		clientLabel: readOptionalString(raw.downloadClient),
		quality: readQualityName(raw.quality),
		state,
		stage: readStage(raw),
		sizeBytes,
		downloadedBytes: sizeBytes - remainingBytes,
		speedBps: remainingSeconds > 0 ? Math.round(remainingBytes / remainingSeconds) : 0,
		problem: readProblem(raw),
		// Lidarr's refresh skips a download in this state.
		canRetryImport: raw.trackedDownloadState !== "importFailed",
		hasPostImportCategory: raw.downloadClientHasPostImportCategory === true,
	};
}

/** A pack has one row per part, each with the full size. One hash can be in two clients. */
export function groupQueueRows(
	instanceId: string,
	profile: ManagerProfile,
	rows: RawRow[],
	findTitle: (raw: RawRow) => TitleReference | null,
): QueueItem[] {
	const items = new Map<string, QueueItem>();
	for (const raw of rows) {
		const key = `${raw.downloadClient}/${raw.downloadId || raw.title || raw.id}`;
		const item = items.get(key) ?? mapQueueRow(instanceId, raw, findTitle(raw));
		items.set(key, item);
		const part = profile.records.readPart(raw);
		if (part) item.parts.push(part);
	}
	for (const { parts } of items.values()) {
		parts.sort(
			(first, second) =>
				(first.seasonNumber ?? 0) - (second.seasonNumber ?? 0) ||
				(first.episodeNumber ?? 0) - (second.episodeNumber ?? 0),
		);
	}
	return [...items.values()];
}
