import { useAtom } from "jotai";
import { useState } from "react";
import type { DownloadProtocol } from "~/models/library/release";
import {
	type DownloadSource,
	detectFileProtocol,
	type LinkRejection,
	MAX_SOURCE_FILE_BYTES,
	parseDownloadLink,
} from "~/models/queue/download-source";
import { pickFile } from "~/platform/file-picker";
import { linkDraftAtom } from "~/state/queue";

type FileRejection =
	"file_too_large" | "file_unreadable" | "unknown_file" | `${DownloadProtocol}_file`;

type SourceError = LinkRejection | FileRejection | "duplicate";

type SourceFile = Extract<DownloadSource, { type: "file" }>;

/** The link or file that the user is about to add to a client for `protocol`. */
export function useSourceDraft(protocol: DownloadProtocol) {
	const [linkText, storeLinkText] = useAtom(linkDraftAtom);
	const [file, setFile] = useState<SourceFile | null>(null);
	const [error, setError] = useState<SourceError | null>(null);

	async function chooseFile(): Promise<void> {
		const picked = await pickFile(MAX_SOURCE_FILE_BYTES).catch(() => null);
		if (!picked) return setError("file_unreadable");
		if (picked.status === "cancelled") return;
		if (picked.status === "too_large") return setError("file_too_large");
		const fileProtocol = detectFileProtocol(picked.bytes);
		if (fileProtocol === null) return setError("unknown_file");
		if (fileProtocol !== protocol) return setError(`${fileProtocol}_file`);
		setFile({ type: "file", name: picked.name, bytes: picked.bytes });
		setError(null);
	}

	/** Returns null and sets `error` when the draft is not valid. */
	function validateSource(): DownloadSource | null {
		if (file) return file;
		const link = parseDownloadLink(linkText, protocol);
		setError(link.ok ? null : link.reason);
		return link.ok ? { type: "link", url: link.url } : null;
	}

	return {
		linkText,
		file,
		error,
		setError,
		chooseFile,
		validateSource,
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
