import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import {
	describeReason,
	describeReasonShare,
	explainReason,
	REASON_TONES,
} from "~/components/library/missing-reason/reason-text";
import { useNow } from "~/hooks/use-now";
import { joinLabels } from "~/i18n/format";
import type { Instance } from "~/models/instances/instance";
import type { Title } from "~/models/library/title";
import type { MediaRequest } from "~/models/requests/media-request";
import { Icon, type IconGlyph } from "~/primitives/icon";
import { DownloadIcon, SearchIcon } from "~/primitives/icons";
import { type NoticeTone, TONE_ICONS } from "~/primitives/notice";
import { ProgressBar } from "~/primitives/progress-bar";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { COMMAND_POLL_INTERVAL_MS, getActiveCommandsQuery } from "~/queries/instances/upkeep";
import { useMissingReason } from "~/queries/library/use-missing-reason";
import { useInstanceQueries } from "~/queries/use-instance-queries";
import { useRequestTitle } from "./use-request-title";

type ProgressLineProps = {
	tone: NoticeTone;
	/** The default is that of `tone`. */
	icon?: IconGlyph;
	text: string;
	/** A sentence below `text`. */
	explanation?: string;
	percent?: number;
};

function ProgressLine({
	tone,
	icon = TONE_ICONS[tone],
	text,
	explanation,
	percent,
}: ProgressLineProps) {
	const color = tone === "neutral" ? "secondary" : tone;
	return (
		<View style={styles.progress}>
			<View style={styles.line}>
				<Icon glyph={icon} size={16} color={color} isBold />
				<Text variant="label" color={color} isTabular style={styles.text}>
					{text}
				</Text>
			</View>
			{percent !== undefined && <ProgressBar percent={percent} />}
			{explanation && (
				<Text variant="caption" color="secondary">
					{explanation}
				</Text>
			)}
		</View>
	);
}

type ManagerProgressProps = {
	request: MediaRequest;
	/** The request's title in `manager`. */
	title: Title;
	manager: Instance;
	hasExplanation?: boolean;
};

/** Where an approved request is in its manager: searching, downloading, missing or downloaded. */
function ManagerProgress({ request, title, manager, hasExplanation }: ManagerProgressProps) {
	const { t } = useTranslation();
	const now = useNow();
	const { name } = manager;
	const { summary, state } = useMissingReason(
		manager.id,
		{ type: "title", titleId: title.remoteId },
		request.seasonNumbers,
	);
	const commands = useInstanceQueries([manager], getActiveCommandsQuery, {
		refetchInterval: COMMAND_POLL_INTERVAL_MS,
	});
	if (state?.failure)
		return <ProgressLine tone="neutral" text={t("requests.progress.unknown", { name })} />;
	if (summary === undefined) return <SkeletonLine variant="label" width="55%" />;
	// Sonarr lists no episode of a series that it has just added, so none lacks a file.
	if (summary === null && title.kind === "series" && !title.hasFile)
		return <ProgressLine tone="progress" text={t("requests.progress.added", { name })} />;
	if (summary === null)
		return <ProgressLine tone="success" text={t(`requests.progress.downloaded.${request.kind}`)} />;

	const { reason } = summary;
	const tone = REASON_TONES[reason.type];
	const isMissing = tone !== "progress" && reason.type !== "unreleased";
	const isSearching =
		!commands.states[0]?.failure &&
		commands.data[0]?.some(({ searchedTitleIds }) => searchedTitleIds.includes(title.remoteId));
	if (isSearching && tone !== "progress")
		return (
			<ProgressLine
				tone="progress"
				icon={SearchIcon}
				text={t("requests.progress.searching", { name })}
			/>
		);
	return (
		<ProgressLine
			tone={tone}
			icon={reason.type === "downloading" ? DownloadIcon : undefined}
			text={joinLabels(
				isMissing && t("requests.progress.missing"),
				describeReason(summary, now),
				describeReasonShare(summary),
			)}
			explanation={hasExplanation && tone !== "progress" ? explainReason(summary, name) : undefined}
			percent={reason.type === "downloading" ? reason.percent : undefined}
		/>
	);
}

/** Without the request's title in a connected manager, it shows what Seerr knows. */
export function RequestProgress(props: Pick<ManagerProgressProps, "request" | "hasExplanation">) {
	const { t } = useTranslation();
	const target = useRequestTitle(props.request);
	if (target) return <ManagerProgress {...props} {...target} />;
	if (props.request.availability !== "processing") return null;
	return <ProgressLine tone="neutral" text={t("requests.availability.processing")} />;
}

const styles = StyleSheet.create({
	progress: { gap: 6 },
	line: { flexDirection: "row", alignItems: "center", gap: 6 },
	text: { flex: 1 },
});
