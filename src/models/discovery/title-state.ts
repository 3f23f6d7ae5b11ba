import type { Title } from "~/models/library/title";
import type { QueueItem } from "~/models/queue/queue-item";
import { getTmdbKey, type TmdbReference } from "./discovery";

/** What the connected services have done with a title of Discover. */
export type TitleState = "requested" | "in_library" | "downloading";

/** The state of each title by its `getTmdbKey`. */
export type TitleStates = ReadonlyMap<string, TitleState>;

/** A download takes precedence over a library entry, and that over an open request. */
export function getTitleStates(
	openRequests: TmdbReference[],
	libraryTitles: Title[],
	queueItems: QueueItem[],
): TitleStates {
	const downloadingIds = new Set(
		queueItems.map(({ instanceId, title }) => `${instanceId}/${title?.titleId}`),
	);
	const states = new Map<string, TitleState>();
	for (const request of openRequests) states.set(getTmdbKey(request), "requested");
	for (const title of libraryTitles) {
		const key = getTmdbKey(title);
		if (downloadingIds.has(`${title.instanceId}/${title.remoteId}`)) states.set(key, "downloading");
		else if (states.get(key) !== "downloading") states.set(key, "in_library");
	}
	return states;
}

export function isInLibrary(state: TitleState | undefined): boolean {
	return state === "in_library" || state === "downloading";
}
