import { randomBytes } from "node:crypto";
import { waitUntil } from "../testing/wait-until";
import { type Backend, startBackend } from "./backend";
import { signInTestAccount, subscribeTestAccount } from "./test-account";

const PUBLIC_URL = "https://cuestack.example";
const HEALTH_WARNING = {
	eventType: "Health",
	instanceName: "Sonarr",
	level: "warning",
	type: "IndexerStatusCheck",
};

let backend: Backend;

beforeAll(async () => {
	backend = await startBackend({ publicUrl: PUBLIC_URL });
});
beforeEach(() => backend.push.reset());
afterAll(() => backend.stop());

async function createSubscriber(transport: "apns" | "fcm") {
	const account = await signInTestAccount(backend);
	await subscribeTestAccount(backend, account);
	const pushToken = randomBytes(32).toString("hex");
	await account.client.PUT("/push/token", {
		body: { token: pushToken, transport, environment: "production" },
	});
	const { data } = await account.client.GET("/relay");
	const webhookUrl = String(data?.webhookUrl).replace(PUBLIC_URL, backend.url);
	const postWebhook = () =>
		fetch(`${webhookUrl}?instance=tv-1`, { method: "POST", body: JSON.stringify(HEALTH_WARNING) });
	return { ...account, pushToken, webhookUrl, postWebhook };
}

describe.each(["apns", "fcm"] as const)("through %s", (transport) => {
	test("a webhook reaches the device", async () => {
		const { postWebhook, pushToken } = await createSubscriber(transport);

		await postWebhook();

		expect(backend.push.listDeliveries(pushToken)).toMatchObject([
			{
				transport,
				title: "Sonarr health warning",
				body: "An indexer is unavailable.",
				data: { event: "health", instanceId: "tv-1" },
			},
		]);
	});

	test("the server drops the token of an uninstalled app", async () => {
		const { postWebhook, pushToken, client } = await createSubscriber(transport);
		backend.push.invalidTokens.add(pushToken);

		await postWebhook();

		expect((await client.GET("/account/export")).data?.pushTokens).toEqual([]);
	});
});

test.each(["unavailable", "hang"] as const)(
	"an event that meets the gateway fault %s is delivered after it",
	async (fault) => {
		const { postWebhook, pushToken } = await createSubscriber("apns");
		backend.push.fault = fault;

		const { status } = await postWebhook();
		backend.push.fault = null;

		expect(status).toBe(503);
		await waitUntil(() => expect(backend.push.listDeliveries(pushToken)).toHaveLength(1));
	},
);

test("a Play purchase grants Pro and is acknowledged", async () => {
	const account = await signInTestAccount(backend);

	await subscribeTestAccount(backend, account, "google");

	expect((await account.client.GET("/account")).data?.isPro).toBe(true);
	expect(backend.store.subscriptions.at(-1)?.isAcknowledged).toBe(true);
});

test.each(["lapse", "revoke"])("the store's /%s route makes the relay answer 402", async (path) => {
	const { postWebhook, email } = await createSubscriber("apns");

	const body = JSON.stringify({ storeUser: email });
	await fetch(`${backend.store.url}/${path}`, { method: "POST", body });

	expect((await postWebhook()).status).toBe(402);
});

test("the process logs no email address, code, token or webhook secret", async () => {
	const { postWebhook, email, token, pushToken, webhookUrl, client } =
		await createSubscriber("apns");
	await postWebhook();
	await client.POST("/auth/sign-out");
	await waitUntil(() => expect(backend.logs.join("\n")).toContain("/auth/sign-out"));

	const log = backend.logs.join("\n");
	const secrets = [email, backend.mail.mails.at(-1)?.code, token, pushToken, webhookUrl.slice(-32)];
	expect(log).toContain("POST /hook/{webhookSecret} 200");
	expect(secrets.filter((secret) => log.includes(String(secret)))).toEqual([]);
});

test("the inbox page shows a received mail", async () => {
	const { email } = await signInTestAccount(backend);

	expect(await (await fetch(backend.mail.url)).text()).toContain(`To ${email}`);
});

test("startup names PostgreSQL when it is unreachable", async () => {
	const databaseUrl = "postgresql:///cuestack?host=/nonexistent-socket-directory";

	await expect(startBackend({ publicUrl: PUBLIC_URL, databaseUrl })).rejects.toThrow(
		"Cannot use PostgreSQL at DATABASE_URL=",
	);
});
