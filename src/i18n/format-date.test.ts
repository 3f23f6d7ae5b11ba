/** @jest-environment <rootDir>/dev/testing/time-zone-environment.js */
import { formatDayOfMonth, formatTime } from "./format-date";

declare function setTimeZone(timeZone: string): void;

const UTC_PLUS_2 = "Africa/Johannesburg";
const UTC_MINUS_8 = "America/Los_Angeles";

test("formats a time in the new zone after the device's zone changes", () => {
	setTimeZone(UTC_MINUS_8);
	formatTime("2027-01-05T02:00:00Z");
	setTimeZone(UTC_PLUS_2);
	expect(formatTime("2027-01-05T02:00:00Z")).toMatch(/^0?4\D00/);
});

test("keeps a calendar date after the device's zone changes", () => {
	setTimeZone(UTC_MINUS_8);
	const expectedText = formatDayOfMonth("2027-01-05");
	setTimeZone(UTC_PLUS_2);
	expect(formatDayOfMonth("2027-01-05")).toBe(expectedText);
});

test.each([
	["en-GB", "5 Jan"],
	["en-US", "Jan 5"],
])("formats a day for the locale %s", (locale, expected) => {
	expect(formatDayOfMonth("2027-01-05", locale)).toBe(expected);
});
