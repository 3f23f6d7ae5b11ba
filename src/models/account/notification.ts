export const NOTIFICATION_EVENTS = ["grab", "download", "attention", "health", "requests"] as const;

export type NotificationEvent = (typeof NOTIFICATION_EVENTS)[number];

export type EnabledEvents = Record<NotificationEvent, boolean>;

export type NotificationMode = "local" | "cloud";

/** What a tap on a notification opens. */
export type NotificationTarget = {
	event: NotificationEvent;
	/** In a relayed notification this is the webhook's sender id, which another device may have chosen. */
	instanceId?: string | null;
	titleId?: number;
	episodeId?: number;
	/** The id in the download client, or the manager's spelling of it when the instance is a manager. */
	downloadId?: string;
	/** The id of a relayed notification. It identifies a download, whose own id the relay never stores. */
	relayEventId?: string;
	requestId?: number;
	issueId?: number;
};

export type AppNotification = NotificationTarget & {
	/** A notification replaces a displayed one with the same id. */
	id: string;
	title: string;
	body: string;
};

const toNumber = (value: unknown) => (typeof value === "number" ? value : undefined);
const toText = (value: unknown) => (typeof value === "string" ? value : undefined);

/** Reads the data of a local or a relayed notification. Null when it names no known event. */
export function readNotificationTarget(data: unknown): NotificationTarget | null {
	const fields: Record<string, unknown> = typeof data === "object" ? { ...data } : {};
	const event = NOTIFICATION_EVENTS.find((name) => name === fields.event);
	if (!event) return null;
	const isRelayed = "needsAttention" in fields;
	return {
		event: fields.needsAttention === true ? "attention" : event,
		instanceId: toText(fields.instanceId) ?? null,
		titleId: toNumber(fields.titleId),
		episodeId: toNumber(fields.episodeId),
		downloadId: toText(fields.downloadId),
		relayEventId: toText(isRelayed ? fields.id : fields.relayEventId),
		requestId: toNumber(fields.requestId),
		issueId: toNumber(fields.issueId),
	};
}
