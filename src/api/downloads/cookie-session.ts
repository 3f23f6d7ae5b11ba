import type { HttpClient, RequestOptions } from "../http/http-client";
import type { HttpResponse } from "../http/response";

/** Matches the name and value of each cookie in comma-joined `Set-Cookie` headers. */
const COOKIE_PATTERN = /(?:^|,)\s*([^=;,\s]+)=([^;,]*)/g;

type CookieSessionOptions = {
	isBrowser: boolean;
	isExpired(response: HttpResponse): boolean;
	logIn(): Promise<void>;
};

/** The login session of one instance. A browser stores the cookies; on native this object does. */
export class CookieSession {
	private readonly cookies = new Map<string, string>();
	private runningLogin: Promise<void> | null = null;
	private loginCount = 0;

	constructor(
		private readonly http: HttpClient,
		private readonly options: CookieSessionOptions,
	) {}

	/** Repeats the request once after a login. That is safe for a write: with an expired session it was not executed. */
	async send(path: string, options: RequestOptions): Promise<HttpResponse> {
		const loginCountAtStart = this.loginCount;
		const response = await this.sendOnce(path, options);
		if (!this.options.isExpired(response)) return response;
		if (this.loginCount === loginCountAtStart) await this.renew();
		return this.sendOnce(path, options);
	}

	/** Concurrent callers share one login. */
	renew(): Promise<void> {
		this.runningLogin ??= this.options
			.logIn()
			.then(() => {
				this.loginCount += 1;
			})
			.finally(() => {
				this.runningLogin = null;
			});
		return this.runningLogin;
	}

	async sendOnce(path: string, options: RequestOptions): Promise<HttpResponse> {
		if (this.options.isBrowser) return this.http.send(path, options);
		const cookie = [...this.cookies].map(([name, value]) => `${name}=${value}`).join("; ");
		const response = await this.http.send(path, {
			...options,
			headers: { ...options.headers, ...(cookie && { Cookie: cookie }) },
		});
		const setCookie = response.getHeader("set-cookie") ?? "";
		for (const [, name = "", value = ""] of setCookie.matchAll(COOKIE_PATTERN)) {
			this.cookies.set(name, value);
		}
		return response;
	}
}
