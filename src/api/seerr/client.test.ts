import { isRequestable, listRequestableSeasons } from "~/models/requests/media-request";
import { getCuratedTitle } from "../../../dev/fake-servers/catalog/catalog";
import type { FakeSeerr } from "../../../dev/fake-servers/seerr/server";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { createSeerrClient } from "./client";

const fakes = setUpFakeStack();
const createClient = (overrides = {}) =>
	createSeerrClient(fakes.createConnection("seerr", overrides));
const getFake = () => fakes.stack.getService<FakeSeerr>("seerr");
const getMovieReference = (title: string) => ({
	kind: "movie" as const,
	tmdbId: getCuratedTitle("movie", title).tmdbId,
});
const getSeriesReference = (title: string) => ({
	kind: "series" as const,
	tmdbId: getCuratedTitle("series", title).tmdbId,
});
const FIRST_PAGE = { offset: 0, limit: 20 };
const NO_CHOICES = { is4k: false, seasonNumbers: [], tvdbId: null };

async function getFirstRequestId(filter: "pending" | "failed") {
	return (
		(await createClient().listRequests({ filter, requesterId: null }, FIRST_PAGE)).items[0]?.id ?? 0
	);
}

describe("status", () => {
	test.each(["3.5.2", "2.7.3", "1.35.0"])("reports version %s", async (version) => {
		fakes.stack.reset({ versions: { seerr: version } });
		expect(await createClient().getStatus()).toEqual({ version });
	});

	test("reports a wrong key although the version route needs none", async () => {
		const secrets = { ...fakes.stack.getSecrets("seerr"), apiKey: "wrong" };
		await expect(createClient({ secrets }).getStatus()).rejects.toMatchObject({
			kind: "auth_failed",
		});
	});

	test("stays online when the version route fails", async () => {
		fakes.stack.setFault("seerr", { type: "status", status: 500, match: "/status" });
		expect(await createClient().getStatus()).toEqual({ version: "" });
	});

	test("needs one request once the version is known", async () => {
		const client = createClient();
		await client.getStatus();
		fakes.stack.reset();
		await client.getStatus();
		expect(fakes.stack.listRequests("seerr").map(({ path }) => path)).toEqual(["/api/v1/auth/me"]);
	});

	test("reports other JSON as the wrong application", async () => {
		fakes.stack.setFault("seerr", { type: "rewrite", rewrite: () => ({ status: "OK" }) });
		await expect(createClient().getStatus()).rejects.toMatchObject({ kind: "wrong_application" });
	});

	test("counts pending requests, approved requests and open issues", async () => {
		expect(await createClient().getSummary()).toEqual({
			pendingCount: 4,
			approvedCount: 3,
			openIssueCount: 2,
		});
	});
});

describe("requests", () => {
	test("lists the requester, seasons and availability", async () => {
		const { items } = await createClient().listRequests(
			{ filter: "pending", requesterId: null },
			FIRST_PAGE,
		);
		expect(items[1]).toMatchObject({
			...getSeriesReference("Wolf Hour"),
			status: "pending",
			availability: "pending",
			requesterName: "Jonas",
			seasonNumbers: [1, 2],
		});
	});

	test("reads the 4K availability of a 4K request", async () => {
		const { items } = await createClient().listRequests(
			{ filter: "pending", requesterId: null },
			FIRST_PAGE,
		);
		expect(items.find((request) => request.is4k)?.availability).toBe("pending");
	});

	test("keeps no email address", async () => {
		expect(
			JSON.stringify(
				await createClient().listRequests({ filter: "all", requesterId: null }, FIRST_PAGE),
			),
		).not.toContain("@");
	});

	test("pages through every request", async () => {
		fakes.stack.reset({ itemCounts: { seerr: 25 } });
		const pages = await Promise.all(
			[0, 20].map((offset) =>
				createClient().listRequests({ filter: "all", requesterId: null }, { offset, limit: 20 }),
			),
		);
		expect(pages.map(({ items, hasMore }) => ({ count: items.length, hasMore }))).toEqual([
			{ count: 20, hasMore: true },
			{ count: 5, hasMore: false },
		]);
	});

	test("lists only the requests of one user", async () => {
		const user = (await createClient().listUsers()).find(({ name }) => name === "Priya");
		const selection = { filter: "all", requesterId: user?.userId ?? 0 } as const;
		const { items } = await createClient().listRequests(selection, FIRST_PAGE);
		expect(items.map(({ requesterName }) => requesterName)).toEqual(["Priya", "Priya"]);
	});

	test("lists a 4K request among the open ones", async () => {
		expect(await createClient().listOpenRequests()).toContainEqual(
			expect.objectContaining(getMovieReference("Dark Side Diner")),
		);
	});

	test("looks up the title of a request", async () => {
		const title = await createClient().getRequestedTitle(getSeriesReference("Wolf Hour"));
		expect(title).toMatchObject({ title: "Wolf Hour", year: 2025 });
	});

	test("reads the details of a series without counting its specials", async () => {
		const { tvdbId, overview } = getCuratedTitle("series", "Glasshouse");
		const detail = await createClient().getTitleDetail(getSeriesReference("Glasshouse"));
		expect(detail).toMatchObject({ overview, tvdbId, credit: "Parallax", seasonCount: 3 });
	});

	test("reads the runtime and the cast of a movie", async () => {
		const cast = [{ name: "Ada Falk", character: "Greta", profilePath: "/ada.jpg" }];
		fakes.stack.setFault("seerr", {
			type: "rewrite",
			rewrite: () => ({ runtime: 97, credits: { cast } }),
		});
		expect(await createClient().getTitleDetail(getMovieReference("Marigold"))).toMatchObject({
			runtimeMinutes: 97,
			seasonCount: null,
			cast: [{ name: "Ada Falk", role: "Greta", portraitPath: "/ada.jpg" }],
		});
	});

	test.each([
		["pending", "approve", "approved"],
		["pending", "decline", "declined"],
		["failed", "retry", "approved"],
	] as const)("a %s request after %s is %s", async (filter, action, status) => {
		const id = await getFirstRequestId(filter);
		expect(await createClient().updateRequest(id, action)).toMatchObject({ id, status });
	});

	test("names CSRF protection when it refuses a write", async () => {
		getFake().settings.csrfProtection = true;
		const update = createClient().updateRequest(await getFirstRequestId("pending"), "approve");
		await expect(update).rejects.toMatchObject({ kind: "csrf_rejected" });
	});
});

describe("new requests", () => {
	test("requests only the selected seasons", async () => {
		const request = { ...NO_CHOICES, ...getSeriesReference("Glasshouse"), seasonNumbers: [1, 3] };
		expect(await createClient().createRequest(request)).toMatchObject({ seasonNumbers: [1, 3] });
	});

	test("requests for another user", async () => {
		const request = { ...NO_CHOICES, ...getMovieReference("Last Tram Home"), userId: 3 };
		expect(await createClient().createRequest(request)).toMatchObject({
			requesterName: "Maya",
			status: "approved",
		});
	});

	test("offers neither specials nor requested seasons", async () => {
		const { standard } = await createClient().getRequestOptions(getSeriesReference("Wolf Hour"));
		expect(listRequestableSeasons(standard)).toEqual([3]);
	});

	test("offers the 4K copy of a movie whose standard copy is requested", async () => {
		const options = await createClient().getRequestOptions(getMovieReference("Marigold"));
		expect(options).toMatchObject({
			standard: { availability: "pending" },
			ultraHd: { availability: "not_requested" },
		});
	});

	test("offers no 4K when the server has it switched off", async () => {
		getFake().settings.has4k = false;
		expect(
			(await createClient().getRequestOptions(getMovieReference("Marigold"))).ultraHd,
		).toBeNull();
	});

	test.each([
		["3.5.2", false],
		["1.35.0", true],
	])("on version %s a title with status 6 is requestable: %s", async (version, expected) => {
		fakes.stack.reset({ versions: { seerr: version } });
		fakes.stack.setFault("seerr", {
			type: "rewrite",
			match: "/movie/",
			rewrite: () => ({ mediaInfo: { status: 6 } }),
		});
		const { standard } = await createClient().getRequestOptions(getMovieReference("Marigold"));
		expect(isRequestable("movie", standard)).toBe(expected);
	});

	test("fails when the server accepts the call but creates nothing", async () => {
		const request = { ...NO_CHOICES, ...getSeriesReference("Wolf Hour"), seasonNumbers: [1] };
		await expect(createClient().createRequest(request)).rejects.toMatchObject({
			failure: { kind: "request_rejected", serverMessage: "No seasons available to request" },
		});
	});

	test("does not report a quota refusal as a wrong key", async () => {
		getFake().settings.quotaExceeded = true;
		const request = { ...NO_CHOICES, ...getMovieReference("Last Tram Home") };
		await expect(createClient().createRequest(request)).rejects.toMatchObject({
			failure: { kind: "request_rejected", serverMessage: "Quota exceeded." },
		});
	});
});

describe("issues", () => {
	test("reads the first comment as the description, and the others as replies", async () => {
		expect(await createClient().getIssue(3)).toMatchObject({
			...getSeriesReference("Quiet Harbor"),
			type: "audio",
			seasonNumber: 1,
			episodeNumber: 3,
			reporterName: "Maya",
			description: expect.stringContaining("a second behind"),
			replies: [{ authorName: "Admin" }, { authorName: "Maya" }],
		});
	});

	test.each([
		[0, 0, { seasonNumber: null, episodeNumber: null }],
		[0, 2, { seasonNumber: 0, episodeNumber: 2 }],
		[2, 0, { seasonNumber: 2, episodeNumber: null }],
	])("reads season %d and episode %d as %j", async (seasonNumber, episodeNumber, expected) => {
		Object.assign(getFake().issues[0] ?? {}, { seasonNumber, episodeNumber });
		expect(await createClient().getIssue(3)).toMatchObject(expected);
	});

	test("lists only the issues of one status", async () => {
		const { items } = await createClient().listIssues("resolved", FIRST_PAGE);
		expect(items.map(({ id }) => id)).toEqual([1]);
	});

	test("keeps the text of a reply as it was typed", async () => {
		const message = 'Fixed & <b>"done"</b>\n100% 雨';
		expect((await createClient().addIssueReply(2, message)).replies).toMatchObject([{ message }]);
	});
});
