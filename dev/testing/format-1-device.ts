import type { AppRuntime } from "~/runtime/app-runtime";
import type { FakeInstanceName } from "../test-logins";
import fixture from "./fixtures/device-format-1.json";
import { launchRuntime } from "./launch-runtime";
import { createMemoryDependencies } from "./memory-dependencies";
import { VirtualNetwork } from "./virtual-network";

/**
 * The three stores as commit b3b5d86 writes them with every fake connected, with each cached list cut to its
 * first and last item. It records a released format, so it never changes.
 */
export const FORMAT_1_DEVICE = fixture;

/** The fixture's instances are at `<ORIGIN>/<fake name>`. */
const ORIGIN = "http://nas";

export function getFormat1InstanceId(fakeName: FakeInstanceName): string {
	const instances: { id: string; baseUrl: string }[] = JSON.parse(fixture.settings.instances);
	const instance = instances.find(({ baseUrl }) => baseUrl === `${ORIGIN}/${fakeName}`);
	if (!instance) throw new Error(`The fixture has no instance for fakeName=${fakeName}`);
	return instance.id;
}

/** The first launch after an update from format 1. The instances reach the fakes at `stackUrl`. */
export async function launchFormat1Device(stackUrl: string): Promise<AppRuntime> {
	const { transport } = new VirtualNetwork({ [ORIGIN]: stackUrl });
	const dependencies = { ...createMemoryDependencies(stackUrl, fetch), transport };
	const { settingsStore, secretStore, cacheStore } = dependencies;
	for (const [key, text] of Object.entries(fixture.settings)) settingsStore.set(key, text);
	for (const [key, text] of Object.entries(fixture.secrets)) await secretStore.setSecret(key, text);
	for (const [key, text] of Object.entries(fixture.cache)) await cacheStore.setItem(key, text);
	return launchRuntime(dependencies);
}
