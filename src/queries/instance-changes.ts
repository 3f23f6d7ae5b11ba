import uuid from "react-native-uuid";
import type { Instance, InstanceSecrets } from "~/models/instance";
import { removeInstanceCheck } from "~/state/instance-checks";
import { removeInstanceSecrets, writeInstanceSecrets } from "~/state/instance-secrets";
import { findInstance, instancesAtom } from "~/state/instances";
import { removeInstanceQueries } from "./persistence";
import type { AppRuntime } from "./runtime";
import { checkInstance, resetConnection } from "./status-check";

export type InstanceSettings = Pick<
	Instance,
	"type" | "name" | "baseUrl" | "fallbackUrl" | "allowInsecure"
>;

async function removeCachedData(
	{ queryClient, dependencies }: AppRuntime,
	instanceId: string,
): Promise<void> {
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
): Promise<Instance> {
	const instance: Instance = {
		...settings,
		id: uuid.v4(),
		enabled: true,
		createdAt: new Date().toISOString(),
	};
	await writeInstanceSecrets(runtime.dependencies.secretStore, instance.id, secrets);
	runtime.store.set(instancesAtom, (instances) => [...instances, instance]);
	checkInstance(runtime, instance.id);
	return instance;
}

export async function updateInstance(
	runtime: AppRuntime,
	instanceId: string,
	settings: InstanceSettings,
	secrets: InstanceSecrets,
): Promise<void> {
	const previous = findInstance(runtime.store, instanceId);
	await writeInstanceSecrets(runtime.dependencies.secretStore, instanceId, secrets);
	replaceInstance(runtime, instanceId, settings);
	resetConnection(runtime, instanceId);
	removeInstanceCheck(runtime.store, instanceId);
	// Another address can be another server, whose ids mean other titles.
	if (previous?.baseUrl !== settings.baseUrl || previous.type !== settings.type)
		await removeCachedData(runtime, instanceId);
	checkInstance(runtime, instanceId);
}

export function setInstanceEnabled(
	runtime: AppRuntime,
	instanceId: string,
	enabled: boolean,
): void {
	replaceInstance(runtime, instanceId, { enabled });
	resetConnection(runtime, instanceId);
	if (enabled) checkInstance(runtime, instanceId);
	else runtime.queryClient.cancelQueries({ queryKey: [instanceId] });
}

/** The secret goes first: if that fails, the instance stays and the user can delete it again. */
export async function deleteInstance(runtime: AppRuntime, instanceId: string): Promise<void> {
	await removeInstanceSecrets(runtime.dependencies.secretStore, instanceId);
	runtime.store.set(instancesAtom, (instances) => instances.filter(({ id }) => id !== instanceId));
	resetConnection(runtime, instanceId);
	removeInstanceCheck(runtime.store, instanceId);
	await removeCachedData(runtime, instanceId);
}
