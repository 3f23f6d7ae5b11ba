import { Hono } from "hono";
import { FakeGoogleAuth } from "./fake-google-auth";
import { BUNDLE_ID } from "./signing-keys";
import {
	type FindSubscription,
	isActive,
	PRO_PRODUCT_ID,
	type StoreSubscription,
} from "./store-subscription";

const BASE_PATH = `/androidpublisher/v3/applications/${BUNDLE_ID}/purchases`;
const INVALID_TOKEN = { error: { code: 400, message: "Invalid Value" } };

/** The subscription routes of the Google Play Developer API. */
export class FakePlayStore {
	readonly app = new Hono();
	private readonly auth = new FakeGoogleAuth("https://www.googleapis.com/auth/androidpublisher");

	constructor(findSubscription: FindSubscription) {
		this.app.route("/", this.auth.app);
		this.app.use(`${BASE_PATH}/*`, this.auth.requireAccessToken);
		this.app.get(`${BASE_PATH}/subscriptionsv2/tokens/:token`, (context) => {
			const subscription = findSubscription(context.req.param("token"));
			return subscription
				? context.json(describeSubscription(subscription))
				: context.json(INVALID_TOKEN, 400);
		});
		this.app.post(`${BASE_PATH}/subscriptions/${PRO_PRODUCT_ID}/tokens/:call`, (context) => {
			const [token = "", method] = context.req.param("call").split(":");
			const subscription = findSubscription(token);
			if (!subscription || method !== "acknowledge") return context.json(INVALID_TOKEN, 400);
			subscription.isAcknowledged = true;
			return context.body(null, 204);
		});
	}

	getServerSettings(url: string): Record<string, string> {
		return {
			PLAY_STORE__PACKAGE_NAME: BUNDLE_ID,
			...this.auth.getServerSettings("PLAY_STORE", url),
		};
	}
}

function describeSubscription(subscription: StoreSubscription): object {
	const acknowledgement = subscription.isAcknowledged ? "ACKNOWLEDGED" : "PENDING";
	return {
		subscriptionState: `SUBSCRIPTION_STATE_${isActive(subscription) ? "ACTIVE" : "EXPIRED"}`,
		acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgement}`,
		externalAccountIdentifiers: { obfuscatedExternalAccountId: subscription.accountUid },
		lineItems: [
			{
				productId: PRO_PRODUCT_ID,
				expiryTime: subscription.expiresAt.toISOString(),
				autoRenewingPlan: { autoRenewEnabled: isActive(subscription) },
			},
		],
	};
}
