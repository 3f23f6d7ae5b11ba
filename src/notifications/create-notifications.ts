import { t } from "~/i18n";
import { describePackSize, describeParts } from "~/i18n/describe-parts";
import { joinLabels } from "~/i18n/format";
import {
	type AppNotification,
	NOTIFICATION_EVENTS,
	type NotificationEvent,
} from "~/models/account/notification";
import { groupBy } from "~/models/group-by";
import type { Instance } from "~/models/instances/instance";
import type { Announcement } from "./announcements";
import { EVENT_BY_KIND, getEpisodeId } from "./instance-event";

/** More notifications of one type from one instance become a single summary. */
const MAX_SEPARATE_COUNT = 3;

/** Combines the announcements that have the same `groupKey`. */
function combineGroups(announcements: Announcement[]): Announcement[] {
	const groups = groupBy(announcements, ({ groupKey, keys }) => groupKey ?? keys.join());
	return [...groups.values()].map((group) => ({
		// A push for the same group has the oldest announcement's id, so the combined one takes that id.
		...(group.at(-1) ?? group[0]),
		parts: group.flatMap(({ parts = [] }) => parts),
	}));
}

function createNotification(instance: Instance, announcement: Announcement): AppNotification {
	const { kind, keys, notificationId, subject, detail, target } = announcement;
	// Lidarr has one record per track, and each names the same album.
	const parts = [...new Map(announcement.parts?.map((part) => [part.id, part])).values()];
	return {
		...target,
		id: notificationId ?? `${instance.id}:${kind}:${keys[0]}`,
		event: EVENT_BY_KIND[kind],
		instanceId: instance.id,
		episodeId: getEpisodeId(parts),
		title: t(`notifications.message.${kind}`, { name: instance.name }),
		body: joinLabels(subject, describeParts(parts), describePackSize(parts), detail),
	};
}

function createSummary(
	instance: Instance,
	event: NotificationEvent,
	announcements: Announcement[],
): AppNotification {
	const subjects = [...new Set(announcements.map(({ subject }) => subject))];
	const listed = subjects.slice(0, MAX_SEPARATE_COUNT).join(", ");
	const count = subjects.length - MAX_SEPARATE_COUNT;
	return {
		id: `${instance.id}:summary:${event}:${announcements[0]?.keys[0]}`,
		event,
		instanceId: instance.id,
		title: t(`notifications.summary.${event}`, {
			count: announcements.length,
			name: instance.name,
		}),
		body: count > 0 ? t("notifications.summary.andMore", { listed, count }) : listed,
	};
}

/** `announcements` is newest first. The result is oldest first within each type, the order of display. */
export function createNotifications(
	instance: Instance,
	announcements: Announcement[],
): AppNotification[] {
	return NOTIFICATION_EVENTS.flatMap((event) => {
		const group = combineGroups(announcements.filter(({ kind }) => EVENT_BY_KIND[kind] === event));
		if (group.length > MAX_SEPARATE_COUNT && !group.some(({ mayBePushed }) => mayBePushed))
			return createSummary(instance, event, group);
		return group.reverse().map((announcement) => createNotification(instance, announcement));
	});
}
