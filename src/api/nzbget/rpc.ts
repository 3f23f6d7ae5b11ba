import { readMessage } from "../downloads/fields";
import { LoginGuard } from "../downloads/login-guard";
import { assertNoProxyChallenge } from "../downloads/proxy-challenge";
import { isObject, type JsonObject, readObjects } from "../http/decode";
import {
	type Connection,
	formatBasicAuth,
	HttpClient,
	type RequestOptions,
} from "../http/http-client";
import { assertSuccess, type HttpResponse, parseObject } from "../http/response";
import { ServiceError, toFailure } from "../http/service-error";

const RPC_PATH = "/jsonrpc";
/** The error code for an account that may only add downloads. */
const ACCESS_DENIED_CODE = 401;

type CallOptions = Pick<RequestOptions, "signal" | "timeoutMs">;

/** With `FormAuth=yes` NZBGet sends no challenge, and only its `Server` header names it. */
function isOwnRejection({ status, getHeader }: HttpResponse): boolean {
	const sender = getHeader("www-authenticate") ?? getHeader("server") ?? "";
	return status === 401 && /nzbget/i.test(sender);
}

export class NzbgetRpc {
	private readonly http: HttpClient;
	private readonly loginGuard = new LoginGuard();

	constructor(private readonly connection: Connection) {
		// Empty credentials are sent too, or a browser's cookie would make them appear valid.
		const headerName = connection.secrets.basicAuth ? "X-Authorization" : "Authorization";
		this.http = new HttpClient(connection, {
			headers: { [headerName]: formatBasicAuth(connection.secrets) },
		});
	}

	async call(method: string, params: unknown[] = [], options?: CallOptions): Promise<unknown> {
		this.loginGuard.assertNotRejected();
		const response = await this.sendCall(method, params, options).catch(async (error) => {
			const isRejected = await this.isHiddenRejection(error, options?.signal);
			if (isRejected) this.loginGuard.rejectLogin();
			throw error;
		});
		assertNoProxyChallenge(response, "NZBGet");
		if (isOwnRejection(response)) this.loginGuard.rejectLogin(response.status);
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

	private sendCall(
		method: string,
		params: unknown[],
		options?: CallOptions,
	): Promise<HttpResponse> {
		// NZBGet scans the text, and reads anything after "params" as further parameters.
		return this.http.send(RPC_PATH, {
			...options,
			method: "POST",
			json: { id: 1, method, params },
		});
	}

	/**
	 * NZBGet's 401 has no CORS headers, so a browser reports it as a network error. OPTIONS has them and
	 * needs no login. A read that fails after it tells a rejection from one lost connection.
	 */
	private async isHiddenRejection(error: unknown, signal?: AbortSignal): Promise<boolean> {
		const { transport, baseUrl } = this.connection;
		const isCrossOrigin = transport.isBrowser && new URL(baseUrl).origin !== transport.pageOrigin;
		if (!isCrossOrigin || toFailure(error).kind !== "network_error") return false;
		const { status } = await this.http.send(RPC_PATH, { method: "OPTIONS", signal });
		if (status >= 300) return false;
		return this.sendCall("version", [], { signal }).then(
			() => false,
			(readError) => toFailure(readError).kind === "network_error",
		);
	}
}
