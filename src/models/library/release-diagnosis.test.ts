import { listDiagnosisFixes } from "./missing-fix";
import type { Release } from "./release";
import { classifyRejection, diagnoseReleases } from "./release-diagnosis";

const QUALITY = "WEBDL-2160p is not wanted in profile";
const SEEDERS = "Not enough seeders: 0. Minimum seeders: 1";

function diagnose(...rejectionLists: string[][]) {
	return diagnoseReleases(rejectionLists.map((rejections) => ({ rejections }) as Release));
}

test.each([
	[QUALITY, "quality"],
	[SEEDERS, "seeders"],
	["Release is blocklisted", "blocklisted"],
	["Custom Formats x265 have score -10 below Series profile minimum 0", "formatScore"],
	["9.1 GB is larger than maximum allowed 4.2 GB (for 45 minutes)", "size"],
	["English is wanted, but found French", "language"],
	["Contains these ignored terms: CAM", "terms"],
	["Episode wasn't requested: 2x4", "otherTitle"],
	["Unknown Movie. Unable to match to correct movie using release title.", "otherTitle"],
	["Series is not monitored", "unmonitored"],
	["Release in queue meets Custom Format cutoff: 100", "queued"],
	["Existing file on disk has a equal or higher Custom Format score: 10", "notUpgrade"],
	["Waiting for better quality release", "delayed"],
	["Older than configured retention", "retention"],
	["Raw Bluray release", "other"],
])("classifies %j as %s", (message, expected) => {
	expect(classifyRejection(message)).toBe(expected);
});

test("counts a release once for each of its causes, with the most frequent cause first", () => {
	const { groups } = diagnose([SEEDERS, QUALITY], [QUALITY, "SDTV is not wanted in profile"], []);
	expect(groups).toMatchObject([
		{ cause: "quality", releaseCount: 2 },
		{ cause: "seeders", releaseCount: 1 },
	]);
});

test("counts a release for another title only as such", () => {
	expect(diagnose([QUALITY, "Wrong season"]).groups).toMatchObject([{ cause: "otherTitle" }]);
});

test("keeps each unclassified sentence apart", () => {
	expect(diagnose(["Sample"], ["Raw DVD release"]).groups).toHaveLength(2);
});

test.each([
	["no release", [], ["diagnoseAgain", "openInstance"]],
	["an accepted release", [[], [QUALITY]], ["search", "chooseRelease"]],
	[
		"only rejected releases",
		[[QUALITY], [QUALITY], ["Release is blocklisted"]],
		["chooseRelease", "changeProfile", "openBlocklist", "diagnoseAgain"],
	],
])("offers the matching fixes for %s", (_result, rejectionLists, expected) => {
	expect(listDiagnosisFixes(diagnose(...rejectionLists))).toEqual(expected);
});
