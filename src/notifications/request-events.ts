import type { RequestManager } from "~/api/capabilities/request-manager";
import { t } from "~/i18n";
import { ADMINISTRATOR_ID, type MediaReference } from "~/models/requests/media-request";
import { getClient } from "~/queries/instance-query";
import type { Store } from "~/state/dependencies";
import { listSeenEvents } from "~/state/seen-events";
import { type EventReader, type InstanceEvent, isRecent } from "./instance-event";

const NEWEST_RANGE = { offset: 0, limit: 50 };

/** Returns a predicate for the keys that `claimEvents` has not recorded, so that titles are read only for those. */
function createNewKeyPredicate(store: Store, instanceId: string, source: "requests" | "issues") {
	const rows = listSeenEvents(store, instanceId, source);
	return (key: string) => rows?.every(({ eventKey }) => eventKey !== key) ?? false;
}

/** Seerr lists requests and issues without their titles. A failed read must not lose the event. */
async function readTitle(seerr: RequestManager, reference: MediaReference): Promise<string> {
	const requested = await seerr.getRequestedTitle(reference).catch(() => null);
	return requested?.title ?? t("notifications.message.unknownTitle");
}

export const readRequestEvents: EventReader = async (runtime, instance) => {
	const seerr = await getClient(runtime, instance.id, "requests");
	const isNew = createNewKeyPredicate(runtime.store, instance.id, "requests");
	const listRequests = async (requesterId: number | null) =>
		(await seerr.listRequests({ filter: "all", requesterId }, NEWEST_RANGE)).items;
	const requests = (await listRequests(null)).filter(({ createdAt }) => isRecent(createdAt));
	const hasNewRequest = requests.some(({ id }) => isNew(String(id)));
	const ownRequests = hasNewRequest ? await listRequests(ADMINISTRATOR_ID) : [];
	return Promise.all(
		requests.map(
			async (request): Promise<InstanceEvent> => ({
				kind: "request",
				keys: [String(request.id)],
				isSuppressed: ownRequests.some(({ id }) => id === request.id),
				subject: isNew(String(request.id)) ? await readTitle(seerr, request) : "",
				detail: t("notifications.message.requestedBy", { name: request.requesterName }),
				target: { requestId: request.id },
			}),
		),
	);
};

export const readIssueEvents: EventReader = async (runtime, instance) => {
	const seerr = await getClient(runtime, instance.id, "requests");
	const isNew = createNewKeyPredicate(runtime.store, instance.id, "issues");
	const { items } = await seerr.listIssues("open", NEWEST_RANGE);
	return Promise.all(
		items
			.filter(({ createdAt }) => isRecent(createdAt))
			.map(
				async (issue): Promise<InstanceEvent> => ({
					kind: "issue",
					keys: [String(issue.id)],
					subject: isNew(String(issue.id)) ? await readTitle(seerr, issue) : "",
					detail: t("notifications.message.reportedBy", { name: issue.reporterName }),
					target: { issueId: issue.id },
				}),
			),
	);
};
