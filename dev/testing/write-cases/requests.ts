import type { MediaIssue } from "~/models/requests/media-issue";
import type { MediaRequest, RequestAction } from "~/models/requests/media-request";
import { planRequestDeletion } from "~/models/requests/request-deletion";
import { runWrite } from "~/queries/create-write";
import { getPagedQuery } from "~/queries/paged-list";
import { replyToIssueWrite, setIssueStatusWrite } from "~/queries/requests/issue-writes";
import {
	createRequestsWrite,
	decideRequestWrite,
	deleteRequestWrite,
	editRequestWrite,
} from "~/queries/requests/request-writes";
import { getIssueList, getIssueQuery, getRequestList } from "~/queries/requests/requests";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getCuratedTitle } from "../../fake-servers/catalog/catalog";
import { observeValue, type WriteCase, type WriteCaseContext } from "../write-case";

function getAllRequestsQuery(runtime: AppRuntime, instanceId: string) {
	const selection = { filter: "all", requesterId: null } as const;
	return getPagedQuery(runtime, getRequestList(runtime, instanceId, selection));
}

/** Finds the newest request with `status`, and observes one value of it in the list. */
async function observeRequest(
	{ runtime, instanceIds: { seerr } }: WriteCaseContext,
	status: MediaRequest["status"],
	select: (request: MediaRequest | undefined) => unknown,
) {
	const { items } = await runtime.queryClient.fetchQuery(getAllRequestsQuery(runtime, seerr));
	const request = items.find((candidate) => candidate.status === status);
	if (!request) throw new Error(`The fake Seerr has no request with status=${status}`);
	const observed = observeValue(
		(device) => getAllRequestsQuery(device, seerr),
		(list) => select(list.items.find(({ id }) => id === request.id)),
	);
	return { request, observed };
}

function createDecisionCase(
	action: RequestAction,
	before: MediaRequest["status"],
	after: MediaRequest["status"],
	secondAction: RequestAction,
): WriteCase {
	return {
		write: decideRequestWrite,
		variant: action,
		fakes: ["seerr"],
		requestPattern: /^POST .*\/request\/\d+\//,
		async prepare(context) {
			const { request, observed } = await observeRequest(context, before, (row) => row?.status);
			const sendAction = (sentAction: RequestAction) =>
				runWrite(context.runtime, decideRequestWrite, { request, title: "", action: sentAction });
			// The second write is rejected, because the request is no longer pending.
			const secondTap = { send: () => sendAction(secondAction), after };
			return { send: () => sendAction(action), observed, before, after, secondTap };
		},
	};
}

function getOpenIssuesQuery(runtime: AppRuntime, instanceId: string) {
	return getPagedQuery(runtime, getIssueList(runtime, instanceId, "open"));
}

async function getOpenIssue({ runtime, instanceIds }: WriteCaseContext): Promise<MediaIssue> {
	const query = getOpenIssuesQuery(runtime, instanceIds.seerr);
	const [issue] = (await runtime.queryClient.fetchQuery(query)).items;
	if (!issue) throw new Error("The fake Seerr has no open issue");
	return issue;
}

export const WRITE_CASES: WriteCase[] = [
	createDecisionCase("approve", "pending", "approved", "decline"),
	createDecisionCase("decline", "pending", "declined", "approve"),
	createDecisionCase("retry", "failed", "approved", "retry"),
	{
		write: editRequestWrite,
		fakes: ["seerr"],
		requestPattern: /^PUT .*\/request\//,
		async prepare(context) {
			const { request, observed } = await observeRequest(
				context,
				"pending",
				(row) => row?.destination.profileId,
			);
			const setProfile = (profileId: number) =>
				runWrite(context.runtime, editRequestWrite, {
					request,
					title: "",
					edit: { profileId },
					approves: false,
				});
			const secondTap = { send: () => setProfile(4), after: 4 };
			return { send: () => setProfile(3), observed, before: null, after: 3, secondTap };
		},
	},
	{
		write: deleteRequestWrite,
		fakes: ["seerr"],
		requestPattern: /^DELETE .*\/request\//,
		async prepare(context) {
			const { request, observed } = await observeRequest(context, "approved", Boolean);
			const send = () =>
				runWrite(context.runtime, deleteRequestWrite.write, planRequestDeletion(request));
			return { send, observed, before: true, after: false, secondTap: { send, after: false } };
		},
	},
	{
		write: createRequestsWrite,
		fakes: ["seerr"],
		requestPattern: /^POST .*\/request /,
		async prepare({ runtime, instanceIds: { seerr } }) {
			const { tmdbId, title } = getCuratedTitle("movie", "Last Tram Home");
			const choices = { is4k: false, seasonNumbers: [], tvdbId: null };
			const requests = [{ ...choices, kind: "movie" as const, tmdbId, title }];
			const send = () => runWrite(runtime, createRequestsWrite, { instanceId: seerr, requests });
			return {
				send,
				observed: observeValue(
					(device) => getAllRequestsQuery(device, seerr),
					({ items }) => items.filter((request) => request.tmdbId === tmdbId).length,
				),
				before: 0,
				after: 1,
				hasOverlay: false,
				secondTap: { send, after: 1 },
			};
		},
	},
	{
		write: setIssueStatusWrite,
		fakes: ["seerr"],
		requestPattern: /^POST .*\/issue\//,
		async prepare(context) {
			const issue = await getOpenIssue(context);
			const setStatus = (status: MediaIssue["status"]) =>
				runWrite(context.runtime, setIssueStatusWrite, { issue, status });
			return {
				send: () => setStatus("resolved"),
				observed: observeValue(
					(device) => getOpenIssuesQuery(device, issue.instanceId),
					({ items }) => items.some(({ id, status }) => id === issue.id && status === "open"),
				),
				before: true,
				after: false,
				secondTap: { send: () => setStatus("open"), after: true },
			};
		},
	},
	{
		write: replyToIssueWrite,
		fakes: ["seerr"],
		requestPattern: /^POST .*\/comment/,
		async prepare(context) {
			const issue = await getOpenIssue(context);
			const sendReply = (message: string) =>
				runWrite(context.runtime, replyToIssueWrite, { issue, message });
			return {
				send: () => sendReply("First"),
				observed: observeValue(
					(device) => getIssueQuery(device, issue.instanceId, issue.id),
					({ replies }) => replies.slice(issue.replies.length).map(({ message }) => message),
				),
				before: [],
				after: ["First"],
				hasOverlay: false,
				secondTap: { send: () => sendReply("Second"), after: ["First", "Second"] },
			};
		},
	},
];
