import { CookieSession } from "../downloads/cookie-session";
import { readMessage } from "../downloads/fields";
import { LoginGuard } from "../downloads/login-guard";
import { assertNoProxyRefusal } from "../downloads/proxy-challenge";
import { isObject, readArray, readObject, readString, type Unverified } from "../http/decode";
import { type Connection, HttpClient, type RequestOptions } from "../http/http-client";
import { assertSuccess, type HttpResponse, parseObject, tryParseJson } from "../http/response";
import { ServiceError } from "../http/service-error";
import type { ErrorWire, ResponseWire, TorrentWire } from "./wire-types";

const RPC_PATH = "/json";
const NOT_AUTHENTICATED_CODE = 1;
/** A response longer than this is a result, and is not parsed to look for an error code. */
const MAX_ERROR_LENGTH = 200;

type CallOptions = Pick<RequestOptions, "signal" | "timeoutMs">;

function isSessionExpired(response: HttpResponse): boolean {
	if (response.text.length > MAX_ERROR_LENGTH) return false;
	const { error } = readObject<ResponseWire>(tryParseJson(response));
	return readObject<ErrorWire>(error).code === NOT_AUTHENTICATED_CODE;
}

/** A daemon error is a Python traceback, of which only the exception's text is readable. */
function readErrorText(message: unknown): string | undefined {
	const text = readString(message);
	return (
		readMessage(/<class '[^']+'>: ([^\n]+)/.exec(text)?.[1] ?? text.split("\n")[0]) ?? undefined
	);
}

function readResult(response: HttpResponse): unknown {
	// Deluge reports a rejection in the body of a 200 response.
	assertNoProxyRefusal(response);
	assertSuccess(response);
	const body = parseObject<ResponseWire>(response);
	if (!("result" in body)) throw new ServiceError("invalid_response");
	if (!isObject(body.error)) return body.result;
	const error = readObject<ErrorWire>(body.error);
	if (error.code === NOT_AUTHENTICATED_CODE) throw new ServiceError("auth_failed");
	throw new ServiceError("request_rejected", { serverMessage: readErrorText(error.message) });
}

/** Converts an object of torrents by hash to records that have `hash`. */
export function readTorrents(torrentsByHash: unknown): Unverified<TorrentWire>[] {
	return Object.entries(readObject(torrentsByHash)).map(([hash, torrent]) => ({
		...readObject<TorrentWire>(torrent),
		hash,
	}));
}

/** Deluge's web process, which relays `core.*` and plugin calls to a separate daemon. */
export class DelugeRpc {
	private readonly session: CookieSession;
	private readonly loginGuard = new LoginGuard();
	private hasLoggedIn = false;
	private runningConnect: Promise<void> | null = null;

	constructor(private readonly connection: Connection) {
		this.session = new CookieSession(new HttpClient(connection), {
			isBrowser: connection.transport.isBrowser,
			isExpired: isSessionExpired,
			logIn: () => this.logIn(),
		});
	}

	async call(method: string, params: unknown[] = [], options?: CallOptions): Promise<unknown> {
		this.loginGuard.assertNotRejected();
		// The first call always logs in, because a cookie that the browser holds would hide a wrong password.
		if (!this.hasLoggedIn) await this.session.renew();
		return readResult(
			await this.session.send(RPC_PATH, this.createRequest(method, params, options)),
		);
	}

	/** Checks the daemon connection first, because without one the call gets no response. */
	async callDaemon(method: string, params?: unknown[], options?: CallOptions): Promise<unknown> {
		await this.ensureConnected(options?.signal);
		return this.call(method, params, options);
	}

	/** The torrents that `filter` selects. Each record has `hash`. The caller has checked the connection. */
	async getTorrents(
		filter: { id?: string[] },
		keys: (keyof TorrentWire)[],
		signal?: AbortSignal,
	): Promise<Unverified<TorrentWire>[]> {
		const result = await this.call("core.get_torrents_status", [filter, keys], { signal });
		if (!isObject(result)) throw new ServiceError("invalid_response");
		return readTorrents(result);
	}

	async ensureConnected(signal?: AbortSignal): Promise<void> {
		if ((await this.call("web.connected", [], { signal })) !== true) await this.connectDaemon();
	}

	/** Connects the web process to the first daemon that is online. Concurrent callers share it. */
	connectDaemon(): Promise<void> {
		this.runningConnect ??= this.connectFirstOnlineHost().finally(() => {
			this.runningConnect = null;
		});
		return this.runningConnect;
	}

	private async connectFirstOnlineHost(): Promise<void> {
		for (const host of readArray(await this.call("web.get_hosts"))) {
			const [hostId] = readArray(host);
			const [, status] = readArray(await this.call("web.get_host_status", [hostId]));
			if (status === "Offline") continue;
			if (status !== "Connected") await this.call("web.connect", [hostId]);
			if ((await this.call("web.connected")) === true) return;
		}
		throw new ServiceError("daemon_unreachable");
	}

	private async logIn(): Promise<void> {
		this.loginGuard.assertNotRejected();
		const request = this.createRequest("auth.login", [this.connection.secrets.password]);
		const result = readResult(await this.session.sendOnce(RPC_PATH, request));
		if (result === false) this.loginGuard.rejectLogin();
		this.hasLoggedIn = true;
	}

	/** The body is bytes: native HTTP stacks append a charset to a string's type, which 2.0 rejects. */
	private createRequest(method: string, params: unknown[], options?: CallOptions): RequestOptions {
		const bytes = new TextEncoder().encode(JSON.stringify({ method, params, id: 1 }));
		return {
			...options,
			method: "POST",
			rawBody: { contentType: "application/json", bytes },
			browserCredentials: "include",
		};
	}
}
