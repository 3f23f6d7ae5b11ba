import { getTitlesQuery } from "~/queries/library/titles";
import { lastAddChoicesAtom } from "~/state/add-choices";
import { instancesAtom } from "~/state/instances";
import { setUpInstance } from "../../../dev/testing/instance-setup";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import {
	addInstance,
	deleteInstance,
	MAX_INSTANCE_COUNT,
	setInstanceEnabled,
	updateInstance,
} from "./instance-changes";
import { checkAllInstances } from "./status-check";

const fakes = setUpFakeStack();

async function setUpCachedLibrary() {
	const setup = await setUpInstance(fakes.stack, "radarr");
	const { queryClient, dependencies } = setup.runtime;
	const query = getTitlesQuery(setup.runtime, setup.instance.id);
	await queryClient.fetchQuery(query);
	await waitUntil(async () => expect(await dependencies.cacheStore.listKeys()).toHaveLength(1));
	const getCacheState = async () => ({
		isInMemory: queryClient.getQueryData(query.queryKey) !== undefined,
		isStale: queryClient.getQueryState(query.queryKey)?.isInvalidated,
		isPersisted: (await dependencies.cacheStore.listKeys()).length > 0,
	});
	return { ...setup, getCacheState };
}

test("writes no secret to the settings store", async () => {
	const { runtime } = await setUpInstance(fakes.stack, "qbittorrent", {
		secrets: { headers: [{ name: "X-Token", value: "dev-header-value" }] },
	});
	const { settingsStore } = runtime.dependencies;
	const storedText = settingsStore.getAllKeys().map(settingsStore.getString).join();
	expect(storedText).toContain("nas:1000");
	expect(storedText).not.toMatch(/dev-qbittorrent-password|dev-header-value/);
});

test("refuses an instance beyond the limit", async () => {
	const { runtime, instance, settings, secrets } = await setUpInstance(fakes.stack, "sonarr");
	runtime.store.set(instancesAtom, Array(MAX_INSTANCE_COUNT).fill(instance));
	await expect(addInstance(runtime, settings, secrets)).rejects.toThrow("MAX_INSTANCE_COUNT=100");
});

test("leaves no secret behind when the instance cannot be stored", async () => {
	const { runtime, settings, secrets } = await setUpInstance(fakes.stack, "sonarr");
	const { settingsStore, secretStore } = runtime.dependencies;
	const setSecret = jest.spyOn(secretStore, "setSecret");
	jest.spyOn(settingsStore, "set").mockImplementation(() => {
		throw new Error("The store is full");
	});
	await expect(addInstance(runtime, settings, secrets)).rejects.toThrow("The store is full");
	expect(await secretStore.getSecret(setSecret.mock.calls[0]?.[0] ?? "")).toBeNull();
});

test.each([
	[{ name: "Films" }, { isInMemory: true, isStale: false, isPersisted: true }],
	[{ fallbackUrl: "https://example.com" }, { isInMemory: true, isStale: false, isPersisted: true }],
	[{ baseUrl: "https://nas:1000" }, { isInMemory: true, isStale: false, isPersisted: true }],
	[{ baseUrl: "http://nas:1000/4k" }, { isInMemory: false, isPersisted: false }],
	[{ baseUrl: "http://nas:2000" }, { isInMemory: false, isPersisted: false }],
	[{ baseUrl: "http://other:1000" }, { isInMemory: false, isPersisted: false }],
	[{ type: "sonarr" }, { isInMemory: false, isPersisted: false }],
] as const)("the edit %j leaves the cache as %j", async (changes, expected) => {
	const { runtime, instance, settings, secrets, getCacheState } = await setUpCachedLibrary();
	await updateInstance(runtime, instance.id, { ...settings, ...changes }, secrets);
	expect(await getCacheState()).toMatchObject(expected);
});

test("sends no session cookie to a new host", async () => {
	const { runtime, instance, settings, secrets, virtualNetwork, runCheck } = await setUpInstance(
		fakes.stack,
		"qbittorrent",
	);
	await updateInstance(runtime, instance.id, { ...settings, baseUrl: "http://other" }, secrets);
	await runCheck();
	expect(virtualNetwork.listRequests("http://other").map(({ headers }) => headers)).toEqual([{}]);
});

test("logs in again after a rejected password is corrected", async () => {
	const { runtime, instance, settings, runCheck } = await setUpInstance(
		fakes.stack,
		"qbittorrent",
		{
			secrets: { password: "wrong" },
		},
	);
	await updateInstance(runtime, instance.id, settings, fakes.stack.getSecrets("qbittorrent"));
	expect((await runCheck()).status).toBe("online");
});

test("ignores a check that started before an edit", async () => {
	const { runtime, instance, settings, secrets, runCheck } = await setUpInstance(
		fakes.stack,
		"sonarr",
	);
	fakes.stack.setFault("sonarr", { type: "slow", delayMs: 100 });
	const earlierCheck = runCheck();
	await waitUntil(() => expect(fakes.stack.listRequests("sonarr")).toHaveLength(2));
	await updateInstance(runtime, instance.id, { ...settings, baseUrl: "http://other" }, secrets);
	await runCheck();
	expect((await earlierCheck).status).toBe("offline");
});

test("sends no request for a disabled instance", async () => {
	const { runtime, instance, virtualNetwork } = await setUpInstance(fakes.stack, "radarr");
	setInstanceEnabled(runtime, instance.id, false);
	virtualNetwork.requests.length = 0;
	await checkAllInstances(runtime);
	await runtime.queryClient.prefetchQuery(getTitlesQuery(runtime, instance.id));
	expect(virtualNetwork.requests).toEqual([]);
});

test("does not repeat a rejected password when the instance is enabled again", async () => {
	const { runtime, instance, virtualNetwork, runCheck } = await setUpInstance(
		fakes.stack,
		"deluge",
		{
			secrets: { password: "wrong" },
		},
	);
	setInstanceEnabled(runtime, instance.id, false);
	setInstanceEnabled(runtime, instance.id, true);
	await runCheck();
	expect(virtualNetwork.requests).toHaveLength(1);
});

test("deletes the instance with its secret and its cache", async () => {
	const { runtime, instance, getCacheState } = await setUpCachedLibrary();
	await deleteInstance(runtime, instance.id);
	expect(runtime.store.get(instancesAtom)).toEqual([]);
	expect(await runtime.dependencies.secretStore.getSecret(`instance.${instance.id}`)).toBeNull();
	expect(await getCacheState()).toMatchObject({ isInMemory: false, isPersisted: false });
});

describe("the remembered Add choices", () => {
	const choices = { qualityProfileId: 4, rootFolderPath: "/films", fields: {}, searchNow: true };

	async function setUpChoices() {
		const setup = await setUpInstance(fakes.stack, "radarr");
		setup.runtime.store.set(lastAddChoicesAtom, { [setup.instance.id]: choices, other: choices });
		return setup;
	}

	test("are deleted with their instance", async () => {
		const { runtime, instance } = await setUpChoices();
		await deleteInstance(runtime, instance.id);
		expect(runtime.store.get(lastAddChoicesAtom)).toEqual({ other: choices });
	});

	test("do not carry over to another server", async () => {
		const { runtime, instance, settings, secrets } = await setUpChoices();
		await updateInstance(runtime, instance.id, { ...settings, baseUrl: "http://other" }, secrets);
		expect(runtime.store.get(lastAddChoicesAtom)).toEqual({ other: choices });
	});
});
