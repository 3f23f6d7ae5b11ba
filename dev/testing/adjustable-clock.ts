import { act } from "@testing-library/react-native";

type TimerHandle = ReturnType<typeof setTimeout>;
type Timer = { callback(): void; dueTime: number; intervalMs: number | null };

type AdjustableClock = {
	/**
	 * Advances `Date.now` and `performance.now` by `durationMs`, and runs each due timer once. It must not be
	 * called inside `waitFor`, whose own interval would become due.
	 */
	fastForward(durationMs: number): Promise<void>;
	/** Changes `Date.now` alone, as setting the device's time does. */
	shiftWallTime(differenceMs: number): void;
};

/**
 * Lets each test of the current file or `describe` block skip time. Unlike Jest's fake timers, the clock
 * keeps running in real time, which requests over real HTTP and the timeout of `waitFor` depend on.
 */
export function setUpAdjustableClock(): AdjustableClock {
	const realTimers = { setTimeout, setInterval, clearTimeout, clearInterval };
	const readWallTime = Date.now;
	const readMonotonicTime = performance.now;
	const timers = new Map<TimerHandle, Timer>();
	let offsetMs = 0;
	let wallOffsetMs = 0;

	function cancelTimer(handle: TimerHandle): void {
		timers.delete(handle);
		realTimers.clearTimeout(handle);
	}

	function runTimer(handle: TimerHandle, timer: Timer): void {
		if (timer.intervalMs === null) cancelTimer(handle);
		else timer.dueTime = performance.now() + timer.intervalMs;
		timer.callback();
	}

	function createTimerFunction(isRepeating: boolean) {
		return (callback: (...values: unknown[]) => void, delayMs = 0, ...values: unknown[]) => {
			const timer = {
				callback: () => callback(...values),
				dueTime: performance.now() + delayMs,
				intervalMs: isRepeating ? delayMs : null,
			};
			const handle: TimerHandle = isRepeating
				? realTimers.setInterval(() => runTimer(handle, timer), delayMs)
				: realTimers.setTimeout(() => runTimer(handle, timer), delayMs);
			timers.set(handle, timer);
			return handle;
		};
	}

	beforeEach(() => {
		offsetMs = 0;
		wallOffsetMs = 0;
		Date.now = () => readWallTime() + offsetMs + wallOffsetMs;
		performance.now = () => readMonotonicTime() + offsetMs;
		Object.assign(globalThis, {
			setTimeout: createTimerFunction(false),
			setInterval: createTimerFunction(true),
			clearTimeout: cancelTimer,
			clearInterval: cancelTimer,
		});
	});
	afterEach(() => {
		timers.clear();
		Date.now = readWallTime;
		performance.now = readMonotonicTime;
		Object.assign(globalThis, realTimers);
	});

	return {
		fastForward: (durationMs) =>
			act(async () => {
				offsetMs += durationMs;
				const now = performance.now();
				// A callback can cancel a later timer.
				for (const [handle, timer] of [...timers])
					if (timer.dueTime <= now && timers.has(handle)) runTimer(handle, timer);
			}),
		shiftWallTime(differenceMs) {
			wallOffsetMs += differenceMs;
		},
	};
}
