import type { HttpResponse } from "../http/response";
import { ServiceError } from "../http/service-error";

/** Throws for a Basic challenge that is not the application's own, which names `ownRealm`. */
export function assertNoProxyChallenge(response: HttpResponse, ownRealm?: string): void {
	const challenge = response.getHeader("www-authenticate");
	if (response.status !== 401 || challenge === null) return;
	if (ownRealm && challenge.includes(ownRealm)) return;
	throw new ServiceError("proxy_auth_required", { httpStatus: response.status });
}

/** Throws for any 401 or 403. Call it after the application's own forms of rejection are handled. */
export function assertNoProxyRefusal({ status: httpStatus }: HttpResponse): void {
	if (httpStatus === 401 || httpStatus === 403)
		throw new ServiceError("proxy_auth_required", { httpStatus });
}
