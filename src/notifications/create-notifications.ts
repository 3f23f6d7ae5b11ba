import { t } from "~/i18n";
import { describePackSize, describeParts } from "~/i18n/describe-parts";
import { joinLabels } from "~/i18n/format";
import {
	type AppNotification,
	NOTIFICATION_EVENTS,
	type NotificationEvent,
} from "~/models/account/notification";
import type { Instance } from "~/models/instances/instance";
import type { HistoryRecord } from "~/models/queue/history";
import type { InstanceEvent } from "./read-events";

/** More events of one type from one instance become a single summary. */
const MAX_SEPARATE_COUNT = 3;

/** The switch that controls each kind. */
export const EVENT_BY_KIND: Record<InstanceEvent["kind"], NotificationEvent> = {
	grab: "grab",
	download: "download",
	client_download: "download",
	failure: "health",
	health: "health",
};

function getSubject(event: InstanceEvent): string {
	if (event.kind === "health") return event.issue.message;
	if (event.kind === "client_download") return event.download.name;
	const [{ title, releaseName }] = event.records;
	return title?.title ?? releaseName;
}

/** Lidarr has one record per track, and each names the same album. */
function describeCoverage(records: HistoryRecord[]): string {
	const partsById = new Map(records.flatMap(({ part }) => (part ? [[part.id, part]] : [])));
	const parts = [...partsById.values()];
	return joinLabels(describeParts(parts), describePackSize(parts));
}

function createNotification(instance: Instance, event: InstanceEvent): AppNotification {
	const { id: instanceId, name } = instance;
	const subject = getSubject(event);
	const common = { id: `${instanceId}:${event.key}`, event: EVENT_BY_KIND[event.kind], instanceId };
	if (event.kind === "health") {
		const severity = event.issue.severity === "error" ? "error" : "warning";
		return { ...common, title: t(`notifications.message.${severity}`, { name }), body: subject };
	}
	if (event.kind === "client_download") {
		const title = t("notifications.message.download", { name });
		return { ...common, title, body: subject, downloadId: event.download.id };
	}
	const [{ title, quality, message }] = event.records;
	return {
		...common,
		title: t(`notifications.message.${event.kind}`, { name }),
		body: joinLabels(subject, describeCoverage(event.records), message ?? quality),
		titleId: title?.titleId,
	};
}

function createSummary(
	instance: Instance,
	event: NotificationEvent,
	events: InstanceEvent[],
): AppNotification {
	const subjects = [...new Set(events.map(getSubject))];
	const listed = subjects.slice(0, MAX_SEPARATE_COUNT).join(", ");
	const count = subjects.length - MAX_SEPARATE_COUNT;
	return {
		id: `${instance.id}:summary:${events[0]?.key}`,
		event,
		instanceId: instance.id,
		title: t(`notifications.summary.${event}`, { count: events.length, name: instance.name }),
		body: count > 0 ? t("notifications.summary.andMore", { listed, count }) : listed,
	};
}

/** `events` is newest first. The result is oldest first within each type, the order of display. */
export function createNotifications(
	instance: Instance,
	events: InstanceEvent[],
): AppNotification[] {
	return NOTIFICATION_EVENTS.flatMap((type) => {
		const group = events.filter(({ kind }) => EVENT_BY_KIND[kind] === type);
		if (group.length > MAX_SEPARATE_COUNT) return createSummary(instance, type, group);
		return group.reverse().map((event) => createNotification(instance, event));
	});
}
