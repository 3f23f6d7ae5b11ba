import { array, boolean, number, object, string } from "yup";
import type { NotificationEvent } from "~/models/account/notification";
import type { Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

type KnownWebhook = {
	/**
	 * The `instance` parameter of the webhook's URL, by which the relay identifies the sender. It is ""
	 * for a URL without one, and null when the instance has never had a webhook.
	 */
	senderId: string | null;
	isPresent: boolean;
	/** The webhook was removed because the instance was disabled. A read that finds it again clears this. */
	isSuspended?: boolean;
};

/** The result of the last read of each instance's webhook, by instance id. */
export const knownWebhooksAtom = createStoredAtom<Record<string, KnownWebhook>>({
	key: "knownWebhooks",
	schema: createRecordSchema(
		object({
			senderId: string().defined().nullable(),
			isPresent: boolean().required(),
			isSuspended: boolean(),
		}),
	),
	defaultValue: {},
	inventoryId: "seen_events",
	isCopied: false,
	isRecoverable: true,
});

/** A removed webhook keeps its sender id, because its earlier pushes have receipts under that id. */
export function recordWebhook(store: Store, instanceId: string, senderId: string | null): void {
	const known = store.get(knownWebhooksAtom)[instanceId];
	const webhook = { senderId: senderId ?? known?.senderId ?? null, isPresent: senderId !== null };
	if (known?.senderId === webhook.senderId && known.isPresent === webhook.isPresent) return;
	store.set(knownWebhooksAtom, (webhooks) => ({ ...webhooks, [instanceId]: webhook }));
}

export function markWebhookSuspended(store: Store, instanceId: string): void {
	const known = store.get(knownWebhooksAtom)[instanceId];
	if (!known) return;
	store.set(knownWebhooksAtom, (webhooks) => ({
		...webhooks,
		[instanceId]: { ...known, isSuspended: true },
	}));
}

export function removeKnownWebhook(store: Store, instanceId: string): void {
	const { [instanceId]: removed, ...remaining } = store.get(knownWebhooksAtom);
	if (removed) store.set(knownWebhooksAtom, remaining);
}

/** `changedAt` is in milliseconds since the epoch. */
export type PreferenceChanges = Partial<
	Record<NotificationEvent, { isEnabled: boolean; changedAt: number }>
>;

/**
 * The switches that were changed while cloud push was inactive, which the account has not received.
 * Null until this device has used the account's preferences.
 */
export const unsentChangesAtom = createStoredAtom<PreferenceChanges | null>({
	key: "unsentPreferenceChanges",
	schema: object().nullable(),
	defaultValue: null,
	inventoryId: "preferences",
	isCopied: false,
	isRecoverable: true,
});

/** When the push token was last removed, in milliseconds since the epoch. */
export const pushEndedAtAtom = createStoredAtom<number>({
	key: "pushEndedAt",
	schema: number(),
	defaultValue: 0,
	inventoryId: "seen_events",
	isCopied: false,
	isRecoverable: true,
});

/** The evidence that the relay notified this device of an event. `pushedAt` is an ISO 8601 instant. */
export type PushReceipt = { eventId: string; pushedAt: string };

/** The relayed events that a browser has shown, newest first. A phone's receipts are on the server. */
export const browserReceiptsAtom = createStoredAtom<PushReceipt[]>({
	key: "browserReceipts",
	schema: array(object({ eventId: string().required(), pushedAt: string().required() })),
	defaultValue: [],
	inventoryId: "seen_events",
	isCopied: false,
	isRecoverable: true,
});

/** Removes the values that belong to the account, when its session ends. */
export function removeRelayState(store: Store): void {
	store.set(knownWebhooksAtom, {});
	store.set(browserReceiptsAtom, []);
	store.set(unsentChangesAtom, null);
}
