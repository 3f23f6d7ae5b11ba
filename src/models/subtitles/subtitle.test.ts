import { groupBySeason, type SubtitleItem } from "./subtitle";

function createEpisode(seasonNumber: number, episodeNumber: number): SubtitleItem {
	return { episode: { seasonNumber, episodeNumber } } as SubtitleItem;
}

test("lists the latest season first and the specials last", () => {
	const seasons = groupBySeason([createEpisode(2, 1), createEpisode(0, 1), createEpisode(10, 1)]);
	expect(seasons.map(({ seasonNumber }) => seasonNumber)).toEqual([10, 2, 0]);
});

test("sorts the episodes of a season by number", () => {
	const [season] = groupBySeason([createEpisode(1, 10), createEpisode(1, 2)]);
	expect(season?.items.map(({ episode }) => episode?.episodeNumber)).toEqual([2, 10]);
});
