import type { Download } from "~/models/queue/download";
import { getClient } from "~/queries/instance-query";
import { createDownloadKey, createSharedKey } from "./event-ids";
import { type EventKind, type EventReader, type InstanceEvent, isRecent } from "./instance-event";
import { removeRecentStalls } from "./stalls";

function getEventKind({ state, activity, completedAt }: Download): EventKind | null {
	if (state === "completed") return isRecent(completedAt ?? "") ? "download" : null;
	// A torrent in an error state has no time of failure.
	if (state === "failed") return completedAt === null || isRecent(completedAt) ? "failure" : null;
	return activity === "stalled" ? "stalled" : null;
}

function createEvent(kind: EventKind, download: Download): InstanceEvent {
	const { id, joinKey, name, errorMessage } = download;
	// NZBGet numbers the jobs that no manager added, and two instances use the same numbers.
	const identifiers = /^\d{1,9}$/.test(joinKey) ? [name] : [joinKey, name];
	return {
		kind,
		keys: [kind === "download" ? id : `${kind}:${id}`],
		sharedKeys: identifiers.map((identifier) => createSharedKey(kind, identifier)),
		relayKey: kind === "stalled" ? undefined : createDownloadKey(kind, joinKey),
		subject: name,
		detail: kind === "failure" ? errorMessage : null,
		target: { downloadId: id },
		download,
	};
}

function getEventTime({ completedAt, addedAt }: Download): string {
	return completedAt ?? addedAt ?? "";
}

export const readDownloadEvents: EventReader = async (runtime, instance) => {
	const { downloads } = await (await getClient(runtime, instance.id, "downloads")).listDownloads();
	const events = downloads
		.flatMap((download) => {
			const kind = getEventKind(download);
			return kind ? { kind, download } : [];
		})
		.sort((first, second) =>
			getEventTime(second.download).localeCompare(getEventTime(first.download)),
		)
		.map(({ kind, download }) => createEvent(kind, download));
	return removeRecentStalls(runtime.store, instance.id, events);
};
