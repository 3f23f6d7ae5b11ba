import type { Instance } from "~/models/instances/instance";
import { checkInstance } from "~/queries/instances/status-check";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { Store } from "~/state/dependencies";
import { getInstanceCheck } from "~/state/instance-checks";
import { findInstance, instancesAtom } from "~/state/instances";
import { enabledEventsAtom } from "~/state/notifications";
import { claimEvents, type EventSource, listSeenEvents, readTimesAtom } from "~/state/seen-events";
import { type Announcement, claimAnnouncement } from "./announcements";
import { createNotifications } from "./create-notifications";
import { EVENT_BY_KIND, type InstanceEvent } from "./instance-event";
import { applyManagerTracking } from "./managed-downloads";
import { loadPushEvidence, type PushEvidence, readUnknownWebhook } from "./push-evidence";
import { EVENT_READERS, listCheckedSources } from "./read-events";

type SourceRead = {
	source: EventSource;
	/** Milliseconds since the epoch. */
	startedAt: number;
	reportedKeys: string[];
	/** The unseen events of the enabled types. */
	candidates: InstanceEvent[];
	evidence: PushEvidence;
};

/** Returns no event at the first read of a source, because those events predate the check. */
function filterUnseen(
	store: Store,
	instanceId: string,
	source: EventSource,
	events: InstanceEvent[],
): InstanceEvent[] {
	const rows = listSeenEvents(store, instanceId, source);
	if (!rows) return [];
	const seenKeys = new Set(rows.map(({ eventKey }) => eventKey));
	const reportedKeys = new Set(rows.flatMap((row) => (row.expiresAt === null ? row.eventKey : [])));
	return events.filter(
		({ keys, formerKey = "" }) =>
			keys.some((key) => !seenKeys.has(key)) && !reportedKeys.has(formerKey),
	);
}

/** Marks nothing as seen, so that a check that the system ends here loses no event. */
async function readSource(
	runtime: AppRuntime,
	instance: Instance,
	source: EventSource,
): Promise<SourceRead> {
	const { store } = runtime;
	const startedAt = Date.now();
	const previousReadTime = store.get(readTimesAtom)[instance.id]?.[source] ?? 0;
	const events = await EVENT_READERS[source](runtime, instance);
	const enabledEvents = store.get(enabledEventsAtom);
	const enabledUnseenEvents = filterUnseen(store, instance.id, source, events).filter(
		({ kind }) => enabledEvents[EVENT_BY_KIND[kind]],
	);
	const trackedEvents = await applyManagerTracking(runtime, enabledUnseenEvents);
	const candidates = trackedEvents.filter(({ isSuppressed }) => !isSuppressed);
	const evidence = await loadPushEvidence(runtime, instance, candidates, previousReadTime);
	const reportedKeys = events.flatMap(({ keys }) => keys);
	return { source, startedAt, reportedKeys, candidates, evidence };
}

/** False once the user has removed, disabled, muted or redirected the instance, or switched the source off. */
function isSourceCurrent(store: Store, instance: Instance, source: EventSource): boolean {
	const current = findInstance(store, instance.id);
	if (current?.baseUrl !== instance.baseUrl) return false;
	return listCheckedSources(store, current).includes(source);
}

/** Marks the events of `read` as seen. It is synchronous, so overlapping checks announce each event once. */
function claimRead(store: Store, instanceId: string, read: SourceRead): Announcement[] {
	const { source, startedAt, reportedKeys, candidates, evidence } = read;
	const newKeys = claimEvents(store, instanceId, source, reportedKeys);
	store.set(readTimesAtom, (readTimes) => ({
		...readTimes,
		[instanceId]: { ...readTimes[instanceId], [source]: startedAt },
	}));
	const newEvents = candidates.filter(({ keys }) => keys.some((key) => newKeys.has(key)));
	// One hash can be in a manager's queue twice, and then has two events with the same keys.
	const distinctEvents = new Map(newEvents.map((event) => [event.keys.join(), event]));
	const announcements: Announcement[] = [];
	for (const event of distinctEvents.values()) {
		const announcement = claimAnnouncement(store, event, `${instanceId}/${source}`, evidence);
		if (announcement) announcements.push(announcement);
	}
	return announcements;
}

async function checkInstanceEvents(runtime: AppRuntime, instance: Instance): Promise<void> {
	const { store, dependencies } = runtime;
	const sources = listCheckedSources(store, instance);
	if (sources.length === 0) return;
	// The status check selects the address that answers, and does not repeat a rejected login.
	await checkInstance(runtime, instance.id);
	if (getInstanceCheck(store, instance.id).status !== "online") return;

	const [reads] = await Promise.all([
		Promise.all(sources.map((source) => readSource(runtime, instance, source).catch(() => null))),
		readUnknownWebhook(runtime, instance),
	]);
	const announcements: Announcement[] = [];
	for (const read of reads)
		if (read && isSourceCurrent(store, instance, read.source))
			announcements.push(...claimRead(store, instance.id, read));
	for (const notification of createNotifications(instance, announcements))
		await dependencies.notifier.showNotification(notification);
}

/**
 * Shows a notification for each new event that no push has announced. Calls may overlap. A failed
 * instance or source is skipped, and read again by the next call.
 */
export async function checkEvents(runtime: AppRuntime): Promise<void> {
	await runtime.ready;
	if ((await runtime.dependencies.notifier.getPermission()) !== "granted") return;
	const instances = runtime.store.get(instancesAtom);
	await Promise.allSettled(instances.map((instance) => checkInstanceEvents(runtime, instance)));
}

export function defineBackgroundCheck(runtime: AppRuntime): void {
	runtime.dependencies.notifier.background?.defineTask(() => checkEvents(runtime));
}
