import { groupBy } from "~/models/group-by";
import type { TitleDetail } from "~/models/library/title";

export type SubtitleLanguage = {
	/** Bazarr's two-letter code. */
	code: string;
	name: string;
	forced: boolean;
	hearingImpaired: boolean;
};

export type SubtitleKind = "movie" | "series";

/** A video file, by the ids of the manager that Bazarr serves. `episodeId` is null for a movie. */
export type SubtitleTarget = { titleId: number; episodeId: number | null };

export type SubtitleItem = {
	instanceId: string;
	target: SubtitleTarget;
	/** The title of the movie or series. */
	title: string;
	episode: { seasonNumber: number; episodeNumber: number; title: string } | null;
	/** Empty in lists of missing subtitles, which do not report it. */
	present: (SubtitleLanguage & { isEmbedded: boolean })[];
	missing: SubtitleLanguage[];
};

export type TitleSubtitles = {
	/** Without a language profile Bazarr reports nothing as missing. */
	hasProfile: boolean;
	items: SubtitleItem[];
};

/** A result of a manual search. */
export type SubtitleCandidate = {
	/** Opaque. It expires after one hour. */
	key: string;
	provider: string;
	language: SubtitleLanguage;
	originalFormat: boolean;
	scorePercent: number;
	releaseName: string | null;
};

/** The fields that are compared with Bazarr's entry for `remoteId`, because the ids of two managers overlap. */
export type TitleIdentity = Pick<
	TitleDetail,
	"kind" | "remoteId" | "externalId" | "title" | "year" | "files"
>;

export type ManagerCandidate = {
	instanceId: string;
	kind: SubtitleKind;
	baseUrl: string;
	apiKey: string;
};

export function getLanguageKey({ code, forced, hearingImpaired }: SubtitleLanguage): string {
	return `${code}:${forced}:${hearingImpaired}`;
}

export function getTargetKey({ titleId, episodeId }: SubtitleTarget): string {
	return `${titleId}:${episodeId}`;
}

/** The key of `item` in the `itemKeys` of a write. */
export function getSubtitleItemKey({ instanceId, target }: SubtitleItem): string {
	return `subtitles/${instanceId}/${getTargetKey(target)}`;
}

export type SeasonSubtitles = { seasonNumber: number; items: SubtitleItem[] };

/** The latest season first, and its episodes in order. */
export function groupBySeason(items: SubtitleItem[]): SeasonSubtitles[] {
	return [...groupBy(items, ({ episode }) => episode?.seasonNumber ?? 0)]
		.sort(([left], [right]) => right - left)
		.map(([seasonNumber, group]) => ({
			seasonNumber,
			items: group.sort(
				(left, right) => (left.episode?.episodeNumber ?? 0) - (right.episode?.episodeNumber ?? 0),
			),
		}));
}
