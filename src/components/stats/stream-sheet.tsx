import { useTranslation } from "react-i18next";
import { Poster } from "~/components/poster";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { joinLabels } from "~/i18n/format";
import { formatTenths } from "~/i18n/format-number";
import { isSameStream, type Stream } from "~/models/stats/stats";
import {
	type Conversion,
	isConverted,
	listTranscodeReasons,
	type StreamDetail,
} from "~/models/stats/stream-detail";
import { Button } from "~/primitives/button";
import { Notice } from "~/primitives/notice";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Sheet } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { getStreamActivityQuery } from "~/queries/stats/stats";
import { useInstanceQuery } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import { formatBandwidth, formatSubtitle } from "./format";
import { StopStreamSheet } from "./stop-stream-sheet";

function TranscodeNotice({ detail }: { detail: StreamDetail }) {
	const { t } = useTranslation();
	const { qualityLimit, video, audio, subtitles } = detail;
	const sourceValues = {
		relay: null,
		qualityLimit,
		subtitleBurn: subtitles?.codec,
		videoCodec: video?.codec.source,
		resolution: video?.resolution.source,
		dynamicRange: video?.dynamicRange.source,
		audioCodec: audio?.codec.source,
		audioChannels: audio?.channels.source,
	};
	const reasons = listTranscodeReasons(detail).map((reason) =>
		t(`stats.detail.reason.${reason}`, { value: sourceValues[reason] }),
	);
	return (
		<Notice
			tone="warning"
			title={t("stats.detail.reasonTitle")}
			message={reasons.join("\n") || t("stats.detail.reason.unknown")}
		/>
	);
}

/** The file's format, followed by the delivered one when they differ. */
function FormatRow({ title, conversions }: { title: string; conversions: Conversion[] }) {
	const { t } = useTranslation();
	const joinValues = (side: keyof Conversion) =>
		conversions.flatMap((conversion) => conversion[side] ?? []).join(" ");
	const formats = { source: joinValues("source"), delivered: joinValues("delivered") };
	const text = conversions.some(isConverted)
		? t("stats.detail.conversion", formats)
		: formats.source;
	return <Row title={title} subtitle={text || t("common.noValue")} />;
}

function FormatRows({ detail }: { detail: StreamDetail }) {
	const { t } = useTranslation();
	const { video, audio, subtitles, container, sourceBitrateKbps, deliveredBitrateKbps } = detail;
	const bitrate = {
		source: sourceBitrateKbps === null ? null : formatBandwidth(sourceBitrateKbps),
		delivered: deliveredBitrateKbps === null ? null : formatBandwidth(deliveredBitrateKbps),
	};
	return (
		<RowGroup>
			{video && (
				<FormatRow
					title={t("stats.detail.video")}
					conversions={[video.codec, video.resolution, video.dynamicRange]}
				/>
			)}
			{audio && (
				<FormatRow title={t("stats.detail.audio")} conversions={[audio.codec, audio.channels]} />
			)}
			{subtitles && (
				<Row
					title={t("subtitles.title")}
					subtitle={joinLabels(
						subtitles.language,
						subtitles.codec,
						subtitles.isBurnedIn && t("stats.detail.burnedIn"),
					)}
				/>
			)}
			<FormatRow title={t("stats.detail.file")} conversions={[container, bitrate]} />
		</RowGroup>
	);
}

function PlayerRows({
	stream: { playerName, bandwidthKbps, isRemote, detail },
}: {
	stream: Stream;
}) {
	const { t } = useTranslation();
	const transcoder = detail?.transcoder;
	const directRoute = isRemote ? "remote" : "local";
	return (
		<RowGroup>
			<Row
				title={t("stats.detail.player")}
				subtitle={joinLabels(playerName, detail?.product ?? detail?.platform)}
			/>
			<Row
				title={t("stats.detail.bandwidth")}
				subtitle={joinLabels(
					bandwidthKbps !== null && formatBandwidth(bandwidthKbps),
					t(`stats.detail.route.${detail?.isRelayed ? "relay" : directRoute}`),
				)}
			/>
			{transcoder && (
				<Row
					title={t("stats.detail.transcoder")}
					subtitle={joinLabels(
						t(transcoder.usesHardware ? "stats.detail.hardware" : "stats.detail.software"),
						transcoder.speed && t("stats.detail.speed", { factor: formatTenths(transcoder.speed) }),
					)}
				/>
			)}
		</RowGroup>
	);
}

/** It follows the polls of the screen behind it, and keeps `openedStream` after the stream has ended. */
export function StreamSheet({ stream: openedStream }: { stream: Stream }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const { instanceId } = openedStream;
	const disabledReason = useWriteDisabledReason(instanceId);
	const { data } = useInstanceQuery(getStreamActivityQuery(useRuntime(), instanceId));
	const currentStream = data?.streams.find((other) => isSameStream(other, openedStream));
	const hasEnded = !currentStream && data?.isPlexReachable === true;
	const stream = currentStream ?? openedStream;
	const { title, poster, userName, method, detail } = stream;
	return (
		<Sheet
			title={title}
			subtitle={joinLabels(userName, formatSubtitle(stream))}
			leading={<Poster instanceId={instanceId} location={poster} title={title} width={48} />}
		>
			{hasEnded && <Notice tone="neutral" title={t("stats.detail.ended")} />}
			{!hasEnded && method !== "transcode" && (
				<Notice
					tone="success"
					title={t(`stats.streams.method.${method}`)}
					message={t(`stats.detail.method.${method}`)}
				/>
			)}
			{!hasEnded && method === "transcode" && detail && <TranscodeNotice detail={detail} />}
			<PlayerRows stream={stream} />
			{detail && <FormatRows detail={detail} />}
			{!hasEnded && disabledReason && <Notice tone="warning" message={disabledReason} />}
			{!hasEnded && (
				<Button
					label={t("stats.stop.open")}
					variant="plainDestructive"
					disabled={disabledReason !== null}
					onPress={() => openSheet(<StopStreamSheet stream={stream} />)}
				/>
			)}
		</Sheet>
	);
}
