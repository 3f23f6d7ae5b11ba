import type { Release } from "./release";

export const RELEASE_SORTS = ["best", "seeders", "largest", "smallest", "newest"] as const;

export type ReleaseSort = (typeof RELEASE_SORTS)[number];

/** Lower ranks come first. The sort is stable, so `best` keeps the manager's own ranking. */
const RANK_GETTERS: Record<ReleaseSort, (release: Release) => number> = {
	best: ({ rejections }) => Number(rejections.length > 0),
	seeders: ({ seederCount }) => -(seederCount ?? -1),
	largest: ({ sizeBytes }) => -sizeBytes,
	smallest: ({ sizeBytes }) => sizeBytes || Number.MAX_SAFE_INTEGER,
	newest: ({ ageHours }) => ageHours ?? Number.MAX_SAFE_INTEGER,
};

export function sortReleases(releases: readonly Release[], sort: ReleaseSort): Release[] {
	const getRank = RANK_GETTERS[sort];
	return [...releases].sort((first, second) => getRank(first) - getRank(second));
}
