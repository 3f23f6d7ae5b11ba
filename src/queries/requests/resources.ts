import type { DiscoveryKind } from "~/models/discovery/discovery";
import type { IssueStatus } from "~/models/requests/media-issue";
import type { RequestFilter } from "~/models/requests/media-request";

/** The query keys of the requests domain, after the instance id. */
export type RequestResource =
	| ["requests", RequestFilter, requesterId: number | null]
	| ["openRequests"]
	| ["request", requestId: number]
	| ["requestedTitle", DiscoveryKind, tmdbId: number]
	| ["requestedTitleDetail", DiscoveryKind, tmdbId: number]
	| ["requestOptions", DiscoveryKind, tmdbId: number]
	| ["requesters"]
	| ["requestServers", DiscoveryKind]
	| ["requestServerOptions", DiscoveryKind, serverId: number]
	| ["issues", IssueStatus]
	| ["issue", issueId: number];
