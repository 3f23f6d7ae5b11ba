import fc from "fast-check";
import type { HistoryRecord } from "./history";
import {
	groupHistoryRecords,
	type HistorySource,
	insertDayHeadings,
	mergeHistory,
} from "./history-merge";

function createRecord(
	id: number,
	minute: number,
	fields: Partial<HistoryRecord> = {},
): HistoryRecord {
	const occurredAt = new Date(minute * 60_000).toISOString();
	return {
		instanceId: "a",
		id,
		event: "grabbed",
		occurredAt,
		downloadId: null,
		part: null,
		releaseName: "",
		title: null,
		quality: null,
		message: null,
		...fields,
	};
}

const listIds = (records: { id: number }[]) => records.map(({ id }) => id);
const listTimes = (records: HistoryRecord[]) => records.map(({ occurredAt }) => occurredAt);

describe("mergeHistory", () => {
	const instanceArbitrary = fc.record({
		minutes: fc.array(fc.integer({ min: 0, max: 40 }), { maxLength: 30 }),
		pageSize: fc.integer({ min: 1, max: 8 }),
	});

	test("every step of paging shows a prefix of the complete history, and the last shows all of it", () => {
		const property = fc.property(fc.array(instanceArbitrary, { maxLength: 4 }), (instances) => {
			const sources = instances.map(({ minutes, pageSize }, index) => {
				const instanceId = String(index);
				const records = [...minutes]
					.sort((first, second) => second - first)
					.map((minute, id) => createRecord(id, minute, { instanceId }));
				const pages: HistorySource["pages"] = [];
				return { instanceId, pages, hasFailed: false, records, pageSize };
			});
			function loadPage(instanceId: string) {
				for (const { pages, records, pageSize } of sources.filter(
					(source) => source.instanceId === instanceId,
				)) {
					const end = (pages.length + 1) * pageSize;
					pages.push({ items: records.slice(end - pageSize, end), hasMore: end < records.length });
				}
			}
			const expectedTimes = listTimes(sources.flatMap(({ records }) => records))
				.sort()
				.reverse();
			for (const { instanceId } of sources) loadPage(instanceId);
			let merged = mergeHistory(sources);
			while (merged.nextInstanceId !== null) {
				expect(listTimes(merged.records)).toEqual(expectedTimes.slice(0, merged.records.length));
				loadPage(merged.nextInstanceId);
				merged = mergeHistory(sources);
			}
			expect(listTimes(merged.records)).toEqual(expectedTimes);
		});
		fc.assert(property, { seed: 1 });
	});

	test("shows a record once when a new event shifted it onto the next page", () => {
		const pages = [
			{ items: [createRecord(3, 3), createRecord(2, 2)], hasMore: true },
			{ items: [createRecord(2, 2), createRecord(1, 1)], hasMore: false },
		];
		expect(listIds(mergeHistory([{ instanceId: "a", pages, hasFailed: false }]).records)).toEqual([
			3, 2, 1,
		]);
	});

	const complete = {
		instanceId: "a",
		pages: [{ items: [createRecord(1, 1)], hasMore: false }],
		hasFailed: false,
	};

	test("waits for an instance whose loaded pages held no record of the chosen event", () => {
		const filtered = { instanceId: "b", pages: [{ items: [], hasMore: true }], hasFailed: false };
		expect(mergeHistory([complete, filtered])).toEqual({ records: [], nextInstanceId: "b" });
	});

	test("does not wait for a failed instance", () => {
		const pages = [{ items: [createRecord(2, 9, { instanceId: "b" })], hasMore: true }];
		const merged = mergeHistory([complete, { instanceId: "b", pages, hasFailed: true }]);
		expect([listIds(merged.records), merged.nextInstanceId]).toEqual([[2, 1], null]);
	});
});

describe("groupHistoryRecords", () => {
	const createPart = (id: number, minute: number, fields: Partial<HistoryRecord> = {}) =>
		createRecord(id, minute, {
			downloadId: "pack",
			part: { id, seasonNumber: 1, episodeNumber: id, title: null },
			...fields,
		});

	test("joins the records of a pack across another download's record", () => {
		const entries = groupHistoryRecords([createPart(3, 3), createRecord(2, 2), createPart(1, 1)]);
		expect(entries.map(({ parts }) => listIds(parts))).toEqual([[3, 1], []]);
	});

	test.each([
		["another event", createPart(1, 99, { event: "imported" })],
		["another instance", createPart(1, 99, { instanceId: "b" })],
		["an earlier grab", createPart(1, 1)],
	])("keeps %s of the same download apart", (_name, record) => {
		expect(groupHistoryRecords([createPart(2, 100), record])).toHaveLength(2);
	});

	test("does not join records without a download id", () => {
		expect(groupHistoryRecords([createRecord(2, 1), createRecord(1, 1)])).toHaveLength(2);
	});
});

test("insertDayHeadings starts a day at local midnight", () => {
	const dates = [
		new Date(2027, 1, 1, 9),
		new Date(2027, 1, 1, 0, 1),
		new Date(2027, 0, 31, 23, 59),
	];
	const entries = groupHistoryRecords(
		dates.map((date, id) => createRecord(id, date.getTime() / 60_000)),
	);
	expect(insertDayHeadings(entries)).toEqual([
		"2027-02-01",
		entries[0],
		entries[1],
		"2027-01-31",
		entries[2],
	]);
});
