import type { FakeBazarr } from "../../../dev/fake-servers/bazarr/server";
import type { FakeVideo } from "../../../dev/fake-servers/bazarr/videos";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import { createBazarrClient } from "./client";

const fakes = setUpFakeStack();
const createClient = (overrides = {}) =>
	createBazarrClient(fakes.createConnection("bazarr", overrides));
const getFake = () => fakes.stack.getService<FakeBazarr>("bazarr");
const createLanguage = (code: string, name: string) => ({
	code,
	name,
	forced: false,
	hearingImpaired: false,
});
const SPANISH = createLanguage("es", "Spanish");
const GERMAN = createLanguage("de", "German");

/** The first movie and the first episode lack Spanish and German. */
const getMovie = () => getFake().movies[0] as FakeVideo;
const getEpisode = () => getFake().episodes[0] as FakeVideo;
const getTarget = (video: FakeVideo) => ({
	titleId: video.titleId,
	episodeId: video.episode && video.id,
});

function getIdentity({ title, titleId, episode, fileName }: FakeVideo) {
	return {
		kind: episode ? ("series" as const) : ("movie" as const),
		remoteId: titleId,
		externalId: title.externalId,
		title: title.title,
		year: title.year,
		files: episode ? [] : [{ name: fileName, quality: null, sizeBytes: 0 }],
	};
}

describe("status", () => {
	test("reports its version without the route that waits for Sonarr and Radarr", async () => {
		fakes.stack.setFault("bazarr", { type: "hang", match: "/system/status" });
		expect(await createClient().getStatus()).toEqual({ version: "1.6.3" });
	});

	test("reports a wrong key", async () => {
		const secrets = { ...fakes.stack.getSecrets("bazarr"), apiKey: "wrong" };
		await expect(createClient({ secrets }).getStatus()).rejects.toMatchObject({
			kind: "auth_failed",
		});
	});

	test("reports a host that is not allowed", async () => {
		getFake().settings.isHostAllowed = false;
		await expect(createClient().getStatus()).rejects.toMatchObject({ kind: "host_not_allowed" });
	});

	test("counts titles and not languages", async () => {
		getFake().movies.splice(1);
		expect((await createClient().getSummary()).missingMovieCount).toBe(1);
	});

	test("reports the default host check message as a notice", async () => {
		expect(await createClient().listHealthIssues?.()).toMatchObject([{ severity: "notice" }]);
	});
});

describe("matching", () => {
	const createRadarr = (instanceId: string, apiKey: string, baseUrl = "http://nas:7878") => ({
		instanceId,
		kind: "movie" as const,
		apiKey,
		baseUrl,
	});

	test("selects the Radarr whose key it is configured with", async () => {
		const candidates = [
			createRadarr("4k", "dev-radarr4k-key"),
			createRadarr("hd", "dev-radarr-key"),
		];
		expect(await createClient().findServedManagers(candidates)).toEqual(["hd"]);
	});

	test("decides by address between managers that share a key", async () => {
		const candidates = [
			createRadarr("4k", "dev-radarr-key", "http://nas:7879"),
			createRadarr("hd", "dev-radarr-key"),
		];
		expect(await createClient().findServedManagers(candidates)).toEqual(["hd"]);
	});

	test("selects none when key and address both tie", async () => {
		const candidates = ["a", "b"].map((id) =>
			createRadarr(id, "dev-radarr-key", `https://${id}.example.com`),
		);
		expect(await createClient().findServedManagers(candidates)).toEqual([]);
	});

	test.each([
		["title", { title: "Another Film" }],
		["year", { year: 1950 }],
		["file", { files: [{ name: "Film.2160p.mkv", quality: null, sizeBytes: 0 }] }],
	])("does not return a movie with an equal id and another %s", async (_field, changes) => {
		expect(
			await createClient().getTitleSubtitles({ ...getIdentity(getMovie()), ...changes }),
		).toBeNull();
	});

	test("does not return a series with an equal id and another TVDB id", async () => {
		expect(
			await createClient().getTitleSubtitles({ ...getIdentity(getEpisode()), externalId: "1" }),
		).toBeNull();
	});
});

describe("lists", () => {
	test("gives the present and missing languages of a movie", async () => {
		expect((await createClient().getTitleSubtitles(getIdentity(getMovie())))?.items).toMatchObject([
			{
				present: [
					{ name: "English", isEmbedded: false },
					{ name: "French", isEmbedded: true },
				],
				missing: [SPANISH, GERMAN],
			},
		]);
	});

	test("gives only the episodes of the series", async () => {
		const subtitles = await createClient().getTitleSubtitles(getIdentity(getEpisode()));
		expect(new Set(subtitles?.items.map(({ target }) => target.titleId))).toEqual(
			new Set([getEpisode().titleId]),
		);
	});

	test("reads the numbers of an episode with missing subtitles", async () => {
		expect(
			(await createClient().listMissing("series", { offset: 0, limit: 1 })).items[0],
		).toMatchObject({
			title: getEpisode().title.title,
			episode: { seasonNumber: 1, episodeNumber: 1 },
		});
	});
});

describe("searches", () => {
	const listSearches = () =>
		fakes.stack.listRequests("bazarr").filter(({ method }) => method === "PATCH");

	test.each(["1.6.3", "1.4.5"])(
		"returns the languages that version %s did not find",
		async (version) => {
			fakes.stack.reset({ versions: { bazarr: version } });
			expect(
				await createClient().searchLanguages(getTarget(getMovie()), [SPANISH, GERMAN]),
			).toEqual([GERMAN]);
		},
	);

	test("waits for the queued search before it reads the outcome", async () => {
		getFake().settings.jobDurationMs = 300;
		expect(await createClient().searchLanguages(getTarget(getEpisode()), [SPANISH])).toEqual([]);
	});

	test("waits for its search although an unrelated job was queued first and has ended", async () => {
		getFake().settings.jobDurationMs = 300;
		fakes.stack.setFault("bazarr", { type: "slow", delayMs: 200, match: "PATCH" });
		const search = createClient().searchLanguages(getTarget(getMovie()), [SPANISH]);
		await waitUntil(() => expect(listSearches()).toHaveLength(1));
		getFake().jobs.addJob({
			name: "Syncing series",
			signature: "sync",
			durationMs: 0,
			run: () => ({}),
		});
		expect(await search).toEqual([]);
	});

	test("waits for the running search when Bazarr drops its equal one", async () => {
		getFake().settings.jobDurationMs = 500;
		const searchSpanish = () => createClient().searchLanguages(getTarget(getMovie()), [SPANISH]);
		const firstSearch = searchSpanish();
		await waitUntil(() => expect(getFake().jobs.listJobs()).toHaveLength(1));
		expect(await searchSpanish()).toEqual([]);
		await firstSearch;
	});

	test("does not wait for a search of the whole library", async () => {
		const name = "Searching for missing movies subtitles";
		getFake().jobs.addJob({ name, signature: "all", durationMs: 3_600_000, run: () => ({}) });
		expect(await createClient().searchLanguages(getTarget(getMovie()), [SPANISH])).toEqual([]);
	});

	test("does not report a video that Bazarr cannot find as having no match", async () => {
		getFake().settings.canReadVideos = false;
		await expect(
			createClient().searchLanguages(getTarget(getMovie()), [SPANISH]),
		).rejects.toMatchObject({
			failure: { reason: "subtitle_video_unreadable" },
		});
	});

	test("counts what the search of a series found and what it still lacks", async () => {
		const [first, second] = getFake().episodes as [FakeVideo, FakeVideo];
		for (const video of getFake().episodes) video.presentCodes = ["en", "es", "de"];
		first.presentCodes = ["en"];
		second.presentCodes = ["en", "de"];
		expect(await createClient().searchSeries(first.titleId)).toEqual({
			foundCount: 2,
			missingCount: 1,
		});
	});

	test("names the language of each result as Bazarr names it in a title's list", async () => {
		const candidates = await createClient().listCandidates(getTarget(getMovie()));
		expect(new Set(candidates.map(({ language }) => language.name))).toEqual(
			new Set(["English", "Spanish", "German", "Portuguese (Brazil)"]),
		);
	});

	test.each(["1.6.0", "1.4.5"])(
		"fails a download that version %s ends without a file",
		async (version) => {
			fakes.stack.reset({ versions: { bazarr: version } });
			getFake().settings.canReadVideos = false;
			const target = getTarget(getMovie());
			const [candidate] = await createClient().listCandidates(target);
			await expect(
				candidate && createClient().downloadCandidate(target, candidate),
			).rejects.toMatchObject({
				failure: { kind: "no_effect", reason: "subtitle_not_saved" },
			});
		},
	);

	test("sends no further language after a cancellation", async () => {
		fakes.stack.setFault("bazarr", { type: "hang", match: "PATCH" });
		const controller = new AbortController();
		const search = createClient().searchLanguages(
			getTarget(getMovie()),
			[SPANISH, GERMAN],
			controller.signal,
		);
		await waitUntil(() => expect(listSearches()).toHaveLength(1));
		controller.abort();
		await expect(search).rejects.toMatchObject({ kind: "cancelled" });
		expect(listSearches()).toHaveLength(1);
	});

	test("searches only the given series", async () => {
		const listOtherCodes = () =>
			getFake()
				.episodes.filter(({ titleId }) => titleId !== getEpisode().titleId)
				.flatMap((video) => video.presentCodes);
		const codesBefore = listOtherCodes();
		await createClient().searchSeries(getEpisode().titleId);
		expect(getEpisode().presentCodes).toContain("es");
		expect(listOtherCodes()).toEqual(codesBefore);
	});

	test("lists manual results, best first", async () => {
		const candidates = await createClient().listCandidates(getTarget(getMovie()));
		expect(candidates[0]).toMatchObject({
			scorePercent: 96,
			language: { hearingImpaired: true, forced: false },
		});
	});

	test("downloads the selected result", async () => {
		const target = getTarget(getEpisode());
		const candidates = await createClient().listCandidates(target);
		for (const candidate of candidates.filter(({ language }) => language.code === "de"))
			await createClient().downloadCandidate(target, candidate);
		expect(getEpisode().presentCodes).toEqual(["en", "fr", "de"]);
	});

	test("fails a download whose job fails after it was accepted", async () => {
		const target = getTarget(getMovie());
		const [candidate] = await createClient().listCandidates(target);
		const download =
			candidate && createClient().downloadCandidate(target, { ...candidate, key: "expired" });
		await expect(download).rejects.toMatchObject({
			failure: { serverMessage: expect.stringContaining("Please search again") },
		});
	});
});
