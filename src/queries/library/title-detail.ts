import { ServiceError } from "~/api/http/service-error";
import { findTitle } from "~/api/managers/deleted-titles";
import { MINUTE_MS } from "~/models/duration";
import type { RootFolder } from "~/models/library/lookup";
import type { Release } from "~/models/library/release";
import type { NamedOption, TitleDetail, TitlePart, TitleScope } from "~/models/library/title";
import { removeTitle, toListTitle, upsertTitle } from "~/models/library/title-changes";
import type { HistoryRecord } from "~/models/queue/history";
import { createInstanceQuery, getClient, type InstanceQuery } from "~/queries/instance-query";
import { invalidateResource } from "~/queries/invalidation";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { TitleId } from "./title-keys";
import { updateCachedTitles } from "./titles";

/** Per instance. A title's detail and each of its opened seasons or albums count as one. */
export const MAX_PERSISTED_TITLE_QUERY_COUNT = 40;

const OPTIONS_STALE_TIME_MS = 5 * MINUTE_MS;

/** Reloads the title's visible queries and its history. */
export async function refetchTitle(runtime: AppRuntime, id: TitleId): Promise<void> {
	await Promise.all([
		invalidateResource(runtime, id.instanceId, "title", id.remoteId),
		invalidateResource(runtime, id.instanceId, "titleHistory", id.remoteId),
	]);
}

/** Reads the detail even when no screen shows it, to correct the title's library entry. It never rejects. */
export async function reloadTitle(runtime: AppRuntime, id: TitleId): Promise<void> {
	const query = getTitleDetailQuery(runtime, id);
	await runtime.queryClient.cancelQueries({ queryKey: query.queryKey });
	await runtime.queryClient.prefetchQuery({ ...query, staleTime: 0 });
}

/** The response is newer than the cached library, so it also corrects the title's entry there. */
async function loadTitleDetail(
	runtime: AppRuntime,
	{ instanceId, remoteId }: TitleId,
	signal: AbortSignal,
): Promise<TitleDetail> {
	const detail = await findTitle(await getClient(runtime, instanceId, "library"), remoteId, signal);
	if (!detail) {
		updateCachedTitles(runtime, instanceId, (titles) => removeTitle(titles, remoteId));
		throw new ServiceError("not_found", { reason: "title_deleted" });
	}
	const title = toListTitle(detail);
	if (!signal.aborted && title.remoteId === remoteId)
		updateCachedTitles(runtime, instanceId, (titles) => upsertTitle(titles, title));
	return detail;
}

export function getTitleDetailQuery(runtime: AppRuntime, id: TitleId): InstanceQuery<TitleDetail> {
	return createInstanceQuery(runtime, {
		instanceId: id.instanceId,
		key: ["title", id.remoteId, "detail"],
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
		key: ["title", remoteId, "parts", groupId],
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
		key: ["titleHistory", remoteId],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listTitleHistory(remoteId, signal),
	});
}

/** A list is null for a manager that lacks it. */
export type EditOptions = {
	qualityProfiles: NamedOption[];
	tags: NamedOption[] | null;
	metadataProfiles: NamedOption[] | null;
};

export function getEditOptionsQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<EditOptions> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["editOptions"],
		fetchData: async (signal): Promise<EditOptions> => {
			const client = await getClient(runtime, instanceId, "library");
			const [qualityProfiles, tags, metadataProfiles] = await Promise.all([
				client.listQualityProfiles(signal),
				client.listTags?.(signal) ?? null,
				client.listMetadataProfiles?.(signal) ?? null,
			]);
			return { qualityProfiles, tags, metadataProfiles };
		},
		isPersisted: true,
		staleTime: OPTIONS_STALE_TIME_MS,
	});
}

/** It is apart from the other options, because a manager lists each root folder's directories for it. */
export function getRootFoldersQuery(
	runtime: AppRuntime,
	instanceId: string,
): InstanceQuery<RootFolder[]> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["rootFolders"],
		fetchData: async (signal) =>
			(await getClient(runtime, instanceId, "library")).listRootFolders?.(signal) ?? [],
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
