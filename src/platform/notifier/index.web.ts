import type { NotificationPermission, Notifier } from "./types";

/** Mobile browsers show notifications only through a service worker. */
const WORKER_PATH = "/notification-worker.js";

const UNSUPPORTED_NOTIFIER: Notifier = {
	getPermission: async () => "unsupported",
	requestPermission: async () => "unsupported",
	showNotification: async () => undefined,
	dismissNotifications: async () => undefined,
	watchTaps: () => () => undefined,
};

function toPermission(permission: globalThis.NotificationPermission): NotificationPermission {
	return permission === "default" ? "undetermined" : permission;
}

/**
 * Listens at once and keeps the taps for `watchTaps`: a browser delivers the worker's message when the
 * document has loaded, which is before the first screen.
 */
function createTapWatcher(serviceWorker: ServiceWorkerContainer): Notifier["watchTaps"] {
	const pendingTaps: unknown[] = [];
	const keepTap = (data: unknown): void => void pendingTaps.push(data);
	let handleTap = keepTap;
	serviceWorker.addEventListener("message", ({ data }) => handleTap(data));
	serviceWorker.startMessages();
	return (listener) => {
		handleTap = listener;
		for (const data of pendingTaps.splice(0)) listener(data);
		return () => {
			handleTap = keepTap;
		};
	};
}

export function createNotifier(): Notifier {
	// `serviceWorker` and `Notification` are absent outside a secure context, and in Safari on iOS
	// outside a Home Screen app.
	if (!("serviceWorker" in navigator && "Notification" in window)) return UNSUPPORTED_NOTIFIER;
	const { serviceWorker } = navigator;
	return {
		getPermission: async () => toPermission(Notification.permission),
		requestPermission: async () => toPermission(await Notification.requestPermission()),
		async showNotification({ id, title, body, ...target }) {
			await serviceWorker.register(WORKER_PATH);
			const registration = await serviceWorker.ready;
			const options = { body, tag: id, icon: "/icon-192.png", data: target };
			await registration.showNotification(title, options);
		},
		async dismissNotifications() {
			const registration = await serviceWorker.getRegistration();
			for (const notification of (await registration?.getNotifications()) ?? [])
				notification.close();
		},
		watchTaps: createTapWatcher(serviceWorker),
	};
}
