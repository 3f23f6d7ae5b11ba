import { CATEGORIES, DOWNLOAD_DIRECTORY, FREE_BYTES, pickFields } from "../download-records";
import { addUserDownload, decodeBase64, readSourceName } from "../download-sources";
import type { DownloadStore, FakeDownload } from "../download-store";
import { formatTorrents, STATES } from "./records";

/** The caller passes the request's positional `params` unchecked. */
export type Method = (...params: never[]) => unknown;

type Filter = { id?: string[]; state?: string | string[] };
type TorrentOptions = { auto_managed?: boolean; file_priorities?: number[] };

export function createDaemon(store: DownloadStore, version: string) {
	let limitKibibytes = -1;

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

	function addTorrent(source: string): string {
		const name = readSourceName(source);
		if (name === null) throw new Error("Unable to add torrent, decoding filedump failed");
		const torrent = addUserDownload(store, "deluge", name);
		if (!torrent) throw new Error("Torrent already in session");
		return torrent.id;
	}

	function getOverview(keys: string[], filter: Filter) {
		const states = formatTorrents(store).map(({ state }) => state);
		const counts = STATES.map((name) => [name, states.filter((state) => state === name).length]);
		const { speedBps, uploadSpeedBps } = store.getClientSpeeds("deluge");
		return {
			connected: true,
			torrents: getTorrentsStatus(filter, keys),
			filters: { state: [["All", states.length], ...counts] },
			stats: {
				download_rate: speedBps,
				upload_rate: uploadSpeedBps,
				max_download: limitKibibytes,
				free_space: FREE_BYTES,
			},
		};
	}

	const methods: Record<string, Method> = {
		"daemon.get_version": () => version,
		"core.get_torrents_status": getTorrentsStatus,
		"core.get_torrent_status": (hash: string, keys: string[]) =>
			getTorrentsStatus({ id: [hash] }, keys)[hash] ?? {},
		"core.pause_torrents": createCommand((torrent) => store.pause(torrent)),
		"core.resume_torrents": createCommand((torrent) => store.resume(torrent)),
		"core.force_reannounce": createCommand((torrent) => store.reannounce(torrent)),
		"core.force_recheck": createCommand(() => {}),
		"core.queue_top": createCommand((torrent) => store.move(torrent, "top")),
		"core.queue_up": createCommand((torrent) => store.move(torrent, "up")),
		"core.queue_down": createCommand((torrent) => store.move(torrent, "down")),
		"core.queue_bottom": createCommand((torrent) => store.move(torrent, "bottom")),
		"core.remove_torrents": (hashes: string[], deletesData: boolean) =>
			hashes.flatMap((hash) => {
				const torrent = store.list("deluge").find(({ id }) => id === hash);
				if (!torrent) return [[hash, `torrent_id ${hash} not in session.`]];
				store.remove(torrent, deletesData);
				return [];
			}),
		"core.set_torrent_options": (hashes: string[], options: TorrentOptions) => {
			for (const torrent of hashes.map(getTorrent)) {
				if (options.auto_managed !== undefined) store.setForced(torrent, !options.auto_managed);
				Object.assign(torrent.filePriorities, options.file_priorities);
			}
		},
		"core.add_torrent_magnet": addTorrent,
		"core.add_torrent_url": addTorrent,
		"core.add_torrent_file": (_name: string, content: string) => addTorrent(decodeBase64(content)),
		"core.is_session_paused": () => store.pausedClients.has("deluge"),
		"core.pause_session": () => store.setClientPaused("deluge", true),
		"core.resume_session": () => store.setClientPaused("deluge", false),
		"core.set_config": (config: { max_download_speed: number }) => {
			limitKibibytes = config.max_download_speed;
			store.speedLimits.set("deluge", Math.max(0, limitKibibytes) * 1024);
		},
		"core.get_config_value": () => DOWNLOAD_DIRECTORY,
		"core.get_free_space": () => FREE_BYTES,
		"core.get_enabled_plugins": () => ["Label"],
		"label.get_labels": () => CATEGORIES,
		"label.set_torrent": (hash: string, label: string) => {
			if (label && !CATEGORIES.includes(label)) throw new Error("Unknown Label");
			getTorrent(hash).category = label;
		},
	};

	return { methods, getOverview };
}
