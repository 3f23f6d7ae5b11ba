import type { Title } from "~/models/library/title";

export type VideoKind = "movie" | "series";

/** One row of Tautulli's history. For an episode, `ratingKey` and `name` are those of its series. */
export type Play = {
	kind: VideoKind;
	ratingKey: string;
	name: string;
	plexUserId: number;
	userName: string;
	/** In milliseconds since the epoch. */
	startedAt: number;
	isWatched: boolean;
	/** Both are 0 for a movie. */
	seasonNumber: number;
	episodeNumber: number;
};

/** What one user has played of one Plex item. */
export type Viewing = Pick<Play, "kind" | "ratingKey" | "name" | "plexUserId" | "userName"> & {
	lastPlayedAt: number;
	/** The episode numbers that were watched to the end, by season number. A watched movie has `{ 0: [0] }`. */
	watchedEpisodes: Record<number, number[]>;
};

export type PlayHistory = {
	/** The Plex server's machine identifier. A rating key is unique only within one server. */
	serverId: string;
	/** The time of the first recorded play. Null without any. */
	startedAt: number | null;
	viewings: Viewing[];
};

/** The catalogue ids that Seerr or Plex has for a title. */
export type VideoIds = { kind: VideoKind; tmdbId: number | null; tvdbId: number | null };

/** Maps a Plex item to its catalogue ids. `addedAt` is when it was added to Plex. */
export type PlexLink = VideoIds & { serverId: string; ratingKey: string; addedAt: number | null };

/** A request that was not declined. `plexUserId` is null for a user without a Plex account. */
export type TitleRequest = VideoIds & {
	userName: string;
	plexUserId: number | null;
	seasonNumbers: number[];
};

/** What Seerr knows of the titles in Plex. */
export type RequestIndex = { links: PlexLink[]; requests: TitleRequest[] };

export function isVideo(title: Title): title is Title & { kind: VideoKind } {
	return title.kind === "movie" || title.kind === "series";
}

/** Adding a play again changes nothing, so overlapping reads of the history are safe. */
export function addPlays(history: PlayHistory, plays: Play[]): PlayHistory {
	const getKey = ({ ratingKey, plexUserId }: Play | Viewing) => `${ratingKey}/${plexUserId}`;
	const viewings = new Map(history.viewings.map((viewing) => [getKey(viewing), viewing]));
	let { startedAt } = history;
	for (const play of plays) {
		const { kind, ratingKey, name, plexUserId, userName, seasonNumber, episodeNumber } = play;
		const previous = viewings.get(getKey(play));
		const watchedEpisodes = { ...previous?.watchedEpisodes };
		const seasonEpisodes = watchedEpisodes[seasonNumber] ?? [];
		if (play.isWatched && !seasonEpisodes.includes(episodeNumber))
			watchedEpisodes[seasonNumber] = [...seasonEpisodes, episodeNumber];
		const lastPlayedAt = Math.max(previous?.lastPlayedAt ?? 0, play.startedAt);
		const viewing = { kind, ratingKey, name, plexUserId, userName, lastPlayedAt, watchedEpisodes };
		viewings.set(getKey(play), viewing);
		startedAt = Math.min(startedAt ?? play.startedAt, play.startedAt);
	}
	return { serverId: history.serverId, startedAt, viewings: [...viewings.values()] };
}

export function findLastViewing(viewings: Viewing[]): Viewing | undefined {
	let lastViewing: Viewing | undefined;
	for (const viewing of viewings)
		if (viewing.lastPlayedAt > (lastViewing?.lastPlayedAt ?? 0)) lastViewing = viewing;
	return lastViewing;
}
