import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as BackgroundTask from "expo-background-task";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import * as TaskManager from "expo-task-manager";
import type { NotificationTarget } from "~/models/account/notification";
import { defineBackgroundCheck } from "~/notifications/event-check";
import { createNotifier } from "~/platform/notifier";
import { createRuntime } from "~/runtime/create-runtime";
import { seenEventsAtom } from "~/state/seen-events";
import { FakeNotifier } from "../../../dev/entry/fake-notifier";
import type { FakeRadarr } from "../../../dev/fake-servers/radarr/server";
import { prepareDevice, renderApp, renderColdStart, stack } from "../../../dev/testing/render-app";

jest.mock("expo-notifications", () => {
	const subscribe = () => ({ remove: () => undefined });
	const readPermission = async () => ({ granted: true, canAskAgain: true });
	return {
		AndroidImportance: { HIGH: 6 },
		setNotificationHandler: jest.fn(),
		setNotificationChannelAsync: jest.fn(),
		getPermissionsAsync: readPermission,
		requestPermissionsAsync: readPermission,
		scheduleNotificationAsync: jest.fn(),
		addNotificationResponseReceivedListener: subscribe,
		addPushTokenListener: subscribe,
		getLastNotificationResponse: jest.fn(),
		clearLastNotificationResponse: jest.fn(),
	};
});
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
	BackgroundTaskResult: { Success: 1, Failed: 2 },
	registerTaskAsync: jest.fn(),
	unregisterTaskAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

/** The app's own notifier, over the mocked Expo modules. */
const createNativeOverrides = () => ({ notifier: createNotifier() as FakeNotifier });

/** By label: the testing library does not know the role of Android's switch. */
async function turnSwitchOn(name: string) {
	fireEvent(await screen.findByLabelText(name), "valueChange", true);
}

/** Android's native switch names its value `on`. */
function isSwitchOn(name: string): boolean {
	const { value, on } = screen.getByLabelText(name).props;
	return value ?? on;
}

test("a grab notifies once from the background task, and not on its next run", async () => {
	const { runtime, dependencies, instanceIds } = await renderApp("/notifications", {
		fakes: ["radarr"],
		overrides: createNativeOverrides(),
	});
	await turnSwitchOn("Grabs");
	await waitFor(() => expect(runtime.store.get(seenEventsAtom)).toHaveProperty(instanceIds.radarr));
	screen.unmount();

	// The system launches the bundle again, without a view.
	defineBackgroundCheck(createRuntime(dependencies));
	const [taskName, runTask] = jest.mocked(TaskManager.defineTask).mock.calls[0] ?? [];
	const runBackgroundTask = runTask as () => Promise<number>;
	await stack
		.getService<FakeRadarr>("radarr")
		.addHistoryEvent({ event: "grabbed", title: "Low Tide" });

	expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
	expect(await runBackgroundTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
	expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls).toMatchObject([
		[{ content: { title: "Grabbed by Radarr", body: expect.stringContaining("Low Tide") } }],
	]);
	await runBackgroundTask();
	expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

describe("the notification that starts the app", () => {
	function setLaunchTap(data: NotificationTarget) {
		jest
			.mocked(Notifications.getLastNotificationResponse)
			.mockReturnValueOnce({ notification: { request: { content: { data } } } } as never);
	}

	test("opens its title", async () => {
		const { dependencies, instanceIds } = await prepareDevice({
			fakes: ["radarr"],
			overrides: createNativeOverrides(),
		});
		setLaunchTap({ event: "grab", instanceId: instanceIds.radarr, titleId: 1 });

		renderColdStart(dependencies);

		expect(await screen.findByRole("heading", { name: "Ocean of Glass" })).toBeOnTheScreen();
	});

	test("opens the Queue for a relayed grab without an instance", async () => {
		const { dependencies } = await prepareDevice({
			fakes: ["prowlarr"],
			overrides: createNativeOverrides(),
		});
		setLaunchTap({ event: "grab", instanceId: null });

		renderColdStart(dependencies);

		expect(await screen.findByRole("heading", { name: "Queue" })).toBeOnTheScreen();
	});
});

test("asks for the permission only when a switch is turned on", async () => {
	const { notifier } = (await renderApp("/notifications", { fakes: ["radarr"] })).dependencies;
	expect(await screen.findByText(/In-app checks are best-effort/)).toBeOnTheScreen();
	expect(notifier.promptCount).toBe(0);
	await turnSwitchOn("Health alerts");
	await waitFor(() => expect(notifier.promptCount).toBe(1));
});

test("turning the last switch off unschedules the background task", async () => {
	const { notifier } = (await renderApp("/notifications", { fakes: ["radarr"] })).dependencies;
	await turnSwitchOn("Grabs");
	await waitFor(() => expect(notifier.isTaskScheduled).toBe(true));
	fireEvent(screen.getByLabelText("Grabs"), "valueChange", false);
	await waitFor(() => expect(notifier.isTaskScheduled).toBe(false));
});

test("shows every change that is not saved yet", async () => {
	const notifier = new FakeNotifier();
	notifier.requestPermission = () => new Promise(() => undefined);
	await renderApp("/notifications", { fakes: ["radarr"], overrides: { notifier } });
	await turnSwitchOn("Grabs");
	await turnSwitchOn("Health alerts");
	await waitFor(() => expect(isSwitchOn("Health alerts")).toBe(true));
	expect(isSwitchOn("Grabs")).toBe(true);
});

test("a denied permission disables the switches and links to system settings", async () => {
	const notifier = Object.assign(new FakeNotifier(), { permission: "denied" });
	await renderApp("/notifications", { fakes: ["radarr"], overrides: { notifier } });
	fireEvent.press(await screen.findByRole("button", { name: "Open Settings" }));
	expect(notifier.openSettingsCount).toBe(1);
	for (const label of ["Grabs", "Completed downloads", "Health alerts"])
		expect(screen.getByLabelText(label)).toBeDisabled();
});

test("sends a test notification", async () => {
	const { notifier } = (await renderApp("/notifications", { fakes: ["radarr"] })).dependencies;
	fireEvent.press(await screen.findByRole("button", { name: "Send a test notification" }));
	await waitFor(() =>
		expect(notifier.notifications).toMatchObject([{ title: "Test notification" }]),
	);
});

test("a tap in the running app opens the instance of a health alert", async () => {
	const { dependencies, instanceIds } = await renderApp("/notifications", { fakes: ["radarr"] });
	await screen.findByLabelText("Grabs");
	act(() =>
		dependencies.notifier.tapNotification({ event: "health", instanceId: instanceIds.radarr }),
	);
	expect(await screen.findByRole("heading", { name: "Radarr" })).toBeOnTheScreen();
});

test("a tap closes the screen that covers the tabs", async () => {
	const { dependencies, instanceIds } = await renderApp("/about", { fakes: ["radarr"] });
	await screen.findByText("Cuestack supplies no media");
	act(() =>
		dependencies.notifier.tapNotification({ event: "health", instanceId: instanceIds.radarr }),
	);
	await screen.findByRole("heading", { name: "Radarr" });
	act(() => router.back());
	expect(await screen.findByText("Your stack")).toBeOnTheScreen();
	expect(router.canGoBack()).toBe(false);
});
