import type { ImageLocation } from "~/models/library/title";
import type { StreamDetail } from "./stream-detail";

export type PlaybackMethod = "direct_play" | "direct_stream" | "transcode";

export type PlayedMedia = {
	/** The movie, series or artist. */
	title: string;
	/** The episode or track, or the year of a movie. */
	subtitle: string | null;
	episode: { seasonNumber: number; episodeNumber: number } | null;
	poster: ImageLocation | null;
};

export type Stream = PlayedMedia & {
	instanceId: string;
	/** Plex's session key, which it reuses after a restart. */
	id: string;
	/** Plex's id of this playback. Some players have none. */
	sessionId: string | null;
	userName: string;
	playerName: string | null;
	state: "playing" | "paused" | "buffering";
	/** Null for live TV and photos. */
	progress: { positionSeconds: number; durationSeconds: number } | null;
	quality: string | null;
	method: PlaybackMethod;
	bandwidthKbps: number | null;
	isRemote: boolean;
	/** Null in a stream that cache format 1 stored. */
	detail: StreamDetail | null;
};

export type StreamActivity = { isPlexReachable: boolean; streams: Stream[] };

/** `date` is a calendar date (`YYYY-MM-DD`) in the server's time zone and is never converted. */
export type DailyPlays = { date: string; playCount: number };

export type RankedEntry = { name: string; playCount: number; poster: ImageLocation | null };

export type Rankings = {
	movies: RankedEntry[];
	series: RankedEntry[];
	artists: RankedEntry[];
	users: RankedEntry[];
};

export type PlayRecord = PlayedMedia & {
	instanceId: string;
	id: number;
	userName: string;
	/** ISO 8601 instant. */
	startedAt: string;
	percentComplete: number;
};

export const STATS_PERIODS = [7, 30, 90] as const;

/** A number of days that ends today. */
export type StatsPeriod = (typeof STATS_PERIODS)[number];

export const DEFAULT_STATS_PERIOD: StatsPeriod = 30;

export function isSameStream(first: Stream, second: Stream): boolean {
	return first.id === second.id && first.sessionId === second.sessionId;
}

export function sumBandwidthKbps(streams: Stream[]): number {
	return streams.reduce((sum, stream) => sum + (stream.bandwidthKbps ?? 0), 0);
}

export function summarizePlays(days: DailyPlays[]): { total: number; peak: DailyPlays | null } {
	let total = 0;
	let peak: DailyPlays | null = null;
	for (const day of days) {
		total += day.playCount;
		if (day.playCount > (peak?.playCount ?? 0)) peak = day;
	}
	return { total, peak };
}

const MAX_TICK_INTERVALS = 4;

/** Ascending whole axis values from 0 to at least `maximum`, in steps of 1, 2 or 5 times a power of ten. */
export function getAxisTicks(maximum: number): number[] {
	const minimumStep = Math.max(1, maximum / MAX_TICK_INTERVALS);
	const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
	const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minimumStep) ?? 10);
	const intervalCount = Math.max(1, Math.ceil(maximum / step));
	return Array.from({ length: intervalCount + 1 }, (_, index) => index * step);
}
