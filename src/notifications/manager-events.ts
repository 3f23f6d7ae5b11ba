import { groupBy } from "~/models/group-by";
import type { Instance } from "~/models/instances/instance";
import { HISTORY_EVENTS, type HistoryRecord } from "~/models/queue/history";
import type { QueueItem, QueueProblem } from "~/models/queue/queue-item";
import { getClient } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getSeenKeys } from "~/state/seen-events";
import { createDownloadKey, createSharedKey } from "./event-ids";
import {
	type EventKind,
	type EventReader,
	type InstanceEvent,
	isRecent,
	type RelayKey,
} from "./instance-event";
import { removeRecentStalls } from "./stalls";

const HISTORY_PAGE_SIZE = 30;
const MAX_HISTORY_PAGE_COUNT = 10;

const KIND_BY_HISTORY_EVENT = { grabbed: "grab", imported: "download", failed: "failure" } as const;

const KIND_BY_PROBLEM: Partial<Record<QueueProblem["type"], EventKind>> = {
	import_blocked: "import_blocked",
	failed: "failure",
	stalled: "stalled",
};

type ManagedDownload = Pick<QueueItem, "downloadId" | "releaseName" | "title">;

/** Listenarr's webhook names the book only for a grab, and reports a blocked import as a failure. */
function getListenarrKey(kind: EventKind, { title }: ManagedDownload): RelayKey | undefined {
	if (kind === "stalled") return undefined;
	if (kind === "grab") return { values: [kind, title?.title ?? ""], isScoped: true };
	return { values: [kind === "download" ? kind : "failure"], isScoped: true, isCounted: true };
}

/** The keys by which the download's client and the relay know the same event. */
function identifyDownload(
	instance: Instance,
	kind: EventKind,
	download: ManagedDownload,
	partId = 0,
): Pick<InstanceEvent, "sharedKeys" | "relayKey"> {
	const { downloadId, releaseName, title } = download;
	// Listenarr does not know the client's id of a download.
	if (instance.type === "listenarr")
		return {
			sharedKeys: [createSharedKey(kind, releaseName)],
			relayKey: getListenarrKey(kind, download),
		};
	if (downloadId === null)
		return { relayKey: { values: [kind, title?.titleId ?? 0, partId], isScoped: true } };
	return {
		sharedKeys: [createSharedKey(kind, downloadId)],
		relayKey: kind === "stalled" ? undefined : createDownloadKey(kind, downloadId),
	};
}

/** The records without a download id, such as a manual import's, that a notification can combine. */
function getBatchKey({ event, title, part, occurredAt }: HistoryRecord): string {
	const hour = occurredAt.slice(0, "YYYY-MM-DDTHH".length);
	return `${event}:${title?.titleId}:${part?.seasonNumber}:${hour}`;
}

/** All records of a download have one key. Without a download id, each episode or album has its own. */
function getHistoryKey(record: HistoryRecord): string {
	const { event, downloadId, part } = record;
	if (downloadId === null) return `${getBatchKey(record)}:${part?.id}`;
	return `${event}:${downloadId.toLowerCase()}`;
}

/** Newest first. It stops after the first page that ends with a record of `seenKeys`. */
export async function readRecentHistory(
	runtime: AppRuntime,
	instanceId: string,
	seenKeys: ReadonlySet<string> = new Set(),
): Promise<HistoryRecord[]> {
	const manager = await getClient(runtime, instanceId, "library");
	const records: HistoryRecord[] = [];
	for (let page = 1; page <= MAX_HISTORY_PAGE_COUNT; page += 1) {
		const request = { page, pageSize: HISTORY_PAGE_SIZE, events: HISTORY_EVENTS };
		const { items, hasMore } = await manager.listHistory(request);
		records.push(...items.filter(({ occurredAt }) => isRecent(occurredAt)));
		const oldest = items.at(-1);
		const isKnown = oldest && (!isRecent(oldest.occurredAt) || seenKeys.has(getHistoryKey(oldest)));
		if (!hasMore || isKnown) break;
	}
	return records;
}

export const readHistoryEvents: EventReader = async (runtime, instance) => {
	const seenKeys = getSeenKeys(runtime.store, instance.id, "history");
	const groups = groupBy(await readRecentHistory(runtime, instance.id, seenKeys), getHistoryKey);
	return [...groups].map(([key, records]): InstanceEvent => {
		const [record] = records;
		const { title, releaseName, downloadId, part, message, quality } = record;
		const kind = KIND_BY_HISTORY_EVENT[record.event];
		const batchKey = downloadId === null ? getBatchKey(record) : undefined;
		return {
			kind,
			keys: [key],
			formerKey: batchKey,
			groupKey: batchKey,
			...identifyDownload(instance, kind, record, part?.id),
			subject: title?.title ?? releaseName,
			parts: records.flatMap((other) => other.part ?? []),
			detail: message ?? quality,
			target: { titleId: title?.titleId, downloadId: downloadId ?? undefined },
		};
	});
};

export const readQueueEvents: EventReader = async (runtime, instance) => {
	const items = await (await getClient(runtime, instance.id, "library")).listQueueItems();
	const events = items.flatMap((item): InstanceEvent[] => {
		const { problem, title, downloadId } = item;
		const kind = problem && KIND_BY_PROBLEM[problem.type];
		if (!kind) return [];
		return [
			{
				kind,
				keys: [createSharedKey(kind, downloadId ?? item.id)],
				...identifyDownload(instance, kind, item),
				subject: title?.title ?? item.releaseName,
				parts: item.parts,
				detail: problem.messages[0],
				target: { titleId: title?.titleId, downloadId: downloadId ?? undefined },
			},
		];
	});
	return removeRecentStalls(runtime.store, instance.id, events);
};
