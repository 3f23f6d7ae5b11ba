import { queryOptions } from "@tanstack/react-query";
import { BackendError } from "~/api/backend/backend-error";
import { t } from "~/i18n";
import type { NotificationEvent, NotificationMode } from "~/models/account/notification";
import { getAccountQuery } from "~/queries/account/account";
import { callBackend } from "~/queries/account/backend";
import { getRelayQuery, saveRelayPreferences } from "~/queries/account/relay";
import type { AppRuntime } from "~/runtime/app-runtime";
import {
	activeModeAtom,
	enabledEventsAtom,
	hasEnabledEventsAtom,
	selectedModeAtom,
	setEnabledEvents,
} from "~/state/notifications";
import { activateCloudMode } from "./push-registration";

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
		health: t("notifications.event.health.title"),
	});
	runtime.queryClient.setQueryData(getPermissionQuery(runtime).queryKey, permission);
	return permission === "granted";
}

/** Changes nothing when the permission is refused, or in cloud mode when the server cannot be told. */
export async function setEventEnabled(
	runtime: AppRuntime,
	event: NotificationEvent,
	isEnabled: boolean,
): Promise<void> {
	const { store } = runtime;
	if (isEnabled && !(await requestPermission(runtime))) return;
	const events = { ...store.get(enabledEventsAtom), [event]: isEnabled };
	if (store.get(activeModeAtom) === "cloud") await saveRelayPreferences(runtime, events);
	setEnabledEvents(store, events);
}

/** On entering cloud mode, a device without any enabled event adopts the account's preferences. */
export async function selectMode(runtime: AppRuntime, mode: NotificationMode): Promise<void> {
	const { store, queryClient } = runtime;
	if (mode === "local") return store.set(selectedModeAtom, "local");
	if (!(await requestPermission(runtime))) return;
	const { isPro } = await queryClient.fetchQuery({ ...getAccountQuery(runtime), staleTime: 0 });
	if (!isPro) throw new BackendError("subscription_required");
	const { preferences } = store.get(hasEnabledEventsAtom)
		? await saveRelayPreferences(runtime, store.get(enabledEventsAtom))
		: await queryClient.fetchQuery(getRelayQuery(runtime));
	await activateCloudMode(runtime);
	setEnabledEvents(store, preferences);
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
