/** The instant at `hour` in this process's time zone, `dayOffset` days from today. */
export function getLocalTime(dayOffset: number, hour: number): number {
	const today = new Date();
	return new Date(
		today.getFullYear(),
		today.getMonth(),
		today.getDate() + dayOffset,
		hour,
	).getTime();
}

/** The calendar date `dayOffset` days from today, as the UTC midnight that managers store. */
export function getCalendarDate(dayOffset: number): number {
	const today = new Date();
	return Date.UTC(today.getFullYear(), today.getMonth(), today.getDate() + dayOffset);
}

/** Without milliseconds, as Servarr serializes it. */
export function formatInstant(time: number): string {
	return `${new Date(time).toISOString().slice(0, 19)}Z`;
}
