import {
	formatAge,
	formatBytes,
	formatDuration,
	formatPercent,
	formatReleaseName,
	joinLabels,
} from "./format";

test.each([
	[0, "0\u00A0B"],
	[999_600, "1.0\u00A0MB"],
	[8_100_000_000, "8.1\u00A0GB"],
	[482_000_000_000, "482\u00A0GB"],
])("formats %d bytes as %s", (bytes, expected) => {
	expect(formatBytes(bytes)).toBe(expected);
});

test.each([
	[null, "—"],
	[45, "45\u00A0s"],
	[59.7, "1\u00A0min"],
	[3_599, "1\u00A0h"],
	[5_400, "1\u00A0h 30\u00A0min"],
	[93_784, "1\u00A0d 2\u00A0h"],
])("formats a duration of %s seconds as %s", (seconds, expected) => {
	expect(formatDuration(seconds)).toBe(expected);
});

test("does not round an incomplete download up to 100%", () => {
	expect(formatPercent(99.9)).toBe("99%");
});

test("formats an age in minutes", () => {
	expect(formatAge(0, 12 * 60_000)).toBe("12\u00A0min ago");
});

test.each([
	["Night.Signal.S02E07.DDP5.1-LUMEN.mkv", "Night.|Signal.|S02E07.|DDP5.1-LUMEN.mkv"],
	["README.txt", "README.txt"],
	["Mr. Tide and the U.S.S. Meridian", "Mr. Tide and the U.S.S. Meridian"],
])("the line break points of %s are %s", (name, expected) => {
	expect(formatReleaseName(name).replaceAll("\u200B", "|")).toBe(expected);
});

test("formats a size for the given locale", () => {
	expect(formatBytes(8_100_000_000, "de-DE")).toBe("8,1\u00A0GB");
});

test("formats the days of a long duration for the given locale", () => {
	expect(formatDuration(1100 * 86_400, "de-DE")).toBe("1.100\u00A0d");
});

test("joins labels so that no line starts with the separator", () => {
	expect(joinLabels("Sonarr", null, "qBittorrent")).toBe("Sonarr\u00A0· qBittorrent");
});
