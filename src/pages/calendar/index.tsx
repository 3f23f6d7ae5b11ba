import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ConnectPrompt } from "~/components/instances/connect-prompt";
import { Screen } from "~/components/screen/screen";
import { useNow } from "~/hooks/use-now";
import { type Day, toDay, toMonth } from "~/models/calendar/calendar";
import { SegmentedControl } from "~/primitives/segmented-control";
import { useIsWide } from "~/primitives/use-is-wide";
import { useCalendar } from "~/queries/calendar/calendar";
import { SCREEN_MARGIN } from "~/theme/tokens";
import { MonthView } from "./month-view";
import { UpcomingView } from "./upcoming-view";

const VIEWS = ["month", "upcoming"] as const;
const TINT = "#2fb56d";

export function CalendarPage() {
	const { t } = useTranslation();
	const view = useLocalSearchParams().view === "upcoming" ? "upcoming" : "month";
	const isWide = useIsWide();
	const now = useNow();
	const [pressedDay, setPressedDay] = useState<Day | null>(null);
	const selectedDay = (view === "month" && pressedDay) || toDay(now);
	const calendar = useCalendar(toMonth(selectedDay));

	if (calendar.states.length === 0) {
		return (
			<Screen title={t("navigation.calendar")} isRoot tint={TINT}>
				<ConnectPrompt type="sonarr" message={t("calendar.connectMessage")} />
			</Screen>
		);
	}
	return (
		<Screen title={t("navigation.calendar")} isRoot tint={TINT} onRefresh={calendar.refetch}>
			<View style={styles.switcher(isWide)}>
				<SegmentedControl
					segments={VIEWS.map((value) => ({ value, label: t(`calendar.view.${value}`) }))}
					selectedValue={view}
					onChange={(value) => router.setParams({ view: value })}
				/>
			</View>
			{view === "upcoming" ? (
				<UpcomingView calendar={calendar} now={now} />
			) : (
				<MonthView
					calendar={calendar}
					selectedDay={selectedDay}
					now={now}
					onSelectDay={setPressedDay}
				/>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	switcher: (isWide: boolean) => ({
		maxWidth: isWide ? 392 : undefined,
		paddingHorizontal: SCREEN_MARGIN,
		paddingVertical: 4,
	}),
});
