import { readMessage } from "../downloads/fields";
import { LoginGate } from "../downloads/login-gate";
import { assertNoProxyChallenge } from "../downloads/proxy-challenge";
import { isObject, type JsonObject, readObjects } from "../http/decode";
import {
	type Connection,
	formatBasicAuth,
	HttpClient,
	type RequestOptions,
} from "../http/http-client";
import { assertSuccess, parseObject } from "../http/response";
import { ServiceError, toFailure } from "../http/service-error";

/** The error code for an account that may only add downloads. */
const ACCESS_DENIED_CODE = 401;

type CallOptions = Pick<RequestOptions, "signal" | "timeoutMs">;

export class NzbgetRpc {
	private readonly http: HttpClient;
	private readonly gate = new LoginGate();

	constructor(private readonly connection: Connection) {
		// Empty credentials are sent too, or a browser's cookie would make them appear valid.
		const headerName = connection.secrets.basicAuth ? "X-Authorization" : "Authorization";
		this.http = new HttpClient(connection, {
			headers: { [headerName]: formatBasicAuth(connection.secrets) },
		});
	}

	async call(method: string, params: unknown[] = [], options?: CallOptions): Promise<unknown> {
		this.gate.assertOpen();
		// NZBGet scans the text, and reads anything after "params" as further parameters.
		const json = { id: 1, method, params };
		const response = await this.http
			.send("/jsonrpc", { ...options, method: "POST", json })
			.catch((error) => this.explainFailure(error, options?.signal));
		assertNoProxyChallenge(response, "NZBGet");
		if (response.status === 401)
			this.gate.close(new ServiceError("auth_failed", { httpStatus: 401 }));
		assertSuccess(response);

		const { result, error } = parseObject(response);
		if (isObject(error)) {
			const kind = error.code === ACCESS_DENIED_CODE ? "auth_failed" : "request_rejected";
			throw new ServiceError(kind, { serverMessage: readMessage(error.message) ?? undefined });
		}
		if (result === undefined) throw new ServiceError("invalid_response");
		return result;
	}

	async callForList(
		method: string,
		params: unknown[],
		signal?: AbortSignal,
	): Promise<JsonObject[]> {
		const result = await this.call(method, params, { signal });
		if (!Array.isArray(result)) throw new ServiceError("invalid_response");
		return readObjects(result);
	}

	/** NZBGet's 401 has no CORS headers, so a browser hides it. OPTIONS has them and needs no login. */
	private async explainFailure(error: unknown, signal?: AbortSignal): Promise<never> {
		const { transport, baseUrl } = this.connection;
		const isCrossOrigin = transport.isBrowser && new URL(baseUrl).origin !== transport.pageOrigin;
		if (!isCrossOrigin || toFailure(error).kind !== "network_error") throw error;
		const response = await this.http.send("/jsonrpc", { method: "OPTIONS", signal });
		throw response.status < 300 ? new ServiceError("auth_failed") : error;
	}
}
