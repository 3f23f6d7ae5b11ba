import type {
	DailyPlays,
	PlayRecord,
	Rankings,
	StatsPeriod,
	Stream,
	StreamActivity,
} from "~/models/stats/stats";
import type { PlayHistory, PlexLink } from "~/models/storage/play-history";
import type { ServiceClient } from "./service-client";

export type StatsSummary = {
	streamCount: number;
	transcodeCount: number;
	bandwidthKbps: number;
	isPlexReachable: boolean;
};

export interface PlayHistoryReads {
	/** Adds the movie and episode plays that `saved` lacks. Without `saved` it reads the whole history. */
	readPlayHistory(saved: PlayHistory | undefined, signal?: AbortSignal): Promise<PlayHistory>;
	/** The movies and series that Plex finds for `name`, with their catalogue ids. */
	searchPlex(serverId: string, name: string, signal?: AbortSignal): Promise<PlexLink[]>;
}

/** Tautulli. */
export interface StatsProvider extends ServiceClient, PlayHistoryReads {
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
