import type { QueryKey } from "@tanstack/react-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createQueryKey, type ResourcePrefix } from "./query-keys";

/**
 * Marks the queries that start with `queryKey` as stale, and resolves when the visible ones have been
 * read again. A running read is discarded, because its response can predate the change.
 */
export async function invalidateQueryKey(
	{ queryClient }: AppRuntime,
	queryKey: QueryKey,
): Promise<void> {
	await queryClient.cancelQueries({ queryKey });
	await queryClient.invalidateQueries({ queryKey });
}

export function invalidateResource(
	runtime: AppRuntime,
	instanceId: string,
	...resource: ResourcePrefix
): Promise<void> {
	return invalidateQueryKey(runtime, createQueryKey(instanceId, ...resource));
}
