import { MINUTE_MS } from "~/models/duration";
import type { Store } from "~/state/dependencies";
import { findInstance } from "~/state/instances";
import { claimEvents, listSeenEvents } from "~/state/seen-events";
import type { InstanceEvent } from "./instance-event";

/** A healthy torrent is also reported as stalled for a short time, such as before its first peer. */
export const MIN_STALL_DURATION_MS = 10 * MINUTE_MS;

/** Records when each stall began, and removes the events of those younger than the minimum duration. */
export function removeRecentStalls(
	store: Store,
	instanceId: string,
	events: InstanceEvent[],
): InstanceEvent[] {
	// The instance can have been deleted during the read.
	if (!findInstance(store, instanceId)) return [];
	const stalls = events.filter(({ kind }) => kind === "stalled");
	const stallKeys = stalls.flatMap(({ keys }) => keys);
	claimEvents(store, instanceId, "stalls", stallKeys);
	const lastingKeys = new Set(
		listSeenEvents(store, instanceId, "stalls")
			?.filter(({ seenAt }) => Date.now() - seenAt >= MIN_STALL_DURATION_MS)
			.map(({ eventKey }) => eventKey),
	);
	return events.filter(
		({ kind, keys }) => kind !== "stalled" || keys.some((key) => lastingKeys.has(key)),
	);
}
