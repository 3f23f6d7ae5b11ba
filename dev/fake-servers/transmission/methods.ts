import type { SessionWire } from "~/api/transmission/wire-types";
import type { QueueMove } from "~/models/queue/download-detail";
import {
	createNumericIds,
	DOWNLOAD_DIRECTORY,
	FREE_BYTES,
	isTransferring,
	pickFields,
	TOTAL_BYTES,
} from "../download-records";
import { addUserDownload, decodeBase64, isBrokenLink, readSourceName } from "../download-sources";
import type { DownloadStore, FakeDownload } from "../download-store";
import { formatTorrent, UNWANTED_PRIORITY } from "./records";

type Fields = Record<string, unknown>;

/** Returns the response's `arguments`, or an error text. */
type Method = (parameters: Fields) => Fields | string;

const RECENT_WINDOW_MS = 60_000;
/** A reannounce is ignored for this long after the first announce. Later the tracker's interval of 1 s applies. */
const DEFAULT_MIN_ANNOUNCE_INTERVAL_MS = 120_000;
const FILE_PRIORITY_PARAMETERS = {
	"files-unwanted": UNWANTED_PRIORITY,
	"priority-low": -1,
	"priority-normal": 0,
	"priority-high": 1,
};

function applyLimits(torrent: FakeDownload, parameters: Fields): void {
	const {
		downloadLimited,
		downloadLimit,
		uploadLimited,
		uploadLimit,
		seedRatioMode,
		seedRatioLimit,
	} = parameters;
	if (downloadLimited !== undefined)
		torrent.downloadLimitBps = downloadLimited ? Number(downloadLimit) * 1000 : null;
	if (uploadLimited !== undefined)
		torrent.uploadLimitBps = uploadLimited ? Number(uploadLimit) * 1000 : null;
	torrent.ratioLimit =
		(["global", Number(seedRatioLimit), "unlimited"] as const)[Number(seedRatioMode)] ??
		torrent.ratioLimit;
}

/** The labels replace all previous ones. */
function applyLabels(torrent: FakeDownload, labels: string[]): void {
	if (!labels.includes(torrent.category)) torrent.category = "";
	torrent.tags = labels.filter((label) => label !== torrent.category);
}

export function createMethods(store: DownloadStore, version: string) {
	const release = Number.parseFloat(version);
	const settings: SessionWire = {
		version: `${version} (0a1b2c3d4e)`,
		"download-dir": DOWNLOAD_DIRECTORY,
		"speed-limit-down": 100,
		"speed-limit-down-enabled": false,
		"speed-limit-up": 100,
		"speed-limit-up-enabled": false,
		"alt-speed-down": 500,
		"alt-speed-up": 50,
		"alt-speed-enabled": false,
		units: { "speed-bytes": 1000 },
	};
	let getNumericId = createNumericIds();
	/** `signature` has the values whose change makes a torrent "recently active". Labels are not among them. */
	const activity = new Map<FakeDownload, { signature: string; changedAt: number }>();

	/** The time of each torrent's latest announce other than its first, which is at `addedAt`. */
	const announceTimes = new Map<FakeDownload, number>();

	function reannounce(torrent: FakeDownload): void {
		const announcedAt = announceTimes.get(torrent);
		const allowedAt = announcedAt
			? announcedAt + 1_000
			: torrent.addedAt + DEFAULT_MIN_ANNOUNCE_INTERVAL_MS;
		if (Date.now() < allowedAt) return;
		announceTimes.set(torrent, Date.now());
		store.reannounce(torrent);
	}

	function startTorrent(torrent: FakeDownload): void {
		if (!isTransferring(torrent)) announceTimes.set(torrent, Date.now());
		// A start clears the missing-files error without a verification once the files are back.
		if (store.hasAllFiles(torrent)) store.recheck(torrent);
		store.resume(torrent);
	}

	function listRecentlyActive(): { torrents: FakeDownload[]; removed: number[] } {
		const current = new Map(store.list("transmission").map((torrent, index) => [torrent, index]));
		for (const torrent of new Set([...activity.keys(), ...current.keys()])) {
			const { state, isSeeding, downloadedBytes } = torrent;
			const uploadSpeedBps = store.getCurrentUploadSpeed(torrent);
			const signature = `${current.get(torrent)} ${state} ${isSeeding} ${downloadedBytes} ${uploadSpeedBps}`;
			const previous = activity.get(torrent);
			if (previous?.signature === signature) continue;
			activity.set(torrent, { signature, changedAt: previous ? Date.now() : torrent.addedAt });
		}
		const recent = [...activity]
			.filter(([, { changedAt }]) => Date.now() - changedAt < RECENT_WINDOW_MS)
			.map(([torrent]) => torrent);
		return {
			torrents: recent.filter((torrent) => current.has(torrent)),
			removed: recent.filter((torrent) => !current.has(torrent)).map(getNumericId),
		};
	}

	/** An absent `ids` selects every torrent. */
	function selectTorrents(ids: unknown): FakeDownload[] {
		const torrents = store.list("transmission");
		if (ids === undefined) return torrents;
		const hashes = [ids].flat().map((id) => String(id).toLowerCase());
		return torrents.filter(({ id }) => hashes.includes(id));
	}

	function createCommand(execute: (torrent: FakeDownload, parameters: Fields) => void): Method {
		return (parameters) => {
			for (const torrent of selectTorrents(parameters.ids)) execute(torrent, parameters);
			return {};
		};
	}

	function createMove(move: QueueMove): Method {
		return ({ ids }) => {
			store.moveAll(selectTorrents(ids), move);
			return {};
		};
	}

	const methods: Record<string, Method> = {
		"session-get": ({ fields }) => (fields ? pickFields(settings, fields as string[]) : settings),
		"session-set": (parameters) => {
			Object.assign(settings, parameters);
			const normalLimit = settings["speed-limit-down-enabled"] ? settings["speed-limit-down"] : 0;
			const limit = settings["alt-speed-enabled"] ? settings["alt-speed-down"] : normalLimit;
			store.speedLimits.set("transmission", Number(limit) * 1000);
			return {};
		},
		"free-space": ({ path }) => ({
			path,
			"size-bytes": FREE_BYTES,
			...(!version.startsWith("3.") && { total_size: TOTAL_BYTES }),
		}),
		"torrent-get": ({ ids, fields }) => {
			const recent = listRecentlyActive();
			const isRecent = ids === "recently-active";
			const positions = new Map(
				store.list("transmission").map((torrent, index) => [torrent, index]),
			);
			const torrents = (isRecent ? recent.torrents : selectTorrents(ids)).map((torrent) => {
				const position = {
					id: getNumericId(torrent),
					queuePosition: positions.get(torrent) ?? 0,
					announcedAt: announceTimes.get(torrent) ?? torrent.addedAt,
				};
				return pickFields(formatTorrent(store, torrent, position, release), fields as string[]);
			});
			return { torrents, removed: isRecent ? recent.removed : undefined };
		},
		"torrent-add": ({ filename, metainfo, paused }) => {
			if (isBrokenLink(String(filename))) return "gotMetadataFromURL: http error 404: Not Found";
			const name = readSourceName(metainfo ? decodeBase64(metainfo) : String(filename));
			if (name === null) return "invalid or corrupt torrent file";
			const torrent = addUserDownload(store, "transmission", name, {
				source: String(filename),
				isPaused: paused === true,
			});
			if (!torrent) return { "torrent-duplicate": { name } };
			return { "torrent-added": { id: getNumericId(torrent), name, hashString: torrent.id } };
		},
		"torrent-set": createCommand((torrent, parameters) => {
			const { labels, bandwidthPriority, sequential_download: isSequential } = parameters;
			if (Array.isArray(labels)) applyLabels(torrent, labels);
			if (release >= 4.1 && typeof isSequential === "boolean") torrent.isSequential = isSequential;
			torrent.priority =
				(["low", "normal", "high"] as const)[Number(bandwidthPriority) + 1] ?? torrent.priority;
			applyLimits(torrent, parameters);
			if (parameters.seedRatioMode !== undefined) store.enforceShareLimits(torrent);
			for (const [name, priority] of Object.entries(FILE_PRIORITY_PARAMETERS)) {
				for (const index of (parameters[name] ?? []) as number[]) {
					torrent.filePriorities[index] = priority;
				}
			}
		}),
		"torrent-remove": createCommand((torrent, parameters) =>
			store.remove(torrent, parameters["delete-local-data"] === true),
		),
		"torrent-stop": createCommand((torrent) => store.pause(torrent)),
		"torrent-start": createCommand(startTorrent),
		"torrent-start-now": createCommand((torrent) => store.setForced(torrent, true)),
		"torrent-reannounce": createCommand(reannounce),
		"torrent-verify": createCommand((torrent) => store.recheck(torrent)),
		"torrent-set-location": createCommand((torrent, { location }) =>
			store.moveContent(torrent, { directory: String(location) }),
		),
		"torrent-rename-path": createCommand((torrent, { name }) => {
			torrent.name = String(name);
			store.moveContent(torrent, { contentName: torrent.name });
		}),
		"queue-move-top": createMove("top"),
		"queue-move-up": createMove("up"),
		"queue-move-down": createMove("down"),
		"queue-move-bottom": createMove("bottom"),
	};

	function reassignNumericIds(): void {
		getNumericId = createNumericIds();
		for (const torrent of store.list("transmission").reverse()) getNumericId(torrent);
		activity.clear();
	}

	return { methods, reassignNumericIds };
}
