import type { ImageLocation, TitlePart } from "./title";

/** One episode with the fields that a season's list omits. */
export type Episode = TitlePart & {
	seasonNumber: number;
	absoluteNumber: number | null;
	overview: string;
	/** A third-party URL, because Sonarr keeps no copy of an episode's image. */
	still: ImageLocation | null;
	/** ISO 8601 instant. Null when Sonarr has recorded no search. */
	lastSearchedAt: string | null;
};
