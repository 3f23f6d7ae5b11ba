import type { Title } from "~/models/library/title";
import { createTitle } from "../../../dev/testing/create-title";
import { listDuplicates, listLargestSeasons, listLargestTitles } from "./storage-lists";

function listHdInstanceIds(first: Partial<Title>, second: Partial<Title>) {
	const titles = [
		createTitle({ instanceId: "main", externalId: "1", ...first }),
		createTitle({ instanceId: "second", externalId: "1", ...second }),
	];
	return listDuplicates(listLargestTitles(titles), (id) => id).hd.map(
		({ title }) => title.instanceId,
	);
}

describe("listDuplicates", () => {
	test("tells a movie's copies apart by their quality", () => {
		expect(
			listHdInstanceIds({ fileQuality: "Remux-2160p" }, { fileQuality: "Bluray-1080p" }),
		).toEqual(["second"]);
	});

	test("tells a series' copies apart by their root folder", () => {
		expect(
			listHdInstanceIds({ kind: "series" }, { kind: "series", rootFolderPath: "/tv-4k" }),
		).toEqual(["main"]);
	});

	test.each([
		["two HD copies", { fileQuality: "WEBDL-720p" }],
		["a 4K copy without a file", { fileQuality: "Remux-2160p", sizeBytes: 0 }],
		["a namesake with another id", { fileQuality: "Remux-2160p", externalId: "2" }],
		["a series with the movie's id", { kind: "series", rootFolderPath: "/tv-4k" }],
	] as const)("omits %s", (_title, second) => {
		expect(listHdInstanceIds({ fileQuality: "Bluray-1080p" }, second)).toEqual([]);
	});
});

test("the seasons of all series are ordered by size", () => {
	const createSeries = (remoteId: number, sizes: number[]) =>
		createTitle({
			kind: "series",
			remoteId,
			storedSeasons: sizes.map((sizeBytes, index) => ({
				seasonNumber: index + 1,
				episodeCount: 1,
				sizeBytes,
			})),
		});

	const seasons = listLargestSeasons(
		listLargestTitles([createSeries(1, [1, 5]), createSeries(2, [3])]),
	);

	expect(seasons.map(({ key }) => key)).toEqual(["main/1/2", "main/2/1", "main/1/1"]);
});
