import { formatNumberRanges } from "./media-request";

test.each([
	[[4], "4"],
	[[1, 2, 3, 5], "1–3, 5"],
	[[0, 2, 3, 7, 8], "0, 2–3, 7–8"],
])("writes the seasons %j as %s", (numbers, expected) => {
	expect(formatNumberRanges(numbers)).toBe(expected);
});
