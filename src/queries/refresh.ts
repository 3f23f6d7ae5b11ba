import type { QueryKey } from "@tanstack/react-query";
import type { Instance } from "~/models/instances/instance";
import type { AppRuntime } from "~/runtime/app-runtime";
import { recheckInstance } from "./instances/status-check";
import { createQueryKey, parseQueryKey } from "./query-keys";

/** The user's Refresh of one instance query. It sends a new request, because a running one can be hanging. */
export async function refreshQuery(runtime: AppRuntime, queryKey: QueryKey): Promise<void> {
	const { queryClient, clients, pendingChecks } = runtime;
	const { instanceId } = parseQueryKey(queryKey);
	const filters = { queryKey, exact: true };
	if (pendingChecks.has(instanceId)) recheckInstance(runtime, instanceId);
	if (queryClient.isFetching(filters) > 0) {
		// A client shares its running login and list request with later calls.
		clients.removeClient(instanceId);
		await queryClient.cancelQueries(filters);
	}
	await queryClient.refetchQueries(filters);
}

/** Checks each instance, and reads what the visible screen shows of it again. */
export async function refreshInstances(runtime: AppRuntime, instances: Instance[]): Promise<void> {
	const queryCache = runtime.queryClient.getQueryCache();
	const refreshes = instances
		.flatMap(({ id }) => queryCache.findAll({ queryKey: createQueryKey(id), type: "active" }))
		.map(({ queryKey }) => ({ queryKey, ...parseQueryKey(queryKey) }))
		.filter(({ resourceName }) => resourceName !== "image")
		.map(({ queryKey, resourceName }) => ({ resourceName, done: refreshQuery(runtime, queryKey) }));
	await Promise.all([
		...instances.map(({ id }) => recheckInstance(runtime, id)),
		// A library can take minutes, so the refresh indicator does not wait for it.
		...refreshes.filter(({ resourceName }) => resourceName !== "titles").map(({ done }) => done),
	]);
}
