import type { Download } from "~/models/queue/download";
import { getClient } from "~/queries/instance-query";
import { checkInstance } from "~/queries/instances/status-check";
import type { AppRuntime } from "~/runtime/app-runtime";
import { filterEnabled, instancesAtom } from "~/state/instances";
import type { InstanceEvent } from "./instance-event";
import { readRecentHistory } from "./manager-events";

/** Listenarr does not know the client's id of a download, so release names are keys too. */
async function listManagedKeys(runtime: AppRuntime, instanceId: string): Promise<string[]> {
	await checkInstance(runtime, instanceId);
	// The queue is read first, so that a download that is imported between the reads is in the history.
	const items = await (await getClient(runtime, instanceId, "library")).listQueueItems();
	const records = await readRecentHistory(runtime, instanceId);
	return [...items.filter(({ title }) => title), ...records]
		.flatMap(({ downloadId, releaseName }) => [downloadId ?? releaseName, releaseName])
		.map((key) => key.toLowerCase());
}

/**
 * Adjusts a download client's events for the managers. A completed download that a manager tracks is
 * suppressed, because the manager reports its import. One that no manager tracks has no relay key, so that
 * nothing about it is sent to the relay. With a manager unreachable, an event stays as it is.
 */
export async function applyManagerTracking(
	runtime: AppRuntime,
	events: InstanceEvent[],
): Promise<InstanceEvent[]> {
	if (!events.some(({ download }) => download)) return events;
	const managers = filterEnabled(runtime.store.get(instancesAtom), "library");
	const keyLists = await Promise.all(
		managers.map(({ id }) => listManagedKeys(runtime, id).catch(() => null)),
	);
	const keys = new Set(keyLists.flat());
	const isManaged = ({ joinKey, name }: Download) =>
		keys.has(joinKey) || keys.has(name.toLowerCase());
	const isEveryManagerRead = !keyLists.includes(null);
	return events.map((event) => {
		if (!event.download) return event;
		if (isManaged(event.download)) return { ...event, isSuppressed: event.kind === "download" };
		return isEveryManagerRead ? { ...event, relayKey: undefined } : event;
	});
}
