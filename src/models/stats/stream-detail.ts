/** One property of the file, and of what the player gets. Null when Plex does not report it. */
export type Conversion = { source: string | null; delivered: string | null };

export type StreamDetail = {
	/** The Plex application, such as "Plex for Android". */
	product: string | null;
	platform: string | null;
	/** The stream passes through Plex's relay, which limits its bitrate. */
	isRelayed: boolean;
	/** The quality that the player asks for, such as "4 Mbps 720p". Null for the original. */
	qualityLimit: string | null;
	sourceBitrateKbps: number | null;
	deliveredBitrateKbps: number | null;
	container: Conversion;
	/** Null for music. */
	video: {
		isTranscoded: boolean;
		codec: Conversion;
		resolution: Conversion;
		dynamicRange: Conversion;
	} | null;
	audio: { isTranscoded: boolean; codec: Conversion; channels: Conversion } | null;
	/** Null while no subtitles are shown. */
	subtitles: { isBurnedIn: boolean; codec: string | null; language: string | null } | null;
	/** Null without transcoding. `speed` is a multiple of real time, and null while Plex is far ahead. */
	transcoder: { usesHardware: boolean; speed: number | null } | null;
};

type TranscodeReason =
	| "relay"
	| "qualityLimit"
	| "subtitleBurn"
	| "videoCodec"
	| "resolution"
	| "dynamicRange"
	| "audioCodec"
	| "audioChannels";

export function isConverted({ source, delivered }: Conversion): boolean {
	return source !== null && delivered !== null && source !== delivered;
}

/**
 * Plex reports no reason, so these are inferred. A limit or burned-in subtitles force a video transcode,
 * which also changes the codec; only without them does a changed format point to the player.
 */
function listVideoReasons(detail: StreamDetail): TranscodeReason[] {
	const { video, isRelayed, qualityLimit, subtitles } = detail;
	if (!video?.isTranscoded) return [];
	const reasons: TranscodeReason[] = [];
	if (isRelayed) reasons.push("relay");
	else if (qualityLimit !== null) reasons.push("qualityLimit");
	if (subtitles?.isBurnedIn) reasons.push("subtitleBurn");
	if (reasons.length > 0) return reasons;
	if (isConverted(video.codec)) reasons.push("videoCodec");
	if (isConverted(video.resolution)) reasons.push("resolution");
	if (isConverted(video.dynamicRange)) reasons.push("dynamicRange");
	return reasons;
}

function listAudioReasons({ audio, video, qualityLimit }: StreamDetail): TranscodeReason[] {
	if (!audio?.isTranscoded) return [];
	if (!video && qualityLimit !== null) return ["qualityLimit"];
	if (isConverted(audio.codec)) return ["audioCodec"];
	return isConverted(audio.channels) ? ["audioChannels"] : [];
}

/** The likely causes of a transcode. Empty without a transcode, and when nothing differs. */
export function listTranscodeReasons(detail: StreamDetail): TranscodeReason[] {
	return [...listVideoReasons(detail), ...listAudioReasons(detail)];
}
