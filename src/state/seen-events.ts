import { array } from "yup";
import type { EnabledEvents } from "~/models/account/notification";
import { HOUR_MS } from "~/models/duration";
import type { Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

const EVENT_SOURCES = ["history", "downloads", "health"] as const;

export type EventSource = (typeof EVENT_SOURCES)[number];

export type SeenEvent = {
	eventKey: string;
	/** Milliseconds since the epoch. */
	seenAt: number;
	/** When the row is removed, in milliseconds since the epoch. Null while the source reports the event. */
	expiresAt: number | null;
};

export const MAX_SEEN_EVENTS_PER_SOURCE = 400;

/** An event that returns within this time is not new, which debounces a flapping health check. */
const RETENTION_MS: Record<EventSource, number> = {
	history: 24 * HOUR_MS,
	downloads: 24 * HOUR_MS,
	health: HOUR_MS,
};

type RowsBySource = Partial<Record<EventSource, SeenEvent[]>>;

/** By instance id. A source is absent until it has been read once. */
export const seenEventsAtom = createStoredAtom<Record<string, RowsBySource>>({
	key: "seenEvents",
	schema: createRecordSchema(createRecordSchema(array())),
	defaultValue: {},
	inventoryId: "seen_events",
	isCopied: false,
	isRecoverable: true,
});

/**
 * The sources to read for the enabled events. `health` needs `history` too, because a failed
 * download is a health event.
 */
export function listRequiredSources({ grab, download, health }: EnabledEvents): EventSource[] {
	const isRequired = { history: grab || download || health, downloads: download, health };
	return EVENT_SOURCES.filter((source) => isRequired[source]);
}

export function getSeenKeys(store: Store, instanceId: string, source: EventSource): Set<string> {
	return new Set(store.get(seenEventsAtom)[instanceId]?.[source]?.map(({ eventKey }) => eventKey));
}

/**
 * Records the events that `source` reports now, newest first, and returns the keys of the new ones:
 * none at the first read. It is synchronous, so overlapping checks cannot both claim one event.
 */
export function claimEvents(
	store: Store,
	instanceId: string,
	source: EventSource,
	eventKeys: string[],
): Set<string> {
	const now = Date.now();
	const storedRows = store.get(seenEventsAtom)[instanceId]?.[source];
	const liveRows = (storedRows ?? []).filter(({ expiresAt }) => (expiresAt ?? Infinity) > now);
	const seenTimes = new Map(liveRows.map(({ eventKey, seenAt }) => [eventKey, seenAt]));
	const reportedKeys = new Set(eventKeys.slice(0, MAX_SEEN_EVENTS_PER_SOURCE));

	const rows: SeenEvent[] = [
		...[...reportedKeys].map((eventKey) => ({
			eventKey,
			seenAt: seenTimes.get(eventKey) ?? now,
			expiresAt: null,
		})),
		...liveRows
			.filter(({ eventKey }) => !reportedKeys.has(eventKey))
			.map((row) => ({ ...row, expiresAt: row.expiresAt ?? now + RETENTION_MS[source] })),
	].slice(0, MAX_SEEN_EVENTS_PER_SOURCE);
	if (JSON.stringify(rows) !== JSON.stringify(storedRows))
		store.set(seenEventsAtom, (all) => ({
			...all,
			[instanceId]: { ...all[instanceId], [source]: rows },
		}));

	return new Set(storedRows ? [...reportedKeys].filter((key) => !seenTimes.has(key)) : []);
}

export function removeSeenEvents(store: Store, instanceId: string): void {
	const { [instanceId]: removed, ...remaining } = store.get(seenEventsAtom);
	if (removed) store.set(seenEventsAtom, remaining);
}

/** Removes the rows of every other source, whose next read then counts as the first. */
export function keepSeenSources(store: Store, sources: EventSource[]): void {
	const filterSources = (rows: RowsBySource): RowsBySource =>
		Object.fromEntries(sources.map((source) => [source, rows[source]]));
	store.set(seenEventsAtom, (all) =>
		Object.fromEntries(Object.entries(all).map(([id, rows]) => [id, filterSources(rows)])),
	);
}
