import type { FakeProwlarr } from "../../../dev/fake-servers/prowlarr/server";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { createProwlarrClient } from "./client";

const fakes = setUpFakeStack();
const createClient = () => createProwlarrClient(fakes.createConnection("prowlarr"));
const getFake = () => fakes.stack.getService<FakeProwlarr>("prowlarr");
const WORKING_ID = 1;
const FAILING_ID = 3;

function setTestFailure(indexerId: number, testFailure: object) {
	Object.assign(getFake().indexers.find(({ id }) => id === indexerId) ?? {}, { testFailure });
}

test("reports its version", async () => {
	expect(await createClient().getStatus()).toEqual({ version: "3.2.1.5871" });
});

test("counts enabled and failing indexers", async () => {
	expect(await createClient().getSummary()).toEqual({
		indexerCount: 6,
		enabledCount: 5,
		failingCount: 1,
	});
});

test("does not count a disabled indexer as failing", async () => {
	await createClient().setIndexerEnabled(FAILING_ID, false);
	expect(await createClient().getSummary()).toMatchObject({ enabledCount: 4, failingCount: 0 });
});

test("gives only the failing indexer a backoff", async () => {
	const indexers = await createClient().listIndexers();
	expect(indexers.filter((indexer) => indexer.backoffUntil).map(({ name }) => name)).toEqual([
		"Driftwood",
	]);
});

test("keeps neither tracker credentials nor the API key", async () => {
	const results = [
		await createClient().listIndexers(),
		await createClient().searchReleases("ocean"),
	];
	expect(JSON.stringify(results)).not.toMatch(/tracker-passkey|dev-prowlarr-key/);
});

test("passes the test of a working indexer", async () => {
	expect(await createClient().testIndexer(WORKING_ID)).toEqual({ passed: true, message: null });
});

test("returns the reason of a failed test", async () => {
	expect(await createClient().testIndexer(FAILING_ID)).toEqual({
		passed: false,
		message: "Unable to connect to indexer: the request timed out.",
	});
});

test("passes a test that only warns", async () => {
	setTestFailure(WORKING_ID, { errorMessage: "VIP expires soon", isWarning: true });
	expect(await createClient().testIndexer(WORKING_ID)).toEqual({
		passed: true,
		message: "VIP expires soon",
	});
});

test("does not pass a test that a login page answers", async () => {
	fakes.stack.setFault("prowlarr", { type: "html", match: "POST" });
	await expect(createClient().testIndexer(WORKING_ID)).rejects.toMatchObject({
		kind: "login_page",
	});
});

test.each(["Ocean's 8", "a&b", "C++", "Amélie", "千と千尋"])(
	"sends the term %s intact",
	async (term) => {
		await createClient().searchReleases(term);
		const query = fakes.stack.listRequests("prowlarr")[0]?.path.split("?")[1];
		expect(new URLSearchParams(query).get("query")).toBe(term);
	},
);

test("sends a release to the download client", async () => {
	const releases = await createClient().searchReleases("marigold");
	await Promise.all(releases.map(createClient().sendRelease));
	expect(getFake().sentTitles).toEqual(["Marigold.2026.1080p.WEB-DL.x264-DEMO"]);
});

test("searches only one category", async () => {
	const releases = await createClient().searchReleases("ocean", {
		category: "series",
		indexerId: null,
	});
	expect(releases.map(({ title }) => title.split(".S01")[0])).toEqual([
		"Ocean.Station.Nine",
		"Ocean.Avenue",
		"Oceans.Apart",
	]);
});

test("searches only one indexer", async () => {
	const releases = await createClient().searchReleases("ocean", {
		category: null,
		indexerId: WORKING_ID,
	});
	expect(new Set(releases.map(({ indexerName }) => indexerName))).toEqual(
		new Set(["Archive Commons"]),
	);
});

test("gives Prowlarr's reason when the selected indexer is paused", async () => {
	const search = createClient().searchReleases("ocean", { category: null, indexerId: FAILING_ID });
	await expect(search).rejects.toMatchObject({
		failure: { serverMessage: expect.stringContaining("unavailable") },
	});
});
