import type { LibraryFile } from "~/models/library/library-file";
import type { FileOperations } from "../capabilities/title-operations";
import {
	readFileName,
	readNumber,
	readObjects,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import { TIMEOUT_MS } from "../http/timeouts";
import type { ListenarrApi } from "./api";
import type { BookFileWire, BookWire, FileRenameWire, RenamePreviewWire } from "./wire-types";

function mapBookFile(raw: Unverified<BookFileWire>): LibraryFile {
	return {
		id: readNumber(raw.id),
		path: readString(raw.path),
		name: readFileName(raw.path),
		sizeBytes: readNumber(raw.size),
		addedAt: null,
		quality: readOptionalString(raw.format)?.toUpperCase() ?? null,
		isCutoffUnmet: false,
		releaseGroup: null,
		customFormats: [],
		score: null,
		videoCodec: null,
		resolution: null,
		dynamicRange: null,
		audioCodec: null,
		audioChannels: null,
		audioDetails: [],
		audioLanguages: [],
		subtitleLanguages: [],
		parts: [],
		isMonitored: true,
	};
}

/** Listenarr has no route that deletes one file or blocklists an imported release. */
export function createFileOperations(api: ListenarrApi): FileOperations {
	function previewRename(bookId: number, signal?: AbortSignal) {
		const path = `/library/${bookId}/rename/preview`;
		return api.requestObject<RenamePreviewWire>(path, { method: "POST", signal });
	}

	return {
		async listFiles({ titleId }, signal) {
			const { files } = await api.requestObject<BookWire>(`/library/${titleId}`, { signal });
			return readObjects<BookFileWire>(files).map(mapBookFile);
		},
		listRenames: async (bookId, signal) =>
			readObjects<FileRenameWire>((await previewRename(bookId, signal)).fileRenames)
				.filter(({ changed }) => changed === true)
				.map(({ fileId, currentPath, newPath }) => ({
					fileId: readNumber(fileId),
					currentPath: readString(currentPath),
					newPath: readString(newPath),
				})),
		async renameFiles(bookId, fileRenames) {
			// The request repeats the preview's directory fields, which Listenarr checks for staleness.
			const json = { ...(await previewRename(bookId)), fileRenames };
			await api.request(`/library/${bookId}/rename`, {
				method: "POST",
				json,
				timeoutMs: TIMEOUT_MS.search,
			});
			return "completed";
		},
	};
}
