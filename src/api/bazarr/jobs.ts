import { type JsonObject, readNumber, readString } from "../http/decode";
import type { RequestOptions } from "../http/http-client";
import { ServiceError, toFailure } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { BazarrApi } from "./api";

const POLL_INTERVAL_MS = 1_000;

async function listJobs(api: BazarrApi, signal?: AbortSignal): Promise<JsonObject[]> {
	try {
		return (await api.requestRows("/system/jobs", { signal })).rows;
	} catch (error) {
		// Versions without a job queue answer this route with their web page, or with 404.
		if (["login_page", "not_found"].includes(toFailure(error).kind)) return [];
		throw error;
	}
}

/**
 * Sends a write and resolves when Bazarr has executed it. Old versions answer only then. From
 * 1.5.4 the answer means "queued" and names no job, so the first job that is new is awaited.
 */
export async function runJob(api: BazarrApi, path: string, options: RequestOptions): Promise<void> {
	const deadline = Date.now() + TIMEOUT_MS.search;
	const lastJobId = Math.max(
		0,
		...(await listJobs(api, options.signal)).map((job) => readNumber(job.job_id)),
	);
	await api.request(path, { ...options, timeoutMs: TIMEOUT_MS.search });

	while (Date.now() < deadline) {
		const [job] = (await listJobs(api, options.signal))
			.filter((candidate) => readNumber(candidate.job_id) > lastJobId)
			.sort((left, right) => readNumber(left.job_id) - readNumber(right.job_id));
		if (job?.status === "failed" || job?.status === "canceled")
			throw new ServiceError("request_rejected", { serverMessage: readString(job.job_name) });
		if (job?.status !== "pending" && job?.status !== "running") return;
		await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
	}
	throw new ServiceError("timeout");
}
