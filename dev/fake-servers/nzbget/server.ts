import { Hono } from "hono";
import { cors } from "hono/cors";
import { formatBasicAuth } from "~/api/http/http-client";
import { seedDownloads } from "../download-seeds";
import type { FakeContext, FakeDownloadClient } from "../fake-service";
import { createMethods } from "./methods";

const DEFAULT_VERSION = "25.4";

/** An account that may only add downloads. */
export const NZBGET_ADD_LOGIN = { username: "add", password: "dev-nzbget-add-password" };

/** An empty password disables authentication. */
export function createFakeNzbget(fake: FakeContext): FakeDownloadClient {
	const { downloads: store, secrets, version = DEFAULT_VERSION } = fake;
	const methods = createMethods(store, version, secrets.password);
	seedDownloads("nzbget", fake);

	const app = new Hono<{ Variables: { isAddOnly: boolean } }>();
	// The 401 response precedes the CORS middleware, so it has no CORS headers.
	app.use(async (context, next) => {
		const authorization =
			context.req.header("x-authorization") ?? context.req.header("authorization");
		const isAddOnly = authorization === formatBasicAuth(NZBGET_ADD_LOGIN);
		const isOpen = secrets.password === "" || context.req.method === "OPTIONS";
		if (!isOpen && !isAddOnly && authorization !== formatBasicAuth(secrets)) {
			const headers = { "WWW-Authenticate": 'Basic realm="NZBGet"', Server: `nzbget-${version}` };
			return context.body(null, 401, headers);
		}
		context.set("isAddOnly", isAddOnly);
		await next();
	});
	app.use(
		cors({
			origin: (origin) => origin,
			allowMethods: ["GET", "POST", "OPTIONS"],
			allowHeaders: ["Content-Type", "Authorization"],
		}),
	);
	app.post("/jsonrpc", async (context) => {
		const { id, method, params } = await context.req.json();
		const sendError = (code: number, message: string) =>
			context.json({ version: "1.1", id, error: { name: "JSONRPCError", code, message } });
		const execute = methods[method];
		if (!execute) return sendError(1, "Invalid procedure");
		const isDenied = context.get("isAddOnly") && method !== "version" && method !== "append";
		if (isDenied) return sendError(401, "Access denied");
		return context.json({ version: "1.1", id, result: execute(...(params as never[])) ?? true });
	});

	return { app: new Hono().route("/", app), restart: () => {} };
}
