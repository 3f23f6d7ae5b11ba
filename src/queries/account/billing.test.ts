import type { AppRuntime } from "~/runtime/app-runtime";
import { createRuntime } from "~/runtime/create-runtime";
import { accountAtom } from "~/state/account";
import { blockRequests, setUpAccountStack } from "../../../dev/testing/account-stack";
import type { MemoryDependencies } from "../../../dev/testing/memory-dependencies";
import { callBackend } from "./backend";
import { createBillingService } from "./billing";

const servers = setUpAccountStack();
let dependencies: MemoryDependencies;
let runtime: AppRuntime;
let email: string;

beforeEach(async () => {
	({ dependencies, runtime, email } = await servers.launchDevice());
});

const getBilling = () => createBillingService(runtime);

test.each(["apple", "google"] as const)("a purchase in the %s store grants Pro", async (store) => {
	dependencies.billing.store = store;
	expect(await getBilling().purchase()).toEqual({ isPro: true, expiresAt: expect.any(String) });
});

test("an accepted purchase is finished", async () => {
	await getBilling().purchase();
	expect(dependencies.billing.unfinishedReceipts).toEqual([]);
});

test.each(["cancelled", "purchase_failed", "pending"] as const)(
	"the outcome %s grants nothing",
	async (code) => {
		dependencies.billing.purchaseOutcome = code;
		await expect(getBilling().purchase()).rejects.toMatchObject({ code });
		expect((await getBilling().getStatus()).isPro).toBe(false);
	},
);

test("a pending purchase grants Pro once it is approved", async () => {
	dependencies.billing.purchaseOutcome = "pending";
	await getBilling().purchase().catch(String);
	await dependencies.billing.approvePendingPurchase();
	expect((await getBilling().getStatus()).isPro).toBe(true);
});

test("a purchase that the server has not verified grants nothing", async () => {
	blockRequests(dependencies, "/billing/receipts");
	await expect(getBilling().purchase()).rejects.toMatchObject({ code: "verification_deferred" });
	expect(runtime.store.get(accountAtom)?.isPro).toBe(false);
});

test("a purchase whose verification failed is submitted at the next launch", async () => {
	const unblockRequests = blockRequests(dependencies, "/billing/receipts");
	await getBilling().purchase().catch(String);
	unblockRequests();
	const relaunched = createRuntime(dependencies);
	await createBillingService(relaunched).submitUnfinishedPurchases();
	expect(relaunched.store.get(accountAtom)?.isPro).toBe(true);
});

test("nothing is charged while the server is unreachable", async () => {
	blockRequests(dependencies, "/backend");
	await expect(getBilling().purchase()).rejects.toMatchObject({ code: "unavailable" });
	expect(servers.backend.store.subscriptions).toEqual([]);
});

test("a subscriber is not charged in a second store", async () => {
	await getBilling().purchase();
	dependencies.billing.store = "google";
	await getBilling().purchase();
	expect(servers.backend.store.subscriptions).toHaveLength(1);
});

test("a forged receipt grants nothing", async () => {
	dependencies.billing.unfinishedReceipts = [
		{ store: "apple", transactionId: "1", receipt: "a.b.c" },
	];
	expect((await getBilling().getStatus()).isPro).toBe(false);
});

test("another account cannot restore the subscription", async () => {
	await getBilling().purchase();
	const otherDevice = await servers.launchDevice();
	otherDevice.dependencies.billing.storeUser = email;
	await expect(createBillingService(otherDevice.runtime).restore()).rejects.toMatchObject({
		code: "receipt_owned_by_other_account",
	});
});

test("the subscription of a deleted account is restored to a new one", async () => {
	await getBilling().purchase();
	await callBackend(runtime, (api) => api.DELETE("/account"));
	const newDevice = await servers.launchDevice(email);
	expect((await createBillingService(newDevice.runtime).restore()).isPro).toBe(true);
});

test("the status stays while the store is unreachable", async () => {
	await getBilling().purchase();
	servers.backend.store.isUnavailable = true;
	await expect(getBilling().restore()).rejects.toMatchObject({ code: "store_unreachable" });
	expect((await getBilling().getStatus()).isPro).toBe(true);
});
