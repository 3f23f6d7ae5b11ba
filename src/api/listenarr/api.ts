import { isVersionAtLeast } from "~/models/instances/version";
import {
	type JsonObject,
	readObject,
	readOptionalString,
	readString,
	type Unverified,
} from "../http/decode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import {
	type HttpResponse,
	isHtml,
	parseObject,
	parseObjects,
	tryParseJson,
} from "../http/response";
import { ServiceError } from "../http/service-error";
import type { ListenarrErrorWire } from "./wire-types";

export const API_PREFIX = "/api/v1";

function readErrorMessage(response: HttpResponse): string | undefined {
	const body = tryParseJson(response) ?? (isHtml(response) ? undefined : response.text);
	const { message, error, detail, title } = readObject<ListenarrErrorWire>(body);
	return readOptionalString(message ?? error ?? detail ?? title ?? body) ?? undefined;
}

/** The API of one instance. Each `path` starts with "/" and follows the API prefix. */
export class ListenarrApi {
	readonly instanceId: string;
	readonly http: HttpClient;

	constructor(connection: Connection) {
		this.instanceId = connection.instanceId;
		this.http = new HttpClient(connection, {
			headers: { "X-Api-Key": connection.secrets.apiKey },
			readErrorMessage,
		});
	}

	async request(path: string, options?: RequestOptions): Promise<HttpResponse> {
		try {
			return await this.http.request(API_PREFIX + path, options);
		} catch (error) {
			// With login off, a write with a wrong key fails the CSRF check that a valid key bypasses.
			const isWrongKey =
				error instanceof ServiceError &&
				error.failure.httpStatus === 400 &&
				error.failure.serverMessage?.includes("CSRF token");
			throw isWrongKey ? new ServiceError("auth_failed", { httpStatus: 400 }) : error;
		}
	}

	async requestObject<Wire = JsonObject>(
		path: string,
		options?: RequestOptions,
	): Promise<Unverified<Wire>> {
		return parseObject<Wire>(await this.request(path, options));
	}

	async requestObjects<Wire = JsonObject>(
		path: string,
		options?: RequestOptions,
	): Promise<Unverified<Wire>[]> {
		return parseObjects<Wire>(await this.request(path, options));
	}

	async readVersion(signal?: AbortSignal): Promise<string> {
		const info = await this.requestObject<{ version: string }>("/system/info", { signal });
		return readString(info.version);
	}

	/** Reads the version at each call, because the service can be upgraded while the app is open. */
	async hasCurrentMinimumVersion(minimum: string): Promise<boolean> {
		return isVersionAtLeast(await this.readVersion(), minimum);
	}

	/** With login off, every GET accepts any key. This POST has no side effect. */
	async verifyKey(signal?: AbortSignal): Promise<void> {
		const json = { metadata: { title: "Cuestack" } };
		await this.request("/library/preview-path", { method: "POST", json, signal });
	}
}
