import type { ImageLocation } from "~/models/library/title";
import type {
	DailyPlays,
	PlaybackMethod,
	PlayedMedia,
	PlayRecord,
	RankedEntry,
	Rankings,
	Stream,
} from "~/models/stats/stats";
import {
	readArray,
	readEnum,
	readNumber,
	readObjects,
	readOptionalNumber,
	readOptionalString,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import { encodeParameters } from "../http/encode";
import { mapStreamDetail, readResolution } from "./stream-detail";
import type {
	ChartSeriesWire,
	ChartWire,
	HistoryRowWire,
	HomeStatWire,
	MediaWire,
	RankedRowWire,
	SessionWire,
	UserNameWire,
} from "./wire-types";

export const API_PATH = "/api/v2";

const POSTER_SIZE = { width: 240, height: 360, fallback: "poster" };

const PLAYBACK_METHODS: Record<string, PlaybackMethod> = {
	copy: "direct_stream",
	transcode: "transcode",
};

/** The location holds no API key, so it can be cached. The client's `images` adds the key. */
function mapImage(plexPath: unknown): ImageLocation | null {
	const img = readOptionalString(plexPath);
	if (!img) return null;
	return `${API_PATH}?${encodeParameters({ cmd: "pms_image_proxy", img, img_format: "jpg", ...POSTER_SIZE })}`;
}

function readUserName(row: Unverified<UserNameWire>): string {
	return readString(row.friendly_name) || readString(row.user);
}

function mapEpisode(row: Unverified<MediaWire>): PlayedMedia["episode"] {
	const seasonNumber = readOptionalNumber(row.parent_media_index);
	const episodeNumber = readOptionalNumber(row.media_index);
	return seasonNumber === null || episodeNumber === null ? null : { seasonNumber, episodeNumber };
}

function mapPlayedMedia(row: Unverified<MediaWire>): PlayedMedia {
	const parentTitle = readOptionalString(row.grandparent_title);
	if (!parentTitle) {
		return {
			title: readString(row.title) || readString(row.full_title),
			subtitle: readOptionalNumber(row.year)?.toString() ?? null,
			episode: null,
			poster: mapImage(row.thumb),
		};
	}
	const isEpisode = row.media_type === "episode";
	const parentThumb = isEpisode ? row.grandparent_thumb : row.parent_thumb;
	return {
		title: parentTitle,
		subtitle: readOptionalString(row.title),
		episode: isEpisode ? mapEpisode(row) : null,
		poster: mapImage(parentThumb || row.thumb),
	};
}

export function mapStream(row: Unverified<SessionWire>, instanceId: string): Stream {
	const durationSeconds = readNumber(row.duration) / 1000;
	const hasProgress = durationSeconds > 0 && readNumber(row.live) === 0;
	return {
		...mapPlayedMedia(row),
		instanceId,
		id: String(row.session_key),
		sessionId: readOptionalString(row.session_id),
		userName: readUserName(row),
		playerName: readOptionalString(row.player),
		state: readEnum<Stream["state"]>(
			row.state,
			{ paused: "paused", buffering: "buffering" },
			"playing",
		),
		progress: hasProgress
			? {
					positionSeconds: Math.min(readNumber(row.view_offset) / 1000, durationSeconds),
					durationSeconds,
				}
			: null,
		// Music has no resolution, only a profile such as "320 kbps".
		quality:
			readResolution(row.stream_video_full_resolution) ?? readOptionalString(row.quality_profile),
		method: readEnum(row.transcode_decision, PLAYBACK_METHODS, "direct_play"),
		bandwidthKbps: readOptionalNumber(row.bandwidth),
		isRemote: row.location === "wan" || row.location === "cellular",
		detail: mapStreamDetail(row),
	};
}

/** Newer versions add a series named Total, which would double every count. */
export function mapDailyPlays(chart: Unverified<ChartWire>): DailyPlays[] {
	const countsBySeries = readObjects<ChartSeriesWire>(chart.series)
		.filter((series) => series.name !== "Total")
		.map((series) => readArray(series.data));
	return readStrings(chart.categories).map((date, index) => ({
		date,
		playCount: countsBySeries.reduce((sum, counts) => sum + readNumber(counts[index]), 0),
	}));
}

function mapRankedTitle(row: Unverified<RankedRowWire>): RankedEntry {
	return {
		name: readString(row.title),
		playCount: readNumber(row.total_plays),
		poster: mapImage(row.grandparent_thumb || row.thumb),
	};
}

export function mapRankings(stats: Unverified<HomeStatWire>[]): Rankings {
	const listRows = (statId: string) =>
		readObjects<RankedRowWire>(stats.find((stat) => stat.stat_id === statId)?.rows);
	return {
		movies: listRows("top_movies").map(mapRankedTitle),
		series: listRows("top_tv").map(mapRankedTitle),
		artists: listRows("top_music").map(mapRankedTitle),
		users: listRows("top_users").map((row) => ({
			name: readUserName(row),
			playCount: readNumber(row.total_plays),
			poster: null,
		})),
	};
}

export function mapPlayRecord(row: Unverified<HistoryRowWire>, instanceId: string): PlayRecord {
	return {
		...mapPlayedMedia(row),
		instanceId,
		id: readNumber(row.row_id),
		userName: readUserName(row),
		startedAt: new Date(readNumber(row.started) * 1000).toISOString(),
		percentComplete: readNumber(row.percent_complete),
	};
}
