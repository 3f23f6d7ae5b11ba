import type { ConfigWire, OverviewWire, TorrentWire } from "~/api/deluge/wire-types";
import type { QueueMove } from "~/models/queue/download-detail";
import { CATEGORIES, DOWNLOAD_DIRECTORY, FREE_BYTES, pickFields } from "../download-records";
import { addUserDownload, decodeBase64, isBrokenLink, readSourceName } from "../download-sources";
import type { DownloadStore, FakeDownload } from "../download-store";
import { formatTorrents, STATES } from "./records";

/** The caller passes the request's positional `params` unchecked. */
export type Method = (...params: never[]) => unknown;

type Filter = { id?: string[]; state?: string | string[] };
type TorrentOptions = Partial<TorrentWire> & { auto_managed?: boolean };
type AddOptions = { add_paused?: boolean };

function parseSpeedLimit(limitKibibytes: number): number | null {
	return limitKibibytes > 0 ? limitKibibytes * 1024 : null;
}

export function createDaemon(store: DownloadStore, version: string) {
	const labels = new Set(CATEGORIES);
	const config: ConfigWire = {
		download_location: DOWNLOAD_DIRECTORY,
		max_download_speed: -1,
		max_upload_speed: -1,
		stop_seed_at_ratio: false,
		stop_seed_ratio: 2,
	};

	function applyOptions(torrent: FakeDownload, options: TorrentOptions): void {
		const {
			auto_managed,
			max_download_speed,
			max_upload_speed,
			stop_at_ratio,
			stop_ratio = 2,
		} = options;
		if (auto_managed !== undefined) torrent.isForced = !auto_managed;
		if (max_download_speed !== undefined)
			torrent.downloadLimitBps = parseSpeedLimit(max_download_speed);
		if (max_upload_speed !== undefined) torrent.uploadLimitBps = parseSpeedLimit(max_upload_speed);
		torrent.isSequential = options.sequential_download ?? torrent.isSequential;
		Object.assign(torrent.filePriorities, options.file_priorities);
		if (stop_at_ratio === undefined) return;
		torrent.ratioLimit = stop_at_ratio ? stop_ratio : "unlimited";
		store.enforceShareLimits(torrent);
	}

	function resumeTorrent(torrent: FakeDownload): void {
		store.resume(torrent);
		if (torrent.isForced) store.setForced(torrent, true);
	}

	function createMove(move: QueueMove): Method {
		return (hashes: string[]) =>
			store.moveAll(
				store.list("deluge").filter(({ id }) => hashes.includes(id)),
				move,
			);
	}

	function getTorrent(hash: string): FakeDownload {
		const torrent = store.list("deluge").find(({ id }) => id === hash);
		if (!torrent) throw new Error(`torrent_id ${hash} not in session.`);
		return torrent;
	}

	function createCommand(execute: (torrent: FakeDownload) => void): Method {
		return (hashes: string[]) => {
			// An empty list selects every torrent.
			const torrents = hashes.length > 0 ? hashes.map(getTorrent) : store.list("deluge");
			for (const torrent of torrents) execute(torrent);
		};
	}

	function getTorrentsStatus({ id, state }: Filter, keys: string[]) {
		const torrents = formatTorrents(store).filter((torrent) => {
			const isActive = torrent.download_payload_rate + torrent.upload_payload_rate > 0;
			const hasState = state === "Active" ? isActive : !state || state.includes(torrent.state);
			return hasState && (!id || id.includes(torrent.hash));
		});
		return Object.fromEntries(torrents.map((torrent) => [torrent.hash, pickFields(torrent, keys)]));
	}

	function addTorrent(source: string, options: AddOptions): string {
		if (isBrokenLink(source)) throw new Error("404 Not Found");
		const name = readSourceName(source);
		if (name === null) throw new Error("Unable to add torrent, decoding filedump failed");
		const torrent = addUserDownload(store, "deluge", name, {
			source,
			isPaused: options.add_paused,
		});
		if (!torrent) throw new Error("Torrent already in session");
		return torrent.id;
	}

	function getOverview(keys: string[], filter: Filter): OverviewWire {
		const states = formatTorrents(store).map(({ state }) => state);
		const counts = STATES.map((name): [string, number] => [
			name,
			states.filter((state) => state === name).length,
		]);
		const { speedBps, uploadSpeedBps } = store.getClientSpeeds("deluge");
		return {
			connected: true,
			torrents: getTorrentsStatus(filter, keys),
			filters: { state: [["All", states.length], ...counts] },
			stats: {
				download_rate: speedBps,
				upload_rate: uploadSpeedBps,
				max_download: config.max_download_speed,
				max_upload: config.max_upload_speed,
				free_space: FREE_BYTES,
			},
		};
	}

	const methods: Record<string, Method> = {
		"daemon.get_version": () => version,
		"core.get_torrents_status": getTorrentsStatus,
		"core.pause_torrents": createCommand((torrent) => store.pause(torrent)),
		"core.resume_torrents": createCommand(resumeTorrent),
		"core.force_reannounce": createCommand((torrent) => store.reannounce(torrent)),
		"core.force_recheck": createCommand((torrent) => store.recheck(torrent)),
		"core.queue_top": createMove("top"),
		"core.queue_up": createMove("up"),
		"core.queue_down": createMove("down"),
		"core.queue_bottom": createMove("bottom"),
		"core.move_storage": (hashes: string[], directory: string) => {
			for (const torrent of hashes.map(getTorrent)) store.moveContent(torrent, { directory });
		},
		"core.rename_folder": (hash: string, _oldPath: string, newPath: string) => {
			const torrent = getTorrent(hash);
			torrent.name = newPath.replace(/\/$/, "");
			store.moveContent(torrent, { contentName: torrent.name });
		},
		"core.remove_torrents": (hashes: string[], deletesData: boolean) =>
			hashes.flatMap((hash) => {
				const torrent = store.list("deluge").find(({ id }) => id === hash);
				if (!torrent) return [[hash, `torrent_id ${hash} not in session.`]];
				store.remove(torrent, deletesData);
				return [];
			}),
		"core.set_torrent_options": (hashes: string[], options: TorrentOptions) => {
			for (const torrent of hashes.map(getTorrent)) applyOptions(torrent, options);
		},
		"core.add_torrent_magnet": addTorrent,
		"core.add_torrent_url": addTorrent,
		"core.add_torrent_file": (_name: string, content: string, options: AddOptions) =>
			addTorrent(decodeBase64(content), options),
		"core.is_session_paused": () => store.pausedClients.has("deluge"),
		"core.pause_session": () => store.setClientPaused("deluge", true),
		"core.resume_session": () => store.setClientPaused("deluge", false),
		"core.set_config": (values: Partial<ConfigWire>) => {
			Object.assign(config, values);
			store.speedLimits.set("deluge", parseSpeedLimit(config.max_download_speed) ?? 0);
		},
		"core.get_config_values": (keys: string[]) => pickFields(config, keys),
		"core.get_free_space": () => FREE_BYTES,
		"core.get_enabled_plugins": () => ["Label"],
		"label.get_labels": () => [...labels],
		"label.add": (label: string) => {
			if (!/^[a-z0-9_.-]+$/.test(label))
				throw new Error("Invalid label, valid characters:[a-z0-9_-]");
			labels.add(label);
		},
		"label.set_torrent": (hash: string, label: string) => {
			if (label && !labels.has(label)) throw new Error("Unknown Label");
			getTorrent(hash).category = label;
		},
	};

	return { methods, getOverview };
}
