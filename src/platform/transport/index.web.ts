import { createFetchTransport } from "./fetch-transport";
import type { Transport } from "./types";

export function createTransport(): Transport {
	return { ...createFetchTransport(fetch, true), pageOrigin: location.origin };
}
