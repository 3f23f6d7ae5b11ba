import { type JsonObject, readObject, readObjects, readOptionalString } from "../http/decode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import { type HttpResponse, parseObject, tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";

/** Most errors are a bare JSON string. The host check answers in plain text. */
function readErrorMessage(response: HttpResponse): string | undefined {
	if (response.getHeader("content-type")?.startsWith("text/plain"))
		return response.text.slice(0, 200);
	const body = tryParseJson(response);
	return readOptionalString(body) ?? readOptionalString(readObject(body).message) ?? undefined;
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

	async requestObject(path: string, options?: RequestOptions): Promise<JsonObject> {
		return parseObject(await this.request(path, options));
	}

	async requestRows(
		path: string,
		options?: RequestOptions,
	): Promise<{ rows: JsonObject[]; total: unknown }> {
		const { data, total } = await this.requestObject(path, options);
		if (!Array.isArray(data)) throw new ServiceError("invalid_response");
		return { rows: readObjects(data), total };
	}
}
