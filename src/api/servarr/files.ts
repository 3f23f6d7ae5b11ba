import type { LibraryFile } from "~/models/library/library-file";
import type { FileOperations } from "../capabilities/title-operations";
import {
	readBoolean,
	readFileName,
	readNumber,
	readObject,
	readOptionalNumber,
	readOptionalString,
	readPositiveNumber,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ServarrApi } from "./api";
import { runCommand } from "./commands";
import type { ManagerProfile } from "./manager-profile";
import { readNames, readQualityName } from "./release";
import type { HistoryRecordWire } from "./wire/common";
import type { FileWire, MediaInfoWire, MediaManagementWire, RenameWire } from "./wire/files";

function readLanguageList(value: unknown): string[] {
	const languages = readString(value)
		.split("/")
		.map((language) => language.trim());
	return [...new Set(languages.filter((language) => language !== ""))];
}

export function mapLibraryFile(
	raw: Unverified<FileWire>,
	coverage: Pick<LibraryFile, "parts" | "isMonitored">,
): LibraryFile {
	const mediaInfo = readObject<MediaInfoWire>(raw.mediaInfo);
	const { audioBitRate, audioBits, audioSampleRate } = mediaInfo;
	const streamLanguages = readLanguageList(mediaInfo.audioLanguages);
	return {
		id: readNumber(raw.id),
		path: readString(raw.path),
		name: readFileName(raw.path),
		sizeBytes: readNumber(raw.size),
		addedAt: readOptionalString(raw.dateAdded),
		quality: readQualityName(raw.quality),
		isCutoffUnmet: readBoolean(raw.qualityCutoffNotMet),
		releaseGroup: readOptionalString(raw.releaseGroup),
		customFormats: readNames(raw.customFormats),
		score: readOptionalNumber(raw.customFormatScore),
		videoCodec: readOptionalString(mediaInfo.videoCodec),
		resolution: readOptionalString(mediaInfo.resolution),
		dynamicRange: readOptionalString(mediaInfo.videoDynamicRangeType),
		audioCodec: readOptionalString(mediaInfo.audioCodec),
		audioChannels: readPositiveNumber(mediaInfo.audioChannels),
		audioDetails: readStrings([audioBitRate, audioBits, audioSampleRate]).filter(Boolean),
		audioLanguages: streamLanguages.length > 0 ? streamLanguages : readNames(raw.languages),
		subtitleLanguages: readLanguageList(mediaInfo.subtitles),
		...coverage,
	};
}

/** Versions that record no `fileId` are matched by the path at the time of the import. */
export function isImportOf(record: Unverified<HistoryRecordWire>, file: LibraryFile): boolean {
	const { fileId, importedPath } = readObject<HistoryRecordWire["data"]>(record.data);
	if (importedPath === undefined) return false;
	return fileId === undefined ? importedPath === file.path : readNumber(fileId) === file.id;
}

/** The whole history of a title, newest first. */
export async function listTitleRecords(
	api: ServarrApi,
	resource: ManagerProfile["resource"],
	titleId: number,
): Promise<Unverified<HistoryRecordWire>[]> {
	const records = await api.requestObjects<HistoryRecordWire>(`/history/${resource}`, {
		query: { [`${resource}Id`]: titleId },
	});
	return records.sort((first, second) =>
		readString(second.date).localeCompare(readString(first.date)),
	);
}

export function createFileOperations(
	api: ServarrApi,
	{ resource, files }: ManagerProfile,
): FileOperations {
	const titleIdKey = `${resource}Id`;
	return {
		listFiles: files.listFiles,
		async getFileSettings(signal) {
			const raw = await api.requestObject<MediaManagementWire>("/config/mediamanagement", {
				signal,
			});
			const retentionDays = readNumber(raw.recycleBinCleanupDays);
			return {
				recycleBin: readOptionalString(raw.recycleBin) ? { retentionDays } : null,
				unmonitorsDeleted: readBoolean(
					raw.autoUnmonitorPreviouslyDownloadedEpisodes ??
						raw.autoUnmonitorPreviouslyDownloadedMovies,
				),
			};
		},
		// A recycle bin on another disk makes the manager copy the file before it answers.
		deleteFile: (fileId) =>
			api.request(`/${files.resource}/${fileId}`, {
				method: "DELETE",
				timeoutMs: TIMEOUT_MS.search,
			}),
		async findFileSource(titleId, file) {
			const records = await listTitleRecords(api, resource, titleId);
			const downloadId = records.find((record) => isImportOf(record, file))?.downloadId;
			const grabs = records.filter(
				(record) => record.eventType === "grabbed" && record.downloadId === downloadId,
			);
			const [grab] = grabs;
			if (!downloadId || !grab) return null;
			return {
				recordId: readNumber(grab.id),
				releaseName: readString(grab.sourceTitle),
				partCount: grabs.length,
			};
		},
		blocklistSource: ({ recordId }) =>
			api.request(`/history/failed/${recordId}`, { method: "POST" }),
		async listRenames(titleId, signal) {
			const query = { [titleIdKey]: titleId };
			return (await api.requestObjects<RenameWire>("/rename", { query, signal })).map((raw) => ({
				fileId: readNumber(raw.episodeFileId ?? raw.movieFileId ?? raw.trackFileId),
				currentPath: readString(raw.existingPath),
				newPath: readString(raw.newPath),
			}));
		},
		renameFiles: (titleId, renames) =>
			runCommand(api, {
				name: "RenameFiles",
				[titleIdKey]: titleId,
				files: renames.map(({ fileId }) => fileId),
			}),
	};
}
