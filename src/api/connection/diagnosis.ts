import type { Failure, FailureKind } from "~/models/failure";
import { isLoopbackHost } from "~/models/instances/base-url";
import type { NetworkService } from "~/platform/network/types";
import { assertReachable, type ProbeOptions } from "./probe";
import { isLoginRedirect } from "./redirects";

type DiagnosisOptions = ProbeOptions & { network: NetworkService };

/** A browser reports mixed content, a CORS refusal and a closed port as the same error. */
async function explainBrowserError(address: string, options: ProbeOptions): Promise<FailureKind> {
	const { pageOrigin } = options.transport;
	const { origin, protocol, hostname } = new URL(address);
	if (origin === pageOrigin) return "network_error";
	if (pageOrigin?.startsWith("https:") && protocol === "http:" && !isLoopbackHost(hostname))
		return "mixed_content";
	return assertReachable(address, options).then(
		() => "cors_blocked",
		() => (protocol === "https:" ? "https_failed" : "network_error"),
	);
}

async function explainNativeError(address: string, network: NetworkService): Promise<FailureKind> {
	const { protocol, hostname, port } = new URL(address);
	const portNumber = Number(port || (protocol === "https:" ? 443 : 80));
	// A public `hostname` can resolve to a LAN address, so the system is asked about every host.
	const isDenied = await network.isLocalNetworkDenied(hostname, portNumber);
	return isDenied ? "local_network_denied" : "network_error";
}

/** Replaces the failure of a status request to `address` with its cause, where that can be determined. */
export async function diagnoseFailure(
	failure: Failure,
	address: string,
	options: DiagnosisOptions,
): Promise<Failure> {
	const { kind, httpStatus, serverMessage } = failure;
	if (kind === "network_error") {
		return {
			kind: options.transport.isBrowser
				? await explainBrowserError(address, options)
				: await explainNativeError(address, options.network),
		};
	}
	if (isLoginRedirect(failure.redirectUrl, address)) return { kind: "login_page", httpStatus };
	// Every supported version serves the status route, so a bare 404 or 405 comes from another application.
	const lacksStatusRoute = (httpStatus === 404 || httpStatus === 405) && !serverMessage;
	return lacksStatusRoute ? { kind: "wrong_application", httpStatus } : failure;
}
