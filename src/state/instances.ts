import { atom, useAtomValue } from "jotai";
import { array, boolean, object, string } from "yup";
import { type Capability, SERVICES } from "~/api/registry";
import { type Instance, SERVICE_TYPES } from "~/models/instances/instance";
import type { Store } from "./dependencies";
import { createStoredAtom } from "./stored-atom";

const INSTANCE_SCHEMA = object({
	id: string().required(),
	type: string().required().oneOf(SERVICE_TYPES),
	name: string().defined(),
	baseUrl: string().required(),
	fallbackUrl: string().nullable(),
	allowInsecure: boolean().required(),
	enabled: boolean().required(),
	createdAt: string().required(),
});

/** In the order in which the user added them. */
export const instancesAtom = createStoredAtom<Instance[]>({
	key: "instances",
	schema: array(INSTANCE_SCHEMA),
	defaultValue: [],
	inventoryId: "instances",
	isCopied: true,
});

export const hasInstancesAtom = atom((get) => get(instancesAtom).length > 0);

export function filterEnabled(instances: Instance[], capability?: Capability): Instance[] {
	return instances.filter(
		({ enabled, type }) => enabled && (!capability || SERVICES[type].capability === capability),
	);
}

export function findInstance(store: Store, instanceId: string): Instance | undefined {
	return store.get(instancesAtom).find(({ id }) => id === instanceId);
}

export function useEnabledInstances(capability?: Capability): Instance[] {
	return filterEnabled(useAtomValue(instancesAtom), capability);
}

export function useInstance(instanceId: string | undefined): Instance | undefined {
	return useAtomValue(instancesAtom).find(({ id }) => id === instanceId);
}
