export const PRO_PRODUCT_ID = "cuestack.pro.monthly";

export type StoreName = "apple" | "google";

export type StoreSubscription = {
	store: StoreName;
	/** Apple's original transaction id or Google's purchase token. */
	id: string;
	/** Identifies the simulated Apple ID or Google account that pays. */
	storeUser: string;
	accountUid: string;
	expiresAt: Date;
	isRevoked: boolean;
	isAcknowledged: boolean;
};

export type FindSubscription = (id: string) => StoreSubscription | undefined;

export function isActive(subscription: StoreSubscription): boolean {
	return !subscription.isRevoked && subscription.expiresAt > new Date();
}
