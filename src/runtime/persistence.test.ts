import { focusManager, QueryClient, QueryObserver } from "@tanstack/react-query";
import { createStore } from "jotai";
import { MINUTE_MS } from "~/models/duration";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { startPersistence } from "./persistence";

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
	jest.useRealTimers();
	focusManager.setFocused(undefined);
});

/** Polls a persisted query of `length` characters every 5 s, and returns the spy on the store's writes. */
async function pollQuery(length: number, durationMs: number) {
	const { cacheStore } = createMemoryDependencies("", fetch);
	const setItem = jest.spyOn(cacheStore, "setItem");
	const queryClient = new QueryClient();
	await startPersistence(queryClient, cacheStore, createStore());
	const observer = new QueryObserver(queryClient, {
		queryKey: ["instance", "downloads"],
		queryFn: () => "x".repeat(length),
		refetchInterval: 5_000,
		meta: { isPersisted: true },
	});
	observer.subscribe(() => undefined);
	for (let elapsedMs = 0; elapsedMs <= durationMs; elapsedMs += 5_000) {
		await observer.refetch();
		await jest.advanceTimersByTimeAsync(5_000);
	}
	return setItem;
}

test("writes a small polled query once a minute", async () => {
	expect(await pollQuery(1_000, 3.5 * MINUTE_MS)).toHaveBeenCalledTimes(4);
});

test("writes a polled query of 3 MB once in nine minutes", async () => {
	expect(await pollQuery(3_000_000, 9 * MINUTE_MS)).toHaveBeenCalledTimes(1);
});

test("writes the newest poll when the app leaves the foreground", async () => {
	const setItem = await pollQuery(3_000_000, MINUTE_MS);
	focusManager.setFocused(false);
	await jest.advanceTimersByTimeAsync(0);
	expect(setItem).toHaveBeenCalledTimes(2);
});
