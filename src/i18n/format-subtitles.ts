import type { SubtitleItem, SubtitleLanguage } from "~/models/subtitles/subtitle";
import { t } from ".";
import { formatEpisodeCode, joinLabels } from "./format";

export function formatLanguage({ name, forced, hearingImpaired }: SubtitleLanguage): string {
	if (forced) return t("subtitles.language.forced", { name });
	return hearingImpaired ? t("subtitles.language.hearingImpaired", { name }) : name;
}

export function formatLanguages(languages: SubtitleLanguage[]): string {
	return [...new Set(languages.map(formatLanguage))].join(", ");
}

/** Null for a movie. */
export function formatEpisode({ episode }: SubtitleItem): string | null {
	return (
		episode &&
		joinLabels(formatEpisodeCode(episode.seasonNumber, episode.episodeNumber), episode.title)
	);
}
