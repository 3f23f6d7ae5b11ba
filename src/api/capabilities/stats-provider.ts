import type { DailyPlays, PlayRecord, Rankings, StreamActivity } from "~/models/stats/stats";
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
	getActivity(signal?: AbortSignal): Promise<StreamActivity>;
	/** One entry for each of the last `STATS_PERIOD_DAYS` days, oldest first. */
	listDailyPlays(signal?: AbortSignal): Promise<DailyPlays[]>;
	/** The most played titles and most active users of the last `STATS_PERIOD_DAYS` days. */
	getRankings(signal?: AbortSignal): Promise<Rankings>;
	/** Finished plays, newest first. */
	listRecentPlays(signal?: AbortSignal): Promise<PlayRecord[]>;
}
