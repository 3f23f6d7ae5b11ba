import dayjs from "dayjs";
import type { HistoryRowWire, MediaWire } from "~/api/tautulli/wire-types";
import { MINUTE_MS } from "~/models/duration";
import { type CatalogTitle, generateName, listLibraryTitles } from "../catalog/catalog";
import { pickInteger, pickItem } from "../catalog/random";
import { getPlexUserId, getRatingKey } from "../plex";

const WATCHED_PERCENT = 85;

const USER_NAMES = [
	"Maya",
	"Maya",
	"Maya",
	"Jonas",
	"Jonas",
	"Priya",
	"Priya",
	"Theo",
	"Grandma Ruth",
];

/** The optional fields default to values that depend only on `id`, and to the key of the HD item. */
export type FakePlay = {
	id: number;
	title: CatalogTitle;
	userName: string;
	startedAt: number;
	episodeNumber?: number;
	percentComplete?: number;
	ratingKey?: number;
};

/** Newest first, with more plays at weekends. */
export function seedPlays(seed: number): FakePlay[] {
	const titles = [
		...listLibraryTitles("series").slice(0, 6),
		...listLibraryTitles("movie").slice(1, 7),
	];
	const plays: FakePlay[] = [];
	for (let dayOffset = 0; dayOffset < 90; dayOffset++) {
		const day = dayjs().subtract(dayOffset, "day");
		const weekendBonus = day.day() % 6 === 0 ? 6 : 0;
		const playCount = pickInteger(`${seed}/${dayOffset}`, 2, 9) + weekendBonus;
		for (let index = 0; index < playCount; index++) {
			const key = `${seed}/${dayOffset}/${index}`;
			plays.push({
				id: plays.length + 1,
				title: pickItem(key, titles.slice(0, pickInteger(`${key}/range`, 4, titles.length))),
				userName: pickItem(`${key}/user`, USER_NAMES),
				startedAt: day.valueOf() - (index + 1) * 47 * MINUTE_MS,
			});
		}
	}
	return plays;
}

/** The fake's Plex paths name the title, so that the image proxy can draw it. */
export function getPlexPath({ title }: CatalogTitle): string {
	return `/library/metadata/${encodeURIComponent(title)}/thumb`;
}

/** `toWireNumber` gives the type in which the command sends numbers. */
export function formatMedia(
	title: CatalogTitle,
	episodeNumber: number,
	toWireNumber: (value: number) => number | string,
): MediaWire {
	const thumb = getPlexPath(title);
	if (title.kind === "movie")
		return {
			media_type: "movie",
			title: title.title,
			full_title: title.title,
			grandparent_title: "",
			year: toWireNumber(title.year),
			thumb,
		};
	const episodeTitle = generateName(`${title.title}/${episodeNumber}`);
	return {
		media_type: "episode",
		title: episodeTitle,
		full_title: `${title.title} - ${episodeTitle}`,
		grandparent_title: title.title,
		parent_media_index: toWireNumber(1),
		media_index: toWireNumber(episodeNumber),
		thumb,
		grandparent_thumb: thumb,
	};
}

export function formatHistoryRow({
	id,
	title,
	userName,
	startedAt,
	episodeNumber = pickInteger(`${id}/episode`, 1, 8),
	percentComplete = Math.min(100, pickInteger(`${id}/percent`, 30, 180)),
	ratingKey = getRatingKey(title, false),
}: FakePlay): HistoryRowWire {
	const isMovie = title.kind === "movie";
	return {
		...formatMedia(title, episodeNumber, Number),
		row_id: id,
		friendly_name: userName,
		user_id: getPlexUserId(userName),
		started: Math.floor(startedAt / 1000),
		percent_complete: percentComplete,
		watched_status:
			percentComplete >= WATCHED_PERCENT
				? 1
				: Math.floor((percentComplete / WATCHED_PERCENT) * 4) / 4,
		rating_key: isMovie ? ratingKey : ratingKey * 100 + episodeNumber,
		grandparent_rating_key: isMovie ? "" : ratingKey,
	};
}

/** The page of `plays` that the parameters of `get_history` select. */
export function selectPlays(plays: FakePlay[], parameters: Record<string, string>): FakePlay[] {
	const { media_type, after, order_dir, start = 0, length = 25 } = parameters;
	const minStartedAt = after ? dayjs(after).valueOf() : 0;
	const selected = plays
		.filter(({ title }) => !media_type || (media_type === "movie") === (title.kind === "movie"))
		.filter(({ startedAt }) => startedAt >= minStartedAt);
	if (order_dir === "asc") selected.reverse();
	return selected.slice(Number(start), Number(start) + Number(length));
}
