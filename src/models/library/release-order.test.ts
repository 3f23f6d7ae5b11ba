import type { Release } from "./release";
import { sortReleases } from "./release-order";

const RELEASES = [
	{ guid: "rejected", rejections: ["Too large"], sizeBytes: 9, seederCount: 0, ageHours: 1 },
	{ guid: "usenet", rejections: [], sizeBytes: 0, seederCount: null, ageHours: null },
	{ guid: "torrent", rejections: [], sizeBytes: 5, seederCount: 7, ageHours: 30 },
] as Release[];

test.each([
	["best", ["usenet", "torrent", "rejected"]],
	["seeders", ["torrent", "rejected", "usenet"]],
	["largest", ["rejected", "torrent", "usenet"]],
	["smallest", ["torrent", "rejected", "usenet"]],
	["newest", ["rejected", "torrent", "usenet"]],
] as const)("sorts by %s", (sort, expected) => {
	expect(sortReleases(RELEASES, sort).map(({ guid }) => guid)).toEqual(expected);
});
