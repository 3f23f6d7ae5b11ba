import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { hasLoadFailed, LoadFailureState } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useContentWidth } from "~/hooks/use-content-width";
import type { Day } from "~/models/calendar/calendar";
import type { CalendarResults } from "~/queries/calendar/calendar";
import { DayAgenda } from "./day-agenda";
import { MonthGrid } from "./month-grid";

const SIDE_BY_SIDE_MIN_WIDTH = 840;

type MonthViewProps = {
	calendar: CalendarResults;
	selectedDay: Day;
	now: number;
	onSelectDay(day: Day): void;
};

/** `MonthGrid` also renders after a failed read, so the user can move to a month with cached entries. */
export function MonthView({ calendar, selectedDay, now, onSelectDay }: MonthViewProps) {
	const { entriesByDay, states, hasPendingInstance } = calendar;
	const isSideBySide = useContentWidth() >= SIDE_BY_SIDE_MIN_WIDTH;
	const hasFailed = hasLoadFailed(states);
	const entries = entriesByDay.get(selectedDay) ?? (hasPendingInstance ? undefined : []);
	return (
		<ScreenScroll gap={8}>
			{!hasFailed && <LoadNotices states={states} />}
			<View style={styles.panes(isSideBySide)}>
				<View style={styles.grid(isSideBySide)}>
					<MonthGrid
						selectedDay={selectedDay}
						entriesByDay={entriesByDay}
						isComplete={!hasPendingInstance && states.every(({ failure }) => !failure)}
						now={now}
						onSelectDay={onSelectDay}
					/>
				</View>
				<View style={styles.agenda(isSideBySide)}>
					{hasFailed ? (
						<LoadFailureState states={states} />
					) : (
						<DayAgenda day={selectedDay} entries={entries} states={states} now={now} />
					)}
				</View>
			</View>
		</ScreenScroll>
	);
}

const styles = StyleSheet.create({
	panes: (isSideBySide: boolean) => ({
		flexDirection: isSideBySide ? "row" : "column",
		columnGap: 16,
		rowGap: 4,
	}),
	grid: (isSideBySide: boolean) => ({ flex: isSideBySide ? 1 : undefined }),
	agenda: (isSideBySide: boolean) => ({ width: isSideBySide ? 300 : undefined }),
});
