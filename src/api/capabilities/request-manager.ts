import type { DiscoveryDetail, TmdbReference } from "~/models/discovery/discovery";
import type { ItemRange, Page } from "~/models/paging";
import type {
	MediaRequest,
	NewRequest,
	RequestAction,
	RequestedTitle,
	RequestFilter,
	RequestOptions,
} from "~/models/requests/media-request";
import type { ServiceClient } from "./service-client";

export type RequestSummary = { pendingCount: number; approvedCount: number };

/** Seerr, Overseerr and Jellyseerr. */
export interface RequestManager extends ServiceClient {
	getSummary(signal?: AbortSignal): Promise<RequestSummary>;
	/** Newest first. */
	listRequests(
		filter: RequestFilter,
		range: ItemRange,
		signal?: AbortSignal,
	): Promise<Page<MediaRequest>>;
	/** The titles that are requested in either resolution and not available yet. */
	listOpenRequests(signal?: AbortSignal): Promise<TmdbReference[]>;
	getRequest(requestId: number, signal?: AbortSignal): Promise<MediaRequest>;
	getRequestedTitle(reference: TmdbReference, signal?: AbortSignal): Promise<RequestedTitle>;
	/** TMDB's details without a TMDB credential, and without recommendations. */
	getTitleDetail(reference: TmdbReference, signal?: AbortSignal): Promise<DiscoveryDetail>;
	updateRequest(requestId: number, action: RequestAction): Promise<MediaRequest>;
	getRequestOptions(reference: TmdbReference, signal?: AbortSignal): Promise<RequestOptions>;
	createRequest(request: NewRequest): Promise<MediaRequest>;
}
