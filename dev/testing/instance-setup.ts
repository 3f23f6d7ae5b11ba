import type { InstanceSecrets, ServiceType } from "~/models/instances/instance";
import { addInstance, type InstanceSettings } from "~/queries/instances/instance-changes";
import { checkInstance } from "~/queries/instances/status-check";
import { getInstanceCheck } from "~/state/instance-checks";
import type { FakeStack } from "../fake-servers/stack";
import { launchRuntime } from "./launch-runtime";
import { createMemoryDependencies } from "./memory-dependencies";
import { type Route, VirtualNetwork } from "./virtual-network";

type SetupOptions = {
	settings?: Partial<InstanceSettings>;
	secrets?: Partial<InstanceSecrets>;
	/** The default serves the type's fake at the instance's address. */
	routes?: Record<string, Route>;
};

/** A runtime on a virtual network with one instance, whose first status check has ended. */
export async function setUpInstance(
	stack: FakeStack,
	type: ServiceType,
	options: SetupOptions = {},
) {
	const settings = {
		type,
		name: "Main",
		baseUrl: "http://nas:1000",
		fallbackUrl: null,
		allowInsecure: false,
		...options.settings,
	};
	const secrets = { ...stack.getSecrets(type), ...options.secrets };
	const virtualNetwork = new VirtualNetwork(
		options.routes ?? { [settings.baseUrl]: stack.getDirectUrl(type) },
	);
	const { transport } = virtualNetwork;
	const runtime = await launchRuntime({ ...createMemoryDependencies(stack.url, fetch), transport });
	const instance = await addInstance(runtime, settings, secrets);

	const getCheck = () => getInstanceCheck(runtime.store, instance.id);
	const runCheck = () => checkInstance(runtime, instance.id).then(getCheck);
	await runCheck();
	return { runtime, instance, settings, secrets, virtualNetwork, getCheck, runCheck };
}
