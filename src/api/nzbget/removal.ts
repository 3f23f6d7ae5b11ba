import { assertValidId } from "../downloads/ids";
import { confirmEffect, SLOW_EFFECT_TIMEOUT_MS } from "../downloads/polling";
import type { Unverified } from "../http/decode";
import { ServiceError } from "../http/service-error";
import {
	deletesFilesOnRemoval,
	hasMovedFiles,
	isRemovedEntry,
	readPostProcessing,
} from "./mappers";
import { JOB_ID_PATTERN, type NzbgetRpc } from "./rpc";
import type { GroupWire } from "./wire-types";

type Job = { NZBID?: unknown };

const listIds = (jobs: Job[]) => jobs.map((job) => String(job.NZBID));

/** Group commands do nothing during post-processing, and a job can enter it at any time. */
async function removeFromQueue(rpc: NzbgetRpc, ids: string[], deleteData: boolean): Promise<void> {
	const listGroups = async () =>
		(await rpc.listGroups()).filter((group) => ids.includes(String(group.NZBID)));

	// Each job is cancelled once: a second "PostDelete" between two of its stages can crash version 21.
	const cancelledIds = new Set<string>();
	async function cancelPostProcessing(groups: Unverified<GroupWire>[]): Promise<void> {
		const newIds = listIds(groups.filter(readPostProcessing)).filter((id) => !cancelledIds.has(id));
		for (const id of newIds) cancelledIds.add(id);
		await rpc.editQueue("PostDelete", newIds);
	}

	if (ids.length === 0) return;
	const selected = await listGroups();
	const downloading = selected.filter((group) => !readPostProcessing(group));
	await rpc.editQueue(deleteData ? "GroupDelete" : "GroupParkDelete", listIds(downloading));
	await cancelPostProcessing(selected);
	await confirmEffect(async () => {
		const groups = await listGroups();
		await cancelPostProcessing(groups);
		return groups.length === 0;
	}, SLOW_EFFECT_TIMEOUT_MS);
}

/**
 * Whether deleting a history entry deletes its directory depends only on the entry's state, so that
 * state is read directly before the command. A removed job's own entry stays, because deleting it would
 * delete the files that were kept.
 */
export async function removeJobs(
	rpc: NzbgetRpc,
	ids: string[],
	deleteData: boolean,
): Promise<void> {
	for (const id of ids) assertValidId(id, JOB_ID_PATTERN);
	const isSelected = (job: Job) => ids.includes(String(job.NZBID));
	const listEntries = async () =>
		(await rpc.listHistory()).filter((entry) => isSelected(entry) && !isRemovedEntry(entry));

	const groups = (await rpc.listGroups()).filter(isSelected);
	await removeFromQueue(rpc, listIds(groups), deleteData);
	let entries = await listEntries();

	// A cancelled job can count as successful. Returning it to the queue is the only command that deletes its files.
	const deletableIds = deleteData ? listIds(groups.filter((group) => !hasMovedFiles(group))) : [];
	const listUndeletedIds = () =>
		listIds(entries.filter((entry) => !deletesFilesOnRemoval(entry))).filter((id) =>
			deletableIds.includes(id),
		);
	const cancelledIds = listUndeletedIds();
	if (cancelledIds.length > 0) {
		await rpc.editQueue("HistoryRedownload", cancelledIds);
		await removeFromQueue(rpc, cancelledIds, true);
		entries = await listEntries();
	}

	const removable = deleteData ? entries : entries.filter((entry) => !deletesFilesOnRemoval(entry));
	await rpc.editQueue("HistoryDelete", listIds(removable));
	if (removable.length < entries.length)
		throw new ServiceError("request_rejected", { reason: "removal_deletes_files" });
	if (listUndeletedIds().length > 0)
		throw new ServiceError("no_effect", { reason: "files_not_deleted" });
}
