import type { CoveredPart } from "~/models/queue/queue-item";
import { formatEpisodeCode, formatSeasonName } from "./format";
import { t } from "./index";

const MAX_LISTED_EPISODE_COUNT = 2;

/**
 * Names what a download covers: "S02E07", "Season 1", an album or a count. Null for a movie or a
 * book.
 */
export function describeParts(parts: CoveredPart[]): string | null {
	const [firstPart] = parts;
	if (!firstPart) return null;
	const { seasonNumber } = firstPart;
	if (seasonNumber === null)
		return parts.length === 1 ? firstPart.title : t("common.albumCount", { count: parts.length });
	if (parts.length <= MAX_LISTED_EPISODE_COUNT)
		return parts
			.map((part) => ({ season: part.seasonNumber ?? 0, episode: part.episodeNumber ?? 0 }))
			.sort((left, right) => left.season - right.season || left.episode - right.episode)
			.map(({ season, episode }) => formatEpisodeCode(season, episode))
			.join(", ");
	const seasonCount = new Set(parts.map((part) => part.seasonNumber)).size;
	if (seasonCount > 1) return t("common.seasonCount", { count: seasonCount });
	return formatSeasonName(seasonNumber);
}

/** "10 episodes" for a pack, otherwise null. */
export function describePackSize(parts: CoveredPart[]): string | null {
	const isPack = parts.length > MAX_LISTED_EPISODE_COUNT && parts[0]?.seasonNumber !== null;
	return isPack ? t("common.episodeCount", { count: parts.length }) : null;
}
