import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";
import type { ImageStore } from "./types";

function getDirectory(instanceId = ""): Directory {
	return new Directory(Paths.cache, "posters", instanceId);
}

function getFile(instanceId: string, path: string): File {
	return new File(getDirectory(instanceId), path.replace(/[^\w.-]/g, "_").slice(-200));
}

/** expo-image cannot remove single entries, so its whole cache is cleared too. */
async function removeDirectory(directory: Directory): Promise<void> {
	if (directory.exists) directory.delete();
	await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
}

export function createImageStore(): ImageStore {
	return {
		findImage: async (instanceId, path) => {
			const file = getFile(instanceId, path);
			return file.exists ? file.uri : null;
		},
		saveImage: async (instanceId, path, { bytes }) => {
			const file = getFile(instanceId, path);
			file.create({ intermediates: true, overwrite: true });
			file.write(new Uint8Array(bytes));
			return file.uri;
		},
		releaseUri: () => {
			// A file URI holds no memory.
		},
		removeImages: (instanceId) => removeDirectory(getDirectory(instanceId)),
		clear: () => removeDirectory(getDirectory()),
	};
}
