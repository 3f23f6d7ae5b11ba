import type { ExportFiles } from "./types";

export function createExportFiles(): ExportFiles {
	const objectUrls: string[] = [];
	return {
		shareJson: async (fileName, text) => {
			const link = document.createElement("a");
			link.href = URL.createObjectURL(new Blob([text], { type: "application/json" }));
			link.download = fileName;
			objectUrls.push(link.href);
			link.click();
		},
		clear: async () => {
			for (const url of objectUrls.splice(0)) URL.revokeObjectURL(url);
		},
	};
}
