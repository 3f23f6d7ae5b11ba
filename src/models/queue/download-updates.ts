import type { Download, DownloadList, TransferState } from "./download";
import { getPauseAction, type PauseAction } from "./queue-row";

export function updateDownloads(
	list: DownloadList,
	ids: ReadonlySet<string>,
	update: (download: Download) => Download,
): DownloadList {
	const downloads = list.downloads.map((download) =>
		ids.has(download.id) ? update(download) : download,
	);
	return { ...list, downloads };
}

export function updateTransfer(list: DownloadList, changes: Partial<TransferState>): DownloadList {
	return { ...list, transfer: { ...list.transfer, ...changes } };
}

/** The download as its client will report it after `action`. */
export function applyPauseAction(download: Download, action: PauseAction): Download {
	if (getPauseAction(download) !== action) return download;
	const isPause = action === "pause";
	const stopped = { ...download, speedBps: 0, uploadSpeedBps: 0, isForced: false };
	if (download.state === "completed") return { ...stopped, activity: isPause ? null : "seeding" };
	return {
		...stopped,
		activity: null,
		problemCode: null,
		state: isPause ? "paused" : "downloading",
	};
}

/** The list as its client will report it after its global pause is switched. */
export function applyClientPause(list: DownloadList, isPaused: boolean): DownloadList {
	if (!isPaused) return updateTransfer(list, { isPaused, resumesAt: null });
	const downloads = list.downloads.map((download) =>
		download.isForced || download.state === "completed"
			? download
			: applyPauseAction(download, "pause"),
	);
	return updateTransfer({ ...list, downloads }, { isPaused, speedBps: 0 });
}
