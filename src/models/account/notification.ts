export const NOTIFICATION_EVENTS = ["grab", "download", "health"] as const;

export type NotificationEvent = (typeof NOTIFICATION_EVENTS)[number];

export type EnabledEvents = Record<NotificationEvent, boolean>;

export type NotificationMode = "local" | "cloud";

/** What a notification is about. A relayed one has neither `titleId` nor `downloadId`. */
export type NotificationTarget = {
	event: NotificationEvent;
	/** The id of a relayed event can be that of another device's instance. */
	instanceId?: string | null;
	titleId?: number;
	downloadId?: string;
};

export type AppNotification = NotificationTarget & {
	/** A notification replaces a displayed one with the same id. */
	id: string;
	title: string;
	body: string;
};

/** Reads the data of a tapped notification. Null when it names no known event. */
export function readNotificationTarget(data: unknown): NotificationTarget | null {
	const fields: Record<string, unknown> = typeof data === "object" ? { ...data } : {};
	const event = NOTIFICATION_EVENTS.find((name) => name === fields.event);
	if (!event) return null;
	return {
		event,
		instanceId: typeof fields.instanceId === "string" ? fields.instanceId : null,
		titleId: typeof fields.titleId === "number" ? fields.titleId : undefined,
		downloadId: typeof fields.downloadId === "string" ? fields.downloadId : undefined,
	};
}
