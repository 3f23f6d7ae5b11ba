import { isObject, type JsonObject, type Unverified } from "./decode";
import { ServiceError } from "./service-error";

export type HttpResponse = {
	status: number;
	getHeader(name: string): string | null;
	text: string;
};

/** Extracts the service's explanation from an error response. */
export type ErrorMessageReader = (response: HttpResponse) => string | undefined;

export function isHtml(response: HttpResponse): boolean {
	return /^\s*<(!doctype|html|head|body)/i.test(response.text.slice(0, 200));
}

/**
 * Whether a proxy in front of the service refused the request. The client of a service that itself
 * answers with a Basic challenge must handle that response before calling `assertSuccess`.
 */
function isProxyRefusal(response: HttpResponse): boolean {
	if (response.status === 401) return /^basic/i.test(response.getHeader("www-authenticate") ?? "");
	return response.status === 407 || (response.status === 403 && isHtml(response));
}

/** Throws the `ServiceError` for the status of a non-2xx response. */
export function assertSuccess(response: HttpResponse, readErrorMessage?: ErrorMessageReader): void {
	const httpStatus = response.status;
	if (httpStatus >= 200 && httpStatus < 300) return;
	if (httpStatus < 400) {
		throw new ServiceError("redirected", {
			httpStatus,
			redirectUrl: response.getHeader("location") ?? undefined,
		});
	}
	const details = { httpStatus, serverMessage: readErrorMessage?.(response) };
	if (isProxyRefusal(response)) throw new ServiceError("proxy_auth_required", details);
	if (httpStatus === 401 || httpStatus === 403) throw new ServiceError("auth_failed", details);
	if (httpStatus === 404) throw new ServiceError("not_found", details);
	throw new ServiceError(httpStatus >= 500 ? "server_error" : "request_rejected", details);
}

/** Returns undefined when the body is not JSON. */
export function tryParseJson(response: Pick<HttpResponse, "text">): unknown {
	try {
		return JSON.parse(response.text);
	} catch {
		return undefined;
	}
}

export function parseJson(response: HttpResponse): unknown {
	const body = tryParseJson(response);
	if (body !== undefined) return body;
	throw new ServiceError(isHtml(response) ? "login_page" : "invalid_response", {
		httpStatus: response.status,
	});
}

export function parseObject<Wire = JsonObject>(response: HttpResponse): Unverified<Wire> {
	const body = parseJson(response);
	if (isObject(body)) return body;
	throw new ServiceError("invalid_response", { httpStatus: response.status });
}

/** A body that is not an array is an error, so that it never replaces a cached list with an empty one. */
export function parseObjects<Wire = JsonObject>(response: HttpResponse): Unverified<Wire>[] {
	const body = parseJson(response);
	if (Array.isArray(body)) return body.filter(isObject);
	throw new ServiceError("invalid_response", { httpStatus: response.status });
}
