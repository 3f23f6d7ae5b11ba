import {
	BillingError,
	type StoreBilling,
	type StoreName,
	type StoreProduct,
	type StoreReceipt,
} from "~/platform/billing/types";

type FakePurchaseOutcome = "purchased" | "cancelled" | "purchase_failed" | "pending";

type IssuedReceipt = Omit<StoreReceipt, "transactionId">;

/** The device's side of dev/backend/fake-store.ts, whose receipts the real server verifies. */
export class FakeBilling implements StoreBilling {
	store: StoreName = "apple";
	/** Identifies the simulated Apple ID or Google account that pays. */
	storeUser = "dev";
	availability: "available" | "store_unreachable" | "store_absent" = "available";
	purchaseOutcome: FakePurchaseOutcome = "purchased";
	unfinishedReceipts: StoreReceipt[] = [];
	private pendingAccountUid: string | null = null;
	private readonly listeners = new Set<() => void>();

	constructor(
		private readonly storeUrl: string,
		private readonly fetchFunction: typeof fetch,
	) {}

	getProduct(): Promise<StoreProduct> {
		return this.requestStore("/product");
	}

	async purchaseProduct(accountUid: string): Promise<StoreReceipt> {
		if (this.purchaseOutcome === "purchased") return this.completePurchase(accountUid);
		if (this.purchaseOutcome === "pending") this.pendingAccountUid = accountUid;
		throw new BillingError(this.purchaseOutcome);
	}

	async restoreReceipts(): Promise<StoreReceipt[]> {
		const { receipts } = await this.requestStore<{ receipts: IssuedReceipt[] }>("/restore", {});
		return receipts.map(toStoreReceipt);
	}

	async listUnfinishedReceipts(): Promise<StoreReceipt[]> {
		return [...this.unfinishedReceipts];
	}

	async finishPurchase({ transactionId }: StoreReceipt): Promise<void> {
		this.unfinishedReceipts = this.unfinishedReceipts.filter(
			(other) => other.transactionId !== transactionId,
		);
	}

	watchPurchases(listener: () => void): () => void {
		this.listeners.add(listener);
		return () => this.listeners.delete(listener);
	}

	/** Completes the purchase whose outcome was `pending`, as a parent's approval does. */
	async approvePendingPurchase(): Promise<void> {
		if (this.pendingAccountUid === null) throw new Error("No purchase is pending");
		await this.completePurchase(this.pendingAccountUid);
		this.pendingAccountUid = null;
		for (const listener of this.listeners) listener();
	}

	/** Ends the store user's subscription now. */
	async lapseSubscription(): Promise<void> {
		await this.requestStore("/lapse", {});
	}

	private async completePurchase(accountUid: string): Promise<StoreReceipt> {
		const receipt = toStoreReceipt(await this.requestStore("/purchase", { accountUid }));
		this.unfinishedReceipts.push(receipt);
		return receipt;
	}

	/** Sends a POST when `fields` is given, and a GET otherwise. */
	private async requestStore<Body>(path: string, fields?: object): Promise<Body> {
		if (this.availability !== "available") throw new BillingError(this.availability);
		const { store, storeUser, fetchFunction } = this;
		const init = fields && {
			method: "POST",
			body: JSON.stringify({ store, storeUser, ...fields }),
		};
		const response = await fetchFunction(this.storeUrl + path, init).catch(() => null);
		if (!response?.ok) throw new BillingError("store_unreachable");
		return response.json();
	}
}

function toStoreReceipt({ store, receipt }: IssuedReceipt): StoreReceipt {
	return { store, receipt, transactionId: receipt };
}
