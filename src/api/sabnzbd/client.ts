import type { Download } from "~/models/queue/download";
import type { DownloadDetail } from "~/models/queue/download-detail";
import type { DownloadClient } from "../capabilities/download-client";
import { HISTORY_LIMIT, KIBIBYTE, toLimitUnits, toPercent } from "../downloads/fields";
import { assertValidId, runForIds } from "../downloads/ids";
import { createListPoller } from "../downloads/list-poller";
import {
	isObject,
	type JsonObject,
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
import { SabnzbdApi } from "./api";
import { mapDisks, mapFile, mapHistorySlot, mapQueue, mapTransfer, mapWarnings } from "./mappers";

/** The excluded words select every job of that kind. */
const JOB_ID_PATTERN = /^(?!(all|failed|completed)$)[\w-]+$/i;
const PRIORITY = { normal: 0, force: 2 };

export function createSabnzbdClient(connection: Connection): DownloadClient {
	const { instanceId } = connection;
	const api = new SabnzbdApi(connection);
	let history: Download[] = [];
	let historyRevision: number | undefined;

	async function getQueue(fields?: RequestParameters, signal?: AbortSignal): Promise<JsonObject> {
		const { queue } = await api.call("queue", fields, signal);
		if (!isObject(queue)) throw new ServiceError("invalid_response");
		return queue;
	}

	/** SABnzbd answers `history: false` while `historyRevision` is current. */
	async function updateHistory(): Promise<void> {
		const fields = { limit: HISTORY_LIMIT, last_history_update: historyRevision };
		const body = await api.call("history", fields);
		if (!isObject(body.history)) return;
		history = readObjects(body.history.slots).map((slot) => mapHistorySlot(instanceId, slot));
		historyRevision = readNumber(body.history.last_history_update);
	}

	/** Commands for a job differ by the list that holds it, and succeed silently on the other list. */
	async function findSlots(list: "queue" | "history", ids: string[], signal?: AbortSignal) {
		for (const id of ids) assertValidId(id, JOB_ID_PATTERN);
		const body = await api.call(list, { nzo_ids: ids.join(","), limit: ids.length }, signal);
		const slots = readObjects(readObject(body[list]).slots);
		return slots.filter((slot) => ids.includes(readString(slot.nzo_id)));
	}

	function sendCommand(mode: string, ids: string[], fields?: RequestParameters): Promise<void> {
		return runForIds(ids, JOB_ID_PATTERN, () =>
			api.call(mode, { ...fields, value: ids.join(",") }),
		);
	}

	/** The queue call gives one answer for any wrong key, which version 5.2 hides from a browser. */
	async function explainFailure(error: unknown, signal?: AbortSignal): Promise<unknown> {
		const { kind } = toFailure(error);
		const mayBeHidden = kind === "network_error" && connection.transport.isBrowser;
		if (kind !== "auth_failed" && !mayBeHidden) return error;
		const key = connection.secrets.apiKey;
		const body = await api.call("auth", { key }, signal).catch(() => null);
		if (body?.auth === "nzbkey") return new ServiceError("wrong_key_type");
		return body?.auth === "badkey" && mayBeHidden ? new ServiceError("auth_failed") : error;
	}

	async function getDownloadDetail(id: string, signal?: AbortSignal): Promise<DownloadDetail> {
		const [queued] = await findSlots("queue", [id], signal);
		const [slot] = queued ? [queued] : await findSlots("history", [id], signal);
		if (!slot) throw new ServiceError("not_found");
		const files = queued ? (await api.call("get_files", { value: id }, signal)).files : [];
		const sizeMebibytes = readNumber(slot.mb);
		return {
			directory: readOptionalString(slot.storage) ?? readOptionalString(slot.path),
			isForced: slot.priority === "Force",
			files: readObjects(files).map(mapFile),
			swarm: null,
			articleHealth:
				sizeMebibytes > 0 ? 100 - toPercent(readNumber(slot.mbmissing), sizeMebibytes) : null,
		};
	}

	const resumeDownloads = (ids: string[]) => sendCommand("queue", ids, { name: "resume" });

	return {
		getDownloadDetail,
		resumeDownloads,
		pauseDownloads: (ids) => sendCommand("queue", ids, { name: "pause" }),
		setCategory: (ids, category) => sendCommand("change_cat", ids, { value2: category ?? "*" }),

		async getStatus(signal) {
			// "mode=version" answers any key.
			const queue = await getQueue({ limit: 1 }, signal).catch(async (error) => {
				throw await explainFailure(error, signal);
			});
			const version = readString(queue.version);
			if (!version) throw new ServiceError("wrong_application");
			return { version };
		},

		// The queue is read first, so a job that finishes between the two calls is not missed.
		listDownloads: createListPoller(async () => {
			const queue = await getQueue();
			await updateHistory();
			const queued = mapQueue(instanceId, queue);
			const queuedIds = new Set(queued.map(({ id }) => id));
			const downloads = [...queued, ...history.filter(({ id }) => !queuedIds.has(id))];
			return { downloads, transfer: mapTransfer(queue) };
		}),

		removeDownloads: (ids, { deleteData }) =>
			runForIds(ids, JOB_ID_PATTERN, async () => {
				const queuedIds = (await findSlots("queue", ids)).map((slot) => readString(slot.nzo_id));
				const historyIds = ids.filter((id) => !queuedIds.includes(id));
				const fields = { name: "delete", del_files: deleteData ? 1 : 0 };
				await sendCommand("queue", queuedIds, fields);
				await sendCommand("history", historyIds, fields);
			}),

		async retryDownload(id) {
			const [queued] = await findSlots("queue", [id]);
			await (queued ? resumeDownloads([id]) : sendCommand("retry", [id]));
		},

		async moveInQueue(movedIds, move) {
			for (const id of movedIds) {
				assertValidId(id, JOB_ID_PATTERN);
				const ids = readObjects((await getQueue()).slots).map((slot) => slot.nzo_id);
				const index = ids.indexOf(id);
				if (index === -1) throw new ServiceError("not_found");
				const target = { top: 0, up: index - 1, down: index + 1, bottom: ids.length - 1 }[move];
				if (ids[target] !== undefined) await sendCommand("switch", [id], { value2: target });
			}
		},

		async setForceStart(ids, isForced) {
			const priority = isForced ? PRIORITY.force : PRIORITY.normal;
			await sendCommand("queue", ids, { name: "priority", value2: priority });
			if (isForced) await resumeDownloads(ids);
		},

		async addDownload(source, { category }) {
			await (source.type === "link"
				? api.call("addurl", { name: source.url, cat: category })
				: api.uploadNzb(source, category));
			return "added";
		},

		async listCategories(signal) {
			const { categories } = await api.call("get_cats", {}, signal);
			return readStrings(categories).filter((name) => name !== "*");
		},

		async setClientPaused(isPaused) {
			await api.call(isPaused ? "pause" : "resume");
		},

		async setSpeedLimit(limitBps) {
			// Without the "K" suffix a value up to 100 is a percentage.
			const value = limitBps === null ? 0 : `${toLimitUnits(limitBps, KIBIBYTE)}K`;
			await api.call("config", { name: "speedlimit", value });
		},

		async listHealthIssues(signal) {
			const { warnings } = await api.call("warnings", {}, signal);
			return mapWarnings(instanceId, readObjects(warnings));
		},

		listDisks: async (signal) => mapDisks(await getQueue({ limit: 1 }, signal)),
	};
}
