import type { NetworkService } from "./types";
import { watchConnection } from "./watch-connection";

/** It never reads the IP address, which in a browser expo-network would request from a third party. */
export function createNetworkService(): NetworkService {
	return {
		watchConnection: (listener) => watchConnection(listener, async () => ""),
		isCellular: async () => false,
		listSubnetHosts: async () => [],
		isLocalNetworkDenied: async () => false,
	};
}
