import type { MediaReference } from "./media-request";

export const ISSUE_STATUSES = ["open", "resolved"] as const;

export type IssueStatus = (typeof ISSUE_STATUSES)[number];

export type IssueType = "video" | "audio" | "subtitles" | "other";

export const MAX_REPLY_LENGTH = 2_000;

export type IssueReply = {
	id: number;
	authorName: string;
	message: string;
	/** ISO 8601 instant. */
	createdAt: string;
};

/** A problem that a user has reported in Seerr. */
export type MediaIssue = MediaReference & {
	instanceId: string;
	id: number;
	type: IssueType;
	status: IssueStatus;
	/** Null for a movie and for all seasons. */
	seasonNumber: number | null;
	/** Null for a movie and for all episodes. */
	episodeNumber: number | null;
	reporterName: string;
	/** ISO 8601 instant. */
	createdAt: string;
	description: string;
	/** Oldest first. */
	replies: IssueReply[];
};
