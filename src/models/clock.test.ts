import { getAgeMs, getElapsedMs, readClock } from "./clock";
import { MINUTE_MS } from "./duration";

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

test("counts elapsed time after the wall clock is set back", () => {
	const start = readClock();
	jest.setSystemTime(Date.now() - 60 * MINUTE_MS);
	jest.advanceTimersByTime(5000);
	expect(getElapsedMs(start)).toBe(5000);
});

test("counts a suspension, during which the monotonic clock stops", () => {
	const start = readClock();
	jest.setSystemTime(Date.now() + 15 * MINUTE_MS);
	expect(getElapsedMs(start)).toBe(15 * MINUTE_MS);
});

test.each([
	[-5 * MINUTE_MS, 5 * MINUTE_MS],
	[30_000, 0],
	[5 * MINUTE_MS, Number.POSITIVE_INFINITY],
])("gives a timestamp at an offset of %d ms the age %d", (offsetMs, expectedAgeMs) => {
	expect(getAgeMs(Date.now() + offsetMs)).toBe(expectedAgeMs);
});
