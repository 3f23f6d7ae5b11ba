import { connectManager, overrideFirstRecord } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();
const connectLidarr = () => connectManager(fakes, "lidarr");

test("lists an artist's albums newest first", async () => {
	const { client, fake } = connectLidarr();
	const { id, items } = fake.library.getByName("The Ocean Floor");
	expect((await client.getTitle(id)).groups.map(({ title }) => title)).toEqual(
		items.map(({ name }) => name).reverse(),
	);
});

test("lists an album's tracks with their files", async () => {
	expect((await connectLidarr().client.listParts(1, 1))[0]).toMatchObject({
		number: "1",
		monitored: null,
		file: { quality: "FLAC", name: expect.stringMatching(/^1 - .+\.flac$/) },
	});
});

test("numbers the tracks of several discs by disc", async () => {
	fakes.stack.setFault("lidarr", overrideFirstRecord("/track?", { mediumNumber: 2 }));
	const tracks = await connectLidarr().client.listParts(1, 1);
	expect(tracks[0]?.number).toBe("1-2");
	expect(tracks.at(-1)?.number).toBe("2-1");
});

test("keeps the extension of a PNG poster", async () => {
	const images = [
		{ coverType: "poster", extension: ".png", url: "/lidarr/MediaCover/1/poster.png?lastWrite=1" },
	];
	fakes.stack.setFault("lidarr", overrideFirstRecord("/artist", { images }));
	expect((await connectLidarr().client.listTitles())[0]?.poster).toBe(
		"/api/v1/mediacover/artist/1/poster-500.png?lastWrite=1",
	);
});

test("unmonitors one album", async () => {
	const { client } = connectLidarr();
	await client.setGroupMonitored(1, 1, false);
	expect((await client.getTitle(1)).groups.filter(({ monitored }) => !monitored)).toMatchObject([
		{ id: 1 },
	]);
});

test("searches for one album", async () => {
	const { client, getLastBody } = connectLidarr();
	await client.searchNow({ type: "group", titleId: 1, groupId: 2 });
	expect(getLastBody()).toEqual({ name: "AlbumSearch", albumIds: [2] });
});

test("does not preselect the metadata profile that admits no albums", async () => {
	const field = (await connectLidarr().client.getAddOptions()).fields.find(
		({ key }) => key === "metadataProfile",
	);
	expect(field?.options.find(({ value }) => value === field.defaultValue)?.name).toBe("Standard");
});

test("reads the protocol names of Lidarr 3.1.2", async () => {
	fakes.stack.setFault(
		"lidarr",
		overrideFirstRecord("/queue", { protocol: "UsenetDownloadProtocol" }),
	);
	expect((await connectLidarr().client.listQueueItems())[0]?.protocol).toBe("usenet");
});

test("a calendar album has a date and its own cover", async () => {
	const { client, fake } = connectLidarr();
	const releasesAt = Date.parse("2099-01-05T00:00:00Z");
	const { id } = fake.library.addItem(fake.library.getByName("Sundial"), {
		name: "Noon",
		releasesAt,
		sizeBytes: 1,
	});
	expect(
		await client.listCalendarEntries({
			start: "2099-01-01T00:00:00Z",
			end: "2099-02-01T00:00:00Z",
		}),
	).toMatchObject([
		{
			parentTitle: "Sundial",
			poster: expect.stringContaining(`/mediacover/album/${id}/cover.jpg`),
			subject: { type: "album", title: "Noon" },
			time: { type: "date", date: "2099-01-05" },
			hasFile: false,
		},
	]);
});
