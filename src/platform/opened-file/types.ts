type OpenedFile = { name: string; bytes: Uint8Array<ArrayBuffer> } | "too_large";

/** Reads a file that another app has opened with this one. A file larger than `maxBytes` is not read. */
export type ReadOpenedFile = (uri: string, maxBytes: number) => Promise<OpenedFile>;
