import { type Context, Hono } from "hono";
import { cors } from "hono/cors";
import type { GenreListWire, PageWire, TmdbMediaType } from "~/api/tmdb/wire-types";
import { createArtworkResponse } from "../catalog/artwork";
import type { FakeContext, FakeService } from "../fake-service";
import { PEOPLE } from "./people";
import {
	formatCollection,
	formatDetail,
	formatPersonDetail,
	formatPersonRow,
	formatRow,
	formatTypedRow,
} from "./responses";
import {
	COLLECTION,
	findTitle,
	getReleaseDate,
	interleaveItems,
	listAllGenres,
	listGenres,
	listPopularTitles,
	listTrendingTitles,
} from "./titles";

/** The fake accepts this API key as well as the test token. */
export const TEST_TMDB_API_KEY = "0123456789abcdef0123456789abcdef";

const PAGE_SIZE = 20;
const PERSON_ROW = { id: 77, media_type: "person", name: "Ada Falk", profile_path: null };

const RELEASE_DATE_PARAMETERS = { movie: "primary_release_date.gte", tv: "first_air_date.gte" };

function sendNotFound(context: Context): Response {
	return context.json({ success: false, status_code: 34, status_message: "Not found." }, 404);
}

function listAppendedNames(context: Context): string[] {
	return context.req.query("append_to_response")?.split(",") ?? [];
}

/** Each later page repeats the last row of the page before, as the real lists can. */
function sendPage(context: Context, rows: unknown[]): Response {
	const page = Number(context.req.query("page") ?? 1);
	return context.json({
		page,
		results: rows.slice(Math.max(0, (page - 1) * PAGE_SIZE - 1), page * PAGE_SIZE),
		total_pages: Math.ceil(rows.length / PAGE_SIZE),
	} satisfies PageWire<unknown>);
}

/** The API is under `/3` and the images are under `/t/p`. */
export function createFakeTmdb({ secrets }: FakeContext): FakeService {
	const app = new Hono().use("/3/*", cors());

	app.use("/3/*", async (context, next) => {
		const isAuthorized =
			context.req.header("Authorization") === `Bearer ${secrets.apiKey}` ||
			context.req.query("api_key") === TEST_TMDB_API_KEY;
		if (isAuthorized) return next();
		return context.json(
			{ success: false, status_code: 7, status_message: "Invalid API key." },
			401,
		);
	});

	app.get("/3/authentication", (context) => context.json({ success: true }));

	app.get("/3/trending/all/week", (context) => {
		const titles = interleaveItems(listTrendingTitles("movie"), listTrendingTitles("tv"));
		return sendPage(context, [PERSON_ROW, ...titles.map(formatTypedRow)]);
	});

	for (const mediaType of ["movie", "tv"] satisfies TmdbMediaType[]) {
		app.get(`/3/trending/${mediaType}/week`, (context) =>
			sendPage(context, listTrendingTitles(mediaType).map(formatTypedRow)),
		);
		app.get(`/3/${mediaType}/popular`, (context) =>
			sendPage(context, listPopularTitles(mediaType).map(formatRow)),
		);
		app.get(`/3/genre/${mediaType}/list`, (context) =>
			context.json({ genres: listAllGenres(mediaType) } satisfies GenreListWire),
		);
		app.get(`/3/discover/${mediaType}`, (context) => {
			const genreId = Number(context.req.query("with_genres"));
			const earliestDate = context.req.query(RELEASE_DATE_PARAMETERS[mediaType]) ?? "";
			const titles = listTrendingTitles(mediaType)
				.filter((title) => !genreId || listGenres(title).some(({ id }) => id === genreId))
				.filter((title) => getReleaseDate(title) >= earliestDate);
			return sendPage(context, titles.map(formatRow));
		});
	}

	app.get("/3/person/popular", (context) => sendPage(context, PEOPLE.map(formatPersonRow)));

	app.get("/3/search/person", (context) => {
		const term = context.req.query("query")?.toLowerCase();
		const people = PEOPLE.filter(({ name }) => term && name.toLowerCase().includes(term));
		return sendPage(context, people.map(formatPersonRow));
	});

	app.get("/3/person/:id", (context) => {
		const person = PEOPLE.find(({ id }) => id === Number(context.req.param("id")));
		if (!person) return sendNotFound(context);
		return context.json(formatPersonDetail(person, listAppendedNames(context)));
	});

	app.get(`/3/collection/${COLLECTION.id}`, (context) => context.json(formatCollection()));

	app.get("/3/:mediaType/:id", (context) => {
		const title = findTitle(context.req.param("mediaType"), Number(context.req.param("id")));
		if (!title) return sendNotFound(context);
		return context.json(formatDetail(title, listAppendedNames(context)));
	});

	app.get("/t/p/:size/:fileName", (context) => {
		const [shape, mediaType = "", id] = context.req.param("fileName").split(/[-.]/);
		const title = findTitle(mediaType, Number(id));
		if (!title) return context.notFound();
		return createArtworkResponse(title.title, shape === "poster" ? "poster" : "backdrop");
	});

	return { app };
}
