import fc from "fast-check";
import { BackendError } from "~/api/backend/backend-error";
import { ServiceError } from "~/api/http/service-error";
import type { FailureKind } from "~/models/failure";
import { EMPTY_SECRETS, SERVICE_TYPES } from "~/models/instances/instance";
import { PushTokenError } from "~/notifications/push-registration";
import { BillingError } from "~/platform/billing/types";
import { addInstance } from "~/queries/instances/instance-changes";
import { checkInstance } from "~/queries/instances/status-check";
import { getTitlesQuery } from "~/queries/library/titles";
import type { AppRuntime } from "~/runtime/app-runtime";
import { type Account, saveSession } from "~/state/account";
import { connectFakes } from "../../../dev/entry/connect-fakes";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { en as translations } from "../../../translations/en";
import {
	areDiagnosticsEnabledAtom,
	diagnosticsLogAtom,
	EMPTY_LOG,
	MAX_CRASH_COUNT,
	recordCrash,
	recordError,
	recordTiming,
	TIMED_OPERATIONS,
} from "./log";
import { buildReport, formatReport, isReportEmpty, sendReport } from "./report";

const MAX_UPLOAD_BYTES = 256 * 1024;

const fakes = setUpFakeStack();
const runtimes: AppRuntime[] = [];

afterEach(() => {
	for (const { queryClient } of runtimes.splice(0)) queryClient.clear();
});

async function startRuntime(dependencies = createMemoryDependencies(fakes.stack.url, fetch)) {
	const runtime = await launchRuntime(dependencies);
	runtimes.push(runtime);
	return runtime;
}

async function startOptedInRuntime(...parameters: Parameters<typeof startRuntime>) {
	const runtime = await startRuntime(...parameters);
	runtime.store.set(areDiagnosticsEnabledAtom, true);
	return runtime;
}

function getReport({ store, dependencies }: AppRuntime) {
	return buildReport(store.get(diagnosticsLogAtom) ?? EMPTY_LOG, dependencies.device);
}

async function connectRadarr(runtime: AppRuntime) {
	const { radarr } = await connectFakes(runtime, fakes.stack.url, ["radarr"]);
	await checkInstance(runtime, radarr);
	return radarr;
}

describe("collection", () => {
	test("stores nothing before the user opts in", async () => {
		const runtime = await startRuntime();

		await runtime.queryClient.fetchQuery(getTitlesQuery(runtime, await connectRadarr(runtime)));
		recordCrash(runtime.store, new Error(), null);

		expect(runtime.dependencies.settingsStore.getAllKeys()).not.toContain("diagnostics");
	});

	test("opting out discards what was collected", async () => {
		const runtime = await startOptedInRuntime();
		recordCrash(runtime.store, new Error(), null);

		runtime.store.set(areDiagnosticsEnabledAtom, false);
		runtime.store.set(areDiagnosticsEnabledAtom, true);

		expect(isReportEmpty(getReport(runtime))).toBe(true);
	});

	test("a crash is still in the report after a relaunch", async () => {
		const dependencies = createMemoryDependencies(fakes.stack.url, fetch);
		recordCrash((await startOptedInRuntime(dependencies)).store, new RangeError(), "queue");

		const { crashes } = getReport(await startRuntime(dependencies));

		expect(crashes).toMatchObject([{ errorName: "RangeError", screen: "queue" }]);
	});

	test("times a library download by service type", async () => {
		const runtime = await startOptedInRuntime();
		const instanceId = await connectRadarr(runtime);
		fakes.stack.setFault("radarr", { type: "slow", delayMs: 60 });

		await runtime.queryClient.fetchQuery(getTitlesQuery(runtime, instanceId));

		const timing = getReport(runtime).timings.find(({ operation }) => operation === "titles");
		expect(timing).toMatchObject({ serviceType: "radarr", count: 1 });
		expect(timing?.medianMs).toBeGreaterThanOrEqual(55);
	});

	test("counts a failed read by kind and service type", async () => {
		const runtime = await startOptedInRuntime();
		const instanceId = await connectRadarr(runtime);
		fakes.stack.setFault("radarr", { type: "status", status: 500, match: "/movie" });

		await runtime.queryClient.prefetchQuery(getTitlesQuery(runtime, instanceId));

		expect(getReport(runtime).errors).toEqual([
			{ kind: "server_error", serviceType: "radarr", count: 1 },
		]);
	});

	test.each([
		new BackendError("unavailable"),
		new BillingError("cancelled"),
		new PushTokenError(null),
	])("does not count a $name", async (error) => {
		const runtime = await startOptedInRuntime();

		await runtime.queryClient.prefetchQuery({
			queryKey: ["failure"],
			queryFn: () => Promise.reject(error),
		});

		expect(getReport(runtime).errors).toEqual([]);
	});

	test("counts each failed status check once", async () => {
		const runtime = await startOptedInRuntime();
		const instanceId = await connectRadarr(runtime);
		fakes.stack.setFault("radarr", { type: "status", status: 401 });

		await checkInstance(runtime, instanceId);
		await checkInstance(runtime, (await connectFakes(runtime, fakes.stack.url, ["sonarr"])).sonarr);

		expect(getReport(runtime).errors).toEqual([
			{ kind: "auth_failed", serviceType: "radarr", count: 1 },
		]);
	});

	test("reports the median and the maximum of an operation", async () => {
		const runtime = await startOptedInRuntime();

		for (const durationMs of [900, 10, 30]) recordTiming(runtime.store, "lookup", null, durationMs);

		expect(getReport(runtime).timings).toContainEqual({
			operation: "lookup",
			serviceType: null,
			count: 3,
			medianMs: 30,
			maxMs: 900,
		});
	});
});

describe("content", () => {
	const MARKER = "Zq9marker";
	const markedText = fc
		.tuple(
			fc.oneof(
				fc.string(),
				fc.constantFrom("\n    at ", "\n", "http://", "/data/tv/", "\n    at async ", "sam@"),
			),
			fc.oneof(fc.string(), fc.constantFrom(" (index.js:1:2)", "@index.js:1:2", ":8989:1", "\n")),
		)
		.map(([prefix, suffix]) => prefix + MARKER + suffix);

	test("no marker survives, wherever the app's data holds it", async () => {
		const property = fc.asyncProperty(
			markedText,
			fc.constantFrom(...SERVICE_TYPES),
			async (text, type) => {
				const dependencies = createMemoryDependencies(fakes.stack.url, () =>
					Promise.reject(new TypeError(text)),
				);
				dependencies.device = { ...dependencies.device, name: text, osVersion: `15.1-${text}` };
				const runtime = await startOptedInRuntime(dependencies);
				const { store, queryClient } = runtime;
				const baseUrl = `${fakes.stack.url}/${MARKER}`;
				const settings = { type, name: text, baseUrl, fallbackUrl: null, allowInsecure: false };
				const { id } = await addInstance(runtime, settings, { ...EMPTY_SECRETS, apiKey: text });
				const errors = [
					text,
					{ name: text, message: text, stack: text },
					new TypeError(text),
					Object.assign(new Error(text), { name: text }),
					Object.assign(new Error("x"), {
						stack: `Error: x\n    at run (${baseUrl}/index.js:1:2)`,
					}),
					new ServiceError("request_rejected", { serverMessage: text, redirectUrl: text }),
				];

				await checkInstance(runtime, id);
				await queryClient.prefetchQuery({ queryKey: [id, "lookup", text], queryFn: () => text });
				await queryClient.prefetchQuery({ queryKey: [text, text], queryFn: () => text });
				for (const error of errors) {
					recordCrash(store, error, "search");
					await queryClient.prefetchQuery({
						queryKey: [id, text],
						queryFn: () => Promise.reject(error),
					});
				}

				const report = getReport(runtime);
				expect(report.crashes).not.toEqual([]);
				expect(report.errors).not.toEqual([]);
				expect(report.timings).not.toEqual([]);
				expect(formatReport(report)).not.toMatch(new RegExp(`${MARKER}|${id}`, "i"));
			},
		);
		await fc.assert(property, { seed: 5, numRuns: 150 });
	});

	test("the fullest possible report fits the upload limit", async () => {
		const runtime = await startOptedInRuntime();
		const stack = `    at ${"f".repeat(100)} (index.js:999999999:999999999)\n`.repeat(200);
		for (let index = 0; index < 2 * MAX_CRASH_COUNT; index += 1)
			recordCrash(runtime.store, Object.assign(new Error(), { stack }), "s".repeat(64));
		for (const serviceType of [null, ...SERVICE_TYPES]) {
			for (const kind of Object.keys(translations.failure.kind))
				recordError(runtime.store, kind as FailureKind, serviceType);
			for (const operation of TIMED_OPERATIONS)
				recordTiming(runtime.store, operation, serviceType, 300_000);
		}

		expect(formatReport(getReport(runtime)).length).toBeLessThan(MAX_UPLOAD_BYTES);
	});
});

describe("upload", () => {
	/** The fake records the request, and the fault supplies the server's response. */
	async function prepareUpload(status: number) {
		const runtime = await startOptedInRuntime({
			...createMemoryDependencies(fakes.stack.url, fetch),
			backend: { url: fakes.stack.getDirectUrl("tmdb") },
		});
		fakes.stack.setFault("tmdb", { type: "status", status, body: "{}" });
		recordCrash(runtime.store, new TypeError(), "library");
		return { runtime, report: getReport(runtime) };
	}

	test("sends the previewed text as a multipart file", async () => {
		const { runtime, report } = await prepareUpload(201);

		await sendReport(runtime, report);

		const [request] = fakes.stack.listRequests("tmdb");
		expect(request?.headers["content-type"]).toMatch(/^multipart\/form-data; boundary=/);
		expect(request?.body).toContain('name="report"; filename="report.json"');
		expect(request?.body).toContain(`\r\n\r\n${formatReport(report)}\r\n--`);
	});

	test("sends no token although the user is signed in", async () => {
		const { runtime, report } = await prepareUpload(201);
		await saveSession(runtime.store, "session-token", { uid: "account-uid" } as Account);

		await sendReport(runtime, report);

		const requests = fakes.stack.listRequests("tmdb");
		expect(requests).toHaveLength(1);
		expect(JSON.stringify(requests)).not.toMatch(/authorization|session-token|account-uid/);
	});

	test("empties the log once the report is sent", async () => {
		const { runtime, report } = await prepareUpload(201);

		await sendReport(runtime, report);

		expect(runtime.store.get(diagnosticsLogAtom)).toEqual(EMPTY_LOG);
	});

	test("keeps the log when the upload fails", async () => {
		const { runtime, report } = await prepareUpload(502);

		await expect(sendReport(runtime, report)).rejects.toMatchObject({ code: "unavailable" });

		expect(getReport(runtime)).toEqual(report);
	});
});
