import dayjs from "dayjs";
import { Hono } from "hono";
import { cors } from "hono/cors";
import type {
	ActivityWire,
	ChartWire,
	HistoryWire,
	HomeStatWire,
	InfoWire,
	RankedRowWire,
	ResponseWire,
	ServerInfoWire,
} from "~/api/tautulli/wire-types";
import { isVersionAtLeast } from "~/models/instances/version";
import { createArtworkResponse } from "../catalog/artwork";
import type { FakeContext, FakeService } from "../fake-service";
import { PLEX_SERVER_ID } from "../plex";
import { type FakePlay, formatHistoryRow, getPlexPath, seedPlays, selectPlays } from "./plays";
import { searchPlex } from "./search";
import { type FakeSession, formatSession, seedSessions } from "./sessions";

export type FakeTautulli = FakeService & {
	plays: FakePlay[];
	sessions: FakeSession[];
	/** What each stopped session showed to its viewer. */
	stopMessages: string[];
	settings: {
		isPlexReachable: boolean;
		isApiEnabled: boolean;
		hasPlexPass: boolean;
		plexServerId: string;
	};
};

type CommandParameters = Record<string, string>;

function formatError(message: string): ResponseWire {
	return { response: { result: "error", message, data: {} } };
}

function formatChart(plays: FakePlay[], dayCount: number, hasTotal: boolean): ChartWire {
	const formatDate = (date: dayjs.ConfigType) => dayjs(date).format("YYYY-MM-DD");
	const categories = Array.from({ length: dayCount }, (_, index) =>
		formatDate(dayjs().subtract(dayCount - 1 - index, "day")),
	);
	const countPlays = (kinds: string[]) => {
		const dates = plays
			.filter(({ title }) => kinds.includes(title.kind))
			.map((play) => formatDate(play.startedAt));
		return categories.map((category) => dates.filter((date) => date === category).length);
	};
	const series = [
		{ name: "TV", data: countPlays(["series"]) },
		{ name: "Movies", data: countPlays(["movie"]) },
	];
	if (hasTotal) series.push({ name: "Total", data: countPlays(["series", "movie"]) });
	return { categories, series };
}

function rankPlays(
	plays: FakePlay[],
	getGroup: (play: FakePlay) => string,
	rowCount: number,
): RankedRowWire[] {
	return [...new Set(plays.map(getGroup))]
		.map((group) => plays.filter((play) => getGroup(play) === group))
		.sort((left, right) => right.length - left.length)
		.slice(0, rowCount)
		.map((groupPlays) => {
			const { title, userName } = groupPlays[0] as FakePlay;
			return {
				title: title.title,
				friendly_name: userName,
				total_plays: groupPlays.length,
				thumb: getPlexPath(title),
			};
		});
}

function formatHomeStats(plays: FakePlay[], rowCount: number): HomeStatWire[] {
	const rankTitles = (kind: string) =>
		rankPlays(
			plays.filter(({ title }) => title.kind === kind),
			({ title }) => title.title,
			rowCount,
		);
	return [
		{ stat_id: "top_movies", rows: rankTitles("movie") },
		{ stat_id: "top_tv", rows: rankTitles("series") },
		{ stat_id: "top_music", rows: [] },
		{ stat_id: "top_users", rows: rankPlays(plays, ({ userName }) => userName, rowCount) },
	];
}

/** `itemCount` is the number of current streams. */
export function createFakeTautulli(fakeContext: FakeContext): FakeTautulli {
	const { secrets, seed, itemCount, version = "2.19.2" } = fakeContext;
	const plays = seedPlays(seed);
	const settings = {
		isPlexReachable: true,
		isApiEnabled: true,
		hasPlexPass: true,
		plexServerId: PLEX_SERVER_ID,
	};
	const sessions = seedSessions(itemCount);
	const stopMessages: string[] = [];
	const createdAt = Date.now();
	const hasStatusCodes = isVersionAtLeast(version, "2.18.0");

	const commands: Record<string, (parameters: CommandParameters) => unknown> = {
		get_tautulli_info: (): InfoWire => ({ tautulli_version: `v${version}` }),
		get_activity: (): ActivityWire =>
			settings.isPlexReachable
				? { sessions: sessions.map((session) => formatSession(session, Date.now() - createdAt)) }
				: {},
		get_plays_by_date: ({ time_range }) =>
			formatChart(plays, Number(time_range ?? 30), isVersionAtLeast(version, "2.15.2")),
		get_home_stats: ({ time_range, stats_count }) => {
			const start = dayjs()
				.startOf("day")
				.subtract(Number(time_range ?? 30) - 1, "day")
				.valueOf();
			return formatHomeStats(
				plays.filter(({ startedAt }) => startedAt >= start),
				Number(stats_count ?? 5),
			);
		},
		get_history: (parameters): HistoryWire => ({
			data: selectPlays(plays, parameters).map(formatHistoryRow),
		}),
		get_server_info: (): ServerInfoWire => ({ pms_identifier: settings.plexServerId }),
		search: (parameters) => (settings.isPlexReachable ? searchPlex(fakeContext, parameters) : {}),
	};

	/** Returns why it stopped nothing, or null. */
	function terminateSession({
		session_key,
		session_id,
		message,
	}: CommandParameters): string | null {
		if (!settings.hasPlexPass) return "No Plex Pass subscription";
		const index = sessions.findIndex(
			({ key, sessionId }) =>
				key === Number(session_key) && (session_id ?? sessionId) === sessionId,
		);
		if (index < 0) return `Invalid session_key (${session_key}) or session_id (${session_id})`;
		sessions.splice(index, 1);
		stopMessages.push(message || "The server owner has ended the stream.");
		return null;
	}

	const app = new Hono().use(cors({ origin: (origin) => origin }));
	app.get("/status", (context) => context.json({ result: "success", message: "Ok" }));
	app.get("/api", (context) => context.json(formatError("Please use the /api/v2 endpoint.")));

	app.all("/api/v2", async (context) => {
		const parameters = {
			...context.req.query(),
			...(await context.req.parseBody()),
		} as CommandParameters;
		if (!settings.isApiEnabled)
			return context.json(formatError("API not enabled"), hasStatusCodes ? 404 : 400);
		if (parameters.apikey !== secrets.apiKey)
			return context.json(formatError("Invalid apikey"), hasStatusCodes ? 401 : 400);

		if (parameters.cmd === "pms_image_proxy") {
			const title = parameters.img?.split("/").at(-2) ?? "";
			return createArtworkResponse(decodeURIComponent(title), "poster");
		}
		if (parameters.cmd === "terminate_session") {
			const refusal = terminateSession(parameters);
			if (refusal)
				return context.json(formatError(`Failed to terminate session: ${refusal}.`), 400);
			return context.json({
				response: { result: "success", message: "Session terminated.", data: {} },
			});
		}
		const runCommand = commands[parameters.cmd ?? ""];
		if (!runCommand) return context.json(formatError(`Unknown command: ${parameters.cmd}`), 400);
		return context.json({
			response: { result: "success", message: null, data: runCommand(parameters) },
		});
	});

	return { app, plays, sessions, stopMessages, settings };
}
