import { isVersionAtLeast } from "~/models/instances/version";
import {
	type JsonObject,
	readObject,
	readObjects,
	readOptionalString,
	readString,
	readStrings,
	type Unverified,
} from "../http/decode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import { type HttpResponse, tryParseJson } from "../http/response";
import type { ErrorWire, SystemStatusWire } from "./wire/common";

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
	const errors = readObjects<ErrorWire>([body].flat());
	const messages = errors.flatMap(({ message, errorMessage, errors: bindingErrors }) => [
		message,
		errorMessage,
		...Object.values(readObject(bindingErrors)).flat(),
	]);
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

	requestObject<Wire = JsonObject>(
		path: string,
		options?: RequestOptions,
	): Promise<Unverified<Wire>> {
		return this.http.requestObject<Wire>(this.prefix + path, options);
	}

	requestObjects<Wire = JsonObject>(
		path: string,
		options?: RequestOptions,
	): Promise<Unverified<Wire>[]> {
		return this.http.requestObjects<Wire>(this.prefix + path, options);
	}

	/** Uses the version of the last status call. */
	async hasMinimumVersion(minimum: string, signal?: AbortSignal): Promise<boolean> {
		if (this.version === "") return this.hasCurrentMinimumVersion(minimum, signal);
		return isVersionAtLeast(this.version, minimum);
	}

	/** Reads the version again. Use it before a write, because the service can have been upgraded. */
	async hasCurrentMinimumVersion(minimum: string, signal?: AbortSignal): Promise<boolean> {
		const status = await this.requestObject<SystemStatusWire>("/system/status", { signal });
		this.version = readString(status.version);
		return isVersionAtLeast(this.version, minimum);
	}
}
