import { isLanHost } from "~/models/instances/base-url";
import type { Instance } from "~/models/instances/instance";
import type { Transport } from "~/platform/transport/types";
import { runWithDeadline } from "../http/deadline";
import { ServiceError } from "../http/service-error";
import { identifyService, isBehindLogin } from "./fingerprints";
import { assertReachable } from "./probe";
import { waitAtMost } from "./wait-at-most";

export type Endpoint = Pick<Instance, "type" | "baseUrl" | "fallbackUrl" | "allowInsecure">;

/** `baseUrl` is selected when it is verified within this time, even if `fallbackUrl` is faster. */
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
	if (!needsFingerprint(address, allowInsecure)) {
		await assertReachable(address, options);
		return address;
	}
	if (await identifyService(address, [type], options)) return address;
	if (await isBehindLogin(address, type, options))
		throw new ServiceError("login_page", { reason: "identity_hidden" });
	throw new ServiceError("wrong_application");
}

/**
 * Returns the address to which credentials may be sent now. An endpoint with two addresses is probed
 * without credentials; when neither qualifies, the promise rejects with the failure of `baseUrl`.
 */
export async function selectAddress(endpoint: Endpoint, transport: Transport): Promise<string> {
	const { baseUrl, fallbackUrl } = endpoint;
	if (!fallbackUrl) return baseUrl;
	return runWithDeadline(async (signal) => {
		const primaryProbe = verifyAddress(baseUrl, endpoint, transport, signal);
		const fallbackProbe = verifyAddress(fallbackUrl, endpoint, transport, signal);
		const firstVerified = Promise.any([primaryProbe, fallbackProbe]).catch(() => null);

		const isPrimaryPreferred = await waitAtMost(primaryProbe, PRIMARY_PREFERENCE_MS);
		if (isPrimaryPreferred) return baseUrl;
		const address = await firstVerified;
		// Without a verified address, `primaryProbe` has rejected with the failure to report.
		return address ?? primaryProbe;
	});
}
