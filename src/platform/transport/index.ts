import { getNetworkModule } from "../../../modules/cuestack-network";
import { createNativeTransport } from "./native-transport";
import type { Transport } from "./types";

export function createTransport(): Transport {
	return createNativeTransport(fetch, getNetworkModule());
}
