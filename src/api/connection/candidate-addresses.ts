import type { Instance, ServiceType } from "~/models/instances/instance";
import {
	isInternalHost,
	readAddress,
	type ServiceReference,
} from "~/models/instances/service-reference";
import { SERVICES } from "../registry";
import { suggestAddress } from "./suggested-address";

/** A connected service. `address` is the one of its two addresses that answers now. */
export type KnownService = { instance: Instance; address: string };

function removeDuplicates(addresses: (string | null | undefined | false)[]): string[] {
	return [...new Set(addresses.flatMap((address) => (address && readAddress(address)) || []))];
}

/** The usual addresses of `type` on the server of `known`, the most probable first. */
export function listUsualAddresses(
	{ instance, address }: KnownService,
	type: ServiceType,
): string[] {
	const { protocol, hostname } = new URL(address);
	return removeDuplicates([
		suggestAddress(address, instance.type, type),
		`http://${hostname}:${SERVICES[type].defaultPort}`,
		// An application can match its own fingerprint at any path, and would be found a second time.
		type !== instance.type && `${protocol}//${hostname}/${type}`,
	]);
}

/** The addresses at which this device may reach a service that `known` names, the most probable first. */
export function listReferenceAddresses(known: KnownService, reference: ServiceReference): string[] {
	const target = new URL(reference.address);
	const server = new URL(known.address);
	const isInternal = isInternalHost(target.hostname) && target.hostname !== server.hostname;
	const usualAddresses = listUsualAddresses(known, reference.type);
	const onServer = (port: string | number) =>
		`${target.protocol}//${server.hostname}:${port}${target.pathname}`;
	// Outside the LAN, the proxy of `known` can also serve a service that the settings name by its LAN address.
	if (!isInternal)
		return removeDuplicates([reference.address, reference.externalAddress, usualAddresses[0]]);

	const containerName =
		/^[^.:]+$/.test(target.hostname) && target.hostname !== "localhost" && target.hostname;
	const hasSubPath = usualAddresses[0] === `${server.origin}/${reference.type}`;
	return removeDuplicates([
		hasSubPath && target.pathname !== "/" && server.origin + target.pathname,
		hasSubPath && containerName && `${server.origin}/${containerName}`,
		onServer(target.port),
		reference.externalAddress,
		...usualAddresses,
		// A second container of one application is usually published on the next port.
		target.port && onServer(Number(target.port) + 1),
	]);
}

/** Whether `address` is on the server of `known`, so that the proxy credentials of `known` may be sent to it. */
export function isOnKnownServer(known: KnownService, type: ServiceType, address: string): boolean {
	const { hostname } = new URL(address);
	return listUsualAddresses(known, type).some((usual) => new URL(usual).hostname === hostname);
}

/** The `fallbackUrl` of the service at `address`, formed like that of `instance`. Null when `instance` has none. */
export function deriveFallbackUrl(
	instance: Instance,
	type: ServiceType,
	address: string,
): string | null {
	if (!instance.fallbackUrl || address.startsWith(new URL(instance.fallbackUrl).origin))
		return null;
	const [home, away, service] = [
		new URL(instance.baseUrl),
		new URL(instance.fallbackUrl),
		new URL(address),
	];
	// As with a VPN, the two addresses differ only in their host.
	if (home.port === away.port && home.pathname === away.pathname)
		return readAddress(`${away.protocol}//${away.hostname}:${service.port}${service.pathname}`);
	const hasSubPaths = away.pathname !== "/" && service.pathname !== "/";
	return hasSubPaths
		? away.origin + service.pathname
		: suggestAddress(instance.fallbackUrl, instance.type, type);
}

/** Whether `address` has the origin of `known`, whose untrusted certificate the user has accepted. */
export function hasAcceptedCertificate(known: KnownService, address: string): boolean {
	return known.instance.allowInsecure && new URL(address).origin === new URL(known.address).origin;
}
