import { readMessage } from "../downloads/fields";
import { toHashes } from "../downloads/ids";
import { LoginGuard } from "../downloads/login-guard";
import { assertNoProxyChallenge, assertNoProxyRefusal } from "../downloads/proxy-challenge";
import { type JsonObject, readObject, readObjects, type Unverified } from "../http/decode";
import {
	type Connection,
	formatBasicAuth,
	HttpClient,
	type RequestOptions,
} from "../http/http-client";
import { assertSuccess, type HttpResponse, parseObject } from "../http/response";
import { ServiceError } from "../http/service-error";
import type { ResponseWire, TorrentListWire, TorrentWire } from "./wire-types";

const SESSION_HEADER = "X-Transmission-Session-Id";

/** The statuses for a path outside the RPC prefix. A browser reports the redirect as status 0. */
const WRONG_PATH_STATUSES = new Set([0, 301, 404, 405]);

type CallOptions = Pick<RequestOptions, "signal" | "timeoutMs">;

/**
 * The address can be entered with or without the server's RPC prefix, and a proxy's sub-path can be
 * named like that prefix. Returns the candidate paths, the most probable first.
 */
function listRpcPaths(baseUrl: string): string[] {
	if (baseUrl.endsWith("/rpc")) return [""];
	const paths = ["/transmission/rpc", "/rpc"];
	return baseUrl.endsWith("/transmission") ? paths.reverse() : paths;
}

/** Uses the original wire format, the only one that every version accepts. */
export class TransmissionRpc {
	/** Changes hourly and when the daemon restarts. */
	sessionId = "";
	private readonly http: HttpClient;
	private readonly loginGuard = new LoginGuard();
	private rpcPaths: string[];

	constructor(connection: Connection) {
		const { username, password } = connection.secrets;
		this.rpcPaths = listRpcPaths(connection.baseUrl);
		this.http = new HttpClient(connection, {
			headers:
				username || password ? { Authorization: formatBasicAuth({ username, password }) } : {},
		});
	}

	async call<Wire>(
		method: string,
		parameters: JsonObject,
		options?: CallOptions,
	): Promise<Unverified<Wire>> {
		this.loginGuard.assertNotRejected();
		const request: RequestOptions = {
			...options,
			method: "POST",
			json: { method, arguments: parameters },
		};
		let response = await this.sendToRpcPath(request);
		if (response.status === 409) {
			this.sessionId = response.getHeader(SESSION_HEADER) ?? "";
			response = await this.sendToRpcPath(request);
		}
		this.assertAuthorized(response);
		assertSuccess(response);

		const body = parseObject<ResponseWire>(response);
		if (typeof body.result !== "string") throw new ServiceError("invalid_response");
		if (body.result === "success") return readObject<Wire>(body.arguments);
		throw new ServiceError("request_rejected", {
			serverMessage: readMessage(body.result) ?? undefined,
		});
	}

	/** Returns the torrents in `ids` that the daemon has. */
	async getTorrents(
		ids: string[],
		fields: (keyof TorrentWire)[],
		signal?: AbortSignal,
	): Promise<Unverified<TorrentWire>[]> {
		const parameters = { ids: toHashes(ids), fields };
		const { torrents } = await this.call<TorrentListWire>("torrent-get", parameters, { signal });
		if (!Array.isArray(torrents)) throw new ServiceError("invalid_response");
		return readObjects<TorrentWire>(torrents);
	}

	private async sendToRpcPath(request: RequestOptions): Promise<HttpResponse> {
		const headers = this.sessionId ? { [SESSION_HEADER]: this.sessionId } : undefined;
		const [path = "", alternativePath] = this.rpcPaths;
		const response = await this.http.send(path, { ...request, headers });
		if (response.status === 409) this.rpcPaths = [path];
		if (!alternativePath || !WRONG_PATH_STATUSES.has(response.status)) return response;

		const alternative = await this.http.send(alternativePath, { ...request, headers });
		if (WRONG_PATH_STATUSES.has(alternative.status)) return response;
		if (alternative.status === 409) this.rpcPaths = [alternativePath];
		return alternative;
	}

	private assertAuthorized(response: HttpResponse): void {
		const { status: httpStatus, text } = response;
		assertNoProxyChallenge(response, "Transmission");
		// A browser hides the challenge of a cross-origin response, so Transmission's page identifies it too.
		const isOwnChallenge =
			response.getHeader("www-authenticate") !== null || text.includes("<h1>401: Unauthorized");
		if (httpStatus === 401 && isOwnChallenge) this.loginGuard.rejectLogin(httpStatus);
		if (httpStatus === 403 && text.includes("Too many unsuccessful"))
			this.loginGuard.rejectAddress(httpStatus);
		if (httpStatus === 421 || (httpStatus === 403 && /whitelist|403: Forbidden/.test(text))) {
			throw new ServiceError("host_not_allowed", { httpStatus });
		}
		assertNoProxyRefusal(response);
	}
}
