import type { FailureKind } from "~/models/failure";
import { readMessage } from "../downloads/fields";
import { assertNoProxyChallenge } from "../downloads/proxy-challenge";
import { type JsonObject, readString } from "../http/decode";
import type { RequestParameters } from "../http/encode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import { encodeMultipart } from "../http/multipart";
import { assertSuccess, type HttpResponse, parseObject } from "../http/response";
import { ServiceError } from "../http/service-error";
import { TIMEOUT_MS } from "../http/timeouts";

/** Depending on the version, these texts arrive with status 200 or 403, as plain text or as JSON. */
function findRejectionKind(text: string): FailureKind | null {
	if (/^(error: )?API Key (Incorrect|Required)/.test(text)) return "auth_failed";
	return /^(Access|External internet access) denied/.test(text) ? "host_not_allowed" : null;
}

function readBody(response: HttpResponse): JsonObject {
	const httpStatus = response.status;
	assertNoProxyChallenge(response);
	const rejectionKind = findRejectionKind(response.text);
	if (rejectionKind) throw new ServiceError(rejectionKind, { httpStatus });
	assertSuccess(response);

	const body = parseObject(response);
	if (body.status !== false) return body;
	throw new ServiceError(findRejectionKind(readString(body.error)) ?? "request_rejected", {
		serverMessage: readMessage(body.error) ?? undefined,
	});
}

/** Every call is a POST, which keeps the API key out of URLs and of proxies' access logs. */
export class SabnzbdApi {
	private readonly http: HttpClient;
	private readonly commonFields: Record<string, string>;

	constructor(connection: Connection) {
		this.http = new HttpClient(connection);
		this.commonFields = { output: "json", apikey: connection.secrets.apiKey };
	}

	call(mode: string, fields: RequestParameters = {}, signal?: AbortSignal): Promise<JsonObject> {
		return this.post({ form: { mode, ...fields, ...this.commonFields }, signal });
	}

	uploadNzb(
		file: { name: string; bytes: Uint8Array },
		category: string | null,
	): Promise<JsonObject> {
		const fields = { mode: "addfile", cat: category, ...this.commonFields };
		// SABnzbd selects its parser by the file extension.
		const name = /\.nzb$/i.test(file.name) ? file.name : `${file.name}.nzb`;
		const rawBody = encodeMultipart(fields, { fieldName: "name", name, bytes: file.bytes });
		return this.post({ rawBody, timeoutMs: TIMEOUT_MS.search });
	}

	private async post(options: RequestOptions): Promise<JsonObject> {
		return readBody(await this.http.send("/api", { ...options, method: "POST" }));
	}
}
