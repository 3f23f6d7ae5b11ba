import type { Instance } from "~/models/instances/instance";
import { useEnabledInstances } from "~/state/instances";

/** Undefined when the id of a route is not that of an enabled download client. */
export function useClientInstance(instanceId: string): Instance | undefined {
	return useEnabledInstances("downloads").find(({ id }) => id === instanceId);
}
