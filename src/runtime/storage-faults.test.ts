import { QueryObserver } from "@tanstack/react-query";
import { getHealthIssuesQuery } from "~/queries/instances/health";
import {
	deleteInstance,
	setInstanceEnabled,
	updateInstance,
} from "~/queries/instances/instance-changes";
import { checkInstance } from "~/queries/instances/status-check";
import { getTitlesQuery } from "~/queries/library/titles";
import { getInstanceCheck } from "~/state/instance-checks";
import { instancesAtom } from "~/state/instances";
import { setUpInstance } from "../../dev/testing/instance-setup";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { waitUntil } from "../../dev/testing/wait-until";
import type { AppRuntime } from "./app-runtime";

const fakes = setUpFakeStack();

function throwStorageError(): never {
	throw new Error("The store is unavailable");
}

function fetchTitles(runtime: AppRuntime, instanceId: string) {
	return runtime.queryClient.fetchQuery(getTitlesQuery(runtime, instanceId));
}

async function setUpPersistedLibrary() {
	const setup = await setUpInstance(fakes.stack, "radarr");
	const { cacheStore } = setup.runtime.dependencies;
	await fetchTitles(setup.runtime, setup.instance.id);
	await waitUntil(async () => expect(await cacheStore.listKeys()).toHaveLength(1));
	return { ...setup, cacheStore };
}

describe("a full store", () => {
	test("still shows a downloaded library", async () => {
		const { runtime, instance } = await setUpInstance(fakes.stack, "radarr");
		jest
			.spyOn(runtime.dependencies.cacheStore, "setItem")
			.mockImplementation(async () => throwStorageError());
		const relaunched = await launchRuntime(runtime.dependencies);
		expect(await fetchTitles(relaunched, instance.id)).toHaveLength(24);
	});

	test("still updates the status", async () => {
		const { runtime, runCheck } = await setUpInstance(fakes.stack, "radarr");
		jest.spyOn(runtime.dependencies.settingsStore, "set").mockImplementation(throwStorageError);
		fakes.stack.setFault("radarr", { type: "status", status: 401 });
		expect((await runCheck()).status).toBe("auth_failed");
	});

	test("refuses a change and keeps the instance as it was", async () => {
		const { runtime, instance } = await setUpInstance(fakes.stack, "radarr");
		jest.spyOn(runtime.dependencies.settingsStore, "set").mockImplementation(throwStorageError);
		expect(() => setInstanceEnabled(runtime, instance.id, false)).toThrow("unavailable");
		expect(runtime.store.get(instancesAtom)).toEqual([instance]);
	});

	test("does not pair the old address with the secret of a refused edit", async () => {
		const { runtime, instance, settings, secrets } = await setUpInstance(fakes.stack, "radarr");
		jest.spyOn(runtime.dependencies.settingsStore, "set").mockImplementation(throwStorageError);
		const edit = updateInstance(
			runtime,
			instance.id,
			{ ...settings, baseUrl: "http://other:1000" },
			{ ...secrets, apiKey: "other-key" },
		);
		await expect(edit).rejects.toThrow("unavailable");

		const relaunched = await launchRuntime(runtime.dependencies);
		await checkInstance(relaunched, instance.id);
		expect(getInstanceCheck(relaunched.store, instance.id).status).toBe("online");
	});
});

describe("the cache", () => {
	test("is restored at launch without a request", async () => {
		const { runtime, instance } = await setUpPersistedLibrary();
		fakes.stack.setFault("radarr", { type: "reset" });
		expect(await fetchTitles(await launchRuntime(runtime.dependencies), instance.id)).toHaveLength(
			24,
		);
	});

	test("is discarded when it is corrupt, and the instance stays", async () => {
		const { runtime, instance, cacheStore } = await setUpPersistedLibrary();
		for (const [key, value] of await cacheStore.entries())
			await cacheStore.setItem(key, value.slice(0, 500));
		const relaunched = await launchRuntime(runtime.dependencies);
		expect(await cacheStore.listKeys()).toEqual([]);
		expect(relaunched.store.get(instancesAtom)).toEqual([instance]);
	});

	test("does not stop the launch when it cannot be read", async () => {
		const { runtime, instance, cacheStore } = await setUpPersistedLibrary();
		jest.spyOn(cacheStore, "entries").mockImplementation(async () => throwStorageError());
		expect(await fetchTitles(await launchRuntime(runtime.dependencies), instance.id)).toHaveLength(
			24,
		);
	});

	test("is written once by repeated polls, and never for the library", async () => {
		const { runtime, instance, cacheStore } = await setUpPersistedLibrary();
		const setItem = jest.spyOn(cacheStore, "setItem");
		const relaunched = await launchRuntime(runtime.dependencies);
		const poll = new QueryObserver(relaunched.queryClient, {
			...getHealthIssuesQuery(relaunched, instance.id),
			refetchInterval: 5000,
		});
		const unsubscribe = poll.subscribe(() => undefined);
		for (let pollIndex = 0; pollIndex < 3; pollIndex++) await poll.refetch();
		unsubscribe();
		expect(setItem.mock.calls.map(([key]) => key)).toEqual([
			expect.stringContaining("healthIssues"),
		]);
	});
});

describe("the secure store", () => {
	test("keeps the instance while it is unavailable, and the next check recovers", async () => {
		const { runtime, instance } = await setUpInstance(fakes.stack, "radarr");
		const getSecret = jest
			.spyOn(runtime.dependencies.secretStore, "getSecret")
			.mockImplementation(async () => throwStorageError());
		const relaunched = await launchRuntime(runtime.dependencies);
		await checkInstance(relaunched, instance.id);
		expect(getInstanceCheck(relaunched.store, instance.id).failure?.kind).toBe(
			"secrets_unavailable",
		);

		getSecret.mockRestore();
		await checkInstance(relaunched, instance.id);
		expect(getInstanceCheck(relaunched.store, instance.id).status).toBe("online");
	});

	test("accepts the credentials again after a device restore emptied it", async () => {
		const { runtime, instance, settings, secrets } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
		);
		await runtime.dependencies.secretStore.clear();
		const restored = await launchRuntime(runtime.dependencies);
		await checkInstance(restored, instance.id);
		await updateInstance(restored, instance.id, settings, secrets);
		await checkInstance(restored, instance.id);
		expect(getInstanceCheck(restored.store, instance.id).status).toBe("online");
	});
});

test("stores nothing of an instance that was deleted during its requests", async () => {
	const { runtime, instance, virtualNetwork } = await setUpInstance(fakes.stack, "radarr");
	const send = jest.spyOn(virtualNetwork.transport, "send");
	fakes.stack.setFault("radarr", { type: "slow", delayMs: 200 });
	const requests = Promise.allSettled([
		fetchTitles(runtime, instance.id),
		checkInstance(runtime, instance.id),
	]);
	await waitUntil(() => expect(send).toHaveBeenCalledTimes(2));

	await deleteInstance(runtime, instance.id);
	await Promise.allSettled([
		requests,
		...send.mock.results.map(async ({ value }) => (await value).text()),
	]);

	const { settingsStore, cacheStore } = runtime.dependencies;
	expect(settingsStore.getAllKeys().map(settingsStore.getString).join()).not.toContain(instance.id);
	expect(await cacheStore.listKeys()).toEqual([]);
	expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
});
