import type { DownloadClient } from "~/api/capabilities/download-client";
import { t } from "~/i18n";
import type { Download } from "~/models/queue/download";
import {
	applyDetailChange,
	applyDownloadChange,
	type DownloadChange,
} from "~/models/queue/download-change";
import { createWrite, type WriteMessage } from "~/queries/create-write";
import { createUpdate } from "~/queries/data-updates";
import { createQueryKey } from "~/queries/query-keys";
import { getDownloadDetailQuery } from "./download-detail";
import {
	createClientStep,
	createDownloadsUpdate,
	getDownloadItemKey,
	groupByClient,
	listIds,
} from "./queue-steps";

type ChangeInput = { downloads: Download[]; change: DownloadChange };

/** Creates the category first where the client does not have it. */
async function setCategory(
	client: DownloadClient,
	ids: string[],
	category: string | null,
): Promise<void> {
	const isNew = category !== null && !(await client.listCategories()).includes(category);
	const storedName = isNew ? await client.createCategory?.(category) : category;
	await client.setCategory?.(ids, storedName ?? category);
}

/** Returns undefined when the client lacks the operation. */
function sendChange(
	client: DownloadClient,
	ids: string[],
	change: DownloadChange,
): Promise<void> | undefined {
	const [firstId = ""] = ids;
	switch (change.type) {
		case "category":
			return client.setCategory && setCategory(client, ids, change.category);
		case "tags":
			return client.changeTags?.(ids, change);
		case "priority":
			return client.setPriority?.(ids, change.priority);
		case "forced":
			return client.setForceStart(ids, change.isForced);
		case "position":
			return client.moveInQueue(ids, change.move);
		case "recheck":
			return client.recheckDownloads?.(ids);
		case "reannounce":
			return client.reannounceDownloads?.(ids);
		case "speed_limits":
			return client.setTorrentSpeedLimits?.(ids, change.limits);
		case "sequential":
			return client.setSequential?.(ids, change.isSequential);
		case "file_priority":
			return client.setFilePriority?.(firstId, change.fileIndexes, change.priority);
		case "password":
			return client.setPassword?.(firstId, change.password);
	}
}

/** A change of one download that its screen shows needs no message. */
function describeChange({ downloads, change: { type } }: ChangeInput): WriteMessage | null {
	const count = downloads.length;
	const message = count === 1 ? downloads[0]?.name : t("queue.downloadCount", { count });
	if (type === "recheck" || type === "reannounce" || type === "position" || type === "password")
		return { title: t(`clients.change.done.${type}`), message };
	return count > 1 ? { title: t("clients.change.done.other"), message } : null;
}

/** One request for each client of `downloads`. */
export const changeDownloadsWrite = createWrite<ChangeInput>({
	name: "clients.changeDownloads",
	getSteps: (runtime, { downloads, change }) =>
		groupByClient(downloads).map(([instanceId, group]) => {
			const ids = listIds(group);
			// Only a single download's detail can be on screen.
			const detailUpdates = (ids.length === 1 ? ids : []).map((id) =>
				createUpdate(getDownloadDetailQuery(runtime, instanceId, id), (detail) =>
					applyDetailChange(detail, change),
				),
			);
			return createClientStep(runtime, {
				instanceId,
				itemKeys: group.map(getDownloadItemKey),
				updates: [
					createDownloadsUpdate(runtime, instanceId, ids, (download) =>
						applyDownloadChange(download, change),
					),
					...detailUpdates,
				],
				invalidatedKeys: (["downloadDetail", "downloadLabels"] as const).map((name) =>
					createQueryKey(instanceId, name),
				),
				send: (client) => sendChange(client, ids, change),
			});
		}),
	describeSuccess: describeChange,
	describeProgress: (confirmedCount, itemCount) =>
		t("queue.progress.change", { confirmedCount, itemCount }),
});
