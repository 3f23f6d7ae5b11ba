import { randomBytes } from "node:crypto";
import type { Context, MiddlewareHandler } from "hono";
import { formatBasicAuth } from "~/api/http/http-client";
import type { InstanceSecrets } from "~/models/instances/instance";
import type { Snapshot } from "./records";

const MAX_FAILED_LOGINS = 5;

type Session = { snapshot?: Snapshot };
export type SessionEnvironment = { Variables: { session: Session } };

/** An empty password imitates a server that exempts this address from authentication. */
export function createAuthentication(
	secrets: InstanceSecrets,
	supportsApiKey: boolean,
	isRdtClient: boolean,
) {
	const cookieName = supportsApiKey ? "QBT_SID_8080" : "SID";
	const sessions = new Map<string, Session>();
	const apiKeySession: Session = {};
	let failedLoginCount = 0;

	function startSession(context: Context): Session {
		const cookie = `${cookieName}=${randomBytes(24).toString("base64")}`;
		const session = {};
		sessions.set(cookie, session);
		context.header("Set-Cookie", `${cookie}; HttpOnly; SameSite=Strict; path=/`);
		return session;
	}

	function findSession(context: Context): Session | undefined {
		const hasApiKey = context.req.header("authorization") === `Bearer ${secrets.apiKey}`;
		if (supportsApiKey && hasApiKey) return apiKeySession;
		const cookies = context.req.header("cookie")?.split("; ") ?? [];
		const session = cookies.map((cookie) => sessions.get(cookie)).find(Boolean);
		return session ?? (secrets.password === "" ? startSession(context) : undefined);
	}

	async function logIn(context: Context, hasSession: boolean): Promise<Response> {
		const { username, password } = await context.req.parseBody();
		if (!hasSession) {
			if (failedLoginCount >= MAX_FAILED_LOGINS) {
				const text =
					"Your IP address has been banned after too many failed authentication attempts.";
				return context.text(text, 403);
			}
			if (username !== secrets.username || password !== secrets.password) {
				failedLoginCount += 1;
				return supportsApiKey ? context.text("Unauthorized", 401) : context.text("Fails.");
			}
			failedLoginCount = 0;
			startSession(context);
		}
		return supportsApiKey ? context.body(null, 204) : context.text("Ok.");
	}

	const middleware: MiddlewareHandler<SessionEnvironment> = async (context, next) => {
		const origin = context.req.header("origin");
		const host = context.req.header("x-forwarded-host") ?? context.req.header("host");
		if (origin && !origin.endsWith(`//${host}`)) return context.text("Unauthorized", 401);
		const session = findSession(context);
		const authorization = context.req.header("authorization") ?? "";
		if (supportsApiKey && !session && authorization.startsWith("Basic ")) {
			if (authorization !== formatBasicAuth(secrets)) {
				failedLoginCount += 1;
				return context.text("Unauthorized", 401);
			}
			context.set("session", startSession(context));
			return next();
		}
		if (context.req.path === "/api/v2/auth/login") return logIn(context, session !== undefined);
		if (isRdtClient && context.req.path === "/api/v2/app/version") return next();
		if (!session) return isRdtClient ? context.body(null, 401) : context.text("Forbidden", 403);
		context.set("session", session);
		await next();
	};

	return { middleware, expireSessions: () => sessions.clear() };
}
