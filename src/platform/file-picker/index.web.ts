import { getDocumentAsync } from "expo-document-picker";
import type { PickFile } from "./types";

export const pickFile: PickFile = async (maxBytes) => {
	const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
	if (!asset?.file) return { status: "cancelled" };
	URL.revokeObjectURL(asset.uri);
	if (asset.file.size > maxBytes) return { status: "too_large" };
	const bytes = new Uint8Array(await asset.file.arrayBuffer());
	return { status: "picked", name: asset.name, bytes };
};
