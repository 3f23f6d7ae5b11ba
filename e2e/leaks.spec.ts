import { SERVICE_TYPES } from "~/models/instances/instance";
import { expect, test } from "./support/backend-fixtures";
import { installTapClock } from "./support/double-tap";
import { serveDevExport } from "./support/fixtures";
import { listSecretOwners, NAME_MARKER, runLeakScenario } from "./support/leak-scenario";

const SCENARIO_TIMEOUT_MS = 270_000;

// One worker runs the whole file, so the scenario runs once and each test reads its record.
test.describe.configure({ mode: "default" });

let record: Awaited<ReturnType<typeof runLeakScenario>>;

test.beforeAll(async ({ browser, workerStack, workerBackend }) => {
	test.setTimeout(SCENARIO_TIMEOUT_MS);
	serveDevExport(workerStack);
	const context = await browser.newContext();
	await installTapClock(context);
	record = await runLeakScenario(await context.newPage(), workerStack, workerBackend);
	await context.close();
});

test("the scenario causes no console error or warning", () => {
	expect(record.consoleProblems).toEqual([]);
});

test("the uploaded report is the one that the preview showed", () => {
	expect(record.report.storedReport).toEqual(record.report.preview);
});

test("the report is uploaded without the session", () => {
	expect(record.report.headers).not.toHaveProperty("authorization");
	expect(record.report.headers).not.toHaveProperty("cookie");
});

test("the report holds the crash, the errors and the timings", () => {
	const { crashes, errors, timings } = record.report.preview;

	expect(crashes).toMatchObject([{ errorName: "TypeError" }]);
	expect(errors).toContainEqual(expect.objectContaining({ kind: "server_error" }));
	expect(timings).toContainEqual(expect.objectContaining({ operation: "titles" }));
});

test("each secret goes to its own service and nowhere else", ({ workerStack }) => {
	const deliveries = record.requests.flatMap(({ url, text }) =>
		listSecretOwners(text).map((owner) => ({ owner, url })),
	);

	expect(record.requests.some(({ url }) => url.startsWith(workerStack.getUrl("tmdb")))).toBe(true);
	expect(new Set(deliveries.map(({ owner }) => owner))).toEqual(new Set(SERVICE_TYPES));
	expect(
		deliveries.filter(({ owner, url }) => !url.startsWith(`${workerStack.url}/${owner}/`)),
	).toEqual([]);
});

test("the account server receives no name, title or search term", ({ workerStack }) => {
	const backendText = record.requests
		.filter(({ url }) => url.startsWith(`${workerStack.url}/backend/`))
		.map(({ text }) => text)
		.join("\n");

	expect(backendText).toContain("appVersion");
	expect(backendText).not.toMatch(new RegExp(`${NAME_MARKER}|ocean|Night Signal`, "i"));
});

test("plain storage holds no secret", () => {
	expect(record.storageAfterUse).toContain("Night Signal");
	expect(listSecretOwners(record.storageAfterUse + record.storageAfterErrors)).toEqual([]);
});

test("the logs hold no secret", () => {
	expect(listSecretOwners(record.logText)).toEqual([]);
});

test("Erase app data leaves only the format version", () => {
	expect(record.storageAfterErase.match(/[a-z]+/gi)).toEqual(["settings", "formatVersion"]);
});
