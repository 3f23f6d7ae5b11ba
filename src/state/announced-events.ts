import { number, object, string } from "yup";
import { DAY_MS } from "~/models/duration";
import type { Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";
import { createRecordSchema } from "./stored-value";

const RETENTION_MS = DAY_MS;
const MAX_KEY_COUNT = 1000;

/** `announcedAt` is in milliseconds since the epoch. */
type Announcement = { origin: string; announcedAt: number };

/**
 * The keys of recently announced events, with the source that announced each. A client and its manager
 * both report one download, and several services report one disk.
 */
export const announcedEventsAtom = createStoredAtom<Record<string, Announcement>>({
	key: "announcedEvents",
	schema: createRecordSchema(
		object({ origin: string().required(), announcedAt: number().required() }),
	),
	defaultValue: {},
	inventoryId: "seen_events",
	isCopied: false,
	isRecoverable: true,
});

function isRetained({ announcedAt }: Announcement): boolean {
	return Date.now() - announcedAt < RETENTION_MS;
}

/** The origin that announced `key` within the last day, or null. */
export function findAnnouncer(store: Store, key: string): string | null {
	const announcement = store.get(announcedEventsAtom)[key];
	return announcement && isRetained(announcement) ? announcement.origin : null;
}

export function recordAnnouncement(store: Store, keys: string[], origin: string): void {
	if (keys.length === 0) return;
	store.set(announcedEventsAtom, (announcements) =>
		Object.fromEntries([
			...Object.entries(announcements)
				.filter(([, announcement]) => isRetained(announcement))
				.slice(-MAX_KEY_COUNT),
			...keys.map((key) => [key, { origin, announcedAt: Date.now() }]),
		]),
	);
}

/** `origin` values start with the instance id. */
export function removeAnnouncements(store: Store, instanceId: string): void {
	const entries = Object.entries(store.get(announcedEventsAtom));
	const remaining = entries.filter(([, { origin }]) => !origin.startsWith(instanceId));
	if (remaining.length < entries.length)
		store.set(announcedEventsAtom, Object.fromEntries(remaining));
}
