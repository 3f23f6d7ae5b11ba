import type { JobWire } from "~/api/bazarr/wire-types";

/** Ten ended jobs stay listed for each status. */
const MAX_ENDED_JOB_COUNT = 10;

type JobDefinition = {
	name: string;
	/** The function and its arguments. A job is dropped while an active one has the same signature. */
	signature: string;
	durationMs: number;
	/** Returns the fields that the ended job has, if they differ from `completed` and `name`. */
	run(): Partial<Pick<JobWire, "job_name" | "status">>;
};

type FakeJob = JobWire & JobDefinition & { endsAt: number };

export class FakeJobQueue {
	private readonly jobs: FakeJob[] = [];

	addJob(definition: JobDefinition): void {
		const { name, signature, durationMs } = definition;
		if (this.jobs.some((job) => job.status === "running" && job.signature === signature)) return;
		this.jobs.push({
			...definition,
			job_id: this.jobs.length + 1,
			job_name: name,
			status: "running",
			endsAt: performance.now() + durationMs,
		});
	}

	runDueJobs(): void {
		for (const job of this.jobs) {
			if (job.status === "running" && job.endsAt <= performance.now())
				Object.assign(job, { status: "completed" }, job.run());
		}
	}

	listJobs(): JobWire[] {
		const filterJobs = (status: JobWire["status"]) =>
			this.jobs.filter((job) => job.status === status);
		return [
			...filterJobs("running"),
			...filterJobs("failed").slice(-MAX_ENDED_JOB_COUNT),
			...filterJobs("completed").slice(-MAX_ENDED_JOB_COUNT),
		].map(({ job_id, job_name, status }) => ({ job_id, job_name, status }));
	}
}
