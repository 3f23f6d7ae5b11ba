import {
	createNumericIds,
	DOWNLOAD_DIRECTORY,
	FREE_BYTES,
	pickFields,
	TOTAL_BYTES,
} from "../download-records";
import { addUserDownload, decodeBase64, readSourceName } from "../download-sources";
import type { DownloadStore, FakeDownload } from "../download-store";
import { formatTorrent, UNWANTED_PRIORITY } from "./records";

type Fields = Record<string, unknown>;

/** Returns the response's `arguments`, or an error text. */
type Method = (parameters: Fields) => Fields | string;

const RECENT_WINDOW_MS = 60_000;
const FILE_PRIORITY_PARAMETERS = {
	"files-unwanted": UNWANTED_PRIORITY,
	"priority-low": -1,
	"priority-normal": 0,
	"priority-high": 1,
};

export function createMethods(store: DownloadStore, version: string) {
	const settings: Fields = {
		version: `${version} (0a1b2c3d4e)`,
		"download-dir": DOWNLOAD_DIRECTORY,
		"speed-limit-down": 100,
		"speed-limit-down-enabled": false,
		"alt-speed-down": 500,
		"alt-speed-enabled": false,
		units: { "speed-bytes": 1000 },
	};
	let getNumericId = createNumericIds();
	/** A label change is not activity, as in the real daemon. */
	const activity = new Map<FakeDownload, { signature: string; changedAt: number }>();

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
				const position = { id: getNumericId(torrent), queuePosition: positions.get(torrent) ?? 0 };
				return pickFields(formatTorrent(store, torrent, position), fields as string[]);
			});
			return { torrents, removed: isRecent ? recent.removed : undefined };
		},
		"torrent-add": ({ filename, metainfo }) => {
			const name = readSourceName(metainfo ? decodeBase64(metainfo) : String(filename));
			if (name === null) return "invalid or corrupt torrent file";
			const torrent = addUserDownload(store, "transmission", name);
			if (!torrent) return { "torrent-duplicate": { name } };
			return { "torrent-added": { id: getNumericId(torrent), name, hashString: torrent.id } };
		},
		"torrent-set": createCommand((torrent, parameters) => {
			if (Array.isArray(parameters.labels)) torrent.category = parameters.labels[0] ?? "";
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
		"torrent-start": createCommand((torrent) => store.resume(torrent)),
		"torrent-start-now": createCommand((torrent) => store.setForced(torrent, true)),
		"torrent-reannounce": createCommand((torrent) => store.reannounce(torrent)),
		"torrent-verify": createCommand(() => {}),
		"queue-move-top": createCommand((torrent) => store.move(torrent, "top")),
		"queue-move-up": createCommand((torrent) => store.move(torrent, "up")),
		"queue-move-down": createCommand((torrent) => store.move(torrent, "down")),
		"queue-move-bottom": createCommand((torrent) => store.move(torrent, "bottom")),
	};

	function reassignNumericIds(): void {
		getNumericId = createNumericIds();
		for (const torrent of store.list("transmission").reverse()) getNumericId(torrent);
		activity.clear();
	}

	return { methods, reassignNumericIds };
}
