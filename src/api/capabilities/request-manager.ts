import type { ServiceClient } from "./service-client";

export type RequestSummary = { pendingCount: number; approvedCount: number };

/** Seerr, Overseerr and Jellyseerr. */
export interface RequestManager extends ServiceClient {
	getSummary(signal?: AbortSignal): Promise<RequestSummary>;
}
