import type { ServiceClient } from "./service-client";

export type StatsSummary = {
	streamCount: number;
	transcodeCount: number;
	bandwidthKbps: number;
	isPlexReachable: boolean;
};

/** Tautulli. */
export interface StatsProvider extends ServiceClient {
	getSummary(signal?: AbortSignal): Promise<StatsSummary>;
}
