import type { Title } from "~/models/library/title";

/** A monitored movie that is on disk, with `overrides` applied. */
export function createTitle(overrides: Partial<Title> = {}): Title {
	return {
		instanceId: "main",
		remoteId: 1,
		kind: "movie",
		externalId: null,
		tmdbId: null,
		title: "Low Tide",
		year: 2020,
		poster: null,
		monitored: true,
		hasFile: true,
		isIncomplete: false,
		isMissing: false,
		sizeBytes: 1e9,
		addedAt: "2026-01-01T00:00:00Z",
		searchAlias: null,
		rating: null,
		status: "released",
		nextReleaseAt: null,
		genres: [],
		qualityProfileId: 1,
		tagIds: [],
		rootFolderPath: null,
		fileQuality: null,
		isCutoffUnmet: false,
		...overrides,
	};
}
