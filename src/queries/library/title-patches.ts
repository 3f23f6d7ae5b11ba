import pLimit from "p-limit";
import { findTitle } from "~/api/managers/deleted-titles";
import type { Title } from "~/models/library/title";
import { removeTitle, toListTitle, upsertTitle } from "~/models/library/title-changes";
import { applyCommittedUpdates } from "~/queries/data-updates";
import { getClient } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { getTitlesQuery, updateCachedTitles } from "./titles";

/** More changed titles than this are read as one whole list. */
export const MAX_PATCHED_TITLE_COUNT = 100;

const MAX_CONCURRENT_READ_COUNT = 4;

/** Reads the titles by id and applies them to the saved library. Resolves with those that still exist. */
export async function patchTitles(
	runtime: AppRuntime,
	instanceId: string,
	titleIds: number[],
): Promise<Title[]> {
	if (titleIds.length === 0) return [];
	const { queryClient } = runtime;
	const libraryQuery = getTitlesQuery(runtime, instanceId);
	if (titleIds.length > MAX_PATCHED_TITLE_COUNT) {
		// A download that is already running can predate the changes.
		await queryClient.cancelQueries({ queryKey: libraryQuery.queryKey });
		const library = await queryClient.fetchQuery({ ...libraryQuery, staleTime: 0 });
		const idSet = new Set(titleIds);
		return library.filter(({ remoteId }) => idSet.has(remoteId));
	}

	const startedAt = performance.now();
	const manager = await getClient(runtime, instanceId, "library");
	const limit = pLimit(MAX_CONCURRENT_READ_COUNT);
	const details = await Promise.all(
		titleIds.map((titleId) => limit(() => findTitle(manager, titleId))),
	).finally(limit.clearQueue);
	const readTitles = details.flatMap((detail) => (detail ? toListTitle(detail) : []));
	const titles = applyCommittedUpdates(runtime, libraryQuery.queryKey, readTitles, startedAt);
	const deletedIds = titleIds.filter((_titleId, index) => details[index] === null);
	updateCachedTitles(runtime, instanceId, (library) =>
		deletedIds.reduce(removeTitle, titles.reduce(upsertTitle, library)),
	);
	return titles;
}
