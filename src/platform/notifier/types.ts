import type { AppNotification, NotificationEvent } from "~/models/account/notification";

/** `undetermined`: the app may still ask. `denied`: only the system's settings can change it. */
export type NotificationPermission = "granted" | "undetermined" | "denied" | "unsupported";

export type PushToken = {
	token: string;
	transport: "apns" | "fcm";
	environment: "production" | "sandbox";
};

export type PushTokenSource = {
	/** Registers the device with APNs or FCM. Rejects when that service is unavailable. */
	getToken(): Promise<PushToken>;
	/** Invalidates the token, so that nothing sent to it arrives. */
	removeToken(): Promise<void>;
	/** Calls `listener` when the system replaces the token, and returns the function that stops it. */
	watchToken(listener: () => void): () => void;
};

export type BackgroundScheduler = {
	/** Call it while the bundle loads: a background launch mounts no view. */
	defineTask(task: () => Promise<void>): void;
	setScheduled(isScheduled: boolean): Promise<void>;
};

/** The device's notifications. A browser has none of the optional members. */
export type Notifier = {
	getPermission(): Promise<NotificationPermission>;
	/** Prompts only while the permission is undetermined. Android lists `channelNames` in its settings. */
	requestPermission(
		channelNames: Record<NotificationEvent, string>,
	): Promise<NotificationPermission>;
	showNotification(notification: AppNotification): Promise<void>;
	/** Removes the notifications that the system still displays. */
	dismissNotifications(): Promise<void>;
	/**
	 * Calls `listener` with the data of each tapped notification, first of the one that launched the
	 * app, and returns the function that stops it.
	 */
	watchTaps(listener: (data: unknown) => void): () => void;
	openSettings?(): Promise<void>;
	push?: PushTokenSource;
	background?: BackgroundScheduler;
};
