import createClient, { type Client } from "openapi-fetch";
import type { HttpMethod, Transport } from "~/platform/transport/types";
import { readText } from "../http/response-body";
import { TIMEOUT_MS } from "../http/timeouts";
import { BackendError } from "./backend-error";
import type { components, paths } from "./schema";

export type BackendSchemas = components["schemas"];

type BackendApi = Client<paths>;

/** One openapi-fetch call, such as `(api) => api.GET("/account")`. */
export type BackendCall<Data> = (
	api: BackendApi,
) => Promise<{ data?: Data; error?: unknown; response: Response }>;

export type BackendConnection = {
	url: string | null;
	transport: Transport;
	/** Null sends no Authorization header. */
	token: string | null;
	signal?: AbortSignal;
};

/** Sends no cookie, follows no redirect and never accepts an untrusted certificate. */
async function sendRequest(
	request: Request,
	{ transport, signal }: BackendConnection,
): Promise<Response> {
	const signals = [request.signal, AbortSignal.timeout(TIMEOUT_MS.default)];
	const response = await transport.send({
		url: request.url,
		method: request.method as HttpMethod,
		headers: Object.fromEntries(request.headers),
		body: (await request.text()) || undefined,
		signal: AbortSignal.any(signal ? [...signals, signal] : signals),
		allowInsecure: false,
		browserCredentials: "omit",
	});
	return new Response((await readText(response)) || null, {
		status: response.status,
		headers: { "Retry-After": response.headers.get("Retry-After") ?? "" },
	});
}

/** A response without the API's error body comes from a proxy, so even its 401 is only an outage. */
function createResponseError(body: unknown, response: Response): BackendError {
	const code = (body as Partial<BackendSchemas["ErrorResponse"]> | undefined)?.code;
	if (typeof code !== "string") return new BackendError("unavailable");
	return new BackendError(code, Number(response.headers.get("Retry-After")) || null);
}

/** Returns the body of a 2xx response, and throws a `BackendError` for any other outcome. */
export async function requestBackend<Data>(
	connection: BackendConnection,
	call: BackendCall<Data>,
): Promise<Data> {
	const { url, token, signal } = connection;
	if (url === null) throw new BackendError("not_configured");
	const api = createClient<paths>({
		baseUrl: url,
		headers: token === null ? {} : { Authorization: `Bearer ${token}` },
		fetch: (request) => sendRequest(request, connection),
	});
	const result = await call(api).catch(() => null);
	if (signal?.aborted) throw new BackendError("cancelled");
	if (result === null) throw new BackendError("unavailable");
	if (!result.response.ok) throw createResponseError(result.error, result.response);
	return result.data as Data;
}
