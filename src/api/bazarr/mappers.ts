import type { HealthIssue } from "~/models/instances/health";
import type {
	SubtitleCandidate,
	SubtitleItem,
	SubtitleLanguage,
} from "~/models/subtitles/subtitle";
import {
	type JsonObject,
	readBoolean,
	readNumber,
	readObjects,
	readString,
	readStrings,
} from "../http/decode";

/** Every default installation reports this, so it must not count as a warning. */
const HOST_CHECK_NOTICE_PATTERN = /host name checking/i;

function mapLanguage(row: JsonObject): SubtitleLanguage {
	return {
		code: readString(row.code2),
		name: readString(row.name) || readString(row.code2),
		forced: readBoolean(row.forced),
		hearingImpaired: readBoolean(row.hi),
	};
}

export function mapLanguages(row: JsonObject): Pick<SubtitleItem, "present" | "missing"> {
	return {
		present: readObjects(row.subtitles).map((subtitle) => ({
			...mapLanguage(subtitle),
			isEmbedded: !subtitle.path,
		})),
		missing: readObjects(row.missing_subtitles).map(mapLanguage),
	};
}

export function mapMovie(row: JsonObject, instanceId: string): SubtitleItem {
	return {
		instanceId,
		target: { titleId: readNumber(row.radarrId), episodeId: null },
		title: readString(row.title),
		episode: null,
		...mapLanguages(row),
	};
}

export function mapEpisode(row: JsonObject, instanceId: string, seriesTitle: string): SubtitleItem {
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
export function mapMissingEpisode(row: JsonObject, instanceId: string): SubtitleItem {
	const [season, episode] = readString(row.episode_number).split("x");
	const episodeRow = { ...row, season, episode, title: row.episodeTitle };
	return mapEpisode(episodeRow, instanceId, readString(row.seriesTitle));
}

/** Search results spell booleans as "True" and "False". */
function readFlag(value: unknown): boolean {
	return String(value).toLowerCase() === "true";
}

export function mapCandidate(row: JsonObject): SubtitleCandidate {
	return {
		key: readString(row.subtitle),
		provider: readString(row.provider),
		languageCode: readString(row.language),
		forced: readFlag(row.forced),
		hearingImpaired: readFlag(row.hearing_impaired),
		originalFormat: readFlag(row.original_format),
		scorePercent: readNumber(row.score),
		releaseName: readStrings(row.release_info)[0] ?? null,
	};
}

export function mapHealthIssue(row: JsonObject, instanceId: string): HealthIssue {
	const message = [readString(row.object), readString(row.issue)].filter(Boolean).join(": ");
	return {
		instanceId,
		source: message,
		severity: HOST_CHECK_NOTICE_PATTERN.test(message) ? "notice" : "warning",
		message,
		helpUrl: null,
	};
}
