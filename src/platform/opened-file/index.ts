import { Directory, File, Paths } from "expo-file-system";
import type { ReadOpenedFile } from "./types";

/** iOS copies each opened file to this directory. A torrent can hold a tracker's passkey, so no copy stays. */
function removeOpenedFiles(): void {
	const inbox = new Directory(Paths.document, "Inbox");
	if (inbox.exists) for (const entry of inbox.list()) entry.delete();
}

export const readOpenedFile: ReadOpenedFile = async (uri, maxBytes) => {
	const file = new File(uri);
	try {
		return file.size > maxBytes ? "too_large" : { name: file.name, bytes: await file.bytes() };
	} finally {
		removeOpenedFiles();
	}
};
