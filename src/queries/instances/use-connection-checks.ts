import { type UseMutationResult, useMutation } from "@tanstack/react-query";
import {
	type AddressCorrection,
	findPastedPage,
	type TestResult,
} from "~/api/connection/connection-test";
import { useRuntime } from "~/runtime/app-runtime";
import type { InstanceDraft } from "./instance-changes";
import { retryInstance, testInstance } from "./status-check";

/** The variables of these mutations hold secrets, so the cache drops them with the screen. */
const SECRET_MUTATION_OPTIONS = { gcTime: 0, meta: { showsOwnError: true } };

/** The form's Test. `instanceId` is undefined for an instance that is not saved yet. */
export function useConnectionTest(
	instanceId?: string,
): UseMutationResult<TestResult, Error, InstanceDraft> {
	const runtime = useRuntime();
	return useMutation({
		...SECRET_MUTATION_OPTIONS,
		mutationFn: ({ settings, secrets }) => testInstance(runtime, instanceId, settings, secrets),
	});
}

/** Looks for the address of a page among those addresses of a draft that are not in `savedAddresses`. */
export function usePastedPageSearch(
	savedAddresses: (string | null)[],
): UseMutationResult<AddressCorrection | null, Error, InstanceDraft> {
	const { transport } = useRuntime().dependencies;
	return useMutation({
		...SECRET_MUTATION_OPTIONS,
		mutationFn: ({ settings }) => {
			const newAddresses = [settings.baseUrl, settings.fallbackUrl].filter(
				(address): address is string => address !== null && !savedAddresses.includes(address),
			);
			return findPastedPage(newAddresses, settings, transport);
		},
	});
}

export function useInstanceRetry(instanceIds: string[]): { retry(): void; isRetrying: boolean } {
	const runtime = useRuntime();
	const { mutate, isPending } = useMutation({
		mutationFn: () => Promise.all(instanceIds.map((id) => retryInstance(runtime, id))),
	});
	return { retry: () => mutate(), isRetrying: isPending };
}
