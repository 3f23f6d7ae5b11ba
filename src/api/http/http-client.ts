import { encode as encodeBase64 } from "js-base64";
import type { BasicAuth, InstanceSecrets } from "~/models/instances/instance";
import type {
	HttpMethod,
	Transport,
	TransportRequest,
	TransportResponse,
} from "~/platform/transport/types";
import { runWithDeadline } from "./deadline";
import type { JsonObject, Unverified } from "./decode";
import { encodeParameters, type RequestParameters } from "./encode";
import { mergeHeaders } from "./headers";
import { mapLibraryResponse } from "./library-response";
import {
	assertSuccess,
	type ErrorMessageReader,
	type HttpResponse,
	isHtml,
	parseObject,
	parseObjects,
} from "./response";
import { readBytes, readText } from "./response-body";
import { ServiceError } from "./service-error";
import { TIMEOUT_MS } from "./timeouts";
import { mapTransportError } from "./transport-failure";

/** Everything that a client needs to reach one instance. */
export type Connection = {
	instanceId: string;
	transport: Transport;
	baseUrl: string;
	allowInsecure: boolean;
	secrets: InstanceSecrets;
};

export type RequestOptions = {
	method?: HttpMethod;
	query?: RequestParameters;
	headers?: Record<string, string>;
	json?: unknown;
	form?: RequestParameters;
	rawBody?: { contentType: string; bytes: Uint8Array<ArrayBuffer> };
	timeoutMs?: number;
	signal?: AbortSignal;
	browserCredentials?: RequestCredentials;
	isOpaque?: boolean;
	maxResponseBytes?: number;
};

export type SocketTarget = { url: string; headers: Record<string, string> };

type HttpClientOptions = {
	/** Sent with every request, such as the API key. */
	headers?: Record<string, string>;
	readErrorMessage?: ErrorMessageReader;
};

const MAX_IMAGE_BYTES = 20_000_000;

export function formatBasicAuth({ username, password }: BasicAuth): string {
	return `Basic ${encodeBase64(`${username}:${password}`)}`;
}

function encodeBody({ json, form, rawBody }: RequestOptions): {
	contentType?: string;
	body?: TransportRequest["body"];
} {
	if (json !== undefined) return { contentType: "application/json", body: JSON.stringify(json) };
	if (form)
		return { contentType: "application/x-www-form-urlencoded", body: encodeParameters(form) };
	return { contentType: rawBody?.contentType, body: rawBody?.bytes };
}

async function readWholeResponse(
	response: TransportResponse,
	maxBytes?: number,
): Promise<HttpResponse> {
	return {
		status: response.status,
		getHeader: (name) => response.headers.get(name),
		text: await readText(response, maxBytes),
	};
}

/**
 * The request pipeline of one instance. Each `path` starts with "/" and follows the base URL.
 * No redirect is followed, so credentials reach only the instance's own origin. Nothing is retried.
 */
export class HttpClient {
	readonly hasProxyCredentials: boolean;
	private readonly headers: Record<string, string>;
	private readonly browserCredentials: RequestCredentials;

	constructor(
		private readonly connection: Connection,
		private readonly options: HttpClientOptions = {},
	) {
		const { basicAuth, headers } = connection.secrets;
		this.hasProxyCredentials = basicAuth !== null || headers.length > 0;
		this.headers = mergeHeaders(
			basicAuth ? { Authorization: formatBasicAuth(basicAuth) } : undefined,
			Object.fromEntries(headers.map(({ name, value }) => [name, value])),
			options.headers,
		);
		// `browserCredentials` must be "omit" for a Basic login. Otherwise a browser answers a 401 with
		// its own login prompt, and the request stays pending.
		const sendsBasicLogin = Object.values(this.headers).some((value) => value.startsWith("Basic "));
		this.browserCredentials = sendsBasicLogin ? "omit" : "same-origin";
	}

	/** Returns the response whatever its status. */
	send(path: string, options: RequestOptions = {}): Promise<HttpResponse> {
		return this.sendAndRead(path, options, (response) =>
			readWholeResponse(response, options.maxResponseBytes),
		);
	}

	/** Returns a 2xx response that is not a web page, and throws for any other. */
	async request(path: string, options: RequestOptions = {}): Promise<HttpResponse> {
		const response = await this.send(path, options);
		assertSuccess(response, this.options.readErrorMessage);
		if (isHtml(response)) throw new ServiceError("login_page", { httpStatus: response.status });
		return response;
	}

	async requestObject<Wire = JsonObject>(
		path: string,
		options?: RequestOptions,
	): Promise<Unverified<Wire>> {
		return parseObject(await this.request(path, options));
	}

	async requestObjects<Wire = JsonObject>(
		path: string,
		options?: RequestOptions,
	): Promise<Unverified<Wire>[]> {
		return parseObjects(await this.request(path, options));
	}

	/** For the list of all titles, which can be larger than the device's memory. */
	requestLibrary<Item>(
		path: string,
		mapRecord: (raw: JsonObject) => Item,
		signal?: AbortSignal,
	): Promise<Item[]> {
		const options = { signal, timeoutMs: TIMEOUT_MS.library, isLarge: true };
		return this.sendAndRead(path, options, async (response) => {
			if (response.status !== 200)
				assertSuccess(await readWholeResponse(response), this.options.readErrorMessage);
			return mapLibraryResponse(response, mapRecord);
		});
	}

	/** The address and headers with which an image view can load `path` itself. */
	getImageSource(path: string): { uri: string; headers: Record<string, string> } {
		return { uri: this.connection.baseUrl + path, headers: this.headers };
	}

	/**
	 * How to open a WebSocket to `path`, or null where that is impossible: a socket cannot use a pinned
	 * certificate, and a browser's sends no header. A browser passes the API key in `keyParameter`.
	 */
	getSocketTarget(path: string, keyParameter: string): SocketTarget | null {
		const { transport, baseUrl, allowInsecure, secrets } = this.connection;
		const url = baseUrl.replace(/^http/, "ws") + path;
		if (!transport.isBrowser)
			return allowInsecure && baseUrl.startsWith("https:") ? null : { url, headers: this.headers };
		if (this.hasProxyCredentials) return null;
		return { url: `${url}?${encodeParameters({ [keyParameter]: secrets.apiKey })}`, headers: {} };
	}

	downloadImage(
		path: string,
		signal?: AbortSignal,
	): Promise<{ bytes: ArrayBuffer; contentType: string }> {
		return this.sendAndRead(path, { signal, isBinary: true }, async (response) => {
			assertSuccess({
				status: response.status,
				getHeader: (name) => response.headers.get(name),
				text: "",
			});
			return {
				bytes: await readBytes(response, MAX_IMAGE_BYTES),
				contentType: response.headers.get("content-type") ?? "",
			};
		});
	}

	/** The timeout covers `readResponse` too, so a body that stops arriving also fails. */
	private async sendAndRead<Result>(
		path: string,
		options: RequestOptions & Pick<TransportRequest, "isBinary" | "isLarge">,
		readResponse: (response: TransportResponse) => Promise<Result>,
	): Promise<Result> {
		const { transport, baseUrl, allowInsecure } = this.connection;
		const query = encodeParameters(options.query ?? {});
		const { contentType, body } = encodeBody(options);
		const sendRequest = async (signal: AbortSignal) => {
			const response = await transport.send({
				url: baseUrl + path + (query && `?${query}`),
				method: options.method ?? "GET",
				headers: mergeHeaders(
					this.headers,
					contentType ? { "Content-Type": contentType } : undefined,
					options.headers,
				),
				body,
				signal,
				allowInsecure,
				browserCredentials: options.browserCredentials ?? this.browserCredentials,
				isOpaque: options.isOpaque,
				isBinary: options.isBinary,
				isLarge: options.isLarge,
			});
			return readResponse(response);
		};
		try {
			return await runWithDeadline(sendRequest, options.timeoutMs, options.signal);
		} catch (error) {
			throw error instanceof ServiceError ? error : mapTransportError(error);
		}
	}
}
