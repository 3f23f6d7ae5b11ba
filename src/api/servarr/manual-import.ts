import type { ImportCandidate } from "~/models/queue/queue-item";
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
import { readQualityName } from "./release";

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

export function createImportOperations(
	api: ServarrApi,
	profile: ManagerProfile,
): Pick<QueueOperations, "listImportCandidates" | "importFiles"> {
	return {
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
			if (files.length === 0) throw new ServiceError("request_rejected");
			return runCommand(api, { name: "ManualImport", importMode: "auto", files });
		},
	};
}
