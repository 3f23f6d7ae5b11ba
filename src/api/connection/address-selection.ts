import { isLanHost } from "~/models/instances/base-url";
import type { Instance } from "~/models/instances/instance";
import type { Transport } from "~/platform/transport/types";
import { runWithDeadline } from "../http/deadline";
import { ServiceError } from "../http/service-error";
import { identifyService } from "./fingerprints";
import { assertReachable } from "./probe";

export type Endpoint = Pick<Instance, "type" | "baseUrl" | "fallbackUrl" | "allowInsecure">;

/** How long `baseUrl` is awaited although `fallbackUrl` has answered. */
const PRIMARY_PREFERENCE_MS = 1000;

/** On another network a LAN address can be a different device, unless a certificate proves the host. */
function needsFingerprint(address: string, allowInsecure: boolean): boolean {
	const { protocol, hostname } = new URL(address);
	return isLanHost(hostname) && (protocol === "http:" || allowInsecure);
}

/** Returns `address` when credentials may be sent to it, and rejects with the reason otherwise. */
export async function verifyAddress(
	address: string,
	{ type, allowInsecure }: Endpoint,
	transport: Transport,
	signal: AbortSignal,
): Promise<string> {
	const options = { transport, allowInsecure, signal };
	if (!needsFingerprint(address, allowInsecure)) await assertReachable(address, options);
	else if (!(await identifyService(address, [type], options)))
		throw new ServiceError("wrong_application");
	return address;
}

/**
 * Returns the address to which credentials may be sent now. An endpoint with two addresses is probed
 * without credentials; when neither qualifies, the promise rejects with the failure of `baseUrl`.
 */
export async function selectAddress(endpoint: Endpoint, transport: Transport): Promise<string> {
	const { baseUrl, fallbackUrl } = endpoint;
	if (!fallbackUrl) return baseUrl;
	return runWithDeadline(async (signal) => {
		const primary = verifyAddress(baseUrl, endpoint, transport, signal);
		const fallback = verifyAddress(fallbackUrl, endpoint, transport, signal);
		const preferredPrimary = runWithDeadline(() => primary, PRIMARY_PREFERENCE_MS);
		const firstAvailable = Promise.any([primary, fallback]).catch(() => null);
		return preferredPrimary.catch(async () => (await firstAvailable) ?? primary);
	});
}
