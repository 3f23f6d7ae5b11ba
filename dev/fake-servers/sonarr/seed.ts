import { DAY_MS } from "~/models/duration";
import { type CatalogTitle, formatReleaseTitle, generateName } from "../catalog/catalog";
import { pickInteger } from "../catalog/random";
import { getLocalTime } from "../manager/dates";
import type { SeededDownload } from "../manager/fake-manager";
import type { FakeItem, ItemSeed, LibraryDefinition } from "../manager/library";

const WEEK_MS = 7 * DAY_MS;

type Schedule = [
	seasonCount: number,
	episodeCount: number,
	nextEpisode: number,
	dayOffset: number,
	hour: number,
];

/** The series that air weekly: `nextEpisode` of the last season airs `dayOffset` days from today. */
const SCHEDULES: Record<string, Schedule> = {
	"Night Signal": [2, 8, 8, 0, 21],
	Northbound: [2, 10, 3, 1, 20],
	"Static City": [3, 10, 5, 5, 22],
	"Quiet Harbor": [3, 10, 4, 3, 21],
	"Ocean Station Nine": [1, 12, 6, 2, 19],
	"Ninth Orbit": [2, 10, 2, 4, 20],
	"Café Lumière": [2, 12, 7, 6, 18],
	星降る駅: [1, 12, 3, 7, 16],
	Afterglow: [1, 8, 1, 10, 21],
};

const NIGHT_SIGNAL_EPISODES = [
	"Sign On",
	"Ground Wave",
	"Call Letters",
	"White Noise",
	"Sideband",
	"Skip Zone",
	"Carrier Wave",
	"Dead Air",
];

function createEpisodes({ title, year, tvdbId }: CatalogTitle): ItemSeed[] {
	const schedule = SCHEDULES[title];
	const seasonCount =
		schedule?.[0] ?? pickInteger(`${tvdbId}/seasons`, 1, Math.min(4, Math.max(1, 2026 - year)));
	const episodeCount = schedule?.[1] ?? pickInteger(`${tvdbId}/episodes`, 6, 10);
	return Array.from({ length: seasonCount * episodeCount }, (_, index) => {
		const seasonNumber = Math.floor(index / episodeCount) + 1;
		const number = (index % episodeCount) + 1;
		const isAiring = schedule && seasonNumber === seasonCount;
		const curatedName =
			isAiring && title === "Night Signal" ? NIGHT_SIGNAL_EPISODES[number - 1] : undefined;
		return {
			name: curatedName ?? generateName(`${tvdbId}/${index}`),
			seasonNumber,
			number,
			releasesAt: isAiring
				? getLocalTime(schedule[3] + (number - schedule[2]) * 7, schedule[4])
				: Date.UTC(year + seasonNumber - 1, 1, 3, 20) + number * WEEK_MS,
			sizeBytes: pickInteger(`${tvdbId}/${index}/size`, 2100, 3400) * 1e6,
		};
	});
}

/** `S02E07` for one episode, and `S02` for several. */
function formatEpisodeCode(items: FakeItem[]): string {
	const padNumber = (value = 0) => `${value}`.padStart(2, "0");
	return `S${padNumber(items[0]?.seasonNumber)}${items.length === 1 ? `E${padNumber(items[0]?.number)}` : ""}`;
}

export const SERIES_LIBRARY: LibraryDefinition = {
	kind: "series",
	rootFolderPaths: ["/data/tv", "/archive/tv"],
	qualityProfileNames: ["Any", "HD-1080p", "HD-720p", "Ultra-HD"],
	qualities: ["WEBDL-2160p", "WEBDL-1080p", "HDTV-720p"],
	createItems: createEpisodes,
	formatFiles: ({ catalog }, item) => [
		{
			id: item.id,
			relativePath: `Season ${item.seasonNumber}/${catalog.title} - ${formatEpisodeCode([item])} - ${item.name}.mkv`,
			sizeBytes: item.sizeBytes,
		},
	],
	formatReleaseName: ({ catalog }, items) =>
		`${formatReleaseTitle(catalog.title)}.${formatEpisodeCode(items)}`,
};

export const SERIES_DOWNLOADS: SeededDownload[] = [
	{
		title: "Night Signal",
		selectItems: (items) => items.filter(({ name }) => name === "Carrier Wave"),
		progress: 0.64,
		sizeBytes: 4.6e9,
		speedBps: 1.4e6,
	},
	{
		title: "Northbound",
		selectItems: (items) => items.filter(({ seasonNumber }) => seasonNumber === 1),
		progress: 0.21,
		sizeBytes: 22.4e9,
		speedBps: 7.2e6,
	},
	{
		title: "Static City",
		selectItems: (items) => items.slice(-1),
		progress: 0.47,
		speedBps: 0.9e6,
		isExternal: true,
	},
];
