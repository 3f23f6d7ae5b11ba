import { getAxisTicks, summarizePlays } from "./stats";

test.each([
	[0, [0, 1]],
	[3, [0, 1, 2, 3]],
	[7, [0, 2, 4, 6, 8]],
	[15, [0, 5, 10, 15]],
	[23, [0, 10, 20, 30]],
	[1001, [0, 500, 1000, 1500]],
])("the axis for a maximum of %d has the ticks %j", (maximum, expected) => {
	expect(getAxisTicks(maximum)).toEqual(expected);
});

test("finds the total and the busiest day", () => {
	const days = [2, 9, 4].map((playCount, index) => ({ date: `2026-03-0${index + 1}`, playCount }));
	expect(summarizePlays(days)).toEqual({ total: 15, peak: { date: "2026-03-02", playCount: 9 } });
});

test("has no busiest day without plays", () => {
	expect(summarizePlays([{ date: "2026-03-01", playCount: 0 }]).peak).toBeNull();
});
