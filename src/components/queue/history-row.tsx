import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useFitsTwoColumns } from "~/hooks/use-content-width";
import { useNow } from "~/hooks/use-now";
import { describePackSize, describeParts } from "~/i18n/describe-parts";
import { formatAge, joinLabels, LABEL_SEPARATOR } from "~/i18n/format";
import { formatTime } from "~/i18n/format-date";
import type { HistoryEvent } from "~/models/queue/history";
import type { HistoryEntry } from "~/models/queue/history-merge";
import { Icon, type IconGlyph } from "~/primitives/icon";
import { DownloadIcon, ErrorIcon, SuccessIcon } from "~/primitives/icons";
import { Pressable } from "~/primitives/pressable";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";
import { useInstance } from "~/state/instances";
import type { StateColor } from "~/theme/tokens";
import { openTitleOrEpisode } from "../navigation/title-links";
import { RowColumns } from "./row-columns";
import { RowPoster } from "./row-poster";
import { RowSkeletonContent } from "./row-skeleton-content";

const EVENT_STYLES: Record<HistoryEvent, { glyph: IconGlyph; color: StateColor }> = {
	grabbed: { glyph: DownloadIcon, color: "progress" },
	imported: { glyph: SuccessIcon, color: "success" },
	failed: { glyph: ErrorIcon, color: "error" },
};

/** One event in a list that is grouped by day. It opens the title. */
export function HistoryRow({ entry }: { entry: HistoryEntry }) {
	const { t } = useTranslation();
	const { instanceId, title, event, parts, releaseName } = entry;
	const instance = useInstance(instanceId);
	const hasColumns = useFitsTwoColumns();
	const lineCount = useHasLargeText() ? 2 : 1;
	const heading = (
		<Text variant="rowTitle" numberOfLines={lineCount} style={styles.shrink}>
			{title ? joinLabels(title.title, describeParts(parts)) : releaseName}
		</Text>
	);
	const time = (
		<Text variant="caption" color="secondary" isTabular style={styles.time}>
			{formatTime(entry.occurredAt)}
		</Text>
	);
	const labels = (
		<View style={styles.event}>
			<Icon {...EVENT_STYLES[event]} size={14} isBold />
			<Text variant="caption" color="secondary" numberOfLines={lineCount} style={styles.shrink}>
				<Text variant="caption" color={EVENT_STYLES[event].color}>
					{t(`activity.event.${event}`)}
				</Text>
				{LABEL_SEPARATOR}
				{joinLabels(instance?.name, describePackSize(parts), entry.quality)}
			</Text>
		</View>
	);
	const detail = <EventDetail entry={entry} />;
	const content = (
		<>
			<RowPoster instanceId={instanceId} title={title} />
			{hasColumns ? (
				<RowColumns
					first={
						<>
							{heading}
							{labels}
						</>
					}
					second={
						<View style={styles.line}>
							{detail}
							{time}
						</View>
					}
				/>
			) : (
				<View style={styles.text}>
					<View style={styles.line}>
						{heading}
						{time}
					</View>
					{labels}
					{detail}
				</View>
			)}
		</>
	);
	if (!title) return <View style={styles.row}>{content}</View>;
	return (
		<Pressable
			onPress={() => openTitleOrEpisode(instanceId, title.titleId, entry.parts)}
			style={styles.row}
		>
			{content}
		</Pressable>
	);
}

/** One event in the history of a single title: it has no poster and shows its age. */
export function TitleHistoryRow({ entry }: { entry: HistoryEntry }) {
	const { t } = useTranslation();
	const now = useNow();
	return (
		<View style={styles.row}>
			<Icon {...EVENT_STYLES[entry.event]} size={22} isBold />
			<View style={styles.text}>
				<Text variant="label">
					{joinLabels(t(`activity.event.${entry.event}`), describeParts(entry.parts))}
				</Text>
				<Text variant="caption" isTabular>
					{joinLabels(formatAge(Date.parse(entry.occurredAt), now), entry.quality)}
				</Text>
				<EventDetail entry={entry} />
			</View>
		</View>
	);
}

function EventDetail({ entry: { message, releaseName } }: { entry: HistoryEntry }) {
	return (
		<Text variant="caption" color="secondary" numberOfLines={message ? 3 : 1} style={styles.shrink}>
			{message ?? releaseName}
		</Text>
	);
}

const SKELETON_TITLE_WIDTHS = ["52%", "68%", "44%", "60%", "48%", "64%"] as const;

function SkeletonRow({ titleWidth }: { titleWidth: `${number}%` }) {
	const heading = (
		<>
			<SkeletonLine variant="rowTitle" width={titleWidth} />
			<SkeletonLine variant="caption" width="40%" />
		</>
	);
	const detail = <SkeletonLine variant="caption" width="76%" />;
	return (
		<View style={styles.row}>
			<RowSkeletonContent heading={heading} detail={detail} lineGap={2} />
		</View>
	);
}

export function HistorySkeleton() {
	return (
		<View>
			<View style={styles.skeletonHeading}>
				<SkeletonLine variant="section" width={80} />
			</View>
			{SKELETON_TITLE_WIDTHS.map((width) => (
				<SkeletonRow key={width} titleWidth={width} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 8 },
	text: { flex: 1, gap: 2 },
	line: { flexDirection: "row", alignItems: "baseline", justifyContent: "space-between", gap: 12 },
	event: { flexDirection: "row", alignItems: "center", gap: 5 },
	time: { flexShrink: 0 },
	shrink: { flexShrink: 1, minWidth: 0 },
	skeletonHeading: { paddingTop: 14, paddingBottom: 10 },
});
