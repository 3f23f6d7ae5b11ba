import type { AddField, AddFieldKey } from "~/models/library/lookup";
import type { NamedOption } from "~/models/library/title";
import { readNumber, readString, type Unverified } from "../http/decode";

export function mapNamedOption(
	raw: Unverified<{ id: number; name: string; label: string }>,
): NamedOption {
	return { id: readNumber(raw.id), name: readString(raw.name ?? raw.label) };
}

/** The first of `values` is the default. */
export function createEnumField(key: AddFieldKey, values: [string, ...string[]]): AddField {
	return { key, options: values.map((value) => ({ value, name: null })), defaultValue: values[0] };
}

/** The first of `profiles` is the default. */
export function createProfileField(key: AddFieldKey, profiles: NamedOption[]): AddField {
	const options = profiles.map(({ id, name }) => ({ value: String(id), name }));
	return { key, options, defaultValue: options[0]?.value ?? "" };
}
