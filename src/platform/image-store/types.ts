export type ImageData = { bytes: ArrayBuffer; contentType: string };

/** Holds the posters that an image view cannot load itself. Each method that finds one returns its local URI. */
export type ImageStore = {
	findImage(instanceId: string, path: string): Promise<string | null>;
	saveImage(instanceId: string, path: string, image: ImageData): Promise<string>;
	/** Frees the memory behind a URI that is no longer displayed. */
	releaseUri(uri: string): void;
	removeImages(instanceId: string): Promise<void>;
	clear(): Promise<void>;
};
