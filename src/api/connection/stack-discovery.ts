import pLimit from "p-limit";
import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import { findInstanceAt, toComparableAddress } from "~/models/instances/related-address";
import type { Credentials, ServiceReference } from "~/models/instances/service-reference";
import { runWithDeadline } from "../http/deadline";
import { TIMEOUT_MS } from "../http/timeouts";
import {
	hasAcceptedCertificate,
	type KnownService,
	listReferenceAddresses,
	listUsualAddresses,
} from "./candidate-addresses";
import { identifyService, isBehindLogin } from "./fingerprints";
import type { ProbeOptions } from "./probe";
import { followRedirects } from "./redirects";
import { MAX_CONCURRENT_PROBES } from "./scan";

/** A service that the user can connect. Its credentials come from a settings response: never store or log it. */
export type StackCandidate = {
	/** Stays the same when the search is repeated. */
	id: string;
	type: ServiceType;
	name: string | null;
	address: string;
	/** False when no probe found the service. `address` is then a guess for the user to correct. */
	isFound: boolean;
	credentials: Partial<Credentials>;
	/** The connected service whose settings name it, or on whose server it was found. */
	source: KnownService;
};

export type DiscoveryRequest = {
	knownServices: KnownService[];
	references: { source: KnownService; reference: ServiceReference }[];
	/** Every saved instance, with the key by which a reference to it is recognized. */
	savedInstances: (Pick<KnownService["instance"], "type" | "baseUrl" | "fallbackUrl"> & {
		apiKey: string;
	})[];
	canProbe(address: string): boolean;
};

type DiscoveryOptions = Omit<ProbeOptions, "allowInsecure">;

type ProbeResult = { address: string; isIdentified: boolean };

type Prober = (type: ServiceType, addresses: string[]) => Promise<ProbeResult[]>;

const PROBE_TIMEOUT_MS = 5000;
/** A browser opens six HTTP/1.1 connections per origin, and a probe that waits for one uses up its timeout. */
const MAX_PROBES_PER_KNOWN_ORIGIN = 4;

/** Null when another application, or nothing, answers. A login that hides the fingerprint gives an unidentified result. */
async function probeAddress(
	type: ServiceType,
	candidate: string,
	options: ProbeOptions,
): Promise<ProbeResult | null> {
	const { hostname } = new URL(candidate);
	const address = await followRedirects(
		candidate,
		options,
		(target) => target.hostname === hostname,
	);
	if (await identifyService(address, [type], options)) return { address, isIdentified: true };
	return (await isBehindLogin(address, type, options)) ? { address, isIdentified: false } : null;
}

/** Returns a function that probes addresses without credentials, each once, and lists identified ones first. */
function createProber(
	{ knownServices, canProbe }: DiscoveryRequest,
	options: DiscoveryOptions,
): Prober {
	const limit = pLimit(MAX_CONCURRENT_PROBES);
	const limitsByKnownOrigin = new Map(
		knownServices.map(({ address }) => [
			new URL(address).origin,
			pLimit(MAX_PROBES_PER_KNOWN_ORIGIN),
		]),
	);
	const probes = new Map<string, Promise<ProbeResult | null>>();
	function probeOnce(type: ServiceType, address: string): Promise<ProbeResult | null> {
		const key = `${type} ${address}`;
		const allowInsecure = knownServices.some((known) => hasAcceptedCertificate(known, address));
		const sendProbes = (signal: AbortSignal) =>
			probeAddress(type, address, { ...options, allowInsecure, signal });
		const originLimit = limitsByKnownOrigin.get(new URL(address).origin);
		// The short timeout is for ports that drop packets, which the origin of a connected service does not.
		const timeoutMs = originLimit ? TIMEOUT_MS.default : PROBE_TIMEOUT_MS;
		const probe =
			probes.get(key) ??
			(originLimit ?? limit)(() =>
				options.signal.aborted ? null : runWithDeadline(sendProbes, timeoutMs),
			).catch(() => null);
		probes.set(key, probe);
		return probe;
	}
	return async (type, addresses) => {
		const results = await Promise.all(
			addresses.filter(canProbe).map((address) => probeOnce(type, address)),
		);
		return results
			.filter((result) => result !== null)
			.sort((first, second) => Number(second.isIdentified) - Number(first.isIdentified));
	};
}

/** Leaves one reference per service: the first with a key, or else the first. A saved instance gets none. */
function selectReferences({
	references,
	savedInstances,
}: DiscoveryRequest): DiscoveryRequest["references"] {
	const hasKey = ({ reference }: (typeof references)[number]) =>
		Boolean(reference.credentials.apiKey);
	const sortedReferences = [
		...references.filter(hasKey),
		...references.filter((entry) => !hasKey(entry)),
	];
	const isSameService = (first: ServiceReference, second: ServiceReference) =>
		first.type === second.type &&
		(first.address === second.address ||
			Boolean(first.credentials.apiKey && first.credentials.apiKey === second.credentials.apiKey));
	return sortedReferences
		.filter(
			(entry) =>
				entry === sortedReferences.find((other) => isSameService(other.reference, entry.reference)),
		)
		.filter(({ reference: { type, credentials } }) =>
			savedInstances.every(
				(saved) => saved.type !== type || !saved.apiKey || saved.apiKey !== credentials.apiKey,
			),
		);
}

/** Lists the services that are named by `references` or answer on a known server, and are not saved yet. */
export async function discoverStack(
	request: DiscoveryRequest,
	options: DiscoveryOptions,
): Promise<StackCandidate[]> {
	const { knownServices, savedInstances } = request;
	const probe = createProber(request, options);
	const namedServices = selectReferences(request).map(async ({ source, reference }) => {
		const addresses = listReferenceAddresses(source, reference);
		return { source, reference, addresses, results: await probe(reference.type, addresses) };
	});
	const usualServices = knownServices.flatMap((source) =>
		SERVICE_TYPES.map(async (type) => {
			const addresses = listUsualAddresses(source, type);
			return { source, type, addresses, results: await probe(type, addresses) };
		}),
	);

	const candidates: StackCandidate[] = [];
	const isTaken = (address: string) =>
		findInstanceAt(savedInstances, address) !== undefined ||
		candidates.some(
			(other) =>
				other.isFound && toComparableAddress(other.address) === toComparableAddress(address),
		);

	for (const { source, reference, addresses, results } of await Promise.all(namedServices)) {
		const { type, name, credentials } = reference;
		// A reference without an API key is skipped when an instance already has its most probable address.
		const mostProbableAddress = results[0]?.address ?? addresses[0] ?? reference.address;
		if (!credentials.apiKey && isTaken(mostProbableAddress)) continue;
		const result = results.find(({ address }) => !isTaken(address));
		// Without a key or an address to compare, a saved instance of the type is taken to be this service.
		if (!result && !credentials.apiKey && savedInstances.some((saved) => saved.type === type))
			continue;
		const address = result?.address ?? mostProbableAddress;
		const id = `${type} ${result?.address ?? reference.address}`;
		candidates.push({
			id,
			type,
			name,
			address,
			isFound: result !== undefined,
			credentials,
			source,
		});
	}

	for (const { source, type, addresses, results } of await Promise.all(usualServices)) {
		const [result] = results;
		if (!result?.isIdentified || isTaken(result.address)) continue;
		// One service can answer both on its port and behind a proxy.
		const hasType = [...savedInstances, ...candidates].some((other) => other.type === type);
		if (hasType && result.address !== addresses[0]) continue;
		const { address } = result;
		candidates.push({
			id: `${type} ${address}`,
			type,
			name: null,
			address,
			isFound: true,
			credentials: {},
			source,
		});
	}
	return candidates.sort(
		(first, second) => SERVICE_TYPES.indexOf(first.type) - SERVICE_TYPES.indexOf(second.type),
	);
}
