import { atom } from "jotai";
import { array, boolean, object, string } from "yup";
import type { EnabledEvents, NotificationMode } from "~/models/account/notification";
import { accountAtom } from "./account";
import type { Store } from "./dependencies";
import { hasInstancesAtom } from "./instances";
import { keepSeenSources, listRequiredSources } from "./seen-events";
import { createStoredAtom } from "./stored-atom";

/** In cloud mode, a copy of the account's preferences. */
export const enabledEventsAtom = createStoredAtom<EnabledEvents>({
	key: "notificationEvents",
	schema: object({
		grab: boolean().required(),
		download: boolean().required(),
		attention: boolean().required(),
		health: boolean().required(),
		requests: boolean().required(),
	}),
	defaultValue: { grab: false, download: false, attention: false, health: false, requests: false },
	// In release 1 the health switch also covered failed downloads.
	migrate: (events: Partial<EnabledEvents>) => ({
		attention: events.health ?? false,
		requests: false,
		...events,
	}),
	inventoryId: "preferences",
	isCopied: false,
});

export const hasEnabledEventsAtom = atom((get) =>
	Object.values(get(enabledEventsAtom)).includes(true),
);

/**
 * Also removes the seen events of each source that `events` no longer needs, so that enabling the
 * source again notifies of no earlier event.
 */
export function setEnabledEvents(store: Store, events: EnabledEvents): void {
	store.set(enabledEventsAtom, events);
	keepSeenSources(store, listRequiredSources(events));
}

/** The instances whose events this device does not show. */
export const mutedInstanceIdsAtom = createStoredAtom<string[]>({
	key: "mutedInstanceIds",
	schema: array(string().required()),
	defaultValue: [],
	inventoryId: "preferences",
	isCopied: false,
});

export function removeMutedInstance(store: Store, instanceId: string): void {
	const mutedIds = store.get(mutedInstanceIdsAtom);
	if (mutedIds.includes(instanceId))
		store.set(
			mutedInstanceIdsAtom,
			mutedIds.filter((id) => id !== instanceId),
		);
}

/** Whether the account has or had Pro, so that instances can have its webhook. */
export const hasSubscribedAtom = atom((get) => {
	const account = get(accountAtom);
	return Boolean(account?.isPro || account?.proExpiresAt);
});

/**
 * The mode that the user selected. It is kept when the subscription expires, so that cloud push
 * resumes after a renewal.
 */
export const selectedModeAtom = createStoredAtom<NotificationMode>({
	key: "notificationMode",
	schema: string().oneOf(["local", "cloud"]),
	defaultValue: "local",
	inventoryId: "preferences",
	isCopied: false,
});

export const activeModeAtom = atom(
	(get): NotificationMode =>
		get(accountAtom)?.isPro && get(hasInstancesAtom) ? get(selectedModeAtom) : "local",
);

/** Whether the server may hold a push token of this device. */
export const hasPushTokenAtom = createStoredAtom<boolean>({
	key: "hasPushToken",
	schema: boolean(),
	defaultValue: false,
	inventoryId: "preferences",
	isCopied: false,
});

/** The ISO 8601 instant at which the account's subscription ended. Null unless it has lapsed. */
export const lapsedAtAtom = atom((get) => {
	const account = get(accountAtom);
	return account && !account.isPro ? account.proExpiresAt : null;
});

/** The `lapsedAt` of the lapse notice that the user dismissed. */
export const dismissedLapseAtom = createStoredAtom<string | null>({
	key: "dismissedLapse",
	schema: string().nullable(),
	defaultValue: null,
	inventoryId: "preferences",
	isCopied: false,
});
