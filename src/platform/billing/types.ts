export type StoreName = "apple" | "google";

export type StoreProduct = {
	/** Formatted by the store, in the user's currency. */
	displayPrice: string;
	/** An ISO 8601 duration, such as `P1M`. */
	period: string;
};

export type StoreReceipt = {
	store: StoreName;
	/** The id by which the store finishes the purchase. */
	transactionId: string;
	/** Apple's signed transaction or Google's purchase token. */
	receipt: string;
};

export type BillingErrorCode =
	/** The build has no store, as on the web. */
	| "store_absent"
	| "store_unreachable"
	| "cancelled"
	/** The payment awaits approval. `watchPurchases` reports its completion. */
	| "pending"
	| "already_owned"
	| "purchase_failed"
	/** The store took the payment, and the account server has not accepted the receipt yet. */
	| "verification_deferred";

export class BillingError extends Error {
	constructor(readonly code: BillingErrorCode) {
		super(`Billing failed: code=${code}`);
		this.name = "BillingError";
	}
}

export function hasBillingCode(error: unknown, code: BillingErrorCode): boolean {
	return error instanceof BillingError && error.code === code;
}

/** The device's app store, for the Pro subscription. It grants nothing, and throws only `BillingError`. */
export type StoreBilling = {
	getProduct(): Promise<StoreProduct>;
	purchaseProduct(accountUid: string): Promise<StoreReceipt>;
	/** The store user's active subscriptions. It can prompt for the store's password. */
	restoreReceipts(): Promise<StoreReceipt[]>;
	/** The paid purchases that are not finished. The store keeps them across launches. */
	listUnfinishedReceipts(): Promise<StoreReceipt[]>;
	finishPurchase(receipt: StoreReceipt): Promise<void>;
	/** Calls `listener` for a renewal or an approved payment, and returns the function that stops it. */
	watchPurchases(listener: () => void): () => void;
};
