import { formatNumberRanges, type MediaRequest, mergeRequests } from "./media-request";

function createPage(days: number[], hasMore: boolean) {
	const items = days.map((day) => ({ id: day, createdAt: `2026-03-0${day}T00:00:00Z` }));
	return { items: items as MediaRequest[], hasMore };
}

test("merges the requests of several instances, newest first", () => {
	const requests = mergeRequests([createPage([9, 4], false), createPage([7, 2], false)]);
	expect(requests.map(({ id }) => id)).toEqual([9, 7, 4, 2]);
});

test("omits requests that an unloaded page could precede", () => {
	const requests = mergeRequests([createPage([9, 6], true), createPage([7, 2], false)]);
	expect(requests.map(({ id }) => id)).toEqual([9, 7, 6]);
});

test.each([
	[[4], "4"],
	[[1, 2, 3, 5], "1–3, 5"],
	[[0, 2, 3, 7, 8], "0, 2–3, 7–8"],
])("writes the seasons %j as %s", (numbers, expected) => {
	expect(formatNumberRanges(numbers)).toBe(expected);
});
