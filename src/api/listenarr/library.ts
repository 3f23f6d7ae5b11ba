import { type TitleReference, toTitleReference } from "~/models/queue/queue-item";
import type { LookupOperations } from "../capabilities/library-manager";
import type { TitleOperations } from "../capabilities/title-operations";
import {
	type JsonObject,
	readBoolean,
	readObject,
	readOptionalString,
	readString,
} from "../http/decode";
import { TIMEOUT_MS } from "../http/timeouts";
import { createEnumField, mapNamedOption } from "../managers/options";
import type { PathPreviewWire } from "../servarr/wire/lookup";
import { API_PREFIX, type ListenarrApi } from "./api";
import { mapBook, mapSearchResult } from "./book";

export type ReferenceMap = ReadonlyMap<unknown, TitleReference | null>;

export function mapBooks<Item>(
	api: ListenarrApi,
	mapRecord: (raw: JsonObject) => Item,
	signal?: AbortSignal,
): Promise<Item[]> {
	return api.http.requestLibrary(`${API_PREFIX}/library`, mapRecord, signal);
}

/** Queue and history records embed no book. The library is read only when one names an unknown id. */
export class BookReferenceCache {
	private readonly references = new Map<unknown, TitleReference | null>();

	constructor(private readonly api: ListenarrApi) {}

	/** The result is keyed by `audiobookId`. */
	async resolveRecords(records: JsonObject[], signal?: AbortSignal): Promise<ReferenceMap> {
		const unknownIds = records
			.map(({ audiobookId }) => audiobookId)
			.filter((id) => typeof id === "number" && !this.references.has(id));
		if (unknownIds.length === 0) return this.references;
		const books = await mapBooks(this.api, (raw) => mapBook(this.api.instanceId, raw), signal);
		for (const id of unknownIds) this.references.set(id, null);
		for (const book of books) this.references.set(book.remoteId, toTitleReference(book));
		return this.references;
	}
}

async function listDefaultFirst(
	api: ListenarrApi,
	path: string,
	signal?: AbortSignal,
): Promise<JsonObject[]> {
	return (await api.requestObjects(path, { signal })).sort(
		(first, second) => Number(readBoolean(second.isDefault)) - Number(readBoolean(first.isDefault)),
	);
}

/** Before version 1.11.4, adding ignores `destinationRoot` and takes the book's full path instead. */
async function createDestinationFields(
	api: ListenarrApi,
	metadata: JsonObject,
	destinationRoot: string,
): Promise<JsonObject> {
	if (await api.hasCurrentMinimumVersion("1.11.4")) return { destinationRoot };
	const { fullPath } = await api.requestObject<PathPreviewWire>("/library/preview-path", {
		method: "POST",
		json: { metadata, destinationRoot },
	});
	return { destinationPath: readString(fullPath) };
}

export function createLibraryOperations(
	api: ListenarrApi,
): Pick<TitleOperations, "listTitles" | "listQualityProfiles"> & LookupOperations {
	const { instanceId } = api;

	const listTitles: TitleOperations["listTitles"] = (signal) =>
		mapBooks(api, (raw) => mapBook(instanceId, raw), signal);

	const listQualityProfiles: TitleOperations["listQualityProfiles"] = async (signal) =>
		(await listDefaultFirst(api, "/qualityprofile", signal)).map(mapNamedOption);

	return {
		listTitles,
		listQualityProfiles,
		async lookupTitles(query, signal) {
			const json = { mode: "simple", query };
			const [results, books] = await Promise.all([
				api.requestObjects("/search", {
					method: "POST",
					json,
					timeoutMs: TIMEOUT_MS.search,
					signal,
				}),
				listTitles(signal),
			]);
			const booksByAsin = new Map(books.map((book) => [book.externalId, book]));
			return results
				.filter(({ asin }) => readOptionalString(asin))
				.map((raw) => mapSearchResult(instanceId, raw, booksByAsin.get(readString(raw.asin))));
		},
		async getAddOptions(signal) {
			const [qualityProfiles, rootFolders] = await Promise.all([
				listQualityProfiles(signal),
				listDefaultFirst(api, "/rootfolders", signal),
			]);
			return {
				qualityProfiles,
				rootFolders: rootFolders.map(({ path }) => ({ path: readString(path), freeBytes: null })),
				fields: [createEnumField("monitor", ["book", "none"])],
			};
		},
		async addTitle({ addMetadata }, { qualityProfileId, rootFolderPath, fields, searchNow }) {
			const { audiobook } = await api.requestObject("/library/add", {
				method: "POST",
				json: {
					metadata: addMetadata,
					monitored: fields.monitor !== "none",
					qualityProfileId,
					...(await createDestinationFields(api, addMetadata, rootFolderPath)),
					autoSearch: searchNow,
				},
				timeoutMs: TIMEOUT_MS.search,
			});
			return mapBook(instanceId, readObject(audiobook));
		},
	};
}
