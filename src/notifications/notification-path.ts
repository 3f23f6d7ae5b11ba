import { SERVICES } from "~/api/registry";
import type { NotificationTarget } from "~/models/account/notification";
import type { Instance } from "~/models/instances/instance";
import type { QueueItem } from "~/models/queue/queue-item";
import { getClient } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import type { Store } from "~/state/dependencies";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { knownWebhooksAtom } from "~/state/relay";
import { createDownloadKey, createEventId } from "./event-ids";

/** How long a tap waits for the lookup of a download before it opens the title instead. */
const DOWNLOAD_LOOKUP_TIMEOUT_MS = 2000;

const LIST_PATHS = {
	grab: "/queue",
	download: "/activity",
	attention: "/problems",
	health: "/problems",
	requests: "/requests",
} as const;

function findTargetInstance(
	store: Store,
	{ instanceId }: NotificationTarget,
): Instance | undefined {
	if (!instanceId) return undefined;
	const webhooks = store.get(knownWebhooksAtom);
	return filterEnabled(store.get(instancesAtom)).find(
		({ id }) => id === instanceId || webhooks[id]?.senderId === instanceId,
	);
}

function getDownloadPath(clientId: string, downloadId: string) {
	return `/download/${clientId}/${encodeURIComponent(downloadId)}` as const;
}

/** The screen that `target` names. Without its instance on this device, that is the event type's list. */
export function getNotificationPath(store: Store, target: NotificationTarget) {
	const { event, titleId, episodeId, downloadId, requestId, issueId } = target;
	const instance = findTargetInstance(store, target);
	if (!instance) return LIST_PATHS[event];
	const { id, type } = instance;
	if (requestId !== undefined) return `/requests/${id}/${requestId}` as const;
	if (issueId !== undefined) return `/issues/${id}/${issueId}` as const;
	if (titleId !== undefined && episodeId !== undefined)
		return `/episode/${id}/${titleId}/${episodeId}` as const;
	if (titleId !== undefined) return `/title/${id}/${titleId}` as const;
	if (downloadId !== undefined && SERVICES[type].capability === "downloads")
		return getDownloadPath(id, downloadId);
	return event === "health" ? (`/instance/${id}` as const) : LIST_PATHS[event];
}

function isTargetItem(
	store: Store,
	target: NotificationTarget,
	{ downloadId }: QueueItem,
): boolean {
	if (downloadId === null) return false;
	if (target.downloadId) return target.downloadId.toLowerCase() === downloadId.toLowerCase();
	const accountUid = store.get(accountAtom)?.uid ?? "";
	return (["import_blocked", "failure"] as const).some(
		(kind) =>
			createEventId(accountUid, createDownloadKey(kind, downloadId).values) === target.relayEventId,
	);
}

/** The manual import of a blocked download, or else the download in its client. Null when it is gone. */
async function findProblemPath(runtime: AppRuntime, managerId: string, target: NotificationTarget) {
	const signal = AbortSignal.timeout(DOWNLOAD_LOOKUP_TIMEOUT_MS);
	const items = await (await getClient(runtime, managerId, "library")).listQueueItems(signal);
	const item = items.find((candidate) => isTargetItem(runtime.store, target, candidate));
	if (!item?.downloadId) return null;
	if (item.problem?.type === "import_blocked")
		return `/import/${managerId}/${encodeURIComponent(item.downloadId)}` as const;

	const joinKey = item.downloadId.toLowerCase();
	const clients = filterEnabled(runtime.store.get(instancesAtom), "downloads");
	const lists = await Promise.allSettled(
		clients.map(async ({ id }) =>
			(await getClient(runtime, id, "downloads")).listDownloads(signal),
		),
	);
	const download = lists
		.flatMap((list) => (list.status === "fulfilled" ? list.value.downloads : []))
		.find((candidate) => candidate.joinKey === joinKey);
	return download ? getDownloadPath(download.instanceId, download.id) : null;
}

/** Like `getNotificationPath`, but a manager's problem opens its download while that is in the queue. */
export async function resolveNotificationPath(runtime: AppRuntime, target: NotificationTarget) {
	const instance = findTargetInstance(runtime.store, target);
	const isManagerProblem =
		instance !== undefined &&
		SERVICES[instance.type].capability === "library" &&
		target.event === "attention" &&
		(target.downloadId ?? target.relayEventId) !== undefined;
	const problemPath = isManagerProblem
		? await findProblemPath(runtime, instance.id, target).catch(() => null)
		: null;
	return problemPath ?? getNotificationPath(runtime.store, target);
}
