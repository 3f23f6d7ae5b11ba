import type { Instance } from "~/models/instances/instance";
import { listRelayedEvents } from "~/queries/account/webhooks";
import { checkInstance } from "~/queries/instances/status-check";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getInstanceCheck } from "~/state/instance-checks";
import { filterEnabled, findInstance, instancesAtom } from "~/state/instances";
import { enabledEventsAtom } from "~/state/notifications";
import { claimEvents, type EventSource } from "~/state/seen-events";
import { createNotifications, EVENT_BY_KIND } from "./create-notifications";
import { loadManagedDownloadPredicate } from "./managed-downloads";
import { EVENT_READERS, type InstanceEvent, listInstanceSources } from "./read-events";

/** False once the user has removed, disabled or redirected the instance, or switched the source off. */
function isSourceCurrent({ store }: AppRuntime, instance: Instance, source: EventSource): boolean {
	const current = findInstance(store, instance.id);
	if (!current?.enabled || current.baseUrl !== instance.baseUrl) return false;
	return listInstanceSources(current, store.get(enabledEventsAtom)).includes(source);
}

async function claimNewEvents(
	runtime: AppRuntime,
	instance: Instance,
	source: EventSource,
): Promise<InstanceEvent[]> {
	const events = await EVENT_READERS[source](runtime, instance.id);
	if (!isSourceCurrent(runtime, instance, source)) return [];
	const keys = events.map(({ key }) => key);
	const newKeys = claimEvents(runtime.store, instance.id, source, keys);
	// Deleting the key keeps only the first of several events that share it.
	return events.filter(({ key }) => newKeys.delete(key));
}

/** Drops the events that reach the user another way: through the relay, or as a manager's import. */
async function removeDuplicateEvents(
	runtime: AppRuntime,
	instance: Instance,
	events: InstanceEvent[],
): Promise<InstanceEvent[]> {
	const relayedEvents = await listRelayedEvents(runtime, instance.id);
	const hasClientDownloads = events.some(({ kind }) => kind === "client_download");
	const isManaged = hasClientDownloads ? await loadManagedDownloadPredicate(runtime) : null;
	return events.filter((event) => {
		if (event.kind === "client_download") return !isManaged?.(event.download);
		// No webhook reports a failed download.
		return event.kind === "failure" || !relayedEvents.includes(event.kind);
	});
}

async function checkInstanceEvents(runtime: AppRuntime, instance: Instance): Promise<void> {
	const { store, dependencies } = runtime;
	const sources = listInstanceSources(instance, store.get(enabledEventsAtom));
	if (sources.length === 0) return;
	// The status check selects the address that answers, and does not repeat a rejected login.
	await checkInstance(runtime, instance.id);
	if (getInstanceCheck(store, instance.id).status !== "online") return;

	const eventLists = await Promise.all(
		sources.map((source) => claimNewEvents(runtime, instance, source).catch(() => [])),
	);
	const enabledEvents = store.get(enabledEventsAtom);
	const newEvents = eventLists.flat().filter(({ kind }) => enabledEvents[EVENT_BY_KIND[kind]]);
	if (newEvents.length === 0) return;

	const events = await removeDuplicateEvents(runtime, instance, newEvents);
	for (const notification of createNotifications(instance, events))
		await dependencies.notifier.showNotification(notification);
}

/**
 * Shows a notification for each event that is not in SeenEvent. Calls may overlap. A failed instance
 * or source is skipped, and read again by the next call.
 */
export async function checkEvents(runtime: AppRuntime): Promise<void> {
	await runtime.ready;
	if ((await runtime.dependencies.notifier.getPermission()) !== "granted") return;
	const instances = filterEnabled(runtime.store.get(instancesAtom));
	await Promise.allSettled(instances.map((instance) => checkInstanceEvents(runtime, instance)));
}

export function defineBackgroundCheck(runtime: AppRuntime): void {
	runtime.dependencies.notifier.background?.defineTask(() => checkEvents(runtime));
}
