import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import type { ExportFiles } from "./types";

function getDirectory(): Directory {
	return new Directory(Paths.cache, "exports");
}

export function createExportFiles(): ExportFiles {
	return {
		// The file outlives the share sheet, because an Android app may read it after the sheet closes.
		shareJson: async (fileName, text) => {
			const file = new File(getDirectory(), fileName);
			file.create({ intermediates: true, overwrite: true });
			file.write(text);
			await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
		},
		clear: async () => {
			const directory = getDirectory();
			if (directory.exists) directory.delete();
		},
	};
}
