import type { Instance, ServiceType } from "./instance";

type ServiceDefaults = { type: ServiceType; defaultPort: number };

/**
 * Where `service` is likely to be on the server of `known`, whose address is `knownAddress`. Behind a
 * reverse proxy that is the service's own sub-path or subdomain, and otherwise its default port.
 */
export function deriveAddress(
	knownAddress: string,
	known: ServiceDefaults,
	service: ServiceDefaults,
): string {
	const { origin, protocol, hostname, port, pathname } = new URL(knownAddress);
	const [subdomain = "", ...domainLabels] = hostname.split(".");
	const isOwnPort = port === String(known.defaultPort);
	if (!isOwnPort && pathname !== "/") return `${origin}/${service.type}`;
	if (!isOwnPort && domainLabels.length > 0 && subdomain.includes(known.type))
		return origin.replace(`//${subdomain}`, `//${service.type}`);
	return `${protocol}//${hostname}:${service.defaultPort}`;
}

/** Equal for addresses that differ only in their scheme or letter case. */
export function toComparableAddress(address: string): string {
	const { hostname, port, pathname } = new URL(address);
	return `${hostname}:${port}${pathname.replace(/\/$/, "")}`.toLowerCase();
}

/** The instance that has `address` as one of its two addresses. */
export function findInstanceAt<Entry extends Pick<Instance, "baseUrl" | "fallbackUrl">>(
	instances: Entry[],
	address: string,
): Entry | undefined {
	const comparableAddress = toComparableAddress(address);
	return instances.find(({ baseUrl, fallbackUrl }) =>
		[baseUrl, fallbackUrl].some((own) => own && toComparableAddress(own) === comparableAddress),
	);
}
