import {
	createTargetDraft,
	parseDirectory,
	parseDownloadName,
	parseTags,
	parseTargetDraft,
	type TargetDraft,
} from "./download-input";

const parseFields = (fields: Partial<TargetDraft>) =>
	parseTargetDraft({ ...createTargetDraft(undefined), ...fields });

test.each(["1.5", " 1,5 ", "1.50", "１．５"])("reads the ratio %j", (ratio) => {
	expect(parseFields({ ratio }).target).toMatchObject({ ratio: 1.5, seedTimeSeconds: null });
});

test.each(["0", "-1", "1,000", "1:1", ".", "1e3", "10000"])("refuses the ratio %j", (ratio) => {
	expect(parseFields({ ratio })).toMatchObject({
		target: null,
		errors: { ratio: "invalid_ratio" },
	});
});

test("refuses a target without a value", () => {
	expect(parseFields({})).toMatchObject({ target: null, errors: { ratio: "empty" } });
});

test("refuses a seed time of more than a year", () => {
	expect(parseFields({ time: "366" }).errors.time).toBe("invalid_time");
});

test.each([84 * 3600, 14 * 86_400])("a seed time of %s s survives an edit", (seedTimeSeconds) => {
	const target = { ratio: null, seedTimeSeconds, requiresBoth: false };
	expect(parseTargetDraft(createTargetDraft(target)).target).toEqual(target);
});

test.each([
	[" /data/My torrents ", "/data/My torrents"],
	['"D:\\Torrents"', "D:\\Torrents"],
	["\\\\nas\\torrents", "\\\\nas\\torrents"],
	["torrents", null],
	["~/torrents", null],
])("reads the directory %j as %j", (text, expectedPath) => {
	expect(parseDirectory(text)).toBe(expectedPath);
});

test.each(["", " ", "..", "a/b", "a\\b", "x".repeat(256)])("refuses the name %j", (text) => {
	expect(parseDownloadName(text)).toBeNull();
});

test("reads each tag of a list once", () => {
	expect(parseTags(" keep, long term ,,keep")).toEqual(["keep", "long term"]);
});
