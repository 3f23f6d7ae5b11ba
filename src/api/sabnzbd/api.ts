import type { FailureKind } from "~/models/failure";
import { readMessage } from "../downloads/fields";
import { assertValidId, runForIds } from "../downloads/ids";
import { assertNoProxyChallenge } from "../downloads/proxy-challenge";
import { isObject, readObject, readObjects, readString, type Unverified } from "../http/decode";
import type { RequestParameters } from "../http/encode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import { encodeMultipart } from "../http/multipart";
import { assertSuccess, type HttpResponse, parseObject } from "../http/response";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type {
	HistorySlotWire,
	HistoryWire,
	QueueSlotWire,
	QueueWire,
	ResponseWire,
} from "./wire-types";

type ResponseBody = Unverified<ResponseWire>;

/**
 * The program that serves the API. `nzbdav` and `emulator`, such as Decypharr, implement only adding,
 * listing and removing. `emulator` deletes a job's files whatever `del_files` says.
 */
export type Implementation = "sabnzbd" | "nzbdav" | "emulator";

/** SABnzbd reads the excluded words as selectors for every job of that kind. */
const JOB_ID_PATTERN = /^(?!(all|failed|completed)$)[\w-]+$/i;

/** Early 3.x versions apply `nzo_ids` to only part of the history, or not at all, so `limit` allows for other jobs. */
const EXTRA_HISTORY_SLOTS = 1_000;

/** SABnzbd's queue always has `paused` and `version`. nzbdav's lacks `version`, and Decypharr's `paused`. */
function identifyImplementation(queue: Unverified<QueueWire>): Implementation {
	if (typeof queue.paused !== "boolean") return "emulator";
	return queue.version === undefined ? "nzbdav" : "sabnzbd";
}

/** Depending on the version, these texts arrive with status 200 or 403, as plain text or as JSON. */
function findRejectionKind(text: string): FailureKind | null {
	if (/^(error: )?API Key (Incorrect|Required)/.test(text)) return "auth_failed";
	return /^(Access|External internet access) denied/.test(text) ? "host_not_allowed" : null;
}

function readBody(response: HttpResponse): ResponseBody {
	const httpStatus = response.status;
	assertNoProxyChallenge(response);
	const rejectionKind = findRejectionKind(response.text);
	if (rejectionKind) throw new ServiceError(rejectionKind, { httpStatus });
	assertSuccess(response);

	const body = parseObject<ResponseWire>(response);
	if (body.status !== false) return body;
	throw new ServiceError(findRejectionKind(readString(body.error)) ?? "request_rejected", {
		serverMessage: readMessage(body.error) ?? undefined,
	});
}

/** Every call is a POST, which keeps the API key out of URLs and of proxies' access logs. */
export class SabnzbdApi {
	/** As of the last `getQueue`. */
	implementation: Implementation = "sabnzbd";
	private readonly http: HttpClient;
	private readonly commonFields: Record<string, string>;

	constructor(connection: Connection) {
		this.http = new HttpClient(connection);
		this.commonFields = { output: "json", apikey: connection.secrets.apiKey };
	}

	call(mode: string, fields: RequestParameters = {}, signal?: AbortSignal): Promise<ResponseBody> {
		return this.post({ form: { mode, ...fields, ...this.commonFields }, signal });
	}

	/** nzbdav reads ids only from the query, with one `value` for each. */
	sendCommand(mode: string, ids: string[], fields?: RequestParameters): Promise<void> {
		return runForIds(ids, JOB_ID_PATTERN, () =>
			this.implementation === "nzbdav"
				? this.post({ query: { value: ids }, form: { mode, ...fields, ...this.commonFields } })
				: this.call(mode, { ...fields, value: ids.join(",") }),
		);
	}

	async getQueue(fields?: RequestParameters, signal?: AbortSignal): Promise<Unverified<QueueWire>> {
		const { queue } = await this.call("queue", fields, signal);
		if (!isObject(queue)) throw new ServiceError("invalid_response");
		this.implementation = identifyImplementation(queue);
		return queue;
	}

	/** Returns the queue with only the slots of `ids`. nzbdav ignores `nzo_ids`, so they are filtered here. */
	async findInQueue(
		ids: string[],
		signal?: AbortSignal,
	): Promise<Unverified<QueueWire> & { slots: Unverified<QueueSlotWire>[] }> {
		for (const id of ids) assertValidId(id, JOB_ID_PATTERN);
		const queue = await this.getQueue({ nzo_ids: ids.join(",") }, signal);
		const slots = readObjects<QueueSlotWire>(queue.slots);
		return { ...queue, slots: slots.filter((slot) => ids.includes(readString(slot.nzo_id))) };
	}

	async findInHistory(ids: string[], signal?: AbortSignal): Promise<Unverified<HistorySlotWire>[]> {
		if (ids.length === 0) return [];
		for (const id of ids) assertValidId(id, JOB_ID_PATTERN);
		const { history } = await this.call(
			"history",
			{ nzo_ids: ids.join(","), limit: ids.length + EXTRA_HISTORY_SLOTS },
			signal,
		);
		const slots = readObjects<HistorySlotWire>(readObject<HistoryWire>(history).slots);
		return slots.filter((slot) => ids.includes(readString(slot.nzo_id)));
	}

	uploadNzb(
		file: { name: string; bytes: Uint8Array },
		options: Record<string, string | null>,
	): Promise<ResponseBody> {
		const fields = { mode: "addfile", ...options, ...this.commonFields };
		// SABnzbd selects its parser by the file extension.
		const name = /\.nzb$/i.test(file.name) ? file.name : `${file.name}.nzb`;
		const rawBody = encodeMultipart(fields, { fieldName: "name", name, bytes: file.bytes });
		return this.post({ rawBody, timeoutMs: TIMEOUT_MS.search });
	}

	private async post(options: RequestOptions): Promise<ResponseBody> {
		return readBody(await this.http.send("/api", { ...options, method: "POST" }));
	}
}
