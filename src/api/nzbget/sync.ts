import type { Download, DownloadList } from "~/models/queue/download";
import { HISTORY_LIMIT, readUnixTime } from "../downloads/fields";
import type { FullReadSchedule } from "../downloads/full-read-schedule";
import { readObject } from "../http/decode";
import { isRemovedEntry, mapGroups, mapHistoryEntry, mapTransfer } from "./mappers";
import type { NzbgetRpc } from "./rpc";
import type { LogEntryWire, StatusWire } from "./wire-types";

const MAX_LOG_READS_PER_POLL = 5;

/** Returns a reader that repeats the history call only when `historySchedule` is due or a job has ended. */
export function createListReader(
	instanceId: string,
	rpc: NzbgetRpc,
	historySchedule: FullReadSchedule,
): () => Promise<DownloadList> {
	const addedTimesById = new Map<string, string | null>();
	let history: Download[] = [];
	let queuedIds = new Set<string>();

	async function updateHistory(): Promise<void> {
		const entries = (await rpc.listHistory()).filter((entry) => !isRemovedEntry(entry));
		history = entries.slice(0, HISTORY_LIMIT).map((entry) => mapHistoryEntry(instanceId, entry));
	}

	/** Only the first line of a job's log has the time at which it was added. Ids ascend, so the newest come first. */
	async function updateAddedTimes(queued: Download[]): Promise<void> {
		const ids = queued
			.filter(({ id, activity }) => !addedTimesById.has(id) && activity !== "fetching_metadata")
			.map(({ id }) => Number(id))
			.sort((left, right) => right - left);
		for (const id of ids.slice(0, MAX_LOG_READS_PER_POLL)) {
			const [firstLine] = await rpc
				.callForList<LogEntryWire>("loadlog", [id, 1, 0])
				.catch(() => []);
			// With the option NzbLog off, the time at which the job was first seen is the best estimate.
			addedTimesById.set(String(id), readUnixTime(firstLine?.Time) ?? new Date().toISOString());
		}
	}

	return async () => {
		const transfer = mapTransfer(readObject<StatusWire>(await rpc.call("status")));
		const queued = mapGroups(instanceId, await rpc.listGroups(), transfer);
		const currentIds = new Set(queued.map(({ id }) => id));
		const hasJobEnded = [...queuedIds].some((id) => !currentIds.has(id));
		if (hasJobEnded || historySchedule.isDue()) await historySchedule.runFullRead(updateHistory);
		queuedIds = currentIds;
		await updateAddedTimes(queued);
		const jobs = [...queued, ...history.filter(({ id }) => !currentIds.has(id))];
		return {
			downloads: jobs.map((job) => ({ ...job, addedAt: addedTimesById.get(job.id) ?? null })),
			transfer,
		};
	};
}
