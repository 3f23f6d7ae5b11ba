import pLimit from "p-limit";
import { toFailure } from "~/api/http/service-error";
import { groupBy } from "~/models/group-by";
import type { Download } from "~/models/queue/download";
import { type ClientQueue, listResumableIds, listRunningIds } from "~/models/queue/pause-all";
import type { QueueOverride } from "~/models/queue/queue-override";
import { planRemoval, type RemovalChoices } from "~/models/queue/queue-removal";
import {
	getDownloadKey,
	getItemKey,
	type PauseAction,
	type QueueRow,
} from "~/models/queue/queue-row";
import { getClient } from "~/queries/instance-query";
import { waitForWrites } from "~/queries/wait-for-writes";
import type { AppRuntime } from "~/runtime/app-runtime";
import { queueOverridesAtom } from "~/state/queue";
import { getDownloadsQuery, getPauseAllIdsQuery, getQueueItemsQuery, refreshQueues } from "./queue";

/** Clients report a command's result within about two seconds. This also covers the following poll. */
const CLIENT_LAG_MS = 6_000;
/** Managers refresh their queue once a minute. */
const MANAGER_LAG_MS = 70_000;

const limitManagerRequests = pLimit(4);

type ExpectedChange = Omit<QueueOverride, "expiresAt">;

function hasExpired(runtime: AppRuntime, { instanceId, expiresAt }: QueueOverride): boolean {
	const state =
		runtime.queryClient.getQueryState(getDownloadsQuery(runtime, instanceId).queryKey) ??
		runtime.queryClient.getQueryState(getQueueItemsQuery(runtime, instanceId).queryKey);
	return !state || state.dataUpdatedAt >= expiresAt;
}

/** Shows `changes` at once. They revert when `write` fails, and after a timeout the next read decides. */
async function writeOptimistically(
	runtime: AppRuntime,
	changes: ExpectedChange[],
	lagMs: number,
	write: () => Promise<unknown>,
): Promise<void> {
	const { store } = runtime;
	const added = new Set(
		changes.map((change) => ({ ...change, expiresAt: Number.POSITIVE_INFINITY })),
	);
	function setExpiry(expiresAt: number): void {
		store.set(queueOverridesAtom, (overrides) =>
			overrides
				.map((override) => (added.has(override) ? { ...override, expiresAt } : override))
				.filter((override) => !hasExpired(runtime, override)),
		);
	}
	store.set(queueOverridesAtom, (overrides) => [...overrides, ...added]);
	try {
		await write();
		setExpiry(Date.now() + lagMs);
	} catch (error) {
		setExpiry(toFailure(error).kind === "timeout" ? Date.now() : 0);
		throw error;
	}
}

/** Refreshes `instanceIds` in the background once every write has succeeded or failed. */
function refreshAfterWrites(
	runtime: AppRuntime,
	instanceIds: string[],
	writes: Promise<unknown>[],
): Promise<void> {
	return waitForWrites(writes).finally(() => {
		refreshQueues(runtime, instanceIds);
	});
}

export function listInstanceIds(rows: QueueRow[]): string[] {
	const records = rows.flatMap(({ download, item }) => [download, item]);
	return [...new Set(records.flatMap((record) => record?.instanceId ?? []))];
}

function groupIdsByInstance(downloads: Download[]): [instanceId: string, ids: string[]][] {
	const groups = groupBy(downloads, ({ instanceId }) => instanceId);
	return [...groups].map(([instanceId, group]) => [instanceId, group.map(({ id }) => id)]);
}

function listChanges(
	instanceId: string,
	ids: string[],
	action: ExpectedChange["action"],
): ExpectedChange[] {
	return ids.map((id) => ({ instanceId, key: getDownloadKey({ instanceId, id }), action }));
}

function writePauseAction(
	runtime: AppRuntime,
	instanceId: string,
	ids: string[],
	action: PauseAction,
): Promise<void> {
	const changes = listChanges(instanceId, ids, action);
	return writeOptimistically(runtime, changes, CLIENT_LAG_MS, async () => {
		const client = await getClient(runtime, instanceId, "downloads");
		await (action === "pause" ? client.pauseDownloads(ids) : client.resumeDownloads(ids));
	});
}

function writeClientPause(
	runtime: AppRuntime,
	instanceId: string,
	action: PauseAction,
): Promise<void> {
	const changes = [{ instanceId, key: instanceId, action }];
	return writeOptimistically(runtime, changes, CLIENT_LAG_MS, async () =>
		(await getClient(runtime, instanceId, "downloads")).setClientPaused?.(action === "pause"),
	);
}

/** Resuming also ends the global pause of the rows' clients, under which no download runs. */
export function setRowsPaused(
	runtime: AppRuntime,
	rows: QueueRow[],
	action: PauseAction,
): Promise<void> {
	const groups = groupIdsByInstance(rows.flatMap(({ download }) => download ?? []));
	// "Resume all" must not undo what the user has since chosen for a single download.
	for (const [instanceId, ids] of groups) {
		const changedIds = new Set(ids);
		runtime.queryClient.setQueryData(getPauseAllIdsQuery(instanceId).queryKey, (pauseAllIds) =>
			pauseAllIds?.filter((id) => !changedIds.has(id)),
		);
	}
	const pausedClientIds = new Set(
		rows.filter((row) => action === "resume" && row.isClientPaused).map((row) => row.sourceId),
	);
	return refreshAfterWrites(
		runtime,
		groups.map(([instanceId]) => instanceId),
		[
			...[...pausedClientIds].map((instanceId) => writeClientPause(runtime, instanceId, action)),
			...groups.map(([instanceId, ids]) => writePauseAction(runtime, instanceId, ids, action)),
		],
	);
}

async function setClientQueuePaused(
	runtime: AppRuntime,
	client: ClientQueue,
	action: PauseAction,
): Promise<void> {
	const { instanceId, transfer } = client;
	if (transfer.isPaused !== null) {
		if (transfer.isPaused === (action === "pause")) return;
		return writeClientPause(runtime, instanceId, action);
	}
	const { queryKey } = getPauseAllIdsQuery(instanceId);
	if (action === "resume") {
		await writePauseAction(runtime, instanceId, listResumableIds(client), action);
		runtime.queryClient.setQueryData(queryKey, []);
		return;
	}
	// The ids are stored first, because a pause that times out can still have taken effect.
	const runningIds = listRunningIds(client);
	runtime.queryClient.setQueryData(queryKey, [...listResumableIds(client), ...runningIds]);
	await writePauseAction(runtime, instanceId, runningIds, action);
}

/** Uses each client's global pause. A client without one has its running downloads paused by id. */
export function setAllPaused(
	runtime: AppRuntime,
	clients: ClientQueue[],
	action: PauseAction,
): Promise<void> {
	return refreshAfterWrites(
		runtime,
		clients.map(({ instanceId }) => instanceId),
		clients.map((client) => setClientQueuePaused(runtime, client, action)),
	);
}

async function removeFromClient(
	runtime: AppRuntime,
	instanceId: string,
	ids: string[],
	options: { deleteData: boolean },
): Promise<void> {
	await (await getClient(runtime, instanceId, "downloads")).removeDownloads(ids, options);
}

function removeManagedRow(
	runtime: AppRuntime,
	row: QueueRow,
	choices: RemovalChoices,
): Promise<void> {
	const { item, download } = row;
	const { manager, client } = planRemoval(row, choices);
	if (!item || !manager) return Promise.resolve();
	const { instanceId } = item;
	const itemChange: ExpectedChange = { instanceId, key: getItemKey(item), action: "remove" };
	const changes = download ? listChanges(download.instanceId, [download.id], "remove") : [];
	return writeOptimistically(runtime, changes, CLIENT_LAG_MS, async () => {
		await writeOptimistically(runtime, [itemChange], MANAGER_LAG_MS, () =>
			limitManagerRequests(async () =>
				(await getClient(runtime, instanceId, "library")).removeQueueItem(item, manager),
			),
		);
		if (download && client)
			await removeFromClient(runtime, download.instanceId, [download.id], client);
	});
}

export function removeRows(
	runtime: AppRuntime,
	rows: QueueRow[],
	choices: RemovalChoices,
): Promise<void> {
	const unmanagedDownloads = rows.flatMap(({ download, item }) => (item ? [] : (download ?? [])));
	const { deleteData } = choices;
	return refreshAfterWrites(runtime, listInstanceIds(rows), [
		...rows.filter(({ item }) => item).map((row) => removeManagedRow(runtime, row, choices)),
		...groupIdsByInstance(unmanagedDownloads).map(([instanceId, ids]) =>
			writeOptimistically(runtime, listChanges(instanceId, ids, "remove"), CLIENT_LAG_MS, () =>
				removeFromClient(runtime, instanceId, ids, { deleteData }),
			),
		),
	]);
}

export type RetryAction = "retry_download" | "retry_import" | "grab";

async function sendRetry(
	runtime: AppRuntime,
	{ download, item }: QueueRow,
	action: RetryAction,
): Promise<void> {
	if (download && action === "retry_download")
		return (await getClient(runtime, download.instanceId, "downloads")).retryDownload(download.id);
	if (!item) return;
	const manager = await getClient(runtime, item.instanceId, "library");
	return action === "grab" ? manager.grabQueueItem?.(item) : manager.retryImport(item);
}

export function retryRow(runtime: AppRuntime, row: QueueRow, action: RetryAction): Promise<void> {
	return refreshAfterWrites(runtime, listInstanceIds([row]), [sendRetry(runtime, row, action)]);
}
