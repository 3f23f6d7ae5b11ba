import { CookieSession } from "../downloads/cookie-session";
import { LoginGuard } from "../downloads/login-guard";
import { assertNoProxyChallenge, assertNoProxyRefusal } from "../downloads/proxy-challenge";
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

/** The response to a failed Host or Origin check and, from 5.2, to wrong credentials. Some proxies send it too. */
function isUnauthorized({ status, text, getHeader }: HttpResponse): boolean {
	return status === 401 && text === "Unauthorized" && getHeader("www-authenticate") === null;
}

/** Sends a request without a cookie or a password, which does not count towards a ban. */
function sendAnonymousRequest(http: HttpClient): Promise<HttpResponse> {
	return http.send(`${API_PATH}app/version`, { browserCredentials: "omit" });
}

/** qBittorrent answers 403. rdt-client, which emulates it, answers 401 without a body. */
function isLoginRequired(response: HttpResponse): boolean {
	if (response.status === 403) return !isHtml(response);
	return response.status === 401 && response.text === "" && !response.getHeader("www-authenticate");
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
			isExpired: (response) => this.usesPassword && isLoginRequired(response),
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
		if (isUnauthorized(response)) await this.rejectUnauthorized();
		if (response.status === 401) assertNoProxyRefusal(response);
		return response;
	}

	/**
	 * Outside the login, 401 comes from the Host and Origin checks, or from a proxy's Basic header that
	 * reached qBittorrent 5.2 or later, which counts it as a failed login. Only the second cause ends
	 * when that header is left out.
	 */
	private async rejectUnauthorized(): Promise<never> {
		const { secrets } = this.connection;
		if (secrets.basicAuth) {
			const http = new HttpClient({ ...this.connection, secrets: { ...secrets, basicAuth: null } });
			if (!isUnauthorized(await sendAnonymousRequest(http))) this.loginGuard.rejectLogin(401);
		}
		throw new ServiceError("host_not_allowed", { httpStatus: 401 });
	}

	/** Up to 5.1 a wrong password gives 200 "Fails.". Later versions give 401, but 403 to an anonymous request. */
	private async assertLoginAccepted(response: HttpResponse): Promise<void> {
		const { status, text } = response;
		if (status === 403 && text.includes("IP address has been banned"))
			this.loginGuard.rejectAddress(status);
		if (text === "Fails.") this.loginGuard.rejectLogin(status);
		if (isUnauthorized(response)) {
			if (isUnauthorized(await sendAnonymousRequest(this.http))) await this.rejectUnauthorized();
			this.loginGuard.rejectLogin(status);
		}
		assertNoProxyRefusal(response);
		assertAccepted(response);
	}

	private getLoginRequest(browserCredentials: RequestCredentials): RequestOptions {
		const { username, password } = this.connection.secrets;
		return { method: "POST", form: { username, password }, browserCredentials };
	}

	private async logIn(): Promise<void> {
		this.loginGuard.assertNotRejected();
		const request = this.getLoginRequest("include");
		await this.assertLoginAccepted(await this.session.sendOnce(`${API_PATH}auth/login`, request));
	}

	/** This login omits the browser's cookies, because with a valid cookie any password is accepted. */
	private checkPasswordOnce(): Promise<void> {
		this.passwordCheck ??= this.http
			.send(`${API_PATH}auth/login`, this.getLoginRequest("omit"))
			.then((response) => this.assertLoginAccepted(response))
			.catch((error) => {
				this.passwordCheck = null;
				throw error;
			});
		return this.passwordCheck;
	}
}
