import type { HealthIssue } from "~/models/instances/health";
import type {
	SubtitleCandidate,
	SubtitleItem,
	SubtitleLanguage,
} from "~/models/subtitles/subtitle";
import {
	readBoolean,
	readNumber,
	readObjects,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import type {
	CandidateWire,
	EpisodeWire,
	HealthWire,
	LanguageWire,
	MissingEpisodeWire,
	MovieWire,
	SubtitleWire,
	VideoWire,
} from "./wire-types";

/** A default installation reports the disabled host check, so that issue has the severity `notice`. */
const HOST_CHECK_NOTICE_PATTERN = /host name checking/i;

function mapLanguage(row: Unverified<LanguageWire>): SubtitleLanguage {
	return {
		code: readString(row.code2),
		name: readString(row.name) || readString(row.code2).toUpperCase(),
		forced: readBoolean(row.forced),
		hearingImpaired: readBoolean(row.hi),
	};
}

export function mapLanguages(
	row: Unverified<VideoWire>,
): Pick<SubtitleItem, "present" | "missing"> {
	return {
		present: readObjects<SubtitleWire>(row.subtitles).map((subtitle) => ({
			...mapLanguage(subtitle),
			isEmbedded: !subtitle.path,
		})),
		missing: readObjects<LanguageWire>(row.missing_subtitles).map(mapLanguage),
	};
}

export function mapMovie(row: Unverified<MovieWire>, instanceId: string): SubtitleItem {
	return {
		instanceId,
		target: { titleId: readNumber(row.radarrId), episodeId: null },
		title: readString(row.title),
		episode: null,
		...mapLanguages(row),
	};
}

export function mapEpisode(
	row: Unverified<EpisodeWire>,
	instanceId: string,
	seriesTitle: string,
): SubtitleItem {
	return {
		instanceId,
		target: { titleId: readNumber(row.sonarrSeriesId), episodeId: readNumber(row.sonarrEpisodeId) },
		title: seriesTitle,
		episode: {
			seasonNumber: readNumber(row.season),
			episodeNumber: readNumber(row.episode),
			title: readString(row.title),
		},
		...mapLanguages(row),
	};
}

/** The list of missing subtitles names the same values differently, and joins the numbers as "1x2". */
export function mapMissingEpisode(
	row: Unverified<MissingEpisodeWire>,
	instanceId: string,
): SubtitleItem {
	const [season, episode] = readString(row.episode_number).split("x");
	const episodeRow = { ...row, season, episode, title: row.episodeTitle };
	return mapEpisode(episodeRow, instanceId, readString(row.seriesTitle));
}

/** Search results spell booleans as "True" and "False". */
function readFlag(value: unknown): boolean {
	return String(value).toLowerCase() === "true";
}

/** Bazarr's own codes for the regional languages that a search result names by their tag. */
const CODES_BY_TAG: Record<string, string> = { "pt-BR": "pb", "zh-TW": "zt", "es-MX": "ea" };

/** `namesByCode` is Bazarr's table of languages, so a result has the name that a title's list uses. */
export function mapCandidate(
	row: Unverified<CandidateWire>,
	namesByCode: Map<string, string>,
): SubtitleCandidate {
	const tag = readString(row.language);
	const code = CODES_BY_TAG[tag] ?? tag.replace(/-.*/, "");
	return {
		key: readString(row.subtitle),
		provider: readString(row.provider),
		language: mapLanguage({
			code2: code,
			name: namesByCode.get(code),
			forced: readFlag(row.forced),
			hi: readFlag(row.hearing_impaired),
		}),
		originalFormat: readFlag(row.original_format),
		scorePercent: readNumber(row.score),
		releaseName: readStrings(row.release_info)[0] ?? null,
	};
}

export function mapHealthIssue(row: Unverified<HealthWire>, instanceId: string): HealthIssue {
	const message = [readString(row.object), readString(row.issue)].filter(Boolean).join(": ");
	return {
		instanceId,
		source: message,
		severity: HOST_CHECK_NOTICE_PATTERN.test(message) ? "notice" : "warning",
		message,
		helpUrl: null,
	};
}
