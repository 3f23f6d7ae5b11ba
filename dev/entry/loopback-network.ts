import type { NetworkService } from "~/platform/network/types";

/**
 * Replaces the hosts of a scan with loopback, so that development never probes the real subnet. An
 * empty list stays empty.
 */
export function limitScanToLoopback(network: NetworkService): NetworkService {
	return {
		...network,
		listSubnetHosts: async () =>
			(await network.listSubnetHosts()).length > 0 ? ["127.0.0.1"] : [],
	};
}
