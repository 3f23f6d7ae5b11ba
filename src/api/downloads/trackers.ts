import type { Tracker } from "~/models/queue/download-detail";
import type { TorrentStatus, TrackerStatus } from "~/models/queue/download-torrent";
import { readMessage } from "./fields";

/** The protocol has no code for an unknown torrent, so this matches the texts of common trackers. */
const UNREGISTERED_PATTERN =
	/unregistered|(torrent|info_?hash).{0,20}(not (registered|found|exist|authorized)|deleted|removed)|not registered with|unknown torrent|\b(trumped|nuked|dupe)\b/i;
/** Some trackers repeat the passkey in their message. */
const PASSKEY_PATTERN = /\b[0-9a-z]{20,}\b/gi;

const STATUS_PRECEDENCE: TrackerStatus[] = ["working", "unregistered", "failing", "waiting"];

/** The state of a tracker whose last announce failed with `text`. */
export function readTrackerFailure(text: unknown): Pick<Tracker, "status" | "message"> {
	const message = readMessage(text)?.replace(PASSKEY_PATTERN, "…") ?? null;
	return { status: UNREGISTERED_PATTERN.test(message ?? "") ? "unregistered" : "failing", message };
}

/** A stopped torrent does not announce, so only `unregistered` remains true of its last result. */
export function summarizeTrackers(
	trackers: Pick<Tracker, "host" | "status" | "message">[],
	isRunning: boolean,
): Pick<TorrentStatus, "trackerHost" | "trackerStatus" | "trackerMessage"> {
	const status = STATUS_PRECEDENCE.find((candidate) =>
		trackers.some((tracker) => tracker.status === candidate),
	);
	const tracker = trackers.find((candidate) => candidate.status === status);
	const trackerStatus = status && (isRunning || status === "unregistered") ? status : "waiting";
	const hasFailed = trackerStatus === "failing" || trackerStatus === "unregistered";
	return {
		trackerHost: tracker?.host ?? null,
		trackerStatus,
		trackerMessage: hasFailed ? (tracker?.message ?? null) : null,
	};
}
