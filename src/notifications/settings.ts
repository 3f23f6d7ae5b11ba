import { queryOptions } from "@tanstack/react-query";
import { BackendError } from "~/api/backend/backend-error";
import { t } from "~/i18n";
import {
	type EnabledEvents,
	NOTIFICATION_EVENTS,
	type NotificationEvent,
	type NotificationMode,
} from "~/models/account/notification";
import { getAccountQuery } from "~/queries/account/account";
import { callBackend } from "~/queries/account/backend";
import { getRelayQuery, sendPreferenceChanges } from "~/queries/account/relay";
import type { AppRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import type { Store } from "~/state/dependencies";
import {
	activeModeAtom,
	enabledEventsAtom,
	hasEnabledEventsAtom,
	selectedModeAtom,
	setEnabledEvents,
} from "~/state/notifications";
import { unsentChangesAtom } from "~/state/relay";
import { removeSeenEvents } from "~/state/seen-events";
import { activateCloudMode, saveMutedInstances } from "./push-registration";

/** It is read again on every return to the app, which is how a change in system settings arrives. */
export function getPermissionQuery({ dependencies }: AppRuntime) {
	return queryOptions({
		queryKey: ["notifier", "permission"],
		queryFn: () => dependencies.notifier.getPermission(),
	});
}

/** Prompts if the user has not decided yet, and returns whether notifications are allowed. */
export async function requestPermission(runtime: AppRuntime): Promise<boolean> {
	const permission = await runtime.dependencies.notifier.requestPermission({
		grab: t("notifications.event.grab.title"),
		download: t("notifications.event.download.title"),
		attention: t("notifications.event.attention.title"),
		health: t("notifications.event.health.title"),
		requests: t("notifications.event.requests.title"),
	});
	runtime.queryClient.setQueryData(getPermissionQuery(runtime).queryKey, permission);
	return permission === "granted";
}

/** Whether the account's preferences include this device's choices, also after a lapse or a mode change. */
function sharesPreferences(store: Store): boolean {
	const hasChosenCloud = store.get(selectedModeAtom) === "cloud" && store.get(accountAtom) !== null;
	return hasChosenCloud || store.get(unsentChangesAtom) !== null;
}

/** Changes nothing when the permission is refused, or in cloud mode when the server cannot be told. */
export async function setEventEnabled(
	runtime: AppRuntime,
	event: NotificationEvent,
	isEnabled: boolean,
): Promise<void> {
	const { store } = runtime;
	if (isEnabled && !(await requestPermission(runtime))) return;
	const change = { [event]: { isEnabled, changedAt: Date.now() } };
	if (store.get(activeModeAtom) === "cloud") {
		await sendPreferenceChanges(runtime, change);
		return;
	}
	if (sharesPreferences(store))
		store.set(unsentChangesAtom, (unsent) => ({ ...unsent, ...change }));
	setEnabledEvents(store, { ...store.get(enabledEventsAtom), [event]: isEnabled });
}

/** The first device of an account sets its preferences. Every later one adopts them. */
async function joinAccountPreferences(runtime: AppRuntime): Promise<EnabledEvents> {
	const { store, queryClient } = runtime;
	const endpoint = await queryClient.fetchQuery({ ...getRelayQuery(runtime), staleTime: 0 });
	const isFirstDevice = Object.keys(endpoint.preferenceChangeTimes).length === 0;
	const events = store.get(hasEnabledEventsAtom)
		? store.get(enabledEventsAtom)
		: endpoint.preferences;
	const initialChanges = Object.fromEntries(
		NOTIFICATION_EVENTS.map((event) => [
			event,
			{ isEnabled: events[event], changedAt: Date.now() },
		]),
	);
	return (await sendPreferenceChanges(runtime, isFirstDevice ? initialChanges : {})).preferences;
}

export async function selectMode(runtime: AppRuntime, mode: NotificationMode): Promise<void> {
	const { store, queryClient } = runtime;
	if (mode === "local") {
		if (sharesPreferences(store)) store.set(unsentChangesAtom, (unsent) => unsent ?? {});
		store.set(selectedModeAtom, "local");
		return;
	}
	if (!(await requestPermission(runtime))) return;
	const { isPro } = await queryClient.fetchQuery({ ...getAccountQuery(runtime), staleTime: 0 });
	if (!isPro) throw new BackendError("subscription_required");
	const preferences = await joinAccountPreferences(runtime);
	await activateCloudMode(runtime);
	setEnabledEvents(store, preferences);
}

/** A muted instance loses its seen events, so unmuting it announces nothing that happened meanwhile. */
export async function setInstanceMuted(
	runtime: AppRuntime,
	instanceId: string,
	isMuted: boolean,
): Promise<void> {
	await saveMutedInstances(runtime, (mutedIds) => {
		const otherIds = mutedIds.filter((id) => id !== instanceId);
		return isMuted ? [...otherIds, instanceId] : otherIds;
	});
	if (isMuted) removeSeenEvents(runtime.store, instanceId);
}

/** In cloud mode it goes through the relay, to all of the account's devices. Returns whether it was sent. */
export async function sendTestNotification(runtime: AppRuntime): Promise<boolean> {
	if (!(await requestPermission(runtime))) return false;
	if (runtime.store.get(activeModeAtom) === "cloud") {
		await callBackend(runtime, (api) => api.POST("/relay/test"));
		return true;
	}
	await runtime.dependencies.notifier.showNotification({
		id: `test:${Date.now()}`,
		event: "download",
		title: t("notifications.test.title"),
		body: t("notifications.test.body"),
	});
	return true;
}
