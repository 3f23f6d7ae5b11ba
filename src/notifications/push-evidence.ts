import { MINUTE_MS } from "~/models/duration";
import type { Instance } from "~/models/instances/instance";
import { callBackend } from "~/queries/account/backend";
import { fetchWebhook, supportsWebhooks } from "~/queries/account/webhooks";
import type { AppRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { activeModeAtom, hasPushTokenAtom } from "~/state/notifications";
import {
	browserReceiptsAtom,
	knownWebhooksAtom,
	type PushReceipt,
	pushEndedAtAtom,
} from "~/state/relay";
import { createEventId } from "./event-ids";
import type { InstanceEvent } from "./instance-event";

/** A service can send its webhook shortly before its API lists the event. */
const RECEIPT_MARGIN_MS = MINUTE_MS;
/** The server keeps no receipt for longer. */
const MAX_RECEIPT_AGE_SECONDS = 7 * 24 * 3600;
/** The server's limit for one request. */
const MAX_CLAIMED_EVENT_COUNT = 400;

export type PushEvidence = {
	/** The relay's id of each event that it can have pushed. */
	eventIds: Map<InstanceEvent, string>;
	receipts: PushReceipt[];
	/** The events whose push can arrive without a receipt: it was in progress, or the relay did not answer. */
	uncertainIds: string[];
};

const NO_PUSH_EVIDENCE: PushEvidence = { eventIds: new Map(), receipts: [], uncertainIds: [] };

/** Whether the relay can have notified this device at or after `since`. */
function wasPushActive({ store, dependencies }: AppRuntime, since: number): boolean {
	if (store.get(activeModeAtom) === "cloud") return true;
	if (!dependencies.notifier.push) return store.get(browserReceiptsAtom).length > 0;
	const endedAt = store.get(pushEndedAtAtom);
	return store.get(hasPushTokenAtom) || (endedAt > 0 && endedAt >= since);
}

/** Reads the instance's webhook once in cloud mode, so that a tap on its first push finds the instance. */
export async function readUnknownWebhook(runtime: AppRuntime, instance: Instance): Promise<void> {
	const { store } = runtime;
	const isUnknown = supportsWebhooks(instance) && !store.get(knownWebhooksAtom)[instance.id];
	if (isUnknown && store.get(activeModeAtom) === "cloud")
		await fetchWebhook(runtime, instance.id).catch(() => undefined);
}

/** Null when no webhook can have reported the events of `instance`. */
async function findSenderId(runtime: AppRuntime, instance: Instance): Promise<string | null> {
	const getKnownWebhooks = () => runtime.store.get(knownWebhooksAtom);
	// A download client's events have no scoped key, and any manager's webhook can report them.
	if (!supportsWebhooks(instance))
		return Object.values(getKnownWebhooks()).some(({ senderId }) => senderId !== null) ? "" : null;
	// Another device can have installed the webhook since the last read.
	if (!getKnownWebhooks()[instance.id]?.senderId)
		await fetchWebhook(runtime, instance.id).catch(() => undefined);
	return getKnownWebhooks()[instance.id]?.senderId ?? null;
}

/** The relay then pushes none of the other events of `eventIds` to this device. */
async function claimAtRelay(
	runtime: AppRuntime,
	eventIds: string[],
	since: number,
): Promise<Omit<PushEvidence, "eventIds">> {
	const body = {
		eventIds: [...new Set(eventIds)].slice(0, MAX_CLAIMED_EVENT_COUNT),
		maxAgeSeconds: Math.min(Math.max(0, Date.now() - since) / 1000, MAX_RECEIPT_AGE_SECONDS),
	};
	try {
		const claim = await callBackend(runtime, (api) => api.POST("/relay/claims", { body }));
		return { receipts: claim.receipts, uncertainIds: claim.cancelledEventIds };
	} catch {
		return { receipts: [], uncertainIds: eventIds };
	}
}

/** Finds out which of `events` the relay has pushed. They occurred after `previousReadTime`. */
export async function loadPushEvidence(
	runtime: AppRuntime,
	instance: Instance,
	events: InstanceEvent[],
	previousReadTime: number,
): Promise<PushEvidence> {
	const { store, dependencies } = runtime;
	const since = previousReadTime - RECEIPT_MARGIN_MS;
	const accountUid = store.get(accountAtom)?.uid;
	if (!accountUid || !events.some(({ relayKey }) => relayKey) || !wasPushActive(runtime, since))
		return NO_PUSH_EVIDENCE;
	const senderId = await findSenderId(runtime, instance);
	if (senderId === null) return NO_PUSH_EVIDENCE;

	const eventIds = new Map<InstanceEvent, string>();
	for (const event of events) {
		if (!event.relayKey) continue;
		const { values, isScoped } = event.relayKey;
		eventIds.set(event, createEventId(accountUid, isScoped ? [senderId, ...values] : values));
	}
	if (dependencies.notifier.push)
		return { eventIds, ...(await claimAtRelay(runtime, [...eventIds.values()], since)) };
	const receipts = store
		.get(browserReceiptsAtom)
		.filter(({ pushedAt }) => Date.parse(pushedAt) >= since);
	return { eventIds, receipts, uncertainIds: [] };
}
