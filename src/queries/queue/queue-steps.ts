import type { DownloadClient } from "~/api/capabilities/download-client";
import { ServiceError } from "~/api/http/service-error";
import type { FailureReason } from "~/models/failure";
import { groupBy } from "~/models/group-by";
import type { Download } from "~/models/queue/download";
import { updateDownloads } from "~/models/queue/download-updates";
import type { QueueItem } from "~/models/queue/queue-item";
import { getDownloadKey, getItemKey } from "~/models/queue/queue-row";
import { createUpdate } from "~/queries/data-updates";
import { getClient } from "~/queries/instance-query";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import type { DataUpdate } from "~/state/overlays";
import { getDownloadsQuery, getQueueItemsQuery, listDownloadQueryKeys } from "./queue";

/** A manager's queue is a snapshot that it refreshes once a minute. */
const MANAGER_LAG_MS = 70_000;

/** The write item key of the row with this `QueueRow.key`. */
export function getRowItemKey(rowKey: string): string {
	return `queue/${rowKey}`;
}

export function getDownloadItemKey(download: Download): string {
	return getRowItemKey(getDownloadKey(download));
}

/** The write item key of a client's global state. */
export function getClientItemKey(instanceId: string): string {
	return `client/${instanceId}`;
}

export function groupByClient(downloads: Download[]): [instanceId: string, Download[]][] {
	return [...groupBy(downloads, ({ instanceId }) => instanceId)];
}

export function listIds(downloads: Download[]): string[] {
	return downloads.map(({ id }) => id);
}

export function createDownloadsUpdate(
	runtime: AppRuntime,
	instanceId: string,
	ids: string[],
	update: (download: Download) => Download,
): DataUpdate {
	const idSet = new Set(ids);
	return createUpdate(getDownloadsQuery(runtime, instanceId), (list) =>
		updateDownloads(list, idSet, update),
	);
}

export function createItemRemovalUpdate(runtime: AppRuntime, item: QueueItem): DataUpdate {
	const itemKey = getItemKey(item);
	return createUpdate(
		getQueueItemsQuery(runtime, item.instanceId),
		(items) => items.filter((other) => getItemKey(other) !== itemKey),
		MANAGER_LAG_MS,
	);
}

type ClientStep<Value> = Omit<WriteStep<Value>, "instanceId" | "send"> & {
	instanceId: string;
	/** Returns undefined when the client lacks the operation. */
	send(client: DownloadClient): Promise<Value> | undefined;
};

/** A step that sends to a download client, and then reads its lists again. */
export function createClientStep<Value = void>(
	runtime: AppRuntime,
	{ send, invalidatedKeys = [], ...step }: ClientStep<Value>,
): WriteStep<Value> {
	return {
		...step,
		invalidatedKeys: [...listDownloadQueryKeys(step.instanceId), ...invalidatedKeys],
		async send() {
			const request = send(await getClient(runtime, step.instanceId, "downloads"));
			if (!request)
				throw new ServiceError("request_rejected", { reason: "client_lacks_operation" });
			return request;
		},
	};
}

/** A step for items that cannot be changed. It sends nothing, and makes the report name them. */
export function createRefusedStep(
	instanceId: string,
	itemKeys: string[],
	reason: FailureReason,
): WriteStep<never> {
	return {
		instanceId,
		itemKeys,
		send: () => Promise.reject(new ServiceError("request_rejected", { reason })),
	};
}
