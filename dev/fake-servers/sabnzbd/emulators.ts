import type { DownloadStore } from "../download-store";
import type { Fields } from "./commands";
import { formatHistorySlot, formatQueue } from "./records";

/**
 * Answers as a program that emulates SABnzbd, or returns null for a mode that it lacks. nzbdav reads ids
 * only from the query, in `queryIds`. Decypharr ignores `del_files`. Both accept a pause and ignore it.
 */
export function emulateSabnzbd(
	emulator: "nzbdav" | "decypharr",
	store: DownloadStore,
	fields: Fields,
	queryIds: string[],
): object | null {
	const { mode, name, value = "" } = fields;
	if (mode !== "queue" && mode !== "history") return null;
	if (name === "delete") {
		const ids = emulator === "nzbdav" ? queryIds : value.split(",");
		const jobs = mode === "queue" ? store.listQueue("sabnzbd") : store.listHistory("sabnzbd");
		for (const job of jobs.filter(({ id }) => ids.includes(id)))
			store.remove(job, emulator === "decypharr");
		return { status: true };
	}
	if (name !== undefined) return { status: true };
	if (mode === "history") {
		const slots = store.listHistory("sabnzbd").map((job) => formatHistorySlot(store, job));
		return { history: { slots, noofslots: slots.length } };
	}
	const { slots } = formatQueue(store, "");
	return { queue: emulator === "nzbdav" ? { paused: false, slots } : { version: "4.5.0", slots } };
}
