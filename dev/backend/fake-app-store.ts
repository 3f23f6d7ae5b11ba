import { randomUUID } from "node:crypto";
import { Hono } from "hono";
import { jwtVerify } from "jose";
import type { AppleSigner } from "./apple-signer";
import { BUNDLE_ID, generateKeyPair, readBearerToken } from "./signing-keys";
import {
	type FindSubscription,
	isActive,
	PRO_PRODUCT_ID,
	type StoreSubscription,
} from "./store-subscription";

const ISSUER_ID = "00000000-0000-4000-8000-000000000000";
const APP_APPLE_ID = 1_000_000_001;
const APP_IDENTITY = { bundleId: BUNDLE_ID, environment: "Production" };
const STATUS = { active: 1, expired: 2, revoked: 5 };

/** The App Store Server API, and the signed data that StoreKit and notifications carry. */
export class FakeAppStore {
	readonly app = new Hono();
	private readonly apiKeys = generateKeyPair("ES256");

	constructor(
		private readonly signer: AppleSigner,
		findSubscription: FindSubscription,
	) {
		this.app.get("/inApps/v1/subscriptions/:id", async (context) => {
			const token = readBearerToken(context.req.header("authorization"));
			const verified = await jwtVerify(token, this.apiKeys.publicKey, {
				issuer: ISSUER_ID,
				audience: "appstoreconnect-v1",
			}).catch(() => null);
			if (verified?.payload.bid !== BUNDLE_ID) return context.text("Unauthenticated", 401);

			const subscription = findSubscription(context.req.param("id"));
			if (!subscription)
				return context.json({ errorCode: 4040010, errorMessage: "Transaction id not found." }, 404);
			const lastTransactions = [await this.describeStatus(subscription)];
			return context.json({ ...APP_IDENTITY, data: [{ lastTransactions }] });
		});
	}

	getServerSettings(url: string): Record<string, string> {
		return {
			APP_STORE__ISSUER_ID: ISSUER_ID,
			APP_STORE__KEY_ID: "DEVIAPKEY1",
			APP_STORE__PRIVATE_KEY: this.apiKeys.privateKeyPem,
			APP_STORE__BUNDLE_ID: BUNDLE_ID,
			APP_STORE__APP_APPLE_ID: String(APP_APPLE_ID),
			APP_STORE__ROOT_CERTIFICATE: this.signer.rootCertificatePem,
			APP_STORE__PRODUCTION_URL: url,
			APP_STORE__SANDBOX_URL: url,
		};
	}

	signTransaction(subscription: StoreSubscription): Promise<string> {
		return this.signer.signPayload({
			...APP_IDENTITY,
			transactionId: subscription.id,
			originalTransactionId: subscription.id,
			productId: PRO_PRODUCT_ID,
			appAccountToken: subscription.accountUid,
			expiresDate: subscription.expiresAt.getTime(),
			revocationDate: subscription.isRevoked ? subscription.expiresAt.getTime() : undefined,
		});
	}

	/** Returns the `signedPayload` that reports the end of `subscription`. */
	async signEndNotification(subscription: StoreSubscription): Promise<string> {
		const status = await this.describeStatus(subscription);
		return this.signer.signPayload({
			notificationType: subscription.isRevoked ? "REFUND" : "EXPIRED",
			notificationUUID: randomUUID(),
			data: { ...APP_IDENTITY, appAppleId: APP_APPLE_ID, ...status },
		});
	}

	private async describeStatus(subscription: StoreSubscription): Promise<object> {
		const endedStatus = subscription.isRevoked ? STATUS.revoked : STATUS.expired;
		return {
			originalTransactionId: subscription.id,
			status: isActive(subscription) ? STATUS.active : endedStatus,
			signedTransactionInfo: await this.signTransaction(subscription),
			signedRenewalInfo: await this.signer.signPayload({
				autoRenewStatus: Number(isActive(subscription)),
			}),
		};
	}
}
