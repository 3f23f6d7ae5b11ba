import type { ServiceClient } from "~/api/capabilities/service-client";
import { selectAddress } from "~/api/connection/address-selection";
import type { Connection } from "~/api/http/http-client";
import { ServiceError } from "~/api/http/service-error";
import { SERVICES } from "~/api/registry";
import { type ClockReading, getElapsedMs, readClock } from "~/models/clock";
import type { Instance } from "~/models/instances/instance";
import { dependenciesAtom, type Store } from "./dependencies";
import { getInstanceCheck } from "./instance-checks";
import { readInstanceSecrets } from "./instance-secrets";
import { findInstance } from "./instances";

/**
 * Status checks renew an `AddressSelection` every minute, so one of this age was made before the
 * app was suspended, possibly on another network.
 */
const SELECTION_LIFETIME_MS = 90_000;

type AddressSelection = { address: Promise<string>; startedAt: ClockReading };

type PoolEntry = {
	selection?: AddressSelection;
	/** One client per address, so that its session is reused when the address is selected again. */
	clients: Map<string, Promise<ServiceClient>>;
};

/** The selected address and the client of each instance. A client holds its session and sync state. */
export class ClientPool {
	private readonly entries = new Map<string, PoolEntry>();

	constructor(private readonly store: Store) {}

	/** Rejects for a deleted or disabled instance and for a blocked login, so that those send no request. */
	async getClient(instanceId: string): Promise<ServiceClient> {
		return this.getClientAt(instanceId, await this.getAddress(instanceId));
	}

	/** The selected address and the credentials, for a read that belongs to no client. It rejects as `getClient` does. */
	async getConnection(instanceId: string): Promise<Connection> {
		const address = await this.getAddress(instanceId);
		return this.createConnection(this.getUsableInstance(instanceId), address);
	}

	/** For the status check, which has verified `address` itself. */
	async getClientAt(instanceId: string, address: string): Promise<ServiceClient> {
		const instance = this.getUsableInstance(instanceId);
		const { clients } = this.getEntry(instanceId);
		const client = clients.get(address) ?? this.createClient(instance, address);
		clients.set(address, client);
		return client.catch((error) => {
			clients.delete(address);
			throw error;
		});
	}

	/**
	 * Probes the instance's addresses. Meanwhile requests use a valid earlier selection, or wait for this
	 * one. Requests return from `fallbackUrl` to `baseUrl` only through `confirmAddress`, because the API
	 * at `baseUrl` can hang although its probe passes.
	 */
	async reselectAddress(instanceId: string): Promise<string> {
		const instance = this.getUsableInstance(instanceId);
		const entry = this.getEntry(instanceId);
		const selection = {
			address: selectAddress(instance, this.store.get(dependenciesAtom).transport),
			startedAt: readClock(),
		};
		if (!this.findSelection(entry)) entry.selection = selection;
		const currentSelection = entry.selection;
		const address = await selection.address.catch(() => null);
		// If `discardSelections` has cleared `entry.selection` during the probes, their result is not stored.
		if (entry.selection === currentSelection && address !== instance.baseUrl)
			entry.selection = address === null ? undefined : selection;
		return selection.address;
	}

	/** Selects the address at which a status request has just succeeded. */
	confirmAddress(instanceId: string, address: string): void {
		this.getEntry(instanceId).selection = {
			address: Promise.resolve(address),
			startedAt: readClock(),
		};
	}

	/** After a change of network, no credentials are sent until the addresses are probed again. */
	discardSelections(): void {
		for (const entry of this.entries.values()) entry.selection = undefined;
	}

	/** The next call creates a client with the current settings and a new session. */
	removeClient(instanceId: string): void {
		this.entries.delete(instanceId);
	}

	private getUsableInstance(instanceId: string): Instance {
		const instance = findInstance(this.store, instanceId);
		if (!instance?.enabled) throw new ServiceError("cancelled");
		const { isLoginBlocked, failure } = getInstanceCheck(this.store, instanceId);
		if (isLoginBlocked && failure) throw new ServiceError(failure.kind, failure);
		return instance;
	}

	private getEntry(instanceId: string): PoolEntry {
		const entry = this.entries.get(instanceId) ?? { clients: new Map() };
		this.entries.set(instanceId, entry);
		return entry;
	}

	private findSelection({ selection }: PoolEntry): Promise<string> | undefined {
		const isValid = selection && getElapsedMs(selection.startedAt) < SELECTION_LIFETIME_MS;
		return isValid ? selection.address : undefined;
	}

	private async getAddress(instanceId: string): Promise<string> {
		this.getUsableInstance(instanceId);
		const entry = this.getEntry(instanceId);
		const address = await (this.findSelection(entry) ?? this.reselectAddress(instanceId));
		// When `removeClient` has replaced `entry` during the await, `address` can be outdated.
		return this.entries.get(instanceId) === entry ? address : this.getAddress(instanceId);
	}

	private async createConnection(instance: Instance, address: string): Promise<Connection> {
		const { id, baseUrl, fallbackUrl, allowInsecure } = instance;
		// After an edit, the instance's new credentials must not reach its previous address.
		if (address !== baseUrl && address !== fallbackUrl) throw new ServiceError("cancelled");
		const { transport, secretStore } = this.store.get(dependenciesAtom);
		const secrets = await readInstanceSecrets(secretStore, id);
		return { instanceId: id, transport, baseUrl: address, allowInsecure, secrets };
	}

	private async createClient(instance: Instance, address: string): Promise<ServiceClient> {
		return SERVICES[instance.type].createClient(await this.createConnection(instance, address));
	}
}
