import { type ISchema, type Lazy, lazy, object, type Schema } from "yup";
import { isObject } from "~/api/http/decode";

/** The declaration of one value of the settings store. */
export type StoredValue<Value> = {
	key: string;
	/** Checked once per launch, after `migrate`, without coercion. Unknown fields pass. */
	schema: Schema | Lazy<unknown>;
	defaultValue: Value;
	/** Converts the value of any earlier release. It must return a current value unchanged. */
	migrate?(storedValue: never): unknown;
	/** The entry of privacy/data-inventory.json that describes the value to users. */
	inventoryId: string;
	/** Whether a copy of the set-up to another device includes the value. */
	isCopied: boolean;
	/** "Erase all data" resets every value that does not set this. */
	isKeptOnErase?: boolean;
	/**
	 * The app can compute or fetch the value again. It then changes in memory even when the store is
	 * full, and damage to it is not reported.
	 */
	isRecoverable?: boolean;
};

export type DecodedValue<Value> = {
	value: Value;
	/** The stored text, when `value` lacks a part of it. */
	damagedText: string | null;
};

/** The schema of a `Record<string, Value>`. */
export function createRecordSchema(valueSchema: ISchema<unknown>): Lazy<unknown> {
	return lazy((record) =>
		object(
			Object.fromEntries(Object.keys(record ?? {}).map((key) => [key, valueSchema])),
		).required(),
	);
}

/** Returns undefined, which no JSON text encodes, when the text cannot be parsed or migrated. */
function parseAndMigrate({ migrate }: StoredValue<unknown>, text: string): unknown {
	try {
		const value = JSON.parse(text);
		return migrate ? migrate(value as never) : value;
	} catch {
		return undefined;
	}
}

/** Parses the longest prefix of a truncated array or object that ends with a complete member. */
function parseCompleteMembers(definition: StoredValue<unknown>, text: string): unknown {
	const closingBracket = text.startsWith("[") ? "]" : "}";
	const memberEnds = [...text.matchAll(/,|(?<=[}\]])/g)].map(({ index }) => index);
	for (const end of memberEnds.reverse()) {
		const value = parseAndMigrate(definition, text.slice(0, end) + closingBracket);
		if (value !== undefined) return value;
	}
	return undefined;
}

function isValid({ schema }: StoredValue<unknown>, value: unknown): boolean {
	return value !== undefined && schema.isValidSync(value, { strict: true });
}

/** Keeps the valid items of an array or the valid fields of an object. Any other value gives the default. */
function keepValidMembers(definition: StoredValue<unknown>, value: unknown): unknown {
	const { defaultValue } = definition;
	if (Array.isArray(value) && Array.isArray(defaultValue))
		return value.filter((item) => isValid(definition, [item]));
	if (!isObject(value) || !isObject(defaultValue)) return defaultValue;
	const validFields = Object.entries(value).filter(([name, field]) =>
		isValid(definition, { ...defaultValue, [name]: field }),
	);
	return { ...defaultValue, ...Object.fromEntries(validFields) };
}

/** Never throws: damaged text gives the part of the value that is intact. */
export function decodeStoredValue<Value>(
	definition: StoredValue<Value>,
	text: string | undefined,
): DecodedValue<Value> {
	if (text === undefined) return { value: definition.defaultValue, damagedText: null };
	const value = parseAndMigrate(definition, text);
	if (isValid(definition, value)) return { value: value as Value, damagedText: null };
	const parsedValue = value ?? parseCompleteMembers(definition, text);
	return { value: keepValidMembers(definition, parsedValue) as Value, damagedText: text };
}
