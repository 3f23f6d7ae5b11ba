import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ConnectPrompt } from "~/components/connect-prompt";
import { LoadNotices } from "~/components/load-notices";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { useNow } from "~/hooks/use-now";
import { type Day, toDay, toMonth } from "~/models/calendar";
import { SegmentedControl } from "~/primitives/segmented-control";
import { useCalendar } from "~/queries/calendar";
import { READABLE_WIDTH } from "~/theme/tokens";
import { DayAgenda } from "./day-agenda";
import { MonthGrid } from "./month-grid";
import { UpcomingList } from "./upcoming-list";

const VIEWS = ["month", "upcoming"] as const;
const SIDE_BY_SIDE_MIN_WIDTH = 1100;
const TINT = "#2fb56d";

export function CalendarPage() {
	const { t } = useTranslation();
	const view = useLocalSearchParams().view === "upcoming" ? "upcoming" : "month";
	const isSideBySide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
	const now = useNow();
	const [chosenDay, setChosenDay] = useState<Day | null>(null);
	const selectedDay = (view === "month" && chosenDay) || toDay(now);
	const { entriesByDay, states, isLoading, refetch } = useCalendar(toMonth(selectedDay));

	if (states.length === 0) {
		return (
			<Screen title={t("navigation.calendar")} isRoot tint={TINT}>
				<ConnectPrompt type="sonarr" message={t("calendar.connectMessage")} />
			</Screen>
		);
	}
	// Without any data an empty agenda would claim that nothing is due.
	const isKnown = isLoading || states.some(({ updatedAt }) => updatedAt !== null);
	return (
		<Screen title={t("navigation.calendar")} isRoot tint={TINT} onRefresh={refetch}>
			<ScreenScroll gap={8}>
				<View style={styles.switcher(isSideBySide)}>
					<SegmentedControl
						segments={VIEWS.map((value) => ({ value, label: t(`calendar.view.${value}`) }))}
						selectedValue={view}
						onChange={(value) => router.setParams({ view: value })}
					/>
				</View>
				<LoadNotices states={states} />
				{view === "upcoming" ? (
					<View style={styles.upcoming}>
						{isKnown && (
							<UpcomingList entriesByDay={entriesByDay} isLoading={isLoading} now={now} />
						)}
					</View>
				) : (
					<View style={styles.month(isSideBySide)}>
						<View style={styles.grid(isSideBySide)}>
							<MonthGrid
								selectedDay={selectedDay}
								entriesByDay={entriesByDay}
								now={now}
								onSelectDay={setChosenDay}
							/>
						</View>
						<View style={styles.agenda(isSideBySide)}>
							{isKnown && (
								<DayAgenda
									day={selectedDay}
									entries={isLoading ? undefined : (entriesByDay.get(selectedDay) ?? [])}
									now={now}
								/>
							)}
						</View>
					</View>
				)}
			</ScreenScroll>
		</Screen>
	);
}

const styles = StyleSheet.create({
	switcher: (isSideBySide: boolean) => ({ maxWidth: isSideBySide ? 360 : undefined }),
	upcoming: { flexGrow: 1, gap: 8, maxWidth: READABLE_WIDTH },
	month: (isSideBySide: boolean) => ({
		flexDirection: isSideBySide ? "row" : "column",
		columnGap: 24,
	}),
	grid: (isSideBySide: boolean) => ({ flex: isSideBySide ? 1 : undefined }),
	agenda: (isSideBySide: boolean) => ({ width: isSideBySide ? 320 : undefined }),
});
