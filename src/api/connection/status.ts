import type { Failure } from "~/models/failure";
import type { NetworkService } from "~/platform/network/types";
import type { Transport } from "~/platform/transport/types";
import type { ServiceClient } from "../capabilities/service-client";
import { runWithDeadline } from "../http/deadline";
import { toFailure } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";
import type { Endpoint } from "./address-selection";
import { diagnoseFailure } from "./diagnosis";

export type Device = { transport: Transport; network: NetworkService };

/** `address` is the one that was requested, or `baseUrl` when none could be selected. */
export type StatusResult = { address: string } & ({ version: string } | { failure: Failure });

type StatusSteps = {
	selectAddress(signal: AbortSignal): Promise<string>;
	getClient(address: string): ServiceClient | Promise<ServiceClient>;
};

/** The one procedure behind the status check and Test. It ends within `timeoutMs` and never rejects. */
export async function requestStatus(
	{ transport, network }: Device,
	{ baseUrl, allowInsecure }: Endpoint,
	steps: StatusSteps,
	timeoutMs: number = TIMEOUT_MS.default,
): Promise<StatusResult> {
	const deadline = Date.now() + timeoutMs;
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
			Math.max(0, deadline - Date.now()),
		);
		return { address, failure: await diagnosis.catch(() => failure) };
	}
}
