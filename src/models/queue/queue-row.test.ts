import {
	createDownload,
	createItem,
	createList,
	createRow,
	createTorrent,
	LISTENARR,
	SEEDING,
	USENET_HISTORY,
} from "../../../dev/testing/queue-records";
import type { QueueProblem } from "./queue-item";
import { getEtaSeconds, getPauseAction, joinQueue, summarizeRows } from "./queue-row";

describe("joinQueue", () => {
	test("takes the title from the manager and the progress from the client", () => {
		expect(joinQueue([createList([createDownload()])], [createItem()])).toMatchObject([
			{ name: "Low Tide", progress: 40, speedBps: 20, sourceId: "client" },
		]);
	});

	test("joins an NZBGet job by its drone parameter, not by its id", () => {
		const job = createDownload({ id: "7", joinKey: "drone" });
		const items = [createItem({ downloadId: "7" }), createItem({ id: "2", downloadId: "drone" })];
		expect(joinQueue([createList([job])], items)[0]?.item?.id).toBe("2");
	});

	test("joins neither client when two have the hash", () => {
		const lists = ["first", "second"].map((instanceId) =>
			createList([createDownload({ instanceId })]),
		);
		expect(joinQueue(lists, [createItem()])).toMatchObject([
			{ item: null },
			{ item: null },
			{ download: null, isAmbiguous: true },
		]);
	});

	test("joins neither manager when two track the download", () => {
		const items = [createItem(), createItem({ instanceId: "other" })];
		const rows = joinQueue([createList([createDownload()])], items);
		expect(rows.filter(({ item, download }) => item && download)).toEqual([]);
		expect(new Set(rows.map(({ key }) => key)).size).toBe(3);
	});

	test("joins a Listenarr item by name and size", () => {
		expect(joinQueue([createList([createDownload()])], [createItem(LISTENARR)])).toHaveLength(1);
	});

	test("does not join a Listenarr item of another size", () => {
		const item = createItem({ ...LISTENARR, sizeBytes: 999 });
		expect(joinQueue([createList([createDownload()])], [item])).toHaveLength(2);
	});

	test("does not join a delayed release to a download of the same name", () => {
		const item = createItem({ downloadId: null, stage: "delayed" });
		expect(joinQueue([createList([createDownload()])], [item])).toHaveLength(2);
	});

	test("gives an unjoined item the manager's progress", () => {
		expect(createRow(null, {})).toMatchObject({ progress: 25, speedBps: 5, sourceId: "manager" });
	});

	test("gives an item of unknown size progress 0", () => {
		expect(createRow(null, { sizeBytes: 0, downloadedBytes: 0 }).progress).toBe(0);
	});

	test("keeps the identity of every row whose inputs did not change", () => {
		const unchanged = createDownload();
		const items = [createItem(), createItem({ id: "2", downloadId: "external" })];
		const before = joinQueue([createList([unchanged])], items);
		const after = joinQueue([createList([createDownload({ id: "new" }), unchanged])], items);
		expect(after.map((row) => before.includes(row))).toEqual([false, true, true]);
	});

	test("keeps the identity of a joined row when only the manager's progress changes", () => {
		const lists = [createList([createDownload()])];
		const item = createItem();
		const [row] = joinQueue(lists, [item]);
		expect(joinQueue(lists, [{ ...item, downloadedBytes: 300, speedBps: 9 }])[0]).toBe(row);
	});

	test("updates a joined row when the manager reports a problem", () => {
		const lists = [createList([createDownload(SEEDING)])];
		const item = createItem();
		joinQueue(lists, [item]);
		const problem: QueueProblem = { type: "import_blocked", messages: [] };
		expect(joinQueue(lists, [{ ...item, problem }])[0]?.problem).toBe(problem);
	});

	test("keeps a row's key when its manager stops tracking it", () => {
		expect(createRow({}, {}).key).toBe(createRow({}).key);
	});
});

describe("problems", () => {
	const stalled: QueueProblem = { type: "stalled", messages: [] };
	const blocked: QueueProblem = { type: "import_blocked", messages: ["No files"] };

	test.each(["downloading", "paused", "completed"] as const)(
		"ignores the manager's outdated stall while the client reports %s",
		(state) => {
			expect(createRow({ state }, { problem: stalled }).problem).toBeNull();
		},
	);

	test("reports the client's stall before the manager knows of it", () => {
		expect(createRow({ state: "warning", activity: "stalled" }, {}).problem?.type).toBe("stalled");
	});

	test("reports the manager's blocked import of a completed download", () => {
		expect(createRow(SEEDING, { problem: blocked }).problem).toEqual(blocked);
	});

	test.each(["encrypted", "unwanted_extension", "duplicate"] as const)(
		"reports a job that was paused as %s",
		(problemCode) => {
			expect(createRow({ protocol: "usenet", state: "paused", problemCode }).problem?.type).toBe(
				problemCode,
			);
		},
	);

	test("reports an unregistered torrent with its tracker's text", () => {
		const torrent = createTorrent({ trackerStatus: "unregistered", trackerMessage: "Trumped" });
		expect(createRow({ ...SEEDING, torrent }).problem).toEqual({
			type: "unregistered",
			messages: ["Trumped"],
		});
	});

	test("reports an unchanged magnet once it has had no metadata for 30 minutes", () => {
		const addedAt = "2027-01-01T12:00:00Z";
		const lists = [createList([createDownload({ activity: "fetching_metadata", addedAt })])];
		const getProblemAt = (time: string) => joinQueue(lists, [], Date.parse(time))[0]?.problem;
		expect(getProblemAt("2027-01-01T12:29:00Z")).toBeNull();
		expect(getProblemAt("2027-01-01T12:30:00Z")?.type).toBe("no_metadata");
	});

	test("reports the client's error text", () => {
		expect(createRow({ state: "failed", errorMessage: "Disk full" }).problem).toEqual({
			type: "failed",
			messages: ["Disk full"],
		});
	});
});

test.each([
	[{}, 30],
	[{ speedBps: 0 }, null],
	[{ sizeBytes: 0, downloadedBytes: 0 }, null],
	[{ downloadedBytes: 1100 }, 0],
] as const)("the ETA of %j is %s", (fields, expectedSeconds) => {
	expect(getEtaSeconds(createDownload(fields))).toBe(expectedSeconds);
});

test.each([
	[{ state: "queued" }, "pause"],
	[{ state: "paused" }, "resume"],
	[SEEDING, "pause"],
	[{ state: "completed" }, "resume"],
	[{ state: "failed" }, null],
	[{ protocol: "usenet", activity: "post_processing" }, null],
	[USENET_HISTORY, null],
] as const)("the pause action of %j is %s", (fields, expectedAction) => {
	expect(getPauseAction(createDownload(fields))).toBe(expectedAction);
});

describe("summarizeRows", () => {
	test("includes queued downloads in the ETA, and not paused ones", () => {
		const rows = [{}, { state: "queued", speedBps: 0 }, { state: "paused", speedBps: 0 }] as const;
		expect(summarizeRows(rows.map((fields) => createRow(fields)))).toEqual({
			speedBps: 20,
			downloadingCount: 1,
			waitingCount: 2,
			etaSeconds: 60,
		});
	});

	test("counts a download once when its item could not be joined", () => {
		const items = [createItem(), createItem({ instanceId: "other" })];
		expect(summarizeRows(joinQueue([createList([createDownload()])], items)).speedBps).toBe(20);
	});
});
