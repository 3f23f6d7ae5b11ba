import { confirmEffect, SLOW_EFFECT_TIMEOUT_MS } from "../downloads/polling";
import { readString, type Unverified } from "../http/decode";
import { ServiceError, toFailure } from "../http/service-error";
import type { SabnzbdApi } from "./api";
import { readDataRemoval, readPostProcessing } from "./mappers";
import type { HistorySlotWire } from "./wire-types";

type HistorySlot = Unverified<HistorySlotWire>;

const listIds = (slots: { nzo_id?: unknown }[]) => slots.map((slot) => readString(slot.nzo_id));

/** SABnzbd answers `status: false` when no job is in the expected list any more. */
function ignoreRejection(error: unknown): void {
	if (toFailure(error).kind !== "request_rejected") throw error;
}

function isBeingProcessed(slot: HistorySlot): boolean {
	const stage = readPostProcessing(slot)?.stage;
	return stage !== undefined && stage !== "waiting";
}

/**
 * Only an entry of the history database has `storage` or `retry`. Deleting a cancelled job before it is
 * there makes the post-processor delete its files, whatever `del_files` says.
 */
function isStored(slot: HistorySlot): boolean {
	return readPostProcessing(slot) === null && Boolean(slot.storage || slot.retry);
}

async function cancelPostProcessing(api: SabnzbdApi, ids: string[]): Promise<void> {
	// A cancellation stops only the current step, so it is repeated.
	await confirmEffect(async () => {
		const pendingIds = listIds((await api.findInHistory(ids)).filter((slot) => !isStored(slot)));
		await api.sendCommand("cancel_pp", pendingIds).catch(ignoreRejection);
		return pendingIds.length === 0;
	}, SLOW_EFFECT_TIMEOUT_MS);
}

/** A command applies to the queue or to the history, and succeeds without an effect on the other. */
export async function removeJobs(
	api: SabnzbdApi,
	ids: string[],
	deleteData: boolean,
): Promise<void> {
	const queuedIds = listIds((await api.findInQueue(ids)).slots);
	if (api.implementation === "emulator" && !deleteData) {
		throw new ServiceError("request_rejected", { reason: "removal_deletes_files" });
	}
	await api
		.sendCommand("queue", queuedIds, { name: "delete", del_files: Number(deleteData) })
		.catch(ignoreRejection);

	// This includes a job that left the queue after `findInQueue`.
	let slots = await api.findInHistory(ids);
	const isDeletable = (slot: HistorySlot) => readDataRemoval(slot, api.implementation) !== "never";
	const deletableIds = new Set([...queuedIds, ...listIds(slots.filter(isDeletable))]);
	const processedIds = listIds(slots.filter(isBeingProcessed));
	if (processedIds.length > 0) {
		await cancelPostProcessing(api, processedIds);
		slots = await api.findInHistory(ids);
	}

	const movedIds = listIds(slots.filter((slot) => !isDeletable(slot)));
	await api.sendCommand("history", movedIds, { name: "delete", del_files: 0 });
	await api.sendCommand("history", listIds(slots.filter(isDeletable)), {
		name: "delete",
		del_files: Number(deleteData),
	});
	if (deleteData && movedIds.some((id) => deletableIds.has(id))) {
		throw new ServiceError("no_effect", { reason: "files_not_deleted" });
	}
}
