import fc from "fast-check";
import { callBackend } from "~/queries/account/backend";
import { createBillingService } from "~/queries/account/billing";
import { connectFakes } from "../../dev/entry/connect-fakes";
import type { FakeRadarr } from "../../dev/fake-servers/radarr/server";
import type { FakeHealthIssue } from "../../dev/fake-servers/servarr/base";
import { blockRequests, setUpAccountStack } from "../../dev/testing/account-stack";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { waitUntil } from "../../dev/testing/wait-until";
import { checkEvents } from "./event-check";
import { syncPushRegistration } from "./push-registration";
import { selectMode } from "./settings";

const SEED = 20270110;
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 8);
const TIMEOUT_MS = RUN_COUNT * 30_000;

const EVENT_STEPS = ["grab", "import", "importManually", "fail", "warn"] as const;
const FAULT_STEPS = [
	"toggleServer",
	"toggleGateway",
	"toggleDeviceRoute",
	"toggleRadarrRoute",
] as const;
const APP_STEPS = ["togglePro", "toggleMode", "restart", "open", "checkInBackground"] as const;

type Step = (typeof EVENT_STEPS | typeof FAULT_STEPS | typeof APP_STEPS)[number];

const stepArbitrary = fc.oneof(
	{ weight: 3, arbitrary: fc.constantFrom(...EVENT_STEPS) },
	{ weight: 2, arbitrary: fc.constantFrom(...FAULT_STEPS) },
	{ weight: 3, arbitrary: fc.constantFrom(...APP_STEPS) },
);

const servers = setUpAccountStack();

/** A subscriber's phone with Radarr's webhook. Every event has a subject of its own. */
async function startScenario() {
	const { stack, backend } = servers;
	stack.reset();
	backend.push.reset();
	servers.setServerDown(false);
	const radarr = stack.getService<FakeRadarr>("radarr");
	await radarr.setHealthIssues([]);
	const device = await servers.launchDevice();
	const { dependencies } = device;
	let { runtime } = device;
	await connectFakes(runtime, stack.url, ["radarr"]);
	await createBillingService(runtime).purchase();
	await servers.startCloudPush(runtime);

	const movies = radarr.library.titles.map(({ catalog }) => catalog.title);
	const subjects: string[] = [];
	const healthIssues: FakeHealthIssue[] = [];
	const blockedRoutes = new Set<string>();
	let unblockRequests: (() => void)[] = [];
	const state = { isServerDown: false, isPro: true, isCloud: true };
	const ignoreFailure = (action: Promise<unknown>) => action.catch(() => undefined);

	function addMovieEvent(event: "grabbed" | "imported" | "failed", downloadId?: string) {
		const title = movies[subjects.length] ?? "";
		subjects.push(title);
		return radarr.addHistoryEvent({ event, title, downloadId });
	}

	function toggleRoute(urlPart: string): void {
		if (!blockedRoutes.delete(urlPart)) blockedRoutes.add(urlPart);
		for (const unblock of unblockRequests.reverse()) unblock();
		unblockRequests = [...blockedRoutes].map((route) => blockRequests(dependencies, route));
	}

	const steps: Record<Step, () => unknown> = {
		grab: () => addMovieEvent("grabbed"),
		import: () => addMovieEvent("imported"),
		importManually: () => addMovieEvent("imported", ""),
		fail: () => addMovieEvent("failed"),
		warn() {
			// The relay derives this text from the check's name, so both routes show the same subject.
			const word = "x".repeat(subjects.length + 1);
			const message = `The ${word} check is failing.`;
			subjects.push(message);
			healthIssues.push({ source: `${word}Check`, type: "warning", message });
			return radarr.setHealthIssues([...healthIssues]);
		},
		toggleServer() {
			state.isServerDown = !state.isServerDown;
			servers.setServerDown(state.isServerDown);
		},
		toggleGateway() {
			backend.push.fault = backend.push.fault ? null : "unavailable";
		},
		toggleDeviceRoute: () => toggleRoute("/backend/"),
		toggleRadarrRoute: () => toggleRoute("/radarr/"),
		togglePro() {
			state.isPro = !state.isPro;
			if (state.isPro) return ignoreFailure(createBillingService(runtime).purchase());
			return ignoreFailure(dependencies.billing.lapseSubscription());
		},
		async toggleMode() {
			state.isCloud = !state.isCloud;
			await ignoreFailure(selectMode(runtime, state.isCloud ? "cloud" : "local"));
			await syncPushRegistration(runtime);
		},
		async restart() {
			runtime.queryClient.clear();
			runtime = await launchRuntime(dependencies);
		},
		async open() {
			await ignoreFailure(createBillingService(runtime).getStatus());
			await Promise.all([syncPushRegistration(runtime), checkEvents(runtime)]);
		},
		checkInBackground: () => checkEvents(runtime),
	};

	/** Ends every outage, opens the app and waits until the relay has nothing left to push. */
	async function recover(): Promise<void> {
		servers.setServerDown(false);
		backend.push.fault = null;
		for (const route of [...blockedRoutes]) toggleRoute(route);
		await steps.open();
		await waitUntil(async () => {
			const data = await callBackend(runtime, (api) => api.GET("/account/export"));
			expect(data.pendingNotifications).toEqual([]);
		});
		runtime.queryClient.clear();
	}

	/** The bodies on the device, where a notification replaces one with the same id. */
	function listDisplayedBodies(): string[] {
		const pushes = backend.push.deliveries.map(({ data }) => data);
		const notifications = [...pushes, ...dependencies.notifier.notifications];
		return [...new Map(notifications.map(({ id, body }) => [id, body])).values()];
	}

	return { steps, recover, subjects, listDisplayedBodies };
}

/** The subjects in `body`, followed by one "" for each subject in its "and N more". */
function listSubjects(body: string, subjects: string[]): string[] {
	const [, listed = body, moreCount = "0"] = /^(.*) and (\d+) more$/.exec(body) ?? [];
	const phrases = listed.split(/, |\s· | \(/);
	const named = subjects.filter((subject) => phrases.includes(subject));
	return [...named, ...Array(Number(moreCount)).fill("")];
}

test(
	"every event is announced exactly once, whatever outages, lapses, mode changes and restarts occur",
	() =>
		fc.assert(
			fc.asyncProperty(
				fc.array(stepArbitrary, { minLength: 12, maxLength: 24 }),
				async (sequence) => {
					const { steps, recover, subjects, listDisplayedBodies } = await startScenario();
					for (const step of sequence) await steps[step]();
					await recover();

					const announced = listDisplayedBodies().flatMap((body) => listSubjects(body, subjects));
					const named = announced.filter((subject) => subject !== "");
					expect(named).toEqual([...new Set(named)]);
					expect(announced).toHaveLength(subjects.length);
				},
			),
			{ seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
		),
	TIMEOUT_MS,
);
