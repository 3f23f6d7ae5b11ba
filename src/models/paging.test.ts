import fc from "fast-check";
import { appendPage, mergePages, type PageSource, toItemRange } from "./paging";

const compareNumbers = (first: number, second: number) => first - second;

test("toItemRange starts the third page after two pages", () => {
	expect(toItemRange({ page: 3, pageSize: 20 })).toEqual({ offset: 40, limit: 20 });
});

test("appendPage keeps an item once when an insertion shifted it onto the next page", () => {
	const loaded = { items: [3, 2], hasMore: true, pageCount: 1 };
	expect(appendPage(loaded, { items: [2, 1], hasMore: false }, String)).toEqual({
		items: [3, 2, 1],
		hasMore: false,
		pageCount: 2,
	});
});

describe("mergePages", () => {
	const listArbitrary = fc.record({
		values: fc.array(fc.integer({ min: 0, max: 40 }), { maxLength: 30 }),
		pageSize: fc.integer({ min: 1, max: 8 }),
	});

	test("every step of paging shows a prefix of the complete list, and the last shows all of it", () => {
		const property = fc.property(fc.array(listArbitrary, { maxLength: 4 }), (lists) => {
			const pageCounts = lists.map(() => 1);
			const listSources = (): PageSource<number>[] =>
				lists.map(({ values, pageSize }, index) => {
					const loadedCount = (pageCounts[index] ?? 0) * pageSize;
					return {
						instanceId: String(index),
						items: [...values].sort(compareNumbers).slice(0, loadedCount),
						hasMore: loadedCount < values.length,
						hasFailed: false,
					};
				});
			const expected = lists.flatMap(({ values }) => values).sort(compareNumbers);
			let merged = mergePages(listSources(), compareNumbers);
			while (merged.nextInstanceId !== null) {
				expect(merged.items).toEqual(expected.slice(0, merged.items.length));
				const index = Number(merged.nextInstanceId);
				pageCounts[index] = (pageCounts[index] ?? 0) + 1;
				merged = mergePages(listSources(), compareNumbers);
			}
			expect(merged.items).toEqual(expected);
		});
		fc.assert(property, { seed: 1 });
	});

	const complete = { instanceId: "a", items: [2, 9], hasMore: false, hasFailed: false };

	test("omits the items that an unloaded page could precede", () => {
		const partial = { instanceId: "b", items: [1, 5], hasMore: true, hasFailed: false };
		expect(mergePages([complete, partial], compareNumbers)).toEqual({
			items: [1, 2, 5],
			nextInstanceId: "b",
		});
	});

	test("waits for an instance whose loaded pages held no item", () => {
		const filtered = { instanceId: "b", items: [], hasMore: true, hasFailed: false };
		expect(mergePages([complete, filtered], compareNumbers)).toEqual({
			items: [],
			nextInstanceId: "b",
		});
	});

	test("does not wait for a failed instance", () => {
		const failed = { instanceId: "b", items: [1], hasMore: true, hasFailed: true };
		expect(mergePages([complete, failed], compareNumbers)).toEqual({
			items: [1, 2, 9],
			nextInstanceId: null,
		});
	});
});
