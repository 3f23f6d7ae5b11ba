import { t } from "~/i18n";
import { formatEpisodeCode, joinLabels } from "~/i18n/format";
import type { SubtitleItem, SubtitleLanguage } from "~/models/subtitles/subtitle";

export function formatLanguage({
	name,
	forced,
	hearingImpaired,
}: Omit<SubtitleLanguage, "code">): string {
	if (forced) return t("subtitles.language.forced", { name });
	return hearingImpaired ? t("subtitles.language.hearingImpaired", { name }) : name;
}

export function formatLanguages(languages: SubtitleLanguage[]): string {
	return [...new Set(languages.map(formatLanguage))].join(", ");
}

/** Null for a film. */
export function formatEpisode({ episode }: SubtitleItem): string | null {
	return (
		episode &&
		joinLabels(formatEpisodeCode(episode.seasonNumber, episode.episodeNumber), episode.title)
	);
}
