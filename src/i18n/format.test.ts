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

test.each([
	["Night.Signal.S02E07.DDP5.1-LUMEN.mkv", "Night.|Signal.|S02E07.|DDP5.1-LUMEN.mkv"],
	["README.txt", "README.txt"],
	["Mr. Tide and the U.S.S. Meridian", "Mr. Tide and the U.S.S. Meridian"],
])("the line break points of %s are %s", (name, expected) => {
	expect(formatReleaseName(name).replaceAll("\u200B", "|")).toBe(expected);
});

test("formats a size for the given locale", () => {
	expect(formatBytes(8_100_000_000, "de-DE")).toBe("8,1 GB");
});

test("formats the days of a long duration for the given locale", () => {
	expect(formatDuration(1100 * 86_400, "de-DE")).toBe("1.100 d");
});
