import { Hono } from "hono";
import type { QueueItemWire, QueueSnapshotWire } from "~/api/listenarr/queue-wire-types";
import type {
	BookHistoryRecordWire,
	BookReleaseWire,
	SearchAndDownloadWire,
} from "~/api/listenarr/wire-types";
import { HOUR_MS } from "~/models/duration";
import { FAILURE_MESSAGE, type TrackedDownload } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import type { ManagerState } from "../manager/fake-manager";
import type { FakeRelease } from "../manager/releases";
import { createNotFoundError, getById } from "../servarr/errors";
import { formatStoredInstant } from "./library-routes";

const EVENT_TYPES = { grabbed: "Grabbed", imported: "Imported", failed: "DownloadFailed" };
const MAX_HISTORY_LIMIT = 500;

/** Listenarr's own id for a download, which is not the client's. */
function getQueueId({ firstRowId }: TrackedDownload): string {
	return `00000000-0000-4000-a000-${`${firstRowId}`.padStart(12, "0")}`;
}

function serializeQueueItem(tracked: TrackedDownload): QueueItemWire {
	const { download, release, clientLabel } = tracked;
	const statuses: Partial<Record<string, string>> = {
		completed: "importblocked",
		stalled: "downloading",
	};
	return {
		id: getQueueId(tracked),
		title: download.name,
		audiobookId: release.title.id,
		downloadClient: clientLabel,
		downloadClientId: `client-${download.client}`,
		downloadClientType: download.client,
		quality: release.quality,
		status: statuses[download.state] ?? download.state,
		size: download.sizeBytes,
		downloaded: download.downloadedBytes,
		downloadSpeed: tracked.store.getCurrentSpeed(download),
		errorMessage: download.errorMessage ?? undefined,
	};
}

function serializeRelease(release: FakeRelease): BookReleaseWire {
	return {
		title: release.name,
		size: release.sizeBytes,
		seeders: release.seederCount,
		source: release.indexer,
		downloadType: release.protocol === "usenet" ? "Usenet" : "Torrent",
		quality: release.quality,
		publishedDate: formatInstant(Date.now() - release.ageHours * HOUR_MS),
		downloadReference: release.guid,
	};
}

export function createDownloadRoutes({ library, activity }: ManagerState): Hono {
	const cachedReleases = new Map<string, FakeRelease>();
	const routes = new Hono();

	function getTracked(id: string): TrackedDownload {
		const tracked = activity.listTracked().find((candidate) => getQueueId(candidate) === id);
		if (!tracked) throw createNotFoundError("Download not found in queue");
		return tracked;
	}

	routes.get("/download/queue", ({ json }) =>
		json({
			items: activity.areClientsReachable ? activity.listTracked().map(serializeQueueItem) : [],
			hasUnavailableClients: !activity.areClientsReachable,
		} satisfies QueueSnapshotWire),
	);
	routes.delete("/download/queue/:id", ({ req, json }) => {
		activity.removeDownload(getTracked(req.param("id")), {
			fromClient: req.query("force") !== "true",
			deletesData: false,
		});
		return json({ message: "Removed from queue successfully" });
	});
	routes.post("/downloads/:id/retry-import", ({ req, json }) => {
		const tracked = getTracked(req.param("id"));
		if (tracked.download.state !== "completed")
			return json({ error: "Download is not import blocked" }, 400);
		activity.importDownload(tracked);
		return json({ message: "Import retry queued" });
	});
	routes.post("/download/search-and-download", async ({ req, json }) => {
		const title = getById(library.titles, (await req.json()).audiobookId);
		const success = activity.searchItems(title, title.items) > 0;
		return json({
			success,
			message: success ? "Sent to the download client" : "No acceptable results found",
		} satisfies SearchAndDownloadWire);
	});
	routes.get("/search/indexers", ({ req, json }) => {
		const releases = library.titles
			.filter(({ catalog }) => req.query("query")?.includes(catalog.title))
			.flatMap((title) => activity.listReleases(title, title.items));
		for (const release of releases) cachedReleases.set(release.guid, release);
		return json(releases.map(serializeRelease));
	});
	routes.post("/download/send", async ({ req, json }) => {
		const release = cachedReleases.get((await req.json()).downloadReference);
		if (!release) return json({ message: "The search result has expired" }, 410);
		if (activity.listTracked().some((tracked) => tracked.release.title === release.title))
			return json({ message: "A download is already active for this audiobook" }, 409);
		return json({ downloadId: getQueueId(activity.grabRelease(release)) });
	});
	routes.get("/history", ({ req, json }) => {
		const { audiobookId, ...paging } = req.query();
		const limit = Math.min(Number(paging.limit ?? 50), MAX_HISTORY_LIMIT);
		const offset = Number(paging.offset ?? 0);
		const records = activity
			.listRecords()
			.filter(({ release }) => !audiobookId || `${release.title.id}` === audiobookId);
		const history = records.slice(offset, offset + limit).map(
			({ id, event, occurredAt, downloadId, release }): BookHistoryRecordWire => ({
				id,
				timestamp: formatStoredInstant(occurredAt),
				eventType: EVENT_TYPES[event],
				audiobookId: release.title.id,
				audiobookTitle: release.title.catalog.title,
				sourceTitle: release.name,
				message: event === "failed" ? FAILURE_MESSAGE : undefined,
				downloadId,
			}),
		);
		return json({ history, total: records.length, limit, offset });
	});
	return routes;
}
