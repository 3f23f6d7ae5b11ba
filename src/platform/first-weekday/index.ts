import { getCalendars, Weekday } from "expo-localization";

/** The day on which the user's week starts: 0 for Sunday to 6 for Saturday. */
export function getFirstWeekday(): number {
	return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
