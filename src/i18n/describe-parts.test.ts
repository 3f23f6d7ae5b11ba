import { describePackSize, describeParts } from "./describe-parts";

const createEpisodes = (seasonNumber: number, ...numbers: number[]) =>
	numbers.map((episodeNumber) => ({
		id: episodeNumber,
		seasonNumber,
		episodeNumber,
		title: "Name",
	}));
const ALBUM = { id: 1, seasonNumber: null, episodeNumber: null, title: "Distant Promise" };

test.each([
	[null, []],
	["S02E07", createEpisodes(2, 7)],
	["S02E07, S02E08", createEpisodes(2, 8, 7)],
	["S01E99, S01E100", createEpisodes(1, 99, 100)],
	["Season 1", createEpisodes(1, 1, 2, 3)],
	["Specials", createEpisodes(0, 1, 2, 3)],
	["2 seasons", [...createEpisodes(1, 1, 2), ...createEpisodes(2, 3)]],
	["Distant Promise", [ALBUM]],
	["2 albums", [ALBUM, ALBUM]],
])("describes parts as %s", (expectedText, parts) => {
	expect(describeParts(parts)).toBe(expectedText);
});

test("counts the episodes of a pack", () => {
	expect(describePackSize(createEpisodes(1, 1, 2, 3))).toBe("3 episodes");
});

test.each([
	["one episode", createEpisodes(1, 1)],
	["albums", [ALBUM, ALBUM, ALBUM]],
])("gives no pack size for %s", (_name, parts) => {
	expect(describePackSize(parts)).toBeNull();
});
