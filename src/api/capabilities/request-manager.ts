import type { DiscoveryDetail, DiscoveryKind, TmdbReference } from "~/models/discovery/discovery";
import type { ItemRange, Page } from "~/models/paging";
import type { IssueStatus, MediaIssue } from "~/models/requests/media-issue";
import type {
	MediaRequest,
	NewRequest,
	RequestAction,
	RequestedTitle,
	Requester,
	RequestOptions,
	RequestSelection,
} from "~/models/requests/media-request";
import type { RequestEdit, RequestServer, ServerOptions } from "~/models/requests/request-edit";
import type { RequestIndex } from "~/models/storage/play-history";
import type { ServiceClient } from "./service-client";

export type RequestSummary = {
	pendingCount: number;
	approvedCount: number;
	openIssueCount: number;
};

export interface RequestReads {
	/** Newest first. */
	listRequests(
		selection: RequestSelection,
		range: ItemRange,
		signal?: AbortSignal,
	): Promise<Page<MediaRequest>>;
	/** The titles that are requested in either resolution and not available yet. */
	listOpenRequests(signal?: AbortSignal): Promise<TmdbReference[]>;
	getRequest(requestId: number, signal?: AbortSignal): Promise<MediaRequest>;
	getRequestedTitle(reference: TmdbReference, signal?: AbortSignal): Promise<RequestedTitle>;
	/** TMDB's details without a TMDB credential, and without recommendations and the collection. */
	getTitleDetail(reference: TmdbReference, signal?: AbortSignal): Promise<DiscoveryDetail>;
	getRequestOptions(reference: TmdbReference, signal?: AbortSignal): Promise<RequestOptions>;
	/** In the order of their names. */
	listUsers(signal?: AbortSignal): Promise<Requester[]>;
	/** The managers to which Seerr passes requests of `kind`. */
	listServers(kind: DiscoveryKind, signal?: AbortSignal): Promise<RequestServer[]>;
	getServerOptions(
		kind: DiscoveryKind,
		serverId: number,
		signal?: AbortSignal,
	): Promise<ServerOptions>;
}

/** Each method resolves only when reading the request back shows its result. */
export interface RequestChanges {
	/** Rejects without a change when the request has been decided otherwise. */
	updateRequest(requestId: number, action: RequestAction): Promise<MediaRequest>;
	/** Only for a pending request, which stays pending. */
	editRequest(requestId: number, edit: RequestEdit): Promise<MediaRequest>;
	/** The manager keeps the title and its downloads. */
	deleteRequest(requestId: number): Promise<void>;
	/** Seerr approves it at once. */
	createRequest(request: NewRequest): Promise<MediaRequest>;
}

export interface IssueOperations {
	/** Newest first. The replies of these issues have no `authorName`. */
	listIssues(
		status: IssueStatus,
		range: ItemRange,
		signal?: AbortSignal,
	): Promise<Page<MediaIssue>>;
	getIssue(issueId: number, signal?: AbortSignal): Promise<MediaIssue>;
	/** Returns the issue with the reply. */
	addIssueReply(issueId: number, message: string): Promise<MediaIssue>;
	setIssueStatus(issueId: number, status: IssueStatus): Promise<void>;
}

/** Seerr, Overseerr and Jellyseerr. */
export interface RequestManager
	extends ServiceClient,
		RequestReads,
		RequestChanges,
		IssueOperations {
	getSummary(signal?: AbortSignal): Promise<RequestSummary>;
	/** The Plex items and the requests of all titles, in one request for each 2,000 of them. */
	readRequestIndex(signal?: AbortSignal): Promise<RequestIndex>;
}
