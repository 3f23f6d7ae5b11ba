import { useLocalSearchParams } from "expo-router";
import { API_PREFIXES } from "~/api/servarr/api";
import type { Instance } from "~/models/instances/instance";
import { useEnabledInstances } from "~/state/instances";

/** Whether the instance's client has `upkeep`, which is known before that client exists. */
export function hasUpkeep({ type }: Instance): boolean {
	return Object.hasOwn(API_PREFIXES, type);
}

/** The enabled instance with upkeep that the route parameter `instanceId` names. */
export function useUpkeepInstance(): Instance | undefined {
	const { instanceId } = useLocalSearchParams<{ instanceId: string }>();
	return useEnabledInstances().find(
		(instance) => instance.id === instanceId && hasUpkeep(instance),
	);
}
