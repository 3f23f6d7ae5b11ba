import { renderHook } from "@testing-library/react-native";
import { MINUTE_MS } from "~/models/duration";
import type { Failure } from "~/models/failure";
import type { Instance } from "~/models/instances/instance";
import type { TransferState } from "~/models/queue/download";
import { createList, createRow } from "../../../dev/testing/queue-records";
import type { Queue } from "./use-queue";
import { useStableQueue } from "./use-stable-queue";

const INSTANCE = { id: "client" } as Instance;
const ROW = createRow({});
const FOCUS_TIME = 1_000_000;

type Poll = { readAfterMs: number; row?: typeof ROW; failure?: Failure } & Partial<TransferState>;

/** `readAfterMs` counts from the time at which the screen became visible. */
function createQueue({ readAfterMs, row = ROW, failure, ...transfer }: Poll): Queue {
	return {
		rows: [row],
		clients: [{ ...createList([], transfer), instanceId: INSTANCE.id }],
		states: [{ instance: INSTANCE, failure: failure ?? null, updatedAt: FOCUS_TIME + readAfterMs }],
		staleIds: new Set(),
		isLoading: false,
		refetch: async () => undefined,
	};
}

function renderQueues(firstQueue: Queue, secondQueue: Queue): Queue {
	const { result, rerender } = renderHook((queue: Queue) => useStableQueue(queue, FOCUS_TIME), {
		initialProps: firstQueue,
	});
	rerender(secondQueue);
	return result.current;
}

test("keeps the queue through a poll that changes nothing", () => {
	const firstQueue = createQueue({ readAfterMs: 0 });
	expect(renderQueues(firstQueue, createQueue({ readAfterMs: 5_000 }))).toBe(firstQueue);
});

test.each<[string, Poll]>([
	["a row has changed", { readAfterMs: 5_000, row: createRow({ progress: 99 }) }],
	["the client has been paused", { readAfterMs: 5_000, isPaused: true }],
	["the read has failed", { readAfterMs: 0, failure: { kind: "timeout" } }],
	["the kept read is a minute older", { readAfterMs: MINUTE_MS }],
])("returns the new queue when %s", (_label, poll) => {
	const secondQueue = createQueue(poll);
	expect(renderQueues(createQueue({ readAfterMs: 0 }), secondQueue)).toBe(secondQueue);
});

test("returns the first queue that was read after the screen became visible", () => {
	const liveQueue = createQueue({ readAfterMs: 100 });
	expect(renderQueues(createQueue({ readAfterMs: -10_000 }), liveQueue)).toBe(liveQueue);
});
