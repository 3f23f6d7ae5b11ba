import { createEpisodeItem } from "../../../dev/testing/create-backlog-item";
import { type BacklogItem, createBacklogRows } from "./backlog";

function createRows(...lists: BacklogItem[][]) {
	return createBacklogRows(lists.map((items) => ({ items, isTruncated: false })));
}

test("merges instances with the newest release first and undated items last", () => {
	const rows = createRows(
		[createEpisodeItem(1), createEpisodeItem(4, { releaseAt: null }), createEpisodeItem(3)],
		[createEpisodeItem(2, { instanceId: "anime" })],
	);
	expect(rows.map(({ key }) => key)).toEqual([
		"sonarr/1/part/3",
		"anime/1/part/2",
		"sonarr/1/part/1",
		"sonarr/1/part/4",
	]);
});

test("makes one row of a wholly missing season, which searches for the season", () => {
	const rows = createRows(
		[1, 2].map((number) => createEpisodeItem(number, { isSeasonMissing: true })),
	);
	expect(rows).toMatchObject([
		{ scope: { type: "group", titleId: 1, groupId: 2 }, items: { length: 2 } },
	]);
});
