import { type ClockReading, getElapsedMs, readClock } from "~/models/clock";

/** Decides when a client that polls only part of its list must read all of it again. */
export class FullReadSchedule {
	private lastRead: ClockReading | null = null;
	private commandCount = 0;

	constructor(private readonly maxAgeMs: number) {}

	isDue(): boolean {
		return this.lastRead === null || getElapsedMs(this.lastRead) >= this.maxAgeMs;
	}

	/** Runs a full read, and records it unless it failed or a command ended meanwhile. */
	async runFullRead<Result>(readAll: () => Promise<Result>): Promise<Result> {
		const start = readClock();
		const commandCountAtStart = this.commandCount;
		const result = await readAll();
		if (this.commandCount === commandCountAtStart) this.lastRead = start;
		return result;
	}

	/** Runs a command whose effect only a full read shows. A failed one may have had an effect too. */
	async runCommand<Result>(sendCommand: () => Promise<Result>): Promise<Result> {
		try {
			return await sendCommand();
		} finally {
			this.commandCount += 1;
			this.lastRead = null;
		}
	}
}
