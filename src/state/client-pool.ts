import type { ServiceClient } from "~/api/capabilities/service-client";
import { ServiceError } from "~/api/http/service-error";
import { SERVICES } from "~/api/registry";
import type { Instance } from "~/models/instance";
import { dependenciesAtom, type Store } from "./dependencies";
import { getInstanceCheck } from "./instance-checks";
import { readInstanceSecrets } from "./instance-secrets";
import { findInstance } from "./instances";

/** One client per instance, because a client holds its session and sync state. */
export class ClientPool {
	private readonly clients = new Map<string, Promise<ServiceClient>>();

	constructor(private readonly store: Store) {}

	/** Rejects for a deleted or disabled instance and for a blocked login, so that those send no request. */
	async getClient(instanceId: string): Promise<ServiceClient> {
		const instance = findInstance(this.store, instanceId);
		if (!instance?.enabled) throw new ServiceError("cancelled");
		const { isLoginBlocked, failure } = getInstanceCheck(this.store, instanceId);
		if (isLoginBlocked && failure) throw new ServiceError(failure.kind, failure);

		const client = this.clients.get(instanceId) ?? this.createClient(instance);
		this.clients.set(instanceId, client);
		return client.catch((error) => {
			this.removeClient(instanceId);
			throw error;
		});
	}

	/** The next call creates a client with the current settings and a new session. */
	removeClient(instanceId: string): void {
		this.clients.delete(instanceId);
	}

	private async createClient({
		id,
		type,
		baseUrl,
		fallbackUrl,
		allowInsecure,
	}: Instance): Promise<ServiceClient> {
		const { transport, secretStore } = this.store.get(dependenciesAtom);
		const { usesFallbackUrl } = getInstanceCheck(this.store, id);
		return SERVICES[type].createClient({
			instanceId: id,
			transport,
			baseUrl: usesFallbackUrl && fallbackUrl ? fallbackUrl : baseUrl,
			allowInsecure,
			secrets: await readInstanceSecrets(secretStore, id),
		});
	}
}
