import { type Day, getMonthRange, groupEntriesByDay, type Month } from "~/models/calendar/calendar";
import type { CalendarEntry } from "~/models/calendar/calendar-entry";
import { MINUTE_MS } from "~/models/duration";
import type { Instance } from "~/models/instances/instance";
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

/** The entries in and around `month`, of `managers` or else of every manager. */
export function useCalendar(month: Month, managers?: Instance[]): CalendarResults {
	const allManagers = useEnabledInstances("library");
	const results = useInstanceQueries(managers ?? allManagers, (runtime, instanceId) =>
		getCalendarQuery(runtime, instanceId, month),
	);
	const entriesByDay = groupEntriesByDay(results.data);
	const hasPendingInstance = isAnyInstancePending(results.states);
	return { ...results, entriesByDay, hasPendingInstance };
}
