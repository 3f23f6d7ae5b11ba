import { useAtomValue } from "jotai";
import { hasInstancesAtom } from "~/state/instances";
import { useIsWide } from "./use-is-wide";

export function useHasSidebar(): boolean {
	const hasInstances = useAtomValue(hasInstancesAtom);
	return useIsWide() && hasInstances;
}
