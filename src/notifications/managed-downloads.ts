import type { Download } from "~/models/queue/download";
import { getClient } from "~/queries/instance-query";
import { checkInstance } from "~/queries/instances/status-check";
import type { AppRuntime } from "~/runtime/app-runtime";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { readRecentHistory } from "./read-events";

/** Listenarr does not know the client's id, so release names count too. */
async function listManagedKeys(runtime: AppRuntime, instanceId: string): Promise<string[]> {
	await checkInstance(runtime, instanceId);
	// The queue comes first: a download that is imported between the two reads is then in the history.
	const items = await (await getClient(runtime, instanceId, "library")).listQueueItems();
	const records = await readRecentHistory(runtime, instanceId);
	return [...items.filter(({ title }) => title), ...records]
		.flatMap(({ downloadId, releaseName }) => [downloadId ?? releaseName, releaseName])
		.map((key) => key.toLowerCase());
}

/**
 * The predicate tells whether a manager reports a download itself, once it is imported. An unreachable
 * manager reports nothing, so its downloads count as unmanaged.
 */
export async function loadManagedDownloadPredicate(
	runtime: AppRuntime,
): Promise<(download: Download) => boolean> {
	const managers = filterEnabled(runtime.store.get(instancesAtom), "library");
	const keyLists = await Promise.all(
		managers.map(({ id }) => listManagedKeys(runtime, id).catch(() => [])),
	);
	const keys = new Set(keyLists.flat());
	return ({ joinKey, name }) => keys.has(joinKey) || keys.has(name.toLowerCase());
}
