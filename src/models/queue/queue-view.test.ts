import { createRow, SEEDING, USENET_HISTORY } from "../../../dev/testing/queue-records";
import type { QueueRow } from "./queue-row";
import {
	createRowSorter,
	EMPTY_QUEUE_FILTER,
	filterRows,
	groupRowsByView,
	type QueueFilter,
} from "./queue-view";

const listIds = (rows: QueueRow[]) => rows.map(({ download }) => download?.id);

describe("groupRowsByView", () => {
	const views = groupRowsByView([
		createRow({ id: "running" }),
		createRow({ id: "stalled", state: "warning", activity: "stalled" }),
		createRow({ id: "seeding", ...SEEDING }),
		createRow({ id: "failed", ...USENET_HISTORY, state: "failed" }),
	]);

	test("keeps seeding torrents and past failures out of the default view", () => {
		expect(listIds(views.active)).toEqual(["running", "stalled"]);
	});

	test("lists current and past failures as problems", () => {
		expect(listIds(views.problems)).toEqual(["stalled", "failed"]);
	});
});

describe("filterRows", () => {
	const rows = [
		createRow(
			{ name: "Cafe.Lumiere.2023.WEBDL-1080p" },
			{ title: { titleId: 1, kind: "movie", title: "Café Lumière", poster: null } },
		),
		createRow({ id: "ocean", instanceId: "other", name: "Ocean's 8 (C++)", state: "paused" }),
		createRow({ id: "rain", name: "雨の図書館", ...SEEDING }),
	];
	const findIds = (filter: Partial<QueueFilter>) =>
		listIds(filterRows(rows, { ...EMPTY_QUEUE_FILTER, ...filter }));

	test.each([
		["  LUMIÈRE café ", "abc"],
		["cafe.lumiere.2023", "abc"],
		["webdl 1080p", "abc"],
		["ocean’s 8", "ocean"],
		["c++", "ocean"],
		["図書館", "rain"],
	] as const)("the text %j finds %s", (text, expectedId) => {
		expect(findIds({ text })).toEqual([expectedId]);
	});

	test("finds a joined row by its manager", () => {
		expect(findIds({ instanceId: "manager" })).toEqual(["abc"]);
	});

	test("finds a joined row by its client", () => {
		expect(findIds({ instanceId: "client" })).toEqual(["abc", "rain"]);
	});

	test.each([
		["paused", "ocean"],
		["seeding", "rain"],
	] as const)("the state %s finds %s", (state, expectedId) => {
		expect(findIds({ state })).toEqual([expectedId]);
	});
});

describe("createRowSorter", () => {
	const createRows = (speedsById: Record<string, number>) =>
		Object.entries(speedsById).map(([id, speedBps]) => createRow({ id, speedBps }));

	test("sorts by status: problems, running, paused, then the client's queue order", () => {
		const rows = [
			createRow({ id: "second", state: "queued", queuePosition: 10 }),
			createRow({ id: "paused", state: "paused" }),
			createRow({ id: "first", state: "queued", queuePosition: 9 }),
			createRow({ id: "running" }),
			createRow({ id: "failed", state: "failed" }),
		];
		expect(listIds(createRowSorter()(rows, "status", ""))).toEqual([
			"failed",
			"running",
			"paused",
			"first",
			"second",
		]);
	});

	test("sorts an unknown ETA last", () => {
		expect(listIds(createRowSorter()(createRows({ a: 0, b: 1, c: 2 }), "eta", ""))).toEqual([
			"c",
			"b",
			"a",
		]);
	});

	test("moves no row when a poll changes the values or the input order", () => {
		const sortRows = createRowSorter();
		sortRows(createRows({ a: 9, b: 5 }), "speed", "1");
		expect(listIds(sortRows(createRows({ b: 50, a: 1 }), "speed", "1"))).toEqual(["a", "b"]);
	});

	test("inserts a new row at its sorted position", () => {
		const sortRows = createRowSorter();
		sortRows(createRows({ a: 9, b: 5 }), "speed", "1");
		expect(listIds(sortRows(createRows({ a: 9, b: 5, c: 7 }), "speed", "1"))).toEqual([
			"a",
			"c",
			"b",
		]);
	});

	test("uses the current values after the revision changes", () => {
		const sortRows = createRowSorter();
		sortRows(createRows({ a: 9, b: 5 }), "speed", "1");
		expect(listIds(sortRows(createRows({ a: 1, b: 50 }), "speed", "2"))).toEqual(["b", "a"]);
	});
});
