import { addByName, connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();
const connectSonarr = () => connectManager(fakes, "sonarr");

test("lists the seasons newest first, with their file counts", async () => {
	expect((await connectSonarr().client.getTitle(2)).groups).toMatchObject([
		{ kind: "season", id: 2, fileCount: 2, partCount: 10 },
		{ kind: "season", id: 1, fileCount: 0, partCount: 10 },
	]);
});

test.each(["4.0.20.3012", "4.0.8.1874"])(
	"Sonarr %s lists the episodes of one season with their files",
	async (version) => {
		fakes.stack.reset({ versions: { sonarr: version } });
		expect((await connectSonarr().client.listParts(1, 2)).slice(5, 7)).toMatchObject([
			{
				number: "6",
				title: "Skip Zone",
				file: { quality: "WEBDL-1080p", name: "Night Signal - S02E06 - Skip Zone.mkv" },
			},
			{ number: "7", title: "Carrier Wave", file: null },
		]);
	},
);

test("unmonitors the episodes of one season only", async () => {
	const { client, fake } = connectSonarr();
	await client.setGroupMonitored(1, 1, false);
	const { items } = fake.library.getByName("Night Signal");
	expect(items.filter(({ monitored }) => !monitored)).toEqual(
		items.filter(({ seasonNumber }) => seasonNumber === 1),
	);
});

test("does not report an unknown season as changed", async () => {
	await expect(connectSonarr().client.setGroupMonitored(1, 9, false)).rejects.toMatchObject({
		kind: "not_found",
	});
});

test("unmonitors one episode", async () => {
	const { client } = connectSonarr();
	await client.setPartMonitored(3, false);
	expect((await client.listParts(1, 1)).filter(({ monitored }) => !monitored)).toMatchObject([
		{ id: 3 },
	]);
});

test.each([
	["add", 3, [1, 3]],
	["remove", 1, []],
] as const)("a tag change with mode=%s affects only its own tag", async (mode, tagId, expected) => {
	const { client } = connectSonarr();
	await client.editTitles([1], { tags: { mode, ids: [tagId] } });
	expect((await client.getTitle(1)).tagIds).toEqual(expected);
});

test.each([
	[
		{ type: "title", titleId: 1 },
		{ name: "SeriesSearch", seriesId: 1 },
	],
	[
		{ type: "group", titleId: 1, groupId: 0 },
		{ name: "SeasonSearch", seriesId: 1, seasonNumber: 0 },
	],
	[
		{ type: "part", titleId: 1, partId: 3 },
		{ name: "EpisodeSearch", episodeIds: [3] },
	],
] as const)("searches for %j", async (scope, command) => {
	const { client, getLastBody } = connectSonarr();
	await client.searchNow(scope);
	expect(getLastBody()).toEqual(command);
});

test("queues one search per series", async () => {
	const { client, fake } = connectSonarr();
	await client.queueSearch([1, 2].map((titleId) => ({ type: "title", titleId })));
	expect(fake.commands.map(({ body }) => body.seriesId)).toEqual([1, 2]);
});

test("has no release search for a whole series", () => {
	expect(connectSonarr().client.canListReleases({ type: "title", titleId: 1 })).toBe(false);
});

test("lists releases with their rejections and without their download URL", async () => {
	const releases = await connectSonarr().client.listReleases({
		type: "part",
		titleId: 1,
		partId: 3,
	});
	expect(releases[3]).toMatchObject({
		title: "Night.Signal.S01E03.WEBDL.2160p-ORBIT",
		protocol: "usenet",
		quality: "WEBDL-2160p",
		seederCount: null,
		rejections: ["Quality is not wanted in profile"],
	});
	expect(JSON.stringify(releases)).not.toContain("indexer-secret");
});

test("finds a series by its TVDB id", async () => {
	const { client, fake } = connectSonarr();
	const { externalId } = fake.library.getByName("Basalt").catalog;
	expect(await client.lookupByExternalId(externalId)).toMatchObject({ title: "Basalt" });
});

test("adds a series to Sonarr 3 with its language profile", async () => {
	fakes.stack.reset({ versions: { sonarr: "3.0.9.1549" } });
	const { client, getLastBody } = connectSonarr();
	await addByName(client, "Ocean Avenue");
	expect(getLastBody()).toMatchObject({
		languageProfileId: 1,
		seasonFolder: true,
		addOptions: { monitor: "all" },
	});
});

test("a calendar episode keeps its UTC instant", async () => {
	const { client, fake } = connectSonarr();
	fake.addEpisode({ title: "Northbound", name: "Whistle Stop", airsAt: "2099-01-31T23:30:00Z" });
	const entries = await client.listCalendarEntries({
		start: "2099-02-01T00:00:00+02:00",
		end: "2099-03-01T00:00:00+02:00",
	});
	expect(entries).toMatchObject([
		{
			titleId: 2,
			parentTitle: "Northbound",
			subject: { type: "episode", seasonNumber: 2, episodeNumber: 11, title: "Whistle Stop" },
			time: { type: "instant", at: "2099-01-31T23:30:00Z" },
			hasFile: false,
		},
	]);
});

test("a pack has one history record per episode, with one download id", async () => {
	const { client, fake } = connectSonarr();
	await fake.addHistoryEvent({
		event: "imported",
		title: "Basalt",
		partCount: 3,
		downloadId: "pack",
	});
	const { items } = await client.listHistory({ page: 1, pageSize: 3, events: ["imported"] });
	expect(items).toMatchObject(
		[3, 2, 1].map((episodeNumber) => ({ downloadId: "pack", part: { episodeNumber } })),
	);
});
