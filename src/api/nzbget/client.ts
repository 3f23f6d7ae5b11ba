import { fromUint8Array } from "js-base64";
import type { Download, DownloadList } from "~/models/queue/download";
import type { DownloadDetail, QueueMove } from "~/models/queue/download-detail";
import type { DownloadClient } from "../capabilities/download-client";
import { HISTORY_LIMIT, KIBIBYTE, readNonNegative, toLimitUnits } from "../downloads/fields";
import { FullReadSchedule } from "../downloads/full-read-schedule";
import { assertValidId, runForIds } from "../downloads/ids";
import { createListPoller } from "../downloads/list-poller";
import {
	type JsonObject,
	readNumber,
	readObject,
	readOptionalString,
	readString,
} from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import {
	isRemovedEntry,
	mapFile,
	mapGroups,
	mapHealthIssues,
	mapHistoryEntry,
	mapTransfer,
	readInt64,
} from "./mappers";
import { NzbgetRpc } from "./rpc";

const JOB_ID_PATTERN = /^[1-9]\d*$/;
const FORCE_PRIORITY = 900;
/** The history call has no paging, so it is repeated only at this interval and after a change. */
const HISTORY_INTERVAL_MS = 60_000;

const MOVE_COMMANDS: Record<QueueMove, [command: string, parameter: string]> = {
	top: ["GroupMoveTop", ""],
	up: ["GroupMoveOffset", "-1"],
	down: ["GroupMoveOffset", "1"],
	bottom: ["GroupMoveBottom", ""],
};

/** Downloading again deletes the files, so it is the last choice. */
function selectRetryCommand(entry: JsonObject): string {
	if (entry.Kind === "URL") return "HistoryReturn";
	if (entry.RetryData === true) return "HistoryRetryFailed";
	const isDownloaded = /^(SUCCESS|WARNING|FAILURE\/(UNPACK|MOVE))/.test(readString(entry.Status));
	return isDownloaded ? "HistoryProcess" : "HistoryRedownload";
}

export function createNzbgetClient(connection: Connection): DownloadClient {
	const { instanceId } = connection;
	const rpc = new NzbgetRpc(connection);
	const historySchedule = new FullReadSchedule(HISTORY_INTERVAL_MS);
	let historyEntries: JsonObject[] = [];
	let history: Download[] = [];
	let queuedIds = new Set<string>();

	const getState = async (signal?: AbortSignal) =>
		readObject(await rpc.call("status", [], { signal }));
	const listGroups = (signal?: AbortSignal) => rpc.callForList("listgroups", [0], signal);
	const findJob = (jobs: JsonObject[], id: string) => jobs.find((job) => String(job.NZBID) === id);

	async function updateHistory(): Promise<void> {
		const entries = await rpc.callForList("history", [false]);
		historyEntries = entries.filter((entry) => !isRemovedEntry(entry)).slice(0, HISTORY_LIMIT);
		history = historyEntries.map((entry) => mapHistoryEntry(instanceId, entry));
	}

	async function readList(): Promise<DownloadList> {
		const transfer = mapTransfer(await getState());
		const queued = mapGroups(instanceId, await listGroups(), transfer);
		const currentIds = new Set(queued.map(({ id }) => id));
		const hasJobEnded = [...queuedIds].some((id) => !currentIds.has(id));
		if (hasJobEnded || historySchedule.isDue()) await historySchedule.runFullRead(updateHistory);
		queuedIds = currentIds;
		return { downloads: [...queued, ...history.filter(({ id }) => !currentIds.has(id))], transfer };
	}

	async function getHistoryEntry(id: string): Promise<JsonObject> {
		if (!findJob(historyEntries, id)) await historySchedule.runFullRead(updateHistory);
		const entry = findJob(historyEntries, id);
		if (!entry) throw new ServiceError("not_found");
		return entry;
	}

	/** Returns whether the command found a job to apply to. */
	async function editQueue(command: string, ids: string[], parameter = ""): Promise<boolean> {
		let isApplied = false;
		await runForIds(ids, JOB_ID_PATTERN, async () => {
			isApplied = (await rpc.call("editqueue", [command, parameter, ids.map(Number)])) === true;
		});
		return isApplied;
	}

	async function editJob(command: string, id: string, parameter?: string): Promise<void> {
		if (!(await editQueue(command, [id], parameter))) throw new ServiceError("request_rejected");
	}

	async function getDownloadDetail(id: string, signal?: AbortSignal): Promise<DownloadDetail> {
		assertValidId(id, JOB_ID_PATTERN);
		const group = findJob(await listGroups(signal), id);
		const job = group ?? (await getHistoryEntry(id));
		const files = group ? await rpc.callForList("listfiles", [0, 0, Number(id)], signal) : [];
		const healthPerMille = readNonNegative(job.Health);
		return {
			directory: readOptionalString(job.FinalDir) ?? readOptionalString(job.DestDir),
			isForced: readNumber(job.MaxPriority) >= FORCE_PRIORITY,
			files: files.map(mapFile),
			swarm: null,
			articleHealth: healthPerMille === null ? null : healthPerMille / 10,
		};
	}

	return {
		getDownloadDetail,
		listDownloads: createListPoller(readList),
		async setCategory(ids, category) {
			for (const id of ids) await editJob("GroupApplyCategory", id, category ?? "");
		},

		async getStatus(signal) {
			// An account that may only add downloads passes "version" but not "status".
			await getState(signal);
			const version = readString(await rpc.call("version", [], { signal }));
			if (!version) throw new ServiceError("wrong_application");
			return { version };
		},

		async pauseDownloads(ids) {
			await editQueue("GroupPause", ids);
		},

		async resumeDownloads(ids) {
			await editQueue("GroupResume", ids);
		},

		removeDownloads: (ids, { deleteData }) =>
			runForIds(ids, JOB_ID_PATTERN, async () => {
				const groups = await listGroups();
				const groupIds = ids.filter((id) => findJob(groups, id));
				// A job that the user saw in the queue may have failed since. Deleting its history entry
				// would delete files that the user chose to keep.
				const historyIds = ids.filter(
					(id) => !groupIds.includes(id) && (deleteData || !queuedIds.has(id)),
				);
				await historySchedule.runCommand(async () => {
					await editQueue(deleteData ? "GroupDelete" : "GroupParkDelete", groupIds);
					await editQueue("HistoryDelete", historyIds);
				});
			}),

		async retryDownload(id) {
			assertValidId(id, JOB_ID_PATTERN);
			if (findJob(await listGroups(), id)) return editJob("GroupResume", id);
			const command = selectRetryCommand(await getHistoryEntry(id));
			await historySchedule.runCommand(() => editJob(command, id));
		},

		async moveInQueue(ids, move) {
			const [command, parameter] = MOVE_COMMANDS[move];
			for (const id of ids) await editJob(command, id, parameter);
		},

		async setForceStart(ids, isForced) {
			for (const id of ids) {
				await editJob("GroupSetPriority", id, String(isForced ? FORCE_PRIORITY : 0));
				if (isForced) await editJob("GroupResume", id);
			}
		},

		async addDownload(source, { category }) {
			const [fileName, content] =
				source.type === "link"
					? ["", source.url]
					: [`${source.name.replace(/\.nzb$/i, "")}.nzb`, fromUint8Array(source.bytes)];
			const params = [fileName, content, category ?? "", 0, false, false, "", 0, "SCORE"];
			const id = await historySchedule.runCommand(() =>
				rpc.call("append", params, { timeoutMs: TIMEOUT_MS.search }),
			);
			if (readNumber(id) <= 0) throw new ServiceError("request_rejected");
			if (findJob(await listGroups(), String(id))) return "added";

			// An invalid or duplicate NZB also gets an id, and goes directly to the history.
			const entry = findJob(await rpc.callForList("history", [false]), String(id));
			if (!entry) return "added";
			if (isRemovedEntry(entry)) return "duplicate";
			const { state, errorMessage } = mapHistoryEntry(instanceId, entry);
			if (state !== "failed") return "added";
			throw new ServiceError("request_rejected", { serverMessage: errorMessage ?? undefined });
		},

		async listCategories(signal) {
			const options = await rpc.callForList("config", [], signal);
			return options
				.filter((option) => /^Category\d+\.Name$/i.test(readString(option.Name)) && option.Value)
				.map((option) => readString(option.Value));
		},

		async setClientPaused(isPaused) {
			await rpc.call(isPaused ? "pausedownload" : "resumedownload");
		},

		async setSpeedLimit(limitBps) {
			await rpc.call("rate", [limitBps === null ? 0 : toLimitUnits(limitBps, KIBIBYTE)]);
		},

		listHealthIssues: async (signal) => mapHealthIssues(instanceId, await getState(signal)),

		async listDisks(signal) {
			const state = await getState(signal);
			const { freeBytes } = mapTransfer(state);
			const totalBytes = readInt64(state, "TotalDiskSpace") || null;
			return freeBytes === null ? [] : [{ label: "Completed downloads", freeBytes, totalBytes }];
		},
	};
}
