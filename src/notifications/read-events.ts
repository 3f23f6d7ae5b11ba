import { type Capability, SERVICES } from "~/api/registry";
import type { EnabledEvents } from "~/models/account/notification";
import { DAY_MS } from "~/models/duration";
import { groupBy } from "~/models/group-by";
import type { HealthIssue } from "~/models/instances/health";
import type { Instance } from "~/models/instances/instance";
import type { Download } from "~/models/queue/download";
import { HISTORY_EVENTS, type HistoryRecord } from "~/models/queue/history";
import { getClient } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { type EventSource, getSeenKeys, listRequiredSources } from "~/state/seen-events";

/** Older events are never announced, as with the relay. */
const MAX_EVENT_AGE_MS = DAY_MS;
const HISTORY_PAGE_SIZE = 30;
const MAX_HISTORY_PAGE_COUNT = 10;

const HISTORY_KINDS = { grabbed: "grab", imported: "download", failed: "failure" } as const;

const SOURCES_BY_CAPABILITY: Record<Capability, EventSource[]> = {
	library: ["history", "health"],
	downloads: ["downloads", "health"],
	indexers: ["health"],
	subtitles: ["health"],
	requests: [],
	stats: [],
};

/** Something that an instance reports. `key` is the same at every read. */
export type InstanceEvent = { key: string } & (
	| { kind: "grab" | "download" | "failure"; records: [HistoryRecord, ...HistoryRecord[]] }
	| { kind: "client_download"; download: Download }
	| { kind: "health"; issue: HealthIssue }
);

export function listInstanceSources(instance: Instance, events: EnabledEvents): EventSource[] {
	const available = SOURCES_BY_CAPABILITY[SERVICES[instance.type].capability];
	return listRequiredSources(events).filter((source) => available.includes(source));
}

function isRecent(instant: string): boolean {
	return Date.now() - Date.parse(instant) < MAX_EVENT_AGE_MS;
}

/** Gives every record of a pack the same key. A manual import has no download id, and arrives in a burst. */
function getHistoryKey({ event, downloadId, title, part, occurredAt }: HistoryRecord): string {
	const burstKey = `${title?.titleId}:${part?.seasonNumber}:${occurredAt.slice(0, "YYYY-MM-DDTHH".length)}`;
	return `${event}:${downloadId?.toLowerCase() ?? burstKey}`;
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

async function readHistoryEvents(runtime: AppRuntime, instanceId: string) {
	const seenKeys = getSeenKeys(runtime.store, instanceId, "history");
	const groups = groupBy(await readRecentHistory(runtime, instanceId, seenKeys), getHistoryKey);
	return [...groups].map(
		([key, records]): InstanceEvent => ({ key, kind: HISTORY_KINDS[records[0].event], records }),
	);
}

async function readDownloadEvents(runtime: AppRuntime, instanceId: string) {
	const { downloads } = await (await getClient(runtime, instanceId, "downloads")).listDownloads();
	return downloads
		.filter(({ state, completedAt }) => state === "completed" && isRecent(completedAt ?? ""))
		.sort((first, second) => (second.completedAt ?? "").localeCompare(first.completedAt ?? ""))
		.map((download): InstanceEvent => ({ key: download.id, kind: "client_download", download }));
}

async function readHealthEvents(runtime: AppRuntime, instanceId: string) {
	const issues = await (await runtime.clients.getClient(instanceId)).listHealthIssues?.();
	return (issues ?? [])
		.filter(({ severity }) => severity !== "notice")
		.map((issue): InstanceEvent => ({ key: issue.source, kind: "health", issue }));
}

/** Each reader returns the newest event first. */
export const EVENT_READERS: Record<
	EventSource,
	(runtime: AppRuntime, instanceId: string) => Promise<InstanceEvent[]>
> = { history: readHistoryEvents, downloads: readDownloadEvents, health: readHealthEvents };
