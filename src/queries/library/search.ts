import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import type { LookupResult } from "~/models/library/lookup";
import type { Release } from "~/models/library/release";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import { type AppRuntime, useRuntime } from "~/runtime/app-runtime";

export function getLookupQuery(
	runtime: AppRuntime,
	instanceId: string,
	term: string,
): InstanceQuery<LookupResult[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["lookup", term],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).lookupTitles(term, signal),
		// A title can be deleted on another screen, which changes its "In library" mark.
		staleTime: 0,
	});
}

/** Each search uses up indexer quota, so it is never repeated without the user asking. */
export function getIndexerSearchQuery(
	runtime: AppRuntime,
	instanceId: string,
	term: string,
): InstanceQuery<Release[]> {
	const query = createInstanceQuery(runtime, {
		instanceId,
		key: ["indexerSearch", term],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "indexers")).searchReleases(term, signal),
	});
	return { ...query, enabled: false };
}

export function useSendRelease(onSent: () => void): UseMutationResult<void, Error, Release> {
	const runtime = useRuntime();
	return useMutation({
		mutationFn: async (release) =>
			(await getClient(runtime, release.instanceId, "indexers")).sendRelease(release),
		onSuccess: onSent,
	});
}
