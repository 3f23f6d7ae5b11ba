import { getTmdbKey, removeDuplicates } from "~/models/discovery/discovery";
import { getCuratedTitle, listCuratedTitles } from "../../../dev/fake-servers/catalog/catalog";
import { TEST_TMDB_API_KEY } from "../../../dev/fake-servers/tmdb/server";
import { TEST_TMDB_TOKEN } from "../../../dev/test-logins";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { createTmdbClient } from "./client";

const fakes = setUpFakeStack();

function createClient(token = TEST_TMDB_TOKEN) {
	const { transport, baseUrl } = fakes.createConnection("tmdb");
	return createTmdbClient({ transport, apiUrl: `${baseUrl}/3`, token });
}

function respondWith(body: unknown) {
	fakes.stack.setFault("tmdb", { type: "rewrite", rewrite: () => body });
}

test("lists trending movies and series without people", async () => {
	const { items } = await createClient().listTitles("trending", 1);
	expect(items.slice(0, 2)).toMatchObject([
		{ kind: "movie", title: "Ocean's Edge", year: 2025 },
		{ kind: "series", title: "Ocean Avenue", year: 2025 },
	]);
});

test("takes the kind of a popular title from the route", async () => {
	const { items } = await createClient().listTitles("popular-series", 1);
	expect(new Set(items.map((title) => title.kind))).toEqual(new Set(["series"]));
});

test("lists each title once across pages", async () => {
	const client = createClient();
	const pages = await Promise.all([1, 2].map((page) => client.listTitles("trending-movies", page)));
	const titles = pages.flatMap((page) => page.items);
	expect(removeDuplicates(titles, getTmdbKey)).toHaveLength(titles.length - 1);
});

test("ends a list at page 500", async () => {
	respondWith({ results: [], total_pages: 900 });
	expect((await createClient().listTitles("trending", 499)).hasMore).toBe(true);
	expect((await createClient().listTitles("trending", 500)).hasMore).toBe(false);
});

test("gives null for an absent date, poster and rating", async () => {
	respondWith({ results: [{ id: 5, title: "Untitled", release_date: "", vote_average: 0 }] });
	const { items } = await createClient().listTitles("popular-movies", 1);
	expect(items).toMatchObject([{ year: null, posterPath: null, rating: null }]);
});

test("reads the TVDB id of a series in the same request as its details", async () => {
	const { tmdbId, tvdbId } = getCuratedTitle("series", "Glasshouse");
	const detail = await createClient().getDetail({ kind: "series", tmdbId });
	expect(detail).toMatchObject({ title: "Glasshouse", tvdbId, credit: "Parallax", seasonCount: 3 });
	expect(fakes.stack.listRequests("tmdb")).toHaveLength(1);
});

test("accepts an API key in place of a read access token", async () => {
	await expect(createClient(TEST_TMDB_API_KEY).validateToken()).resolves.toBeUndefined();
});

test("reports a wrong token as auth_failed", async () => {
	await expect(createClient("wrong").validateToken()).rejects.toMatchObject({
		kind: "auth_failed",
	});
});

test("lists only the movies of a genre", async () => {
	const client = createClient();
	const genre = (await client.listGenres("movie")).find(({ name }) => name === "Western");
	const { items } = await client.listTitles({ kind: "movie", genreId: genre?.genreId ?? 0 }, 1);
	const expectedTitles = listCuratedTitles("movie").filter(({ genres }) =>
		genres.includes("Western"),
	);
	expect(items.map(({ title }) => title).sort()).toEqual(
		expectedTitles.map(({ title }) => title).sort(),
	);
});

test("lists only unreleased series as upcoming", async () => {
	const { items } = await createClient().listTitles("upcoming-series", 1);
	expect(items.map(({ title }) => title)).toEqual(["Glasshouse", "Second Shift"]);
});

test("finds a person by a part of the name", async () => {
	const { items } = await createClient().listPeople("ada fa", 1);
	expect(items).toMatchObject([{ personId: 1, name: "Ada Falk" }]);
});

test("lists a title once with all jobs of a person", async () => {
	const { crewCredits } = await createClient().getPerson(1);
	expect(new Set(crewCredits.map(({ role }) => role))).toEqual(new Set(["Director, Writer"]));
});

test("lists the credits of a person newest first, and undated ones last", async () => {
	const cast = ["", "2001-05-01", "2020-01-01"].map((date, index) => ({
		id: index + 1,
		media_type: "movie",
		release_date: date,
	}));
	respondWith({ id: 1, combined_credits: { cast } });
	const { castCredits } = await createClient().getPerson(1);
	expect(castCredits.map(({ year }) => year)).toEqual([2020, 2001, null]);
});

test("lists the collection of a movie in the order of release", async () => {
	const client = createClient();
	const { tmdbId } = getCuratedTitle("movie", "Ocean's Edge");
	const { collection } = await client.getDetail({ kind: "movie", tmdbId });
	const { movies } = await client.getCollection(collection?.collectionId ?? 0);
	expect(movies.map(({ year }) => year)).toEqual([2018, 2022, 2024, 2025, 2026]);
});
