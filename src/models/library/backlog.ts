import { DAY_MS } from "~/models/duration";
import type { TitleReference } from "~/models/queue/queue-item";
import type { TitleScope } from "./title";

/** Per instance and list. The items with the newest release dates are kept. */
export const MAX_BACKLOG_ITEM_COUNT = 5_000;

const RECENT_PERIOD_MS = 7 * DAY_MS;

export type BacklogKind = "missing" | "cutoffUnmet";

type BacklogSubject =
	| {
			type: "episode";
			seasonNumber: number;
			episodeNumber: number;
			title: string;
			/** No episode of the season has a file, and all of them are in the same list. */
			isSeasonMissing: boolean;
	  }
	| { type: "album"; title: string }
	| { type: "title" };

/** An episode, movie, album or book that has no file, or a file below its profile's cutoff. */
export type BacklogItem = {
	instanceId: string;
	title: TitleReference;
	/** The scope that searches for this item alone. */
	scope: TitleScope;
	subject: BacklogSubject;
	/** ISO 8601 instant. For anything but an episode, only its calendar date is meaningful. */
	releaseAt: string | null;
	isReleased: boolean;
	isTitleMonitored: boolean;
	/** The item's own flag. A movie or a book has only that of its title. */
	isMonitored: boolean;
	tagIds: number[];
	hasFile: boolean;
	fileQuality: string | null;
	/** ISO 8601 instant, or null when the manager has recorded no search. */
	lastSearchAt: string | null;
	/** False for a manager that does not report `lastSearchAt`. */
	reportsSearches: boolean;
};

export type Backlog = {
	items: BacklogItem[];
	/** The manager has more than `MAX_BACKLOG_ITEM_COUNT` items. */
	isTruncated: boolean;
};

/** One item, or all episodes of a wholly missing season. `items` is newest first. */
export type BacklogRow = { key: string; scope: TitleScope; items: [BacklogItem, ...BacklogItem[]] };

export type BlocklistEntry = {
	instanceId: string;
	id: number;
	title: TitleReference | null;
	releaseName: string;
	quality: string | null;
	indexerName: string | null;
	/** ISO 8601 instant. */
	blockedAt: string;
	/** The manager's reason. */
	message: string | null;
};

export function getScopeKey(instanceId: string, scope: TitleScope): string {
	const titleKey = `${instanceId}/${scope.titleId}`;
	if (scope.type === "group") return `${titleKey}/group/${scope.groupId}`;
	return scope.type === "part" ? `${titleKey}/part/${scope.partId}` : titleKey;
}

function getRowScope({ scope, subject }: BacklogItem): TitleScope {
	if (subject.type !== "episode" || !subject.isSeasonMissing) return scope;
	return { type: "group", titleId: scope.titleId, groupId: subject.seasonNumber };
}

/** An item without a release date goes last. */
export function compareNewestRelease(first: BacklogItem, second: BacklogItem): number {
	const firstTime = first.releaseAt ?? "";
	const secondTime = second.releaseAt ?? "";
	if (firstTime === secondTime) return 0;
	return firstTime > secondTime ? -1 : 1;
}

/** Merges the lists of several instances into rows, newest release first. */
export function createBacklogRows(backlogs: readonly (Backlog | undefined)[]): BacklogRow[] {
	const items = backlogs.flatMap((backlog) => backlog?.items ?? []).sort(compareNewestRelease);
	const rowsByKey = new Map<string, BacklogRow>();
	for (const item of items) {
		const scope = getRowScope(item);
		const key = getScopeKey(item.instanceId, scope);
		const row = rowsByKey.get(key);
		if (row) row.items.push(item);
		else rowsByKey.set(key, { key, scope, items: [item] });
	}
	return [...rowsByKey.values()];
}

export function countRowItems(rows: BacklogRow[]): number {
	return rows.reduce((total, { items }) => total + items.length, 0);
}

/** Whether the release is at most seven days old. `now` is in milliseconds since the epoch. */
export function isRecentRelease({ releaseAt }: BacklogItem, now: number): boolean {
	return releaseAt !== null && now - Date.parse(releaseAt) <= RECENT_PERIOD_MS;
}
