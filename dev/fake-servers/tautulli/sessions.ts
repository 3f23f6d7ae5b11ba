import type { PlaybackWire, SessionWire } from "~/api/tautulli/wire-types";
import { MINUTE_MS } from "~/models/duration";
import { type CatalogTitle, getCuratedTitle } from "../catalog/catalog";
import { formatMedia } from "./plays";

const DIRECT_PLAY: PlaybackWire = {
	player: "Living Room TV",
	product: "Plex for Android (TV)",
	platform: "Android",
	state: "playing",
	location: "lan",
	relayed: 0,
	transcode_decision: "direct play",
	quality_profile: "Original",
	bandwidth: "17200",
	bitrate: "16400",
	stream_bitrate: "16400",
	container: "mkv",
	stream_container: "mkv",
	stream_video_decision: "direct play",
	video_codec: "hevc",
	stream_video_codec: "hevc",
	video_full_resolution: "4k",
	stream_video_full_resolution: "4k",
	video_dynamic_range: "HDR",
	stream_video_dynamic_range: "HDR",
	stream_audio_decision: "direct play",
	audio_codec: "eac3",
	stream_audio_codec: "eac3",
	audio_channel_layout: "5.1(side)",
	stream_audio_channel_layout: "5.1(side)",
	stream_subtitle_decision: "",
	subtitle_codec: "",
	subtitle_language: "",
	transcode_hw_encoding: 0,
	transcode_speed: "",
	transcode_throttled: 0,
};

const TRANSCODE: PlaybackWire = {
	...DIRECT_PLAY,
	player: "Tablet",
	product: "Plex for iOS",
	platform: "iOS",
	state: "paused",
	location: "wan",
	transcode_decision: "transcode",
	quality_profile: "4 Mbps 720p",
	bandwidth: "4100",
	bitrate: "9800",
	stream_bitrate: "3800",
	stream_container: "mpegts",
	stream_video_decision: "transcode",
	stream_video_codec: "h264",
	video_full_resolution: "1080p",
	stream_video_full_resolution: "720p",
	video_dynamic_range: "SDR",
	stream_video_dynamic_range: "SDR",
	stream_audio_decision: "transcode",
	stream_audio_codec: "aac",
	stream_audio_channel_layout: "Stereo",
	stream_subtitle_decision: "burn",
	subtitle_codec: "pgs",
	subtitle_language: "English",
	transcode_hw_encoding: 1,
	transcode_speed: "3.4",
};

export type FakeSession = {
	key: number;
	sessionId: string;
	title: CatalogTitle;
	userName: string;
	positionMinutes: number;
	durationMinutes: number;
	playback: PlaybackWire;
};

const SESSION_SEEDS = [
	{
		title: getCuratedTitle("movie", "Halfway to Saturn"),
		userName: "Maya",
		positionMinutes: 47,
		durationMinutes: 112,
		playback: DIRECT_PLAY,
	},
	{
		title: getCuratedTitle("series", "Northbound"),
		userName: "Jonas",
		positionMinutes: 33,
		durationMinutes: 48,
		playback: TRANSCODE,
	},
];

/** A `sessionCount` above the number of seeds repeats them. */
export function seedSessions(sessionCount = SESSION_SEEDS.length): FakeSession[] {
	return Array.from({ length: sessionCount }, (_, index) => ({
		...(SESSION_SEEDS[index % SESSION_SEEDS.length] as (typeof SESSION_SEEDS)[number]),
		key: index + 21,
		sessionId: `session-${index + 21}`,
	}));
}

/** A playing session has advanced by `elapsedMs`. */
export function formatSession(
	{ key, sessionId, title, userName, positionMinutes, durationMinutes, playback }: FakeSession,
	elapsedMs: number,
): SessionWire & { email: string; ip_address: string } {
	const durationMs = durationMinutes * MINUTE_MS;
	const advanceMs = playback.state === "playing" ? elapsedMs : 0;
	return {
		...formatMedia(title, 4, String),
		...playback,
		friendly_name: userName,
		session_key: `${key}`,
		session_id: sessionId,
		duration: `${durationMs}`,
		view_offset: `${(positionMinutes * MINUTE_MS + advanceMs) % durationMs}`,
		live: 0,
		email: `${userName.toLowerCase()}@example.com`,
		ip_address: "192.0.2.10",
	};
}
