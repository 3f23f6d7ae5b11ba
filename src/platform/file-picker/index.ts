import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import type { PickFile } from "./types";

/** Any type is allowed, because neither system has a registered type for NZB files. */
export const pickFile: PickFile = async (maxBytes) => {
	const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
	if (!asset) return { status: "cancelled" };
	const copy = new File(asset.uri);
	try {
		if (copy.size > maxBytes) return { status: "too_large" };
		return { status: "picked", name: asset.name, bytes: await copy.bytes() };
	} finally {
		copy.delete();
	}
};
