import { t } from "~/i18n";
import { groupBy } from "~/models/group-by";
import type { Download } from "~/models/queue/download";
import { listItemScopes } from "~/models/queue/queue-item";
import { planRemoval, type RemovalPlan, type RemovalState } from "~/models/queue/queue-removal";
import { getDownloadKey, type QueueRow } from "~/models/queue/queue-row";
import type { RemovalChoices, RowRemoval } from "~/models/queue/row-removal";
import type { WriteMessage } from "~/queries/create-write";
import { createUpdate } from "~/queries/data-updates";
import { getClient } from "~/queries/instance-query";
import { createItemsUpdate } from "~/queries/paged-list";
import { createPlannedWrite } from "~/queries/planned-write";
import { createQueryKey } from "~/queries/query-keys";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { DataUpdate } from "~/state/overlays";
import { getDownloadsQuery, listDownloadQueryKeys } from "./queue";
import {
	createClientStep,
	createItemRemovalUpdate,
	createRefusedStep,
	getRowItemKey,
	groupByClient,
	listIds,
} from "./queue-steps";
import { readRemovalState } from "./removal-state";

/** Resolves with the item keys of the rows that the step has removed. */
type RemovalStep = WriteStep<string[]>;

function createRemovalUpdates(runtime: AppRuntime, removed: Download[]): DataUpdate[] {
	return groupByClient(removed).flatMap(([instanceId, group]) => {
		const ids = new Set(listIds(group));
		const excludeRemoved = (downloads: Download[]) => downloads.filter(({ id }) => !ids.has(id));
		return [
			createUpdate(getDownloadsQuery(runtime, instanceId), (list) => ({
				...list,
				downloads: excludeRemoved(list.downloads),
			})),
			createItemsUpdate(instanceId, ["clientHistory"], excludeRemoved),
		];
	});
}

function listItemKeys(removals: RowRemoval[]): string[] {
	return removals.map(({ target }) => getRowItemKey(target.row.key));
}

/** One request for each client and value of `deleteData`. */
function createClientSteps(runtime: AppRuntime, plan: RemovalPlan): RemovalStep[] {
	const requests = plan.removals.flatMap((removal) => {
		const { clientRequest, target } = removal;
		return clientRequest && target.download
			? { removal, download: target.download, ...clientRequest }
			: [];
	});
	const removedCrossSeedKeys = new Set(
		plan.affectedTorrents
			.filter(({ isRemoved }) => isRemoved)
			.map(({ download }) => getDownloadKey(download)),
	);
	const groups = groupBy(
		requests,
		({ download, deleteData }) => `${download.instanceId}/${deleteData}`,
	);
	return [...groups.values()].map((group) => {
		const [
			{
				download: { instanceId },
				deleteData,
			},
		] = group;
		const downloads = group.map(({ download }) => download);
		const crossSeeds = [
			...new Set(
				group.flatMap(({ removal }) => removal.target.crossSeeds.map(({ download }) => download)),
			),
		].filter(
			(download) =>
				deleteData &&
				download.instanceId === instanceId &&
				removedCrossSeedKeys.has(getDownloadKey(download)),
		);
		const itemKeys = listItemKeys(group.map(({ removal }) => removal));
		return createClientStep(runtime, {
			instanceId,
			itemKeys,
			updates: createRemovalUpdates(runtime, [...downloads, ...crossSeeds]),
			async send(client) {
				await client.removeDownloads(listIds(downloads), { deleteData });
				// `deleteData` is false, because the previous request has deleted the files of `crossSeeds`.
				await client.removeDownloads(listIds(crossSeeds), { deleteData: false });
				return itemKeys;
			},
		});
	});
}

function createManagerSteps(runtime: AppRuntime, removal: RowRemoval): RemovalStep[] {
	const { target, managerRequest, blocklistMethod, search } = removal;
	const { item, download, grabRecordId } = target;
	if (!item || !managerRequest) return [];
	const { instanceId } = item;
	const getManager = () => getClient(runtime, instanceId, "library");
	const removedDownloads = download && managerRequest.removeFromClient ? [download] : [];
	const commonFields = {
		instanceId,
		itemKeys: listItemKeys([removal]),
		invalidatedKeys: [
			createQueryKey(instanceId, "queueItems"),
			createQueryKey(instanceId, "history"),
		],
	};
	const removalStep: RemovalStep = {
		...commonFields,
		updates: [
			createItemRemovalUpdate(runtime, item),
			...createRemovalUpdates(runtime, removedDownloads),
		],
		uncertainKeys: removedDownloads.flatMap(({ instanceId }) => listDownloadQueryKeys(instanceId)),
		async send() {
			const manager = await getManager();
			const outcome = await manager.removeQueueItem(item, managerRequest);
			// A manager that has already dropped the item ignores `managerRequest.blocklist`.
			const needsHistory =
				blocklistMethod === "history" || (blocklistMethod === "queue" && outcome === "absent");
			if (needsHistory && grabRecordId !== null) await manager.failGrab?.(grabRecordId);
			return commonFields.itemKeys;
		},
	};
	if (search !== "requested") return [removalStep];
	const searchStep: RemovalStep = {
		...commonFields,
		async send() {
			await (await getManager()).queueSearch(listItemScopes(item));
			return [];
		},
	};
	return [removalStep, searchStep];
}

/** Drops from the cache the parts of a row that its services no longer list. */
function createCleanupSteps(runtime: AppRuntime, removal: RowRemoval): RemovalStep[] {
	const { row, download, item } = removal.target;
	const updates = [
		...(row.download && !download ? createRemovalUpdates(runtime, [row.download]) : []),
		...(row.item && !item ? [createItemRemovalUpdate(runtime, row.item)] : []),
	];
	if (updates.length === 0) return [];
	return [
		{ instanceId: row.sourceId, itemKeys: listItemKeys([removal]), updates, send: async () => [] },
	];
}

function describeRemoval({ removals, skipped, choices }: RemovalPlan): WriteMessage {
	const areAllBlocklisted = removals.every(({ blocklistMethod }) => blocklistMethod !== null);
	const isSearching = removals.every(({ search }) => search === "requested");
	const isPartlyBlocklisted = removals.some(({ blocklistMethod }) => blocklistMethod !== null);
	let result: RemovalChoices["blocklist"] | "not_blocklisted" | "partly_blocklisted" = "none";
	if (areAllBlocklisted) result = isSearching ? "blocklist_and_search" : "blocklist";
	else if (isPartlyBlocklisted) result = "partly_blocklisted";
	else if (choices.blocklist !== "none") result = "not_blocklisted";
	const count = removals.length;
	const subject = count === 1 ? removals[0]?.target.row.name : t("queue.downloadCount", { count });
	return {
		title: t(`queue.remove.done.${result}`),
		message:
			skipped.length > 0
				? t("queue.remove.done.skipped", { subject, count: skipped.length })
				: subject,
	};
}

/** Removes rows from their clients and managers. `joinQueue` makes rows of bare downloads. */
export const removeRowsWrite = createPlannedWrite<
	QueueRow[],
	RemovalState,
	RemovalChoices,
	RemovalPlan,
	string[]
>({
	name: "queue.remove",
	readState: readRemovalState,
	derivePlan: planRemoval,
	getSteps: (runtime, plan) => [
		...plan.removals.flatMap((removal) => createCleanupSteps(runtime, removal)),
		...createClientSteps(runtime, plan),
		...plan.removals.flatMap((removal) => createManagerSteps(runtime, removal)),
		...plan.skipped.flatMap(({ target: { row, unreadableInstanceId } }) =>
			unreadableInstanceId
				? createRefusedStep(unreadableInstanceId, [getRowItemKey(row.key)], "queue_unreadable")
				: [],
		),
	],
	describeSuccess: describeRemoval,
	describePartialResult({ values, items, confirmedItemCount }) {
		const removedCount = new Set(values.flat()).size;
		return removedCount > confirmedItemCount
			? t("queue.progress.removeUnfinished", { removedCount, count: items.size })
			: null;
	},
	describeProgress: (confirmedCount, itemCount) =>
		t("queue.progress.remove", { confirmedCount, itemCount }),
});
