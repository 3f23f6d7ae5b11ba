import type { IssueStatus, IssueType, MediaIssue } from "~/models/requests/media-issue";
import type { IssueOperations } from "../capabilities/request-manager";
import {
	readEnum,
	readNumber,
	readObject,
	readObjects,
	readPositiveNumber,
	readString,
	type Unverified,
} from "../http/decode";
import { parseObject } from "../http/response";
import { ServiceError } from "../http/service-error";
import type { SeerrApi } from "./api";
import { mapMediaReference, mapUser } from "./request-mappers";
import type { CommentWire, IssueWire, MediaWire, UserWire } from "./wire-types";

const ISSUE_TYPES: Record<string, IssueType> = { 1: "video", 2: "audio", 3: "subtitles" };
const ISSUE_STATUSES: Record<string, IssueStatus> = { 1: "open", 2: "resolved" };

function mapIssue(row: Unverified<IssueWire>, instanceId: string): MediaIssue {
	const [firstComment, ...replies] = readObjects<CommentWire>(row.comments).sort(
		(first, second) => readNumber(first.id) - readNumber(second.id),
	);
	const episodeNumber = readPositiveNumber(row.problemEpisode);
	return {
		...mapMediaReference(readObject<MediaWire>(row.media)),
		instanceId,
		id: readNumber(row.id),
		type: readEnum(row.issueType, ISSUE_TYPES, "other"),
		status: readEnum(row.status, ISSUE_STATUSES, "open"),
		// `problemSeason` 0 means the specials when an episode is named, and otherwise all seasons.
		seasonNumber: episodeNumber
			? readNumber(row.problemSeason)
			: readPositiveNumber(row.problemSeason),
		episodeNumber,
		reporterName: mapUser(readObject<UserWire>(row.createdBy)).name,
		createdAt: readString(row.createdAt),
		description: readString(firstComment?.message),
		replies: replies.map((reply) => ({
			id: readNumber(reply.id),
			authorName: mapUser(readObject<UserWire>(reply.user)).name,
			message: readString(reply.message),
			createdAt: readString(reply.createdAt),
		})),
	};
}

export async function countOpenIssues(api: SeerrApi, signal?: AbortSignal): Promise<number> {
	const options = { query: { filter: "open" }, signal };
	return (await api.requestPage("/issue", { offset: 0, limit: 1 }, options)).totalCount;
}

export function createIssueOperations(api: SeerrApi): IssueOperations {
	const { instanceId } = api;

	/** Each write answers with the saved issue. */
	async function postIssue(path: string, json?: unknown): Promise<MediaIssue> {
		const response = await api.sendWrite(path, { method: "POST", json });
		return mapIssue(parseObject<IssueWire>(response), instanceId);
	}

	return {
		async listIssues(status, range, signal) {
			const options = { query: { filter: status, sort: "added" }, signal };
			const { items, hasMore } = await api.requestPage<IssueWire>("/issue", range, options);
			return { items: items.map((row) => mapIssue(row, instanceId)), hasMore };
		},

		getIssue: async (issueId, signal) =>
			mapIssue(await api.requestObject<IssueWire>(`/issue/${issueId}`, { signal }), instanceId),

		addIssueReply: (issueId, message) => postIssue(`/issue/${issueId}/comment`, { message }),

		async setIssueStatus(issueId, status) {
			const issue = await postIssue(`/issue/${issueId}/${status}`);
			if (issue.status !== status) throw new ServiceError("no_effect");
		},
	};
}
