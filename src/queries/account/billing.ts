import { queryOptions } from "@tanstack/react-query";
import { hasBackendCode } from "~/api/backend/backend-error";
import { BillingError, hasBillingCode, type StoreReceipt } from "~/platform/billing/types";
import type { AppRuntime } from "~/runtime/app-runtime";
import { type Account, accountAtom, unfinishedPurchaseAtom } from "~/state/account";
import { getAccountQuery } from "./account";
import { callBackend, createAccountKey } from "./backend";

/** As the account server reports it. `expiresAt` is an ISO 8601 instant. */
type BillingStatus = { isPro: boolean; expiresAt: string | null };

/** A method that fails throws a `BillingError` or a `BackendError`, and leaves the last status. */
type BillingService = {
	/** Sends no request when there is none. It never rejects: a refused one stays for the next call. */
	submitUnfinishedPurchases(): Promise<void>;
	/** Submits the unfinished purchases first. */
	getStatus(): Promise<BillingStatus>;
	purchase(): Promise<BillingStatus>;
	restore(): Promise<BillingStatus>;
};

const PRODUCT_STALE_TIME_MS = 60_000;

/** Its error tells whether the store is unreachable or absent. */
export function getProductQuery({ dependencies }: AppRuntime) {
	return queryOptions({
		queryKey: ["storeProduct"],
		queryFn: () => dependencies.billing.getProduct(),
		staleTime: PRODUCT_STALE_TIME_MS,
	});
}

function toStatus({ isPro, proExpiresAt }: Account): BillingStatus {
	return { isPro, expiresAt: proExpiresAt };
}

export function createBillingService(runtime: AppRuntime): BillingService {
	const { queryClient, dependencies } = runtime;
	const { billing } = dependencies;
	const accountQuery = getAccountQuery(runtime);

	function fetchAccount(): Promise<Account> {
		return queryClient.fetchQuery({ ...accountQuery, staleTime: 0 });
	}

	/** Finishes the purchase only once the server has stored it, so the store keeps it until then. */
	async function submitReceipt(storeReceipt: StoreReceipt): Promise<Account> {
		const { store, receipt } = storeReceipt;
		const account = await callBackend(runtime, (api) =>
			api.POST("/billing/receipts", { body: { store, receipt } }),
		).catch(async (error) => {
			// The server has stored it for the account that bought it.
			if (hasBackendCode(error, "receipt_owned_by_other_account"))
				await billing.finishPurchase(storeReceipt);
			throw error;
		});
		// Returning from the store starts a read, which can still report the earlier status.
		await queryClient.cancelQueries({ queryKey: accountQuery.queryKey });
		runtime.store.set(unfinishedPurchaseAtom, null);
		runtime.store.set(accountAtom, account);
		queryClient.setQueryData(accountQuery.queryKey, account);
		await billing.finishPurchase(storeReceipt);
		return account;
	}

	async function submitUnfinishedPurchases(): Promise<void> {
		const receipts = await billing.listUnfinishedReceipts().catch(() => []);
		await Promise.allSettled(receipts.map(submitReceipt));
	}

	async function getStatus(): Promise<BillingStatus> {
		await submitUnfinishedPurchases();
		return toStatus(await fetchAccount());
	}

	async function restore(): Promise<BillingStatus> {
		for (const receipt of await billing.restoreReceipts()) await submitReceipt(receipt);
		return toStatus(await fetchAccount());
	}

	async function purchase(): Promise<BillingStatus> {
		// Nothing is charged while the server is unreachable, or when another device has subscribed.
		const account = await fetchAccount();
		if (account.isPro) return toStatus(account);
		const receipt = await billing.purchaseProduct(account.uid).catch((error) => {
			if (hasBillingCode(error, "already_owned")) return null;
			throw error;
		});
		if (!receipt) return restore();
		return submitReceipt(receipt).then(toStatus, (error) => {
			const isFinal = hasBackendCode(error, "receipt_owned_by_other_account");
			throw isFinal ? error : new BillingError("verification_deferred");
		});
	}

	return { submitUnfinishedPurchases, getStatus, purchase, restore };
}

/** Refreshes `accountAtom`, from which screens read the status. */
export function getBillingStatusQuery(runtime: AppRuntime) {
	return queryOptions({
		queryKey: createAccountKey("billingStatus"),
		queryFn: () => createBillingService(runtime).getStatus(),
	});
}
