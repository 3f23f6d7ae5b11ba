import type { HistoryEvent } from "~/models/queue/history";

/** The query keys of the queue domain, after the instance id. */
export type QueueResource =
	| ["downloads"]
	| ["queueItems"]
	| ["queueItems", titleId: number]
	| ["recentImports"]
	| ["clientHistory"]
	| ["clientFeatures"]
	| ["downloadDetail", downloadId: string]
	| ["downloadDetail", downloadId: string, "withFiles"]
	| ["peers", downloadId: string]
	| ["downloadLabels", "categories" | "tags"]
	| ["history", HistoryEvent | null];
