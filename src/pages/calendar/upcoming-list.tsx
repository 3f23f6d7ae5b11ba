import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { type Day, listDays, toDay, UPCOMING_DAY_COUNT } from "~/models/calendar";
import type { CalendarEntry } from "~/models/calendar-entry";
import { Button } from "~/primitives/button";
import { EmptyState } from "~/primitives/empty-state";
import { CalendarIcon } from "~/primitives/icons";
import { DayAgenda } from "./day-agenda";

type UpcomingListProps = {
	entriesByDay: Map<Day, CalendarEntry[]>;
	isLoading: boolean;
	now: number;
};

export function UpcomingList({ entriesByDay, isLoading, now }: UpcomingListProps) {
	const { t } = useTranslation();
	if (isLoading) return <DayAgenda day={toDay(now)} entries={undefined} now={now} />;
	const days = listDays(toDay(now), UPCOMING_DAY_COUNT).filter((day) => entriesByDay.has(day));
	if (days.length === 0) {
		return (
			<EmptyState
				icon={CalendarIcon}
				title={t("calendar.emptyUpcoming.title")}
				message={t("calendar.emptyUpcoming.message", { count: UPCOMING_DAY_COUNT })}
			>
				<Button label={t("calendar.emptyUpcoming.action")} onPress={() => router.push("/search")} />
			</EmptyState>
		);
	}
	return days.map((day) => (
		<DayAgenda key={day} day={day} entries={entriesByDay.get(day)} now={now} />
	));
}
