import { useLocalSearchParams } from "expo-router";
import type { Instance } from "~/models/instances/instance";
import { useEnabledInstances } from "~/state/instances";

/** Reads an id from a route parameter. Null for anything but digits. */
export function parseRouteId(parameter: string | undefined): number | null {
	return parameter !== undefined && /^\d{1,15}$/.test(parameter) ? Number(parameter) : null;
}

/** The title that the route's `instanceId` and `titleId` name. Null without such an enabled manager. */
export function useTitleRoute(): { instance: Instance; remoteId: number } | null {
	const { instanceId, titleId } = useLocalSearchParams<{ instanceId: string; titleId: string }>();
	const instance = useEnabledInstances("library").find(({ id }) => id === instanceId);
	const remoteId = parseRouteId(titleId);
	return instance && remoteId !== null ? { instance, remoteId } : null;
}
