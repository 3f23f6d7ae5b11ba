import { randomInt, randomUUID } from "node:crypto";
import { Hono } from "hono";
import { cors } from "hono/cors";
import { type AppleSigner, createAppleSigner } from "./apple-signer";
import { FakeAppStore } from "./fake-app-store";
import { FakePlayStore } from "./fake-play-store";
import { type LoopbackServer, serveOnLoopback } from "./loopback-server";
import {
	isActive,
	PRO_PRODUCT_ID,
	type StoreName,
	type StoreSubscription,
} from "./store-subscription";

const DEFAULT_STORE_USER = "dev";
const SUBSCRIPTION_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

type PurchaseRequest = {
	store: StoreName;
	accountUid: string;
	storeUser?: string;
};

type StoreReceipt = { store: StoreName; receipt: string; expiresAt: string };

/**
 * Both app stores. The server calls their real APIs here, and the app's fake billing calls:
 *
 *   GET  /product
 *   POST /purchase  PurchaseRequest       -> StoreReceipt
 *   POST /restore   { store, storeUser? } -> { receipts: StoreReceipt[] }
 *   POST /lapse     { storeUser? }
 *   POST /revoke    { storeUser? }
 */
export class FakeStore {
	url = "";
	/** The server's address for App Store notifications. The fake Play Store sends no notifications. */
	notificationUrl: string | null = null;
	/** While true, every route answers 503. */
	isUnavailable = false;
	subscriptions: StoreSubscription[] = [];
	private readonly appStore: FakeAppStore;
	private readonly playStore: FakePlayStore;
	private server: LoopbackServer | null = null;

	private constructor(signer: AppleSigner) {
		const findSubscription = (id: string) => this.subscriptions.find((item) => item.id === id);
		this.appStore = new FakeAppStore(signer, findSubscription);
		this.playStore = new FakePlayStore(findSubscription);
	}

	static async start(): Promise<FakeStore> {
		const store = new FakeStore(await createAppleSigner());
		store.server = await serveOnLoopback(store.createApp());
		store.url = store.server.url;
		return store;
	}

	/** The environment variables that point the server here. */
	get serverSettings(): Record<string, string> {
		return {
			...this.appStore.getServerSettings(this.url),
			...this.playStore.getServerSettings(this.url),
		};
	}

	/** A user who already subscribes gets the existing receipt, as in the real stores. */
	async purchase(request: PurchaseRequest): Promise<StoreReceipt> {
		const { store, accountUid, storeUser = DEFAULT_STORE_USER } = request;
		const [existing] = await this.restore(store, storeUser);
		if (existing) return existing;

		const subscription: StoreSubscription = {
			store,
			id: store === "apple" ? String(randomInt(2 ** 47)) : randomUUID(),
			storeUser,
			accountUid,
			expiresAt: new Date(Date.now() + SUBSCRIPTION_PERIOD_MS),
			isRevoked: false,
			isAcknowledged: false,
		};
		this.subscriptions.push(subscription);
		return this.issueReceipt(subscription);
	}

	restore(store: StoreName, storeUser = DEFAULT_STORE_USER): Promise<StoreReceipt[]> {
		const subscriptions = this.listActive(storeUser).filter((item) => item.store === store);
		return Promise.all(subscriptions.map((item) => this.issueReceipt(item)));
	}

	/** Resolves after the server has handled Apple's notification. */
	lapse(storeUser = DEFAULT_STORE_USER): Promise<void> {
		return this.endSubscriptions(storeUser, false);
	}

	reset(): void {
		this.subscriptions = [];
		this.isUnavailable = false;
	}

	async stop(): Promise<void> {
		await this.server?.stop();
	}

	private listActive(storeUser: string): StoreSubscription[] {
		return this.subscriptions.filter((item) => item.storeUser === storeUser && isActive(item));
	}

	private async issueReceipt(subscription: StoreSubscription): Promise<StoreReceipt> {
		const { store, id, expiresAt } = subscription;
		const receipt = store === "apple" ? await this.appStore.signTransaction(subscription) : id;
		return { store, receipt, expiresAt: expiresAt.toISOString() };
	}

	private async endSubscriptions(storeUser: string, isRevoked: boolean): Promise<void> {
		for (const subscription of this.listActive(storeUser)) {
			subscription.expiresAt = new Date();
			subscription.isRevoked = isRevoked;
			if (subscription.store === "apple" && this.notificationUrl)
				await this.postNotification(this.notificationUrl, subscription);
		}
	}

	private async postNotification(url: string, subscription: StoreSubscription): Promise<void> {
		const signedPayload = await this.appStore.signEndNotification(subscription);
		const response = await fetch(url, {
			method: "POST",
			headers: { "Content-Type": "application/json" },
			body: JSON.stringify({ signedPayload }),
		});
		if (!response.ok) throw new Error(`The notification got status ${response.status}`);
	}

	private createApp(): Hono {
		return new Hono()
			.use(cors())
			.use(async (context, next) => (this.isUnavailable ? context.body(null, 503) : next()))
			.route("/", this.appStore.app)
			.route("/", this.playStore.app)
			.get("/product", (context) =>
				context.json({ productId: PRO_PRODUCT_ID, displayPrice: "$1.99", period: "P1M" }),
			)
			.post("/purchase", async (context) =>
				context.json(await this.purchase(await context.req.json())),
			)
			.post("/restore", async (context) => {
				const { store, storeUser } = await context.req.json<PurchaseRequest>();
				return context.json({ receipts: await this.restore(store, storeUser) });
			})
			.post("/:action{lapse|revoke}", async (context) => {
				const { storeUser = DEFAULT_STORE_USER } = await context.req.json<PurchaseRequest>();
				await this.endSubscriptions(storeUser, context.req.param("action") === "revoke");
				return context.json({});
			});
	}
}
