import type { ManagerChange } from "~/api/capabilities/change-operations";
import { removeTitle } from "~/models/library/title-changes";
import { invalidateQueryKey, invalidateResource } from "~/queries/invalidation";
import { refetchTitle } from "~/queries/library/title-detail";
import { listDependentKeys } from "~/queries/library/title-keys";
import { patchTitles } from "~/queries/library/title-patches";
import { getTitlesQuery, updateCachedTitles } from "~/queries/library/titles";
import { createQueryKey } from "~/queries/query-keys";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createCoalescingTask } from "./coalescing-task";
import { syncHistory } from "./history-sync";

/** They limit the requests while a manager announces changes continuously, as in its daily refresh. */
const COOLDOWN_MS = { titles: 500, queue: 2_000, lists: 5_000 };

type ChangeApplier = {
	applyChange(change: ManagerChange): void;
	/** Applies what the manager's history has recorded, and the changed titles whose read has failed. */
	catchUp(): void;
};

/** Brings the cache of one manager up to date with its changes, until `signal` aborts. */
export function createChangeApplier(
	runtime: AppRuntime,
	instanceId: string,
	signal: AbortSignal,
): ChangeApplier {
	const { queryClient } = runtime;
	const changedTitleIds = new Set<number>();

	const refetchLists = createCoalescingTask(
		() => {
			const queryKeys = [
				...listDependentKeys(instanceId),
				createQueryKey(instanceId, "history"),
				createQueryKey(instanceId, "recentImports"),
			];
			return Promise.all(queryKeys.map((queryKey) => invalidateQueryKey(runtime, queryKey)));
		},
		COOLDOWN_MS.lists,
		signal,
	);

	// A shown queue is not invalidated, because the read after an invalidation is always persisted.
	const refetchQueue = createCoalescingTask(
		async () => {
			const queryKey = createQueryKey(instanceId, "queueItems");
			await queryClient.invalidateQueries({ queryKey, type: "inactive" });
			await queryClient.refetchQueries({ queryKey, type: "active" });
		},
		COOLDOWN_MS.queue,
		signal,
	);

	function refetchDependents(titleIds: number[]): void {
		for (const remoteId of titleIds) refetchTitle(runtime, { instanceId, remoteId });
		refetchLists();
	}

	async function reloadTitles(titleIds: number[]): Promise<void> {
		refetchDependents(titleIds);
		const library = queryClient.getQueryState(getTitlesQuery(runtime, instanceId).queryKey);
		if (library?.data || library?.fetchStatus === "fetching")
			await patchTitles(runtime, instanceId, titleIds);
	}

	const reloadChangedTitles = createCoalescingTask(
		async () => {
			const titleIds = [...changedTitleIds];
			if (titleIds.length === 0) return;
			changedTitleIds.clear();
			await reloadTitles(titleIds).catch(() => {
				for (const titleId of titleIds) changedTitleIds.add(titleId);
			});
		},
		COOLDOWN_MS.titles,
		signal,
	);

	const applyHistory = createCoalescingTask(
		() => syncHistory(runtime, instanceId, reloadTitles),
		COOLDOWN_MS.titles,
		signal,
	);

	return {
		applyChange(change) {
			switch (change.type) {
				case "title":
					changedTitleIds.add(change.titleId);
					return reloadChangedTitles();
				case "title_deleted":
					updateCachedTitles(runtime, instanceId, (titles) => removeTitle(titles, change.titleId));
					return refetchDependents([change.titleId]);
				case "queue":
					return refetchQueue();
				case "health":
					return void invalidateResource(runtime, instanceId, "healthIssues");
				case "tags":
					return void invalidateResource(runtime, instanceId, "editOptions");
			}
		},
		catchUp() {
			applyHistory();
			if (changedTitleIds.size > 0) reloadChangedTitles();
		},
	};
}
