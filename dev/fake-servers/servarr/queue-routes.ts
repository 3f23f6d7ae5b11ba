import { Hono } from "hono";
import type { QueueRowWire } from "~/api/servarr/queue-wire-types";
import { isVersionAtLeast } from "~/models/instances/version";
import type { FakeDownloadState } from "../download-store";
import { formatDownloadId, type PendingRelease, type TrackedDownload } from "../manager/activity";
import { isRemovable, isUsenetDownload } from "../manager/download-settings";
import type { ManagerState } from "../manager/fake-manager";
import type { FakeItem } from "../manager/library";
import { createNotFoundError, getById } from "./errors";
import type { Query, Resource, ServarrDefinition } from "./manager-definition";
import { serializePage, serializeQuality } from "./resources";

type QueueRow<Entry> = { id: number; entry: Entry; item: FakeItem };

/** Sonarr 5 gives a queue entry another id in `/api/v5` than in `/api/v3`. */
const V5_ID_OFFSET = 1_000_000;

const STATUS_FIELDS: Record<
	FakeDownloadState,
	Pick<QueueRowWire, "status"> & Partial<QueueRowWire>
> = {
	queued: { status: "queued" },
	downloading: { status: "downloading" },
	paused: { status: "paused" },
	stalled: { status: "warning", errorMessage: "The download is stalled with no connections" },
	failed: {
		status: "failed",
		trackedDownloadState: "failedPending",
		trackedDownloadStatus: "error",
	},
	completed: {
		status: "completed",
		trackedDownloadState: "importBlocked",
		trackedDownloadStatus: "warning",
	},
};
const IMPORT_BLOCKED_MESSAGE =
	"One of the files could not be matched, so a manual import is required";

function formatTimeSpan(totalSeconds: number): string {
	const days = Math.floor(totalSeconds / 86_400);
	return (days > 0 ? `${days}.` : "") + new Date(totalSeconds * 1000).toISOString().slice(11, 19);
}

/** One row per item of each entry. */
function listRows<Entry extends PendingRelease>(entries: Iterable<Entry>): QueueRow<Entry>[] {
	return [...entries].flatMap((entry) =>
		entry.release.items.map((item, index) => ({ id: entry.firstRowId + index, entry, item })),
	);
}

/** The routes start with the API version, because Sonarr 5 serves two. */
export function createQueueRoutes(
	{ activity }: ManagerState,
	definition: ServarrDefinition,
	version: string,
): Hono {
	const { settings, pendingReleases } = activity;
	const isSonarr5 = definition.resource === "series" && isVersionAtLeast(version, "5");
	const versionedRoutes = new Hono();
	const routes = versionedRoutes.basePath(`/${definition.identity.apiVersion}`);

	function serializePendingRow(
		{ id, entry: { release }, item }: QueueRow<PendingRelease>,
		query: Query,
	): QueueRowWire {
		return {
			id,
			...definition.serializeReferences(release.title, item, query),
			title: release.name,
			quality: serializeQuality(release.quality),
			size: release.sizeBytes,
			sizeleft: release.sizeBytes,
			status: "delay",
			protocol: release.protocol,
		};
	}

	function serializeTrackedRow(
		{ id, entry: tracked, item }: QueueRow<TrackedDownload>,
		query: Query,
	): QueueRowWire {
		const { download, release, clientLabel, store } = tracked;
		const sizeleft = download.sizeBytes - download.downloadedBytes;
		const speedBps = store.getCurrentSpeed(download);
		const isClientPaused = download.state === "downloading" && speedBps === 0;
		const isBlocked = download.state === "completed";
		return {
			id,
			...(!tracked.isUnmatched && definition.serializeReferences(release.title, item, query)),
			title: download.name,
			quality: serializeQuality(release.quality),
			size: download.sizeBytes,
			sizeleft,
			timeleft: speedBps > 0 ? formatTimeSpan(Math.ceil(sizeleft / speedBps)) : undefined,
			trackedDownloadStatus: "ok",
			trackedDownloadState: "downloading",
			errorMessage: download.errorMessage ?? undefined,
			...STATUS_FIELDS[isClientPaused ? "paused" : download.state],
			statusMessages: isBlocked
				? [{ title: download.name, messages: [IMPORT_BLOCKED_MESSAGE] }]
				: [],
			downloadId: formatDownloadId(download),
			protocol: release.protocol,
			downloadClient: clientLabel,
			downloadClientHasPostImportCategory:
				!isUsenetDownload(download) && settings.postImportCategory !== "",
		};
	}

	/** Follows `QueueController.Remove`. Returns the message of the exception that the real one throws. */
	function removeTracked(tracked: TrackedDownload, query: Query): string | null {
		const { download } = tracked;
		const removesFromClient = query.removeFromClient !== "false";
		const changesCategory = !removesFromClient && query.changeCategory === "true";
		const blocklists = query.blocklist === "true";
		if (changesCategory && isUsenetDownload(download))
			return "Marking as imported is not supported";
		if (changesCategory && settings.postImportCategory === "") return null;
		if (changesCategory) download.category = settings.postImportCategory;
		if (!removesFromClient && !changesCategory && !blocklists && tracked.isUnmatched)
			return definition.resource === "movie" || isSonarr5 ? null : "Object reference not set";

		const grab = blocklists ? activity.findGrab(download) : undefined;
		const isDeletedAsFailed =
			grab !== undefined && settings.removeFailedDownloads && isRemovable(download, settings);
		activity.removeDownload(tracked, {
			fromClient: removesFromClient || isDeletedAsFailed,
			deletesData: true,
		});
		if (grab) activity.failGrab(grab, query.skipRedownload === "true");
		return blocklists && !grab && isSonarr5 ? "No grabbed history available" : null;
	}

	function grabPendingRelease(rowId: number): void {
		const { entry } = getById(listRows(pendingReleases), rowId);
		pendingReleases.delete(entry);
		activity.grabRelease(entry.release);
	}

	function serializeRows(query: Query): Resource[] {
		return [
			...listRows(activity.listTracked()).map((row) => serializeTrackedRow(row, query)),
			...listRows(pendingReleases).map((row) => serializePendingRow(row, query)),
		];
	}

	routes.get("/queue", ({ req, json }) =>
		json(serializePage(serializeRows(req.query()), req.query(), (row) => row)),
	);
	routes.get("/queue/details", ({ req, json }) => {
		const idKey = `${definition.resource}Id`;
		const titleId = req.query(idKey);
		return json(
			serializeRows(req.query()).filter((row) => !titleId || `${row[idKey]}` === titleId),
		);
	});
	routes.delete("/queue/:id", ({ req, body, json }) => {
		const pendingRow = listRows(pendingReleases).find(({ id }) => `${id}` === req.param("id"));
		if (pendingRow) {
			pendingReleases.delete(pendingRow.entry);
			if (req.query("blocklist") === "true") activity.blocklist.add(pendingRow.entry.release.name);
			return body(null, 200);
		}
		const { entry } = getById(listRows(activity.listSnapshot()), req.param("id"));
		const message = removeTracked(entry, req.query());
		return message === null ? body(null, 200) : json({ message }, 500);
	});
	routes.post("/queue/grab/:id", ({ req, json }) => {
		if (isSonarr5) throw createNotFoundError();
		grabPendingRelease(Number(req.param("id")));
		return json({});
	});
	if (isSonarr5) {
		versionedRoutes.get("/v5/queue", ({ req, json }) =>
			json(
				serializePage([...pendingReleases], req.query(), ({ firstRowId, release }) => ({
					id: firstRowId + V5_ID_OFFSET,
					title: release.name,
					status: "delay",
				})),
			),
		);
		versionedRoutes.post("/v5/queue/grab/:id", ({ req, body }) => {
			grabPendingRelease(Number(req.param("id")) - V5_ID_OFFSET);
			return body(null, 204);
		});
	}
	return versionedRoutes;
}
