import type { ItemRange, Page } from "~/models/paging";
import {
	readNumber,
	readObject,
	readObjects,
	readOptionalString,
	type Unverified,
} from "../http/decode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import { assertSuccess, type HttpResponse, tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";
import type { ErrorWire, PageInfoWire, PageWire } from "./wire-types";

const API_PATH = "/api/v1";

function readErrorMessage(response: HttpResponse): string | undefined {
	return readOptionalString(readObject<ErrorWire>(tryParseJson(response)).message) ?? undefined;
}

/** Seerr's wire conventions. Each `path` follows `/api/v1`. */
export class SeerrApi {
	readonly instanceId: string;
	private readonly http: HttpClient;

	constructor(connection: Connection) {
		this.instanceId = connection.instanceId;
		const headers = { "X-Api-Key": connection.secrets.apiKey };
		this.http = new HttpClient(connection, { headers, readErrorMessage });
	}

	requestObject<Wire>(path: string, options?: RequestOptions): Promise<Unverified<Wire>> {
		return this.http.requestObject<Wire>(`${API_PATH}${path}`, options);
	}

	requestObjects<Wire>(path: string, options?: RequestOptions): Promise<Unverified<Wire>[]> {
		return this.http.requestObjects<Wire>(`${API_PATH}${path}`, options);
	}

	async requestPage<Wire>(
		path: string,
		{ offset, limit }: ItemRange,
		options: RequestOptions,
	): Promise<Page<Unverified<Wire>> & { totalCount: number }> {
		const query = { ...options.query, take: limit, skip: offset };
		const body = await this.requestObject<PageWire<Wire>>(path, { ...options, query });
		if (!Array.isArray(body.results)) throw new ServiceError("invalid_response");
		const totalCount = readNumber(readObject<PageInfoWire>(body.pageInfo).results);
		return {
			items: readObjects<Wire>(body.results),
			hasMore: offset + limit < totalCount,
			totalCount,
		};
	}

	/**
	 * A 403 with a `message` refuses this write (CSRF protection, quota, permission, blocklist); the 403
	 * for a wrong key has none. A 202 means that nothing was saved.
	 */
	async sendWrite(path: string, options: RequestOptions): Promise<HttpResponse> {
		const response = await this.http.send(`${API_PATH}${path}`, options);
		const details = { httpStatus: response.status, serverMessage: readErrorMessage(response) };
		if (response.status === 202 || (response.status === 403 && details.serverMessage)) {
			const isCsrfError = /csrf/i.test(details.serverMessage ?? "");
			throw new ServiceError(isCsrfError ? "csrf_rejected" : "request_rejected", details);
		}
		assertSuccess(response, readErrorMessage);
		return response;
	}
}
