import { randomUUID } from "node:crypto";
import createClient, { type Client } from "openapi-fetch";
import type { paths } from "../../src/api/backend/schema";
import type { Backend } from "./backend";
import type { StoreName } from "./store-subscription";

type TestAccount = {
	uid: string;
	email: string;
	token: string;
	/** Sends the session token with every request. */
	client: Client<paths>;
};

/** Signs in through the real API and the fake inbox. The default address is a new one. */
export async function signInTestAccount(
	backend: Backend,
	email = `${randomUUID()}@example.com`,
): Promise<TestAccount> {
	const anonymous = createClient<paths>({ baseUrl: backend.url });
	await anonymous.POST("/auth/code", { body: { email } });
	const code = await backend.mail.waitForCode(email);
	const { data, error } = await anonymous.POST("/auth/verify", {
		body: { email, code, deviceName: "Test device", platform: "ios" },
	});
	if (!data) throw new Error(`Sign-in failed: ${error.message}`);

	const headers = { Authorization: `Bearer ${data.token}` };
	const client = createClient<paths>({ baseUrl: backend.url, headers });
	return { uid: data.account.uid, email, token: data.token, client };
}

/** Buys Pro, with the account's email address as the store user. */
export async function subscribeTestAccount(
	backend: Backend,
	account: TestAccount,
	store: StoreName = "apple",
): Promise<void> {
	const request = { store, accountUid: account.uid, storeUser: account.email };
	const { receipt } = await backend.store.purchase(request);
	const { error } = await account.client.POST("/billing/receipts", { body: { store, receipt } });
	if (error) throw new Error(`The receipt was refused: ${error.message}`);
}
