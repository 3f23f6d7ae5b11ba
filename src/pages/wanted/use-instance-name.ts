import { useEnabledInstances } from "~/state/instances";

/** The instance's name, or null when no other enabled instance has its type: the title then implies it. */
export function useAmbiguousInstanceName(instanceId: string): string | null {
	const managers = useEnabledInstances("library");
	const instance = managers.find(({ id }) => id === instanceId);
	const isAmbiguous = managers.some((other) => other !== instance && other.type === instance?.type);
	return instance && isAmbiguous ? instance.name : null;
}
