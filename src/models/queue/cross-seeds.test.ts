import { createDownload } from "../../../dev/testing/queue-records";
import { findCrossSeedCandidates, selectCrossSeeds } from "./cross-seeds";

const TARGET = createDownload({ id: "target", contentPath: "/data/Pack" });

test.each([
	["/data/Pack", true],
	["/data/Pack/Episode.mkv", true],
	["/data", true],
	["/data/Pack 2", false],
	["/other/Pack", false],
	[null, false],
])("a torrent at %s is a candidate: %s", (contentPath, isCandidate) => {
	const other = createDownload({ id: "other", contentPath });
	expect(findCrossSeedCandidates([TARGET], [TARGET, other]).get(TARGET)).toEqual(
		isCandidate ? [other] : undefined,
	);
});

test.each([
	["the same files", ["a", "b"], [true]],
	["one of the files", ["a"], [true]],
	["a further file", ["a", "c"], [false]],
	["other files", ["c"], []],
	["an unreadable file list", undefined, [false]],
])("a candidate with %s", (_name, paths, expectedSharesAll) => {
	const crossSeeds = selectCrossSeeds(TARGET, [createDownload()], (download) =>
		download === TARGET ? ["a", "b"] : paths,
	);
	expect(crossSeeds.map(({ sharesAllFiles }) => sharesAllFiles)).toEqual(expectedSharesAll);
});
