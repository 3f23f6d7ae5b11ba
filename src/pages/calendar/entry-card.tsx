import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openCalendarEntry } from "~/components/calendar/entry-links";
import { describeSubject } from "~/components/calendar/entry-text";
import { getPosterAspectRatio } from "~/components/library/title-heading";
import { Poster } from "~/components/poster";
import { formatTime } from "~/i18n/format-date";
import { getEntryState } from "~/models/calendar/calendar";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import { Card } from "~/primitives/card";
import { Icon } from "~/primitives/icon";
import { SuccessIcon, WarningIcon } from "~/primitives/icons";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";

const POSTER_WIDTH = 42;

export const STATE_COLORS = {
	downloaded: "success",
	missing: "warning",
	upcoming: "progress",
} as const;

export function EntryCard({ entry, now }: { entry: CalendarEntry; now: number }) {
	const { t } = useTranslation();
	const state = getEntryState(entry, now);
	const isTimeBelowText = useHasLargeText();
	const timeAndState = (
		<View style={isTimeBelowText ? styles.lastLine : styles.trailing}>
			<Text variant="label" isTabular>
				{entry.time.type === "instant" ? formatTime(entry.time.at) : t("calendar.allDay")}
			</Text>
			{state !== "upcoming" && (
				<View style={styles.state}>
					<Icon
						glyph={state === "downloaded" ? SuccessIcon : WarningIcon}
						size={14}
						color={STATE_COLORS[state]}
						isBold
					/>
					<Text variant="caption" color={STATE_COLORS[state]}>
						{t(`calendar.state.${state}`)}
					</Text>
				</View>
			)}
		</View>
	);
	return (
		<Card onPress={() => openCalendarEntry(entry)} style={styles.card}>
			<Poster
				instanceId={entry.instanceId}
				location={entry.poster}
				title={entry.parentTitle}
				width={POSTER_WIDTH}
				aspectRatio={getPosterAspectRatio(entry.kind)}
			/>
			<View style={styles.text}>
				<Text variant="rowTitle" numberOfLines={2}>
					{entry.parentTitle}
				</Text>
				<Text variant="caption" color="secondary" numberOfLines={2}>
					{describeSubject(entry)}
				</Text>
				{isTimeBelowText && timeAndState}
			</View>
			{!isTimeBelowText && timeAndState}
		</Card>
	);
}

export function EntryCardSkeleton() {
	return (
		<Card style={styles.card}>
			<Poster location={null} title={undefined} width={POSTER_WIDTH} />
			<View style={styles.text}>
				<SkeletonLine variant="rowTitle" width="50%" />
				<SkeletonLine variant="caption" width="70%" />
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: {
		flexDirection: "row",
		alignItems: "center",
		gap: 12,
		minHeight: 79,
		padding: 8,
		paddingRight: 14,
	},
	text: { flex: 1, gap: 2 },
	trailing: { alignItems: "flex-end", gap: 2 },
	lastLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 12 },
	state: { flexDirection: "row", alignItems: "center", gap: 4 },
});
