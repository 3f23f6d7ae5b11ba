import type { ReadOpenedFile } from "./types";

export const readOpenedFile: ReadOpenedFile = () =>
	Promise.reject(new Error("A browser cannot read a file: or content: URI"));
