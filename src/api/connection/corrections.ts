import type { Failure } from "~/models/failure";
import { isPublicPlainHttp } from "~/models/instances/base-url";
import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import { SERVICES } from "../registry";
import { identifyService } from "./fingerprints";
import type { ProbeOptions } from "./probe";
import { followRedirects } from "./redirects";

/** A change of the form that is likely to make a failed Test pass. It holds only what differs. */
export type Correction = { type?: ServiceType; address?: string };

type IdentifiedService = Required<Correction>;

const MAX_PATH_DEPTH = 5;

/** Transmission sends its login challenge for every path, so its fingerprint matches on this page too. */
const TRANSMISSION_PAGE_PATTERN = /\/transmission\/web(\/.*)?$/;

/** Pages of the supported applications whose paths are unlikely to be a proxy's sub-path. */
const KNOWN_PAGE_PATTERN =
	/\/((settings|system|activity|wanted|add|config|discover)\/[^/]+|settings|calendar|movie\/\d+)$/;

/** No correction starts sending credentials unencrypted over the internet. */
function isSafeChange(address: string, candidate: string): boolean {
	return isPublicPlainHttp(address) || !isPublicPlainHttp(candidate);
}

/** Nearest first, because a parent path can serve another instance of the same application. */
function listParentAddresses({ origin, pathname }: URL): string[] {
	const segments = pathname.split("/").filter(Boolean).slice(0, MAX_PATH_DEPTH);
	return segments.map((_, count) => [origin, ...segments.slice(0, count)].join("/")).reverse();
}

/** The addresses that `address` is commonly mistaken for. All are on the host that the user entered. */
function listAlternativeAddresses(address: string, type: ServiceType): string[] {
	const url = new URL(address);
	const otherScheme = url.protocol === "http:" ? "https:" : "http:";
	return [
		`${url.origin}/${type}`,
		address.replace(url.protocol, otherScheme),
		...(url.port ? [] : [`${url.protocol}//${url.hostname}:${SERVICES[type].defaultPort}`]),
	].filter((candidate) => candidate !== address && isSafeChange(address, candidate));
}

/** Probes all `addresses` concurrently, and returns the first in their order that serves one of `types`. */
async function findFirstService(
	addresses: string[],
	types: ServiceType[],
	options: ProbeOptions,
): Promise<IdentifiedService | null> {
	const probes = addresses.map((address) => ({
		address,
		identification: identifyService(address, types, options).catch(() => null),
	}));
	for (const { address, identification } of probes) {
		const type = await identification;
		if (type) return { type, address };
	}
	return null;
}

/** False for an address without a path, and for one that ends in a sub-path such as `/sonarr-4k`. */
export function canBePageAddress(address: string, type: ServiceType): boolean {
	const lastSegment = new URL(address).pathname.split("/").at(-1) ?? "";
	return lastSegment !== "" && !lastSegment.toLowerCase().includes(type);
}

/** The service that answers at `address`, or at the nearest parent path when `address` is one of its pages. */
function findServingService(
	address: string,
	type: ServiceType,
	options: ProbeOptions,
): Promise<IdentifiedService | null> {
	const firstAddress = address.replace(TRANSMISSION_PAGE_PATTERN, "");
	const parents = canBePageAddress(address, type) ? listParentAddresses(new URL(firstAddress)) : [];
	return findFirstService([firstAddress, ...parents], [type, ...SERVICE_TYPES], options);
}

/** Null when `found` is what the user entered. */
function toCorrection(entered: IdentifiedService, found: IdentifiedService): Correction | null {
	if (found.type === entered.type && found.address === entered.address) return null;
	return {
		...(found.type !== entered.type && { type: found.type }),
		...(found.address !== entered.address && { address: found.address }),
	};
}

/** For an address that no probe can identify, because it is behind a login or unreachable from here. */
export function removeKnownPagePath(address: string): Correction | null {
	const { origin, pathname } = new URL(address);
	if (!KNOWN_PAGE_PATTERN.test(pathname)) return null;
	return { address: origin + pathname.replace(KNOWN_PAGE_PATTERN, "") };
}

/** Searches without credentials for the base address of a pasted page. Null when `address` is a base. */
export async function findPageCorrection(
	address: string,
	type: ServiceType,
	options: ProbeOptions,
): Promise<Correction | null> {
	const service = await findServingService(address, type, options);
	return service ? toCorrection({ type, address }, service) : removeKnownPagePath(address);
}

/** Searches without credentials, so nothing secret reaches an address before the user accepts it. */
export async function findCorrection(
	address: string,
	type: ServiceType,
	failure: Failure,
	options: ProbeOptions,
): Promise<Correction | null> {
	if (failure.detectedType) return { type: failure.detectedType };
	const finalAddress = await followRedirects(address, options, ({ href }) =>
		isSafeChange(address, href),
	);
	if (finalAddress !== address) return { address: finalAddress };

	const service =
		(await findServingService(address, type, options)) ??
		(await findFirstService(listAlternativeAddresses(address, type), [type], options));
	return service ? toCorrection({ type, address }, service) : removeKnownPagePath(address);
}
