import { type Context, Hono } from "hono";
import type { HistoryWire, RowsWire } from "~/api/bazarr/wire-types";
import { isVersionAtLeast } from "~/models/instances/version";
import type { FakeJobQueue } from "./jobs";
import { type FakeVideo, formatCandidates, listMissingCodes, SEARCHABLE_CODES } from "./videos";

const HISTORY_ACTIONS = { automatic: 1, manual: 2 };

export type BazarrState = {
	version: string;
	movies: FakeVideo[];
	episodes: FakeVideo[];
	jobs: FakeJobQueue;
	settings: {
		isHostAllowed: boolean;
		jobDurationMs: number;
		/** False imitates a wrong path mapping: each job ends without touching the video. */
		canReadVideos: boolean;
	};
};

async function readParameters({ req }: Context): Promise<Record<string, string>> {
	return { ...req.query(), ...Object.fromEntries(new URLSearchParams(await req.text())) };
}

function saveSubtitle(video: FakeVideo, code: string, action: number): void {
	if (!video.presentCodes.includes(code)) video.presentCodes.push(code);
	video.historyActions.push(action);
}

function searchVideo(video: FakeVideo, codes = listMissingCodes(video)): void {
	for (const code of codes.filter((candidate) => SEARCHABLE_CODES.includes(candidate)))
		saveSubtitle(video, code, HISTORY_ACTIONS.automatic);
}

export function createSearchRoutes({
	version,
	movies,
	episodes,
	jobs,
	settings,
}: BazarrState): Hono {
	const routes = new Hono();

	/** The answer is 204 whatever the job's result. Before 1.5.4 it comes after the work. */
	function queueJob(
		name: string,
		parameters: Record<string, string>,
		run: Parameters<FakeJobQueue["addJob"]>[0]["run"],
	): Response {
		const signature = `${name}/${JSON.stringify(parameters)}`;
		if (isVersionAtLeast(version, "1.5.4"))
			jobs.addJob({ name, signature, durationMs: settings.jobDurationMs, run });
		else run();
		return new Response(null, { status: 204, headers: { "Content-Type": "application/json" } });
	}

	for (const [resource, videos, idName] of [
		["movies", movies, "radarrid"],
		["series", episodes, "seriesid"],
	] as const) {
		routes.patch(`/${resource}`, async (context) => {
			const parameters = await readParameters(context);
			const isAll = parameters.action === "search-wanted";
			const name = isAll
				? `Searching for missing ${resource} subtitles`
				: "Downloading missing subtitles for a title";
			return queueJob(name, parameters, () => {
				for (const video of videos)
					if (isAll || video.titleId === Number(parameters[idName])) searchVideo(video);
				return {};
			});
		});
	}

	for (const [resource, videos, idName] of [
		["movies", movies, "radarrid"],
		["episodes", episodes, "episodeid"],
	] as const) {
		const findVideo = (parameters: Record<string, string>) =>
			videos.find((video) => video.id === Number(parameters[idName]));

		routes.get(`/${resource}/history`, ({ req, json }) => {
			const data = (findVideo(req.query())?.historyActions ?? []).map((action) => ({ action }));
			return json({ data } satisfies RowsWire<HistoryWire>);
		});

		routes.patch(`/${resource}/subtitles`, async (context) => {
			const parameters = await readParameters(context);
			const { language = "" } = parameters;
			const video = findVideo(parameters);
			return queueJob("Searching subtitles", parameters, () => {
				if (!video || !settings.canReadVideos) return {};
				searchVideo(video, [language]);
				const verb = SEARCHABLE_CODES.includes(language) ? "Searched" : "Searching";
				return { job_name: `${verb} ${language.toUpperCase()} for ${video.title.title}` };
			});
		});

		routes.get(`/providers/${resource}`, ({ req, json }) => {
			const video = findVideo(req.query());
			return video ? json({ data: formatCandidates(video) }) : json("Not found", 404);
		});

		routes.post(`/providers/${resource}`, async (context) => {
			const parameters = await readParameters(context);
			const video = findVideo(parameters);
			const candidate =
				video && formatCandidates(video).find(({ subtitle }) => subtitle === parameters.subtitle);
			return queueJob("Manually downloading Subtitles", parameters, () => {
				if (!video) return {};
				if (candidate && settings.canReadVideos) {
					saveSubtitle(video, candidate.language, HISTORY_ACTIONS.manual);
					return { job_name: `Manually downloaded Subtitles for ${video.title.title}` };
				}
				// Earlier versions complete the job although it saved nothing.
				if (!isVersionAtLeast(version, "1.6.3")) return {};
				const job_name = `Failed to manually download Subtitles for ${video.title.title}: Subtitle not found in cache. Please search again.`;
				return { job_name, status: "failed" };
			});
		});
	}

	return routes;
}
