import { CookieSession } from "../downloads/cookie-session";
import { LoginGuard } from "../downloads/login-guard";
import { assertNoProxyChallenge } from "../downloads/proxy-challenge";
import type { RequestParameters } from "../http/encode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import { assertSuccess, type HttpResponse, isHtml } from "../http/response";
import { ServiceError } from "../http/service-error";

const API_PATH = "/api/v2/";

function readErrorMessage(response: HttpResponse): string | undefined {
	return isHtml(response) ? undefined : response.text.slice(0, 200) || undefined;
}

export function assertAccepted(response: HttpResponse): HttpResponse {
	assertSuccess(response, readErrorMessage);
	if (isHtml(response)) throw new ServiceError("login_page", { httpStatus: response.status });
	return response;
}

/** Up to 5.1 a wrong password gives 200 "Fails."; later versions give 401. */
function readLoginRejection({ status: httpStatus, text }: HttpResponse): ServiceError | null {
	if (httpStatus === 403 && text.includes("banned")) {
		return new ServiceError("address_banned", { httpStatus });
	}
	const isRejected = text === "Fails." || (httpStatus === 401 && text === "Unauthorized");
	return isRejected ? new ServiceError("auth_failed", { httpStatus }) : null;
}

/** Authenticated access to qBittorrent's Web API: by API key, by password or without credentials. */
export class QbittorrentApi {
	private readonly http: HttpClient;
	private readonly session: CookieSession;
	private readonly loginGuard = new LoginGuard();
	private readonly usesPassword: boolean;
	private passwordCheck: Promise<void> | null = null;

	constructor(private readonly connection: Connection) {
		const { apiKey, password } = connection.secrets;
		this.usesPassword = password !== "" && apiKey === "";
		this.http = new HttpClient(connection, {
			headers: apiKey ? { Authorization: `Bearer ${apiKey}` } : {},
		});
		this.session = new CookieSession(this.http, {
			isBrowser: connection.transport.isBrowser,
			isExpired: (response) => this.usesPassword && response.status === 403 && !isHtml(response),
			logIn: () => this.logIn(),
		});
	}

	async get(path: string, query?: RequestParameters, signal?: AbortSignal): Promise<HttpResponse> {
		return assertAccepted(await this.send(path, { query, signal }));
	}

	async post(path: string, form: RequestParameters = {}): Promise<HttpResponse> {
		return assertAccepted(await this.send(path, { method: "POST", form }));
	}

	/** Returns any response that is not an authentication failure. */
	async send(path: string, options: RequestOptions): Promise<HttpResponse> {
		this.loginGuard.assertNotRejected();
		if (this.usesPassword && this.connection.transport.isBrowser) await this.checkPasswordOnce();
		const response = await this.session.send(API_PATH + path, {
			...options,
			browserCredentials: this.usesPassword ? "include" : "same-origin",
		});
		assertNoProxyChallenge(response);
		if (response.status === 401 && response.text === "Unauthorized") this.rejectUnauthorized();
		return response;
	}

	/**
	 * Outside the login, 401 comes from the Host and Origin checks, or from a proxy's Basic header
	 * that reached qBittorrent 5.2 or later, which counts it as a failed login.
	 */
	private rejectUnauthorized(): never {
		const details = { httpStatus: 401 };
		if (this.connection.secrets.basicAuth)
			this.loginGuard.rejectLogin(new ServiceError("auth_failed", details));
		throw new ServiceError("host_not_allowed", details);
	}

	private getLoginRequest(browserCredentials: RequestCredentials): RequestOptions {
		const { username, password } = this.connection.secrets;
		return { method: "POST", form: { username, password }, browserCredentials };
	}

	private async logIn(): Promise<void> {
		this.loginGuard.assertNotRejected();
		const request = this.getLoginRequest("include");
		const response = await this.session.sendOnce(`${API_PATH}auth/login`, request);
		const rejection = readLoginRejection(response);
		if (rejection) this.loginGuard.rejectLogin(rejection);
		assertAccepted(response);
	}

	/** A browser may hold a valid cookie, with which any password passes, so this login sends none. */
	private checkPasswordOnce(): Promise<void> {
		this.passwordCheck ??= this.http
			.send(`${API_PATH}auth/login`, this.getLoginRequest("omit"))
			.then(
				(response) => {
					const rejection = readLoginRejection(response);
					if (rejection) this.loginGuard.rejectLogin(rejection);
				},
				(error) => {
					this.passwordCheck = null;
					throw error;
				},
			);
		return this.passwordCheck;
	}
}
