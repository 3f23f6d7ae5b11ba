import type { DownloadProtocol } from "~/models/library/release";
import type { DownloadState } from "~/models/queue/download";
import type { QueueItem, QueueProblem } from "~/models/queue/queue-item";
import type { QueueOperations } from "../capabilities/library-manager";
import {
	readEnum,
	readNumber,
	readObjects,
	readOptionalString,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import { ServiceError } from "../http/service-error";
import type { ListenarrApi } from "./api";
import type { BookReferenceCache, ReferenceMap } from "./library";
import type { QueueItemWire, QueueSnapshotWire } from "./queue-wire-types";

type RawItem = Unverified<QueueItemWire>;

const STATES: Record<string, DownloadState> = {
	downloading: "downloading",
	paused: "paused",
	failed: "failed",
	seeding: "completed",
	completed: "completed",
	processing: "completed",
	importpending: "completed",
	importblocked: "completed",
};
const PROBLEM_TYPES: Record<string, QueueProblem["type"]> = {
	failed: "failed",
	importblocked: "import_blocked",
};
const CLIENT_PROTOCOLS: Record<string, DownloadProtocol> = {
	qbittorrent: "torrent",
	transmission: "torrent",
	deluge: "torrent",
	sabnzbd: "usenet",
	nzbget: "usenet",
};

/** A `moved` item is already imported. A `completed` one without `audiobookId` belongs to another program. */
function isPending({ status, audiobookId }: RawItem): boolean {
	return status === "completed" ? typeof audiobookId === "number" : status !== "moved";
}

function mapQueueItem(instanceId: string, raw: RawItem, references: ReferenceMap): QueueItem {
	const state = readEnum(raw.status, STATES, "queued");
	const problemType = readEnum<QueueProblem["type"] | null>(raw.status, PROBLEM_TYPES, null);
	const clientType = readString(raw.downloadClientType).toLowerCase();
	return {
		instanceId,
		id: readString(raw.id),
		downloadId: null,
		releaseName: readString(raw.title),
		title: references.get(raw.audiobookId) ?? null,
		parts: [],
		protocol: readEnum<DownloadProtocol | null>(clientType, CLIENT_PROTOCOLS, null),
		clientLabel: readOptionalString(raw.downloadClient),
		quality: readOptionalString(raw.quality),
		state,
		stage: state === "completed" ? "importing" : "downloading",
		sizeBytes: readNumber(raw.size),
		downloadedBytes: readNumber(raw.downloaded),
		speedBps: readNumber(raw.downloadSpeed),
		problem: problemType && { type: problemType, messages: readStrings([raw.errorMessage]) },
		canRetryImport: true,
		hasPostImportCategory: false,
	};
}

export function createQueueOperations(
	api: ListenarrApi,
	books: BookReferenceCache,
): QueueOperations {
	async function listRawItems(signal?: AbortSignal): Promise<RawItem[]> {
		const { items, hasUnavailableClients } = await api.requestObject<QueueSnapshotWire>(
			"/download/queue",
			{ signal },
		);
		if (!Array.isArray(items)) throw new ServiceError("invalid_response");
		const pendingItems = readObjects<QueueItemWire>(items).filter(isPending);
		// Listenarr lists nothing for a client that it cannot reach, so the empty list proves nothing.
		if (pendingItems.length === 0 && hasUnavailableClients === true)
			throw new ServiceError("server_error", { reason: "queue_client_unavailable" });
		return pendingItems;
	}

	return {
		canBlocklist: false,
		removalDeletesData: false,
		async listQueueItems(signal, { titleId } = {}) {
			const items = await listRawItems(signal);
			const references = await books.resolveRecords(items, signal);
			return items
				.map((raw) => mapQueueItem(api.instanceId, raw, references))
				.filter(({ title }) => titleId === undefined || title?.titleId === titleId);
		},
		async removeQueueItem(item, { removeFromClient }) {
			const raw = (await listRawItems()).find(({ id }) => id === item.id);
			if (!raw) return "absent";
			await api.request(`/download/queue/${encodeURIComponent(item.id)}`, {
				method: "DELETE",
				// `force` removes only Listenarr's own record.
				query: {
					downloadClientId: readOptionalString(raw.downloadClientId),
					force: !removeFromClient,
				},
			});
			return "removed";
		},
		async retryImport(item) {
			await api.request(`/downloads/${encodeURIComponent(item.id)}/retry-import`, {
				method: "POST",
			});
			return "importing";
		},
	};
}
