import { array, number } from "yup";
import type { EnabledEvents } from "~/models/account/notification";
import { HOUR_MS } from "~/models/duration";
import { removeAnnouncements } from "./announced-events";
import type { Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

const EVENT_SOURCES = [
	"history",
	"queue",
	"downloads",
	"health",
	"disks",
	"requests",
	"issues",
] as const;

export type EventSource = (typeof EVENT_SOURCES)[number];

/** `stalls` holds the downloads that are stalled now, which become events only after a delay. */
type RowSet = EventSource | "stalls";

type SeenEvent = {
	eventKey: string;
	/** Milliseconds since the epoch. */
	seenAt: number;
	/** When the row is removed, in milliseconds since the epoch. Null while the source reports the event. */
	expiresAt: number | null;
};

export const MAX_SEEN_EVENTS_PER_SOURCE = 400;

/** How long a row outlasts its event. An event that returns within this time is not new. */
const RETENTION_MS: Record<RowSet, number> = {
	history: 24 * HOUR_MS,
	queue: 24 * HOUR_MS,
	downloads: 24 * HOUR_MS,
	health: HOUR_MS,
	disks: 24 * HOUR_MS,
	requests: 24 * HOUR_MS,
	issues: 24 * HOUR_MS,
	stalls: 0,
};

type RowsBySource = Partial<Record<RowSet, SeenEvent[]>>;

/** By instance id. A source is absent until it has been read once. */
export const seenEventsAtom = createStoredAtom<Record<string, RowsBySource>>({
	key: "seenEvents",
	schema: createRecordSchema(createRecordSchema(array())),
	defaultValue: {},
	inventoryId: "seen_events",
	isCopied: false,
	isRecoverable: true,
});

/** When the last successful read of each source started, by instance id, in milliseconds since the epoch. */
export const readTimesAtom = createStoredAtom<Record<string, Partial<Record<EventSource, number>>>>(
	{
		key: "eventReadTimes",
		schema: createRecordSchema(createRecordSchema(number())),
		defaultValue: {},
		inventoryId: "seen_events",
		isCopied: false,
		isRecoverable: true,
	},
);

export function listRequiredSources(events: EnabledEvents): EventSource[] {
	const { grab, download, attention, health, requests } = events;
	const isRequired: Record<EventSource, boolean> = {
		history: grab || download || attention,
		queue: attention,
		downloads: download || attention,
		health,
		disks: attention,
		requests,
		issues: requests,
	};
	return EVENT_SOURCES.filter((source) => isRequired[source]);
}

/** The rows that have not expired. Undefined before the first read of the source. */
export function listSeenEvents(
	store: Store,
	instanceId: string,
	rowSet: RowSet,
): SeenEvent[] | undefined {
	const now = Date.now();
	const rows = store.get(seenEventsAtom)[instanceId]?.[rowSet];
	return rows?.filter(({ expiresAt }) => (expiresAt ?? Number.POSITIVE_INFINITY) > now);
}

export function getSeenKeys(store: Store, instanceId: string, source: EventSource): Set<string> {
	return new Set(listSeenEvents(store, instanceId, source)?.map(({ eventKey }) => eventKey));
}

/**
 * Records the events that `rowSet` reports now, newest first, and returns the keys of the new ones:
 * none at the first read. It is synchronous, so overlapping checks cannot both claim one event.
 */
export function claimEvents(
	store: Store,
	instanceId: string,
	rowSet: RowSet,
	eventKeys: string[],
): Set<string> {
	const now = Date.now();
	const storedRows = store.get(seenEventsAtom)[instanceId]?.[rowSet];
	const liveRows = listSeenEvents(store, instanceId, rowSet) ?? [];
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
			.map((row) => ({ ...row, expiresAt: row.expiresAt ?? now + RETENTION_MS[rowSet] })),
	].slice(0, MAX_SEEN_EVENTS_PER_SOURCE);
	if (JSON.stringify(rows) !== JSON.stringify(storedRows))
		store.set(seenEventsAtom, (all) => ({
			...all,
			[instanceId]: { ...all[instanceId], [rowSet]: rows },
		}));

	return new Set(storedRows ? [...reportedKeys].filter((key) => !seenTimes.has(key)) : []);
}

export function removeSeenEvents(store: Store, instanceId: string): void {
	const { [instanceId]: removed, ...remaining } = store.get(seenEventsAtom);
	if (!removed) return;
	store.set(seenEventsAtom, remaining);
	store.set(readTimesAtom, ({ [instanceId]: _removed, ...readTimes }) => readTimes);
	removeAnnouncements(store, instanceId);
}

/** Removes the rows of every other source, whose next read then counts as the first. */
export function keepSeenSources(store: Store, sources: EventSource[]): void {
	const rowSets: RowSet[] = sources.includes("downloads") ? [...sources, "stalls"] : sources;
	const filterSources = (rows: RowsBySource): RowsBySource =>
		Object.fromEntries(rowSets.map((rowSet) => [rowSet, rows[rowSet]]));
	store.set(seenEventsAtom, (all) =>
		Object.fromEntries(Object.entries(all).map(([id, rows]) => [id, filterSources(rows)])),
	);
}
