import { createDownload, createList, SEEDING } from "../../../dev/testing/queue-records";
import { NO_CHANGE, planPauseAll, selectResumable } from "./pause-all";

const DOWNLOADS = [
	createDownload({ id: "running" }),
	createDownload({ id: "forced", isForced: true }),
	createDownload({ id: "paused", state: "paused" }),
	createDownload({ id: "seeding", ...SEEDING }),
];
const BY_ID = { pausesClient: false, ids: ["running", "forced"], forcedIds: ["forced"] };
const FORCED_ONLY = { ids: ["forced"], forcedIds: ["forced"] };

test.each([
	["without a global pause", null, null, BY_ID],
	["whose global pause stops seeding", "all_transfers", false, BY_ID],
	["whose global pause has stopped everything", "all_transfers", true, NO_CHANGE],
	[
		"whose global pause stops downloads",
		"downloads",
		false,
		{ ...FORCED_ONLY, pausesClient: true },
	],
	[
		"that already runs only forced downloads",
		"downloads",
		true,
		{ ...FORCED_ONLY, pausesClient: false },
	],
] as const)("plans Pause all for a client %s", (_name, pauseScope, isPaused, expectedChange) => {
	expect(planPauseAll(createList(DOWNLOADS, { pauseScope, isPaused }))).toEqual(expectedChange);
});

test("only what is still paused can be resumed", () => {
	const change = {
		pausesClient: true,
		ids: ["forced", "paused", "removed"],
		forcedIds: ["forced"],
	};
	expect(selectResumable(change, createList(DOWNLOADS, { isPaused: false }))).toEqual({
		...NO_CHANGE,
		ids: ["paused"],
	});
});
