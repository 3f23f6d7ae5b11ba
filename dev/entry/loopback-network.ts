import type { NetworkService } from "~/platform/network/types";

/** A development scan never probes the real subnet. Where none is known, the form still asks for a host. */
export function limitScanToLoopback(network: NetworkService): NetworkService {
	return {
		...network,
		listSubnetHosts: async () =>
			(await network.listSubnetHosts()).length > 0 ? ["127.0.0.1"] : [],
	};
}
