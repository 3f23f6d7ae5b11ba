import type { Download, DownloadPriority } from "~/models/queue/download";
import type { DownloadDetail, QueueMove } from "~/models/queue/download-detail";
import type { DetailOptions, DownloadClient } from "../capabilities/download-client";
import { confirmWrites } from "../downloads/confirmed-client";
import { KIBIBYTE, readNonNegative, toLimitUnits } from "../downloads/fields";
import { FullReadSchedule } from "../downloads/full-read-schedule";
import { assertValidId } from "../downloads/ids";
import { createListPoller } from "../downloads/list-poller";
import { confirmEffect } from "../downloads/polling";
import {
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import type { Connection } from "../http/http-client";
import { ServiceError } from "../http/service-error";
import { addJob } from "./add";
import {
	FORCE_PRIORITY,
	isRemovedEntry,
	mapFile,
	mapGroups,
	mapHealthIssues,
	mapHistoryEntry,
	mapTransfer,
	PRIORITIES,
	readInt64,
} from "./mappers";
import { removeJobs } from "./removal";
import { JOB_ID_PATTERN, NzbgetRpc } from "./rpc";
import { createListReader } from "./sync";
import type { FileWire, HistoryEntryWire, OptionWire, StatusWire } from "./wire-types";

/** The history call has no paging, so a poll repeats it only at this interval and after a change. */
const HISTORY_INTERVAL_MS = 60_000;
const PASSWORD_PARAMETER = "*Unpack:Password";

const MOVE_COMMANDS: Record<QueueMove, [command: string, parameter: string]> = {
	top: ["GroupMoveTop", ""],
	up: ["GroupMoveOffset", "-1"],
	down: ["GroupMoveOffset", "1"],
	bottom: ["GroupMoveBottom", ""],
};

/** "HistoryRedownload" deletes the job's files, so it is used only when no other command applies. */
function selectRetryCommand(entry: Unverified<HistoryEntryWire>): string {
	if (entry.Kind === "URL") return "HistoryReturn";
	const isDownloaded = /^(SUCCESS|WARNING\/(?!HEALTH|DAMAGED)|FAILURE\/(UNPACK|MOVE))/.test(
		readString(entry.Status),
	);
	if (isDownloaded) return "HistoryProcess";
	return entry.RetryData === true ? "HistoryRetryFailed" : "HistoryRedownload";
}

function findJob<Job extends { NZBID?: unknown }>(jobs: Job[], id: string): Job | undefined {
	return jobs.find((job) => String(job.NZBID) === id);
}

export function createNzbgetClient(connection: Connection): DownloadClient {
	const { instanceId } = connection;
	const rpc = new NzbgetRpc(connection);
	const historySchedule = new FullReadSchedule(HISTORY_INTERVAL_MS);

	const getServerStatus = async (signal?: AbortSignal) =>
		readObject<StatusWire>(await rpc.call("status", [], { signal }));
	const listEntries = async (signal?: AbortSignal) =>
		(await rpc.listHistory(signal)).filter((entry) => !isRemovedEntry(entry));

	/** With `isPaused` false, each state is the job's own, whatever the global pause. */
	async function readQueued(ids: string[]): Promise<Download[]> {
		for (const id of ids) assertValidId(id, JOB_ID_PATTERN);
		const queued = mapGroups(instanceId, await rpc.listGroups(), { isPaused: false, speedBps: 0 });
		return queued.filter(({ id }) => ids.includes(id));
	}

	async function readDownloads(ids: string[]): Promise<Download[]> {
		const queued = await readQueued(ids);
		if (queued.length === ids.length) return queued;
		const entries = (await listEntries()).filter((entry) => ids.includes(String(entry.NZBID)));
		return [...queued, ...entries.map((entry) => mapHistoryEntry(instanceId, entry))];
	}

	async function getHistoryEntry(
		id: string,
		signal?: AbortSignal,
	): Promise<Unverified<HistoryEntryWire>> {
		const entry = findJob(await listEntries(signal), id);
		if (!entry) throw new ServiceError("not_found");
		return entry;
	}

	async function editGroups(command: string, ids: string[], parameter?: string): Promise<void> {
		if (await rpc.editQueue(command, ids, parameter)) return;
		throw new ServiceError("request_rejected", { reason: "job_in_history" });
	}

	async function endForce(ids: string[]): Promise<void> {
		const forcedIds = (await readQueued(ids))
			.filter(({ isForced }) => isForced)
			.map(({ id }) => id);
		await rpc.editQueue("GroupSetPriority", forcedIds, String(PRIORITIES.normal));
	}

	/** "GroupResume" also resumes the repair files, which NZBGet otherwise fetches only when it needs them. */
	async function resumeDownloads(ids: string[]): Promise<void> {
		if (await rpc.editQueue("GroupResume", ids)) await rpc.editQueue("GroupPauseExtraPars", ids);
	}

	async function setPassword(id: string, password: string): Promise<void> {
		await editGroups("GroupSetParameter", [id], `${PASSWORD_PARAMETER}=${password}`);
		await confirmEffect(async () => {
			const parameters = readObjects<OptionWire>(findJob(await rpc.listGroups(), id)?.Parameters);
			return (
				readString(parameters.find(({ Name }) => Name === PASSWORD_PARAMETER)?.Value) === password
			);
		});
	}

	async function retryEntry(id: string, password: string | undefined): Promise<void> {
		const entry = await getHistoryEntry(id);
		if (password)
			await rpc.editQueue("HistorySetParameter", [id], `${PASSWORD_PARAMETER}=${password}`);
		await rpc.editQueue(selectRetryCommand(entry), [id]);
		// A job that has already ended again has a new `HistoryTime`.
		await confirmEffect(async () => {
			if (findJob(await rpc.listGroups(), id)) return true;
			const current = findJob(await listEntries(), id);
			return current?.HistoryTime !== entry.HistoryTime || current?.Status !== entry.Status;
		});
	}

	async function getDownloadDetail(
		id: string,
		signal?: AbortSignal,
		{ omitsFiles }: DetailOptions = {},
	): Promise<DownloadDetail> {
		assertValidId(id, JOB_ID_PATTERN);
		const group = findJob(await rpc.listGroups(signal), id);
		const job = group ?? (await getHistoryEntry(id, signal));
		const files =
			group && !omitsFiles
				? await rpc.callForList<FileWire>("listfiles", [0, 0, Number(id)], signal)
				: [];
		const healthPerMille = readNonNegative(job.Health);
		return {
			directory: readOptionalString(job.FinalDir) ?? readOptionalString(job.DestDir),
			isForced: readNumber(group?.MaxPriority) >= FORCE_PRIORITY,
			files: files.map(mapFile),
			swarm: null,
			articleHealth: healthPerMille === null ? null : healthPerMille / 10,
		};
	}

	const client: DownloadClient = {
		getDownloadDetail,
		resumeDownloads,
		setPassword,
		listDownloads: createListPoller(createListReader(instanceId, rpc, historySchedule)),
		priorities: Object.keys(PRIORITIES) as DownloadPriority[],
		addDownload: (source, options) =>
			historySchedule.runCommand(() => addJob(rpc, source, options)),
		removeDownloads: (ids, { deleteData }) =>
			historySchedule.runCommand(() => removeJobs(rpc, ids, deleteData)),
		setCategory: (ids, category) => editGroups("GroupApplyCategory", ids, category ?? ""),
		setPriority: (ids, priority) =>
			editGroups("GroupSetPriority", ids, String(PRIORITIES[priority])),
		renameDownload: (id, name) => editGroups("GroupSetName", [id], name),
		moveInQueue: (ids, move) => editGroups(MOVE_COMMANDS[move][0], ids, MOVE_COMMANDS[move][1]),
		listHealthIssues: async (signal) => mapHealthIssues(instanceId, await getServerStatus(signal)),

		async getStatus(signal) {
			// An account that may only add downloads passes "version" but not "status".
			await getServerStatus(signal);
			const version = readString(await rpc.call("version", [], { signal }));
			if (!version) throw new ServiceError("wrong_application");
			return { version };
		},

		async listHistory({ offset, limit }, signal) {
			const entries = await listEntries(signal);
			const downloads = entries
				.slice(offset, offset + limit)
				.map((entry) => mapHistoryEntry(instanceId, entry));
			return { downloads, totalCount: entries.length };
		},

		async pauseDownloads(ids) {
			await endForce(ids);
			await rpc.editQueue("GroupPause", ids);
		},

		async setForceStart(ids, isForced) {
			if (!isForced) return endForce(ids);
			await editGroups("GroupSetPriority", ids, String(FORCE_PRIORITY));
			await resumeDownloads(ids);
		},

		async retryDownload(id, { password } = {}) {
			if ((await readQueued([id])).length === 0)
				return historySchedule.runCommand(() => retryEntry(id, password));
			if (password) await setPassword(id, password);
			await resumeDownloads([id]);
			await confirmEffect(async () =>
				(await readQueued([id])).every(({ state }) => state !== "paused"),
			);
		},

		/** The result of "config" also has passwords, so only the category names leave this function. */
		async listCategories(signal) {
			const options = await rpc.callForList<OptionWire>("config", [], signal);
			return options
				.filter((option) => /^Category\d+\.Name$/i.test(readString(option.Name)) && option.Value)
				.map((option) => readString(option.Value));
		},

		async setClientPaused(isPaused) {
			await rpc.call(isPaused ? "pausedownload" : "resumedownload");
		},

		async pauseClientFor(durationMinutes) {
			await rpc.call("pausedownload");
			await rpc.call("scheduleresume", [durationMinutes * 60]);
		},

		async setSpeedLimit(limitBps) {
			await rpc.call("rate", [limitBps === null ? 0 : toLimitUnits(limitBps, KIBIBYTE)]);
		},

		async listDisks(signal) {
			const status = await getServerStatus(signal);
			const { freeBytes } = mapTransfer(status);
			const totalBytes = readInt64(status, "TotalDiskSpace") || null;
			const purpose = "completed_downloads";
			return freeBytes === null ? [] : [{ label: purpose, purpose, freeBytes, totalBytes }];
		},
	};

	return confirmWrites(client, { readDownloads });
}
