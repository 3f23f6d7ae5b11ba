import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useIsWide } from "~/hooks/use-is-wide";
import { formatLongDay } from "~/i18n/format-date";
import { type Day, type EntryState, getEntryState, toDay } from "~/models/calendar";
import type { CalendarEntry } from "~/models/calendar-entry";
import { Pressable } from "~/primitives/pressable";
import { Text } from "~/primitives/text";
import { STATE_COLORS } from "./entry-card";

const MAX_MARK_COUNT = 3;

type DayCellProps = {
	day: Day;
	entries: CalendarEntry[];
	now: number;
	isInMonth: boolean;
	isSelected: boolean;
	onPress(): void;
};

/** A day of the grid, with a dot per release. A wide screen names each title too. */
export function DayCell({ day, entries, now, isInMonth, isSelected, onPress }: DayCellProps) {
	const { t } = useTranslation();
	const isWide = useIsWide();
	const isToday = day === toDay(now);
	const numberColor = isInMonth ? "primary" : "secondary";
	return (
		<Pressable
			role="radio"
			aria-checked={isSelected}
			aria-label={t("calendar.dayLabel", { day: formatLongDay(day), count: entries.length })}
			onPress={onPress}
			style={styles.cell(isWide)}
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
			<View style={styles.marks(isWide)}>
				{entries.slice(0, MAX_MARK_COUNT).map((entry) => (
					<View key={`${entry.instanceId}/${entry.id}`} style={styles.mark}>
						<View style={styles.dot(getEntryState(entry, now))} />
						{isWide && (
							<Text variant="badge" color="secondary" numberOfLines={1} style={styles.markTitle}>
								{entry.parentTitle}
							</Text>
						)}
					</View>
				))}
			</View>
		</Pressable>
	);
}

const styles = StyleSheet.create((theme) => ({
	cell: (isWide: boolean) => ({
		flex: 1,
		alignItems: "center",
		gap: 3,
		minHeight: isWide ? 104 : 46,
		paddingTop: isWide ? 6 : 2,
		borderTopWidth: isWide ? StyleSheet.hairlineWidth : 0,
		borderTopColor: theme.colors.divider,
	}),
	number: (isSelected: boolean, isToday: boolean) => ({
		width: 32,
		height: 32,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 16,
		borderWidth: 1.5,
		borderColor: isToday ? theme.colors.primary : "transparent",
		backgroundColor: isSelected ? theme.colors.primary : "transparent",
	}),
	marks: (isWide: boolean) => ({
		flexDirection: isWide ? "column" : "row",
		justifyContent: "center",
		alignSelf: "stretch",
		gap: isWide ? 2 : 3,
		paddingHorizontal: 3,
	}),
	mark: { flexDirection: "row", alignItems: "center", gap: 4 },
	markTitle: { flex: 1 },
	dot: (state: EntryState) => ({
		width: 5,
		height: 5,
		borderRadius: 3,
		backgroundColor: theme.colors[STATE_COLORS[state]],
	}),
}));
