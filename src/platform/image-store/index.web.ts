import { clear, createStore, delMany, get, keys, set } from "idb-keyval";
import type { ImageData, ImageStore } from "./types";

/** A data URI for SVG, because a blob URI would give its scripts the app's origin if opened in a tab. */
function createUri({ bytes, contentType }: ImageData): string {
	if (contentType.includes("svg"))
		return `data:image/svg+xml,${encodeURIComponent(new TextDecoder().decode(bytes))}`;
	return URL.createObjectURL(new Blob([bytes], { type: "application/octet-stream" }));
}

export function createImageStore(): ImageStore {
	const store = createStore("cuestack-images", "entries");
	return {
		findImage: async (instanceId, path) => {
			const image = await get<ImageData>(instanceId + path, store);
			return image ? createUri(image) : null;
		},
		saveImage: async (instanceId, path, image) => {
			// With a full store the image is still shown, and downloaded again next time.
			set(instanceId + path, image, store).catch(() => undefined);
			return createUri(image);
		},
		releaseUri: (uri) => URL.revokeObjectURL(uri),
		removeImages: async (instanceId) =>
			delMany(
				(await keys<string>(store)).filter((key) => key.startsWith(instanceId)),
				store,
			),
		clear: () => clear(store),
	};
}
