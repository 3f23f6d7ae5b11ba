import type { Conversion, StreamDetail } from "~/models/stats/stream-detail";
import {
	readNumber,
	readOptionalString,
	readPositiveNumber,
	type Unverified,
} from "../http/decode";
import type { PlaybackWire } from "./wire-types";

/** The values of `quality_profile` that are no limit. */
const UNLIMITED_PROFILES = ["Original", "Unknown"];

function readFormatName(value: unknown): string | null {
	return readOptionalString(value)?.toUpperCase() ?? null;
}

/** Plex spells a resolution as "1080p", "4k" or "sd". */
export function readResolution(value: unknown): string | null {
	const resolution = readOptionalString(value);
	return resolution && /^(\dk|sd)$/.test(resolution) ? resolution.toUpperCase() : resolution;
}

/** Removes the qualifier of a layout such as "5.1(side)", which a transcode drops. */
function readChannelLayout(value: unknown): string | null {
	return readOptionalString(value)?.replace(/\(.*/, "") ?? null;
}

function readConversion(
	source: unknown,
	delivered: unknown,
	readValue: (value: unknown) => string | null,
): Conversion {
	return { source: readValue(source), delivered: readValue(delivered) };
}

export function mapStreamDetail(row: Unverified<PlaybackWire>): StreamDetail {
	const profile = readOptionalString(row.quality_profile);
	const video = {
		isTranscoded: row.stream_video_decision === "transcode",
		codec: readConversion(row.video_codec, row.stream_video_codec, readFormatName),
		resolution: readConversion(
			row.video_full_resolution,
			row.stream_video_full_resolution,
			readResolution,
		),
		dynamicRange: readConversion(
			row.video_dynamic_range,
			row.stream_video_dynamic_range,
			readOptionalString,
		),
	};
	const audio = {
		isTranscoded: row.stream_audio_decision === "transcode",
		codec: readConversion(row.audio_codec, row.stream_audio_codec, readFormatName),
		channels: readConversion(
			row.audio_channel_layout,
			row.stream_audio_channel_layout,
			readChannelLayout,
		),
	};
	const subtitles = {
		isBurnedIn: row.stream_subtitle_decision === "burn",
		codec: readFormatName(row.subtitle_codec),
		language: readOptionalString(row.subtitle_language),
	};
	const transcoder = {
		usesHardware: readNumber(row.transcode_hw_encoding) === 1,
		speed: readNumber(row.transcode_throttled) ? null : readPositiveNumber(row.transcode_speed),
	};
	return {
		product: readOptionalString(row.product),
		platform: readOptionalString(row.platform),
		isRelayed: readNumber(row.relayed) === 1,
		qualityLimit: profile && !UNLIMITED_PROFILES.includes(profile) ? profile : null,
		sourceBitrateKbps: readPositiveNumber(row.bitrate),
		deliveredBitrateKbps: readPositiveNumber(row.stream_bitrate),
		container: readConversion(row.container, row.stream_container, readFormatName),
		video: video.codec.source ? video : null,
		audio: audio.codec.source ? audio : null,
		subtitles: subtitles.codec ? subtitles : null,
		transcoder: row.transcode_decision === "transcode" ? transcoder : null,
	};
}
