import { STATS_PERIODS, type Stream, summarizePlays } from "~/models/stats/stats";
import type { FakeTautulli } from "../../../dev/fake-servers/tautulli/server";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { createTautulliClient } from "./client";

const fakes = setUpFakeStack();
const createClient = (overrides = {}) =>
	createTautulliClient(fakes.createConnection("tautulli", overrides));
const getFake = () => fakes.stack.getService<FakeTautulli>("tautulli");

function respondWith(data: unknown) {
	fakes.stack.setFault("tautulli", {
		type: "rewrite",
		rewrite: () => ({ response: { result: "success", data } }),
	});
}

describe("status", () => {
	test("reports the version without its prefix", async () => {
		expect(await createClient().getStatus()).toEqual({ version: "2.19.2" });
	});

	test.each(["2.19.2", "2.17.2"])("reports a wrong key on version %s", async (version) => {
		fakes.stack.reset({ versions: { tautulli: version } });
		const secrets = { ...fakes.stack.getSecrets("tautulli"), apiKey: "wrong" };
		await expect(createClient({ secrets }).getStatus()).rejects.toMatchObject({
			kind: "auth_failed",
		});
	});

	test("says that the API is switched off", async () => {
		getFake().settings.isApiEnabled = false;
		await expect(createClient().getStatus()).rejects.toMatchObject({
			failure: { kind: "auth_failed", serverMessage: "API not enabled" },
		});
	});

	test("reports JSON without the envelope as the wrong application", async () => {
		fakes.stack.setFault("tautulli", { type: "rewrite", rewrite: () => ({ status: "OK" }) });
		await expect(createClient().getStatus()).rejects.toMatchObject({ kind: "wrong_application" });
	});

	test("reports a web page as a login page", async () => {
		fakes.stack.setFault("tautulli", { type: "html" });
		await expect(createClient().getStatus()).rejects.toMatchObject({ kind: "login_page" });
	});

	test("keeps the key out of the URL", async () => {
		await createClient().getStatus();
		expect(fakes.stack.listRequests("tautulli")[0]?.path).toBe("/api/v2");
	});
});

describe("streams", () => {
	test("reads numbers that arrive as strings", async () => {
		expect((await createClient().getActivity()).streams[1]).toMatchObject({
			title: "Northbound",
			episode: { seasonNumber: 1, episodeNumber: 4 },
			userName: "Jonas",
			state: "paused",
			progress: { positionSeconds: 1980, durationSeconds: 2880 },
			quality: "720p",
			method: "transcode",
			bandwidthKbps: 4100,
			isRemote: true,
		});
	});

	test("sums the streams for the summary", async () => {
		expect(await createClient().getSummary()).toEqual({
			streamCount: 2,
			transcodeCount: 1,
			bandwidthKbps: 21_300,
			isPlexReachable: true,
		});
	});

	test("reports Plex as reachable when nothing is streamed", async () => {
		fakes.stack.reset({ itemCounts: { tautulli: 0 } });
		expect(await createClient().getActivity()).toEqual({ isPlexReachable: true, streams: [] });
	});

	test("reports an empty object as an unreachable Plex", async () => {
		getFake().settings.isPlexReachable = false;
		expect(await createClient().getActivity()).toEqual({ isPlexReachable: false, streams: [] });
	});

	test.each([
		[{ stream_video_full_resolution: "4k" }, "4K"],
		[{ stream_video_full_resolution: "1080p" }, "1080p"],
		[{ stream_video_full_resolution: "", quality_profile: "320 kbps" }, "320 kbps"],
	])("reads the quality of %j as %s", async (session, expected) => {
		respondWith({ sessions: [session] });
		expect((await createClient().getActivity()).streams[0]?.quality).toBe(expected);
	});

	test("gives live TV no progress", async () => {
		respondWith({ sessions: [{ live: 1, duration: "60000", view_offset: "1000" }] });
		expect((await createClient().getActivity()).streams[0]?.progress).toBeNull();
	});

	test("keeps no key, email or IP address", async () => {
		expect(JSON.stringify(await createClient().getActivity())).not.toMatch(
			/dev-tautulli-key|@|192\.0/,
		);
	});

	test("adds the key when it loads a poster", async () => {
		const client = createClient();
		const [stream] = (await client.getActivity()).streams;
		expect((await client.images?.downloadImage(stream?.poster ?? ""))?.contentType).toBe(
			"image/png",
		);
	});
});

describe("stopping a stream", () => {
	async function getFirstStream(): Promise<Stream> {
		return (await createClient().getActivity()).streams[0] as Stream;
	}

	test("shows the message to the viewer as it was typed", async () => {
		await createClient().stopStream(await getFirstStream(), "Dinner & bed, 100% 雨");
		expect(getFake().stopMessages).toEqual(["Dinner & bed, 100% 雨"]);
	});

	test("names Plex Pass when it is refused without one", async () => {
		getFake().settings.hasPlexPass = false;
		await expect(createClient().stopStream(await getFirstStream(), "")).rejects.toMatchObject({
			failure: { kind: "request_rejected", reason: "plex_pass_required" },
		});
	});

	test("does not stop another stream that has the same session key now", async () => {
		const stream = await getFirstStream();
		Object.assign(getFake().sessions[0] ?? {}, { sessionId: "another" });
		await createClient().stopStream(stream, "");
		expect(getFake().sessions).toHaveLength(2);
	});
});

describe("statistics", () => {
	test.each(STATS_PERIODS)("ranks the same plays as the chart of %d days has", async (period) => {
		const days = await createClient().listDailyPlays(period);
		const { users } = await createClient().getRankings(period);
		expect(days).toHaveLength(period);
		expect(users.reduce((total, { playCount }) => total + playCount, 0)).toBe(
			summarizePlays(days).total,
		);
	});

	test("does not count the Total series twice", async () => {
		respondWith({
			categories: ["2026-03-01", "2026-03-02"],
			series: [
				{ name: "TV", data: [3, 0] },
				{ name: "Movies", data: [1, 2] },
				{ name: "Total", data: [4, 2] },
			],
		});
		expect(await createClient().listDailyPlays(30)).toEqual([
			{ date: "2026-03-01", playCount: 4 },
			{ date: "2026-03-02", playCount: 2 },
		]);
	});

	test("gives 30 days of zero without any plays", async () => {
		getFake().plays.length = 0;
		const days = await createClient().listDailyPlays(30);
		expect(days).toHaveLength(30);
		expect(summarizePlays(days).total).toBe(0);
	});

	test("labels a top user by name and not by the last title played", async () => {
		respondWith([
			{ stat_id: "top_users", rows: [{ title: "Élan", friendly_name: "Maya", total_plays: 9 }] },
		]);
		expect((await createClient().getRankings(30)).users).toEqual([
			{ name: "Maya", playCount: 9, poster: null },
		]);
	});

	test("lists recent plays, newest first", async () => {
		const plays = await createClient().listRecentPlays();
		expect(plays.slice(0, 3).map(({ id }) => id)).toEqual([1, 2, 3]);
	});
});
