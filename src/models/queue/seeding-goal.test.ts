import { createDownload, createTorrent } from "../../../dev/testing/queue-records";
import { findSeedingDebt, getSeedingGoal } from "./seeding-goal";

const createRules = (requiresBoth: boolean) => ({
	"tracker.example": { ratio: 1, seedTimeSeconds: 1000, requiresBoth },
});

test.each([
	[{ isPrivate: true, ratio: 99 }, "unknown"],
	[{ isPrivate: null }, "unknown"],
	[{ isPrivate: null, trackerHost: null }, "none"],
	[{ isPrivate: false }, "none"],
	[{ isPrivate: true, trackerHost: "constructor" }, "unknown"],
])("without a limit or a rule, the goal of %j is %s", (fields, status) => {
	expect(getSeedingGoal(createTorrent(fields), {})).toEqual({ status });
});

test.each([
	[false, 1, 0, "met"],
	[false, 0, 1000, "met"],
	[false, 0.99, 999, "owed"],
	[true, 1, 999, "owed"],
	[true, 1, 1000, "met"],
])(
	"with requiresBoth=%s, ratio %s after %s s is %s",
	(requiresBoth, ratio, seedTimeSeconds, status) => {
		expect(
			getSeedingGoal(createTorrent({ ratio, seedTimeSeconds }), createRules(requiresBoth)).status,
		).toBe(status);
	},
);

test("the torrent's own limit replaces the tracker's rule", () => {
	const torrent = createTorrent({
		ratio: 1.5,
		shareLimits: { ratio: 2, seedTimeSeconds: "global" },
	});
	expect(getSeedingGoal(torrent, createRules(false))).toMatchObject({
		status: "owed",
		source: "share_limit",
		progress: 75,
		remainingRatio: 0.5,
	});
});

test.each([
	["a private torrent with data", true, 400, true],
	["a private torrent without data", true, 0, false],
	["a public torrent with a limit", false, 400, false],
])("the debt of %s that is still downloading", (_name, isPrivate, downloadedBytes, hasDebt) => {
	const torrent = createTorrent({
		isPrivate,
		shareLimits: { ratio: 2, seedTimeSeconds: "global" },
	});
	expect(findSeedingDebt(createDownload({ torrent, downloadedBytes }), {}) !== null).toBe(hasDebt);
});
