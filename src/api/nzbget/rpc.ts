import { readMessage } from "../downloads/fields";
import { runForIds } from "../downloads/ids";
import { LoginGuard } from "../downloads/login-guard";
import { assertNoProxyChallenge } from "../downloads/proxy-challenge";
import { isObject, readObject, readObjects, type Unverified } from "../http/decode";
import {
	type Connection,
	formatBasicAuth,
	HttpClient,
	type RequestOptions,
} from "../http/http-client";
import { assertSuccess, type HttpResponse, parseObject } from "../http/response";
import { ServiceError, toFailure } from "../http/service-error";
import type { ErrorWire, GroupWire, HistoryEntryWire, ResponseWire } from "./wire-types";

export const JOB_ID_PATTERN = /^[1-9]\d*$/;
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
		// The header is sent for empty credentials too. Without it NZBGet would accept a browser's cookie.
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

		const { result, error: errorValue } = parseObject<ResponseWire>(response);
		if (isObject(errorValue)) {
			const error = readObject<ErrorWire>(errorValue);
			const kind = error.code === ACCESS_DENIED_CODE ? "auth_failed" : "request_rejected";
			throw new ServiceError(kind, { serverMessage: readMessage(error.message) ?? undefined });
		}
		if (result === undefined) throw new ServiceError("invalid_response");
		return result;
	}

	async callForList<Wire>(
		method: string,
		params: unknown[],
		signal?: AbortSignal,
	): Promise<Unverified<Wire>[]> {
		const result = await this.call(method, params, { signal });
		if (!Array.isArray(result)) throw new ServiceError("invalid_response");
		return readObjects<Wire>(result);
	}

	listGroups(signal?: AbortSignal): Promise<Unverified<GroupWire>[]> {
		return this.callForList<GroupWire>("listgroups", [0], signal);
	}

	/** The whole history, newest first, including the entries of removed jobs. */
	listHistory(signal?: AbortSignal): Promise<Unverified<HistoryEntryWire>[]> {
		return this.callForList<HistoryEntryWire>("history", [false], signal);
	}

	/** Returns whether NZBGet found one of `ids` in the list that `command` applies to. */
	async editQueue(command: string, ids: string[], parameter = ""): Promise<boolean> {
		let isFound = false;
		await runForIds(ids, JOB_ID_PATTERN, async () => {
			isFound = (await this.call("editqueue", [command, parameter, ids.map(Number)])) === true;
		});
		return isFound;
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
	 * needs no login. When OPTIONS succeeds and a second read fails, the credentials were rejected.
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
