import type { DownloadStore, FakeDownload } from "../download-store";
import { parseShareLimit } from "./records";

export type Form = Record<string, unknown>;

type TorrentCommand = (torrent: FakeDownload, form: Form) => void;

function splitTags(value: unknown): string[] {
	return String(value)
		.split(",")
		.map((tag) => tag.trim())
		.filter(Boolean);
}

/** The endpoints below `torrents/` that apply to each torrent in `hashes` or `hash`. */
export function createTorrentCommands(
	store: DownloadStore,
	release: number,
): Record<string, TorrentCommand> {
	return {
		[release < 5 ? "pause" : "stop"](torrent: FakeDownload) {
			torrent.isForced = false;
			store.pause(torrent);
		},
		[release < 5 ? "resume" : "start"](torrent: FakeDownload) {
			torrent.isForced = false;
			store.resume(torrent);
		},
		// Both values start a stopped torrent.
		setForceStart(torrent, form) {
			store.resume(torrent);
			store.setForced(torrent, form.value === "true");
		},
		delete: (torrent, form) => store.remove(torrent, form.deleteFiles === "true"),
		reannounce: (torrent) => store.reannounce(torrent),
		recheck: (torrent) => store.recheck(torrent),
		setLocation: (torrent, form) =>
			store.moveContent(torrent, { directory: String(form.location) }),
		setCategory(torrent, form) {
			torrent.category = String(form.category);
		},
		rename(torrent, form) {
			torrent.name = String(form.name);
		},
		addTags(torrent, form) {
			torrent.tags = [...new Set([...torrent.tags, ...splitTags(form.tags)])].sort();
		},
		// Without a tag, it removes every tag.
		removeTags(torrent, form) {
			const tags = splitTags(form.tags);
			torrent.tags = torrent.tags.filter((tag) => tags.length > 0 && !tags.includes(tag));
		},
		toggleSequentialDownload(torrent) {
			torrent.isSequential = !torrent.isSequential;
		},
		setDownloadLimit(torrent, form) {
			torrent.downloadLimitBps = Number(form.limit) || null;
		},
		setUploadLimit(torrent, form) {
			torrent.uploadLimitBps = Number(form.limit) || null;
		},
		setShareLimits(torrent, form) {
			torrent.ratioLimit = parseShareLimit(form.ratioLimit, 1);
			torrent.seedTimeLimitSeconds = parseShareLimit(form.seedingTimeLimit, 60);
			store.enforceShareLimits(torrent);
		},
		filePrio(torrent, form) {
			for (const index of String(form.id).split("|"))
				torrent.filePriorities[Number(index)] = Number(form.priority);
		},
	};
}

/** The parameters without which `setShareLimits` answers 400. */
export function listRequiredShareParameters(release: number): string[] {
	return [
		"ratioLimit",
		"seedingTimeLimit",
		...(release >= 4.6 ? ["inactiveSeedingTimeLimit"] : []),
		...(release >= 5.2 ? ["shareLimitAction"] : []),
		...(release >= 5.3 ? ["shareLimitsMode", "minSeedCountLimit"] : []),
	];
}
