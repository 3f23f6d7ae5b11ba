import type { TmdbReference } from "~/models/discovery/discovery";
import type { RequestFilter } from "~/models/requests/media-request";

/** The query keys of the requests domain, after the instance id. */
export type RequestResource =
	| ["requests", RequestFilter]
	| ["openRequests"]
	| ["requestDetail", requestId: number]
	| ["requestedTitle", kind: TmdbReference["kind"], tmdbId: number]
	| ["requestOptions", kind: TmdbReference["kind"], tmdbId: number];
