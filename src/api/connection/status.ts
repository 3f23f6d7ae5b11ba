import { type Failure, getStatusForFailure } from "~/models/failure";
import type { NetworkService } from "~/platform/network/types";
import type { Transport } from "~/platform/transport/types";
import type { ServiceClient } from "../capabilities/service-client";
import { runWithDeadline } from "../http/deadline";
import { toFailure } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import { type Endpoint, verifyAddress } from "./address-selection";
import { diagnoseFailure } from "./diagnosis";
import { waitAtMost } from "./wait-at-most";

export type NetworkDependencies = { transport: Transport; network: NetworkService };

/** `address` is the one that was requested, or `baseUrl` when none could be selected. */
export type StatusResult = { address: string } & ({ version: string } | { failure: Failure });

type GetClient = (address: string) => ServiceClient | Promise<ServiceClient>;

type StatusSteps = { selectAddress(signal: AbortSignal): Promise<string>; getClient: GetClient };

/** When the status request to `baseUrl` is still pending after this time, `fallbackUrl` gets one too. */
const FALLBACK_DELAY_MS = 4000;

async function requestSelectedStatus(
	{ transport, network }: NetworkDependencies,
	{ baseUrl, allowInsecure }: Endpoint,
	steps: StatusSteps,
	timeoutMs: number,
): Promise<StatusResult> {
	const deadline = performance.now() + timeoutMs;
	let address = baseUrl;
	try {
		const { version } = await runWithDeadline(async (signal) => {
			address = await steps.selectAddress(signal);
			return (await steps.getClient(address)).getStatus(signal);
		}, timeoutMs);
		return { address, version };
	} catch (error) {
		const failure = toFailure(error);
		const diagnosis = runWithDeadline(
			(signal) => diagnoseFailure(failure, address, { transport, network, allowInsecure, signal }),
			Math.max(0, deadline - performance.now()),
		);
		return { address, failure: await diagnosis.catch(() => failure) };
	}
}

/** Verifies `address`, one of the endpoint's two, and requests the status there. It never rejects. */
export function requestStatusAt(
	address: string,
	dependencies: NetworkDependencies,
	endpoint: Endpoint,
	getClient: GetClient,
	timeoutMs: number,
): Promise<StatusResult> {
	const selectAddress = (signal: AbortSignal) =>
		verifyAddress(address, endpoint, dependencies.transport, signal);
	return requestSelectedStatus(
		dependencies,
		{ ...endpoint, baseUrl: address },
		{ selectAddress, getClient },
		timeoutMs,
	);
}

function isOffline(result: StatusResult): boolean {
	return "failure" in result && getStatusForFailure(result.failure) === "offline";
}

async function rejectFailedStatus(request: Promise<StatusResult>): Promise<StatusResult> {
	const result = await request;
	if ("failure" in result) throw result.failure;
	return result;
}

/**
 * The status check and Test both call this. It ends within `timeoutMs` and never rejects.
 * When `baseUrl` passes its probe but its API hangs or fails, the result is that of `fallbackUrl`.
 */
export async function requestStatus(
	dependencies: NetworkDependencies,
	endpoint: Endpoint,
	{ selectAddress, getClient }: StatusSteps,
	timeoutMs: number = TIMEOUT_MS.default,
): Promise<StatusResult> {
	const deadline = performance.now() + timeoutMs;
	let isPrimarySelected = false;
	const steps: StatusSteps = {
		getClient,
		async selectAddress(signal) {
			const address = await selectAddress(signal);
			isPrimarySelected = address === endpoint.baseUrl;
			return address;
		},
	};
	const firstRequest = requestSelectedStatus(dependencies, endpoint, steps, timeoutMs);
	if (!endpoint.fallbackUrl) return firstRequest;

	const earlyResult = await waitAtMost(firstRequest, FALLBACK_DELAY_MS);
	if (!isPrimarySelected || (earlyResult && !isOffline(earlyResult))) return firstRequest;
	const fallbackRequest = requestStatusAt(
		endpoint.fallbackUrl,
		dependencies,
		endpoint,
		getClient,
		Math.max(0, deadline - performance.now()),
	);
	const firstSuccess = Promise.any([firstRequest, fallbackRequest].map(rejectFailedStatus));
	return firstSuccess.catch(() => firstRequest);
}
