import {
	keepPreviousData,
	type UseMutationResult,
	type UseQueryResult,
	useMutation,
	useQuery,
} from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import type { Failure } from "~/models/failure";
import { useRuntime } from "~/runtime/app-runtime";
import { isConnectedAtom } from "~/state/instance-checks";
import { instancesAtom } from "~/state/instances";
import type { InstanceDraft } from "./instance-changes";
import { connectCandidates, findRestOfStack, type StackDiscovery } from "./stack-discovery";

/** Searches again when an instance is added, because its settings can name further services. */
export function useStackDiscovery(): UseQueryResult<StackDiscovery> {
	const runtime = useRuntime();
	const instanceIds = useAtomValue(instancesAtom).map(({ id }) => id);
	return useQuery({
		queryKey: ["stackDiscovery", instanceIds],
		queryFn: ({ signal }) => findRestOfStack(runtime, signal),
		enabled: useAtomValue(isConnectedAtom),
		placeholderData: keepPreviousData,
		staleTime: Number.POSITIVE_INFINITY,
		// The result holds other services' keys, so the cache drops it with the screen.
		gcTime: 0,
	});
}

export function useCandidateConnection(): UseMutationResult<
	Record<string, Failure>,
	Error,
	Record<string, InstanceDraft>
> {
	const runtime = useRuntime();
	return useMutation({ mutationFn: (drafts) => connectCandidates(runtime, drafts), gcTime: 0 });
}
