/** Unlike `Promise.all`, it rejects with the first failure only after every write has ended. */
export async function waitForWrites(writes: Promise<unknown>[]): Promise<void> {
	const results = await Promise.allSettled(writes);
	for (const result of results) if (result.status === "rejected") throw result.reason;
}
