import { type Context, Hono } from "hono";
import { isVersionAtLeast } from "~/models/instances/version";
import { TEST_LOGINS } from "../../test-logins";
import type { FakeContext, FakeService } from "../fake-service";
import {
	type FakeVideo,
	formatCandidates,
	formatEpisode,
	formatMissingEpisode,
	formatMovie,
	formatSeries,
	listMissingCodes,
	SEARCHABLE_CODES,
	seedVideos,
} from "./videos";

export type FakeBazarr = FakeService & {
	movies: FakeVideo[];
	episodes: FakeVideo[];
	settings: { isHostAllowed: boolean; jobDurationMs: number };
};

type FakeJob = { job_id: number; job_name: string; status: string; endsAt: number; run(): boolean };

const WEB_PAGE = "<!doctype html><html><head><title>Bazarr</title></head><body></body></html>";

function sendPage(context: Context, rows: unknown[]): Response {
	const start = Number(context.req.query("start") ?? 0);
	const length = Number(context.req.query("length") ?? -1);
	return context.json({
		data: length > 0 ? rows.slice(start, start + length) : rows,
		total: rows.length,
	});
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

async function readParameters({ req }: Context): Promise<Record<string, string>> {
	return { ...req.query(), ...Object.fromEntries(new URLSearchParams(await req.text())) };
}

/** It serves the fakes `sonarr` and `radarr`, and not `radarr4k`. */
export function createFakeBazarr(context: FakeContext): FakeBazarr {
	const { secrets, version = "1.6.3" } = context;
	const { movies, episodes } = seedVideos(context);
	const settings = { isHostAllowed: true, jobDurationMs: 0 };
	const jobs: FakeJob[] = [];
	const hasJobQueue = isVersionAtLeast(version, "1.5.4");

	/** `run` returns whether the job succeeded. The answer is 204 either way. */
	function queueJob(job_name: string, run: () => boolean): Response {
		if (hasJobQueue)
			jobs.push({
				job_id: jobs.length + 1,
				job_name,
				status: "running",
				endsAt: Date.now() + settings.jobDurationMs,
				run,
			});
		else run();
		return new Response(null, { status: 204, headers: { "Content-Type": "application/json" } });
	}

	function searchVideos(videos: FakeVideo[], code?: string): Response {
		return queueJob("Searching subtitles", () => {
			for (const video of videos) {
				const codes = listMissingCodes(video).filter((missing) => (code ?? missing) === missing);
				video.presentCodes.push(...codes.filter((missing) => SEARCHABLE_CODES.includes(missing)));
			}
			return true;
		});
	}

	const app = new Hono();
	app.notFound(({ html }) => html(WEB_PAGE));
	app.use(async ({ text }, next) =>
		settings.isHostAllowed ? next() : text("Bad Request: host not allowed", 400),
	);

	const api = app.basePath("/api");
	api.get("/swagger.json", ({ json }) => json({ info: { title: "Bazarr", version } }));
	api.get("/system/ping", ({ json }) => json({ status: "OK" }));

	api.use(async ({ req, json }, next) => {
		// Only routes that exist check the key; any other path serves the web page.
		const isKnownRoute = /^\/api\/(badges|system|movies|series|episodes|providers)\b/.test(
			req.path,
		);
		if (isKnownRoute && req.header("X-API-KEY") !== secrets.apiKey)
			return json({ message: "The server could not verify that you are authorized." }, 401);
		for (const job of jobs) {
			if (job.status === "running" && job.endsAt <= Date.now())
				job.status = job.run() ? "completed" : "failed";
		}
		return next();
	});

	const countMissingLanguages = (videos: FakeVideo[]) => videos.flatMap(listMissingCodes).length;
	api.get("/badges", ({ json }) =>
		json({
			episodes: countMissingLanguages(episodes),
			movies: countMissingLanguages(movies),
			providers: 0,
			status: 1,
		}),
	);
	api.get("/system/health", ({ json }) =>
		json({ data: [{ object: "Security", issue: "Host name checking disabled" }] }),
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
		}),
	);
	if (hasJobQueue) api.get("/system/jobs", ({ json }) => json({ data: jobs }));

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

	for (const [path, videos, idName] of [
		["/movies", movies, "radarrid"],
		["/series", episodes, "seriesid"],
	] as const) {
		api.patch(path, async (request) => {
			const parameters = await readParameters(request);
			const isSelected = (video: FakeVideo) =>
				parameters.action === "search-wanted" || video.titleId === Number(parameters[idName]);
			return searchVideos(videos.filter(isSelected));
		});
	}

	for (const [resource, videos, idName] of [
		["movies", movies, "radarrid"],
		["episodes", episodes, "episodeid"],
	] as const) {
		const findVideo = (parameters: Record<string, string>) =>
			videos.find((video) => video.id === Number(parameters[idName]));

		api.patch(`/${resource}/subtitles`, async (request) => {
			const parameters = await readParameters(request);
			const video = findVideo(parameters);
			return searchVideos(video ? [video] : [], parameters.language);
		});
		api.get(`/providers/${resource}`, ({ req, json }) => {
			const video = findVideo(req.query());
			return video ? json({ data: formatCandidates(video) }) : json("Not found", 404);
		});
		api.post(`/providers/${resource}`, async (request) => {
			const parameters = await readParameters(request);
			const video = findVideo(parameters);
			const candidate =
				video && formatCandidates(video).find(({ subtitle }) => subtitle === parameters.subtitle);
			return queueJob(candidate ? "Downloading subtitles" : "The search result has expired", () => {
				if (candidate && !video.presentCodes.includes(candidate.language))
					video.presentCodes.push(candidate.language);
				return candidate !== undefined;
			});
		});
	}

	return { app, movies, episodes, settings };
}
