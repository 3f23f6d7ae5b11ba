import type { TransportResponse } from "~/platform/transport/types";
import { delay } from "../delay";
import { isObject, type JsonObject } from "./decode";
import { parseObjects, tryParseJson } from "./response";
import { ServiceError } from "./service-error";

/** The limit per instance. */
export const MAX_TITLE_COUNT = 60_000;

/** The text that may wait for the end of its record. A movie takes about 6,000 characters. */
export const MAX_UNPARSED_LENGTH = 2_000_000;

/** The UI runs after this many characters have been parsed. */
const BATCH_LENGTH = 500_000;

/** Captures the array's opening bracket, then the start of its first record, such as `{"title"`. */
const ARRAY_START = /^(\s*\[)(\s*\{\s*"\w+")/;

/** Null unless `text` is one or more JSON values. One value is tried first, because the brackets copy `text`. */
function tryParseElements(text: string): unknown[] | null {
	const element = tryParseJson({ text });
	if (isObject(element)) return [element];
	const elements = tryParseJson({ text: `[${text}]` });
	return Array.isArray(elements) ? elements : null;
}

/**
 * Splits a JSON array into its records as its text arrives, without examining each character. A record
 * can end at each comma that precedes the first record's key. Where that comma is inside a record, the
 * text before it is not valid JSON, and the record continues to a later one.
 */
class RecordSplitter {
	/** It starts at a record once `separator` is known, and at the start of the body before. */
	unparsedText = "";
	private separator: string | null = null;

	/** Returns the records that `chunk` completes. */
	append(chunk: string): JsonObject[] {
		if (this.separator !== null) return this.splitChunk(chunk, this.separator);
		this.unparsedText += chunk;
		const [, opening, recordStart] = ARRAY_START.exec(this.unparsedText) ?? [];
		if (!opening) return [];
		const recordsText = this.unparsedText.slice(opening.length);
		this.separator = `,${recordStart}`;
		this.unparsedText = "";
		return this.splitChunk(recordsText, this.separator);
	}

	/**
	 * Searches `chunk` alone, because appending it to `unparsedText` would copy it. A separator that spans
	 * two chunks is therefore missed, and the records on both of its sides are parsed together.
	 */
	private splitChunk(chunk: string, separator: string): JsonObject[] {
		const elements: unknown[] = [];
		let startIndex = 0;
		let endIndex = chunk.indexOf(separator);
		for (; endIndex >= 0; endIndex = chunk.indexOf(separator, endIndex + 1)) {
			const parsed = tryParseElements(this.unparsedText + chunk.slice(startIndex, endIndex));
			if (!parsed) continue;
			elements.push(...parsed);
			this.unparsedText = "";
			startIndex = endIndex + 1;
		}
		this.unparsedText += chunk.slice(startIndex);
		return elements.filter(isObject);
	}

	/** After the last chunk: an array of the remaining records, or a whole body that is none. */
	getRemainder(): string {
		return this.separator === null ? this.unparsedText : `[${this.unparsedText}`;
	}
}

/** Maps a library's records as they arrive, so that memory holds the raw records of one chunk only. */
export async function mapLibraryResponse<Item>(
	{ status, readTextChunk }: Pick<TransportResponse, "status" | "readTextChunk">,
	mapRecord: (raw: JsonObject) => Item,
): Promise<Item[]> {
	const splitter = new RecordSplitter();
	const items: Item[] = [];
	function addRecords(records: JsonObject[]): void {
		if (items.length + records.length > MAX_TITLE_COUNT) throw new ServiceError("too_many_titles");
		for (const raw of records) items.push(mapRecord(raw));
	}

	let batchLength = 0;
	for (let chunk = await readTextChunk(); chunk !== null; chunk = await readTextChunk()) {
		addRecords(splitter.append(chunk));
		if (splitter.unparsedText.length > MAX_UNPARSED_LENGTH)
			throw new ServiceError("response_too_large");
		batchLength += chunk.length;
		if (batchLength < BATCH_LENGTH) continue;
		batchLength = 0;
		await delay(0);
	}
	addRecords(parseObjects({ status, getHeader: () => null, text: splitter.getRemainder() }));
	return items;
}
