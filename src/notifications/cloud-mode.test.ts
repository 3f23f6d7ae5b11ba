import { signOut } from "~/queries/account/account";
import { callBackend, endSession } from "~/queries/account/backend";
import { createBillingService } from "~/queries/account/billing";
import { installWebhooksWrite, rotateWebhookUrl } from "~/queries/account/webhook-writes";
import { runWrite } from "~/queries/create-write";
import type { AppRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import { activeModeAtom, enabledEventsAtom, lapsedAtAtom } from "~/state/notifications";
import type { FakeRadarr } from "../../dev/fake-servers/radarr/server";
import { blockRequests, fetchWebhookUrl, setUpAccountStack } from "../../dev/testing/account-stack";
import type { MemoryDependencies } from "../../dev/testing/memory-dependencies";
import { checkEvents } from "./event-check";
import { PushTokenError, syncPushRegistration } from "./push-registration";
import { selectMode, sendTestNotification, setEventEnabled } from "./settings";

const servers = setUpAccountStack();
let dependencies: MemoryDependencies;
let runtime: AppRuntime;

beforeEach(async () => {
	({ dependencies, runtime } = await servers.launchDevice());
});

const getRadarr = () => servers.stack.getService<FakeRadarr>("radarr");
const listLocalTitles = () => dependencies.notifier.notifications.map(({ title }) => title);
const listPushTitles = () => servers.backend.push.deliveries.map(({ title }) => title);
const listServerTokens = async () =>
	(await callBackend(runtime, (api) => api.GET("/account/export"))).pushTokens;

async function enterCloudMode() {
	await servers.subscribeWithInstances(runtime);
	await selectMode(runtime, "cloud");
}

async function setUpWebhooks() {
	await servers.subscribeWithInstances(runtime);
	await servers.startCloudPush(runtime);
}

describe("the mode", () => {
	test("cloud registers the device, so that a test notification is pushed to it", async () => {
		await enterCloudMode();
		await sendTestNotification(runtime);
		expect(servers.backend.push.deliveries).toMatchObject([
			{ token: dependencies.notifier.pushToken },
		]);
	});

	test("stays local without Pro", async () => {
		await expect(selectMode(runtime, "cloud")).rejects.toMatchObject({
			code: "subscription_required",
		});
		expect(dependencies.notifier.pushToken).toBeNull();
	});

	test("stays local when the server is unreachable", async () => {
		await servers.subscribeWithInstances(runtime);
		blockRequests(dependencies, "/push/token");
		await expect(selectMode(runtime, "cloud")).rejects.toMatchObject({ code: "unavailable" });
		expect(runtime.store.get(activeModeAtom)).toBe("local");
	});

	test("stays local when the device gets no token", async () => {
		await servers.subscribeWithInstances(runtime);
		dependencies.notifier.isPushAvailable = false;
		await expect(selectMode(runtime, "cloud")).rejects.toBeInstanceOf(PushTokenError);
		expect(runtime.store.get(activeModeAtom)).toBe("local");
	});

	test("cloud keeps the events that the device has chosen", async () => {
		await setEventEnabled(runtime, "health", true);
		await setUpWebhooks();
		await servers.grabMovie();
		expect(runtime.store.get(enabledEventsAtom)).toEqual({
			grab: false,
			download: false,
			attention: false,
			health: true,
			requests: false,
		});
		expect(listPushTitles()).toEqual([]);
	});

	test("a lapse returns it to local", async () => {
		await enterCloudMode();
		await dependencies.billing.lapseSubscription();
		await createBillingService(runtime).getStatus();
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
		const unblockRequests = blockRequests(dependencies, "/backend");
		await selectMode(runtime, "local");
		await syncPushRegistration(runtime);
		unblockRequests();
		await syncPushRegistration(runtime);
		expect(await listServerTokens()).toEqual([]);
	});

	test("receives nothing after signing out", async () => {
		await setUpWebhooks();
		await signOut(runtime);
		await servers.grabMovie();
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
		await servers.grabMovie();
		await checkEvents(runtime);
		expect(listPushTitles()).toEqual(["Grabbed by Radarr"]);
		expect(listLocalTitles()).toEqual([]);
	});

	test("the local check covers an instance without a webhook", async () => {
		await setUpWebhooks();
		getRadarr().notifications.items.length = 0;
		await servers.grabMovie();
		await checkEvents(runtime);
		expect(listPushTitles()).toEqual([]);
		expect(listLocalTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("the local check covers an event type that the webhook omits", async () => {
		await setUpWebhooks();
		Object.assign(getRadarr().notifications.items[0] ?? {}, { onGrab: false });
		await servers.grabMovie();
		await getRadarr().addHistoryEvent({ event: "imported", title: "Low Tide" });
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("the local check takes over after a lapse that the app has not seen", async () => {
		await setUpWebhooks();
		await dependencies.billing.lapseSubscription();
		await servers.grabMovie();
		await checkEvents(runtime);
		expect(listPushTitles()).toEqual([]);
		expect(listLocalTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("the local check takes over while the server is unreachable", async () => {
		await setUpWebhooks();
		blockRequests(dependencies, "/backend");
		await servers.grabMovie();
		await checkEvents(runtime);
		expect(listLocalTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("a switch that is turned off mutes the relay", async () => {
		await setUpWebhooks();
		await setEventEnabled(runtime, "grab", false);
		await servers.grabMovie();
		expect(listPushTitles()).toEqual([]);
	});

	test("events still arrive after the URL is rotated", async () => {
		await setUpWebhooks();
		const previousUrl = await fetchWebhookUrl(runtime);
		await rotateWebhookUrl(runtime, previousUrl);
		await servers.grabMovie();
		expect(await fetchWebhookUrl(runtime)).not.toBe(previousUrl);
		expect(listPushTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("setup names the instance that failed and completes the others", async () => {
		await enterCloudMode();
		servers.stack.setFault("sonarr", { type: "status", status: 500 });
		const { failures } = await runWrite(runtime, installWebhooksWrite, {});
		const sonarr = runtime.store.get(instancesAtom).find(({ name }) => name === "Sonarr");
		expect(failures).toMatchObject([{ instanceId: sonarr?.id }]);
		expect(getRadarr().notifications.items).toHaveLength(1);
	});
});
