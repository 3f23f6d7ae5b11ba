import type { HistoryEvent } from "~/models/queue/history";

/** The query keys of the queue domain, after the instance id. */
export type QueueResource =
	| ["downloads"]
	| ["queueItems"]
	| ["downloadDetail", downloadId: string]
	| ["categories"]
	| ["history", HistoryEvent | null];
