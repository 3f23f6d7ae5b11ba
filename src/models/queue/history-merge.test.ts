import type { HistoryRecord } from "./history";
import { groupHistoryRecords, insertDayHeadings } from "./history-merge";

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
