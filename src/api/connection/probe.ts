import { EMPTY_SECRETS } from "~/models/instances/instance";
import type { Transport } from "~/platform/transport/types";
import { HttpClient, type RequestOptions } from "../http/http-client";
import type { HttpResponse } from "../http/response";

export type ProbeOptions = { transport: Transport; allowInsecure: boolean; signal: AbortSignal };

/** Fingerprints are small, and an unknown device can answer with a video stream. */
const MAX_PROBE_BYTES = 2_000_000;

/** A GET without keys, custom headers or cookies, so it is safe at an address of unknown identity. */
export function sendProbe(
	baseUrl: string,
	path: string,
	{ transport, allowInsecure, signal }: ProbeOptions,
	options?: Pick<RequestOptions, "isOpaque" | "timeoutMs">,
): Promise<HttpResponse> {
	const connection = { instanceId: "", transport, baseUrl, allowInsecure, secrets: EMPTY_SECRETS };
	return new HttpClient(connection).send(path, {
		...options,
		signal,
		browserCredentials: "omit",
		maxResponseBytes: MAX_PROBE_BYTES,
	});
}

/** Resolves for any HTTP response, even one that CORS hides, and rejects with the reason for none. */
export async function assertReachable(
	baseUrl: string,
	options: ProbeOptions,
	timeoutMs?: number,
): Promise<void> {
	await sendProbe(baseUrl, "/", options, { isOpaque: true, timeoutMs });
}
