import { type QueryKey, queryOptions, type UseQueryOptions } from "@tanstack/react-query";
import { toFailure } from "~/api/http/service-error";
import { MINUTE_MS } from "~/models/duration";
import type { Release } from "~/models/library/release";
import type {
	NamedOption,
	Title,
	TitleDetail,
	TitlePart,
	TitleScope,
} from "~/models/library/title";
import { removeTitle, toListTitle, upsertTitle } from "~/models/library/title-changes";
import type { HistoryRecord } from "~/models/queue/history";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getInstanceCheck } from "~/state/instance-checks";
import { updateCachedTitles } from "./titles";

export const TITLE_RESOURCE = "title";
export const TITLE_HISTORY_RESOURCE = "titleHistory";

/** Per instance. A title's detail and each of its opened seasons or albums count as one. */
export const MAX_PERSISTED_TITLE_QUERY_COUNT = 40;

const OPTIONS_STALE_TIME_MS = 5 * MINUTE_MS;

export type TitleId = Pick<Title, "instanceId" | "remoteId">;

/** The key prefix of a title's detail and of its parts. */
export function getTitleKey({ instanceId, remoteId }: TitleId): QueryKey {
	return [instanceId, TITLE_RESOURCE, remoteId];
}

/** Reloads the title's detail, visible parts and history. */
export async function refetchTitle({ queryClient }: AppRuntime, id: TitleId): Promise<void> {
	const queryKeys = [getTitleKey(id), [id.instanceId, TITLE_HISTORY_RESOURCE, id.remoteId]];
	await Promise.all(queryKeys.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** The response is newer than the cached library, so it also corrects the title's entry there. */
async function loadTitleDetail(
	runtime: AppRuntime,
	{ instanceId, remoteId }: TitleId,
	signal: AbortSignal,
): Promise<TitleDetail> {
	const client = await getClient(runtime, instanceId, "library");
	try {
		const detail = await client.getTitle(remoteId, signal);
		const title = toListTitle(detail);
		if (!signal.aborted && title.remoteId === remoteId)
			updateCachedTitles(runtime, instanceId, (titles) => upsertTitle(titles, title));
		return detail;
	} catch (error) {
		// A proxy also answers 404 while the instance behind it is down.
		const isOnline = getInstanceCheck(runtime.store, instanceId).status === "online";
		if (isOnline && toFailure(error).kind === "not_found")
			updateCachedTitles(runtime, instanceId, (titles) => removeTitle(titles, remoteId));
		throw error;
	}
}

export function getTitleDetailQuery(runtime: AppRuntime, id: TitleId): InstanceQuery<TitleDetail> {
	return createInstanceQuery(runtime, {
		instanceId: id.instanceId,
		key: [TITLE_RESOURCE, id.remoteId, "detail"],
		fetchData: (signal) => loadTitleDetail(runtime, id, signal),
		isPersisted: true,
		maxPersistedCount: MAX_PERSISTED_TITLE_QUERY_COUNT,
	});
}

export function getTitlePartsQuery(
	runtime: AppRuntime,
	{ instanceId, remoteId }: TitleId,
	groupId: number,
): InstanceQuery<TitlePart[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: [TITLE_RESOURCE, remoteId, "parts", groupId],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listParts?.(remoteId, groupId, signal) ??
			[],
		isPersisted: true,
		maxPersistedCount: MAX_PERSISTED_TITLE_QUERY_COUNT,
	});
}

export function getTitleHistoryQuery(
	runtime: AppRuntime,
	{ instanceId, remoteId }: TitleId,
): InstanceQuery<HistoryRecord[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: [TITLE_HISTORY_RESOURCE, remoteId],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listTitleHistory(remoteId, signal),
	});
}

/** `tags` is null for a manager without tags. */
export type EditOptions = { qualityProfiles: NamedOption[]; tags: NamedOption[] | null };

export function getEditOptionsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<EditOptions> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["editOptions"],
		fetchData: async (signal): Promise<EditOptions> => {
			const client = await getClient(runtime, instanceId, "library");
			const [qualityProfiles, tags] = await Promise.all([
				client.listQualityProfiles(signal),
				client.listTags?.(signal) ?? null,
			]);
			return { qualityProfiles, tags };
		},
		isPersisted: true,
		staleTime: OPTIONS_STALE_TIME_MS,
	});
}

/** Asks the client, not the instance, so it says nothing about the instance's status. */
export function getCanListReleasesQuery(
	runtime: AppRuntime,
	instanceId: string,
	scope: TitleScope,
): UseQueryOptions<boolean> {
	return queryOptions<boolean>({
		queryKey: [instanceId, "canListReleases", scope.type],
		queryFn: async () => (await getClient(runtime, instanceId, "library")).canListReleases(scope),
	});
}

/** The interactive search. It uses the indexers' quotas, so it runs again only on request. */
export function getReleasesQuery(
	runtime: AppRuntime,
	instanceId: string,
	scope: TitleScope,
): InstanceQuery<Release[]> {
	return {
		...createInstanceQuery(runtime, {
			instanceId,
			key: ["titleReleases", scope],
			fetchData: async (signal) =>
				(await getClient(runtime, instanceId, "library")).listReleases(scope, signal),
			staleTime: Number.POSITIVE_INFINITY,
		}),
		refetchOnWindowFocus: false,
	};
}
