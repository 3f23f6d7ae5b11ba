import { createRow, LISTENARR, SEEDING } from "../../../dev/testing/queue-records";
import { listFixes } from "./queue-fixes";
import type { QueueItem, QueueProblem } from "./queue-item";

const createProblem = (type: QueueProblem["type"], stage: QueueItem["stage"]) => ({
	stage,
	problem: { type, messages: [] },
});
const STALLED = { state: "warning", activity: "stalled" } as const;
const BLOCKED = createProblem("import_blocked", "importing");

test.each([
	["a blocked import", SEEDING, BLOCKED, ["manual_import", "retry_import", "blocklist_and_search"]],
	["a blocked Listenarr import", null, { ...BLOCKED, ...LISTENARR }, ["retry_import"]],
	["a stalled torrent", STALLED, {}, ["retry_download", "blocklist_and_search"]],
	["a stalled torrent without a manager", STALLED, null, ["retry_download"]],
	[
		"an unjoined stalled item",
		null,
		createProblem("stalled", "downloading"),
		["blocklist_and_search"],
	],
	["a failed download", { state: "failed" }, {}, ["blocklist_and_search", "retry_download"]],
	[
		"a release that reached no client",
		null,
		createProblem("client_unavailable", "delayed"),
		["grab"],
	],
	[
		"a failed Lidarr import",
		SEEDING,
		{ ...BLOCKED, canRetryImport: false },
		["manual_import", "blocklist_and_search"],
	],
	["missing files", { state: "failed", problemCode: "missing_files" }, null, ["recheck"]],
	[
		"an encrypted job",
		{ state: "paused", problemCode: "encrypted" },
		null,
		["enter_password", "resume"],
	],
] as const)("lists the fixes of %s, then removal", (_name, download, item, expectedFixes) => {
	expect(listFixes(createRow(download, item))).toEqual([...expectedFixes, "remove"]);
});
