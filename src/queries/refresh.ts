import type { QueryKey } from "@tanstack/react-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { recheckInstance } from "./instances/status-check";
import { parseQueryKey } from "./query-keys";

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
