import { connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();
const connectRadarr = () => connectManager(fakes, "radarr");

function connectWithDigitalRelease(releasesAt: string) {
	const fixture = connectRadarr();
	for (const item of fixture.fake.library.getByName("Low Tide").items)
		item.releasesAt = Date.parse(releasesAt);
	return fixture;
}

test("maps a movie's detail", async () => {
	expect(await connectRadarr().client.getTitle(6)).toMatchObject({
		title: "Low Tide",
		year: 2020,
		credit: "Bluewater Pictures",
		genres: ["Mystery"],
		backdrop: expect.stringContaining("/api/v3/mediacover/6/fanart.jpg?"),
		files: [{ quality: "Bluray-1080p", name: "Low Tide (2020) Bluray-1080p.mkv" }],
	});
});

test("an unreleased movie is not missing", async () => {
	const { client, fake } = connectRadarr();
	const { id } = fake.library.getByName("Switchback");
	expect(await client.getTitle(id)).toMatchObject({
		monitored: true,
		hasFile: false,
		isMissing: false,
	});
});

test("a movie without images has no poster", async () => {
	const titles = await connectRadarr().client.listTitles();
	expect(titles.filter(({ poster }) => poster === null)).toMatchObject([{ title: "Home Movies" }]);
});

test("lists a library of 2,000 movies", async () => {
	fakes.stack.reset({ itemCounts: { radarr: 2000 } });
	const titles = await connectRadarr().client.listTitles();
	expect(new Set(titles.map(({ externalId }) => externalId)).size).toBe(2000);
});

test("a movie in two instances has one external id and two library ids", async () => {
	const first = await connectRadarr().client.getTitle(5);
	const second = await connectManager(fakes, "radarr4k").client.getTitle(1);
	expect(second).toMatchObject({
		instanceId: "radarr4k",
		title: "Meridian",
		externalId: first.externalId,
	});
});

test("queues a search for several movies as one command", async () => {
	const { client, fake } = connectRadarr();
	await client.queueSearch([2, 3].map((titleId) => ({ type: "title", titleId })));
	expect(fake.commands).toMatchObject([{ body: { name: "MoviesSearch", movieIds: [2, 3] } }]);
});

test("finds nothing for an unknown TMDB id", async () => {
	expect(await connectRadarr().client.lookupByExternalId("1")).toBeNull();
});

test("a release date stays on its day for a range in UTC-8", async () => {
	const { client } = connectWithDigitalRelease("2099-01-05T00:00:00Z");
	const entries = await client.listCalendarEntries({
		start: "2099-01-05T00:00:00-08:00",
		end: "2099-01-06T00:00:00-08:00",
	});
	expect(entries).toMatchObject([
		{ subject: { type: "movie", release: "digital" }, time: { type: "date", date: "2099-01-05" } },
	]);
});

test("each release of a movie in the range is its own entry", async () => {
	const { client } = connectWithDigitalRelease("2099-01-05T00:00:00Z");
	const entries = await client.listCalendarEntries({
		start: "2099-01-01T00:00:00Z",
		end: "2099-02-01T00:00:00Z",
	});
	expect(entries.map(({ id }) => id)).toEqual(["digital-6", "physical-6"]);
});
