import dayjs from "dayjs";
import { MINUTE_MS } from "~/models/duration";
import {
	type CatalogTitle,
	generateName,
	getCuratedTitle,
	listLibraryTitles,
} from "../catalog/catalog";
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
	for (let dayOffset = 0; dayOffset < 30; dayOffset++) {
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

function formatMedia(title: CatalogTitle, episodeNumber: number) {
	const thumb = getPlexPath(title);
	if (title.kind === "film")
		return {
			media_type: "movie",
			title: title.title,
			full_title: title.title,
			grandparent_title: "",
			year: title.year,
			thumb,
		};
	const episodeTitle = generateName(`${title.title}/${episodeNumber}`);
	return {
		media_type: "episode",
		title: episodeTitle,
		full_title: `${title.title} - ${episodeTitle}`,
		grandparent_title: title.title,
		parent_media_index: 1,
		media_index: episodeNumber,
		thumb,
		grandparent_thumb: thumb,
	};
}

export function formatHistoryRow({ id, title, userName, startedAt }: FakePlay) {
	return {
		...formatMedia(title, pickInteger(`${id}/episode`, 1, 8)),
		row_id: id,
		friendly_name: userName,
		started: Math.floor(startedAt / 1000),
		percent_complete: Math.min(100, pickInteger(`${id}/percent`, 30, 180)),
	};
}

const STREAM_SEEDS = [
	{
		title: getCuratedTitle("film", "Halfway to Saturn"),
		positionMinutes: 47,
		durationMinutes: 112,
		fields: {
			friendly_name: "Maya",
			player: "Living Room TV",
			state: "playing",
			stream_video_full_resolution: "4k",
			quality_profile: "Original",
			transcode_decision: "direct play",
			bandwidth: "17200",
			location: "lan",
		},
	},
	{
		title: getCuratedTitle("series", "Northbound"),
		positionMinutes: 33,
		durationMinutes: 48,
		fields: {
			friendly_name: "Jonas",
			player: "Tablet",
			state: "paused",
			stream_video_full_resolution: "720p",
			quality_profile: "4 Mbps 720p",
			transcode_decision: "transcode",
			bandwidth: "4100",
			location: "wan",
		},
	},
];

/** A playing stream has advanced by `elapsedMs`. As in the real response, every number is a string. */
export function formatSessions(elapsedMs: number, streamCount = STREAM_SEEDS.length) {
	return Array.from({ length: streamCount }, (_, index) => {
		const seed = STREAM_SEEDS[index % STREAM_SEEDS.length] as (typeof STREAM_SEEDS)[number];
		const durationMs = seed.durationMinutes * MINUTE_MS;
		const advanceMs = seed.fields.state === "playing" ? elapsedMs : 0;
		const session = {
			...formatMedia(seed.title, 4),
			...seed.fields,
			session_key: index + 21,
			duration: durationMs,
			view_offset: (seed.positionMinutes * MINUTE_MS + advanceMs) % durationMs,
			live: 0,
			email: `${seed.fields.friendly_name.toLowerCase()}@example.com`,
			ip_address: "192.0.2.10",
		};
		return Object.fromEntries(
			Object.entries(session).map(([name, value]) => [name, String(value)]),
		);
	});
}
