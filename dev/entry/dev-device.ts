import { Platform } from "react-native";
import type { AppDependencies } from "~/platform/dependencies";
import { showToast } from "~/primitives/toast";
import { FakeBilling } from "../fakeBilling";
import { FakeNotifier } from "./fake-notifier";

declare global {
	/** Lets the developer menu and Playwright set the fakes' state. */
	var cuestackDevice: { billing: FakeBilling; notifier: FakeNotifier };
}

/**
 * Replaces the app store on every platform. In a browser it also replaces the notifier with one
 * that shows toasts.
 */
export function createDeviceOverrides(stackUrl: string): Partial<AppDependencies> {
	const billing = new FakeBilling(`${stackUrl}/store`, fetch);
	billing.store = Platform.OS === "android" ? "google" : "apple";
	const notifier = new FakeNotifier();
	notifier.permission = "granted";
	notifier.onNotification = ({ title, body }) =>
		showToast({ tone: "neutral", title, message: body });
	globalThis.cuestackDevice = { billing, notifier };
	return Platform.OS === "web" ? { billing, notifier } : { billing };
}
