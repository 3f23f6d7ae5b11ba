import {
	createRow,
	createTorrent,
	SEEDING,
	USENET_HISTORY,
} from "../../../dev/testing/queue-records";
import type { QueueRow } from "./queue-row";
import { createRowSorter } from "./queue-sort";

const listIds = (rows: QueueRow[]) => rows.map(({ download }) => download?.id);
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
	expect(listIds(createRowSorter("status", {})(rows))).toEqual([
		"failed",
		"running",
		"paused",
		"first",
		"second",
	]);
});

test("sorts an unknown ETA last", () => {
	expect(listIds(createRowSorter("eta", {})(createRows({ a: 0, b: 1, c: 2 })))).toEqual([
		"c",
		"b",
		"a",
	]);
});

test("sorts a new NZBGet job, which has no time, before older ones", () => {
	const rows = [
		createRow({ id: "8", ...USENET_HISTORY }),
		createRow({ id: "9", protocol: "usenet" }),
		createRow({ id: "10", protocol: "usenet" }),
	];
	expect(listIds(createRowSorter("added", {})(rows))).toEqual(["10", "9", "8"]);
});

test.each([
	["goal", ["owed", "old", "large"]],
	["highest_ratio", ["large", "old", "owed"]],
	["lowest_ratio", ["owed", "old", "large"]],
	["seed_time", ["old", "large", "owed"]],
	["size", ["large", "old", "owed"]],
	["upload_speed", ["old", "owed", "large"]],
] as const)("sorts seeding torrents by %s", (sort, expectedIds) => {
	const rules = { "tracker.example": { ratio: 1, seedTimeSeconds: null, requiresBoth: false } };
	const createSeed = (
		id: string,
		ratio: number,
		seedTimeSeconds: number,
		sizeBytes: number,
		uploadSpeedBps: number,
	) =>
		createRow({
			...SEEDING,
			id,
			sizeBytes,
			uploadSpeedBps,
			torrent: createTorrent({ ratio, seedTimeSeconds }),
		});
	const rows = [
		createSeed("large", 9, 5, 9, 0),
		createSeed("old", 2, 9, 2, 7),
		createSeed("owed", 0.5, 1, 1, 3),
	];
	expect(listIds(createRowSorter(sort, rules)(rows))).toEqual(expectedIds);
});

test("moves no row when a poll changes the values or the input order", () => {
	const sortRows = createRowSorter("speed", {});
	sortRows(createRows({ a: 9, b: 5 }));
	expect(listIds(sortRows(createRows({ b: 50, a: 1 })))).toEqual(["a", "b"]);
});

test("inserts a new row at its sorted position", () => {
	const sortRows = createRowSorter("speed", {});
	sortRows(createRows({ a: 9, b: 5 }));
	expect(listIds(sortRows(createRows({ a: 9, b: 5, c: 7 })))).toEqual(["a", "c", "b"]);
});

test("drops a row that has left", () => {
	const sortRows = createRowSorter("speed", {});
	sortRows(createRows({ a: 9, b: 5 }));
	expect(listIds(sortRows(createRows({ b: 5 })))).toEqual(["b"]);
});
