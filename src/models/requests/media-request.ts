import type { DiscoveryDetail, TmdbReference } from "~/models/discovery/discovery";

export type RequestStatus =
	"pending" | "approved" | "declined" | "failed" | "completed" | "unknown";

export type Availability =
	"not_requested" | "pending" | "processing" | "partially_available" | "available" | "blocklisted";

export const REQUEST_FILTERS = ["pending", "approved", "failed", "all"] as const;

export type RequestFilter = (typeof REQUEST_FILTERS)[number];

export type RequestAction = "approve" | "decline" | "retry";

/** Seerr lists a request without its title: see `RequestedTitle`. */
export type MediaRequest = TmdbReference & {
	instanceId: string;
	id: number;
	status: RequestStatus;
	availability: Availability;
	is4k: boolean;
	requesterName: string;
	/** Ascending. Empty for a film. */
	seasonNumbers: number[];
	/** ISO 8601 instant. */
	createdAt: string;
};

export type RequestedTitle = {
	title: string;
	year: number | null;
	posterPath: string | null;
};

export type RequestDetail = { request: MediaRequest; title: DiscoveryDetail };

type SeasonAvailability = {
	seasonNumber: number;
	episodeCount: number;
	availability: Availability;
};

/** The state of a title in one resolution. Seerr tracks standard and 4K separately. */
export type RequestTier = { availability: Availability; seasons: SeasonAvailability[] };

export type RequestOptions = {
	standard: RequestTier;
	/** Null when the server takes no 4K requests for this kind. */
	ultraHd: RequestTier | null;
	/** False when a series can be requested only as a whole. */
	canSelectSeasons: boolean;
	tvdbId: number | null;
};

export type NewRequest = TmdbReference & {
	is4k: boolean;
	seasonNumbers: number[];
	tvdbId: number | null;
};

export function listRequestableSeasons({ availability, seasons }: RequestTier): number[] {
	if (availability === "blocklisted") return [];
	return seasons
		.filter((season) => season.availability === "not_requested")
		.map((season) => season.seasonNumber);
}

export function isRequestable(kind: TmdbReference["kind"], tier: RequestTier): boolean {
	if (kind === "movie") return tier.availability === "not_requested";
	return listRequestableSeasons(tier).length > 0;
}

/** Writes ascending numbers with consecutive ones joined: `[1, 2, 3, 5]` gives "1–3, 5". */
export function formatNumberRanges(numbers: number[]): string {
	const ranges: { first: number; last: number }[] = [];
	for (const number of numbers) {
		const range = ranges.at(-1);
		if (range?.last === number - 1) range.last = number;
		else ranges.push({ first: number, last: number });
	}
	return ranges.map(({ first, last }) => (first === last ? first : `${first}–${last}`)).join(", ");
}

/** Newest first. */
export function compareRequests(first: MediaRequest, second: MediaRequest): number {
	return second.createdAt.localeCompare(first.createdAt);
}
