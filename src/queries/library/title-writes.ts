import type { QueryFilters } from "@tanstack/react-query";
import type { LibraryManager } from "~/api/capabilities/library-manager";
import { toFailure } from "~/api/http/service-error";
import { groupBy } from "~/models/group-by";
import type { CommandOutcome, Release } from "~/models/library/release";
import type { Title, TitlePart, TitleScope } from "~/models/library/title";
import {
	applyMonitored,
	removeTitle,
	upsertTitle,
	withMonitored,
} from "~/models/library/title-changes";
import { getClient } from "~/queries/instance-query";
import { waitForWrites } from "~/queries/wait-for-writes";
import type { AppRuntime } from "~/runtime/app-runtime";
import {
	getTitleDetailQuery,
	getTitleKey,
	getTitlePartsQuery,
	TITLE_HISTORY_RESOURCE,
	TITLE_RESOURCE,
	type TitleId,
} from "./title-detail";
import { getTitlesQuery, type TitlesUpdate, updateCachedTitles } from "./titles";

export type TitleEdit = { qualityProfileId: number; tagIds: number[] };

type OptimisticWrite = {
	instanceId: string;
	titleIds: number[];
	/** Changes the cached detail or parts of the titles. */
	updateDetails?(): void;
	library?: { update: TitlesUpdate; revert: TitlesUpdate };
	send(client: LibraryManager): Promise<void>;
};

/** A search or a grab can have started downloads. */
function refreshDownloads(runtime: AppRuntime, instanceId: string): void {
	runtime.queryClient.invalidateQueries({ queryKey: [instanceId, "queueItems"] });
	runtime.queryClient.invalidateQueries({ queryKey: [instanceId, TITLE_HISTORY_RESOURCE] });
}

/** Finds out what a write with an unknown outcome did. One title needs only its own record. */
function reloadTitles(runtime: AppRuntime, instanceId: string, titleIds: number[]): void {
	const [remoteId] = titleIds;
	if (remoteId !== undefined && titleIds.length === 1)
		runtime.queryClient.prefetchQuery(getTitleDetailQuery(runtime, { instanceId, remoteId }));
	else runtime.queryClient.invalidateQueries(getTitlesQuery(runtime, instanceId));
}

/** Shows the change at once. A refusal reverts it; after a timeout the instance is asked instead. */
async function runOptimisticWrite(
	runtime: AppRuntime,
	{ instanceId, titleIds, updateDetails, library, send }: OptimisticWrite,
): Promise<void> {
	const { queryClient } = runtime;
	const affectedIds = new Set<unknown>(titleIds);
	const detailFilters: QueryFilters = {
		queryKey: [instanceId, TITLE_RESOURCE],
		predicate: ({ queryKey }) => affectedIds.has(queryKey[2]),
	};
	await queryClient.cancelQueries(detailFilters);
	const snapshot = queryClient.getQueriesData(detailFilters);
	updateDetails?.();
	if (library) updateCachedTitles(runtime, instanceId, library.update);

	let hasTimedOut = false;
	try {
		await send(await getClient(runtime, instanceId, "library"));
		// A refresh that began during the request can hold the earlier state.
		if (library) updateCachedTitles(runtime, instanceId, library.update);
	} catch (error) {
		hasTimedOut = toFailure(error).kind === "timeout";
		if (!hasTimedOut) {
			for (const [queryKey, data] of snapshot) queryClient.setQueryData(queryKey, data);
			if (library) updateCachedTitles(runtime, instanceId, library.revert);
			// Listenarr takes one request per title, so some of them can have succeeded.
			if (titleIds.length > 1)
				queryClient.invalidateQueries({
					...getTitlesQuery(runtime, instanceId),
					refetchType: "none",
				});
		}
		throw error;
	} finally {
		queryClient.invalidateQueries(detailFilters);
		queryClient.invalidateQueries({ queryKey: [instanceId, "calendar"] });
		if (hasTimedOut) reloadTitles(runtime, instanceId, titleIds);
	}
}

/** Runs `write` once for each instance, and rejects with the first failure after all have ended. */
async function writeByInstance(
	titles: Title[],
	write: (instanceId: string, titleIds: number[]) => Promise<void>,
): Promise<void> {
	const groups = groupBy(titles, ({ instanceId }) => instanceId);
	await waitForWrites(
		[...groups].map(([instanceId, group]) =>
			write(
				instanceId,
				group.map(({ remoteId }) => remoteId),
			),
		),
	);
}

export function setTitlesMonitored(
	runtime: AppRuntime,
	titles: Title[],
	monitored: boolean,
): Promise<void> {
	return writeByInstance(titles, (instanceId, titleIds) => {
		const idSet = new Set(titleIds);
		const changedIds = new Set(
			titles
				.filter((title) => title.instanceId === instanceId && title.monitored !== monitored)
				.map(({ remoteId }) => remoteId),
		);
		return runOptimisticWrite(runtime, {
			instanceId,
			titleIds,
			updateDetails: () =>
				runtime.queryClient.setQueriesData<Title>(
					{
						queryKey: [instanceId, TITLE_RESOURCE],
						predicate: ({ queryKey }) => queryKey[3] === "detail" && idSet.has(Number(queryKey[2])),
					},
					(detail) => detail && withMonitored(detail, monitored),
				),
			library: {
				update: (library) => applyMonitored(library, idSet, monitored),
				revert: (library) => applyMonitored(library, changedIds, !monitored),
			},
			send: (client) => client.setMonitored(titleIds, monitored),
		});
	});
}

export function setGroupMonitored(
	runtime: AppRuntime,
	id: TitleId,
	groupId: number,
	monitored: boolean,
): Promise<void> {
	const { queryClient } = runtime;
	return runOptimisticWrite(runtime, {
		instanceId: id.instanceId,
		titleIds: [id.remoteId],
		updateDetails() {
			queryClient.setQueryData(
				getTitleDetailQuery(runtime, id).queryKey,
				(detail) =>
					detail && {
						...detail,
						groups: detail.groups.map((group) =>
							group.id === groupId ? { ...group, monitored } : group,
						),
					},
			);
			queryClient.setQueryData(getTitlePartsQuery(runtime, id, groupId).queryKey, (parts) =>
				parts?.map((part) => (part.monitored === null ? part : { ...part, monitored })),
			);
		},
		send: async (client) => client.setGroupMonitored?.(id.remoteId, groupId, monitored),
	});
}

export function setPartMonitored(
	runtime: AppRuntime,
	id: TitleId,
	partId: number,
	monitored: boolean,
): Promise<void> {
	return runOptimisticWrite(runtime, {
		instanceId: id.instanceId,
		titleIds: [id.remoteId],
		updateDetails: () =>
			runtime.queryClient.setQueriesData<TitlePart[]>(
				{ queryKey: [...getTitleKey(id), "parts"] },
				(parts) => parts?.map((part) => (part.id === partId ? { ...part, monitored } : part)),
			),
		send: async (client) => client.setPartMonitored?.(partId, monitored),
	});
}

export function editTitle(runtime: AppRuntime, id: TitleId, edit: TitleEdit): Promise<void> {
	return runOptimisticWrite(runtime, {
		instanceId: id.instanceId,
		titleIds: [id.remoteId],
		updateDetails: () =>
			runtime.queryClient.setQueryData(
				getTitleDetailQuery(runtime, id).queryKey,
				(detail) => detail && { ...detail, ...edit },
			),
		send: (client) => client.editTitle(id.remoteId, edit),
	});
}

export function deleteTitle(
	runtime: AppRuntime,
	{ instanceId, remoteId }: TitleId,
	options: { deleteFiles: boolean },
): Promise<void> {
	const entry = runtime.queryClient
		.getQueryData(getTitlesQuery(runtime, instanceId).queryKey)
		?.find((title) => title.remoteId === remoteId);
	return runOptimisticWrite(runtime, {
		instanceId,
		titleIds: [remoteId],
		library: {
			update: (library) => removeTitle(library, remoteId),
			revert: (library) => (entry ? upsertTitle(library, entry) : library),
		},
		send: (client) => client.deleteTitle(remoteId, options),
	});
}

/** Resolves when the manager has finished the search. */
export async function searchNow(
	runtime: AppRuntime,
	instanceId: string,
	scope: TitleScope,
): Promise<CommandOutcome> {
	const client = await getClient(runtime, instanceId, "library");
	return client.searchNow(scope).finally(() => refreshDownloads(runtime, instanceId));
}

/** Resolves when every manager has accepted the search. */
export function queueSearches(runtime: AppRuntime, titles: Title[]): Promise<void> {
	return writeByInstance(titles, async (instanceId, titleIds) =>
		(await getClient(runtime, instanceId, "library")).queueSearch(titleIds),
	);
}

export async function grabRelease(
	runtime: AppRuntime,
	release: Release,
	scope: TitleScope,
): Promise<void> {
	const { instanceId } = release;
	const client = await getClient(runtime, instanceId, "library");
	await client.grabRelease(release, scope).finally(() => refreshDownloads(runtime, instanceId));
}
