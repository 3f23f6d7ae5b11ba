import { queryOptions } from "@tanstack/react-query";
import type { BackendSchemas } from "~/api/backend/client";
import { NOTIFICATION_EVENTS } from "~/models/account/notification";
import { DAY_MS } from "~/models/duration";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { Store } from "~/state/dependencies";
import { activeModeAtom, setEnabledEvents } from "~/state/notifications";
import { type PreferenceChanges, unsentChangesAtom } from "~/state/relay";
import { callBackend, createAccountKey } from "./backend";

export type RelayEndpoint = BackendSchemas["EndpointResponse"];

const RELAY_STALE_TIME_MS = 10_000;
/** The server's limit. */
const MAX_CHANGE_AGE_MS = 3650 * DAY_MS;

/** In cloud mode the device's switches are a copy of the account's, except for its unsent changes. */
function copyPreferences(store: Store, { preferences }: RelayEndpoint): void {
	if (store.get(activeModeAtom) !== "cloud") return;
	const unsentChanges = store.get(unsentChangesAtom);
	const events = { ...preferences };
	for (const event of NOTIFICATION_EVENTS)
		events[event] = unsentChanges?.[event]?.isEnabled ?? preferences[event];
	setEnabledEvents(store, events);
}

/** It also updates the device's switches. It holds a secret, so it is never persisted. */
export function getRelayQuery(runtime: AppRuntime) {
	return queryOptions({
		queryKey: createAccountKey("relay"),
		queryFn: async ({ signal }): Promise<RelayEndpoint> => {
			const endpoint = await callBackend(runtime, (api) => api.GET("/relay", { signal }));
			copyPreferences(runtime.store, endpoint);
			return endpoint;
		},
		staleTime: RELAY_STALE_TIME_MS,
	});
}

/** Cancels the running read, whose response can predate the write that returned `endpoint`. */
async function cacheEndpoint(runtime: AppRuntime, endpoint: RelayEndpoint): Promise<RelayEndpoint> {
	const { queryKey } = getRelayQuery(runtime);
	await runtime.queryClient.cancelQueries({ queryKey });
	runtime.queryClient.setQueryData(queryKey, endpoint);
	copyPreferences(runtime.store, endpoint);
	return endpoint;
}

/** Sends `newChanges` with the unsent ones. The server keeps the latest change of each preference. */
export async function sendPreferenceChanges(
	runtime: AppRuntime,
	newChanges: PreferenceChanges,
): Promise<RelayEndpoint> {
	const { store } = runtime;
	const allChanges = { ...store.get(unsentChangesAtom), ...newChanges };
	const changes = NOTIFICATION_EVENTS.flatMap((name) => {
		const change = allChanges[name];
		if (!change) return [];
		const ageMs = Math.min(Math.max(0, Date.now() - change.changedAt), MAX_CHANGE_AGE_MS);
		return { name, isEnabled: change.isEnabled, ageSeconds: ageMs / 1000 };
	});
	const endpoint = await callBackend(runtime, (api) =>
		api.POST("/relay/preferences/changes", { body: { changes } }),
	);
	store.set(unsentChangesAtom, {});
	return cacheEndpoint(runtime, endpoint);
}

export async function sendUnsentChanges(runtime: AppRuntime): Promise<void> {
	const hasChanges = Object.keys(runtime.store.get(unsentChangesAtom) ?? {}).length > 0;
	if (hasChanges) await sendPreferenceChanges(runtime, {});
}

export async function rotateWebhookSecret(runtime: AppRuntime): Promise<RelayEndpoint> {
	const endpoint = await callBackend(runtime, (api) => api.POST("/relay/rotate-secret"));
	return cacheEndpoint(runtime, endpoint);
}
