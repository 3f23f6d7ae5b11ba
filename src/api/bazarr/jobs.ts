import { delay } from "../delay";
import { readNumber, readString } from "../http/decode";
import type { RequestOptions } from "../http/http-client";
import { ServiceError, toFailure } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { readBack } from "../read-back";
import type { BazarrApi } from "./api";
import type { JobWire } from "./wire-types";

const POLL_INTERVAL_MS = 1_000;

/** The names that a job of each type has while it is queued, running and ended. */
const JOB_NAME_PATTERNS = {
	languageSearch: /^Search(ing|ed) (subtitles$|[A-Z]{2}\b)/,
	seriesSearch: /^Download(ing|ed) missing subtitles/,
	manualDownload: /^(Failed to )?manually download/i,
};

export type Job = { id: number; name: string; isActive: boolean; hasFailed: boolean };

async function listJobs(api: BazarrApi, signal?: AbortSignal): Promise<Job[]> {
	try {
		const { rows } = await api.requestRows<JobWire>("/system/jobs", { signal });
		return rows.map(({ job_id, job_name, status }) => ({
			id: readNumber(job_id),
			name: readString(job_name),
			isActive: status === "pending" || status === "running",
			hasFailed: status === "failed" || status === "canceled",
		}));
	} catch (error) {
		// Versions without a job queue answer this route with their web page, or with 404.
		if (["login_page", "not_found"].includes(toFailure(error).kind)) return [];
		throw error;
	}
}

/**
 * The jobs that can be executing a write: the new ones of its type, and those of its type that were
 * already active, because Bazarr drops a write that equals an active job. When no name matches
 * `namePattern`, as after a renaming in Bazarr, they are all new jobs.
 */
function filterOwnJobs(jobs: Job[], earlierJobs: Job[], namePattern: RegExp): Job[] {
	const findEarlierJob = ({ id }: Job) => earlierJobs.find((earlier) => earlier.id === id);
	const namedJobs = jobs.filter(
		(job) => namePattern.test(job.name) && findEarlierJob(job)?.isActive !== false,
	);
	return namedJobs.length > 0 ? namedJobs : jobs.filter((job) => !findEarlierJob(job));
}

/**
 * Sends a write and resolves when Bazarr has executed it, which says nothing about its result. Before
 * 1.5.4 Bazarr answers only then. Later it answers at once and names no job, so every job that can be
 * the write's is awaited. Returns that job when there is exactly one.
 */
export async function runJob(
	api: BazarrApi,
	jobType: keyof typeof JOB_NAME_PATTERNS,
	path: string,
	options: RequestOptions,
): Promise<Job | undefined> {
	const { signal } = options;
	const deadline = performance.now() + TIMEOUT_MS.search;
	const earlierJobs = await listJobs(api, signal);
	await api.request(path, { ...options, timeoutMs: TIMEOUT_MS.search });

	while (performance.now() < deadline) {
		const allJobs = await readBack(() => listJobs(api));
		if (signal?.aborted) throw new ServiceError("cancelled");
		const jobs = filterOwnJobs(allJobs, earlierJobs, JOB_NAME_PATTERNS[jobType]);
		if (!jobs.some(({ isActive }) => isActive)) return jobs.length === 1 ? jobs[0] : undefined;
		await delay(POLL_INTERVAL_MS);
	}
	throw new ServiceError("unconfirmed");
}

/** A failed job has its reason in its name. */
export function assertJobSucceeded(job: Job | undefined): void {
	if (job?.hasFailed) throw new ServiceError("request_rejected", { serverMessage: job.name });
}
