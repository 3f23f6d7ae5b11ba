import pLimit from "p-limit";
import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import { ServiceError, toFailure } from "../http/service-error";
import { SERVICES } from "../registry";
import { identifyService } from "./fingerprints";
import { assertReachable } from "./probe";
import { followRedirects } from "./redirects";
import type { NetworkDependencies } from "./status";

export type FoundService = { type: ServiceType; address: string };

export type ScanRequest = {
	hosts: string[];
	/** Its default port is probed first. */
	preferredType: ServiceType;
	signal: AbortSignal;
	onFound(service: FoundService): void;
	/** Called when the whole percentage changes. */
	onProgress(percent: number): void;
};

/** Android's HTTP client queues requests above 64, and a queued probe would time out unsent. */
export const MAX_CONCURRENT_PROBES = 40;
/** On a subnet, each unused address holds up the probes queued behind it for the whole timeout. */
const CONNECT_TIMEOUT_MS = { queuedProbes: 1200, concurrentProbes: 5000 };

function listTypesOnPort(port: number): ServiceType[] {
	return SERVICE_TYPES.filter((type) => SERVICES[type].defaultPort === port);
}

/**
 * Probes the default ports of `hosts` without credentials, and resolves when all are probed or `signal`
 * aborts. Rejects with `local_network_denied` when the system blocks the scan.
 */
export async function scanHosts(
	{ transport, network }: NetworkDependencies,
	{ hosts, preferredType, signal, onFound, onProgress }: ScanRequest,
): Promise<void> {
	const firstPort = SERVICES[preferredType].defaultPort;
	const allPorts = new Set(SERVICE_TYPES.map((type) => SERVICES[type].defaultPort));
	const otherPorts = [...allPorts].filter((port) => port !== firstPort);
	if (hosts[0] && (await network.isLocalNetworkDenied(hosts[0], firstPort)))
		throw new ServiceError("local_network_denied");

	const options = { transport, allowInsecure: false, signal };
	const limit = pLimit(MAX_CONCURRENT_PROBES);
	const probeCount = hosts.length * allPorts.size;
	const timeoutMs =
		CONNECT_TIMEOUT_MS[probeCount > MAX_CONCURRENT_PROBES ? "queuedProbes" : "concurrentProbes"];
	let probedCount = 0;
	const getPercent = () => Math.floor((100 * probedCount) / probeCount);

	/** Returns false when the port neither answers nor refuses, as on an unused address. */
	async function probePort(host: string, port: number): Promise<boolean> {
		if (signal.aborted) return false;
		try {
			await assertReachable(`http://${host}:${port}`, options, timeoutMs);
			const address = await followRedirects(
				`http://${host}:${port}`,
				options,
				({ hostname }) => hostname === host,
			);
			const type = await identifyService(address, listTypesOnPort(port), options);
			if (type && !signal.aborted) onFound({ type, address });
			return true;
		} catch (error) {
			return toFailure(error).kind !== "timeout";
		} finally {
			const previousPercent = getPercent();
			probedCount += 1;
			if (getPercent() !== previousPercent && !signal.aborted) onProgress(getPercent());
		}
	}

	const probeOtherPorts = (host: string) =>
		Promise.all(otherPorts.map((port) => limit(probePort, host, port)));

	// A host whose first port times out is usually unused, so its other ports are probed last. It can also
	// be a server whose firewall drops connections to closed ports.
	const timedOutHosts: string[] = [];
	await Promise.all(
		hosts.map(async (host) => {
			if (await limit(probePort, host, firstPort)) await probeOtherPorts(host);
			else timedOutHosts.push(host);
		}),
	);
	await Promise.all(timedOutHosts.map(probeOtherPorts));
}
