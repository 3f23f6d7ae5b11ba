import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import type { IncomingLink } from "~/models/incoming-link";
import type { DownloadProtocol } from "~/models/library/release";
import {
	type DownloadSource,
	type FileRejection,
	MAX_SOURCE_FILE_BYTES,
	parseDownloadLinks,
	readSourceFile,
} from "~/models/queue/download-source";
import { readOpenedFile } from "~/platform/opened-file";

export type DownloadLink = Exclude<IncomingLink, { type: "title" }>;

export type IncomingDownload =
	| { ok: true; protocol: DownloadProtocol; source: DownloadSource }
	| { ok: false; reason: FileRejection | "file_unreadable" | "invalid_magnet" };

const EXTENSIONS: Record<DownloadProtocol, string> = { torrent: ".torrent", usenet: ".nzb" };

async function readIncomingDownload(link: DownloadLink): Promise<IncomingDownload> {
	if (link.type === "magnet") {
		const links = parseDownloadLinks(link.url, "torrent");
		const url = links.ok && links.urls[0];
		return url
			? { ok: true, protocol: "torrent", source: { type: "link", url } }
			: { ok: false, reason: "invalid_magnet" };
	}
	const file = await readOpenedFile(link.uri, MAX_SOURCE_FILE_BYTES).catch(() => null);
	if (file === null) return { ok: false, reason: "file_unreadable" };
	if (file === "too_large") return { ok: false, reason: "file_too_large" };
	const parsed = readSourceFile(file.name, file.bytes);
	if (!parsed.ok) return parsed;
	// The name of an Android `content:` URI can be a bare id, and Usenet clients go by the extension.
	const { name } = parsed.source;
	const extension = EXTENSIONS[parsed.protocol];
	return {
		...parsed,
		source: {
			...parsed.source,
			name: name.toLowerCase().endsWith(extension) ? name : name + extension,
		},
	};
}

/** Checks a magnet link, or reads an opened file. It sends nothing. */
export function useIncomingDownload(link: DownloadLink): UseQueryResult<IncomingDownload> {
	return useQuery({
		queryKey: ["incomingDownload", link],
		queryFn: () => readIncomingDownload(link),
		staleTime: Number.POSITIVE_INFINITY,
		gcTime: 0,
		structuralSharing: false,
	});
}
