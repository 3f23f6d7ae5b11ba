import { groupBy } from "~/models/group-by";
import type { HistoryRecord } from "~/models/queue/history";
import type { CoveredPart, QueueItem, TitleReference } from "~/models/queue/queue-item";
import { type BacklogItem, compareNewestRelease } from "./backlog";

/** Each `at` is an ISO 8601 instant. */
export type MissingReason =
	| { type: "downloading"; percent: number }
	| { type: "importing" }
	| { type: "delayed" }
	| { type: "importBlocked"; message: string | null }
	| { type: "downloadProblem"; message: string | null }
	| { type: "unmonitored"; isTitleUnmonitored: boolean }
	| { type: "unreleased"; at: string | null }
	| { type: "noIndexer" }
	| { type: "downloadFailed"; at: string; message: string | null }
	/** The last grab is neither in the queue nor imported. */
	| { type: "downloadRemoved"; at: string }
	/** The last download was imported, and the manager no longer has its file. */
	| { type: "fileRemoved"; at: string }
	| { type: "neverSearched" }
	| { type: "searchedWithoutGrab"; at: string }
	/** The history that was read does not reach back to the search, so its result is not known. */
	| { type: "searched"; at: string }
	| { type: "unknown" };

export type IndexerAvailability = {
	/** The tags of each indexer that the manager uses automatically. No tags means every title. */
	tagIdLists: number[][];
	areAllFailing: boolean;
};

/** What was read from one manager without a search. A field is undefined until its read succeeds. */
export type ReasonEvidence = {
	queueItems: QueueItem[] | undefined;
	/** Newest first. `isComplete` is false when older records exist. */
	history: { records: HistoryRecord[]; isComplete: boolean } | undefined;
	indexers: IndexerAvailability | undefined;
};

export type ReasonSummary = {
	reason: MissingReason;
	/** The newest item that has `reason`. */
	item: BacklogItem;
	/** How many of the `itemCount` items have a reason of the same type. */
	matchCount: number;
	itemCount: number;
};

function coversItem(
	{ scope }: BacklogItem,
	title: TitleReference | null,
	parts: (CoveredPart | null)[],
): boolean {
	if (title?.titleId !== scope.titleId) return false;
	if (scope.type === "title") return true;
	const partId = scope.type === "part" ? scope.partId : scope.groupId;
	return parts.some((part) => part?.id === partId);
}

/** Whether the manager already has a download for `item` that needs no replacement. */
export function isItemInProgress(item: BacklogItem, queueItems: QueueItem[]): boolean {
	return queueItems.some(
		({ title, parts, stage, problem }) =>
			stage !== "delayed" && problem === null && coversItem(item, title, parts),
	);
}

function getQueueReason({ stage, problem, sizeBytes, downloadedBytes }: QueueItem): MissingReason {
	const message = problem?.messages[0] ?? null;
	if (problem?.type === "import_blocked") return { type: "importBlocked", message };
	if (problem) return { type: "downloadProblem", message };
	if (stage !== "downloading") return { type: stage };
	return { type: "downloading", percent: sizeBytes > 0 ? (downloadedBytes / sizeBytes) * 100 : 0 };
}

function hasWorkingIndexer({ tagIds }: BacklogItem, indexers: IndexerAvailability): boolean {
	if (indexers.areAllFailing) return false;
	return indexers.tagIdLists.some(
		(indexerTagIds) =>
			indexerTagIds.length === 0 || indexerTagIds.some((tagId) => tagIds.includes(tagId)),
	);
}

function getHistoryReason(item: BacklogItem, record: HistoryRecord): MissingReason | null {
	const { event, occurredAt: at, message } = record;
	if (event === "failed") return { type: "downloadFailed", at, message };
	if (item.lastSearchAt !== null && Date.parse(item.lastSearchAt) > Date.parse(at)) return null;
	if (event === "grabbed") return { type: "downloadRemoved", at };
	// The last search can have produced the present file, so its result is not reported as "nothing grabbed".
	if (item.hasFile) return item.lastSearchAt ? { type: "searched", at: item.lastSearchAt } : null;
	return { type: "fileRemoved", at };
}

function getSearchReason(item: BacklogItem, history: ReasonEvidence["history"]): MissingReason {
	const { lastSearchAt: at, reportsSearches } = item;
	if (at === null) return { type: reportsSearches ? "neverSearched" : "unknown" };
	const oldestRecord = history?.records.at(-1);
	const isSearchCovered =
		history?.isComplete || (oldestRecord && Date.parse(oldestRecord.occurredAt) <= Date.parse(at));
	return { type: isSearchCovered ? "searchedWithoutGrab" : "searched", at };
}

/** Why the manager has not delivered `item`. It states nothing that absent evidence could contradict. */
export function deriveMissingReason(
	item: BacklogItem,
	{ queueItems, history, indexers }: ReasonEvidence,
): MissingReason {
	const queueItem = queueItems?.find(({ title, parts }) => coversItem(item, title, parts));
	if (queueItem) return getQueueReason(queueItem);
	if (!item.isTitleMonitored || !item.isMonitored)
		return { type: "unmonitored", isTitleUnmonitored: !item.isTitleMonitored };
	if (!item.isReleased) return { type: "unreleased", at: item.releaseAt };
	if (!queueItems) return { type: "unknown" };
	if (indexers && !hasWorkingIndexer(item, indexers)) return { type: "noIndexer" };
	const lastRecord = history?.records.find(({ title, part }) => coversItem(item, title, [part]));
	return (lastRecord && getHistoryReason(item, lastRecord)) ?? getSearchReason(item, history);
}

/** Prefers the items that the manager should have delivered, then the one that is released next. */
function selectRelevantItems(items: BacklogItem[]): BacklogItem[] {
	const newestFirst = [...items].sort(compareNewestRelease);
	const monitoredItems = newestFirst.filter((item) => item.isTitleMonitored && item.isMonitored);
	if (monitoredItems.length === 0) return newestFirst;
	const releasedItems = monitoredItems.filter(({ isReleased }) => isReleased);
	if (releasedItems.length > 0) return releasedItems;
	const datedItems = monitoredItems.filter(({ releaseAt }) => releaseAt !== null);
	return (datedItems.length > 0 ? datedItems : monitoredItems).slice(-1);
}

/** The most frequent reason among the items of a title or a season. Null when `items` is empty. */
export function summarizeMissingReasons(
	items: BacklogItem[],
	evidence: ReasonEvidence,
): ReasonSummary | null {
	const entries = selectRelevantItems(items).map((item) => ({
		item,
		reason: deriveMissingReason(item, evidence),
	}));
	const [largestGroup] = [...groupBy(entries, ({ reason }) => reason.type).values()].sort(
		(first, second) => second.length - first.length,
	);
	if (!largestGroup?.[0]) return null;
	return { ...largestGroup[0], matchCount: largestGroup.length, itemCount: entries.length };
}
