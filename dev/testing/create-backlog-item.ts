import type { BacklogItem } from "~/models/library/backlog";

/** A monitored, aired and never searched episode of series 1. Its id is `episodeNumber`. */
export function createEpisodeItem(
	episodeNumber: number,
	{
		isSeasonMissing = false,
		...overrides
	}: Partial<BacklogItem> & { isSeasonMissing?: boolean } = {},
): BacklogItem {
	return {
		instanceId: "sonarr",
		title: { titleId: 1, kind: "series", title: "Northbound", poster: null },
		scope: { type: "part", titleId: 1, partId: episodeNumber },
		subject: { type: "episode", seasonNumber: 2, episodeNumber, title: "Lantern", isSeasonMissing },
		releaseAt: `2026-01-0${episodeNumber}T20:00:00Z`,
		isReleased: true,
		isTitleMonitored: true,
		isMonitored: true,
		tagIds: [],
		hasFile: false,
		fileQuality: null,
		lastSearchAt: null,
		reportsSearches: true,
		...overrides,
	};
}
