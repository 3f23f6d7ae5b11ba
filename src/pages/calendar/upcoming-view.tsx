import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { EmptyState } from "~/components/empty-state";
import { hasLoadFailed, LoadFailure } from "~/components/load-failure";
import { LoadNotices } from "~/components/load-notices";
import { ScreenList } from "~/components/screen/screen-list";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useContentWidth } from "~/hooks/use-content-width";
import { listDays, toDay, UPCOMING_DAY_COUNT } from "~/models/calendar/calendar";
import { Button } from "~/primitives/button";
import { CalendarIcon } from "~/primitives/icons";
import type { CalendarResults } from "~/queries/calendar/calendar";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { DayAgenda } from "./day-agenda";

const MIN_COLUMN_WIDTH = 340;
const CELL_PADDING = 10;

export function UpcomingView({ calendar, now }: { calendar: CalendarResults; now: number }) {
	const { t } = useTranslation();
	const { entriesByDay, states, hasPendingInstance } = calendar;
	const columnCount = Math.max(1, Math.floor(useContentWidth() / MIN_COLUMN_WIDTH));
	const today = toDay(now);
	const days = listDays(today, UPCOMING_DAY_COUNT).filter((day) => entriesByDay.has(day));

	if (hasLoadFailed(states)) return <LoadFailure states={states} />;
	if (days.length === 0 && !hasPendingInstance) {
		return (
			<ScreenScroll>
				<LoadNotices states={states} />
				<EmptyState
					states={states}
					icon={CalendarIcon}
					title={t("calendar.emptyUpcoming.title")}
					message={t("calendar.emptyUpcoming.message", { count: UPCOMING_DAY_COUNT })}
				>
					<Button
						label={t("calendar.emptyUpcoming.action")}
						onPress={() => router.push("/search")}
					/>
				</EmptyState>
			</ScreenScroll>
		);
	}
	return (
		<ScreenList
			// FlashList keeps a grid row's height when the column count changes.
			key={columnCount}
			// While the first entries load, each column has one day of skeletons.
			data={days.length > 0 ? days : listDays(today, columnCount)}
			numColumns={columnCount}
			horizontalPadding={SCREEN_MARGIN - CELL_PADDING}
			keyExtractor={(day) => day}
			ListHeaderComponent={
				<View style={styles.header}>
					<LoadNotices states={states} />
				</View>
			}
			renderItem={({ item: day }) => (
				<View style={styles.cell}>
					<DayAgenda day={day} entries={entriesByDay.get(day)} states={states} now={now} />
				</View>
			)}
		/>
	);
}

const styles = StyleSheet.create({
	header: { paddingHorizontal: CELL_PADDING },
	cell: { paddingHorizontal: CELL_PADDING, paddingBottom: 8 },
});
