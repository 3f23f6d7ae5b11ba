import type { ImportCandidate, ImportQuality } from "~/models/library/manual-import";
import type { QueueItem } from "~/models/queue/queue-item";
import type { ImportOperations } from "../capabilities/title-operations";
import {
	isObject,
	type JsonObject,
	readFileName,
	readNumber,
	readObject,
	readObjects,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { mapNamedOption } from "../managers/options";
import { readBack } from "../read-back";
import type { ServarrApi } from "./api";
import { runCommand } from "./commands";
import { type ManagerProfile, readTitleReference } from "./manager-profile";
import { requestPage } from "./paging";
import type { HistoryRecordWire, NamedWire, QualityWire } from "./wire/common";
import type { ImportCandidateWire, QualityDefinitionWire, RejectionWire } from "./wire/imports";

/** The history event of one imported file: its code in all three managers, and its names. */
const FILE_IMPORT_CODE = 3;
const FILE_IMPORT_NAMES = ["downloadFolderImported", "trackFileImported"];
const HISTORY_PAGE_SIZE = 1000;

function mapQuality(definition: unknown): ImportQuality | null {
	return isObject(definition) ? { ...mapNamedOption(definition), definition } : null;
}

function readRejections({ rejections }: Unverified<ImportCandidateWire>): string[] {
	return readStrings(readObjects<RejectionWire>(rejections).map(({ reason }) => reason));
}

function mapImportCandidate(
	profile: ManagerProfile,
	raw: Unverified<ImportCandidateWire>,
): ImportCandidate {
	const reference = readTitleReference(profile, raw);
	const matchedParts = profile.imports.readMatchedParts(raw);
	const { folderName, quality, language, releaseGroup, releaseType, indexerFlags } = raw;
	return {
		path: readString(raw.path),
		name: readFileName(raw.path),
		sizeBytes: readNumber(raw.size),
		quality: mapQuality(readObject<QualityWire>(quality).quality),
		languages: raw.languages ? readObjects<NamedWire>(raw.languages).map(mapNamedOption) : null,
		rejections: readRejections(raw),
		match: reference &&
			matchedParts && { titleId: reference.titleId, title: reference.title, ...matchedParts },
		importMetadata: {
			fileFields: { folderName, quality, language, releaseGroup, releaseType, indexerFlags },
			albumId: matchedParts?.groupId,
			albumReleaseId: raw.albumReleaseId,
		},
	};
}

export function createImportOperations(api: ServarrApi, profile: ManagerProfile): ImportOperations {
	/** The entry that both the evaluation and the command take. The manager stores no correction. */
	async function createFileEntry(
		{ downloadId }: QueueItem,
		{ path, match, quality, languages, importMetadata }: Omit<ImportCandidate, "rejections">,
	): Promise<JsonObject> {
		if (!match) throw new ServiceError("request_rejected");
		const fileFields = readObject<ImportCandidateWire>(importMetadata.fileFields);
		return {
			...fileFields,
			...(await profile.imports.createPartFields(match, importMetadata)),
			[`${profile.resource}Id`]: match.titleId,
			quality: { ...readObject(fileFields.quality), quality: quality?.definition },
			languages: languages ?? undefined,
			path,
			downloadId,
		};
	}

	/** Old versions ignore the filters, so the records are filtered here too. */
	async function listImportRecords({
		downloadId,
	}: QueueItem): Promise<Unverified<HistoryRecordWire>[]> {
		const { items } = await requestPage(api, "/history", {
			downloadId: downloadId ?? undefined,
			eventType: FILE_IMPORT_CODE,
			page: 1,
			pageSize: HISTORY_PAGE_SIZE,
			sortKey: "date",
			sortDirection: "descending",
		});
		return readObjects<HistoryRecordWire>(items).filter(
			(record) =>
				record.downloadId === downloadId &&
				FILE_IMPORT_NAMES.includes(readString(record.eventType)),
		);
	}

	return {
		async listImportCandidates({ downloadId }, signal) {
			if (downloadId === null) return [];
			const candidates = await api.requestObjects<ImportCandidateWire>("/manualimport", {
				// Lidarr's default is true here, and false in the evaluation and the command.
				query: { downloadId, filterExistingFiles: false, replaceExistingFiles: false },
				timeoutMs: TIMEOUT_MS.search,
				signal,
			});
			return candidates.map((raw) => mapImportCandidate(profile, raw));
		},
		async getImportOptions(signal) {
			const [definitions, languages] = await Promise.all([
				api.requestObjects<QualityDefinitionWire>("/qualitydefinition", { signal }),
				api.requestObjects<NamedWire>("/language", { signal }),
			]);
			definitions.sort((first, second) => readNumber(second.weight) - readNumber(first.weight));
			return {
				qualities: definitions.flatMap(({ quality }) => mapQuality(quality) ?? []),
				// The ids below 1 are "Unknown", "Any" and "Original", which no file can have.
				languages: languages.map(mapNamedOption).filter(({ id }) => id > 0),
			};
		},
		async evaluateImport(item, candidate, signal) {
			const results = await api.requestObjects<ImportCandidateWire>("/manualimport", {
				method: "POST",
				json: [await createFileEntry(item, candidate)],
				timeoutMs: TIMEOUT_MS.search,
				signal,
			});
			return results.flatMap(readRejections);
		},
		async importFiles(item, candidates) {
			if (candidates.length === 0) throw new ServiceError("request_rejected");
			const files: JsonObject[] = [];
			for (const candidate of candidates) files.push(await createFileEntry(item, candidate));
			const earlierIds = new Set((await listImportRecords(item)).map(({ id }) => id));
			const status = await runCommand(api, { name: "ManualImport", importMode: "auto", files });
			// The command's message counts failed files too. A file with two episodes has two records.
			const importedPaths = (await readBack(() => listImportRecords(item)))
				.filter(({ id }) => !earlierIds.has(id))
				.map(({ id, data }) => readObject<HistoryRecordWire["data"]>(data).droppedPath ?? id);
			const importedCount = new Set(importedPaths).size;
			if (status === "completed" && importedCount === 0)
				throw new ServiceError("no_effect", { reason: "import_failed" });
			return { status, importedCount };
		},
	};
}
