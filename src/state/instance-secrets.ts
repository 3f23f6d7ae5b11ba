import { ServiceError } from "~/api/http/service-error";
import type { InstanceSecrets } from "~/models/instances/instance";
import type { SecretStore } from "~/platform/secret-store/types";

function getSecretKey(instanceId: string): string {
	return `instance.${instanceId}`;
}

/** Throws `secrets_unavailable` when the store fails, or the entry is damaged or absent, as after a device restore. */
export async function readInstanceSecrets(
	secretStore: SecretStore,
	instanceId: string,
): Promise<InstanceSecrets> {
	const secrets: InstanceSecrets | null = await secretStore
		.getSecret(getSecretKey(instanceId))
		.then((text) => JSON.parse(text ?? "null"))
		.catch(() => null);
	if (secrets === null) throw new ServiceError("secrets_unavailable");
	return secrets;
}

export function writeInstanceSecrets(
	secretStore: SecretStore,
	instanceId: string,
	secrets: InstanceSecrets,
): Promise<void> {
	return secretStore.setSecret(getSecretKey(instanceId), JSON.stringify(secrets));
}

export function removeInstanceSecrets(secretStore: SecretStore, instanceId: string): Promise<void> {
	return secretStore.removeSecret(getSecretKey(instanceId));
}
