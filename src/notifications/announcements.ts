import { findAnnouncer, recordAnnouncement } from "~/state/announced-events";
import type { Store } from "~/state/dependencies";
import type { InstanceEvent } from "./instance-event";
import type { PushEvidence } from "./push-evidence";

/** An event that this device shows itself. */
export type Announcement = InstanceEvent & {
	/** The id that a push of the same event has, so that the two replace each other. */
	notificationId?: string;
	/** A push of the event may be displayed already, and a summary would not replace it. */
	mayBePushed: boolean;
};

export function getEventIdKey(eventId: string): string {
	return `event:${eventId}`;
}

/** The key of a receipt for `eventId` that no earlier event has used, if there is one. */
function findUnusedReceiptKey(
	store: Store,
	{ receipts }: PushEvidence,
	eventId: string | undefined,
): string | undefined {
	return receipts
		.filter((receipt) => receipt.eventId === eventId)
		.map(({ pushedAt }) => `receipt:${eventId}:${pushedAt}`)
		.find((key) => findAnnouncer(store, key) === null);
}

/**
 * Records `event` as announced, and returns null if another source or a push has announced it already.
 * `origin` identifies the instance and the source that report it.
 */
export function claimAnnouncement(
	store: Store,
	event: InstanceEvent,
	origin: string,
	evidence: PushEvidence,
): Announcement | null {
	const { sharedKeys = [], relayKey } = event;
	const announcers = sharedKeys.map((key) => findAnnouncer(store, key));
	if (announcers.some((announcer) => announcer !== null && announcer !== origin)) return null;

	const eventId = evidence.eventIds.get(event);
	const receiptKey = findUnusedReceiptKey(store, evidence, eventId);
	if (receiptKey) {
		recordAnnouncement(store, [...sharedKeys, receiptKey], origin);
		return null;
	}
	const notificationId = relayKey?.isCounted ? undefined : eventId;
	const idKeys = notificationId ? [getEventIdKey(notificationId)] : [];
	recordAnnouncement(store, [...sharedKeys, ...idKeys], origin);
	const mayBePushed = evidence.uncertainIds.includes(notificationId ?? "");
	return { ...event, notificationId, mayBePushed };
}
