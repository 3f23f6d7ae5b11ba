import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { StyleSheet } from "react-native-unistyles";
import { formatMonth, formatWeekdayInitial } from "~/i18n/format-date";
import { addMonths, type Day, listMonthWeeks, toDay, toMonth } from "~/models/calendar/calendar";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import { getFirstWeekday } from "~/platform/first-weekday";
import { Chip } from "~/primitives/chip";
import { playSelectionHaptic } from "~/primitives/haptics";
import { IconButton } from "~/primitives/icon-button";
import { BackIcon, ChevronRightIcon } from "~/primitives/icons";
import { MAX_HEADER_FONT_SCALE, Text } from "~/primitives/text";
import { DayCell } from "./day-cell";

const SWIPE_DISTANCE = 24;

type MonthGridProps = {
	selectedDay: Day;
	entriesByDay: Map<Day, CalendarEntry[]>;
	/** Every manager has answered. */
	isComplete: boolean;
	now: number;
	onSelectDay(day: Day): void;
};

export function MonthGrid({
	selectedDay,
	entriesByDay,
	isComplete,
	now,
	onSelectDay,
}: MonthGridProps) {
	const { t } = useTranslation();
	const today = toDay(now);
	const month = toMonth(selectedDay);
	const weeks = listMonthWeeks(month, getFirstWeekday());

	function shiftMonth(monthCount: number): void {
		const nextMonth = addMonths(month, monthCount);
		playSelectionHaptic();
		onSelectDay(nextMonth === toMonth(today) ? today : `${nextMonth}-01`);
	}

	const swipeGesture = Gesture.Pan()
		.runOnJS(true)
		.activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
		.failOffsetY([-SWIPE_DISTANCE, SWIPE_DISTANCE])
		.onEnd(({ translationX }, isCompleted) => {
			if (isCompleted) shiftMonth(translationX < 0 ? 1 : -1);
		});

	return (
		<View>
			<View style={styles.header}>
				<Text
					variant="section"
					role="heading"
					maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
					style={styles.title}
				>
					{formatMonth(month)}
				</Text>
				{selectedDay !== today && (
					<Chip label={t("common.day.today")} onPress={() => onSelectDay(today)} />
				)}
				<IconButton
					icon={BackIcon}
					label={t("calendar.previousMonth")}
					isRepeatable
					onPress={() => shiftMonth(-1)}
				/>
				<IconButton
					icon={ChevronRightIcon}
					label={t("calendar.nextMonth")}
					isRepeatable
					onPress={() => shiftMonth(1)}
				/>
			</View>
			<View aria-hidden style={styles.week}>
				{weeks[0]?.map((day) => (
					<Text key={day} variant="caption" color="secondary" align="center" style={styles.weekday}>
						{formatWeekdayInitial(day)}
					</Text>
				))}
			</View>
			<GestureDetector gesture={swipeGesture} touchAction="pan-y">
				<View role="radiogroup" aria-label={formatMonth(month)} collapsable={false}>
					{weeks.map((week) => (
						<View key={week[0]} style={styles.week}>
							{week.map((day) => (
								<DayCell
									key={day}
									day={day}
									entries={entriesByDay.get(day) ?? []}
									isComplete={isComplete}
									now={now}
									isInMonth={toMonth(day) === month}
									isSelected={day === selectedDay}
									onPress={() => onSelectDay(day)}
								/>
							))}
						</View>
					))}
				</View>
			</GestureDetector>
		</View>
	);
}

const styles = StyleSheet.create({
	header: { flexDirection: "row", alignItems: "center", marginRight: -10 },
	title: { flex: 1 },
	week: { flexDirection: "row" },
	weekday: { flex: 1, paddingVertical: 4 },
});
