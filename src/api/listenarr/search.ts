import { HOUR_MS } from "~/models/duration";
import type { DownloadProtocol, Release } from "~/models/library/release";
import type { SearchOperations } from "../capabilities/title-operations";
import {
	readEnum,
	readNumber,
	readOptionalNumber,
	readOptionalString,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ListenarrApi } from "./api";
import { readInstant } from "./book";
import type { BookReleaseWire, BookWire, SearchAndDownloadWire } from "./wire-types";

const PROTOCOLS: Record<string, DownloadProtocol> = {
	torrent: "torrent",
	usenet: "usenet",
	nzb: "usenet",
};

function mapRelease(instanceId: string, raw: Unverified<BookReleaseWire>): Release {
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
		languages: [],
		customFormats: [],
		flags: [],
		isPack: false,
		mappedTitleId: null,
		grabMetadata: {},
	};
}

export function createSearchOperations(api: ListenarrApi): SearchOperations {
	const timeoutMs = TIMEOUT_MS.search;

	/** Listenarr has no command queue: it answers when the search has ended, with 200 for any outcome. */
	async function searchBook(audiobookId: number): Promise<void> {
		const { success, message } = await api.requestObject<SearchAndDownloadWire>(
			"/download/search-and-download",
			{ method: "POST", json: { audiobookId }, timeoutMs },
		);
		if (success === true) return;
		throw new ServiceError("no_effect", {
			serverMessage: readOptionalString(message) ?? undefined,
		});
	}

	return {
		async searchNow({ titleId }) {
			await searchBook(titleId);
			return { status: "completed", grabCount: 1 };
		},
		async queueSearch(scopes) {
			for (const { titleId } of scopes) await searchBook(titleId);
		},
		canListReleases: () => true,
		async listReleases({ titleId }, signal) {
			const { title, authors } = await api.requestObject<BookWire>(`/library/${titleId}`, {
				signal,
			});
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
