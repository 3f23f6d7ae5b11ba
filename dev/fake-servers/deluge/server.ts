import { randomUUID } from "node:crypto";
import { Hono } from "hono";
import { getCookie } from "hono/cookie";
import { seedDownloads } from "../download-seeds";
import type { FakeContext, FakeDownloadClient } from "../fake-service";
import { createDaemon, type Method } from "./daemon";

const DEFAULT_VERSION = "2.2.0";
const HOST_ID = "7b1c9a4f0e2d4c6b8a3f5e7d9c1b2a40";

export type FakeDeluge = FakeDownloadClient & { setDaemonRunning(isRunning: boolean): void };

function formatTraceback({ message }: Error): string {
	return `Failure: [Failure instance: Traceback (failure with no frames): <class 'deluge.error.DelugeError'>: ${message}\n]`;
}

/** The web process, which starts without a daemon connection. Version 2.0 rejects a charset suffix. */
export function createFakeDeluge(fake: FakeContext): FakeDeluge {
	const { secrets, version = DEFAULT_VERSION } = fake;
	const daemon = createDaemon(fake.downloads, version);
	const sessionIds = new Set<string | undefined>();
	let isDaemonRunning = true;
	let isConnected = false;
	seedDownloads("deluge", fake);

	const webMethods: Record<string, Method> = {
		"web.connected": () => isConnected,
		"web.get_hosts": () => [[HOST_ID, "127.0.0.1", 58846, "localclient"]],
		"web.get_host_status": () => {
			if (!isDaemonRunning) return [HOST_ID, "Offline", ""];
			return [HOST_ID, isConnected ? "Connected" : "Online", version];
		},
		"web.connect": (hostId: string) => {
			isConnected = isDaemonRunning && hostId === HOST_ID;
			return isConnected ? Object.keys(daemon.methods) : null;
		},
		"web.update_ui": (...params: Parameters<typeof daemon.getOverview>) =>
			isConnected
				? daemon.getOverview(...params)
				: { connected: false, torrents: null, filters: null, stats: {} },
	};

	const app = new Hono();
	app.get("/", (context) =>
		context.html(`<!DOCTYPE html><html><head><title>Deluge WebUI ${version}</title></head></html>`),
	);
	app.get("/json", (context) => context.body(null, 405));
	app.post("/json", async (context) => {
		const { method, params, id } = await context.req.json();
		const sendResult = (result: unknown) =>
			context.json({ result: result ?? null, error: null, id });
		const sendError = (code: number, message: string) =>
			context.json({ result: null, error: { message, code }, id });

		if (version.startsWith("2.0") && context.req.header("content-type") !== "application/json") {
			return sendError(5, "JSONException: Invalid JSON request content-type");
		}
		if (method === "auth.login") {
			if (params[0] !== secrets.password) return sendResult(false);
			const sessionId = randomUUID();
			sessionIds.add(sessionId);
			const expires = new Date(Date.now() + 3_600_000).toUTCString();
			context.header("Set-Cookie", `_session_id=${sessionId}; Expires=${expires}; Path=/json`);
			return sendResult(true);
		}
		const execute = webMethods[method] ?? (isConnected ? daemon.methods[method] : undefined);
		if (!execute) return sendError(2, "Unknown method");
		if (!sessionIds.has(getCookie(context, "_session_id")))
			return sendError(1, "Not authenticated");
		try {
			return sendResult(execute(...(params as never[])));
		} catch (error) {
			return sendError(4, formatTraceback(error as Error));
		}
	});

	return {
		app,
		restart() {
			sessionIds.clear();
			isConnected = false;
		},
		setDaemonRunning(isRunning) {
			isDaemonRunning = isRunning;
			isConnected = false;
		},
	};
}
