import { fromUint8Array } from "js-base64";
import type { AddOptions, AddOutcome, DownloadSource } from "~/models/queue/download-source";
import { pollResult, SLOW_EFFECT_TIMEOUT_MS } from "../downloads/polling";
import { readNumber, readString, type Unverified } from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { isRemovedEntry, readInt64 } from "./mappers";
import type { NzbgetRpc } from "./rpc";
import type { HistoryEntryWire } from "./wire-types";

type HistoryEntry = Unverified<HistoryEntryWire>;

/** "FORCE" skips the duplicate check. */
type DuplicateMode = "SCORE" | "FORCE";

/**
 * An invalid or duplicate NZB also gets an id, and goes directly to the history. Returns the entry of a
 * skipped duplicate, or null when the job was accepted.
 */
async function appendJob(
	rpc: NzbgetRpc,
	source: DownloadSource,
	{ category, isPaused = false }: AddOptions,
	duplicateMode: DuplicateMode,
): Promise<HistoryEntry | null> {
	const [fileName, content] =
		source.type === "link"
			? ["", source.url]
			: [`${source.name.replace(/\.nzb$/i, "")}.nzb`, fromUint8Array(source.bytes)];
	const params = [fileName, content, category ?? "", 0, false, isPaused, "", 0, duplicateMode];
	const id = await rpc.call("append", params, { timeoutMs: TIMEOUT_MS.search });
	if (readNumber(id) <= 0) throw new ServiceError("request_rejected", { reason: "nzb_rejected" });

	const result = await pollResult(async () => {
		const group = (await rpc.listGroups()).find(({ NZBID }) => NZBID === id);
		if (group) return group.Kind === "URL" ? undefined : "queued";
		return (await rpc.listHistory()).find(({ NZBID }) => NZBID === id);
	}, SLOW_EFFECT_TIMEOUT_MS);
	if (!result)
		throw new ServiceError(
			"unconfirmed",
			source.type === "link" ? { reason: "link_not_fetched" } : {},
		);
	if (result === "queued") return null;
	if (isRemovedEntry(result)) return result;
	if (result.Kind !== "URL" && !readString(result.Status).endsWith("/SCAN")) return null;
	throw new ServiceError("request_rejected", {
		reason: source.type === "link" ? "link_fetch_failed" : "nzb_rejected",
	});
}

/** Whether the queue or the visible history has a job with the name or size of `skipped`. */
async function hasListedCopy(rpc: NzbgetRpc, skipped: HistoryEntry): Promise<boolean> {
	const groups = (await rpc.listGroups()).map((group) => ({ ...group, Name: group.NZBName }));
	const entries = (await rpc.listHistory()).filter((entry) => !isRemovedEntry(entry));
	return [...groups, ...entries].some(
		(job) =>
			job.Name === skipped.Name || readInt64(job, "FileSize") === readInt64(skipped, "FileSize"),
	);
}

/** NZBGet remembers removed jobs and skips them as duplicates, so such an NZB is added again by force. */
export async function addJob(
	rpc: NzbgetRpc,
	source: DownloadSource,
	options: AddOptions,
): Promise<AddOutcome> {
	const skipped = await appendJob(rpc, source, options, "SCORE");
	if (skipped === null) return "added";
	if (await hasListedCopy(rpc, skipped)) return "duplicate";
	return (await appendJob(rpc, source, options, "FORCE")) === null ? "added" : "duplicate";
}
