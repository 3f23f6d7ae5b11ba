import type { Download, DownloadList, DownloadPriority } from "~/models/queue/download";
import type { DownloadDetail } from "~/models/queue/download-detail";
import type { DetailOptions, DownloadClient } from "../capabilities/download-client";
import { confirmWrites } from "../downloads/confirmed-client";
import { HISTORY_LIMIT, KIBIBYTE, toLimitUnits, toPercent } from "../downloads/fields";
import { createListPoller } from "../downloads/list-poller";
import { confirmEffect } from "../downloads/polling";
import {
	isObject,
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	readStrings,
} from "../http/decode";
import type { RequestParameters } from "../http/encode";
import type { Connection } from "../http/http-client";
import { ServiceError, toFailure } from "../http/service-error";
import { addJob } from "./add";
import { SabnzbdApi } from "./api";
import { mapDisks, mapFile, mapHistorySlot, mapQueue, mapTransfer, mapWarnings } from "./mappers";
import { removeJobs } from "./removal";
import type {
	FileWire,
	HistorySlotWire,
	HistoryWire,
	QueueSlotWire,
	WarningWire,
} from "./wire-types";

const PRIORITIES: Partial<Record<DownloadPriority, number>> = { low: -1, normal: 0, high: 1 };
const FORCE_PRIORITY = 2;

export function createSabnzbdClient(connection: Connection): DownloadClient {
	const { instanceId } = connection;
	const api = new SabnzbdApi(connection);
	let history: Download[] = [];
	let historyRevision: number | undefined;

	const mapHistory = (slots: unknown) =>
		readObjects<HistorySlotWire>(slots).map((slot) =>
			mapHistorySlot(instanceId, slot, api.implementation),
		);

	/** SABnzbd answers `history: false` while `historyRevision` is current. */
	async function updateHistory(): Promise<void> {
		const body = await api.call("history", {
			limit: HISTORY_LIMIT,
			last_history_update: historyRevision,
		});
		if (!isObject(body.history)) return;
		const page = readObject<HistoryWire>(body.history);
		history = mapHistory(page.slots);
		historyRevision = readNumber(page.last_history_update);
	}

	/** The queue is read first, so that a job that finishes between the two calls is in the history. */
	async function readList(): Promise<DownloadList> {
		const queue = await api.getQueue();
		await updateHistory();
		const queued = mapQueue(instanceId, queue, api.implementation);
		const queuedIds = new Set(queued.map(({ id }) => id));
		const downloads = [...queued, ...history.filter(({ id }) => !queuedIds.has(id))];
		return { downloads, transfer: mapTransfer(queue, api.implementation) };
	}

	/** With `paused` false, each state is the job's own, whatever the global pause. */
	async function readQueued(ids: string[]): Promise<Download[]> {
		const queue = await api.findInQueue(ids);
		return mapQueue(instanceId, { ...queue, paused: false }, api.implementation);
	}

	async function readDownloads(ids: string[]): Promise<Download[]> {
		const queued = await readQueued(ids);
		const otherIds = ids.filter((id) => !queued.some((job) => job.id === id));
		return [...queued, ...mapHistory(await api.findInHistory(otherIds))];
	}

	async function getQueueSlot(id: string) {
		const [slot] = (await api.findInQueue([id])).slots;
		if (!slot) throw new ServiceError("request_rejected", { reason: "job_in_history" });
		return slot;
	}

	const listIds = (jobs: Download[]) => jobs.map(({ id }) => id);
	const resumeDownloads = (ids: string[]) => api.sendCommand("queue", ids, { name: "resume" });
	const sendPause = (ids: string[]) => api.sendCommand("queue", ids, { name: "pause" });
	const sendPriority = (ids: string[], value2: number | undefined) =>
		api.sendCommand("queue", ids, { name: "priority", value2 });

	async function endForce(ids: string[]): Promise<void> {
		const forced = (await readQueued(ids)).filter(({ isForced }) => isForced);
		await sendPriority(listIds(forced), PRIORITIES.normal);
	}

	/** A change of priority resumes a paused job, and a category sets its own priority. */
	async function editKeepingPause(
		mode: string,
		ids: string[],
		fields: RequestParameters,
	): Promise<void> {
		const queued = await readQueued(ids);
		if (queued.length === 0)
			throw new ServiceError("request_rejected", { reason: "job_in_history" });
		await api.sendCommand(mode, listIds(queued), fields);
		await sendPause(listIds(queued.filter(({ state }) => state === "paused")));
	}

	/** The queue call answers every wrong key alike, and version 5.2 hides that answer from a browser. */
	async function explainFailure(error: unknown, signal?: AbortSignal): Promise<unknown> {
		const { kind } = toFailure(error);
		const mayBeHidden = kind === "network_error" && connection.transport.isBrowser;
		if (kind !== "auth_failed" && !mayBeHidden) return error;
		const key = connection.secrets.apiKey;
		const body = await api.call("auth", { key }, signal).catch(() => null);
		if (body?.auth === "nzbkey") return new ServiceError("wrong_key_type");
		return body?.auth === "badkey" && mayBeHidden ? new ServiceError("auth_failed") : error;
	}

	async function getDownloadDetail(
		id: string,
		signal?: AbortSignal,
		{ omitsFiles }: DetailOptions = {},
	): Promise<DownloadDetail> {
		const [queued] = (await api.findInQueue([id], signal)).slots;
		const [ended] = queued ? [] : await api.findInHistory([id], signal);
		if (!queued && !ended) throw new ServiceError("not_found");
		const hasFileList = !omitsFiles && queued && api.implementation === "sabnzbd";
		const files = hasFileList ? (await api.call("get_files", { value: id }, signal)).files : [];
		const sizeMebibytes = readNumber(queued?.mb);
		return {
			directory: readOptionalString(ended?.storage) ?? readOptionalString(ended?.path),
			isForced: queued?.priority === "Force",
			files: readObjects<FileWire>(files).map(mapFile),
			swarm: null,
			articleHealth:
				sizeMebibytes > 0 ? 100 - toPercent(readNumber(queued?.mbmissing), sizeMebibytes) : null,
		};
	}

	async function listWarnings(signal?: AbortSignal) {
		return readObjects<WarningWire>((await api.call("warnings", {}, signal)).warnings);
	}

	const client: DownloadClient = {
		getDownloadDetail,
		resumeDownloads,
		addDownload: (source, options) => addJob(api, readDownloads, source, options),
		listDownloads: createListPoller(readList),
		priorities: Object.keys(PRIORITIES) as DownloadPriority[],
		removeDownloads: (ids, { deleteData }) => removeJobs(api, ids, deleteData),
		setCategory: (ids, category) =>
			editKeepingPause("change_cat", ids, { value2: category ?? "*" }),
		setPriority: (ids, priority) =>
			editKeepingPause("queue", ids, { name: "priority", value2: PRIORITIES[priority] }),
		listDisks: async (signal) => mapDisks(await api.getQueue({ limit: 1 }, signal)),

		async getStatus(signal) {
			// "mode=version" accepts any key, so the queue call proves the credentials.
			const queue = await api.getQueue({ limit: 1 }, signal).catch(async (error) => {
				throw await explainFailure(error, signal);
			});
			const version = readString(queue.version ?? (await api.call("version", {}, signal)).version);
			if (!version) throw new ServiceError("wrong_application");
			return { version };
		},

		async listHistory({ offset, limit }, signal) {
			await api.getQueue({ limit: 1 }, signal);
			const page = readObject<HistoryWire>(
				(await api.call("history", { start: offset, limit }, signal)).history,
			);
			if (!Array.isArray(page.slots)) throw new ServiceError("invalid_response");
			return { downloads: mapHistory(page.slots), totalCount: readNumber(page.noofslots) };
		},

		/** A forced job ignores a pause. */
		async pauseDownloads(ids) {
			await endForce(ids);
			await sendPause(ids);
		},

		async setForceStart(ids, isForced) {
			if (!isForced) return endForce(ids);
			await sendPriority(ids, FORCE_PRIORITY);
			await resumeDownloads(ids);
		},

		/** The retry mode answers `status: false` unless the job is in the queue again. */
		async retryDownload(id, { password } = {}) {
			if ((await readQueued([id])).length === 0)
				return api.sendCommand("retry", [id], { password });
			if (password) await client.setPassword?.(id, password);
			await resumeDownloads([id]);
			await confirmEffect(async () =>
				(await readQueued([id])).every(({ state }) => state !== "paused"),
			);
		},

		/** "switch" moves one job, so the order of the requests keeps the order of the selection. */
		async moveInQueue(ids, move) {
			const order = readObjects<QueueSlotWire>((await api.getQueue()).slots).map((slot) =>
				readString(slot.nzo_id),
			);
			const selected = order.filter((id) => ids.includes(id));
			if (selected.length === 0) throw new ServiceError("not_found");
			if (move === "top" || move === "down") selected.reverse();
			for (const id of selected) {
				const index = order.indexOf(id);
				const target = { top: 0, up: index - 1, down: index + 1, bottom: order.length - 1 }[move];
				const targetId = order[target];
				const isStep = move === "up" || move === "down";
				if (targetId === undefined || target === index || (isStep && ids.includes(targetId)))
					continue;
				await api.sendCommand("switch", [id], { value2: target });
				order.splice(target, 0, ...order.splice(index, 1));
			}
		},

		async renameDownload(id, name) {
			await getQueueSlot(id);
			await api.sendCommand("queue", [id], { name: "rename", value2: name });
		},

		async setPassword(id, password) {
			const { filename } = await getQueueSlot(id);
			await api.sendCommand("queue", [id], {
				name: "rename",
				value2: readString(filename),
				value3: password,
			});
			await confirmEffect(async () => (await getQueueSlot(id)).password === password);
		},

		async listCategories(signal) {
			const { categories } = await api.call("get_cats", {}, signal);
			return readStrings(categories).filter((name) => name !== "*");
		},

		async setClientPaused(isPaused) {
			await api.call(isPaused ? "pause" : "resume");
		},

		async pauseClientFor(durationMinutes) {
			await api.call("config", { name: "set_pause", value: durationMinutes });
		},

		async setSpeedLimit(limitBps) {
			// Without the "K" suffix a value up to 100 is a percentage.
			const value = limitBps === null ? 0 : `${toLimitUnits(limitBps, KIBIBYTE)}K`;
			await api.call("config", { name: "speedlimit", value });
		},

		async listHealthIssues(signal) {
			await api.getQueue({ limit: 1 }, signal);
			return api.implementation === "sabnzbd"
				? mapWarnings(instanceId, await listWarnings(signal))
				: [];
		},

		async clearWarnings() {
			await api.call("warnings", { name: "clear" });
			await confirmEffect(async () => (await listWarnings()).length === 0);
		},
	};

	return confirmWrites(client, { readDownloads });
}
