import type { ImportCandidate } from "~/models/queue-item";
import type { QueueOperations } from "../capabilities/library-manager";
import {
	type JsonObject,
	readFileName,
	readNumber,
	readObject,
	readObjects,
	readString,
	readStrings,
} from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ServarrApi } from "./api";
import { runCommand } from "./commands";
import { type ManagerProfile, readTitleReference } from "./manager-profile";
import { requestPage } from "./paging";
import { groupQueueRows } from "./queue-item";
import { readQualityName } from "./release";

const PAGE_SIZE = 500;

/** The fields of a candidate that `ManualImport` takes unchanged. Sonarr 3 has `language`. */
const IMPORT_FILE_KEYS = [
	"folderName",
	"quality",
	"language",
	"languages",
	"releaseGroup",
	"releaseType",
	"indexerFlags",
];

async function listQueueRows(
	api: ServarrApi,
	{ records }: ManagerProfile,
	signal?: AbortSignal,
): Promise<JsonObject[]> {
	// Keyed by id, because the order can change between two pages.
	const rows = new Map<unknown, JsonObject>();
	const query = {
		...records.embedFlags,
		[records.unknownItemsFlag]: true,
		sortDirection: "ascending",
	};
	for (let page = 1; ; page++) {
		const { items, hasMore } = await requestPage(
			api,
			"/queue",
			{ ...query, page, pageSize: PAGE_SIZE },
			signal,
		);
		for (const row of items) rows.set(row.id ?? row, row);
		if (!hasMore) return [...rows.values()];
	}
}

function mapImportCandidate(profile: ManagerProfile, raw: JsonObject): ImportCandidate {
	const reference = readTitleReference(profile, raw);
	const matchedParts = profile.imports.readMatchedParts(raw);
	return {
		path: readString(raw.path),
		name: readFileName(raw.path),
		sizeBytes: readNumber(raw.size),
		quality: readQualityName(raw.quality),
		rejections: readStrings(readObjects(raw.rejections).map(({ reason }) => reason)),
		match: reference &&
			matchedParts && { titleId: reference.titleId, title: reference.title, ...matchedParts },
		importMetadata: {
			fileFields: Object.fromEntries(IMPORT_FILE_KEYS.map((key) => [key, raw[key]])),
			albumId: matchedParts?.groupId,
			albumReleaseId: raw.albumReleaseId,
		},
	};
}

export function createQueueOperations(api: ServarrApi, profile: ManagerProfile): QueueOperations {
	return {
		canBlocklist: true,
		removalDeletesData: true,
		listQueueItems: async (signal) =>
			groupQueueRows(api.instanceId, profile, await listQueueRows(api, profile, signal)),
		removeQueueItem: (item, { removeFromClient, blocklist }) =>
			api.request(`/queue/${item.id}`, {
				method: "DELETE",
				query: {
					removeFromClient,
					blocklist: blocklist !== "none",
					skipRedownload: blocklist !== "blocklist_and_search",
				},
			}),
		grabQueueItem: (item) =>
			api.request(`/queue/grab/${item.id}`, { method: "POST", timeoutMs: TIMEOUT_MS.search }),
		async retryImport() {
			const { succeeded, message } = await runCommand(api, { name: "RefreshMonitoredDownloads" });
			if (!succeeded)
				throw new ServiceError("server_error", { serverMessage: message ?? undefined });
		},
		async listImportCandidates({ downloadId }, signal) {
			if (downloadId === null) return [];
			const candidates = await api.requestObjects("/manualimport", {
				query: { downloadId, filterExistingFiles: false },
				timeoutMs: TIMEOUT_MS.search,
				signal,
			});
			return candidates.map((raw) => mapImportCandidate(profile, raw));
		},
		async importFiles({ downloadId }, candidates) {
			const files: JsonObject[] = [];
			for (const { path, match, importMetadata } of candidates) {
				if (!match) continue;
				files.push({
					...readObject(importMetadata.fileFields),
					...(await profile.imports.createPartFields(match, importMetadata)),
					[`${profile.resource}Id`]: match.titleId,
					path,
					downloadId,
				});
			}
			if (files.length === 0) return { succeeded: false, message: null };
			return runCommand(api, { name: "ManualImport", importMode: "auto", files });
		},
	};
}
