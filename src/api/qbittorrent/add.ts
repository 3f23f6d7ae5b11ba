import pLimit from "p-limit";
import type { DownloadList } from "~/models/queue/download";
import type { AddOptions, AddOutcome, DownloadSource } from "~/models/queue/download-source";
import { readMessage } from "../downloads/fields";
import { pollResult, SLOW_EFFECT_TIMEOUT_MS } from "../downloads/polling";
import { readNumber, readString } from "../http/decode";
import type { RequestOptions } from "../http/http-client";
import { encodeMultipart } from "../http/multipart";
import { parseObjects } from "../http/response";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { assertAccepted, type QbittorrentApi } from "./api";
import type { LogEntryWire } from "./wire-types";

const LOG_WARNING = 4;
/** The log can be megabytes long, so it is read only for a link that takes longer than this. */
const LOG_READ_DELAY_MS = 700;

function encodeRequest(source: DownloadSource, { category, isPaused }: AddOptions): RequestOptions {
	// Version 5 renamed "paused". Without either field the client's own default applies.
	const fields = { category, ...(isPaused && { paused: "true", stopped: "true" }) };
	if (source.type === "link") return { form: { urls: source.url, ...fields } };
	return { rawBody: encodeMultipart(fields, { ...source, fieldName: "torrents" }) };
}

/** Returns a reader of the failure that version 5 logs for `url`. It gives null while there is none. */
function createLogReader(
	api: QbittorrentApi,
	url: string,
): () => Promise<"duplicate" | ServiceError | null> {
	let lastKnownId = -1;
	return async () => {
		const entries = parseObjects<LogEntryWire>(
			await api.get("log/main", { last_known_id: lastKnownId }),
		);
		lastKnownId = entries.length > 0 ? readNumber(entries.at(-1)?.id) : lastKnownId;
		// Each attempt first logs its start, so the last entry for the URL belongs to this attempt.
		const entry = entries.filter(({ message }) => readString(message).includes(url)).at(-1);
		const message = readString(entry?.message).replace(url, "");
		if (/duplicate torrent/i.test(message)) return "duplicate";
		if (entry?.type !== LOG_WARNING) return null;
		const serverMessage = readMessage(message.replace(/^.*Reason: "(.*)"$/s, "$1")) ?? undefined;
		return new ServiceError("request_rejected", { reason: "link_fetch_failed", serverMessage });
	};
}

/**
 * Returns `DownloadClient.addDownload`. qBittorrent answers before it has fetched a link, and before 5.2
 * without the hash, so the confirmation is a new torrent in the list. Additions therefore run one by one.
 */
export function createTorrentAdder(
	api: QbittorrentApi,
	listDownloads: () => Promise<DownloadList>,
): (source: DownloadSource, options: AddOptions) => Promise<AddOutcome> {
	const runExclusive = pLimit(1);

	async function addTorrent(source: DownloadSource, options: AddOptions): Promise<AddOutcome> {
		const knownIds = new Set((await listDownloads()).downloads.map(({ id }) => id));
		const response = await api.send("torrents/add", {
			method: "POST",
			timeoutMs: TIMEOUT_MS.search,
			...encodeRequest(source, options),
		});
		if (response.status === 409 || response.text === "Fails.") return "duplicate";
		assertAccepted(response);

		const isFetched = source.type === "link" && !source.url.startsWith("magnet:");
		const readLoggedFailure = isFetched ? createLogReader(api, source.url) : null;
		const logReadTime = performance.now() + LOG_READ_DELAY_MS;
		const result = await pollResult(async () => {
			const { downloads } = await listDownloads();
			const isListed = downloads.some(
				({ id, category }) => !knownIds.has(id) && category === options.category,
			);
			if (isListed) return "added";
			return performance.now() >= logReadTime ? readLoggedFailure?.() : null;
		}, SLOW_EFFECT_TIMEOUT_MS);
		if (typeof result === "string") return result;
		throw (
			result ?? new ServiceError("unconfirmed", isFetched ? { reason: "link_not_fetched" } : {})
		);
	}

	return (source, options) => runExclusive(() => addTorrent(source, options));
}
