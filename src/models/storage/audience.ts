import { groupBy } from "~/models/group-by";
import type { Title } from "~/models/library/title";
import {
	findLastViewing,
	isVideo,
	type PlayHistory,
	type PlexLink,
	type TitleRequest,
	type VideoIds,
	type Viewing,
} from "./play-history";

export type AudienceSources = {
	histories: PlayHistory[];
	links: PlexLink[];
	requests: TitleRequest[];
};

/** `unknown`: no Plex item has the title's id, or the recorded plays cannot be attributed. */
type TitlePlays =
	| { status: "unknown" }
	| {
			status: "matched";
			viewings: Viewing[];
			lastViewing: Viewing | undefined;
			historyStartedAt: number;
			/** When Plex last got an item of the title. 0 when it is not known. */
			addedAt: number;
	  };

/** Who has played and who has requested each title. */
export type Audience = {
	getPlays(title: Title): TitlePlays;
	listRequests(title: Title): TitleRequest[];
};

function listIdKeys({ kind, tmdbId, tvdbId }: VideoIds): string[] {
	const keys = tmdbId === null ? [] : [`${kind}/tmdb/${tmdbId}`];
	return tvdbId === null || kind === "movie" ? keys : [...keys, `${kind}/tvdb/${tvdbId}`];
}

/** Returns a function that finds the entries with one of a title's ids. */
function indexByIds<Entry extends VideoIds>(entries: Entry[]): (title: Title) => Entry[] {
	const pairsByKey = groupBy(
		entries.flatMap((entry) => listIdKeys(entry).map((key) => ({ key, entry }))),
		({ key }) => key,
	);
	return (title) => {
		if (!isVideo(title)) return [];
		const { kind, tmdbId, externalId } = title;
		const pairs = listIdKeys({ kind, tmdbId, tvdbId: Number(externalId) || null }).flatMap(
			(key) => pairsByKey.get(key) ?? [],
		);
		return [...new Set(pairs.map(({ entry }) => entry))];
	};
}

/** Plex and Sonarr each append a year or a country to some names. */
function getNameKey(kind: string, name: string): string {
	return `${kind}/${name.replace(/ \(\w+\)$/, "").toLowerCase()}`;
}

function getPlexItemKey({ serverId, ratingKey }: { serverId: string; ratingKey: string }): string {
	return `${serverId}/${ratingKey}`;
}

/**
 * Titles match Plex items by id only. An equal name only makes the result `unknown`: an item that is added to Plex
 * again gets a new rating key, and its earlier plays stay under the old one.
 */
export function createAudience({ histories, links, requests }: AudienceSources): Audience {
	const startTimes = new Map(histories.map(({ serverId, startedAt }) => [serverId, startedAt]));
	const recordedLinks = links.filter(({ serverId }) => startTimes.get(serverId));
	const linkedKeys = new Set(recordedLinks.map(getPlexItemKey));
	const viewings = histories.flatMap(({ serverId, viewings }) =>
		viewings.map((viewing) => ({ ...viewing, serverId })),
	);
	const viewingsByItem = groupBy(viewings, getPlexItemKey);
	const unlinkedViewingsByName = groupBy(
		viewings.filter((viewing) => !linkedKeys.has(getPlexItemKey(viewing))),
		({ kind, name }) => getNameKey(kind, name),
	);
	const listLinks = indexByIds(recordedLinks);

	function getPlays(title: Title): TitlePlays {
		const titleLinks = listLinks(title);
		if (titleLinks.length === 0) return { status: "unknown" };
		const itemKeys = [...new Set(titleLinks.map(getPlexItemKey))];
		const titleViewings = itemKeys.flatMap((key) => viewingsByItem.get(key) ?? []);
		const lastViewing = findLastViewing(titleViewings);
		const namesakeViewing = findLastViewing(
			unlinkedViewingsByName.get(getNameKey(title.kind, title.title)) ?? [],
		);
		if (namesakeViewing && namesakeViewing.lastPlayedAt > (lastViewing?.lastPlayedAt ?? 0))
			return { status: "unknown" };
		return {
			status: "matched",
			viewings: titleViewings,
			lastViewing,
			historyStartedAt: Math.max(
				...titleLinks.map(({ serverId }) => startTimes.get(serverId) ?? 0),
			),
			addedAt: Math.max(...titleLinks.map(({ addedAt }) => addedAt ?? 0)),
		};
	}

	return { getPlays, listRequests: indexByIds(requests) };
}
