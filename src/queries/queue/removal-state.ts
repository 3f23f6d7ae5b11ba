import pLimit from "p-limit";
import { findLinkCandidates } from "~/models/queue/cross-seeds";
import { type Download, isHistoryEntry } from "~/models/queue/download";
import type { RemovalSettings } from "~/models/queue/queue-item";
import type { RemovalState } from "~/models/queue/queue-removal";
import {
	getDownloadKey,
	getItemKey,
	joinQueue,
	type ManagedItem,
	type QueueRow,
} from "~/models/queue/queue-row";
import type { RemovalTarget } from "~/models/queue/row-removal";
import { getClient } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { trackerRulesAtom } from "~/state/queue";
import { isKnownToFail, readClients, readCrossSeeds, readInstances } from "./plan-reads";
import { readQueueItems } from "./queue";

const MAX_CONCURRENT_HISTORY_READS = 4;

type ManagerState = {
	items: ManagedItem[];
	settings: RemovalSettings | null;
	/** By `QueueItem.downloadId`. */
	grabRecordIds: Map<string | null, number | null>;
};

async function readManager(
	runtime: AppRuntime,
	instanceId: string,
	rows: QueueRow[],
): Promise<ManagerState> {
	const manager = await getClient(runtime, instanceId, "library");
	const downloadIds = rows.flatMap(
		({ item }) => (item?.instanceId === instanceId && item.downloadId) || [],
	);
	const limit = pLimit(MAX_CONCURRENT_HISTORY_READS);
	const [items, settings, grabRecordIds] = await Promise.all([
		readQueueItems(runtime, instanceId),
		manager.getRemovalSettings?.().catch(() => null) ?? null,
		Promise.all(
			downloadIds.map((downloadId) =>
				limit(async () => {
					const origin = await manager.getDownloadOrigin?.(downloadId);
					return [downloadId, origin?.grabRecordId ?? null] as const;
				}),
			),
		),
	]).finally(() => limit.clearQueue());
	return { items, settings, grabRecordIds: new Map(grabRecordIds) };
}

/** The managers whose history has an import of `download`. One that does not answer is left out. */
async function readImporterIds(runtime: AppRuntime, download: Download): Promise<string[]> {
	if (download.state !== "completed" || download.protocol !== "torrent") return [];
	const managerIds = filterEnabled(runtime.store.get(instancesAtom), "library")
		.map(({ id }) => id)
		.filter((id) => !isKnownToFail(runtime, id));
	const { data } = await readInstances(managerIds, async (instanceId) =>
		// Managers spell a torrent's hash in upper case.
		(await getClient(runtime, instanceId, "library")).getDownloadOrigin?.(
			download.joinKey.toUpperCase(),
		),
	);
	return managerIds.filter((id) => data.get(id)?.isImported);
}

/** Reads all that the removal of `rows` depends on. Rejects only when no row can be read. */
export async function readRemovalState(
	runtime: AppRuntime,
	rows: QueueRow[],
): Promise<RemovalState> {
	const onlyDownload = rows.length === 1 ? rows[0]?.download : null;
	const [clients, managers, importerIds] = await Promise.all([
		readClients(
			runtime,
			rows.flatMap(({ download }) => download?.instanceId ?? []),
			// An unjoined item can be in any client of its protocol, and so can a torrent's cross-seed.
			rows
				.filter(({ download }) => download?.protocol !== "usenet")
				.map(({ download, item }) => (download ?? item)?.protocol ?? null),
		),
		readInstances(
			rows.flatMap(({ item }) => item?.instanceId ?? []),
			(instanceId) => readManager(runtime, instanceId, rows),
		),
		onlyDownload ? readImporterIds(runtime, onlyDownload) : [],
	]);
	const lists = [...clients.data.values()];
	const errors = new Map([...clients.errors, ...managers.errors]);
	const currentRows = joinQueue(
		lists,
		[...managers.data.values()].flatMap(({ items }) => items),
	);
	const rowsByDownload = new Map(currentRows.map((row) => [row.key, row]));
	const rowsByItem = new Map(currentRows.map((row) => [row.item && getItemKey(row.item), row]));

	function findDownload({ download, isAmbiguous }: QueueRow, itemRow?: QueueRow): Download | null {
		if (!download) return isAmbiguous ? null : (itemRow?.download ?? null);
		// A client's list holds only the newest history entries, so an absent one can still exist.
		const olderEntry = isHistoryEntry(download) ? download : null;
		return rowsByDownload.get(getDownloadKey(download))?.download ?? olderEntry;
	}

	function createTarget(row: QueueRow): RemovalTarget {
		const itemRow = row.item ? rowsByItem.get(getItemKey(row.item)) : undefined;
		const manager = row.item && managers.data.get(row.item.instanceId);
		const instanceIds = [row.download?.instanceId, row.item?.instanceId];
		return {
			row,
			download: findDownload(row, itemRow),
			item: itemRow?.item ?? null,
			isAmbiguous: row.isAmbiguous || (itemRow?.isAmbiguous ?? false),
			unreadableInstanceId: instanceIds.find((id) => id && errors.has(id)) ?? null,
			settings: manager?.settings ?? null,
			grabRecordId: manager?.grabRecordIds.get(row.item?.downloadId ?? null) ?? null,
			crossSeeds: [],
			linkCandidates: [],
		};
	}

	const targets = rows.map(createTarget);
	const firstUnreadableId = targets[0]?.unreadableInstanceId;
	if (firstUnreadableId && targets.every(({ unreadableInstanceId }) => unreadableInstanceId))
		throw errors.get(firstUnreadableId);
	const targetDownloads = targets.flatMap(({ download }) => download ?? []);
	const crossSeeds = await readCrossSeeds(runtime, targetDownloads, lists);
	const linkCandidates = findLinkCandidates(
		targetDownloads,
		lists.flatMap(({ downloads }) => downloads),
	);
	return {
		targets: targets.map((target) => ({
			...target,
			crossSeeds: (target.download && crossSeeds.get(target.download)) ?? [],
			linkCandidates: (target.download && linkCandidates.get(target.download)) ?? [],
		})),
		trackerRules: runtime.store.get(trackerRulesAtom),
		uncheckedClientIds: clients.uncheckedClientIds,
		importerIds,
	};
}
