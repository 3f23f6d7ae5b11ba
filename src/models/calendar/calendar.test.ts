/** @jest-environment <rootDir>/dev/testing/time-zone-environment.js */
import {
	getEntryDay,
	getEntryState,
	getMonthRange,
	groupEntriesByDay,
	listDays,
	listMonthWeeks,
} from "./calendar";
import type { CalendarEntry } from "./calendar-entry";

declare function setTimeZone(timeZone: string): void;

const UTC_PLUS_2 = "Africa/Johannesburg";
const UTC_MINUS_8 = "America/Los_Angeles";

function createEpisode(at: string, overrides: Partial<CalendarEntry> = {}): CalendarEntry {
	return {
		instanceId: "sonarr",
		id: at,
		titleId: 1,
		kind: "series",
		externalId: "100",
		parentTitle: "Northbound",
		poster: null,
		subject: { type: "episode", seasonNumber: 1, episodeNumber: 1, title: "Pilot" },
		time: { type: "instant", at },
		hasFile: false,
		...overrides,
	};
}

function createMovie(date: string): CalendarEntry {
	return createEpisode(date, {
		kind: "movie",
		subject: { type: "movie", release: "digital" },
		time: { type: "date", date },
	});
}

beforeEach(() => setTimeZone("UTC"));

test("lists an episode at 23:30 UTC on the 31st on the 1st in UTC+2", () => {
	setTimeZone(UTC_PLUS_2);
	expect(getEntryDay(createEpisode("2027-01-31T23:30:00Z"))).toBe("2027-02-01");
});

test("lists an episode at 02:00 UTC on the previous day in UTC-8", () => {
	setTimeZone(UTC_MINUS_8);
	expect(getEntryDay(createEpisode("2027-01-05T02:00:00Z"))).toBe("2027-01-04");
});

test("keeps a movie's date in UTC-8", () => {
	setTimeZone(UTC_MINUS_8);
	expect(getEntryDay(createMovie("2027-01-05"))).toBe("2027-01-05");
});

test("uses the offset in force on each side of a daylight-saving change", () => {
	setTimeZone(UTC_MINUS_8);
	const days = ["2027-03-14T07:30:00Z", "2027-03-15T07:30:00Z"].map((at) =>
		getEntryDay(createEpisode(at)),
	);
	expect(days).toEqual(["2027-03-13", "2027-03-15"]);
});

test("lists each day once across a change that skips midnight", () => {
	setTimeZone("America/Santiago");
	expect(listDays("2027-09-04", 3)).toEqual(["2027-09-04", "2027-09-05", "2027-09-06"]);
});

test("requests a range that starts and ends at local midnight across a daylight-saving change", () => {
	setTimeZone(UTC_MINUS_8);
	expect(getMonthRange("2027-03")).toEqual({
		start: "2027-02-22T08:00:00.000Z",
		end: "2027-04-15T07:00:00.000Z",
	});
});

test.each([
	[1, "2026-12-28", "2027-01-31"],
	[0, "2026-12-27", "2027-02-06"],
	[6, "2026-12-26", "2027-02-05"],
])("fills whole weeks that start on weekday %d", (firstWeekday, firstDay, lastDay) => {
	const days = listMonthWeeks("2027-01", firstWeekday).flat();
	expect(days[0]).toBe(firstDay);
	expect(days.at(-1)).toBe(lastDay);
});

test("orders a day by time, with all-day entries last", () => {
	const entries = [
		createMovie("2027-01-05"),
		createEpisode("2027-01-05T21:00:00Z"),
		createEpisode("2027-01-05T04:00:00Z", { externalId: "200" }),
	];
	expect(groupEntriesByDay([entries]).get("2027-01-05")).toEqual(entries.toReversed());
});

test("lists a release of two instances once, from the one that has the file", () => {
	const downloaded = createEpisode("2027-01-05T21:00:00Z", {
		instanceId: "sonarr4k",
		hasFile: true,
	});
	expect(
		groupEntriesByDay([[createEpisode("2027-01-05T21:00:00Z")], [downloaded]]).get("2027-01-05"),
	).toEqual([downloaded]);
});

test("does not call a movie missing on its release day", () => {
	expect(getEntryState(createMovie("2027-01-05"), Date.parse("2027-01-05T20:00:00Z"))).toBe(
		"upcoming",
	);
});
