import { atom, type SetStateAction, type WritableAtom } from "jotai";
import { atomWithDefault } from "jotai/utils";
import { dependenciesAtom } from "./dependencies";

/** The version of the settings and secrets formats. A change of either needs a migration. */
export const STORAGE_FORMAT_VERSION = 1;

/** The JSON text of every settings key. */
const storedTextsAtom = atomWithDefault((get): Record<string, string | undefined> => {
	const { settingsStore } = get(dependenciesAtom);
	return Object.fromEntries(
		settingsStore.getAllKeys().map((key) => [key, settingsStore.getString(key)]),
	);
});

type StoredAtomOptions = {
	/** The value can be computed again, so it changes in memory even when the store is full. */
	isRecoverable?: boolean;
};

/** An atom kept as JSON in the settings store. A write that the store refuses throws and changes nothing. */
export function createStoredAtom<Value>(
	key: string,
	defaultValue: Value,
	{ isRecoverable = false }: StoredAtomOptions = {},
): WritableAtom<Value, [SetStateAction<Value>], void> {
	const textAtom = atom((get) => get(storedTextsAtom)[key]);
	const valueAtom = atom((get): Value => {
		const text = get(textAtom);
		return text === undefined ? defaultValue : JSON.parse(text);
	});
	return atom(
		(get) => get(valueAtom),
		(get, set, update) => {
			const text = JSON.stringify(update instanceof Function ? update(get(valueAtom)) : update);
			try {
				get(dependenciesAtom).settingsStore.set(key, text);
			} catch (error) {
				if (!isRecoverable) throw error;
			}
			set(storedTextsAtom, { ...get(storedTextsAtom), [key]: text });
		},
	);
}

/** Null until the first launch has completed. */
export const formatVersionAtom = createStoredAtom<number | null>("formatVersion", null, {
	isRecoverable: true,
});

/** Returns every stored atom to its default. */
export const clearSettingsAtom = atom(null, (get, set) => {
	get(dependenciesAtom).settingsStore.clearAll();
	set(storedTextsAtom, {});
	set(formatVersionAtom, STORAGE_FORMAT_VERSION);
});
