const SPEED_FACTOR = 10;

/** Runs `action` while `performance.now` advances ten times as fast, so that its deadlines pass sooner. */
export async function runWithFastClock<Result>(action: () => Result): Promise<Awaited<Result>> {
	const readRealTime = performance.now.bind(performance);
	const startTime = readRealTime();
	const spy = jest
		.spyOn(performance, "now")
		.mockImplementation(() => startTime + (readRealTime() - startTime) * SPEED_FACTOR);
	try {
		return await action();
	} finally {
		spy.mockRestore();
	}
}
