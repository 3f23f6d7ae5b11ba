import { randomUUID } from "node:crypto";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { formatBasicAuth } from "~/api/http/http-client";
import { seedDownloads } from "../download-seeds";
import type { FakeContext, FakeDownloadClient } from "../fake-service";
import { createMethods } from "./methods";

const DEFAULT_VERSION = "4.0.6";
const SESSION_HEADER = "X-Transmission-Session-Id";
const MAX_FAILED_LOGINS = 100;

/** Imitates 3.00 (lockout), 4.0 (CORS) and 4.1. An empty password disables authentication. */
export function createFakeTransmission(fake: FakeContext): FakeDownloadClient {
	const { secrets, version = DEFAULT_VERSION } = fake;
	const { methods, reassignNumericIds } = createMethods(fake.downloads, version);
	let sessionId = randomUUID();
	let failedLoginCount = 0;
	seedDownloads("transmission", fake);

	const app = new Hono();
	if (version.startsWith("4.0")) app.use(cors({ exposeHeaders: [SESSION_HEADER] }));
	app.use(async (context, next) => {
		if (version.startsWith("3.") && failedLoginCount >= MAX_FAILED_LOGINS) {
			return context.html(
				"<h1>403: Forbidden</h1><p>Too many unsuccessful login attempts.</p>",
				403,
			);
		}
		if (secrets.password && context.req.header("authorization") !== formatBasicAuth(secrets)) {
			failedLoginCount += 1;
			context.header("WWW-Authenticate", 'Basic realm="Transmission"');
			return context.html("<h1>401: Unauthorized</h1>Unauthorized User", 401);
		}
		failedLoginCount = 0;
		await next();
	});

	app.all("/transmission/rpc", async (context) => {
		context.header(SESSION_HEADER, sessionId);
		if (context.req.header(SESSION_HEADER) !== sessionId) {
			return context.html(
				`<h1>409: Conflict</h1><code>${SESSION_HEADER}: ${sessionId}</code>`,
				409,
			);
		}
		const request = await context.req.json();
		const result =
			methods[request.method]?.(request.arguments ?? {}) ?? "method name not recognized";
		return typeof result === "string"
			? context.json({ result, arguments: {} })
			: context.json({ result: "success", arguments: result });
	});
	app.get("/transmission/web/", (context) =>
		context.html(
			"<!DOCTYPE html><html><head><title>Transmission Web Interface</title></head></html>",
		),
	);
	app.all("*", (context) => context.redirect("/transmission/web/", 301));

	function restart(): void {
		sessionId = randomUUID();
		failedLoginCount = 0;
		reassignNumericIds();
	}

	return { app, restart };
}
