/** A client can take this long to show the effect of a command. */
const COMMAND_LATENCY_MS = 2_000;

/** Decides when a client that polls only part of its list must read all of it again. */
export class FullReadSchedule {
	private lastReadAt = Number.NEGATIVE_INFINITY;
	private outdatedBefore = 0;

	constructor(private readonly maxAgeMs: number) {}

	isDue(): boolean {
		return this.lastReadAt < this.outdatedBefore || Date.now() - this.lastReadAt >= this.maxAgeMs;
	}

	/** Runs a full read and records it when it succeeds. */
	async runFullRead<Result>(readAll: () => Promise<Result>): Promise<Result> {
		const startedAt = Date.now();
		const result = await readAll();
		this.lastReadAt = startedAt;
		return result;
	}

	/** Runs a command whose effect only a full read shows. A failed one may have had an effect too. */
	async runCommand<Result>(sendCommand: () => Promise<Result>): Promise<Result> {
		try {
			return await sendCommand();
		} finally {
			this.outdatedBefore = Date.now() + COMMAND_LATENCY_MS;
		}
	}
}
