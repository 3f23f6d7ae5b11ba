import { listTranscodeReasons } from "~/models/stats/stream-detail";
import { mapStreamDetail } from "./stream-detail";

const VIDEO_TRANSCODE = {
	quality_profile: "Original",
	stream_video_decision: "transcode",
	video_codec: "hevc",
	stream_video_codec: "h264",
};

const AUDIO_TRANSCODE = { stream_audio_decision: "transcode", audio_codec: "aac" };

test.each([
	["a direct play", { video_codec: "hevc", quality_profile: "4 Mbps 720p" }, []],
	["another video codec", VIDEO_TRANSCODE, ["videoCodec"]],
	["a quality limit", { ...VIDEO_TRANSCODE, quality_profile: "4 Mbps 720p" }, ["qualityLimit"]],
	["the relay", { ...VIDEO_TRANSCODE, quality_profile: "2 Mbps 720p", relayed: 1 }, ["relay"]],
	[
		"burned-in subtitles",
		{ ...VIDEO_TRANSCODE, subtitle_codec: "pgs", stream_subtitle_decision: "burn" },
		["subtitleBurn"],
	],
	[
		"HDR to SDR",
		{ ...VIDEO_TRANSCODE, video_dynamic_range: "HDR", stream_video_dynamic_range: "SDR" },
		["videoCodec", "dynamicRange"],
	],
	["another audio codec", { ...AUDIO_TRANSCODE, stream_audio_codec: "opus" }, ["audioCodec"]],
	[
		"fewer channels",
		{
			...AUDIO_TRANSCODE,
			audio_channel_layout: "5.1(side)",
			stream_audio_channel_layout: "Stereo",
		},
		["audioChannels"],
	],
	[
		"music with a quality limit",
		{ ...AUDIO_TRANSCODE, stream_audio_codec: "mp3", quality_profile: "128 kbps" },
		["qualityLimit"],
	],
])("the transcode reasons of %s", (_name, session, expected) => {
	expect(listTranscodeReasons(mapStreamDetail(session))).toEqual(expected);
});
