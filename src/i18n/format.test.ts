import { formatAge, formatBytes, formatDuration, formatPercent, formatReleaseName } from "./format";

test.each([
	[0, "0 B"],
	[999_600, "1.0 MB"],
	[8_100_000_000, "8.1 GB"],
	[482_000_000_000, "482 GB"],
])("formats %d bytes as %s", (bytes, expected) => {
	expect(formatBytes(bytes)).toBe(expected);
});

test.each([
	[null, "—"],
	[45, "45 s"],
	[59.7, "1 min"],
	[3_599, "1 h"],
	[5_400, "1 h 30 min"],
	[93_784, "1 d 2 h"],
])("formats a duration of %s seconds as %s", (seconds, expected) => {
	expect(formatDuration(seconds)).toBe(expected);
});

test("does not round an incomplete download up to 100%", () => {
	expect(formatPercent(99.9)).toBe("99%");
});

test("formats an age in minutes", () => {
	expect(formatAge(0, 12 * 60_000)).toBe("12 min ago");
});

test("lets a release name break after its separators", () => {
	expect(formatReleaseName("Low_Tide.2020-MOTH")).toBe("Low_\u200bTide.\u200b2020-MOTH");
});
