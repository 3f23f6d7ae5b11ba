import {
	type DataTag,
	type QueryKey,
	queryOptions,
	type UseQueryOptions,
} from "@tanstack/react-query";
import type { ServiceClient } from "~/api/capabilities/service-client";
import { ServiceError } from "~/api/http/service-error";
import { type Capability, type ClientByCapability, SERVICES } from "~/api/registry";
import { MINUTE_MS } from "~/models/duration";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getInstanceCheck } from "~/state/instance-checks";
import { findInstance } from "~/state/instances";
import { applyCommittedUpdates } from "./data-updates";
import { checkInstance } from "./instances/status-check";
import { createQueryKey, type Resource } from "./query-keys";

const UNUSED_DATA_LIFETIME_MS = 5 * MINUTE_MS;
const DEFAULT_STALE_TIME_MS = 30_000;

/** Rejects when the instance is absent, disabled or lacks `capability`, as with an outdated link. */
export async function getClient<Kind extends Capability>(
	runtime: AppRuntime,
	instanceId: string,
	capability: Kind,
): Promise<ClientByCapability[Kind]> {
	const instance = findInstance(runtime.store, instanceId);
	if (!instance || SERVICES[instance.type].capability !== capability)
		throw new ServiceError("not_found");
	return (await runtime.clients.getClient(instanceId)) as ClientByCapability[Kind];
}

/** Rejects for a service without the operations named `group`, as with an outdated link. */
export async function getOperations<Group extends "upkeep" | "webhooks">(
	runtime: AppRuntime,
	instanceId: string,
	group: Group,
): Promise<NonNullable<ServiceClient[Group]>> {
	const client: ServiceClient = await runtime.clients.getClient(instanceId);
	const operations = client[group];
	if (!operations) throw new ServiceError("not_found");
	return operations;
}

export type InstanceQuery<Data> = UseQueryOptions<Data> & {
	queryKey: DataTag<QueryKey, Data, Error>;
};

type InstanceQueryDefinition<Data> = {
	instanceId: string;
	/** The query key after the instance id: the resource, then its parameters. */
	key: Resource;
	fetchData(signal: AbortSignal): Promise<Data>;
	/** Keeps the data across launches. Only for mapped models, never for a raw response. */
	isPersisted?: boolean;
	/** How many queries of the resource an instance keeps, for one whose parameters have no bound. */
	maxPersistedCount?: number;
	staleTime?: number;
	/** False lets the request complete after its screen has closed. */
	isAbortable?: boolean;
};

/** A read of one instance. An outcome that contradicts the instance's status starts a status check. */
export function createInstanceQuery<Data>(
	runtime: AppRuntime,
	{
		instanceId,
		key,
		fetchData,
		isPersisted = false,
		maxPersistedCount,
		staleTime = DEFAULT_STALE_TIME_MS,
		isAbortable = true,
	}: InstanceQueryDefinition<Data>,
): InstanceQuery<Data> {
	const getStatus = () => getInstanceCheck(runtime.store, instanceId).status;
	const queryKey = createQueryKey(instanceId, ...key);
	return queryOptions<Data>({
		queryKey,
		queryFn: async (context) => {
			// Reading `context.signal` is what makes TanStack Query abort a request without observers.
			const { signal } = isAbortable ? context : new AbortController();
			const startedAt = performance.now();
			try {
				const data = await fetchData(signal);
				if (getStatus() === "offline") checkInstance(runtime, instanceId);
				return applyCommittedUpdates(runtime, queryKey, data, startedAt);
			} catch (error) {
				if (!signal.aborted && getStatus() === "online") checkInstance(runtime, instanceId);
				throw error;
			}
		},
		staleTime,
		gcTime: isPersisted ? Number.POSITIVE_INFINITY : UNUSED_DATA_LIFETIME_MS,
		meta: { isPersisted, maxPersistedCount },
	});
}
