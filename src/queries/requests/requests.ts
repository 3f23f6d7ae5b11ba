import { toFailure } from "~/api/http/service-error";
import type { TmdbReference } from "~/models/discovery/discovery";
import { DAY_MS } from "~/models/duration";
import { type Page, toItemRange } from "~/models/paging";
import type {
	MediaRequest,
	NewRequest,
	RequestAction,
	RequestDetail,
	RequestedTitle,
	RequestFilter,
	RequestOptions,
} from "~/models/requests/media-request";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { PagedList } from "~/queries/paged-list";
import type { AppRuntime } from "~/runtime/app-runtime";

const PAGE_SIZE = 20;
const LIST_RESOURCE = "requests";
const DETAIL_RESOURCE = "requestDetail";
const TITLE_RESOURCE = "requestedTitle";
const TITLE_STALE_TIME_MS = 7 * DAY_MS;
const MAX_PERSISTED_TITLE_COUNT = 200;

const EXPECTED_STATUSES = { approve: "approved", decline: "declined", retry: "approved" } as const;

export function getRequestList(
	runtime: AppRuntime,
	instanceId: string,
	filter: RequestFilter,
): PagedList<MediaRequest> {
	return {
		instanceId,
		key: [LIST_RESOURCE, filter],
		pageSize: PAGE_SIZE,
		fetchPage: async (request, signal) =>
			(await getClient(runtime, instanceId, "requests")).listRequests(
				filter,
				toItemRange(request),
				signal,
			),
		getItemKey: (request) => request.id,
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
			(await getClient(runtime, instanceId, "requests")).listOpenRequests(signal),
	});
}

export function getRequestedTitleQuery(
	runtime: AppRuntime,
	{ instanceId, kind, tmdbId }: TmdbReference & { instanceId: string },
): InstanceQuery<RequestedTitle> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: [TITLE_RESOURCE, kind, tmdbId],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "requests")).getRequestedTitle(
				{ kind, tmdbId },
				signal,
			),
		isPersisted: true,
		maxPersistedCount: MAX_PERSISTED_TITLE_COUNT,
		staleTime: TITLE_STALE_TIME_MS,
	});
}

export function getRequestDetailQuery(
	runtime: AppRuntime,
	instanceId: string,
	requestId: number,
): InstanceQuery<RequestDetail> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: [DETAIL_RESOURCE, requestId],
		fetchData: async (signal) => {
			const client = await getClient(runtime, instanceId, "requests");
			const request = await client.getRequest(requestId, signal);
			return { request, title: await client.getTitleDetail(request, signal) };
		},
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
			(await getClient(runtime, instanceId, "requests")).getRequestOptions(
				{ kind, tmdbId },
				signal,
			),
	});
}

/** A write changes the lists, the dashboard's counts and what can be requested, but no title. */
function invalidateRequests({ queryClient }: AppRuntime, instanceId: string): void {
	queryClient.invalidateQueries({
		queryKey: [instanceId],
		predicate: ({ queryKey }) => queryKey[1] !== TITLE_RESOURCE,
	});
}

function replaceCachedRequest(runtime: AppRuntime, request: MediaRequest): void {
	const { queryClient } = runtime;
	queryClient.setQueryData(
		getRequestDetailQuery(runtime, request.instanceId, request.id).queryKey,
		(detail) => detail && { ...detail, request },
	);
	queryClient.setQueriesData<Page<MediaRequest>>(
		{ queryKey: [request.instanceId, LIST_RESOURCE] },
		(page) =>
			page && {
				...page,
				items: page.items.map((item) => (item.id === request.id ? request : item)),
			},
	);
}

export async function updateRequest(
	runtime: AppRuntime,
	request: MediaRequest,
	action: RequestAction,
): Promise<void> {
	const { instanceId, id } = request;
	for (const resource of [LIST_RESOURCE, DETAIL_RESOURCE])
		await runtime.queryClient.cancelQueries({ queryKey: [instanceId, resource] });
	replaceCachedRequest(runtime, { ...request, status: EXPECTED_STATUSES[action] });
	try {
		const client = await getClient(runtime, instanceId, "requests");
		replaceCachedRequest(runtime, await client.updateRequest(id, action));
	} catch (error) {
		if (toFailure(error).kind !== "timeout") replaceCachedRequest(runtime, request);
		throw error;
	} finally {
		invalidateRequests(runtime, instanceId);
	}
}

export async function createRequest(
	runtime: AppRuntime,
	instanceId: string,
	request: NewRequest,
): Promise<void> {
	try {
		await (await getClient(runtime, instanceId, "requests")).createRequest(request);
	} finally {
		invalidateRequests(runtime, instanceId);
	}
}
