import { queryOptions } from "@tanstack/react-query";
import type { BackendSchemas } from "~/api/backend/client";
import type { EnabledEvents } from "~/models/account/notification";
import type { AppRuntime } from "~/runtime/app-runtime";
import { activeModeAtom, setEnabledEvents } from "~/state/notifications";
import { ACCOUNT_QUERY_ROOT, callBackend } from "./backend";

type RelayEndpoint = BackendSchemas["EndpointResponse"];

const RELAY_STALE_TIME_MS = 10_000;

/** In cloud mode it also copies the account's preferences to the device. It holds a secret, so it is never persisted. */
export function getRelayQuery(runtime: AppRuntime) {
	return queryOptions({
		queryKey: [ACCOUNT_QUERY_ROOT, "relay"],
		queryFn: async ({ signal }): Promise<RelayEndpoint> => {
			const endpoint = await callBackend(runtime, (api) => api.GET("/relay", { signal }));
			if (runtime.store.get(activeModeAtom) === "cloud")
				setEnabledEvents(runtime.store, endpoint.preferences);
			return endpoint;
		},
		staleTime: RELAY_STALE_TIME_MS,
	});
}

/** A read that started before the write would bring the previous values back. */
async function cacheEndpoint(runtime: AppRuntime, endpoint: RelayEndpoint): Promise<RelayEndpoint> {
	const { queryKey } = getRelayQuery(runtime);
	await runtime.queryClient.cancelQueries({ queryKey });
	runtime.queryClient.setQueryData(queryKey, endpoint);
	return endpoint;
}

export async function saveRelayPreferences(
	runtime: AppRuntime,
	preferences: EnabledEvents,
): Promise<RelayEndpoint> {
	const endpoint = await callBackend(runtime, (api) =>
		api.PUT("/relay/preferences", { body: preferences }),
	);
	return cacheEndpoint(runtime, endpoint);
}

export async function rotateWebhookSecret(runtime: AppRuntime): Promise<RelayEndpoint> {
	const endpoint = await callBackend(runtime, (api) => api.POST("/relay/rotate-secret"));
	return cacheEndpoint(runtime, endpoint);
}
