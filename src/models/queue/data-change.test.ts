import { createDownload, createTorrent, SEEDING } from "../../../dev/testing/queue-records";
import { type DataChange, type DataChangeState, planDataChange } from "./data-change";

const DOWNLOAD = createDownload({
	...SEEDING,
	contentPath: "/data/Movie",
	torrent: createTorrent({ ratio: 1 }),
});
const CROSS_SEEDS = [{ download: createDownload({ id: "cross" }), sharesAllFiles: true }];
const LOW_LIMIT: DataChange = { type: "share_limits", limits: { ratio: 0.5 } };

function planChange(change: DataChange, state: Partial<DataChangeState> = {}) {
	const defaults = {
		download: DOWNLOAD,
		clientDownloads: [DOWNLOAD],
		crossSeeds: CROSS_SEEDS,
		linkCandidates: [],
		uncheckedClientIds: [],
		renamesData: false,
		shareLimitAction: "stop" as const,
		trackerRules: {},
	};
	return planDataChange({ ...defaults, ...state }, change);
}

test.each([
	["a move", { type: "move", directory: "/other" }, {}, 1],
	["a move to the same directory", { type: "move", directory: "/data/" }, {}, 0],
	["a rename on disk", { type: "rename", name: "New" }, { renamesData: true }, 1],
	["a rename of the label", { type: "rename", name: "New" }, {}, 0],
	["a limit that stops the torrent", LOW_LIMIT, {}, 0],
	["a limit that deletes the data", LOW_LIMIT, { shareLimitAction: "remove_with_data" }, 1],
] as const)("the cross-seeds that %s breaks", (_name, change, state, expectedCount) => {
	expect(planChange(change, state).brokenTorrents).toHaveLength(expectedCount);
});

test("a move names the torrents that may link to the data", () => {
	const linkCandidates = [createDownload({ id: "linked" })];
	const plan = planChange({ type: "move", directory: "/other" }, { linkCandidates });
	expect(plan.linkCandidates).toEqual(linkCandidates);
});

test("a limit at which the client deletes the data is a deletion", () => {
	expect(planChange(LOW_LIMIT, { shareLimitAction: "remove_with_data" })).toMatchObject({
		deletionKeys: ["client/abc"],
		isLimitReached: true,
	});
});

test("a move onto another torrent's data is a deletion", () => {
	const clientDownloads = [DOWNLOAD, createDownload({ id: "other", contentPath: "/other/Movie" })];
	expect(
		planChange({ type: "move", directory: "/other" }, { clientDownloads }).deletionKeys,
	).toEqual(["client/other"]);
});

test("a limit that ends seeding before the tracker's rule names the debt", () => {
	const trackerRules = {
		"tracker.example": { ratio: 2, seedTimeSeconds: null, requiresBoth: false },
	};
	expect(planChange(LOW_LIMIT, { trackerRules }).debt?.goal).toMatchObject({ remainingRatio: 1 });
});
