import { MutationObserver } from "@tanstack/react-query";
import { getClient } from "~/queries/instance-query";
import { checkAllInstances, checkInstance } from "~/queries/instances/status-check";
import { getTitlesQuery } from "~/queries/library/titles";
import type { AppRuntime } from "~/runtime/app-runtime";
import { type Account, accountAtom, readSessionToken, saveSession } from "~/state/account";
import { themePreferenceAtom } from "~/state/appearance";
import { instancesAtom } from "~/state/instances";
import { linkDraftAtom } from "~/state/queue";
import { connectFakes } from "../../dev/entry/connect-fakes";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { waitUntil } from "../../dev/testing/wait-until";
import { areDiagnosticsEnabledAtom } from "./diagnostics/log";
import { eraseDevice } from "./erase-device";

const fakes = setUpFakeStack();

let dependencies: ReturnType<typeof createMemoryDependencies>;
let runtime: AppRuntime;
let instanceId: string;

/** The fake TMDB records the requests to the account server, and a fault supplies their responses. */
beforeEach(async () => {
	dependencies = {
		...createMemoryDependencies(fakes.stack.url, fetch),
		backend: { url: fakes.stack.getDirectUrl("tmdb") },
	};
	fakes.stack.setFault("tmdb", { type: "status", status: 204 });
	runtime = await launchRuntime(dependencies);
	instanceId = (await connectFakes(runtime, fakes.stack.url, ["radarr"])).radarr;
	await checkAllInstances(runtime);
	await runtime.queryClient.fetchQuery(getTitlesQuery(runtime, instanceId));
	await saveSession(runtime.store, "session-token", { email: "sam@example.com" } as Account);
	runtime.store.set(themePreferenceAtom, "light");
	runtime.store.set(areDiagnosticsEnabledAtom, true);
	await dependencies.exportFiles.shareJson("export.json", "{}");
});

async function describeDevice() {
	const { settingsStore, cacheStore, secretStore, exportFiles } = dependencies;
	return {
		settingsKeys: settingsStore.getAllKeys(),
		cacheKeys: await cacheStore.listKeys(),
		instanceSecret: await secretStore.getSecret(`instance.${instanceId}`),
		token: await readSessionToken(runtime.store),
		exportCount: exportFiles.files.size,
		queryCount: runtime.queryClient.getQueryCache().getAll().length,
		mutationCount: runtime.queryClient.getMutationCache().getAll().length,
		instances: runtime.store.get(instancesAtom),
		account: runtime.store.get(accountAtom),
	};
}

const ERASED_DEVICE = {
	settingsKeys: ["formatVersion"],
	cacheKeys: [],
	instanceSecret: null,
	token: null,
	exportCount: 0,
	queryCount: 0,
	mutationCount: 0,
	instances: [],
	account: null,
};

function countRadarrRequests() {
	return fakes.stack.listRequests("radarr").length;
}

test("discards a typed download link", async () => {
	runtime.store.set(linkDraftAtom, "https://tracker.example/get?passkey=secret");

	await eraseDevice(runtime);

	expect(runtime.store.get(linkDraftAtom)).toBe("");
});

test("leaves nothing in any store or in memory", async () => {
	await waitUntil(async () => expect(await dependencies.cacheStore.listKeys()).not.toHaveLength(0));
	const clearImages = jest.spyOn(dependencies.imageStore, "clear");

	await eraseDevice(runtime);

	expect(await describeDevice()).toEqual(ERASED_DEVICE);
	expect(clearImages).toHaveBeenCalled();
});

test("aborts a request that has no abort signal of its own", async () => {
	const client = await getClient(runtime, instanceId, "library");
	const previousCount = countRadarrRequests();
	fakes.stack.setFault("radarr", { type: "hang" });
	const outcome = client.getStatus().catch((error) => error);
	await waitUntil(() => expect(countRadarrRequests()).toBeGreaterThan(previousCount));

	await eraseDevice(runtime);

	expect(await outcome).toMatchObject({ kind: "cancelled" });
});

test("a status check and a read in flight leave nothing behind", async () => {
	const previousCount = countRadarrRequests();
	fakes.stack.setFault("radarr", { type: "hang" });
	const check = checkInstance(runtime, instanceId);
	const read = runtime.queryClient.refetchQueries({ queryKey: [instanceId] });
	await waitUntil(() => expect(countRadarrRequests()).toBeGreaterThanOrEqual(previousCount + 2));

	await Promise.all([eraseDevice(runtime), check, read]);

	expect(await describeDevice()).toEqual(ERASED_DEVICE);
});

test("a write in flight does not restore the data that it replaced", async () => {
	const { queryClient } = runtime;
	const client = await getClient(runtime, instanceId, "library");
	const { queryKey } = getTitlesQuery(runtime, instanceId);
	const previousTitles = queryClient.getQueryData(queryKey);
	const previousCount = countRadarrRequests();
	fakes.stack.setFault("radarr", { type: "hang" });
	const write = new MutationObserver(queryClient, {
		mutationFn: () => client.getStatus(),
		onError: () => void queryClient.setQueryData(queryKey, previousTitles),
	}).mutate();
	await waitUntil(() => expect(countRadarrRequests()).toBeGreaterThan(previousCount));

	await Promise.allSettled([eraseDevice(runtime), write]);

	expect(await describeDevice()).toEqual(ERASED_DEVICE);
});

test("revokes the session on the server", async () => {
	const result = await eraseDevice(runtime);

	expect(result).toEqual({ isSessionLeftOnServer: false });
	expect(fakes.stack.listRequests("tmdb")).toMatchObject([
		{ method: "POST", path: "/auth/sign-out", headers: { authorization: "Bearer session-token" } },
	]);
});

test("erases the device although the server is unreachable, and says so", async () => {
	fakes.stack.setFault("tmdb", { type: "reset" });

	const result = await eraseDevice(runtime);

	expect(result).toEqual({ isSessionLeftOnServer: true });
	expect(await describeDevice()).toEqual(ERASED_DEVICE);
});

test("clears the other stores and rejects when one store fails", async () => {
	dependencies.imageStore.clear = () => Promise.reject(new Error("The directory is locked"));

	await expect(eraseDevice(runtime)).rejects.toThrow("The directory is locked");

	expect(await describeDevice()).toEqual(ERASED_DEVICE);
});

test("a service can be connected again afterwards", async () => {
	await eraseDevice(runtime);

	const { radarr } = await connectFakes(runtime, fakes.stack.url, ["radarr"]);

	expect(await runtime.queryClient.fetchQuery(getTitlesQuery(runtime, radarr))).not.toEqual([]);
});
