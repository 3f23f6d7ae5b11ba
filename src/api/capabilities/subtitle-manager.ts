import type { ItemRange, Page } from "~/models/paging";
import type {
	ManagerCandidate,
	SubtitleCandidate,
	SubtitleItem,
	SubtitleKind,
	SubtitleLanguage,
	SubtitleTarget,
	TitleIdentity,
	TitleSubtitles,
} from "~/models/subtitles/subtitle";
import type { ServiceClient } from "./service-client";

export type SubtitleSummary = { missingEpisodeCount: number; missingMovieCount: number };

/** Both count one for each language of each episode. */
export type SeriesSearchResult = { foundCount: number; missingCount: number };

export interface SubtitleSearches {
	/** Runs the automatic search for `languages` and returns those that are still missing. */
	searchLanguages(
		target: SubtitleTarget,
		languages: SubtitleLanguage[],
		signal?: AbortSignal,
	): Promise<SubtitleLanguage[]>;
	/** Runs the automatic search for everything that one series lacks, and resolves when it ends. */
	searchSeries(seriesId: number, signal?: AbortSignal): Promise<SeriesSearchResult>;
	/** Starts the automatic search for every movie or every episode. */
	searchAllMissing(kind: SubtitleKind): Promise<void>;
	/** The manual search. Best match first. */
	listCandidates(target: SubtitleTarget, signal?: AbortSignal): Promise<SubtitleCandidate[]>;
	/** Resolves when the server has saved the subtitle. */
	downloadCandidate(target: SubtitleTarget, candidate: SubtitleCandidate): Promise<void>;
}

/** Bazarr. */
export interface SubtitleManager extends ServiceClient, SubtitleSearches {
	/** Counts the episodes and movies that lack at least one language. */
	getSummary(signal?: AbortSignal): Promise<SubtitleSummary>;
	/** Returns the instance ids of the candidates that this Bazarr is configured to serve. */
	findServedManagers(candidates: ManagerCandidate[], signal?: AbortSignal): Promise<string[]>;
	/** Null when Bazarr has no entry with the title's id, or that entry is another title or file. */
	getTitleSubtitles(title: TitleIdentity, signal?: AbortSignal): Promise<TitleSubtitles | null>;
	listMissing(
		kind: SubtitleKind,
		range: ItemRange,
		signal?: AbortSignal,
	): Promise<Page<SubtitleItem>>;
}
