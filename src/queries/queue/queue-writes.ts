import type { RetryOptions } from "~/api/capabilities/download-client";
import { t } from "~/i18n";
import type { Download } from "~/models/queue/download";
import type { ImportRetryOutcome, QueueItem } from "~/models/queue/queue-item";
import { getItemKey, type QueueRow } from "~/models/queue/queue-row";
import { createWrite } from "~/queries/create-write";
import { getClient } from "~/queries/instance-query";
import { createQueryKey } from "~/queries/query-keys";
import {
	createClientStep,
	createItemRemovalUpdate,
	getDownloadItemKey,
	getRowItemKey,
} from "./queue-steps";

function getItemName({ title, releaseName }: QueueItem): string {
	return title?.title ?? releaseName;
}

export const retryDownloadWrite = createWrite<{ download: Download } & RetryOptions>({
	name: "queue.retryDownload",
	getSteps: (runtime, { download, ...options }) => [
		createClientStep(runtime, {
			instanceId: download.instanceId,
			itemKeys: [getDownloadItemKey(download)],
			send: (client) => client.retryDownload(download.id, options),
		}),
	],
	describeSuccess: ({ download, allowsRecheck }) => ({
		title: t(allowsRecheck ? "clients.change.done.recheck" : "queue.retried.download"),
		message: download.name,
	}),
});

export const retryImportWrite = createWrite<QueueItem, ImportRetryOutcome>({
	name: "queue.retryImport",
	getSteps: (runtime, item) => [
		{
			instanceId: item.instanceId,
			// The manager's commands can take minutes, during which the row can still be removed.
			itemKeys: [`importRetry/${getItemKey(item)}`],
			invalidatedKeys: [
				createQueryKey(item.instanceId, "queueItems"),
				createQueryKey(item.instanceId, "history"),
			],
			send: async () => (await getClient(runtime, item.instanceId, "library")).retryImport(item),
		},
	],
	describeSuccess: (item, [outcome = "importing"]) => ({
		title: t(`queue.retried.${outcome}`),
		message: getItemName(item),
	}),
});

/** Sends a delayed release to the download client now. */
export const grabItemWrite = createWrite<QueueItem>({
	name: "queue.grab",
	getSteps: (runtime, item) => [
		{
			instanceId: item.instanceId,
			itemKeys: [getRowItemKey(getItemKey(item))],
			invalidatedKeys: [createQueryKey(item.instanceId, "queueItems")],
			send: async () =>
				(await getClient(runtime, item.instanceId, "library")).grabQueueItem?.(item),
		},
	],
	describeSuccess: (item) => ({ title: t("queue.retried.grab"), message: getItemName(item) }),
});

/** Takes the item out of its manager's queue, and leaves the download and its files in the client. */
export const stopTrackingWrite = createWrite<Pick<QueueRow, "key"> & { item: QueueItem }>({
	name: "queue.stopTracking",
	getSteps: (runtime, { key, item }) => [
		{
			instanceId: item.instanceId,
			itemKeys: [getRowItemKey(key)],
			updates: [createItemRemovalUpdate(runtime, item)],
			invalidatedKeys: [createQueryKey(item.instanceId, "queueItems")],
			async send() {
				const manager = await getClient(runtime, item.instanceId, "library");
				await manager.removeQueueItem(item, {
					removeFromClient: false,
					changeCategory: item.hasPostImportCategory,
					blocklist: false,
				});
			},
		},
	],
	describeSuccess: ({ item }) => ({
		title: t("queue.stopTracking.done"),
		message: getItemName(item),
	}),
});
