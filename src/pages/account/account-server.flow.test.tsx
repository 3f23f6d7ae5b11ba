import { screen, waitFor } from "@testing-library/react-native";
import { MINUTE_MS } from "~/models/duration";
import type { FakeSonarr } from "../../../dev/fake-servers/sonarr/server";
import type { FakeInstanceName } from "../../../dev/test-logins";
import {
	selectCloudPush,
	setUpBackend,
	signInByMail,
	subscribeToCloudPush,
} from "../../../dev/testing/account-screens";
import { setUpAdjustableClock } from "../../../dev/testing/adjustable-clock";
import { waitForSheetText } from "../../../dev/testing/containers";
import {
	listShownTitles,
	reopenAfter,
	waitForEventSourceRead,
} from "../../../dev/testing/event-checks";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { requireInNode } from "../../../dev/testing/node-realm";
import {
	nodeFetch,
	relaunchApp,
	renderApp,
	stack,
	type TestDevice,
} from "../../../dev/testing/render-app";
import { toggleSwitch } from "../../../dev/testing/switches";
import { navigateTo, pressButton, pressControl } from "../../../dev/testing/user-actions";

const { signInTestAccount } = requireInNode("../backend/test-account.ts");
const { openNodeSocket } = requireInNode("./node-socket.ts");

const REMOVAL_OPTION = "Remove the cloud push webhook";

// Starting the server takes several seconds, so every flow that needs it is in this file.
const server = setUpBackend();

let device: TestDevice;
let email: string;

const getSonarr = () => stack.getService<FakeSonarr>("sonarr");
const importEpisode = () => getSonarr().addHistoryEvent({ event: "imported", title: "Northbound" });

function openAccount(fakes: FakeInstanceName[] = []): Promise<TestDevice> {
	return renderApp("/account", { fakes, overrides: { openSocket: openNodeSocket } });
}

async function deleteAccount(): Promise<void> {
	await pressButton("Delete account");
	await waitForSheetText(/Delete account/);
	await pressButton("Delete account");
}

/** Resolves when the server has answered a request to `path` that `action` causes. */
async function waitForResponse(path: string, action: () => Promise<void>): Promise<void> {
	const send = jest.spyOn(device.dependencies.transport, "send");
	await action();
	const findIndex = () => send.mock.calls.findIndex(([{ url }]) => url.endsWith(path));
	await waitFor(() => expect(findIndex()).not.toBe(-1));
	await send.mock.results[findIndex()]?.value;
}

describe("without an instance", () => {
	const clock = setUpAdjustableClock();

	test("a relaunch while signed in sends no request", async () => {
		device = await openAccount();
		await signInByMail(server.backend);
		screen.unmount();
		const sendRequest = jest.fn(nodeFetch);
		const openSocket = jest.fn(openNodeSocket);
		const { transport, billing } = createMemoryDependencies(stack.url, sendRequest as typeof fetch);
		const dependencies = { ...device.dependencies, transport, billing, openSocket };

		await relaunchApp({ ...device, dependencies }, "/");
		await screen.findByText("Add a service");
		await clock.fastForward(30 * MINUTE_MS);

		expect(await screen.findByRole("button", { name: "Add a service" })).toBeOnTheScreen();
		expect(sendRequest).not.toHaveBeenCalled();
		expect(openSocket).not.toHaveBeenCalled();
	});
});

describe("with a second signed-in device", () => {
	let otherDevice: Awaited<ReturnType<typeof signInTestAccount>>;

	beforeEach(async () => {
		device = await openAccount();
		email = await signInByMail(server.backend);
		otherDevice = await signInTestAccount(server.backend, email);
	});

	test("Privacy shows the account's values", async () => {
		await relaunchApp(device, "/privacy");

		expect(await screen.findByText(email, { exact: false })).toBeOnTheScreen();
		expect(await screen.findByText(otherDevice.uid, { exact: false })).toBeOnTheScreen();
		expect(await screen.findByText(/Test device/)).toBeOnTheScreen();
	});

	test("deleting the account ends the sessions of other devices", async () => {
		await relaunchApp(device, "/privacy");

		await deleteAccount();

		expect(await screen.findByText("Account deleted")).toBeOnTheScreen();
		expect((await otherDevice.client.GET("/account")).response.status).toBe(401);
	});

	test("a device that another one signs out shows the sign-in form", async () => {
		screen.unmount();
		const { data: sessions } = await otherDevice.client.GET("/account/sessions");
		const sessionId = String(sessions?.find(({ isCurrent }) => !isCurrent)?.id);
		await otherDevice.client.DELETE("/account/sessions/{sessionId}", {
			params: { path: { sessionId } },
		});

		await relaunchApp(device, "/account");

		expect(await screen.findByText("You've been signed out")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Email me a code" })).toBeOnTheScreen();
	});
});

describe("Pro", () => {
	beforeEach(async () => {
		device = await openAccount(["sonarr"]);
		await signInByMail(server.backend);
	});

	test("Subscribe is disabled with the reason while the store is unreachable", async () => {
		server.backend.store.isUnavailable = true;

		await relaunchApp(device, "/account");

		expect(await screen.findByText("The store can't be reached")).toBeOnTheScreen();
		expect(screen.getByRole("button", { name: "Subscribe" })).toBeDisabled();
	});

	test("deleting the account tells a subscriber that the subscription continues", async () => {
		await pressButton("Subscribe");
		await screen.findByText(/^Renews on/);

		await pressButton("Delete account");

		await waitForSheetText(/Your subscription continues/);
	});
});

describe("with cloud push", () => {
	beforeEach(async () => {
		device = await openAccount(["sonarr"]);
		email = await signInByMail(server.backend);
		await subscribeToCloudPush();
		await pressButton("Set up for me");
		await screen.findByLabelText("Sonarr, Webhook active");
		await waitForEventSourceRead(device, "history");
	});

	test("a pushed event is not announced again when the app opens", async () => {
		await reopenAfter(device, async () => {
			await importEpisode();
			// Sonarr has no webhook for a failure, so its notification shows that the check has run.
			await getSonarr().addHistoryEvent({ event: "failed", title: "Basalt" });
		});

		await waitFor(() => expect(listShownTitles(device)).toEqual(["Download failed in Sonarr"]));
	});

	test("a row says when its last event arrived", async () => {
		expect(await screen.findByText("Webhook active · Last event just now")).toBeOnTheScreen();
	});

	test("a muted instance sends no push", async () => {
		await waitForResponse("/push/token", () => toggleSwitch("Notifications from Sonarr"));
		expect(await screen.findByText(/Muted/)).toBeOnTheScreen();

		await importEpisode();

		expect(server.backend.push.deliveries).toEqual([]);
	});

	test("a webhook without the blocked import event is offered an update", async () => {
		const { notifications } = getSonarr();
		await reopenAfter(device, () =>
			Object.assign(notifications.items[0] ?? {}, { onManualInteractionRequired: false }),
		);

		await pressButton("Update the webhooks");

		expect(await screen.findByLabelText("Sonarr, Webhook active")).toBeOnTheScreen();
		expect(notifications.items).toMatchObject([{ onManualInteractionRequired: true }]);
	});

	test("a second device adopts the account's switches", async () => {
		await waitForResponse("/relay/preferences/changes", () => toggleSwitch("Grabs"));
		screen.unmount();
		await openAccount(["sonarr"]);
		await signInByMail(server.backend, email);
		await navigateTo("/notifications");
		await toggleSwitch("Grabs");
		await waitFor(() => expect(screen.getByLabelText("Grabs")).toBeChecked());

		await selectCloudPush();

		await waitFor(() => expect(screen.getByLabelText("Health alerts")).toBeChecked());
		await waitFor(() => expect(screen.getByLabelText("Grabs")).not.toBeChecked());
	});

	test("deleting the instance removes its webhook by default", async () => {
		await navigateTo("/instances");
		await pressButton(/^Sonarr, (?!Webhook)/);
		await pressButton("Delete");
		expect(await screen.findByRole("checkbox", { name: REMOVAL_OPTION })).toBeChecked();

		await pressButton("Delete");

		expect(await screen.findByText("Supplies no media")).toBeOnTheScreen();
		expect(getSonarr().notifications.items).toEqual([]);
	});

	test("switching the instance off keeps its webhook when the option is cleared", async () => {
		await navigateTo("/instances");
		await toggleSwitch("Use Sonarr");
		await pressControl("checkbox", REMOVAL_OPTION);

		await pressButton("Switch off");

		expect(await screen.findByLabelText("Sonarr, Switched off")).toBeOnTheScreen();
		expect(getSonarr().notifications.items).toHaveLength(1);
	});

	test("deleting the account removes its webhook by default", async () => {
		await navigateTo("/account");

		await deleteAccount();

		expect(await screen.findByLabelText("Email address")).toBeOnTheScreen();
		expect(getSonarr().notifications.items).toEqual([]);
	});
});
