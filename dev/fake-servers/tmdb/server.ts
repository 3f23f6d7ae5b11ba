import { type Context, Hono } from "hono";
import { cors } from "hono/cors";
import { createArtworkResponse } from "../catalog/artwork";
import type { CatalogTitle } from "../catalog/catalog";
import type { FakeContext, FakeService } from "../fake-service";
import {
	findTitle,
	getImagePath,
	getMediaType,
	getRating,
	getRuntimeMinutes,
	interleaveItems,
	listCast,
	listGenres,
	listPopularTitles,
	listSeasons,
	listTrendingTitles,
	type MediaType,
} from "./titles";

/** The fake accepts this API key as well as the test token. */
export const TEST_TMDB_API_KEY = "0123456789abcdef0123456789abcdef";

const PAGE_SIZE = 20;
const PERSON_ROW = { id: 77, media_type: "person", name: "Ada Falk", profile_path: null };

function formatRow(title: CatalogTitle) {
	const date = `${title.year}-01-01`;
	return {
		id: title.tmdbId,
		...(title.kind === "film"
			? { title: title.title, release_date: date }
			: { name: title.title, first_air_date: date }),
		overview: title.overview,
		poster_path: getImagePath(title, "poster"),
		backdrop_path: getImagePath(title, "backdrop"),
		vote_average: getRating(title),
	};
}

function formatTypedRow(title: CatalogTitle) {
	return { ...formatRow(title), media_type: getMediaType(title) };
}

function formatDetail(title: CatalogTitle, appendedNames: string[]) {
	const isMovie = title.kind === "film";
	const related = listPopularTitles(getMediaType(title)).filter(
		(other) => other.tmdbId !== title.tmdbId,
	);
	const appendable = {
		external_ids: { tvdb_id: isMovie ? null : title.tvdbId },
		credits: { cast: listCast(title) },
		recommendations: { results: related.slice(0, 10).map(formatTypedRow) },
	};
	return {
		...formatRow(title),
		tagline: "",
		genres: listGenres(title),
		...(isMovie
			? {
					runtime: getRuntimeMinutes(title),
					production_companies: [{ name: title.credit }],
				}
			: { number_of_seasons: listSeasons(title).length - 1, networks: [{ name: title.credit }] }),
		...Object.fromEntries(
			Object.entries(appendable).filter(([name]) => appendedNames.includes(name)),
		),
	};
}

/** Each later page repeats the last row of the page before, as the real lists can. */
function sendPage(context: Context, rows: unknown[]): Response {
	const page = Number(context.req.query("page") ?? 1);
	return context.json({
		page,
		results: rows.slice(Math.max(0, (page - 1) * PAGE_SIZE - 1), page * PAGE_SIZE),
		total_pages: Math.ceil(rows.length / PAGE_SIZE),
		total_results: rows.length,
	});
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

	for (const mediaType of ["movie", "tv"] satisfies MediaType[]) {
		app.get(`/3/trending/${mediaType}/week`, (context) =>
			sendPage(context, listTrendingTitles(mediaType).map(formatTypedRow)),
		);
		app.get(`/3/${mediaType}/popular`, (context) =>
			sendPage(context, listPopularTitles(mediaType).map(formatRow)),
		);
	}

	app.get("/3/:mediaType/:id", (context) => {
		const title = findTitle(context.req.param("mediaType"), Number(context.req.param("id")));
		if (!title)
			return context.json({ success: false, status_code: 34, status_message: "Not found." }, 404);
		return context.json(
			formatDetail(title, context.req.query("append_to_response")?.split(",") ?? []),
		);
	});

	app.get("/t/p/:size/:fileName", (context) => {
		const [shape, mediaType = "", id] = context.req.param("fileName").split(/[-.]/);
		const title = findTitle(mediaType, Number(id));
		if (!title) return context.notFound();
		return createArtworkResponse(title.title, shape === "poster" ? "poster" : "backdrop");
	});

	return { app };
}
