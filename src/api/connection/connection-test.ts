import { type Failure, type FailureKind, isUnreachable } from "~/models/failure";
import type { InstanceSecrets } from "~/models/instances/instance";
import type { Transport } from "~/platform/transport/types";
import { runWithDeadline } from "../http/deadline";
import { TIMEOUT_MS } from "../http/timeouts";
import { SERVICES } from "../registry";
import { type Endpoint, selectAddress } from "./address-selection";
import {
	type Correction,
	canBePageAddress,
	findCorrection,
	findPageCorrection,
	removeKnownPagePath,
} from "./corrections";
import {
	type NetworkDependencies,
	requestStatus,
	requestStatusAt,
	type StatusResult,
} from "./status";

/** `enteredAddress` is the endpoint's `baseUrl` or `fallbackUrl`, to which `correction` applies. */
export type AddressCorrection = { enteredAddress: string; correction: Correction };

export type TestResult = StatusResult &
	Partial<AddressCorrection> & {
		durationMs: number;
		/** Why `fallbackUrl` failed, when `baseUrl` passed. */
		fallbackFailure?: Failure;
		/** Why `baseUrl` is not used although it answers, when `fallbackUrl` passed. */
		primaryFailure?: Failure;
	};

/** For the steps after the status request. With them, a Test still ends within 10 s. */
const FOLLOW_UP_TIMEOUT_MS = 3000;

/** The address and the type are not the cause of these failures, or cannot be probed. */
const UNCORRECTABLE_KINDS: ReadonlySet<FailureKind> = new Set([
	"timeout",
	"certificate_error",
	"certificate_changed",
	"local_network_denied",
	"address_banned",
	"wrong_key_type",
	"daemon_unreachable",
]);

async function searchCorrection(
	{ address, failure }: { address: string; failure: Failure },
	{ type, allowInsecure }: Endpoint,
	transport: Transport,
	timeoutMs: number,
): Promise<AddressCorrection | null> {
	const search = (signal: AbortSignal) =>
		findCorrection(address, type, failure, { transport, allowInsecure, signal });
	const correction = UNCORRECTABLE_KINDS.has(failure.kind)
		? removeKnownPagePath(address)
		: await runWithDeadline(search, timeoutMs).catch(() => removeKnownPagePath(address));
	return correction && { enteredAddress: address, correction };
}

/** Checks unsaved settings with a client of their own, and looks for a correction when they fail. */
export async function testConnection(
	dependencies: NetworkDependencies,
	endpoint: Endpoint,
	secrets: InstanceSecrets,
): Promise<TestResult> {
	const { transport } = dependencies;
	const { type, baseUrl, fallbackUrl, allowInsecure } = endpoint;
	const getClient = (address: string) =>
		SERVICES[type].createClient({
			instanceId: "",
			transport,
			baseUrl: address,
			allowInsecure,
			secrets,
		});
	const startTime = performance.now();
	const getElapsedMs = () => Math.round(performance.now() - startTime);
	const getTimeoutMs = () => Math.min(FOLLOW_UP_TIMEOUT_MS, TIMEOUT_MS.default - getElapsedMs());

	const status = await requestStatus(dependencies, endpoint, {
		selectAddress: () => selectAddress(endpoint, transport),
		getClient,
	});
	const result = { ...status, durationMs: getElapsedMs() };
	if ("failure" in result)
		return { ...result, ...(await searchCorrection(result, endpoint, transport, getTimeoutMs())) };
	if (!fallbackUrl) return result;

	// A mistake in the address that was not selected would otherwise show only on another network.
	const otherAddress = result.address === baseUrl ? fallbackUrl : baseUrl;
	const other = await requestStatusAt(
		otherAddress,
		dependencies,
		endpoint,
		getClient,
		getTimeoutMs(),
	);
	if (!("failure" in other)) return result;
	const found = await searchCorrection(other, endpoint, transport, getTimeoutMs());
	// The selected address has proved the type, so another type is a failure instead of a correction.
	const detectedType = found?.correction.type;
	if (found && !detectedType) return { ...result, ...found };
	const failure: Failure = detectedType
		? { kind: "wrong_application", detectedType }
		: other.failure;
	if (otherAddress === fallbackUrl) return { ...result, fallbackFailure: failure };
	return isUnreachable(failure) ? result : { ...result, primaryFailure: failure };
}

/** For Save without a Test: the correction of the first of `addresses` that is the address of a page. */
export async function findPastedPage(
	addresses: string[],
	{ type, allowInsecure }: Endpoint,
	transport: Transport,
): Promise<AddressCorrection | null> {
	const searches = addresses
		.filter((address) => canBePageAddress(address, type))
		.map(async (address) => {
			const correction = await runWithDeadline(
				(signal) => findPageCorrection(address, type, { transport, allowInsecure, signal }),
				FOLLOW_UP_TIMEOUT_MS,
			).catch(() => removeKnownPagePath(address));
			return correction && { enteredAddress: address, correction };
		});
	return (await Promise.all(searches)).find(Boolean) ?? null;
}
