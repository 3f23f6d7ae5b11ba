import dayjs from "dayjs";
import type { HistoryRowWire, MediaWire } from "~/api/tautulli/wire-types";
import { MINUTE_MS } from "~/models/duration";
import { type CatalogTitle, generateName, listLibraryTitles } from "../catalog/catalog";
import { pickInteger, pickItem } from "../catalog/random";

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

export type FakePlay = { id: number; title: CatalogTitle; userName: string; startedAt: number };

/** Newest first, with more plays at weekends. */
export function seedPlays(seed: number): FakePlay[] {
	const titles = [
		...listLibraryTitles("series").slice(0, 6),
		...listLibraryTitles("film").slice(1, 7),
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
	if (title.kind === "film")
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

export function formatHistoryRow({ id, title, userName, startedAt }: FakePlay): HistoryRowWire {
	return {
		...formatMedia(title, pickInteger(`${id}/episode`, 1, 8), Number),
		row_id: id,
		friendly_name: userName,
		started: Math.floor(startedAt / 1000),
		percent_complete: Math.min(100, pickInteger(`${id}/percent`, 30, 180)),
	};
}
