import type { TmdbReference } from "~/models/discovery/discovery";

export type RequestStatus =
	"pending" | "approved" | "declined" | "failed" | "completed" | "unknown";

export type Availability =
	"not_requested" | "pending" | "processing" | "partially_available" | "available" | "blocklisted";

export const REQUEST_FILTERS = ["pending", "approved", "failed", "all"] as const;

export type RequestFilter = (typeof REQUEST_FILTERS)[number];

/** The id of the user as whom Seerr's API key acts. */
export const ADMINISTRATOR_ID = 1;

/** `requesterId` is null for the requests of everyone. */
export type RequestSelection = { filter: RequestFilter; requesterId: number | null };

export type Requester = { userId: number; name: string };

/** A title as Seerr records it. `tvdbId` is null for a movie, and for a series that TMDB did not link to TheTVDB when it was requested. */
export type MediaReference = TmdbReference & { tvdbId: number | null };

export type RequestAction = "approve" | "decline" | "retry";

/** Seerr lists a request without its title: see `RequestedTitle`. */
export type MediaRequest = MediaReference & {
	instanceId: string;
	id: number;
	status: RequestStatus;
	availability: Availability;
	is4k: boolean;
	requesterName: string;
	/** Ascending. Empty for a movie. */
	seasonNumbers: number[];
	/** ISO 8601 instant. */
	createdAt: string;
	/** The title's id in the manager of this resolution. Null until that manager has the title. */
	managerTitleId: number | null;
	/** Seerr uses its own default for each null value. */
	destination: { serverId: number | null; profileId: number | null; rootFolder: string | null };
};

export type RequestedTitle = {
	title: string;
	year: number | null;
	posterPath: string | null;
};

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

export type NewRequest = MediaReference & {
	is4k: boolean;
	seasonNumbers: number[];
	/** The user whose request and quota it is. The default is the API key's administrator. */
	userId?: number;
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

/** Orders requests and issues, newest first. */
export function compareCreationTimes(
	first: { createdAt: string },
	second: { createdAt: string },
): number {
	return second.createdAt.localeCompare(first.createdAt);
}
