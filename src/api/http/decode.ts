/**
 * Readers for service JSON. Each returns its default for a value of another type, so that one
 * malformed field does not fail the response that holds it.
 */

export type JsonObject = Record<string, unknown>;

/**
 * A response object whose field names are those of the wire type `Wire`, so that a misspelt field does
 * not compile. Its values are unknown until a reader has checked them.
 */
export type Unverified<Wire> = { [Field in keyof Wire]?: unknown };

export function isObject(value: unknown): value is JsonObject {
	return typeof value === "object" && value !== null && !Array.isArray(value);
}

export function readObject<Wire = JsonObject>(value: unknown): Unverified<Wire> {
	return isObject(value) ? value : {};
}

export function readArray(value: unknown): unknown[] {
	return Array.isArray(value) ? value : [];
}

export function readObjects<Wire = JsonObject>(value: unknown): Unverified<Wire>[] {
	return readArray(value).filter(isObject);
}

export function readString(value: unknown): string {
	return typeof value === "string" ? value : "";
}

function isString(value: unknown): value is string {
	return typeof value === "string";
}

/** A valid array is not copied, because `filter` allocates spare capacity that each title would retain. */
export function readStrings(value: unknown): string[] {
	const items = readArray(value);
	return items.every(isString) ? items : items.filter(isString);
}

/** Returns null for an absent or empty string. */
export function readOptionalString(value: unknown): string | null {
	return typeof value === "string" && value !== "" ? value : null;
}

/** Also reads numeric strings, which SABnzbd and Tautulli send. */
export function readOptionalNumber(value: unknown): number | null {
	const parsed = typeof value === "string" && value.trim() !== "" ? Number(value) : value;
	return typeof parsed === "number" && Number.isFinite(parsed) ? parsed : null;
}

/** The first test saves two calls per number, which add up when an interpreter maps a library. */
export function readNumber(value: unknown): number {
	if (typeof value === "number" && value < Infinity && value > -Infinity) return value;
	return readOptionalNumber(value) ?? 0;
}

/** For fields in which 0 or a negative number stands for "unknown" or "unlimited". */
export function readPositiveNumber(value: unknown): number | null {
	const parsed = readNumber(value);
	return parsed > 0 ? parsed : null;
}

/** Takes the year of a calendar date without converting it to a time zone. */
export function readYear(date: unknown): number | null {
	const year = readNumber(readString(date).slice(0, 4));
	return year > 0 ? year : null;
}

/** The last segment of a POSIX or Windows path. */
export function readFileName(value: unknown): string {
	const path = readString(value);
	return path.slice(Math.max(path.lastIndexOf("/"), path.lastIndexOf("\\")) + 1);
}

export function readBoolean(value: unknown): boolean {
	return value === true;
}

/** Maps a service's enum value through `mapping`. An unknown value gives `fallback`. */
export function readEnum<Value>(
	value: unknown,
	mapping: Record<string, Value>,
	fallback: Value,
): Value {
	const key = String(value);
	return Object.hasOwn(mapping, key) ? (mapping[key] as Value) : fallback;
}
