import type { NotificationTarget } from "~/models/account/notification";
import type { Store } from "~/state/dependencies";
import { findInstance } from "~/state/instances";

const GENERAL_PATHS = { grab: "/queue", download: "/activity", health: "/problems" } as const;

/** The screen that a tap opens. Without its instance on this device, that is the event type's list. */
export function getNotificationPath(store: Store, target: NotificationTarget) {
	const { event, titleId, downloadId } = target;
	const instance = findInstance(store, target.instanceId ?? "");
	if (!instance?.enabled) return GENERAL_PATHS[event];
	if (titleId !== undefined) return `/title/${instance.id}/${titleId}` as const;
	if (downloadId !== undefined)
		return `/download/${instance.id}/${encodeURIComponent(downloadId)}` as const;
	return event === "health" ? (`/instance/${instance.id}` as const) : GENERAL_PATHS[event];
}
