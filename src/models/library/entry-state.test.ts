import type { QueueItem } from "~/models/queue/queue-item";
import { createTitle } from "../../../dev/testing/create-title";
import { findDownloadPercent, getDownloadPercents, getEntryException } from "./entry-state";

const WITHOUT_FILE = { hasFile: false, isIncomplete: true };

function createDownload(fields: Partial<QueueItem>) {
	const sizes = { sizeBytes: 100, downloadedBytes: 40 };
	const download = {
		instanceId: "main",
		title: { titleId: 1 },
		stage: "downloading",
		problem: null,
	};
	return { ...download, ...sizes, ...fields } as QueueItem;
}

test.each([
	["on disk", {}, undefined],
	["missing", { ...WITHOUT_FILE, isMissing: true }, "missing"],
	["unmonitored", { ...WITHOUT_FILE, monitored: false }, "unmonitored"],
	["unreleased", { hasFile: false }, "unreleased"],
	["below its cutoff", { isCutoffUnmet: true }, "cutoffUnmet"],
])("marks a movie that is %s", (_state, fields, expected) => {
	expect(getEntryException([createTitle(fields)], undefined)?.type).toBe(expected);
});

test("marks a missing title as downloading while it is", () => {
	const title = createTitle({ ...WITHOUT_FILE, isMissing: true });
	expect(getEntryException([title], 0)).toEqual({ type: "downloading", percent: 0 });
});

test("weighs a title's downloads by size", () => {
	const downloads = [createDownload({}), createDownload({ sizeBytes: 300, downloadedBytes: 0 })];
	expect(findDownloadPercent([createTitle()], getDownloadPercents(downloads))).toBe(10);
});

test.each<Partial<QueueItem>>([
	{ stage: "delayed" },
	{ problem: { type: "stalled", messages: [] } },
])("does not count a queue item with %j as downloading", (fields) => {
	expect(getDownloadPercents([createDownload(fields)]).size).toBe(0);
});
