import { type NativeModule, requireNativeModule } from "expo";
import {
	BillingError,
	type BillingErrorCode,
	type StoreBilling,
	type StoreProduct,
	type StoreReceipt,
} from "./types";

/** The server's `PRO_PRODUCT_IDS` must contain it. */
const PRO_PRODUCT_ID = "cuestack.pro.monthly";

type PurchaseResult = StoreReceipt | { refusal: "cancelled" | "pending" | "already_owned" };

/** Implemented in modules/store-billing. */
type StoreBillingModule = InstanceType<typeof NativeModule<{ onPurchasesChanged(): void }>> & {
	getProduct(productId: string): Promise<StoreProduct>;
	purchaseProduct(productId: string, accountUid: string): Promise<PurchaseResult>;
	/** Null when the user dismissed the store's sign-in. */
	restoreReceipts(): Promise<StoreReceipt[] | null>;
	listUnfinishedReceipts(): Promise<StoreReceipt[]>;
	/** iOS only: on Android the server acknowledges the purchase. */
	finishTransaction?(transactionId: string): Promise<void>;
};

function convertError<Result>(call: Promise<Result>, code: BillingErrorCode): Promise<Result> {
	return call.catch(() => Promise.reject(new BillingError(code)));
}

export function createStoreBilling(): StoreBilling {
	const store = requireNativeModule<StoreBillingModule>("StoreBilling");
	return {
		getProduct: () => convertError(store.getProduct(PRO_PRODUCT_ID), "store_unreachable"),
		async purchaseProduct(accountUid) {
			const purchase = store.purchaseProduct(PRO_PRODUCT_ID, accountUid);
			const result = await convertError(purchase, "purchase_failed");
			if ("refusal" in result) throw new BillingError(result.refusal);
			return result;
		},
		async restoreReceipts() {
			const receipts = await convertError(store.restoreReceipts(), "store_unreachable");
			if (!receipts) throw new BillingError("cancelled");
			return receipts;
		},
		listUnfinishedReceipts: () => convertError(store.listUnfinishedReceipts(), "store_unreachable"),
		finishPurchase: async ({ transactionId }) => store.finishTransaction?.(transactionId),
		watchPurchases(listener) {
			const subscription = store.addListener("onPurchasesChanged", listener);
			return () => subscription.remove();
		},
	};
}
