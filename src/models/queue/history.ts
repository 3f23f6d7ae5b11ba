import type { CoveredPart, TitleReference } from "./queue-item";

export const HISTORY_EVENTS = ["grabbed", "imported", "failed"] as const;

export type HistoryEvent = (typeof HISTORY_EVENTS)[number];

/** One record as the manager stores it: a season pack has one record per episode. */
export type HistoryRecord = {
	instanceId: string;
	id: number;
	event: HistoryEvent;
	/** ISO 8601 instant in UTC. */
	occurredAt: string;
	/** Shared by all records of one download. */
	downloadId: string | null;
	releaseName: string;
	title: TitleReference | null;
	part: CoveredPart | null;
	quality: string | null;
	/** The reason of a failure. */
	message: string | null;
};
