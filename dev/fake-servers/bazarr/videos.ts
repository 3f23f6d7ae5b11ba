import type {
	CandidateWire,
	EpisodeWire,
	LanguageWire,
	MissingEpisodeWire,
	MovieWire,
	SeriesWire,
	VideoWire,
} from "~/api/bazarr/wire-types";
import { type CatalogTitle, formatReleaseTitle } from "../catalog/catalog";
import { DownloadStore } from "../download-store";
import type { FakeContext } from "../fake-service";
import { createManagerState } from "../manager/fake-manager";
import type { FakeLibrary } from "../manager/library";
import { createMovieState } from "../radarr/seed";
import { SERIES_DOWNLOADS, SERIES_LIBRARY } from "../sonarr/seed";

export const LANGUAGE_NAMES: Record<string, string> = {
	en: "English",
	es: "Spanish",
	de: "German",
	fr: "French",
	pb: "Portuguese (Brazil)",
};
const PROFILE_CODES = ["en", "es", "de"];
const EMBEDDED_CODE = "fr";

/** The automatic search finds these. German has only a weak match, which needs the manual search. */
export const SEARCHABLE_CODES = ["en", "es"];

/** A movie or an episode. `id` is the id of that movie or episode in its manager. */
export type FakeVideo = {
	id: number;
	titleId: number;
	title: CatalogTitle;
	episode: { season: number; episode: number; title: string } | null;
	fileName: string;
	presentCodes: string[];
	/** The `action` of each history record. */
	historyActions: number[];
};

/** The first video and every `interval`th one after it lack a language. */
function getPresentCodes(index: number, interval: number): string[] {
	if (index % interval !== 0) return [...PROFILE_CODES];
	return (index / interval) % 2 === 0 ? ["en", EMBEDDED_CODE] : ["en", "de"];
}

function listVideos(library: FakeLibrary, incompleteInterval: number): FakeVideo[] {
	return library
		.listItems()
		.filter(({ item }) => item.hasFile)
		.map(({ title: { id: titleId, catalog }, item }, index) => {
			const isMovie = catalog.kind === "movie";
			return {
				id: isMovie ? titleId : item.id,
				titleId,
				title: catalog,
				episode: isMovie
					? null
					: { season: item.seasonNumber, episode: item.number, title: item.name },
				fileName: `${catalog.title} (${catalog.year}) ${item.quality}.mkv`,
				presentCodes: getPresentCodes(index, incompleteInterval),
				historyActions: [],
			};
		});
}

/** The files with which the fakes `radarr` and `sonarr` start. */
export function seedVideos(bazarrContext: FakeContext): {
	movies: FakeVideo[];
	episodes: FakeVideo[];
} {
	const context = { ...bazarrContext, downloads: new DownloadStore() };
	const movieState = createMovieState({ ...context, name: "radarr" });
	const seriesState = createManagerState(
		{ ...context, name: "sonarr" },
		SERIES_LIBRARY,
		SERIES_DOWNLOADS,
	);
	return {
		movies: listVideos(movieState.library, 3),
		episodes: listVideos(seriesState.library, 11),
	};
}

export function listMissingCodes(video: FakeVideo): string[] {
	return PROFILE_CODES.filter((code) => !video.presentCodes.includes(code));
}

function formatLanguage(code2: string): LanguageWire {
	return { name: LANGUAGE_NAMES[code2] ?? "", code2, forced: false, hi: false };
}

function formatSubtitles(video: FakeVideo): VideoWire {
	const path = `/media/${video.title.title}/${video.fileName}`;
	return {
		path,
		subtitles: video.presentCodes.map((code) => ({
			...formatLanguage(code),
			path: code === EMBEDDED_CODE ? null : path.replace(/mkv$/, `${code}.srt`),
		})),
		missing_subtitles: listMissingCodes(video).map(formatLanguage),
	};
}

export function formatMovie(video: FakeVideo): MovieWire {
	const { title, year } = video.title;
	return { radarrId: video.id, title, year: `${year}`, profileId: 1, ...formatSubtitles(video) };
}

export function formatSeries({ titleId, title }: FakeVideo): SeriesWire {
	return { sonarrSeriesId: titleId, tvdbId: title.tvdbId, profileId: 1 };
}

export function formatEpisode(video: FakeVideo): EpisodeWire {
	return {
		sonarrSeriesId: video.titleId,
		sonarrEpisodeId: video.id,
		...(video.episode ?? { season: 0, episode: 0, title: "" }),
		...formatSubtitles(video),
	};
}

export function formatMissingEpisode(video: FakeVideo): MissingEpisodeWire {
	return {
		sonarrSeriesId: video.titleId,
		sonarrEpisodeId: video.id,
		seriesTitle: video.title.title,
		episodeTitle: video.episode?.title ?? "",
		episode_number: `${video.episode?.season}x${video.episode?.episode}`,
		missing_subtitles: listMissingCodes(video).map(formatLanguage),
	};
}

const CANDIDATE_SEEDS = [
	["de", 71, "captionhub", "720p.HDTV.x264-OLD", "False"],
	["en", 96, "subarchive", "1080p.WEB-DL.x264-DEMO", "True"],
	["es", 94, "subarchive", "1080p.WEB-DL.x264-DEMO", "False"],
	["es", 78, "captionhub", "1080p.BluRay.x265-ALT", "False"],
	["pt-BR", 64, "captionhub", "1080p.WEB-DL.x264-DEMO", "False"],
] as const;

export function formatCandidates(video: FakeVideo): CandidateWire[] {
	return CANDIDATE_SEEDS.map(
		([language, score, provider, releaseSuffix, hearingImpaired], index) => ({
			provider,
			subtitle: `result-${video.id}-${index}`,
			language,
			score,
			forced: "False",
			hearing_impaired: hearingImpaired,
			original_format: "False",
			release_info: [`${formatReleaseTitle(video.title.title)}.${releaseSuffix}`],
		}),
	);
}
