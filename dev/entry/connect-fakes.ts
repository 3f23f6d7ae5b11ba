import { addInstance } from "~/queries/instances/instance-changes";
import type { AppRuntime } from "~/runtime/app-runtime";
import { instancesAtom } from "~/state/instances";
import { type FakeInstanceName, TEST_LOGINS } from "../test-logins";

export type InstanceIds = Record<FakeInstanceName, string>;

/**
 * Adds each named fake with its test login, unless it is already added, and returns the instance ids.
 * `mountName` selects another stack, which is mounted on the proxy under that name.
 */
export async function connectFakes(
	runtime: AppRuntime,
	stackUrl: string,
	names: FakeInstanceName[],
	mountName?: string,
): Promise<InstanceIds> {
	const instanceIds = {} as InstanceIds;
	for (const fakeName of names) {
		const { type, name: loginName, secrets } = TEST_LOGINS[fakeName];
		const name = mountName ? `${loginName} (${mountName})` : loginName;
		const settings = {
			type,
			name,
			baseUrl: [stackUrl, mountName, fakeName].filter(Boolean).join("/"),
			fallbackUrl: null,
			allowInsecure: false,
		};
		const existing = runtime.store
			.get(instancesAtom)
			.find((other) => other.type === type && other.name === name);
		instanceIds[fakeName] = (existing ?? (await addInstance(runtime, settings, secrets))).id;
	}
	return instanceIds;
}
