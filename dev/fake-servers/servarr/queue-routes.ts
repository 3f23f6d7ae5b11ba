import { Hono } from "hono";
import type { FakeDownloadState } from "../download-store";
import { formatDownloadId, type TrackedDownload } from "../manager/activity";
import { formatInstant } from "../manager/dates";
import type { ManagerState } from "../manager/fake-manager";
import type { FakeItem } from "../manager/library";
import { getById } from "./errors";
import type { Query, Resource, ServarrDefinition } from "./manager-definition";
import { LANGUAGES, serializePage, serializeQuality } from "./resources";

type QueueRow = { id: number; tracked: TrackedDownload; item: FakeItem };

const STATUS_FIELDS: Record<FakeDownloadState, Resource> = {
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

export function createQueueRoutes({ activity }: ManagerState, definition: ServarrDefinition): Hono {
	const routes = new Hono();

	function listRows(): QueueRow[] {
		return activity.listTracked().flatMap((tracked) =>
			tracked.release.items.map((item, index) => ({
				id: tracked.firstRowId + index,
				tracked,
				item,
			})),
		);
	}

	function serializeRow({ id, tracked, item }: QueueRow, query: Query): Resource {
		const { download, release, clientLabel, store } = tracked;
		const sizeleft = download.sizeBytes - download.downloadedBytes;
		const speedBps = store.getCurrentSpeed(download);
		const isClientPaused = download.state === "downloading" && speedBps === 0;
		const isBlocked = download.state === "completed";
		return {
			id,
			...definition.serializeReferences(release.title, item, query),
			title: download.name,
			quality: serializeQuality(release.quality),
			size: download.sizeBytes,
			sizeleft,
			timeleft: speedBps > 0 ? formatTimeSpan(Math.ceil(sizeleft / speedBps)) : undefined,
			added: formatInstant(download.addedAt),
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
			indexer: release.indexer,
			outputPath: `/downloads/${download.name}`,
		};
	}

	/** One matched file per item, and one file that matches nothing. */
	function listImportCandidates({ download, release }: TrackedDownload): Resource[] {
		const extension = definition.resource === "artist" ? "flac" : "mkv";
		const createFile = (name: string, size: number) => ({
			path: `/downloads/${download.name}/${name}.${extension}`,
			folderName: download.name,
			size: Math.round(size),
			quality: serializeQuality(release.quality),
			languages: LANGUAGES,
			releaseGroup: "LUMEN",
			downloadId: formatDownloadId(download),
		});
		const matchedFiles = release.items.map((item, index) => ({
			...createFile(
				release.items.length > 1 ? `${download.name}.${index + 1}` : download.name,
				(download.sizeBytes * 0.94) / release.items.length,
			),
			...definition.serializeImportMatch(release.title, item),
			rejections: [],
		}));
		const rejections = [{ reason: `Unknown ${definition.resource}`, type: "permanent" }];
		return [...matchedFiles, { ...createFile("a7f3c91e", download.sizeBytes * 0.06), rejections }];
	}

	routes.get("/queue", ({ req, json }) =>
		json(serializePage(listRows(), req.query(), (row) => serializeRow(row, req.query()))),
	);
	routes.delete("/queue/:id", ({ req, body }) => {
		const { tracked } = getById(listRows(), req.param("id"));
		const { release, download } = tracked;
		activity.removeDownload(tracked, {
			fromClient: req.query("removeFromClient") !== "false",
			deletesData: true,
		});
		if (req.query("blocklist") === "true") {
			activity.blocklist.add(release.name);
			void activity.recordEvent("failed", release, formatDownloadId(download));
			if (req.query("skipRedownload") !== "true")
				activity.searchItems(release.title, release.items);
		}
		return body(null, 200);
	});
	routes.get("/manualimport", ({ req, json }) =>
		json(
			activity
				.listTracked()
				.filter(({ download }) => formatDownloadId(download) === req.query("downloadId"))
				.flatMap(listImportCandidates),
		),
	);
	return routes;
}
