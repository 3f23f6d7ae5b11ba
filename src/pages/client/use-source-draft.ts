import { useAtom } from "jotai";
import { useState } from "react";
import type { DownloadProtocol } from "~/models/library/release";
import {
	type DownloadSource,
	type LinkRejection,
	MAX_SOURCE_FILE_BYTES,
	parseDownloadLinks,
	readSourceFile,
} from "~/models/queue/download-source";
import { pickFile } from "~/platform/file-picker";
import { linkDraftAtom } from "~/state/queue";

type FileRejection =
	"file_too_large" | "file_unreadable" | "unknown_file" | `${DownloadProtocol}_file`;

type SourceError = LinkRejection | FileRejection | "duplicate" | "several_links";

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
		const parsed = readSourceFile(picked.name, picked.bytes);
		if (!parsed.ok) return setError(parsed.reason);
		if (parsed.protocol !== protocol) return setError(`${parsed.protocol}_file`);
		setFile(parsed.source);
		setError(null);
	}

	/** Returns null and sets `error` when the draft is not valid. */
	function validateSource(): DownloadSource | null {
		if (file) return file;
		const links = parseDownloadLinks(linkText, protocol);
		const [url, secondUrl] = links.ok ? links.urls : [];
		if (links.ok) setError(secondUrl ? "several_links" : null);
		else setError(links.reason);
		return url && !secondUrl ? { type: "link", url } : null;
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
