import type {
	DailyPlays,
	PlayRecord,
	Rankings,
	StatsPeriod,
	Stream,
	StreamActivity,
} from "~/models/stats/stats";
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
	/** Resolves when Plex no longer lists the stream. An empty `message` shows Plex's default text. */
	stopStream(stream: Stream, message: string): Promise<void>;
	/** One entry for each of the last `period` days, oldest first. */
	listDailyPlays(period: StatsPeriod, signal?: AbortSignal): Promise<DailyPlays[]>;
	/** The most played titles and most active users of the last `period` days. */
	getRankings(period: StatsPeriod, signal?: AbortSignal): Promise<Rankings>;
	/** Finished plays, newest first. */
	listRecentPlays(signal?: AbortSignal): Promise<PlayRecord[]>;
}
