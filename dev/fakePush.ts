import { type Context, Hono } from "hono";
import { jwtVerify } from "jose";
import type { components } from "../src/api/backend/schema";
import { FakeGoogleAuth } from "./backend/fake-google-auth";
import { type LoopbackServer, serveOnLoopback } from "./backend/loopback-server";
import { BUNDLE_ID, generateKeyPair, readBearerToken } from "./backend/signing-keys";

const TEAM_ID = "DEVTEAM001";
const KEY_ID = "DEVAPNSKEY";
const PROJECT_ID = "cuestack-dev";
const MAX_PAYLOAD_BYTES = 4096;

type NotificationData = components["schemas"]["Notification"];
type Alert = { title: string; body: string };
type ApnsPayload = { aps: { alert: Alert }; body: NotificationData };
type FcmPayload = { message: { token: string; notification: Alert; data: { body: string } } };

type PushDelivery = Alert & {
	transport: "apns" | "fcm";
	token: string;
	/** What expo-notifications exposes as `content.data`. */
	data: NotificationData;
};

/** "unavailable" answers 503; "hang" never answers. */
type PushFault = "unavailable" | "hang";

/** APNs (HTTP/2) and FCM on loopback. It checks the server's credentials and accepts any device. */
export class FakePush {
	readonly deliveries: PushDelivery[] = [];
	/** Tokens of apps that were uninstalled. */
	readonly invalidTokens = new Set<string>();
	fault: PushFault | null = null;
	/** The environment variables that point the server here. */
	serverSettings: Record<string, string> = {};
	private readonly apnsKeys = generateKeyPair("ES256");
	private readonly verifiedProviderTokens = new Set<string>();
	private readonly googleAuth = new FakeGoogleAuth(
		"https://www.googleapis.com/auth/firebase.messaging",
	);
	private servers: LoopbackServer[] = [];

	static async start(): Promise<FakePush> {
		const push = new FakePush();
		const apns = await serveOnLoopback(push.createApnsApp(), "h2c");
		const fcm = await serveOnLoopback(push.createFcmApp());
		push.servers = [apns, fcm];
		push.serverSettings = {
			APNS__TEAM_ID: TEAM_ID,
			APNS__KEY_ID: KEY_ID,
			APNS__PRIVATE_KEY: push.apnsKeys.privateKeyPem,
			APNS__BUNDLE_ID: BUNDLE_ID,
			APNS__PRODUCTION_URL: apns.url,
			APNS__SANDBOX_URL: apns.url,
			FCM__PROJECT_ID: PROJECT_ID,
			...push.googleAuth.getServerSettings("FCM", fcm.url),
		};
		return push;
	}

	listDeliveries(token: string): PushDelivery[] {
		return this.deliveries.filter((delivery) => delivery.token === token);
	}

	reset(): void {
		this.deliveries.length = 0;
		this.invalidTokens.clear();
		this.fault = null;
	}

	async stop(): Promise<void> {
		await Promise.all(this.servers.map((server) => server.stop()));
	}

	private createApp(outageBody: object): Hono {
		const app = new Hono().onError((error, context) => {
			// A server process that is killed aborts its requests.
			if (error.name !== "AbortError") console.error(error);
			return context.body(null, 500);
		});
		return app.use(async (context, next) => {
			if (this.fault === null) return next();
			// Node resets an HTTP/2 stream that is answered before its body is read.
			await context.req.text();
			if (this.fault === "hang") await new Promise(() => {});
			return context.json(outageBody, 503);
		});
	}

	private createApnsApp(): Hono {
		const app = this.createApp({ reason: "ServiceUnavailable" });
		return app.post("/3/device/:token", async (context) => {
			const token = context.req.param("token");
			const text = await context.req.text();
			if (!(await this.hasProviderToken(context)))
				return context.json({ reason: "InvalidProviderToken" }, 403);
			if (context.req.header("apns-topic") !== BUNDLE_ID)
				return context.json({ reason: "BadTopic" }, 400);
			if (Buffer.byteLength(text) > MAX_PAYLOAD_BYTES)
				return context.json({ reason: "PayloadTooLarge" }, 413);
			if (this.invalidTokens.has(token))
				return context.json({ reason: "Unregistered", timestamp: Date.now() }, 410);

			const { aps, body } = JSON.parse(text) as ApnsPayload;
			this.deliveries.push({ transport: "apns", token, ...aps.alert, data: body });
			return context.body(null);
		});
	}

	private async hasProviderToken(context: Context): Promise<boolean> {
		const token = readBearerToken(context.req.header("authorization"));
		if (this.verifiedProviderTokens.has(token)) return true;
		const verified = await jwtVerify(token, this.apnsKeys.publicKey, { issuer: TEAM_ID }).catch(
			() => null,
		);
		if (verified?.protectedHeader.kid !== KEY_ID) return false;
		this.verifiedProviderTokens.add(token);
		return true;
	}

	private createFcmApp(): Hono {
		const app = this.createApp(createFcmError(503, "UNAVAILABLE")).route("/", this.googleAuth.app);
		const path = `/v1/projects/${PROJECT_ID}/:method{messages:send}`;
		return app.post(path, this.googleAuth.requireAccessToken, async (context) => {
			const { token, notification, data } = (await context.req.json<FcmPayload>()).message;
			if (Buffer.byteLength(JSON.stringify([notification, data])) > MAX_PAYLOAD_BYTES)
				return context.json(createFcmError(400, "INVALID_ARGUMENT"), 400);
			if (this.invalidTokens.has(token))
				return context.json(createFcmError(404, "UNREGISTERED"), 404);

			this.deliveries.push({
				transport: "fcm",
				token,
				...notification,
				data: JSON.parse(data.body),
			});
			return context.json({ name: `projects/${PROJECT_ID}/messages/${this.deliveries.length}` });
		});
	}
}

function createFcmError(code: number, errorCode: string): object {
	const type = "type.googleapis.com/google.firebase.fcm.v1.FcmError";
	return { error: { code, details: [{ "@type": type, errorCode }] } };
}
