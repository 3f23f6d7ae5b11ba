import { createDownload, createList, SEEDING } from "../../../dev/testing/queue-records";
import type { Download } from "./download";
import { getPauseAllAction } from "./pause-all";

function createClient(
	isPaused: boolean | null,
	download: Partial<Download>,
	pauseAllIds: string[] = [],
) {
	return {
		...createList([createDownload(download)], { isPaused }),
		instanceId: "client",
		pauseAllIds,
	};
}

const PAUSED = { state: "paused" } as const;

test.each([
	[
		"one client runs while another is paused",
		"pause",
		[createClient(true, PAUSED), createClient(null, {})],
	],
	["the only client is paused", "resume", [createClient(true, PAUSED)]],
	["Pause all paused a download by id", "resume", [createClient(null, PAUSED, ["abc"])]],
	["the user paused the only download", null, [createClient(null, PAUSED)]],
	["a client without a global pause only seeds", null, [createClient(null, SEEDING)]],
	["a client with a global pause is idle", "pause", [createClient(false, SEEDING)]],
])("when %s the action is %s", (_name, expectedAction, clients) => {
	expect(getPauseAllAction(clients)).toBe(expectedAction);
});
