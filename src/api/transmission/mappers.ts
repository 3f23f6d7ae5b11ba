import type { Download } from "~/models/queue/download";
import { DOWNLOAD_DEFAULTS } from "~/models/queue/download";
import type {
	DownloadDetail,
	DownloadFile,
	FilePriority,
	Tracker,
} from "~/models/queue/download-detail";
import {
	readHost,
	readMessage,
	readNonNegative,
	readUnixTime,
	type StateAndActivity,
	toPercent,
} from "../downloads/fields";
import {
	type JsonObject,
	readEnum,
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	readStrings,
} from "../http/decode";

export const LIST_FIELDS = [
	"id",
	"hashString",
	"name",
	"status",
	"error",
	"errorString",
	"isStalled",
	"percentDone",
	"metadataPercentComplete",
	"sizeWhenDone",
	"leftUntilDone",
	"rateDownload",
	"rateUpload",
	"labels",
	"queuePosition",
	"addedDate",
	"doneDate",
];

export const DETAIL_FIELDS = [
	"downloadDir",
	"uploadedEver",
	"uploadRatio",
	"peersSendingToUs",
	"peersGettingFromUs",
	"files",
	"fileStats",
	"trackerStats",
];

const STATUS = {
	stopped: 0,
	checkQueued: 1,
	checking: 2,
	queued: 3,
	downloading: 4,
	seedQueued: 5,
	seeding: 6,
};

const LOCAL_ERROR = 3;

const FILE_PRIORITIES: Record<string, FilePriority> = { "-1": "low", 1: "high" };

function readRunningState(torrent: JsonObject): StateAndActivity {
	// A torrent that still receives data works, whatever one of its trackers says.
	const hasProblem = readNumber(torrent.error) > 0 || torrent.isStalled === true;
	if (hasProblem && readNumber(torrent.rateDownload) === 0) return ["warning", "stalled"];
	const hasMetadata = (readNonNegative(torrent.metadataPercentComplete) ?? 1) >= 1;
	return ["downloading", hasMetadata ? null : "fetching_metadata"];
}

function readState(torrent: JsonObject): StateAndActivity {
	if (torrent.error === LOCAL_ERROR) return ["failed", null];
	switch (torrent.status) {
		case STATUS.stopped: {
			const isComplete = torrent.percentDone === 1 && readNumber(torrent.sizeWhenDone) > 0;
			return [isComplete ? "completed" : "paused", null];
		}
		case STATUS.checkQueued:
		case STATUS.checking:
			return ["queued", "checking"];
		case STATUS.queued:
			return ["queued", null];
		case STATUS.downloading:
			return readRunningState(torrent);
		case STATUS.seedQueued:
		case STATUS.seeding:
			return ["completed", "seeding"];
		default:
			return ["warning", null];
	}
}

export function mapTorrent(instanceId: string, torrent: JsonObject): Download {
	const hash = readString(torrent.hashString).toLowerCase();
	const [state, activity] = readState(torrent);
	const sizeBytes = readNumber(torrent.sizeWhenDone);
	return {
		...DOWNLOAD_DEFAULTS,
		instanceId,
		id: hash,
		joinKey: hash,
		protocol: "torrent",
		name: readString(torrent.name) || hash,
		state,
		activity,
		progress: sizeBytes > 0 ? toPercent(readNumber(torrent.percentDone), 1) : 0,
		sizeBytes,
		downloadedBytes: Math.max(0, sizeBytes - readNumber(torrent.leftUntilDone)),
		speedBps: state === "downloading" ? readNumber(torrent.rateDownload) : 0,
		uploadSpeedBps: torrent.status === STATUS.stopped ? 0 : readNumber(torrent.rateUpload),
		category: readStrings(torrent.labels)[0] ?? null,
		queuePosition: state === "completed" ? null : readNumber(torrent.queuePosition) + 1,
		addedAt: readUnixTime(torrent.addedDate),
		completedAt: readUnixTime(torrent.doneDate),
		errorMessage: readMessage(torrent.errorString),
		dataRemoval: "optional",
	};
}

function mapFiles(torrent: JsonObject): DownloadFile[] {
	const fileStats = readObjects(torrent.fileStats);
	return readObjects(torrent.files).map((file, index) => {
		const { wanted, priority } = readObject(fileStats[index]);
		const isSkipped = wanted === false || wanted === 0;
		return {
			index,
			path: readString(file.name),
			sizeBytes: readNumber(file.length),
			progress: toPercent(readNumber(file.bytesCompleted), readNumber(file.length)),
			priority: isSkipped ? "skip" : readEnum(priority, FILE_PRIORITIES, "normal"),
		};
	});
}

function mapTracker(tracker: JsonObject): Tracker[] {
	const host = readHost(tracker.announce);
	if (host === null) return [];
	const announcedStatus = tracker.lastAnnounceSucceeded ? "working" : "failing";
	const status = tracker.hasAnnounced ? announcedStatus : "waiting";
	const message = status === "failing" ? readMessage(tracker.lastAnnounceResult) : null;
	return [{ host, status, message, seederCount: readNonNegative(tracker.seederCount) }];
}

export function mapDetail(torrent: JsonObject): DownloadDetail {
	return {
		directory: readOptionalString(torrent.downloadDir),
		// Transmission starts a torrent ahead of its queue without recording that it did.
		isForced: null,
		files: mapFiles(torrent),
		swarm: {
			uploadedBytes: readNumber(torrent.uploadedEver),
			ratio: readNonNegative(torrent.uploadRatio) ?? 0,
			seederCount: readNumber(torrent.peersSendingToUs),
			leecherCount: readNumber(torrent.peersGettingFromUs),
			trackers: readObjects(torrent.trackerStats).flatMap(mapTracker),
			speedLimits: { downloadBps: null, uploadBps: null },
			isSequential: null,
			shareLimitAction: "stop",
		},
		articleHealth: null,
	};
}
