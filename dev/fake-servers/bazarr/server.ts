import { type Context, Hono } from "hono";
import type {
	BadgesWire,
	HealthWire,
	LanguageNameWire,
	RowsWire,
	SettingsWire,
	SwaggerWire,
} from "~/api/bazarr/wire-types";
import { isVersionAtLeast } from "~/models/instances/version";
import { TEST_LOGINS } from "../../test-logins";
import type { FakeContext, FakeService } from "../fake-service";
import { FakeJobQueue } from "./jobs";
import { type BazarrState, createSearchRoutes } from "./search-routes";
import {
	type FakeVideo,
	formatEpisode,
	formatMissingEpisode,
	formatMovie,
	formatSeries,
	LANGUAGE_NAMES,
	listMissingCodes,
	seedVideos,
} from "./videos";

export type FakeBazarr = FakeService & BazarrState;

const WEB_PAGE = "<!doctype html><html><head><title>Bazarr</title></head><body></body></html>";

function sendPage(context: Context, rows: unknown[]): Response {
	const start = Number(context.req.query("start") ?? 0);
	const length = Number(context.req.query("length") ?? -1);
	return context.json({
		data: length > 0 ? rows.slice(start, start + length) : rows,
		total: rows.length,
	} satisfies RowsWire<unknown>);
}

/** Keeps every video when the request lacks the filter `name`. */
function filterVideos(
	context: Context,
	videos: FakeVideo[],
	name: string,
	key: "titleId" | "id",
): FakeVideo[] {
	const ids = context.req.queries(name)?.map(Number);
	return ids ? videos.filter((video) => ids.includes(video[key])) : videos;
}

/** It serves the fakes `sonarr` and `radarr`, and not `radarr4k`. */
export function createFakeBazarr(context: FakeContext): FakeBazarr {
	const { secrets, version = "1.6.3" } = context;
	const { movies, episodes } = seedVideos(context);
	const settings = { isHostAllowed: true, jobDurationMs: 0, canReadVideos: true };
	const jobs = new FakeJobQueue();
	const state: BazarrState = { version, movies, episodes, jobs, settings };

	const app = new Hono();
	app.notFound(({ html }) => html(WEB_PAGE));
	app.use(async ({ text }, next) =>
		settings.isHostAllowed ? next() : text("Bad Request: host not allowed", 400),
	);

	const api = app.basePath("/api");
	api.get("/swagger.json", ({ json }) =>
		json({ info: { title: "Bazarr", version } } satisfies SwaggerWire & {
			info: { title: string };
		}),
	);
	api.get("/system/ping", ({ json }) => json({ status: "OK" }));

	api.use(async ({ req, json }, next) => {
		// Only routes that exist check the key; any other path serves the web page.
		const isKnownRoute = /^\/api\/(badges|system|movies|series|episodes|providers)\b/.test(
			req.path,
		);
		if (isKnownRoute && req.header("X-API-KEY") !== secrets.apiKey)
			return json({ message: "The server could not verify that you are authorized." }, 401);
		jobs.runDueJobs();
		return next();
	});

	const countMissingLanguages = (videos: FakeVideo[]) => videos.flatMap(listMissingCodes).length;
	api.get("/badges", ({ json }) =>
		json({
			episodes: countMissingLanguages(episodes),
			movies: countMissingLanguages(movies),
		} satisfies BadgesWire),
	);
	api.get("/system/health", ({ json }) =>
		json({
			data: [{ object: "Security", issue: "Host name checking disabled" } satisfies HealthWire],
		}),
	);
	api.get("/system/settings", ({ json }) =>
		json({
			general: { use_sonarr: true, use_radarr: true },
			sonarr: {
				ip: "sonarr",
				port: 8989,
				base_url: "/",
				apikey: TEST_LOGINS.sonarr.secrets.apiKey,
			},
			radarr: {
				ip: "radarr",
				port: 7878,
				base_url: "/",
				apikey: TEST_LOGINS.radarr.secrets.apiKey,
			},
		} satisfies SettingsWire),
	);
	api.get("/system/languages", ({ json }) =>
		json(
			Object.entries(LANGUAGE_NAMES).map(([code2, name]): LanguageNameWire => ({ code2, name })),
		),
	);
	if (isVersionAtLeast(version, "1.5.3"))
		api.get("/system/jobs", ({ json }) => json({ data: jobs.listJobs() }));

	const isIncomplete = (video: FakeVideo) => listMissingCodes(video).length > 0;
	api.get("/movies", (request) =>
		sendPage(request, filterVideos(request, movies, "radarrid[]", "id").map(formatMovie)),
	);
	api.get("/movies/wanted", (request) =>
		sendPage(request, movies.filter(isIncomplete).map(formatMovie)),
	);
	api.get("/episodes/wanted", (request) =>
		sendPage(request, episodes.filter(isIncomplete).map(formatMissingEpisode)),
	);
	api.get("/series", (request) => {
		const matches = filterVideos(request, episodes, "seriesid[]", "titleId");
		return sendPage(
			request,
			[...new Map(matches.map((video) => [video.titleId, video])).values()].map(formatSeries),
		);
	});
	api.get("/episodes", (request) => {
		const matches = filterVideos(
			request,
			filterVideos(request, episodes, "seriesid[]", "titleId"),
			"episodeid[]",
			"id",
		);
		return request.json({ data: matches.map(formatEpisode) });
	});

	api.route("/", createSearchRoutes(state));

	return { app, ...state };
}
