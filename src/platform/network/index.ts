import { getIpAddressAsync, getNetworkStateAsync, NetworkStateType } from "expo-network";
import { getNetworkModule } from "../../../modules/cuestack-network";
import { listNeighborAddresses } from "./subnet";
import type { NetworkService } from "./types";
import { watchConnection } from "./watch-connection";

async function isCellular(): Promise<boolean> {
	return (await getNetworkStateAsync()).type === NetworkStateType.CELLULAR;
}

async function listSubnetHosts(): Promise<string[]> {
	// The network type is checked because a cellular carrier also assigns private addresses.
	if (await isCellular()) return [];
	return listNeighborAddresses(await getIpAddressAsync());
}

export function createNetworkService(): NetworkService {
	return {
		watchConnection: (listener) => watchConnection(listener, getIpAddressAsync),
		isCellular,
		listSubnetHosts,
		isLocalNetworkDenied: (hostname, port) =>
			// A URL has an IPv6 address in brackets.
			getNetworkModule().isLocalNetworkDenied(hostname.replace(/^\[|\]$/g, ""), port),
	};
}
