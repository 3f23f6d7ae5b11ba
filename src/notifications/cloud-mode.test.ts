import { randomUUID } from "node:crypto";
import { QueryObserver } from "@tanstack/react-query";
import NodeWebSocket from "ws";
import { createRuntime } from "~/create-runtime";
import { createSocketOpener } from "~/platform/socket";
import { getAccountQuery, requestSignInCode, signIn, signOut } from "~/queries/account";
import { callBackend, endSession } from "~/queries/backend";
import { createBillingService } from "~/queries/billing";
import { getRelayQuery } from "~/queries/relay";
import type { AppRuntime } from "~/queries/runtime";
import { installWebhooks, rotateWebhookUrl } from "~/queries/webhooks";
import { accountAtom } from "~/state/account";
import { activeModeAtom, enabledEventsAtom, lapsedAtAtom } from "~/state/notifications";
import { type Backend, startBackend } from "../../dev/backend/backend";
import { signInTestAccount } from "../../dev/backend/test-account";
import { connectFakes } from "../../dev/entry/connect-fakes";
import type { FakeRadarr } from "../../dev/fake-servers/radarr/server";
import {
	createMemoryDependencies,
	type MemoryDependencies,
} from "../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { waitUntil } from "../../dev/testing/wait-until";
import { checkEvents } from "./event-check";
import { openLiveConnection } from "./live-connection";
import { PushTokenError, syncPushRegistration } from "./push-registration";
import { selectMode, sendTestNotification, setEventEnabled } from "./settings";

const fakes = setUpFakeStack();
let backend: Backend;
let dependencies: MemoryDependencies;
let runtime: AppRuntime;
let email: string;
let cleanups: (() => void)[];

beforeAll(async () => {
	const { url, proxy } = fakes.stack;
	backend = await startBackend({ publicUrl: `${url}/backend`, proxy });
}, 120_000);
afterAll(() => backend.stop());

async function launchSignedIn() {
	dependencies = createMemoryDependencies(fakes.stack.url, fetch);
	dependencies.billing.storeUser = email;
	runtime = createRuntime(dependencies);
	const { queryClient } = runtime;
	cleanups.push(() => queryClient.clear());
	await runtime.ready;
	await requestSignInCode(runtime, email);
	await signIn(runtime, email, await backend.mail.waitForCode(email));
}

beforeEach(async () => {
	backend.push.reset();
	backend.store.reset();
	cleanups = [];
	email = `${randomUUID()}@example.com`;
	await launchSignedIn();
});
afterEach(() => {
	for (const cleanup of cleanups.reverse()) cleanup();
});

const getBilling = () => createBillingService(runtime);
const getRadarr = () => fakes.stack.getService<FakeRadarr>("radarr");
const grabFilm = () => getRadarr().addHistoryEvent({ event: "grabbed", title: "Low Tide" });
const listLocalTitles = () => dependencies.notifier.notifications.map(({ title }) => title);
const listPushTitles = () => backend.push.deliveries.map(({ title }) => title);
const getWebhookUrl = async () =>
	(await runtime.queryClient.fetchQuery(getRelayQuery(runtime))).webhookUrl;
const listServerTokens = async () =>
	(await callBackend(runtime, (api) => api.GET("/account/export"))).pushTokens;

/** Returns the function that lets the requests through again. */
function blockRequests(urlPart: string) {
	const { transport } = dependencies;
	const { send } = transport;
	transport.send = (request) =>
		request.url.includes(urlPart) ? Promise.reject(new TypeError("Network")) : send(request);
	return () => Object.assign(transport, { send });
}

async function subscribeWithInstances() {
	await connectFakes(runtime, fakes.stack.url, ["radarr", "sonarr"]);
	await getBilling().purchase();
}

async function enterCloudMode() {
	await subscribeWithInstances();
	await selectMode(runtime, "cloud");
}

async function setUpWebhooks() {
	await enterCloudMode();
	await installWebhooks(runtime, await getWebhookUrl());
	await checkEvents(runtime);
}

describe("billing", () => {
	test.each(["apple", "google"] as const)(
		"a purchase in the %s store grants Pro",
		async (store) => {
			dependencies.billing.store = store;
			expect(await getBilling().purchase()).toEqual({ isPro: true, expiresAt: expect.any(String) });
		},
	);

	test("an accepted purchase is finished", async () => {
		await getBilling().purchase();
		expect(dependencies.billing.unfinishedReceipts).toEqual([]);
	});

	test.each(["cancelled", "purchase_failed", "pending"] as const)(
		"the outcome %s grants nothing",
		async (code) => {
			dependencies.billing.purchaseOutcome = code;
			await expect(getBilling().purchase()).rejects.toMatchObject({ code });
			expect((await getBilling().getStatus()).isPro).toBe(false);
		},
	);

	test("a pending purchase grants Pro once it is approved", async () => {
		dependencies.billing.purchaseOutcome = "pending";
		await getBilling().purchase().catch(String);
		await dependencies.billing.approvePendingPurchase();
		expect((await getBilling().getStatus()).isPro).toBe(true);
	});

	test("a purchase that the server has not verified grants nothing", async () => {
		blockRequests("/billing/receipts");
		await expect(getBilling().purchase()).rejects.toMatchObject({ code: "verification_deferred" });
		expect(runtime.store.get(accountAtom)?.isPro).toBe(false);
	});

	test("a purchase whose verification failed is submitted at the next launch", async () => {
		const unblock = blockRequests("/billing/receipts");
		await getBilling().purchase().catch(String);
		unblock();
		const relaunched = createRuntime(dependencies);
		await createBillingService(relaunched).submitUnfinishedPurchases();
		expect(relaunched.store.get(accountAtom)?.isPro).toBe(true);
	});

	test("nothing is charged while the server is unreachable", async () => {
		blockRequests("/backend");
		await expect(getBilling().purchase()).rejects.toMatchObject({ code: "unavailable" });
		expect(backend.store.subscriptions).toEqual([]);
	});

	test("a subscriber is not charged in a second store", async () => {
		await getBilling().purchase();
		dependencies.billing.store = "google";
		await getBilling().purchase();
		expect(backend.store.subscriptions).toHaveLength(1);
	});

	test("a forged receipt grants nothing", async () => {
		dependencies.billing.unfinishedReceipts = [
			{ store: "apple", transactionId: "1", receipt: "a.b.c" },
		];
		expect((await getBilling().getStatus()).isPro).toBe(false);
	});

	test("another account cannot restore the subscription", async () => {
		await getBilling().purchase();
		const storeUser = email;
		email = `${randomUUID()}@example.com`;
		await launchSignedIn();
		dependencies.billing.storeUser = storeUser;
		await expect(getBilling().restore()).rejects.toMatchObject({
			code: "receipt_owned_by_other_account",
		});
	});

	test("the subscription of a deleted account is restored to a new one", async () => {
		await getBilling().purchase();
		await callBackend(runtime, (api) => api.DELETE("/account"));
		await launchSignedIn();
		expect((await getBilling().restore()).isPro).toBe(true);
	});

	test("the status stays while the store is unreachable", async () => {
		await getBilling().purchase();
		backend.store.isUnavailable = true;
		await expect(getBilling().restore()).rejects.toMatchObject({ code: "store_unreachable" });
		expect((await getBilling().getStatus()).isPro).toBe(true);
	});
});

describe("the mode", () => {
	test("cloud registers the device, so that a test notification is pushed to it", async () => {
		await enterCloudMode();
		await sendTestNotification(runtime);
		expect(backend.push.deliveries).toMatchObject([{ token: dependencies.notifier.pushToken }]);
	});

	test("stays local without Pro", async () => {
		await expect(selectMode(runtime, "cloud")).rejects.toMatchObject({
			code: "subscription_required",
		});
		expect(dependencies.notifier.pushToken).toBeNull();
	});

	test("stays local when the server is unreachable", async () => {
		await subscribeWithInstances();
		blockRequests("/push/token");
		await expect(selectMode(runtime, "cloud")).rejects.toMatchObject({ code: "unavailable" });
		expect(runtime.store.get(activeModeAtom)).toBe("local");
	});

	test("stays local when the device gets no token", async () => {
		await subscribeWithInstances();
		dependencies.notifier.isPushAvailable = false;
		await expect(selectMode(runtime, "cloud")).rejects.toBeInstanceOf(PushTokenError);
		expect(runtime.store.get(activeModeAtom)).toBe("local");
	});

	test("cloud keeps the events that the device has chosen", async () => {
		await setEventEnabled(runtime, "health", true);
		await setUpWebhooks();
		await grabFilm();
		expect(runtime.store.get(enabledEventsAtom)).toEqual({
			grab: false,
			download: false,
			health: true,
		});
		expect(listPushTitles()).toEqual([]);
	});

	test("a lapse returns it to local", async () => {
		await enterCloudMode();
		await dependencies.billing.lapseSubscription();
		await getBilling().getStatus();
		expect(runtime.store.get(activeModeAtom)).toBe("local");
		expect(runtime.store.get(lapsedAtAtom)).toEqual(expect.any(String));
	});
});

describe("the push token", () => {
	test("is removed from the server in local mode", async () => {
		await enterCloudMode();
		await selectMode(runtime, "local");
		await syncPushRegistration(runtime);
		expect(await listServerTokens()).toEqual([]);
	});

	test("is removed by a later sync when the server was unreachable", async () => {
		await enterCloudMode();
		const unblock = blockRequests("/backend");
		await selectMode(runtime, "local");
		await syncPushRegistration(runtime);
		unblock();
		await syncPushRegistration(runtime);
		expect(await listServerTokens()).toEqual([]);
	});

	test("receives nothing after signing out", async () => {
		await setUpWebhooks();
		await signOut(runtime);
		await grabFilm();
		expect(listPushTitles()).toEqual([]);
	});

	test("is invalidated on the device after signing out without the server", async () => {
		await enterCloudMode();
		await endSession(runtime);
		await syncPushRegistration(runtime);
		expect(dependencies.notifier.pushToken).toBeNull();
	});

	test("is replaced on the server when the system changes it", async () => {
		await enterCloudMode();
		dependencies.notifier.pushToken = "abc123";
		await syncPushRegistration(runtime);
		expect(await listServerTokens()).toMatchObject([{ token: "abc123" }]);
	});
});

describe("with webhooks", () => {
	test("the local check does not repeat a relayed event", async () => {
		await setUpWebhooks();
		await grabFilm();
		await checkEvents(runtime);
		expect([listPushTitles(), listLocalTitles()]).toEqual([["Grabbed by Radarr"], []]);
	});

	test("the local check covers an instance without a webhook", async () => {
		await setUpWebhooks();
		getRadarr().notifications.items.length = 0;
		await grabFilm();
		await checkEvents(runtime);
		expect([listPushTitles(), listLocalTitles()]).toEqual([[], ["Grabbed by Radarr"]]);
	});

	test("the local check covers an event type that the webhook omits", async () => {
		await setUpWebhooks();
		Object.assign(getRadarr().notifications.items[0] ?? {}, { onGrab: false });
		await grabFilm();
		await getRadarr().addHistoryEvent({ event: "imported", title: "Low Tide" });
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("the local check takes over after a lapse that the app has not seen", async () => {
		await setUpWebhooks();
		await dependencies.billing.lapseSubscription();
		await grabFilm();
		await checkEvents(runtime);
		expect([listPushTitles(), listLocalTitles()]).toEqual([[], ["Grabbed by Radarr"]]);
	});

	test("the local check takes over while the server is unreachable", async () => {
		await setUpWebhooks();
		blockRequests("/backend");
		await grabFilm();
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("a switch that is turned off mutes the relay", async () => {
		await setUpWebhooks();
		await setEventEnabled(runtime, "grab", false);
		await grabFilm();
		expect(listPushTitles()).toEqual([]);
	});

	test("events still arrive after the URL is rotated", async () => {
		await setUpWebhooks();
		const previousUrl = await getWebhookUrl();
		await rotateWebhookUrl(runtime);
		await grabFilm();
		expect(await getWebhookUrl()).not.toBe(previousUrl);
		expect(listPushTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("setup names the instance that failed and completes the others", async () => {
		await enterCloudMode();
		fakes.stack.setFault("sonarr", { type: "status", status: 500 });
		const failures = await installWebhooks(runtime, await getWebhookUrl());
		expect(failures).toMatchObject([{ instance: { name: "Sonarr" } }]);
		expect(getRadarr().notifications.items).toHaveLength(1);
	});
});

describe("the live connection", () => {
	let sockets: NodeWebSocket[];
	let messageCount: number;

	/** Resolves when the server has authenticated the socket. */
	async function connectLive() {
		sockets = [];
		messageCount = 0;
		class RecordedSocket extends NodeWebSocket {
			constructor(url: string) {
				super(url);
				sockets.push(this.on("message", () => messageCount++));
			}
		}
		runtime.dependencies.openSocket = createSocketOpener(
			RecordedSocket as unknown as typeof WebSocket,
		);
		const observer = new QueryObserver(runtime.queryClient, getAccountQuery(runtime));
		cleanups.push(
			observer.subscribe(() => undefined),
			openLiveConnection(runtime),
		);
		await waitUntil(() => expect(messageCount).toBe(1));
	}

	test("brings a lapse to the open app", async () => {
		await enterCloudMode();
		await connectLive();
		await dependencies.billing.lapseSubscription();
		await waitUntil(() => expect(runtime.store.get(activeModeAtom)).toBe("local"));
	});

	test("signs the app out when another device deletes the account", async () => {
		await connectLive();
		await (await signInTestAccount(backend, email)).client.DELETE("/account");
		await waitUntil(() => expect(runtime.store.get(accountAtom)).toBeNull());
	});

	test("reconnects after the connection is lost", async () => {
		await connectLive();
		sockets[0]?.terminate();
		await waitUntil(() => expect(messageCount).toBe(2));
	});

	test.each([
		["a browser shows a relayed event", true, ["Grabbed by Radarr"]],
		["a phone leaves a relayed event to its push message", false, []],
	])("%s", async (_title, isBrowser, expectedTitles) => {
		await setUpWebhooks();
		await connectLive();
		runtime.dependencies.transport.isBrowser = isBrowser;
		await grabFilm();
		await waitUntil(() => expect(messageCount).toBe(2));
		expect(listLocalTitles()).toEqual(expectedTitles);
	});
});
