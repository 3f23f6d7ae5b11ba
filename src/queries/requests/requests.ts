import type { RequestManager } from "~/api/capabilities/request-manager";
import type { DiscoveryDetail, DiscoveryKind, TmdbReference } from "~/models/discovery/discovery";
import { DAY_MS, HOUR_MS } from "~/models/duration";
import { toItemRange } from "~/models/paging";
import type { IssueStatus, MediaIssue } from "~/models/requests/media-issue";
import type {
	MediaRequest,
	RequestedTitle,
	Requester,
	RequestOptions,
	RequestSelection,
} from "~/models/requests/media-request";
import type { RequestServer, ServerOptions } from "~/models/requests/request-edit";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { PagedList } from "~/queries/paged-list";
import type { AppRuntime } from "~/runtime/app-runtime";

const PAGE_SIZE = 20;
const TITLE_STALE_TIME_MS = 7 * DAY_MS;
const MAX_PERSISTED_TITLE_COUNT = 200;

export function getRequestClient(runtime: AppRuntime, instanceId: string): Promise<RequestManager> {
	return getClient(runtime, instanceId, "requests");
}

export function getRequestList(
	runtime: AppRuntime,
	instanceId: string,
	selection: RequestSelection,
): PagedList<MediaRequest> {
	return {
		instanceId,
		key: ["requests", selection.filter, selection.requesterId],
		pageSize: PAGE_SIZE,
		fetchPage: async (page, signal) =>
			(await getRequestClient(runtime, instanceId)).listRequests(
				selection,
				toItemRange(page),
				signal,
			),
		getItemKey: (request) => request.id,
		isPersisted: selection.requesterId === null,
	};
}

/** The titles that are requested in either resolution and not available yet. */
export function getOpenRequestsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<TmdbReference[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["openRequests"],
		fetchData: async (signal) =>
			(await getRequestClient(runtime, instanceId)).listOpenRequests(signal),
	});
}

export function getRequestQuery(
	runtime: AppRuntime,
	instanceId: string,
	requestId: number,
): InstanceQuery<MediaRequest> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["request", requestId],
		fetchData: async (signal) =>
			(await getRequestClient(runtime, instanceId)).getRequest(requestId, signal),
	});
}

export function getRequestedTitleQuery(
	runtime: AppRuntime,
	{ instanceId, kind, tmdbId }: TmdbReference & { instanceId: string },
): InstanceQuery<RequestedTitle> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["requestedTitle", kind, tmdbId],
		fetchData: async (signal) =>
			(await getRequestClient(runtime, instanceId)).getRequestedTitle({ kind, tmdbId }, signal),
		isPersisted: true,
		maxPersistedCount: MAX_PERSISTED_TITLE_COUNT,
		staleTime: TITLE_STALE_TIME_MS,
	});
}

export function getRequestedTitleDetailQuery(
	runtime: AppRuntime,
	{ instanceId, kind, tmdbId }: TmdbReference & { instanceId: string },
): InstanceQuery<DiscoveryDetail> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["requestedTitleDetail", kind, tmdbId],
		fetchData: async (signal) =>
			(await getRequestClient(runtime, instanceId)).getTitleDetail({ kind, tmdbId }, signal),
		staleTime: HOUR_MS,
	});
}

export function getRequestOptionsQuery(
	runtime: AppRuntime,
	instanceId: string,
	{ kind, tmdbId }: TmdbReference,
): InstanceQuery<RequestOptions> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["requestOptions", kind, tmdbId],
		fetchData: async (signal) =>
			(await getRequestClient(runtime, instanceId)).getRequestOptions({ kind, tmdbId }, signal),
	});
}

export function getRequestersQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<Requester[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["requesters"],
		fetchData: async (signal) => (await getRequestClient(runtime, instanceId)).listUsers(signal),
	});
}

export function getRequestServersQuery(
	runtime: AppRuntime,
	instanceId: string,
	kind: DiscoveryKind,
): InstanceQuery<RequestServer[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["requestServers", kind],
		fetchData: async (signal) =>
			(await getRequestClient(runtime, instanceId)).listServers(kind, signal),
	});
}

export function getServerOptionsQuery(
	runtime: AppRuntime,
	{ instanceId, kind }: MediaRequest,
	serverId: number,
): InstanceQuery<ServerOptions> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["requestServerOptions", kind, serverId],
		fetchData: async (signal) =>
			(await getRequestClient(runtime, instanceId)).getServerOptions(kind, serverId, signal),
	});
}

export function getIssueList(
	runtime: AppRuntime,
	instanceId: string,
	status: IssueStatus,
): PagedList<MediaIssue> {
	return {
		instanceId,
		key: ["issues", status],
		pageSize: PAGE_SIZE,
		fetchPage: async (page, signal) =>
			(await getRequestClient(runtime, instanceId)).listIssues(status, toItemRange(page), signal),
		getItemKey: (issue) => issue.id,
	};
}

export function getIssueQuery(
	runtime: AppRuntime,
	instanceId: string,
	issueId: number,
): InstanceQuery<MediaIssue> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["issue", issueId],
		fetchData: async (signal) =>
			(await getRequestClient(runtime, instanceId)).getIssue(issueId, signal),
	});
}
