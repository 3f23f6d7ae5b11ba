import type { NotificationEvent, NotificationTarget } from "~/models/account/notification";
import { DAY_MS } from "~/models/duration";
import type { Instance } from "~/models/instances/instance";
import type { Download } from "~/models/queue/download";
import type { CoveredPart } from "~/models/queue/queue-item";
import type { AppRuntime } from "~/runtime/app-runtime";

/** The switch that controls each kind of event. */
export const EVENT_BY_KIND = {
	grab: "grab",
	download: "download",
	failure: "attention",
	stalled: "attention",
	import_blocked: "attention",
	low_disk: "attention",
	warning: "health",
	error: "health",
	request: "requests",
	issue: "requests",
} as const satisfies Record<string, NotificationEvent>;

export type EventKind = keyof typeof EVENT_BY_KIND;

/** The values from which the relay derives the id of the same event. See `event-ids.ts`. */
export type RelayKey = {
	values: (string | number)[];
	/** The values are unique only within the instance, so the id includes the webhook's sender id. */
	isScoped: boolean;
	/** Several events have this key, so each receipt accounts for one of them. */
	isCounted?: boolean;
};

/** Something that an instance reports. */
export type InstanceEvent = {
	kind: EventKind;
	/** The same at every read of the source. The event is new when any of them is. */
	keys: string[];
	/** The event's key in release 1. A row with this key shows that the event was seen before the update. */
	formerKey?: string;
	/** The keys under which other sources and instances report the same event. */
	sharedKeys?: string[];
	/** Absent for an event that no webhook reports. */
	relayKey?: RelayKey;
	/** The new events of one read that have the same value share a notification. */
	groupKey?: string;
	/** The event is recorded as seen without a notification. */
	isSuppressed?: boolean;
	/** The title, download or problem that the event is about. */
	subject: string;
	parts?: CoveredPart[];
	/** Follows the subject and the parts in the notification's body. */
	detail?: string | null;
	target?: Omit<NotificationTarget, "event" | "instanceId">;
	/** Set when a download client reports the event. */
	download?: Download;
};

/** Returns the events that the source reports now, newest first. */
export type EventReader = (runtime: AppRuntime, instance: Instance) => Promise<InstanceEvent[]>;

/** Older events are never announced, which is also the relay's limit. */
const MAX_EVENT_AGE_MS = DAY_MS;

export function isRecent(instant: string): boolean {
	return Date.now() - Date.parse(instant) < MAX_EVENT_AGE_MS;
}

/** Undefined unless `parts` is exactly one episode. */
export function getEpisodeId(parts: CoveredPart[]): number | undefined {
	const [part] = parts;
	return parts.length === 1 && part?.episodeNumber != null ? part.id : undefined;
}
