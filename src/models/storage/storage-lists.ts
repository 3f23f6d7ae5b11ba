import { groupBy } from "~/models/group-by";
import { sumFileSizes } from "~/models/library/library-file";
import type { StoredSeason, Title } from "~/models/library/title";
import type { QueueRow } from "~/models/queue/queue-row";
import type { TrackerRules } from "~/models/queue/seeding-goal";
import { getRowGoal } from "~/models/queue/seeding-view";
import type { Audience } from "./audience";
import { isVideo, type TitleRequest, type Viewing } from "./play-history";

export const STORAGE_LISTS = ["unplayed", "duplicates", "watched", "seeded", "largest"] as const;

export type StorageListName = (typeof STORAGE_LISTS)[number];

export const UNPLAYED_PERIOD_MONTHS = [3, 6, 12, 24] as const;

export type UnplayedPeriod = (typeof UNPLAYED_PERIOD_MONTHS)[number];

const FOUR_K_PATTERN = /4k|uhd|2160/i;

/** A whole title, or one season of a series. */
export type StorageEntry = {
	key: string;
	title: Title;
	seasonNumber: number | null;
	sizeBytes: number;
	/** In the lists of duplicates, the copy in the other resolution. */
	otherCopy?: Title;
};

export function getLibraryKey({ instanceId, remoteId }: Title): string {
	return `${instanceId}/${remoteId}`;
}

export function createTitleEntry(title: Title): StorageEntry {
	return { key: getLibraryKey(title), title, seasonNumber: null, sizeBytes: title.sizeBytes };
}

export function createSeasonEntry(
	title: Title,
	{ seasonNumber, sizeBytes }: StoredSeason,
): StorageEntry {
	return { key: `${getLibraryKey(title)}/${seasonNumber}`, title, seasonNumber, sizeBytes };
}

function sortBySize<Entry extends { sizeBytes: number }>(entries: Entry[]): Entry[] {
	return entries.sort((first, second) => second.sizeBytes - first.sizeBytes);
}

/** The titles with files, the largest first. The other lists take these entries and keep their order. */
export function listLargestTitles(titles: Title[]): StorageEntry[] {
	return sortBySize(titles.filter(({ sizeBytes }) => sizeBytes > 0).map(createTitleEntry));
}

export function listLargestSeasons(entries: StorageEntry[]): StorageEntry[] {
	return sortBySize(
		entries.flatMap(
			({ title }) => title.storedSeasons?.map((season) => createSeasonEntry(title, season)) ?? [],
		),
	);
}

/** Sonarr lists no quality for a series, so its root folder and its instance's name decide. */
function isFourK(title: Title, instanceName: string): boolean {
	return FOUR_K_PATTERN.test(title.fileQuality ?? `${title.rootFolderPath} ${instanceName}`);
}

/** The same for the copies of a title in all instances. Null for a title without an id. */
function getCatalogueKey({ kind, externalId }: Title): string | null {
	return externalId === null ? null : `${kind}/${externalId}`;
}

type Duplicates = Record<"hd" | "fourK", StorageEntry[]>;

export function listDuplicates(
	entries: StorageEntry[],
	getInstanceName: (instanceId: string) => string,
): Duplicates {
	const duplicates: Duplicates = { hd: [], fourK: [] };
	const videos = entries.filter(({ title }) => isVideo(title) && title.externalId !== null);
	for (const copies of groupBy(videos, ({ title }) => getCatalogueKey(title)).values()) {
		if (copies.length === 1) continue;
		const fourKCopies = copies.filter(({ title }) =>
			isFourK(title, getInstanceName(title.instanceId)),
		);
		const hdCopies = copies.filter((copy) => !fourKCopies.includes(copy));
		const [[fourKCopy], [hdCopy]] = [fourKCopies, hdCopies];
		if (!fourKCopy || !hdCopy) continue;
		duplicates.hd.push(...hdCopies.map((copy) => ({ ...copy, otherCopy: fourKCopy.title })));
		duplicates.fourK.push(...fourKCopies.map((copy) => ({ ...copy, otherCopy: hdCopy.title })));
	}
	return { hd: sortBySize(duplicates.hd), fourK: sortBySize(duplicates.fourK) };
}

type UnplayedTitles = Record<"unplayed" | "unknown", StorageEntry[]>;

/** The movies and series that were there before `since` and have no recorded play after it. */
export function listUnplayed(
	entries: StorageEntry[],
	audience: Audience | null,
	since: number,
): UnplayedTitles {
	const lists: UnplayedTitles = { unplayed: [], unknown: [] };
	if (!audience) return lists;
	for (const entry of entries) {
		const { title } = entry;
		if (!isVideo(title) || !(Date.parse(title.addedAt) < since)) continue;
		const plays = audience.getPlays(title);
		if (plays.status === "unknown") lists.unknown.push(entry);
		else if (Math.max(plays.addedAt, plays.lastViewing?.lastPlayedAt ?? 0) < since)
			lists.unplayed.push(entry);
	}
	return lists;
}

/** Whether there is a request, and the user of each has watched `partCount` parts of the season. */
function haveRequestersWatched(
	requests: TitleRequest[],
	viewings: Viewing[],
	seasonNumber: number,
	partCount: number,
): boolean {
	const countWatchedParts = ({ plexUserId }: TitleRequest) =>
		new Set(
			viewings
				.filter((viewing) => viewing.plexUserId === plexUserId)
				.flatMap(({ watchedEpisodes }) => watchedEpisodes[seasonNumber] ?? []),
		).size;
	return (
		requests.length > 0 && requests.every((request) => countWatchedParts(request) >= partCount)
	);
}

function listWatchedParts(entry: StorageEntry, audience: Audience): StorageEntry[] {
	const { title } = entry;
	const requests = audience.listRequests(title);
	if (requests.length === 0) return [];
	const plays = audience.getPlays(title);
	if (plays.status === "unknown") return [];
	if (title.kind === "movie")
		return haveRequestersWatched(requests, plays.viewings, 0, 1) ? [entry] : [];
	const seasons = title.storedSeasons ?? [];
	const watchedSeasons = seasons.filter(({ seasonNumber, episodeCount }) =>
		haveRequestersWatched(
			requests.filter(({ seasonNumbers }) => seasonNumbers.includes(seasonNumber)),
			plays.viewings,
			seasonNumber,
			episodeCount,
		),
	);
	const isWholeSeries = watchedSeasons.length > 0 && watchedSeasons.length === seasons.length;
	return isWholeSeries ? [entry] : watchedSeasons.map((season) => createSeasonEntry(title, season));
}

/** The titles and seasons that everyone who requested them has watched to the end. */
export function listWatchedByRequesters(
	entries: StorageEntry[],
	audience: Audience | null,
): StorageEntry[] {
	if (!audience) return [];
	return sortBySize(entries.flatMap((entry) => listWatchedParts(entry, audience)));
}

export function listSeededRows(rows: QueueRow[], rules: TrackerRules): QueueRow[] {
	return sortBySize(
		rows.filter((row) => row.state === "completed" && getRowGoal(row, rules).status === "met"),
	);
}

/** Cross-seeds with one content path count once. */
export function sumTorrentSizes(rows: QueueRow[]): number {
	const rowsByPath = new Map(rows.map((row) => [row.download?.contentPath ?? row.key, row]));
	return sumFileSizes([...rowsByPath.values()]);
}
