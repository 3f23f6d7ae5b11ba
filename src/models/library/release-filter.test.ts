import { listSentNames, type Release } from "./release";
import { EMPTY_RELEASE_FILTER, filterReleases, type ReleaseFilter } from "./release-filter";

const TORRENT: Release = {
	instanceId: "sonarr",
	guid: "torrent",
	indexerId: 1,
	indexerName: "Open Harbor",
	title: "Cafe.Lumiere.S01.WEB-DL.1080p-LUMEN",
	protocol: "torrent",
	sizeBytes: 1,
	ageHours: 1,
	seederCount: 1,
	quality: "WEBDL-1080p",
	score: 0,
	rejections: [],
	languages: ["English", "French"],
	customFormats: ["Dolby Vision"],
	flags: ["freeleech"],
	isPack: true,
	mappedTitleId: 1,
	grabMetadata: {},
};

const USENET: Release = {
	...TORRENT,
	guid: "usenet",
	indexerName: "Paper Trail",
	title: "Other.Name.S01E01.HDTV.720p-MOTH",
	protocol: "usenet",
	quality: "HDTV-720p",
	rejections: ["Too small"],
	languages: ["English"],
	customFormats: [],
	flags: [],
	isPack: false,
};

test.each<Partial<ReleaseFilter>>([
	{ text: " café  Lumière " },
	{ text: "1080p webdl" },
	{ text: "dolby vision" },
	{ isApprovedOnly: true },
	{ isFreeleechOnly: true },
	{ isPack: true },
	{ indexerName: "Open Harbor" },
	{ protocol: "torrent" },
	{ quality: "WEBDL-1080p" },
	{ language: "French" },
])("the filter %j keeps only the matching release", (fields) => {
	expect(filterReleases([TORRENT, USENET], { ...EMPTY_RELEASE_FILTER, ...fields })).toEqual([
		TORRENT,
	]);
});

test("a release counts as sent until its download fails or is imported", () => {
	const records = [
		{ event: "grabbed", releaseName: "second", downloadId: "2" },
		{ event: "failed", releaseName: "first", downloadId: "1" },
		{ event: "grabbed", releaseName: "first", downloadId: "1" },
	];
	expect([...listSentNames(records)]).toEqual(["second"]);
});
