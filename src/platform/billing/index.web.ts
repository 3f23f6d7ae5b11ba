import { BillingError, type StoreBilling } from "./types";

const rejectAsAbsent = () => Promise.reject(new BillingError("store_absent"));

/** A browser has no app store. */
export function createStoreBilling(): StoreBilling {
	return {
		getProduct: rejectAsAbsent,
		purchaseProduct: rejectAsAbsent,
		restoreReceipts: rejectAsAbsent,
		listUnfinishedReceipts: async () => [],
		finishPurchase: rejectAsAbsent,
		watchPurchases: () => () => undefined,
	};
}
