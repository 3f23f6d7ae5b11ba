import type { Fault } from "./faults";

/** The fields without which a record cannot be addressed at all. */
const IDENTIFIER_PATTERN = /^(id|hash|hashString|nzo_id|NZBID|guid|tmdbId|session_key)$/;
const ENUM_FIELD_PATTERN = /(status|state|type|protocol|priority|privacy|decision|outcome)$/i;

type RecordRewriter = (entries: [string, unknown][]) => [string, unknown][];

/** Records are the objects in an array, and the torrents of an object that is keyed by hash. */
function rewriteRecords(value: unknown, rewrite: RecordRewriter, isRecord = false): unknown {
	if (Array.isArray(value)) return value.map((item) => rewriteRecords(item, rewrite, true));
	if (typeof value !== "object" || value === null) return value;
	const entries = Object.entries(value).map(([key, field]): [string, unknown] => [
		key,
		rewriteRecords(field, rewrite, /^[0-9a-f]{40}$/.test(key)),
	]);
	return Object.fromEntries(isRecord ? rewrite(entries) : entries);
}

/** Every record keeps only its identifier. */
export const ABSENT_FIELDS: Fault = {
	type: "rewrite",
	rewrite: (body) =>
		rewriteRecords(body, (entries) => entries.filter(([key]) => IDENTIFIER_PATTERN.test(key))),
};

/** Every enum field of every record has a value that no version defines. */
export const UNKNOWN_ENUM_VALUES: Fault = {
	type: "rewrite",
	rewrite: (body) =>
		rewriteRecords(body, (entries) =>
			entries.map(([key, field]) => [
				key,
				ENUM_FIELD_PATTERN.test(key) && typeof field !== "object"
					? typeof field === "number"
						? 99
						: "futureValue"
					: field,
			]),
		),
};
