import { HOUR_MS } from "~/models/duration";
import type { CommandOutcome, DownloadProtocol, Release } from "~/models/library/release";
import type { SearchOperations } from "../capabilities/library-manager";
import {
	type JsonObject,
	readBoolean,
	readEnum,
	readNumber,
	readOptionalNumber,
	readOptionalString,
	readString,
	readStrings,
} from "../http/decode";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ListenarrApi } from "./api";
import { readInstant } from "./book";

const PROTOCOLS: Record<string, DownloadProtocol> = {
	torrent: "torrent",
	usenet: "usenet",
	nzb: "usenet",
};

function mapRelease(instanceId: string, raw: JsonObject): Release {
	const ageMs = Date.now() - Date.parse(readInstant(raw.publishedDate));
	return {
		instanceId,
		guid: readString(raw.downloadReference),
		indexerId: readNumber(raw.indexerId),
		indexerName: readString(raw.source),
		title: readString(raw.title),
		protocol: readEnum<DownloadProtocol | null>(
			readString(raw.downloadType).toLowerCase(),
			PROTOCOLS,
			null,
		),
		sizeBytes: readNumber(raw.size),
		ageHours: readOptionalNumber(ageMs / HOUR_MS),
		seederCount: readOptionalNumber(raw.seeders),
		quality: readOptionalString(raw.quality),
		score: null,
		rejections: [],
	};
}

export function createSearchOperations(api: ListenarrApi): SearchOperations {
	const timeoutMs = TIMEOUT_MS.search;

	/** Listenarr has no command queue: it answers when the search has ended, with 200 for any outcome. */
	async function searchBook(audiobookId: number, signal?: AbortSignal): Promise<CommandOutcome> {
		const { success, message } = await api.requestObject("/download/search-and-download", {
			method: "POST",
			json: { audiobookId },
			timeoutMs,
			signal,
		});
		return { succeeded: readBoolean(success), message: readOptionalString(message) };
	}

	return {
		searchNow: ({ titleId }, signal) => searchBook(titleId, signal),
		async queueSearch(bookIds) {
			for (const bookId of bookIds) await searchBook(bookId);
		},
		canListReleases: () => true,
		async listReleases({ titleId }, signal) {
			const { title, authors } = await api.requestObject(`/library/${titleId}`, { signal });
			const query = [readString(title), ...readStrings(authors).slice(0, 1)].join(" ");
			const releases = await api.requestObjects("/search/indexers", {
				query: { query },
				timeoutMs,
				signal,
			});
			return releases.map((raw) => mapRelease(api.instanceId, raw));
		},
		async grabRelease({ guid }, { titleId }) {
			const json = { downloadReference: guid, audiobookId: titleId };
			await api.request("/download/send", { method: "POST", json, timeoutMs });
		},
	};
}
