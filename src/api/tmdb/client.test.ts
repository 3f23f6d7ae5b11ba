import { removeDuplicateTitles } from "~/models/discovery/discovery";
import { getCuratedTitle } from "../../../dev/fake-servers/catalog/catalog";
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

test("lists trending films and series without people", async () => {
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
	const pages = await Promise.all([1, 2].map((page) => client.listTitles("trending-films", page)));
	const titles = pages.flatMap((page) => page.items);
	expect(removeDuplicateTitles(titles)).toHaveLength(titles.length - 1);
});

test("ends a list at page 500", async () => {
	respondWith({ results: [], total_pages: 900 });
	expect((await createClient().listTitles("trending", 499)).hasMore).toBe(true);
	expect((await createClient().listTitles("trending", 500)).hasMore).toBe(false);
});

test("gives null for an absent date, poster and rating", async () => {
	respondWith({ results: [{ id: 5, title: "Untitled", release_date: "", vote_average: 0 }] });
	const { items } = await createClient().listTitles("popular-films", 1);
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
