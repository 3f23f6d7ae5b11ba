import { getRowTitle } from "~/components/queue/row-text";
import {
	createRow,
	createTorrent,
	SEEDING,
	USENET_HISTORY,
} from "../../../dev/testing/queue-records";
import type { QueueRow } from "./queue-row";
import {
	EMPTY_QUEUE_FILTER,
	filterByStatus,
	filterRows,
	groupRowsByView,
	isRowInView,
	QUEUE_VIEWS,
	type QueueFilter,
} from "./queue-view";

const listIds = (rows: QueueRow[]) => rows.map(({ download }) => download?.id);

test.each([
	["a paused download", ["active"], { state: "paused" }, null],
	["a seeding torrent", ["seeding"], SEEDING, null],
	[
		"a seeding torrent that awaits its import",
		["active", "seeding"],
		SEEDING,
		{ stage: "importing" },
	],
	[
		"an unregistered torrent",
		["seeding", "problems"],
		{ ...SEEDING, torrent: createTorrent({ trackerStatus: "unregistered" }) },
		null,
	],
	[
		"a Usenet job that ended with a warning",
		["done"],
		{ ...USENET_HISTORY, state: "warning" },
		null,
	],
	["a failed Usenet job", ["problems"], { ...USENET_HISTORY, state: "failed" }, null],
] as const)("%s is in the views %j", (_name, expectedViews, download, item) => {
	const row = createRow(download, item);
	expect(QUEUE_VIEWS.filter((view) => isRowInView(row, view))).toEqual(expectedViews);
});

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
		createRow({
			id: "rain",
			name: "雨の図書館",
			...SEEDING,
			category: "books",
			torrent: createTorrent({ isPrivate: true, tags: ["keep"] }),
		}),
	];
	const findIds = (filter: Partial<QueueFilter>) =>
		listIds(filterRows(rows, { ...EMPTY_QUEUE_FILTER, ...filter }, getRowTitle));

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

	test("finds a pack by the season that its row shows", () => {
		const parts = [1, 2, 3].map((id) => ({ id, seasonNumber: 1, episodeNumber: id, title: null }));
		const pack = createRow({ name: "Northbound.S01" }, { parts });
		expect(
			filterRows([...rows, pack], { ...EMPTY_QUEUE_FILTER, text: "Season 1" }, getRowTitle),
		).toEqual([pack]);
	});

	test.each([{ tracker: "tracker.example" }, { category: "books" }, { tag: "keep" }])(
		"finds a torrent by %j",
		(filter) => {
			expect(findIds(filter)).toEqual(["rain"]);
		},
	);

	test.each([
		["paused", "ocean"],
		["unknown", "rain"],
	] as const)("the status %s finds %s", (status, expectedId) => {
		expect(listIds(filterByStatus(rows, status, {}))).toEqual([expectedId]);
	});
});
