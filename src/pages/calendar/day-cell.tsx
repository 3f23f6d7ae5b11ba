import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { formatLongDay } from "~/i18n/format-date";
import {
	type Day,
	type EntryState,
	getCalendarEntryKey,
	getEntryState,
	toDay,
} from "~/models/calendar/calendar";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { useIsWide } from "~/primitives/use-is-wide";
import { STATE_COLORS } from "./entry-card";

const MAX_MARK_COUNT = 3;

type DayCellProps = {
	day: Day;
	entries: CalendarEntry[];
	/** Every manager has answered, so an empty `entries` means that the day has no release. */
	isComplete: boolean;
	now: number;
	isInMonth: boolean;
	isSelected: boolean;
	onPress(): void;
};

type EntryMarksProps = Pick<DayCellProps, "entries" | "now">;

function EntryDots({ entries, now }: EntryMarksProps) {
	return (
		<View style={styles.dots}>
			{entries.slice(0, MAX_MARK_COUNT).map((entry) => (
				<View key={getCalendarEntryKey(entry)} style={styles.dot(getEntryState(entry, now))} />
			))}
		</View>
	);
}

function EntryTitles({ entries, now }: EntryMarksProps) {
	const { t } = useTranslation();
	const omittedCount = entries.length - MAX_MARK_COUNT;
	return (
		<View style={styles.titles}>
			{entries.slice(0, MAX_MARK_COUNT).map((entry) => (
				<View key={getCalendarEntryKey(entry)} style={styles.titleRow}>
					<View style={styles.dot(getEntryState(entry, now))} />
					<Text variant="badge" numberOfLines={1} style={styles.title}>
						{entry.parentTitle}
					</Text>
				</View>
			))}
			{omittedCount > 0 && (
				<Text variant="badge" color="secondary" numberOfLines={1}>
					{t("calendar.moreCount", { count: omittedCount })}
				</Text>
			)}
		</View>
	);
}

/** A day of the grid, with a dot per release. A wide screen names each title too. */
export function DayCell({
	day,
	entries,
	isComplete,
	now,
	isInMonth,
	isSelected,
	onPress,
}: DayCellProps) {
	const { t } = useTranslation();
	const isWide = useIsWide();
	const isToday = day === toDay(now);
	const label =
		isComplete || entries.length > 0
			? t("calendar.dayLabel", { day: formatLongDay(day), count: entries.length })
			: formatLongDay(day);
	const numberColor = isInMonth ? "primary" : "secondary";
	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			aria-label={label}
			onPress={onPress}
			style={isWide ? styles.tile(isInMonth, isSelected) : styles.cell}
		>
			<View style={styles.number(isSelected, isToday)}>
				<Text
					variant={isInMonth ? "label" : "body"}
					color={isSelected ? "inverted" : numberColor}
					isTabular
					maxFontSizeMultiplier={1.3}
				>
					{Number(day.slice(-2))}
				</Text>
			</View>
			{isWide ? (
				<EntryTitles entries={entries} now={now} />
			) : (
				<EntryDots entries={entries} now={now} />
			)}
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	cell: { flex: 1, alignItems: "center", gap: 2, minHeight: 48, paddingTop: 3 },
	tile: (isInMonth: boolean, isSelected: boolean) => ({
		flex: 1,
		gap: 2,
		minHeight: 108,
		margin: 2,
		paddingVertical: 3,
		paddingLeft: 2,
		borderRadius: theme.radius.control,
		borderWidth: 1.5,
		borderColor: isSelected ? theme.colors.primary : "transparent",
		backgroundColor: isInMonth ? theme.colors.surface : "transparent",
	}),
	number: (isSelected: boolean, isToday: boolean) => ({
		width: 30,
		height: 30,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 15,
		borderWidth: 1.5,
		borderColor: isToday ? theme.colors.primary : "transparent",
		backgroundColor: isSelected ? theme.colors.primary : "transparent",
	}),
	dots: { flexDirection: "row", gap: 3 },
	dot: (state: EntryState) => ({
		width: 5,
		height: 5,
		borderRadius: 3,
		backgroundColor: theme.colors[STATE_COLORS[state]],
	}),
	titles: { gap: 2, paddingLeft: 2 },
	titleRow: { flexDirection: "row", alignItems: "center", gap: 3 },
	title: { flex: 1 },
}));
