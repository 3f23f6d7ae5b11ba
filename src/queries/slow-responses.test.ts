import { setUpInstance } from "../../dev/testing/instance-setup";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { getReleasesQuery } from "./library/title-detail";
import { getTitlesQuery } from "./library/titles";

const fakes = setUpFakeStack();

afterEach(() => void jest.useRealTimers());

/** A Radarr whose answer to `path` takes `delayMs` of fake time. */
async function setUpSlowRadarr(path: string, delayMs: number) {
	const setup = await setUpInstance(fakes.stack, "radarr");
	const { app } = fakes.stack.getService("radarr");
	jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
	setup.virtualNetwork.routes[setup.settings.baseUrl] = async (url, headers) => {
		if (url.pathname === path) await new Promise((resolve) => setTimeout(resolve, delayMs));
		return app.request(url.pathname + url.search, { headers });
	};
	return setup;
}

test("a library request that takes 26 s completes and leaves the instance online", async () => {
	const { runtime, instance, getCheck } = await setUpSlowRadarr("/api/v3/movie", 26_000);
	const query = getTitlesQuery(runtime, instance.id);
	const titles = runtime.queryClient.fetchQuery(query);

	await jest.advanceTimersByTimeAsync(25_000);
	expect(runtime.queryClient.getQueryState(query.queryKey)?.fetchStatus).toBe("fetching");
	await jest.advanceTimersByTimeAsync(1_000);
	expect(await titles).toHaveLength(24);
	expect(getCheck().status).toBe("online");
});

test("a status check waits 10 s for an unresponsive instance", async () => {
	const { runCheck, getCheck } = await setUpSlowRadarr("/api/v3/system/status", 60_000);
	runCheck();

	await jest.advanceTimersByTimeAsync(9_999);
	expect(getCheck().status).toBe("online");
	await jest.advanceTimersByTimeAsync(100);
	expect(getCheck().status).toBe("offline");
});

test("a release search that answers after 71 s completes", async () => {
	const { runtime, instance } = await setUpSlowRadarr("/api/v3/release", 71_000);
	const query = getReleasesQuery(runtime, instance.id, { type: "title", titleId: 1 });
	const releases = runtime.queryClient.fetchQuery(query);

	await jest.advanceTimersByTimeAsync(70_000);
	expect(runtime.queryClient.getQueryState(query.queryKey)?.fetchStatus).toBe("fetching");
	await jest.advanceTimersByTimeAsync(1_000);
	expect(await releases).toHaveLength(5);
});
