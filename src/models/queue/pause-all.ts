import type { DownloadList } from "./download";
import { getPauseAction } from "./queue-row";

export type ClientQueue = DownloadList & { instanceId: string };

/** What Pause all changes in one client. Resume all reverts this and nothing else. */
export type PauseAllChange = {
	/** The client's global pause was switched on. */
	pausesClient: boolean;
	/** The downloads that were paused by id. */
	ids: string[];
	/** Those of `ids` that were forced, which a pause ends. */
	forcedIds: string[];
};

export type PauseAllRecord = PauseAllChange & {
	/** A read that started before this time, in milliseconds since the epoch, can predate the pause. */
	settledAt: number;
};

export const NO_CHANGE: PauseAllChange = { pausesClient: false, ids: [], forcedIds: [] };

export function hasChange({ pausesClient, ids }: PauseAllChange): boolean {
	return pausesClient || ids.length > 0;
}

/** Uses the global pause only where it leaves seeding alone. Forced jobs ignore it, so they are paused by id. */
export function planPauseAll({ downloads, transfer }: DownloadList): PauseAllChange {
	const hasDownloadPause = transfer.pauseScope === "downloads";
	if (transfer.isPaused && !hasDownloadPause) return NO_CHANGE;
	const pausedDownloads = downloads.filter(
		(download) =>
			download.state !== "completed" &&
			getPauseAction(download) === "pause" &&
			(download.isForced || !hasDownloadPause),
	);
	return {
		pausesClient: hasDownloadPause && !transfer.isPaused,
		ids: pausedDownloads.map(({ id }) => id),
		forcedIds: pausedDownloads.filter(({ isForced }) => isForced).map(({ id }) => id),
	};
}

export function filterChangeIds(
	{ pausesClient, ids, forcedIds }: PauseAllChange,
	isKept: (id: string) => boolean,
): PauseAllChange {
	return { pausesClient, ids: ids.filter(isKept), forcedIds: forcedIds.filter(isKept) };
}

/** The part of `change` that is still in effect in `list`. */
export function selectResumable(change: PauseAllChange, list: DownloadList): PauseAllChange {
	if (!hasChange(change)) return change;
	const pausedIds = new Set(
		list.downloads.filter(({ state }) => state === "paused").map(({ id }) => id),
	);
	return {
		...filterChangeIds(change, (id) => pausedIds.has(id)),
		pausesClient: change.pausesClient && list.transfer.isPaused === true,
	};
}

export function mergeChanges(first: PauseAllChange, second: PauseAllChange): PauseAllChange {
	return {
		pausesClient: first.pausesClient || second.pausesClient,
		ids: [...first.ids, ...second.ids],
		forcedIds: [...first.forcedIds, ...second.forcedIds],
	};
}
