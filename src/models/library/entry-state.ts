import type { QueueItem } from "~/models/queue/queue-item";
import type { Title } from "./title";

/** How an entry differs from a monitored title that is on disk. */
export type EntryException =
	| { type: "downloading"; percent: number }
	/** `copies` are the missing ones. */
	| { type: "missing"; copies: Title[] }
	| { type: "unmonitored" }
	| { type: "unreleased" }
	| { type: "cutoffUnmet" };

function getTitleKey(instanceId: string, titleId: number): string {
	return `${instanceId}/${titleId}`;
}

/** The whole percent of each title's downloads. A delayed download or one with a problem is omitted. */
export function getDownloadPercents(queueItems: QueueItem[]): ReadonlyMap<string, number> {
	const totals = new Map<string, { downloadedBytes: number; sizeBytes: number }>();
	for (const { instanceId, title, stage, problem, downloadedBytes, sizeBytes } of queueItems) {
		if (!title || problem || stage === "delayed") continue;
		const key = getTitleKey(instanceId, title.titleId);
		totals.set(key, {
			downloadedBytes: (totals.get(key)?.downloadedBytes ?? 0) + downloadedBytes,
			sizeBytes: (totals.get(key)?.sizeBytes ?? 0) + sizeBytes,
		});
	}
	return new Map(
		[...totals].map(([key, { downloadedBytes, sizeBytes }]) => [
			key,
			sizeBytes > 0 ? Math.floor((downloadedBytes / sizeBytes) * 100) : 0,
		]),
	);
}

/** The percent of the first of `copies` that is downloading. */
export function findDownloadPercent(
	copies: Title[],
	percents: ReadonlyMap<string, number>,
): number | undefined {
	return copies
		.map(({ instanceId, remoteId }) => percents.get(getTitleKey(instanceId, remoteId)))
		.find((percent) => percent !== undefined);
}

export function getEntryException(
	copies: Title[],
	downloadPercent: number | undefined,
): EntryException | null {
	if (downloadPercent !== undefined) return { type: "downloading", percent: downloadPercent };
	const missingCopies = copies.filter(({ isMissing }) => isMissing);
	if (missingCopies.length > 0) return { type: "missing", copies: missingCopies };
	const monitoredCopies = copies.filter(({ monitored }) => monitored);
	if (monitoredCopies.length === 0) return { type: "unmonitored" };
	if (monitoredCopies.some(({ isCutoffUnmet }) => isCutoffUnmet)) return { type: "cutoffUnmet" };
	const isUnreleased = copies.every(
		({ hasFile, isIncomplete, kind, status }) =>
			!hasFile &&
			!isIncomplete &&
			(kind === "movie" || kind === "audiobook" || status === "upcoming"),
	);
	return isUnreleased ? { type: "unreleased" } : null;
}
