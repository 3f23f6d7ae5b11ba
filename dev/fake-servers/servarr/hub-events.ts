import type { MiddlewareHandler } from "hono";
import type { FakeEvent } from "../manager/activity";
import type { ManagerState } from "../manager/fake-manager";
import type { FakeTitle } from "../manager/library";
import type { FakeHub } from "./hub";
import type { ServarrDefinition } from "./manager-definition";

/** A real manager refreshes its queue from its clients this often, and announces every refresh. */
const QUEUE_REFRESH_INTERVAL_MS = 60_000;

export type HubEvents = {
	/** Announces a title that a test has changed directly. */
	announceTitle(title: FakeTitle): void;
	announceEvent(event: FakeEvent): void;
	/** Announces the titles that a write has added, changed or deleted, and a changed queue. */
	announceWrites: MiddlewareHandler;
};

function serializeState({ catalog, definition, addRequest, ...fields }: FakeTitle): string {
	return JSON.stringify(fields);
}

export function createHubEvents(
	hub: FakeHub,
	{ library, activity }: ManagerState,
	{ resource, serializeTitle }: ServarrDefinition,
): HubEvents {
	const getQueueState = () =>
		activity
			.listSnapshot()
			.map(({ firstRowId, download }) => `${firstRowId}/${download.state}`)
			.concat(`${activity.pendingReleases.size}`)
			.join();
	let announcedQueueState = getQueueState();
	let queueAnnouncedAt = Date.now();

	function announceQueue(): void {
		const queueState = getQueueState();
		const isRefreshDue = Date.now() - queueAnnouncedAt >= QUEUE_REFRESH_INTERVAL_MS;
		if (queueState === announcedQueueState && !isRefreshDue) return;
		announcedQueueState = queueState;
		queueAnnouncedAt = Date.now();
		hub.publish("queue");
		hub.publish("queue/details");
	}

	function announceTitle(title: FakeTitle): void {
		if (hub.clientCount > 0)
			hub.publish(resource, { action: "updated", resource: serializeTitle(title) });
	}

	hub.onTick = () => {
		activity.listTracked();
		announceQueue();
	};

	return {
		announceTitle,
		announceEvent({ event, release }) {
			if (event === "imported") announceTitle(release.title);
			else if (event === "grabbed" && resource === "series")
				for (const { id } of release.items)
					hub.publish("episode", {
						action: "updated",
						resource: { id, seriesId: release.title.id },
					});
			announceQueue();
		},
		async announceWrites({ req }, next) {
			if (req.method === "GET" || hub.clientCount === 0) return next();
			const states = new Map(library.titles.map((title) => [title, serializeState(title)]));
			await next();
			// Lidarr's editor route announces nothing.
			const skipsAnnouncement = req.method === "PUT" && req.path.endsWith("/artist/editor");
			for (const title of library.titles) {
				if (!skipsAnnouncement && states.get(title) !== serializeState(title)) announceTitle(title);
				states.delete(title);
			}
			for (const { id } of states.keys())
				hub.publish(resource, { action: "deleted", resource: { id } });
			announceQueue();
		},
	};
}
