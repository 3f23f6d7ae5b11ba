import { t } from "~/i18n";
import { formatEpisodeCode, joinLabels } from "~/i18n/format";
import type { PlayedMedia } from "~/models/stats/stats";

export function formatSubtitle({ episode, subtitle }: PlayedMedia): string {
	return joinLabels(
		episode && formatEpisodeCode(episode.seasonNumber, episode.episodeNumber),
		subtitle,
	);
}

export function formatPlayCount(count: number): string {
	return t("stats.playCount", { count });
}

export function formatBandwidth(kilobitsPerSecond: number): string {
	const amount = Math.round(kilobitsPerSecond / 100) / 10;
	return t("stats.streams.bandwidth", { amount });
}
