import { HOUR_MS } from "~/models/duration";
import { getTitlesQuery } from "~/queries/library/titles";
import { setUpInstance } from "../../dev/testing/instance-setup";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { waitUntil } from "../../dev/testing/wait-until";
import type { AppRuntime } from "./app-runtime";
import { invalidateFutureQueries } from "./future-queries";

const fakes = setUpFakeStack();

afterEach(() => void jest.restoreAllMocks());

async function cacheTitles() {
	const { runtime, instance } = await setUpInstance(fakes.stack, "radarr");
	const readTitles = (device: AppRuntime) =>
		device.queryClient.fetchQuery(getTitlesQuery(device, instance.id));
	await readTitles(runtime);
	await waitUntil(async () =>
		expect(await runtime.dependencies.cacheStore.listKeys()).not.toEqual([]),
	);
	return { runtime, readTitles };
}

function setClockBack(): void {
	jest.spyOn(Date, "now").mockReturnValue(Date.now() - 5 * HOUR_MS);
}

function countLibraryRequests(): number {
	return fakes.stack.listRequests("radarr").filter(({ path }) => /\/movie(\?|$)/.test(path)).length;
}

test("reads data again after the clock is set back", async () => {
	const { runtime, readTitles } = await cacheTitles();
	setClockBack();
	invalidateFutureQueries(runtime.queryClient);
	await readTitles(runtime);
	expect(countLibraryRequests()).toBe(2);
});

test("reads restored data again that was saved while the clock was ahead", async () => {
	const { runtime, readTitles } = await cacheTitles();
	setClockBack();
	await readTitles(await launchRuntime(runtime.dependencies));
	expect(countLibraryRequests()).toBe(2);
});

test("keeps data with a past timestamp fresh", async () => {
	const { runtime, readTitles } = await cacheTitles();
	invalidateFutureQueries(runtime.queryClient);
	await readTitles(runtime);
	expect(countLibraryRequests()).toBe(1);
});
