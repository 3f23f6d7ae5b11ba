import { type Atom, atom, type SetStateAction, type WritableAtom } from "jotai";
import { atomWithDefault } from "jotai/utils";
import { dependenciesAtom } from "./dependencies";
import { type DecodedValue, decodeStoredValue, type StoredValue } from "./stored-value";

export type StoredAtom<Value> = WritableAtom<Value, [SetStateAction<Value>], void> & {
	definition: StoredValue<Value>;
	/** What the settings store held when the app started. */
	decodedAtom: Atom<DecodedValue<Value>>;
};

type TextsByKey = Record<string, string | undefined>;

/** The JSON text of every key of the settings store, as read at launch. */
export const launchTextsAtom = atomWithDefault((get): TextsByKey => {
	const { settingsStore } = get(dependenciesAtom);
	return Object.fromEntries(
		settingsStore.getAllKeys().map((key) => [key, settingsStore.getString(key)]),
	);
});

/** The JSON texts written since launch. They need no migration and no validation. */
const writtenTextsAtom = atom<TextsByKey>({});

/**
 * An atom kept as JSON in the settings store. A write that the store refuses throws and changes nothing,
 * unless `isRecoverable` is set. Add each one to `STORED_ATOMS` in runtime/stored-values.ts.
 */
export function createStoredAtom<Value>(definition: StoredValue<Value>): StoredAtom<Value> {
	const { key, isRecoverable = false } = definition;
	const decodedAtom = atom((get) => decodeStoredValue(definition, get(launchTextsAtom)[key]));
	const writtenTextAtom = atom((get) => get(writtenTextsAtom)[key]);
	const valueAtom = atom((get): Value => {
		const text = get(writtenTextAtom);
		return text === undefined ? get(decodedAtom).value : JSON.parse(text);
	});
	const storedAtom = atom(
		(get) => get(valueAtom),
		(get, set, update: SetStateAction<Value>) => {
			const text = JSON.stringify(update instanceof Function ? update(get(valueAtom)) : update);
			try {
				get(dependenciesAtom).settingsStore.set(key, text);
			} catch (error) {
				if (!isRecoverable) throw error;
			}
			set(writtenTextsAtom, { ...get(writtenTextsAtom), [key]: text });
		},
	);
	return Object.assign(storedAtom, { definition, decodedAtom });
}

/** Empties the settings store and returns every stored atom to its default. */
export const clearSettingsAtom = atom(null, (get, set) => {
	get(dependenciesAtom).settingsStore.clearAll();
	set(launchTextsAtom, {});
	set(writtenTextsAtom, {});
});
