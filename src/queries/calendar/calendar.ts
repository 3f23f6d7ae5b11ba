import { type Day, getMonthRange, groupEntriesByDay, type Month } from "~/models/calendar/calendar";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import { MINUTE_MS } from "~/models/duration";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import {
	type InstanceResults,
	isAnyInstancePending,
	useInstanceQueries,
} from "~/queries/use-instance-queries";
import type { AppRuntime } from "~/runtime/app-runtime";
import { useEnabledInstances } from "~/state/instances";

const CALENDAR_STALE_TIME_MS = 5 * MINUTE_MS;
const MAX_PERSISTED_MONTH_COUNT = 12;

export function getCalendarQuery(
	runtime: AppRuntime,
	instanceId: string,
	month: Month,
): InstanceQuery<CalendarEntry[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["calendar", month],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listCalendarEntries(
				getMonthRange(month),
				signal,
			),
		isPersisted: true,
		maxPersistedCount: MAX_PERSISTED_MONTH_COUNT,
		staleTime: CALENDAR_STALE_TIME_MS,
	});
}

export type CalendarResults = InstanceResults<CalendarEntry[]> & {
	entriesByDay: Map<Day, CalendarEntry[]>;
	/** An instance has neither data nor a failure, so a day without entries can still get some. */
	hasPendingInstance: boolean;
};

/** Every manager's entries in and around `month`. */
export function useCalendar(month: Month): CalendarResults {
	const results = useInstanceQueries(useEnabledInstances("library"), (runtime, instanceId) =>
		getCalendarQuery(runtime, instanceId, month),
	);
	const entriesByDay = groupEntriesByDay(results.data);
	const hasPendingInstance = isAnyInstancePending(results.states);
	return { ...results, entriesByDay, hasPendingInstance };
}
