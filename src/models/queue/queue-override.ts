import type { Download, DownloadList } from "./download";
import {
	getDownloadKey,
	getItemKey,
	getPauseAction,
	type ManagedItem,
	type PauseAction,
} from "./queue-row";

/** The expected result of a write. It replaces what the instance reports until the instance has caught up. */
export type QueueOverride = {
	instanceId: string;
	/** A download key, an item key, or `instanceId` for the client's global pause. */
	key: string;
	action: PauseAction | "remove";
	/** Data received from this time on is shown as it is. Infinite while the write is running. */
	expiresAt: number;
};

type ActionsByKey = Map<string, QueueOverride["action"]>;

/** `updatedAt` is the time at which the instance's data was received. A later override of a key wins. */
export function selectActions(
	overrides: QueueOverride[],
	instanceId: string,
	updatedAt: number,
): ActionsByKey {
	return new Map(
		overrides
			.filter((override) => override.instanceId === instanceId && updatedAt < override.expiresAt)
			.map(({ key, action }) => [key, action]),
	);
}

/** Only one action changes a given download, so the download alone identifies the result. */
const toggledDownloads = new WeakMap<Download, Download>();

function applyPauseAction(download: Download, action: PauseAction): Download {
	if (getPauseAction(download) !== action) return download;
	const isPause = action === "pause";
	const changes: Partial<Download> =
		download.state === "completed"
			? { activity: isPause ? null : "seeding" }
			: { activity: null, state: isPause ? "paused" : "downloading" };
	const toggled = toggledDownloads.get(download) ?? {
		...download,
		...changes,
		speedBps: 0,
		uploadSpeedBps: 0,
	};
	toggledDownloads.set(download, toggled);
	return toggled;
}

export function overrideDownloads(
	list: DownloadList,
	instanceId: string,
	actions: ActionsByKey,
): DownloadList {
	if (actions.size === 0) return list;
	const clientAction = actions.get(instanceId);
	const downloads = list.downloads.flatMap((download) => {
		const action = actions.get(getDownloadKey(download));
		if (action === "remove") return [];
		const pauseAction = clientAction === "pause" ? clientAction : action;
		return pauseAction ? applyPauseAction(download, pauseAction) : download;
	});
	if (!clientAction) return { ...list, downloads };
	const isPaused = clientAction === "pause";
	const speedBps = isPaused ? 0 : list.transfer.speedBps;
	return { downloads, transfer: { ...list.transfer, isPaused, speedBps } };
}

export function overrideItems(items: ManagedItem[], actions: ActionsByKey): ManagedItem[] {
	return items.filter((item) => actions.get(getItemKey(item)) !== "remove");
}
