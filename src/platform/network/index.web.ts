import type { NetworkService } from "./types";
import { watchConnection } from "./watch-connection";

export function createNetworkService(): NetworkService {
	return {
		watchConnection,
		// In a browser, expo-network would request the public address from a third party.
		listSubnetHosts: async () => [],
		isLocalNetworkDenied: async () => false,
	};
}
