export type ExportFiles = {
	/** Hands a file to the user: through the share sheet on a phone, as a download in a browser. */
	shareJson(fileName: string, text: string): Promise<void>;
	/** Deletes the app's own copies of the files that it shared. */
	clear(): Promise<void>;
};
