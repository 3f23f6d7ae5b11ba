import { isVersionAtLeast } from "~/models/instances/version";
import {
	isObject,
	type JsonObject,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	readStrings,
} from "../http/decode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import { type HttpResponse, tryParseJson } from "../http/response";

export const API_PREFIXES = {
	sonarr: "/api/v3",
	radarr: "/api/v3",
	lidarr: "/api/v1",
	prowlarr: "/api/v1",
} as const;

export type ServarrType = keyof typeof API_PREFIXES;

/** Reads a validation array, a binding error or a `message`. `description` is a stack trace. */
export function readServarrErrorMessage(response: HttpResponse): string | undefined {
	const body = tryParseJson(response);
	const messages = isObject(body)
		? [body.message, body.errorMessage, ...Object.values(readObject(body.errors)).flat()]
		: readObjects(body).map((failure) => failure.errorMessage);
	return readOptionalString([...new Set(readStrings(messages))].join("\n")) ?? undefined;
}

/** The versioned API of one instance. Each `path` starts with "/" and follows the API prefix. */
export class ServarrApi {
	readonly instanceId: string;
	readonly prefix: string;
	readonly http: HttpClient;
	/** Empty until it is known. Each status check updates it. */
	version = "";

	constructor(
		connection: Connection,
		readonly type: ServarrType,
	) {
		this.instanceId = connection.instanceId;
		this.prefix = API_PREFIXES[type];
		this.http = new HttpClient(connection, {
			headers: { "X-Api-Key": connection.secrets.apiKey },
			readErrorMessage: readServarrErrorMessage,
		});
	}

	/** For writes, whose response body is optional. */
	async request(path: string, options: RequestOptions): Promise<void> {
		await this.http.request(this.prefix + path, options);
	}

	requestObject(path: string, options?: RequestOptions): Promise<JsonObject> {
		return this.http.requestObject(this.prefix + path, options);
	}

	requestObjects(path: string, options?: RequestOptions): Promise<JsonObject[]> {
		return this.http.requestObjects(this.prefix + path, options);
	}

	async hasMinimumVersion(minimum: string, signal?: AbortSignal): Promise<boolean> {
		this.version ||= readString((await this.requestObject("/system/status", { signal })).version);
		return isVersionAtLeast(this.version, minimum);
	}
}
