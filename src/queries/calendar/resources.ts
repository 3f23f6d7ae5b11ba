/** The query keys of the calendar domain, after the instance id. */
export type CalendarResource = ["calendar", month: string];
