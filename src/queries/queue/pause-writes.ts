import type { DownloadClient } from "~/api/capabilities/download-client";
import { t } from "~/i18n";
import { MINUTE_MS } from "~/models/duration";
import type { DownloadList } from "~/models/queue/download";
import {
	applyClientPause,
	applyPauseAction,
	updateDownloads,
} from "~/models/queue/download-updates";
import {
	filterChangeIds,
	mergeChanges,
	NO_CHANGE,
	type PauseAllChange,
	planPauseAll,
	selectResumable,
} from "~/models/queue/pause-all";
import type { PauseAction, QueueRow } from "~/models/queue/queue-row";
import { createWrite } from "~/queries/create-write";
import { createUpdate, getShownData } from "~/queries/data-updates";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getPauseAllRecord, setPauseAllRecord } from "~/state/pause-all";
import { getDownloadsQuery, readDownloads } from "./queue";
import {
	createClientStep,
	createRefusedStep,
	getClientItemKey,
	getDownloadItemKey,
	getRowItemKey,
	groupByClient,
	listIds,
} from "./queue-steps";

/** The time in which a client can still execute a pause whose response never arrived. */
const UNCONFIRMED_PAUSE_MS = MINUTE_MS;

function applyChange(
	list: DownloadList,
	change: PauseAllChange,
	action: PauseAction,
): DownloadList {
	const changedList = updateDownloads(list, new Set(change.ids), (download) =>
		applyPauseAction(download, action),
	);
	return change.pausesClient ? applyClientPause(changedList, action === "pause") : changedList;
}

async function sendChange(
	client: DownloadClient,
	{ pausesClient, ids, forcedIds }: PauseAllChange,
	action: PauseAction,
): Promise<void> {
	if (pausesClient) await client.setClientPaused?.(action === "pause");
	if (action === "pause") return client.pauseDownloads(ids);
	await client.resumeDownloads(ids);
	await client.setForceStart(forcedIds, true);
}

/** Resuming also ends the global pause of a row's client, under which no download runs. */
export const setPausedWrite = createWrite<{ rows: QueueRow[]; action: PauseAction }>({
	name: "queue.setPaused",
	getSteps(runtime, { rows, action }) {
		const groups = groupByClient(rows.flatMap(({ download }) => download ?? []));
		const clientSteps = groups.map(([instanceId, downloads]) => {
			const isClientPaused = rows.some((row) => row.sourceId === instanceId && row.isClientPaused);
			const ids = listIds(downloads);
			const change = { ...NO_CHANGE, ids, pausesClient: action === "resume" && isClientPaused };
			return createClientStep(runtime, {
				instanceId,
				itemKeys: downloads.map(getDownloadItemKey),
				updates: [
					createUpdate(getDownloadsQuery(runtime, instanceId), (list) =>
						applyChange(list, change, action),
					),
				],
				async send(client) {
					await sendChange(client, change, action);
					// Resume all must not undo what the user has since chosen for a single download.
					const record = getPauseAllRecord(runtime.store, instanceId);
					const idSet = new Set(ids);
					const remaining = filterChangeIds(record, (id) => !idSet.has(id));
					setPauseAllRecord(runtime.store, instanceId, { ...record, ...remaining });
				},
			});
		});
		const unjoinedSteps = rows
			.filter(({ download }) => !download)
			.map(({ key, sourceId }) =>
				createRefusedStep(sourceId, [getRowItemKey(key)], "download_without_client"),
			);
		return [...clientSteps, ...unjoinedSteps];
	},
	describeProgress: (confirmedCount, itemCount, { action }) =>
		t(`queue.progress.${action}`, { confirmedCount, itemCount }),
});

async function pauseClientQueue(
	runtime: AppRuntime,
	instanceId: string,
	client: DownloadClient,
): Promise<void> {
	const { store } = runtime;
	const list = await readDownloads(runtime, instanceId);
	const change = planPauseAll(list);
	const record = mergeChanges(selectResumable(getPauseAllRecord(store, instanceId), list), change);
	// The record is stored first, because a pause that times out can still take effect.
	setPauseAllRecord(store, instanceId, { ...record, settledAt: Date.now() + UNCONFIRMED_PAUSE_MS });
	await sendChange(client, change, "pause");
	setPauseAllRecord(store, instanceId, { ...record, settledAt: Date.now() });
}

async function resumeClientQueue(
	runtime: AppRuntime,
	instanceId: string,
	client: DownloadClient,
): Promise<void> {
	const { store } = runtime;
	const list = await readDownloads(runtime, instanceId);
	await sendChange(client, selectResumable(getPauseAllRecord(store, instanceId), list), "resume");
	setPauseAllRecord(store, instanceId, { ...NO_CHANGE, settledAt: 0 });
}

function createAllPausedStep(
	runtime: AppRuntime,
	instanceId: string,
	action: PauseAction,
): WriteStep {
	const query = getDownloadsQuery(runtime, instanceId);
	const shownList = getShownData(runtime, query);
	const shownChange =
		action === "pause"
			? shownList && planPauseAll(shownList)
			: getPauseAllRecord(runtime.store, instanceId);
	return createClientStep(runtime, {
		instanceId,
		itemKeys: [getClientItemKey(instanceId)],
		updates: [createUpdate(query, (list) => applyChange(list, shownChange ?? NO_CHANGE, action))],
		send: (client) =>
			(action === "pause" ? pauseClientQueue : resumeClientQueue)(runtime, instanceId, client),
	});
}

/** Pause all and Resume all. Each client is read first, so that the record holds exactly what changed. */
export const setAllPausedWrite = createWrite<{ instanceIds: string[]; action: PauseAction }>({
	name: "queue.setAllPaused",
	getSteps: (runtime, { instanceIds, action }) =>
		instanceIds.map((instanceId) => createAllPausedStep(runtime, instanceId, action)),
	describeProgress: (confirmedCount, itemCount, { action }) =>
		t(`queue.progress.${action}All`, { confirmedCount, itemCount }),
});
