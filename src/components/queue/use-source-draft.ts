import { useAtom } from "jotai";
import { useState } from "react";
import type { DownloadProtocol } from "~/models/library/release";
import {
	type DownloadSource,
	type FileRejection,
	type LinkRejection,
	MAX_SOURCE_FILE_BYTES,
	parseDownloadLinks,
	readSourceFile,
	type SourceFile,
} from "~/models/queue/download-source";
import { pickFile } from "~/platform/file-picker";
import { linkDraftAtom } from "~/state/queue";

export type DraftFile = { source: SourceFile; protocol: DownloadProtocol };

type SourceError =
	| LinkRejection
	| FileRejection
	| "file_unreadable"
	| `${DownloadProtocol}_file`
	| "duplicate"
	| "some_duplicates";

/** The links or the file that the user is about to add. `protocols` are those of the offered clients. */
export function useSourceDraft(protocols: DownloadProtocol[], initialFile?: DraftFile) {
	const [linkText, storeLinkText] = useAtom(linkDraftAtom);
	const [file, setFile] = useState(initialFile ?? null);
	const [error, setError] = useState<SourceError | null>(null);
	const torrentLinks = parseDownloadLinks(linkText, "torrent");
	const hasMagnet = torrentLinks.ok && torrentLinks.urls.some((url) => url.startsWith("magnet:"));

	async function chooseFile(): Promise<void> {
		const picked = await pickFile(MAX_SOURCE_FILE_BYTES).catch(() => null);
		if (!picked) return setError("file_unreadable");
		if (picked.status === "cancelled") return;
		if (picked.status === "too_large") return setError("file_too_large");
		const parsed = readSourceFile(picked.name, picked.bytes);
		if (!parsed.ok) return setError(parsed.reason);
		if (!protocols.includes(parsed.protocol)) return setError(`${parsed.protocol}_file`);
		setFile(parsed);
		setError(null);
	}

	/** Returns no source and sets `error` when the draft is not valid for a client of `protocol`. */
	function validateSources(protocol: DownloadProtocol): DownloadSource[] {
		if (file) return [file.source];
		const links = parseDownloadLinks(linkText, protocol);
		setError(links.ok ? null : links.reason);
		return links.ok ? links.urls.map((url) => ({ type: "link", url })) : [];
	}

	return {
		linkText,
		file: file?.source,
		/** Null while a client of either protocol can take the draft. */
		requiredProtocol: file?.protocol ?? (hasMagnet ? "torrent" : null),
		error,
		setError,
		chooseFile,
		validateSources,
		setLinkText(text: string): void {
			storeLinkText(text);
			setError(null);
		},
		removeFile(): void {
			setFile(null);
			setError(null);
		},
	};
}

export type SourceDraft = ReturnType<typeof useSourceDraft>;
