import type { Download } from "~/models/queue/download";
import type { AddOptions, AddOutcome, DownloadSource } from "~/models/queue/download-source";
import { pollResult, SLOW_EFFECT_TIMEOUT_MS } from "../downloads/polling";
import { readStrings } from "../http/decode";
import { ServiceError, toFailure } from "../http/service-error";
import type { SabnzbdApi } from "./api";

const PAUSED_PRIORITY = "-2";

/** SABnzbd returns an id before it has fetched a link, and for an NZB that it sends to the history. */
export async function addJob(
	api: SabnzbdApi,
	readDownloads: (ids: string[]) => Promise<Download[]>,
	source: DownloadSource,
	{ category, isPaused }: AddOptions,
): Promise<AddOutcome> {
	const fields = { cat: category, priority: isPaused ? PAUSED_PRIORITY : null };
	const request =
		source.type === "link"
			? api.call("addurl", { name: source.url, ...fields })
			: api.uploadNzb(source, fields);
	const body = await request.catch((error) => {
		const { kind, serverMessage } = toFailure(error);
		throw kind === "request_rejected" && !serverMessage
			? new ServiceError(kind, { reason: "nzb_rejected" })
			: error;
	});
	const [id] = readStrings(body.nzo_ids);
	if (id === undefined) throw new ServiceError("request_rejected", { reason: "nzb_rejected" });

	const job = await pollResult(async () => {
		const [current] = await readDownloads([id]);
		// A rejected job passes through post-processing with a size of 0.
		const isPending =
			current?.activity === "fetching_metadata" ||
			(current?.postProcessing && current.sizeBytes === 0);
		return isPending ? undefined : current;
	}, SLOW_EFFECT_TIMEOUT_MS);
	if (!job)
		throw new ServiceError(
			"unconfirmed",
			source.type === "link" ? { reason: "link_not_fetched" } : {},
		);
	if (job.problemCode === "duplicate") return "duplicate";
	if (job.state !== "failed") return "added";
	throw new ServiceError(
		"request_rejected",
		job.errorMessage ? { serverMessage: job.errorMessage } : { reason: "nzb_rejected" },
	);
}
