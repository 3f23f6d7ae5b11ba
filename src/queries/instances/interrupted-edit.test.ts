import type { AppDependencies } from "~/platform/dependencies";
import { getTitlesQuery } from "~/queries/library/titles";
import { readInstanceSecrets } from "~/state/instance-secrets";
import { instancesAtom } from "~/state/instances";
import { setUpInstance } from "../../../dev/testing/instance-setup";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { updateInstance } from "./instance-changes";

const fakes = setUpFakeStack();

const NEW_ADDRESS = "http://other:1000";

/** Resolves at the `callNumber`th call of `setSecret`, which never returns, as in a killed process. */
function killAtSecretWrite(
	{ secretStore }: AppDependencies,
	callNumber: number,
	isStored: boolean,
) {
	const { setSecret } = secretStore;
	let callCount = 0;
	return new Promise<void>((resolve) => {
		secretStore.setSecret = async (key, value) => {
			callCount += 1;
			if (callCount !== callNumber) return setSecret(key, value);
			if (isStored) await setSecret(key, value);
			resolve();
			return new Promise(() => undefined);
		};
	});
}

async function relaunchDuringEdit(callNumber: number, isStored: boolean) {
	const { runtime, instance, settings, secrets } = await setUpInstance(fakes.stack, "radarr");
	await runtime.queryClient.fetchQuery(getTitlesQuery(runtime, instance.id));
	const kill = killAtSecretWrite(runtime.dependencies, callNumber, isStored);
	const newSecrets = { ...secrets, apiKey: "new-key" };
	updateInstance(runtime, instance.id, { ...settings, baseUrl: NEW_ADDRESS }, newSecrets);
	await kill;

	const { store, dependencies } = await launchRuntime(runtime.dependencies);
	const { apiKey } = await readInstanceSecrets(dependencies.secretStore, instance.id);
	return { instance: { ...store.get(instancesAtom)[0], apiKey }, dependencies };
}

test("a kill before the edit is recorded leaves the instance as it was", async () => {
	const { instance } = await relaunchDuringEdit(1, false);

	expect(instance).toMatchObject({
		enabled: true,
		baseUrl: "http://nas:1000",
		apiKey: fakes.stack.getSecrets("radarr").apiKey,
	});
});

test.each([
	["after the edit is recorded", 1, true],
	["before the new secret is stored", 2, false],
	["after the new secret is stored", 2, true],
])(
	"a kill %s gives the enabled instance its new address and key",
	async (_name, callNumber, isStored) => {
		const { instance } = await relaunchDuringEdit(callNumber, isStored);

		expect(instance).toMatchObject({ enabled: true, baseUrl: NEW_ADDRESS, apiKey: "new-key" });
	},
);

test("a resumed edit removes the library of the previous address", async () => {
	const { dependencies } = await relaunchDuringEdit(2, true);

	expect(await dependencies.cacheStore.listKeys()).toEqual([]);
});

test("a resumed edit leaves no second copy of the secrets", async () => {
	const { instance, dependencies } = await relaunchDuringEdit(2, true);

	expect(await dependencies.secretStore.getSecret(`instance-edit.${instance.id}`)).toBeNull();
});
