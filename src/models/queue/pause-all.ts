import type { DownloadList } from "./download";
import { getPauseAction, type PauseAction } from "./queue-row";

export type ClientQueue = DownloadList & {
	instanceId: string;
	/** The downloads that "Pause all" paused, in a client without a global pause. */
	pauseAllIds: string[];
};

/** The unfinished downloads that a pause would stop. Seeding torrents are not among them. */
export function listRunningIds({ downloads }: DownloadList): string[] {
	return downloads
		.filter((download) => download.state !== "completed" && getPauseAction(download) === "pause")
		.map(({ id }) => id);
}

/** The downloads that "Pause all" paused and that are still paused. */
export function listResumableIds({ downloads, pauseAllIds }: ClientQueue): string[] {
	const ids = new Set(pauseAllIds);
	return downloads.filter(({ id, state }) => state === "paused" && ids.has(id)).map(({ id }) => id);
}

/** Null when there is nothing to pause or resume. */
export function getPauseAllAction(clients: ClientQueue[]): PauseAction | null {
	if (clients.some((client) => !client.transfer.isPaused && listRunningIds(client).length > 0))
		return "pause";
	if (clients.some((client) => client.transfer.isPaused || listResumableIds(client).length > 0))
		return "resume";
	return clients.some(({ transfer }) => transfer.isPaused === false) ? "pause" : null;
}
