import type { HistoryEvent, HistoryRecord } from "~/models/queue/history";
import type { QueueItem } from "~/models/queue/queue-item";
import { createEpisodeItem } from "../../../dev/testing/create-backlog-item";
import {
	deriveMissingReason,
	type ReasonEvidence,
	summarizeMissingReasons,
} from "./missing-reason";

const [MONDAY, TUESDAY] = ["2026-02-02T12:00:00Z", "2026-02-03T12:00:00Z"];
const { title } = createEpisodeItem(1);

function createPart(id: number) {
	return { id, seasonNumber: 2, episodeNumber: id, title: null };
}

function createEvidence(overrides: Partial<ReasonEvidence> = {}): ReasonEvidence {
	return {
		queueItems: [],
		history: { records: [], isComplete: true },
		indexers: { tagIdLists: [[]], areAllFailing: false },
		...overrides,
	};
}

function withDownload(fields: Partial<QueueItem> = {}) {
	const download = { title, parts: [createPart(1)], stage: "downloading", problem: null };
	const sizes = { sizeBytes: 200, downloadedBytes: 50 };
	return { queueItems: [{ ...download, ...sizes, ...fields } as QueueItem] };
}

function withRecord(event: HistoryEvent, occurredAt: string, partId = 1, isComplete = true) {
	const record = { event, occurredAt, title, part: createPart(partId), message: "Repair failed" };
	return { history: { records: [record as HistoryRecord], isComplete } };
}

test.each([
	["is downloading", {}, withDownload(), { type: "downloading", percent: 25 }],
	[
		"is downloading although unmonitored",
		{ isMonitored: false },
		withDownload(),
		{ type: "downloading" },
	],
	["is delayed", {}, withDownload({ stage: "delayed" }), { type: "delayed" }],
	[
		"cannot be imported",
		{},
		withDownload({ problem: { type: "import_blocked", messages: ["No files found"] } }),
		{ type: "importBlocked", message: "No files found" },
	],
	[
		"has stalled",
		{},
		withDownload({ problem: { type: "stalled", messages: [] } }),
		{ type: "downloadProblem" },
	],
	[
		"is not the episode in the queue",
		{},
		withDownload({ parts: [createPart(2)] }),
		{ type: "neverSearched" },
	],
	[
		"is unmonitored",
		{ isMonitored: false },
		{},
		{ type: "unmonitored", isTitleUnmonitored: false },
	],
	[
		"has an unmonitored series",
		{ isTitleMonitored: false },
		{},
		{ type: "unmonitored", isTitleUnmonitored: true },
	],
	["has not aired", { isReleased: false }, {}, { type: "unreleased" }],
	[
		"has only failing indexers",
		{},
		{ indexers: { tagIdLists: [[]], areAllFailing: true } },
		{ type: "noIndexer" },
	],
	[
		"lacks the only indexer's tag",
		{},
		{ indexers: { tagIdLists: [[7]], areAllFailing: false } },
		{ type: "noIndexer" },
	],
	[
		"has the only indexer's tag",
		{ tagIds: [7] },
		{ indexers: { tagIdLists: [[7]], areAllFailing: false } },
		{ type: "neverSearched" },
	],
	[
		"failed before the last search",
		{ lastSearchAt: TUESDAY },
		withRecord("failed", MONDAY),
		{ type: "downloadFailed", message: "Repair failed" },
	],
	[
		"was grabbed and left the queue",
		{ lastSearchAt: MONDAY },
		withRecord("grabbed", TUESDAY),
		{ type: "downloadRemoved" },
	],
	["was imported and lost its file", {}, withRecord("imported", MONDAY), { type: "fileRemoved" }],
	[
		"was searched after its last grab",
		{ lastSearchAt: TUESDAY },
		withRecord("grabbed", MONDAY),
		{ type: "searchedWithoutGrab", at: TUESDAY },
	],
	[
		"has a file from its last search",
		{ lastSearchAt: MONDAY, hasFile: true },
		withRecord("imported", TUESDAY),
		{ type: "searched" },
	],
	[
		"was searched before the oldest record read",
		{ lastSearchAt: MONDAY },
		withRecord("grabbed", TUESDAY, 2, false),
		{ type: "searched" },
	],
	[
		"was searched, with the history unread",
		{ lastSearchAt: MONDAY },
		{ history: undefined },
		{ type: "searched" },
	],
	["has a manager that reports no searches", { reportsSearches: false }, {}, { type: "unknown" }],
	["could be in the unread queue", {}, { queueItems: undefined }, { type: "unknown" }],
])("an episode that %s", (_description, itemFields, evidenceFields, expected) => {
	const item = createEpisodeItem(1, itemFields);
	expect(deriveMissingReason(item, createEvidence(evidenceFields))).toMatchObject(expected);
});

describe("summarizeMissingReasons", () => {
	test("gives the most frequent reason and its share", () => {
		const items = [1, 2, 3].map((number) => createEpisodeItem(number));
		expect(summarizeMissingReasons(items, createEvidence(withDownload()))).toEqual({
			reason: { type: "neverSearched" },
			item: items[2],
			matchCount: 2,
			itemCount: 3,
		});
	});

	test("ignores unaired and unmonitored episodes while an aired one is missing", () => {
		const items = [
			createEpisodeItem(1),
			createEpisodeItem(2, { isMonitored: false }),
			createEpisodeItem(3, { isReleased: false }),
		];
		expect(summarizeMissingReasons(items, createEvidence())).toMatchObject({
			item: items[0],
			itemCount: 1,
		});
	});

	test("names the next episode when none has aired", () => {
		const items = [4, 3, 5].map((number) => createEpisodeItem(number, { isReleased: false }));
		expect(summarizeMissingReasons(items, createEvidence())?.item).toBe(items[1]);
	});

	test("is null when nothing lacks a file", () => {
		expect(summarizeMissingReasons([], createEvidence())).toBeNull();
	});
});
