import { isObject, type JsonObject } from "./decode";
import { type HttpResponse, parseObjects, tryParseJson } from "./response";
import { ServiceError } from "./service-error";

/** The limit per instance. At 8 KB per movie, a library of this size still fits `MAX_RESPONSE_BYTES`. */
export const MAX_TITLE_COUNT = 60_000;

const BATCH_LENGTH = 1_000_000;

/** Captures the array's opening bracket, then the start of its first record, such as `{"title"`. */
const ARRAY_START = /^(\s*\[)(\s*\{\s*"\w+")/;

/**
 * Parses a JSON array in batches of about `BATCH_LENGTH` characters. A batch ends before the next
 * comma that `recordStart` follows. When that match is inside a record, the batch is not valid
 * JSON, and the remaining text is parsed as one batch.
 */
function* parseBatches(response: HttpResponse): Generator<JsonObject[]> {
	const { text } = response;
	const [, opening, recordStart] = ARRAY_START.exec(text) ?? [];
	if (!opening) return yield parseObjects(response);

	let startIndex = opening.length;
	for (;;) {
		const endIndex = text.indexOf(`,${recordStart}`, startIndex + BATCH_LENGTH);
		if (endIndex < 0) break;
		const batch = tryParseJson({ ...response, text: `[${text.slice(startIndex, endIndex)}]` });
		if (!Array.isArray(batch)) break;
		yield batch.filter(isObject);
		startIndex = endIndex + 1;
	}
	yield parseObjects({ ...response, text: `[${text.slice(startIndex)}` });
}

/** Maps a library's records. The UI runs between batches, and only one batch's raw records are in memory. */
export async function mapLibraryResponse<Item>(
	response: HttpResponse,
	mapRecord: (raw: JsonObject) => Item,
): Promise<Item[]> {
	const items: Item[] = [];
	for (const records of parseBatches(response)) {
		if (items.length + records.length > MAX_TITLE_COUNT) throw new ServiceError("too_many_titles");
		if (items.length > 0) await new Promise((resolve) => setTimeout(resolve));
		for (const raw of records) items.push(mapRecord(raw));
	}
	return items;
}
