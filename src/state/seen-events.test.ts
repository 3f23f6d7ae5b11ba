import { createStore } from "jotai";
import { MINUTE_MS } from "~/models/duration";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { dependenciesAtom, type Store } from "./dependencies";
import { claimEvents, getSeenKeys, MAX_SEEN_EVENTS_PER_SOURCE } from "./seen-events";

let store: Store;

beforeEach(() => {
	jest.useFakeTimers();
	store = createStore();
	store.set(dependenciesAtom, createMemoryDependencies("", fetch));
});
afterEach(() => jest.useRealTimers());

function claimHealth(...keys: string[]) {
	return [...claimEvents(store, "tv", "health", keys)];
}

test("the first read of a source has no new event", () => {
	expect(claimHealth("DiskCheck")).toEqual([]);
});

test("an event is new only at the first read that reports it", () => {
	claimHealth();
	expect(claimHealth("DiskCheck")).toEqual(["DiskCheck"]);
	expect(claimHealth("DiskCheck")).toEqual([]);
});

test("a lasting issue is not new after days without a read", () => {
	claimHealth("DiskCheck");
	jest.advanceTimersByTime(3 * 24 * 60 * MINUTE_MS);
	expect(claimHealth("DiskCheck")).toEqual([]);
});

test("an issue that fails and recovers every few minutes is new once", () => {
	claimHealth();
	const claimed = [];
	for (let cycle = 0; cycle < 12; cycle += 1) {
		claimed.push(...claimHealth("DiskCheck"));
		jest.advanceTimersByTime(5 * MINUTE_MS);
		claimHealth();
		jest.advanceTimersByTime(5 * MINUTE_MS);
	}
	expect(claimed).toEqual(["DiskCheck"]);
});

test("an issue that returns after an hour is new again", () => {
	claimHealth("DiskCheck");
	claimHealth();
	jest.advanceTimersByTime(61 * MINUTE_MS);
	expect(claimHealth("DiskCheck")).toEqual(["DiskCheck"]);
});

test("two instances do not share their events", () => {
	claimHealth("DiskCheck");
	claimEvents(store, "movies", "health", []);
	expect([...claimEvents(store, "movies", "health", ["DiskCheck"])]).toEqual(["DiskCheck"]);
});

test("keeps a bounded number of rows", () => {
	for (let index = 0; index < 2 * MAX_SEEN_EVENTS_PER_SOURCE; index += 1)
		claimEvents(store, "tv", "history", [`grabbed:${index}`]);
	expect(getSeenKeys(store, "tv", "history").size).toBe(MAX_SEEN_EVENTS_PER_SOURCE);
});

test("a source with more events than the bound repeats none", () => {
	const keys = Array.from({ length: 2 * MAX_SEEN_EVENTS_PER_SOURCE }, (_, index) => `${index}`);
	claimEvents(store, "torrents", "downloads", keys);
	expect([...claimEvents(store, "torrents", "downloads", ["new", ...keys])]).toEqual(["new"]);
});
