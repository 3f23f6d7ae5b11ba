import { type Failure, getStatusForFailure } from "~/models/failure";
import { isPublicPlainHttp } from "~/models/instances/base-url";
import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import { SERVICES } from "../registry";
import { identifyService } from "./fingerprints";
import type { ProbeOptions } from "./probe";
import { followRedirects } from "./redirects";

/** A change of the form that is likely to make a failed Test pass. */
export type Correction = { type: ServiceType } | { address: string };

const MAX_PATH_DEPTH = 5;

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
function listCandidateAddresses(address: string, type: ServiceType): string[] {
	const url = new URL(address);
	const otherScheme = url.protocol === "http:" ? "https:" : "http:";
	return [
		...listParentAddresses(url),
		`${url.origin}/${type}`,
		address.replace(url.protocol, otherScheme),
		...(url.port ? [] : [`${url.protocol}//${url.hostname}:${SERVICES[type].defaultPort}`]),
	].filter((candidate) => candidate !== address && isSafeChange(address, candidate));
}

/** Searches without credentials, so nothing secret reaches an address before the user accepts it. */
export async function findCorrection(
	address: string,
	type: ServiceType,
	failure: Failure,
	options: ProbeOptions,
): Promise<Correction | null> {
	if (failure.detectedType) return { type: failure.detectedType };
	const identifyAddress = (candidate: string, types: readonly ServiceType[]) =>
		identifyService(candidate, types, options).catch(() => null);

	const finalAddress = await followRedirects(address, options, ({ href }) =>
		isSafeChange(address, href),
	);
	if (finalAddress !== address) return { address: finalAddress };

	const detectedType = await identifyAddress(address, [type, ...SERVICE_TYPES]);
	if (detectedType && detectedType !== type) return { type: detectedType };
	if (detectedType && getStatusForFailure(failure) === "auth_failed") return null;

	const candidates = listCandidateAddresses(address, type).map((candidate) => ({
		candidate,
		identification: identifyAddress(candidate, [type]),
	}));
	for (const { candidate, identification } of candidates) {
		if (await identification) return { address: candidate };
	}
	return null;
}
