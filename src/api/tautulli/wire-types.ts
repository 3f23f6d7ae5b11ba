/** The fields of Tautulli's responses that the app reads. */

/** `get_activity` sends numbers as strings, and the other commands send them as numbers. */
type NumberWire = number | string;

export type EnvelopeWire = { result: "success" | "error"; message: string | null; data: unknown };

export type ResponseWire = { response: EnvelopeWire };

export type InfoWire = { tautulli_version: string };

export type UserNameWire = { friendly_name: string; user?: string };

export type MediaWire = {
	media_type: string;
	title: string;
	full_title: string;
	/** The series or the artist. Empty for a movie. */
	grandparent_title: string;
	year?: NumberWire;
	parent_media_index?: NumberWire;
	media_index?: NumberWire;
	thumb: string;
	parent_thumb?: string;
	grandparent_thumb?: string;
};

type DecisionWire = "direct play" | "copy" | "transcode" | "burn" | "";

/** A field with the prefix `stream_` describes what the player gets, and the one without it describes the file. */
export type PlaybackWire = {
	player: string;
	product: string;
	platform: string;
	state: string;
	location: "lan" | "wan" | "cellular";
	relayed: NumberWire;
	transcode_decision: DecisionWire;
	quality_profile: string;
	bandwidth: NumberWire;
	bitrate: NumberWire;
	stream_bitrate: NumberWire;
	container: string;
	stream_container: string;
	stream_video_decision: DecisionWire;
	video_codec: string;
	stream_video_codec: string;
	video_full_resolution: string;
	stream_video_full_resolution: string;
	video_dynamic_range: string;
	stream_video_dynamic_range: string;
	stream_audio_decision: DecisionWire;
	audio_codec: string;
	stream_audio_codec: string;
	audio_channel_layout: string;
	stream_audio_channel_layout: string;
	stream_subtitle_decision: DecisionWire;
	subtitle_codec: string;
	subtitle_language: string;
	transcode_hw_encoding: NumberWire;
	transcode_speed: NumberWire;
	transcode_throttled: NumberWire;
};

export type SessionWire = MediaWire &
	UserNameWire &
	PlaybackWire & {
		session_key: NumberWire;
		session_id: string;
		/** In milliseconds, as is `view_offset`. */
		duration: NumberWire;
		view_offset: NumberWire;
		live: NumberWire;
	};

/** It is empty while Plex is unreachable. */
export type ActivityWire = { sessions?: SessionWire[] };

export type ChartSeriesWire = { name: string; data: number[] };

export type ChartWire = { categories: string[]; series: ChartSeriesWire[] };

export type RankedRowWire = UserNameWire & {
	title: string;
	total_plays: number;
	thumb: string;
	grandparent_thumb?: string;
};

export type HomeStatWire = { stat_id: string; rows: RankedRowWire[] };

export type HistoryRowWire = MediaWire &
	UserNameWire & {
		row_id: number;
		started: number;
		percent_complete: number;
		/** 0, 0.25, 0.5, 0.75 or 1. It is 1 from the percentage that Tautulli's settings count as watched. */
		watched_status: number;
		/** The id of the Plex account. */
		user_id: number;
		rating_key: number;
		/** Empty for a movie. */
		grandparent_rating_key: NumberWire;
	};

export type HistoryWire = { data: HistoryRowWire[] };

export type ServerInfoWire = { pms_identifier: string };

export type PlexItemWire = { rating_key: string; guid: string; guids: string[]; added_at: string };

export type SearchWire = { results_list: { movie: PlexItemWire[]; show: PlexItemWire[] } };
