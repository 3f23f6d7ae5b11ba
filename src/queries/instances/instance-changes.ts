import uuid from "react-native-uuid";
import { ServiceError } from "~/api/http/service-error";
import type { Instance, InstanceSecrets } from "~/models/instances/instance";
import { resetImageSources } from "~/queries/images";
import { createQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";
import { removeInstanceQueries } from "~/runtime/persistence";
import { removeAddChoices } from "~/state/add-choices";
import { getInstanceCheck, removeInstanceCheck } from "~/state/instance-checks";
import {
	editedInstanceIdsAtom,
	type InstanceEdit,
	readInstanceEdit,
	removeInstanceEdit,
	writeInstanceEdit,
} from "~/state/instance-edits";
import { removeInstanceSecrets, writeInstanceSecrets } from "~/state/instance-secrets";
import { findInstance, instancesAtom } from "~/state/instances";
import { removeMutedInstance } from "~/state/notifications";
import { removePauseAllRecord } from "~/state/pause-all";
import { removeKnownWebhook } from "~/state/relay";
import { removeSeenEvents } from "~/state/seen-events";
import { removeDiskSamples } from "~/state/storage";
import { checkInstance, resetConnection } from "./status-check";

export type InstanceSettings = Pick<
	Instance,
	"type" | "name" | "baseUrl" | "fallbackUrl" | "allowInsecure"
>;

/** An instance as it is tested and saved. */
export type InstanceDraft = { settings: InstanceSettings; secrets: InstanceSecrets };

export const MAX_INSTANCE_COUNT = 100;

/** Removes everything that refers to the ids or paths of the instance's server. */
async function removeServerData(
	{ store, queryClient, dependencies }: AppRuntime,
	instanceId: string,
): Promise<void> {
	removeSeenEvents(store, instanceId);
	removeKnownWebhook(store, instanceId);
	removeAddChoices(store, instanceId);
	removePauseAllRecord(store, instanceId);
	await removeInstanceQueries(queryClient, dependencies.cacheStore, instanceId);
	await dependencies.imageStore.removeImages(instanceId);
}

function replaceInstance(
	{ store }: AppRuntime,
	instanceId: string,
	changes: Partial<Instance>,
): void {
	store.set(instancesAtom, (instances) =>
		instances.map((instance) =>
			instance.id === instanceId ? { ...instance, ...changes } : instance,
		),
	);
}

export async function addInstance(
	runtime: AppRuntime,
	settings: InstanceSettings,
	secrets: InstanceSecrets,
	{ id = uuid.v4(), enabled = true }: Partial<Pick<Instance, "id" | "enabled">> = {},
): Promise<Instance> {
	const { store, dependencies } = runtime;
	if (store.get(instancesAtom).length >= MAX_INSTANCE_COUNT)
		throw new Error(`The instance count has reached MAX_INSTANCE_COUNT=${MAX_INSTANCE_COUNT}`);
	const instance: Instance = {
		...settings,
		id,
		enabled,
		createdAt: new Date().toISOString(),
	};
	await writeInstanceSecrets(dependencies.secretStore, instance.id, secrets);
	try {
		store.set(instancesAtom, (instances) => [...instances, instance]);
	} catch (error) {
		await removeInstanceSecrets(dependencies.secretStore, instance.id);
		throw error;
	}
	checkInstance(runtime, instance.id);
	return instance;
}

/** Only the scheme may differ: behind another host, port or sub-path, the same ids can mean other titles. */
function isSameServer(previous: InstanceSettings, next: InstanceSettings): boolean {
	const [previousLocation, nextLocation] = [previous, next].map(({ baseUrl }) =>
		baseUrl.replace(/^https?:/, ""),
	);
	return previous.type === next.type && previousLocation === nextLocation;
}

/** The instance is disabled until `completeEdit`, so that no secret is sent to the other address. */
async function storeEditedSecrets(
	runtime: AppRuntime,
	{ instance, secrets }: InstanceEdit,
): Promise<void> {
	replaceInstance(runtime, instance.id, { enabled: false });
	await writeInstanceSecrets(runtime.dependencies.secretStore, instance.id, secrets);
}

async function completeEdit(runtime: AppRuntime, edit: InstanceEdit): Promise<void> {
	const { id } = edit.instance;
	replaceInstance(runtime, id, edit.instance);
	resetConnection(runtime, id);
	removeInstanceCheck(runtime.store, id);
	if (edit.isSameServer) resetImageSources(runtime.queryClient, id);
	else await removeServerData(runtime, id);
	await removeInstanceEdit(runtime.store, id);
}

export async function updateInstance(
	runtime: AppRuntime,
	instanceId: string,
	settings: InstanceSettings,
	secrets: InstanceSecrets,
): Promise<void> {
	const previous = findInstance(runtime.store, instanceId);
	if (!previous) throw new ServiceError("not_found");
	const edit = {
		instance: { ...previous, ...settings, enabled: previous.enabled },
		secrets,
		isSameServer: isSameServer(previous, settings),
	};
	await writeInstanceEdit(runtime.store, edit);
	try {
		await storeEditedSecrets(runtime, edit);
	} catch (error) {
		replaceInstance(runtime, instanceId, previous);
		await removeInstanceEdit(runtime.store, instanceId);
		throw error;
	}
	await completeEdit(runtime, edit);
	checkInstance(runtime, instanceId);
}

/** Repeats the edits during which the app was killed. */
export async function resumeInstanceEdits(runtime: AppRuntime): Promise<void> {
	for (const instanceId of runtime.store.get(editedInstanceIdsAtom)) {
		const edit = await readInstanceEdit(runtime.store, instanceId);
		if (edit && findInstance(runtime.store, instanceId)) {
			await storeEditedSecrets(runtime, edit);
			await completeEdit(runtime, edit);
		} else {
			await removeInstanceEdit(runtime.store, instanceId);
		}
	}
}

export function setInstanceEnabled(
	runtime: AppRuntime,
	instanceId: string,
	enabled: boolean,
): void {
	replaceInstance(runtime, instanceId, { enabled });
	resetConnection(runtime, instanceId);
	if (!enabled) {
		removeSeenEvents(runtime.store, instanceId);
		runtime.queryClient.cancelQueries({ queryKey: createQueryKey(instanceId) });
		return;
	}
	// The stored check is outdated, but `isLoginBlocked` must survive: another failed login can ban the device.
	if (!getInstanceCheck(runtime.store, instanceId).isLoginBlocked)
		removeInstanceCheck(runtime.store, instanceId);
	checkInstance(runtime, instanceId);
}

/** Removes the secrets before the instance, so that a failure leaves no secret without an instance to delete. */
export async function deleteInstance(runtime: AppRuntime, instanceId: string): Promise<void> {
	await removeInstanceEdit(runtime.store, instanceId);
	await removeInstanceSecrets(runtime.dependencies.secretStore, instanceId);
	runtime.store.set(instancesAtom, (instances) => instances.filter(({ id }) => id !== instanceId));
	resetConnection(runtime, instanceId);
	removeInstanceCheck(runtime.store, instanceId);
	removeMutedInstance(runtime.store, instanceId);
	removeDiskSamples(runtime.store, instanceId);
	await removeServerData(runtime, instanceId);
}
