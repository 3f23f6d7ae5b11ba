import { randomUUID } from "node:crypto";
import { Hono, type MiddlewareHandler } from "hono";
import { jwtVerify } from "jose";
import { generateKeyPair, readBearerToken } from "./signing-keys";

const CLIENT_EMAIL = "server@cuestack-dev.example";

/** Google's OAuth exchange for one service account and one scope, served at `/token`. */
export class FakeGoogleAuth {
	readonly app = new Hono();
	private readonly keys = generateKeyPair("RS256");
	private readonly accessToken = randomUUID();

	constructor(scope: string) {
		this.app.post("/token", async (context) => {
			const { assertion } = await context.req.parseBody();
			const verified = await jwtVerify(String(assertion), this.keys.publicKey, {
				issuer: CLIENT_EMAIL,
				audience: context.req.url,
			}).catch(() => null);
			if (verified?.payload.scope !== scope) return context.json({ error: "invalid_grant" }, 400);
			return context.json({ access_token: this.accessToken, expires_in: 3599 });
		});
	}

	readonly requireAccessToken: MiddlewareHandler = async (context, next) => {
		if (readBearerToken(context.req.header("authorization")) === this.accessToken) return next();
		return context.json({ error: { code: 401, status: "UNAUTHENTICATED" } }, 401);
	};

	/** The server's settings for this account, as environment variables that start with `prefix`. */
	getServerSettings(prefix: string, url: string): Record<string, string> {
		return {
			[`${prefix}__CLIENT_EMAIL`]: CLIENT_EMAIL,
			[`${prefix}__PRIVATE_KEY`]: this.keys.privateKeyPem,
			[`${prefix}__TOKEN_URL`]: `${url}/token`,
			[`${prefix}__URL`]: url,
		};
	}
}
