import { isObject, type JsonObject } from "./decode";
import { type HttpResponse, parseObjects, tryParseJson } from "./response";
import { ServiceError } from "./service-error";

/** Per instance. At 8 KB a film, this many still fit `MAX_RESPONSE_BYTES`. */
export const MAX_TITLE_COUNT = 60_000;

const BATCH_LENGTH = 1_000_000;

/** The array's opening bracket, then its first record up to the end of the first key. */
const ARRAY_START = /^(\s*\[)(\s*\{\s*"\w+")/;

/**
 * Parses a JSON array in batches. A batch ends where a record starts as the first one does. Text that
 * is cut inside a record is never valid JSON, so after a wrong cut the remainder is parsed at once.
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
