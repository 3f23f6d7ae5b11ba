import { screen, waitFor } from "@testing-library/react-native";
import { type EventSource, readTimesAtom } from "~/state/seen-events";
import { relaunchApp, type TestDevice } from "./render-app";

export function listShownTitles({ dependencies }: TestDevice): string[] {
	return dependencies.notifier.notifications.map(({ title }) => title);
}

/** Events that precede the first read of `source` are recorded without a notification. */
export function waitForEventSourceRead(
	{ runtime }: TestDevice,
	source: EventSource,
): Promise<void> {
	return waitFor(() =>
		expect(Object.values(runtime.store.get(readTimesAtom)).flatMap(Object.keys)).toContain(source),
	);
}

/** Runs `changeServices` while the app is closed, then opens it on the Notifications screen. */
export async function reopenAfter(
	device: TestDevice,
	changeServices: () => unknown,
): Promise<void> {
	screen.unmount();
	await changeServices();
	await relaunchApp(device, "/notifications");
}
