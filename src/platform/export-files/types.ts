export type ExportFiles = {
	/** Opens the share sheet for the file on a phone, and downloads it in a browser. */
	shareJson(fileName: string, text: string): Promise<void>;
	/** Deletes the app's own copies of the files that it shared. */
	clear(): Promise<void>;
};
