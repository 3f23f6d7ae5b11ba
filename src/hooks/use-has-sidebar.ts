import { useAtomValue } from "jotai";
import { useIsWindowWide } from "~/primitives/use-is-wide";
import { hasInstancesAtom } from "~/state/instances";

export function useHasSidebar(): boolean {
	const hasInstances = useAtomValue(hasInstancesAtom);
	return useIsWindowWide() && hasInstances;
}
