import { useAtomValue } from "jotai";
import { SERVICES } from "~/api/registry";
import { filterEnabled, instancesAtom } from "~/state/instances";

/**
 * The instance's name, as a label for its rows in a merged list. Null when no other instance has
 * the same capability.
 */
export function useInstanceLabel(instanceId: string): string | null {
	const instances = useAtomValue(instancesAtom);
	const instance = instances.find(({ id }) => id === instanceId);
	if (!instance) return null;
	const { capability } = SERVICES[instance.type];
	return filterEnabled(instances, capability).length > 1 ? instance.name : null;
}
