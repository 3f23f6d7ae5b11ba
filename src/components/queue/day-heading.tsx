import { useNow } from "~/hooks/use-now";
import { formatLongDay, formatRelativeDay } from "~/i18n/format-date";
import { type Day, toDay } from "~/models/calendar/calendar";
import { SectionHeader } from "~/primitives/section";

/** Starts a day in a history list. It shows the year unless that is the current one. */
export function DayHeading({ day }: { day: Day }) {
	const today = toDay(useNow());
	const year = day.slice(0, 4);
	return (
		<SectionHeader
			title={formatRelativeDay(day, today) ?? formatLongDay(day)}
			detail={today.startsWith(year) ? undefined : year}
		/>
	);
}
