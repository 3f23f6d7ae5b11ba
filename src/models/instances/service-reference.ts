import { isLoopbackHost, parseBaseUrl } from "./base-url";
import type { InstanceSecrets, ServiceType } from "./instance";

export type Credentials = Pick<InstanceSecrets, "apiKey" | "username" | "password">;

/** Another service, as a connected service's settings name it. It holds secrets: never store or log it. */
export type ServiceReference = {
	type: ServiceType;
	name: string | null;
	/** As the connected service reaches it, often through a container name or `localhost`. */
	address: string;
	/** The address that the user has entered for links, where the settings have one. */
	externalAddress?: string | null;
	credentials: Partial<Credentials>;
};

type AddressParts = { host: string; port: number | null; usesTls: boolean; path: string };

/** Container names, Docker's bridge networks, and the names of Docker, Podman and Kubernetes networks. */
const INTERNAL_HOST_PATTERN =
	/^[^.:]+$|^0\.0\.0\.0$|^172\.(1[7-9]|2\d|3[01])\.\d+\.\d+$|\.(docker\.internal|containers\.internal|svc|cluster\.local)$/;

/** Whether `hostname` probably has a meaning only on the server itself. */
export function isInternalHost(hostname: string): boolean {
	return isLoopbackHost(hostname) || INTERNAL_HOST_PATTERN.test(hostname);
}

/** Returns the normalized form of `text`, or null when it is no address. */
export function readAddress(text: string): string | null {
	const parsed = parseBaseUrl(text);
	return parsed.ok ? parsed.baseUrl : null;
}

/** Returns null when the parts, which settings hold as separate fields, form no address. */
export function joinAddress({ host, port, usesTls, path }: AddressParts): string | null {
	if (host.trim() === "") return null;
	const hostname = host.includes(":") && !host.startsWith("[") ? `[${host}]` : host.trim();
	return readAddress(
		`${usesTls ? "https" : "http"}://${hostname}${port ? `:${port}` : ""}/${path}`,
	);
}
