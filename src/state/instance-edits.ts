import { array, string } from "yup";
import type { Instance, InstanceSecrets } from "~/models/instances/instance";
import { dependenciesAtom, type Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";

/**
 * A journal entry. An edit changes the settings store and the secure store, which share no transaction,
 * so it is recorded whole before either is changed, and a launch repeats an edit that was interrupted.
 */
export type InstanceEdit = {
	instance: Instance;
	secrets: InstanceSecrets;
	/** When false, the data that was read from the previous address is removed. */
	isSameServer: boolean;
};

/** The instances that can have an entry. The secure store cannot list its keys. */
export const editedInstanceIdsAtom = createStoredAtom<string[]>({
	key: "editedInstanceIds",
	schema: array(string().required()),
	defaultValue: [],
	inventoryId: "instances",
	isCopied: false,
});

function getSecretKey(instanceId: string): string {
	return `instance-edit.${instanceId}`;
}

export async function writeInstanceEdit(store: Store, edit: InstanceEdit): Promise<void> {
	const { id } = edit.instance;
	store.set(editedInstanceIdsAtom, (ids) => [...new Set([...ids, id])]);
	await store.get(dependenciesAtom).secretStore.setSecret(getSecretKey(id), JSON.stringify(edit));
}

export async function readInstanceEdit(
	store: Store,
	instanceId: string,
): Promise<InstanceEdit | null> {
	const text = await store.get(dependenciesAtom).secretStore.getSecret(getSecretKey(instanceId));
	return text === null ? null : JSON.parse(text);
}

export async function removeInstanceEdit(store: Store, instanceId: string): Promise<void> {
	if (!store.get(editedInstanceIdsAtom).includes(instanceId)) return;
	await store.get(dependenciesAtom).secretStore.removeSecret(getSecretKey(instanceId));
	store.set(editedInstanceIdsAtom, (ids) => ids.filter((id) => id !== instanceId));
}
