import { readObject, readObjects, readOptionalString, type Unverified } from "../http/decode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import { type HttpResponse, parseObject, parseObjects, tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";
import type { ErrorWire, RowsWire } from "./wire-types";

/** Most errors are a bare JSON string. The host check answers in plain text. */
function readErrorMessage(response: HttpResponse): string | undefined {
	if (response.getHeader("content-type")?.startsWith("text/plain"))
		return response.text.slice(0, 200);
	const body = tryParseJson(response);
	return (
		readOptionalString(body) ?? readOptionalString(readObject<ErrorWire>(body).message) ?? undefined
	);
}

/** Bazarr's wire conventions. Each `path` follows `/api`. */
export class BazarrApi {
	private readonly http: HttpClient;

	constructor(connection: Connection) {
		const headers = { "X-API-KEY": connection.secrets.apiKey };
		this.http = new HttpClient(connection, { headers, readErrorMessage });
	}

	async request(path: string, options?: RequestOptions): Promise<HttpResponse> {
		try {
			return await this.http.request(`/api${path}`, options);
		} catch (error) {
			if (
				error instanceof ServiceError &&
				error.failure.serverMessage?.includes("host not allowed")
			)
				throw new ServiceError("host_not_allowed", { httpStatus: error.failure.httpStatus });
			throw error;
		}
	}

	async requestObject<Wire>(path: string, options?: RequestOptions): Promise<Unverified<Wire>> {
		return parseObject<Wire>(await this.request(path, options));
	}

	async requestObjects<Wire>(path: string, options?: RequestOptions): Promise<Unverified<Wire>[]> {
		return parseObjects<Wire>(await this.request(path, options));
	}

	async requestRows<Wire>(
		path: string,
		options?: RequestOptions,
	): Promise<{ rows: Unverified<Wire>[]; total: unknown }> {
		const { data, total } = await this.requestObject<RowsWire<Wire>>(path, options);
		if (!Array.isArray(data)) throw new ServiceError("invalid_response");
		return { rows: readObjects<Wire>(data), total };
	}
}
