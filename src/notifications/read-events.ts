import { type Capability, SERVICES } from "~/api/registry";
import type { Instance } from "~/models/instances/instance";
import type { Store } from "~/state/dependencies";
import { enabledEventsAtom, mutedInstanceIdsAtom } from "~/state/notifications";
import { type EventSource, listRequiredSources } from "~/state/seen-events";
import { readDownloadEvents } from "./client-events";
import { readDiskEvents, readHealthEvents } from "./health-events";
import type { EventReader } from "./instance-event";
import { readHistoryEvents, readQueueEvents } from "./manager-events";
import { readIssueEvents, readRequestEvents } from "./request-events";

const SOURCES_BY_CAPABILITY: Record<Capability, EventSource[]> = {
	library: ["history", "queue", "health", "disks"],
	downloads: ["downloads", "health", "disks"],
	indexers: ["health"],
	subtitles: ["health"],
	requests: ["requests", "issues"],
	stats: [],
};

export const EVENT_READERS: Record<EventSource, EventReader> = {
	history: readHistoryEvents,
	queue: readQueueEvents,
	downloads: readDownloadEvents,
	health: readHealthEvents,
	disks: readDiskEvents,
	requests: readRequestEvents,
	issues: readIssueEvents,
};

export function listAvailableSources({ type }: Instance): EventSource[] {
	return SOURCES_BY_CAPABILITY[SERVICES[type].capability];
}

/** The sources that a check reads: none for a disabled or muted instance. */
export function listCheckedSources(store: Pick<Store, "get">, instance: Instance): EventSource[] {
	if (!instance.enabled || store.get(mutedInstanceIdsAtom).includes(instance.id)) return [];
	const availableSources = listAvailableSources(instance);
	return listRequiredSources(store.get(enabledEventsAtom)).filter((source) =>
		availableSources.includes(source),
	);
}
