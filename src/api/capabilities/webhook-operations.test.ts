import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { closeServer, listen } from "../../../dev/fake-servers/listen";
import { connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const ACCOUNT_UID = "a1b2c3d4-0000-4000-8000-000000000001";
const OTHER_ACCOUNT_UID = "e5f6a7b8-0000-4000-8000-000000000002";

const fakes = setUpFakeStack();

let deliveries: { path?: string; body: unknown }[] = [];
let url = "";
const receiver = createServer(async (request, response) => {
	deliveries.push({ path: request.url, body: await json(request) });
	response.writeHead(request.url?.includes("unknown") ? 404 : 202).end();
});

function createTarget(webhookUrl = url) {
	return { url: webhookUrl, accountUid: ACCOUNT_UID };
}

beforeAll(async () => {
	url = `http://127.0.0.1:${await listen(receiver, "127.0.0.1", 0)}/hook/secret`;
});
beforeEach(() => {
	deliveries = [];
});
afterAll(() => closeServer(receiver));

describe.each([
	{
		name: "sonarr",
		title: "Basalt",
		grab: { eventType: "Grab" },
		imported: { eventType: "Download" },
	},
	{
		name: "radarr",
		title: "Low Tide",
		grab: { eventType: "Grab" },
		imported: { eventType: "Download" },
	},
	{
		name: "lidarr",
		title: "Sundial",
		grab: { eventType: "Grab" },
		imported: { eventType: "Download" },
	},
	{
		name: "listenarr",
		title: "Signal Fires",
		grab: { content: "Signal Fires by Callum Drury is downloading" },
		imported: { content: "[book-completed]" },
	},
] as const)("$name", ({ name, title, grab, imported }) => {
	async function connectWithWebhook() {
		const { client, fake } = connectManager(fakes, name);
		await client.webhooks.install(createTarget(), "tv");
		deliveries = [];
		return { webhooks: client.webhooks, fake };
	}

	test("has no webhook at first", async () => {
		expect(
			await connectManager(fakes, name).client.webhooks.getStatus(createTarget()),
		).toMatchObject({ state: "absent" });
	});

	test("reports an installed webhook", async () => {
		expect(await (await connectWithWebhook()).webhooks.getStatus(createTarget())).toMatchObject({
			state: "installed",
		});
	});

	test("an installed webhook receives grabs and imports", async () => {
		const { fake } = await connectWithWebhook();
		await fake.addHistoryEvent({ event: "grabbed", title });
		await fake.addHistoryEvent({ event: "imported", title });
		expect(deliveries).toMatchObject([{ body: grab }, { body: imported }]);
	});

	test("reports a webhook with the previous URL as outdated", async () => {
		expect(
			await (await connectWithWebhook()).webhooks.getStatus(createTarget(`${url}-rotated`)),
		).toMatchObject({ state: "outdated" });
	});

	test("reports the sender id with which the webhook was installed", async () => {
		const { webhooks } = await connectWithWebhook();
		expect(await webhooks.getStatus(createTarget())).toEqual({
			state: "installed",
			senderId: "tv",
		});
	});

	test("another account gets a webhook of its own", async () => {
		const { webhooks, fake } = await connectWithWebhook();
		await webhooks.install({ url: `${url}-other`, accountUid: OTHER_ACCOUNT_UID }, "tv");
		deliveries = [];
		await fake.addHistoryEvent({ event: "grabbed", title });
		expect(deliveries.map(({ path }) => path).sort()).toEqual([
			"/hook/secret-other?instance=tv",
			"/hook/secret?instance=tv",
		]);
	});

	test("another account's removal leaves the webhook", async () => {
		const { webhooks } = await connectWithWebhook();
		await webhooks.remove({ url: `${url}-other`, accountUid: OTHER_ACCOUNT_UID });
		expect(await webhooks.getStatus(createTarget())).toMatchObject({ state: "installed" });
	});

	test("installing with a new URL replaces the previous one", async () => {
		const { webhooks, fake } = await connectWithWebhook();
		await webhooks.install(createTarget(`${url}-rotated`), "tv");
		deliveries = [];
		await fake.addHistoryEvent({ event: "grabbed", title });
		expect(deliveries).toMatchObject([{ path: "/hook/secret-rotated?instance=tv" }]);
	});

	test("the test posts one event", async () => {
		await (await connectWithWebhook()).webhooks.test(createTarget());
		expect(deliveries).toHaveLength(1);
	});

	test("the test fails when the webhook is absent", async () => {
		await expect(
			connectManager(fakes, name).client.webhooks.test(createTarget()),
		).rejects.toMatchObject({
			kind: "not_found",
		});
	});

	test("removes the webhook", async () => {
		const { webhooks } = await connectWithWebhook();
		await webhooks.remove(createTarget());
		expect(await webhooks.getStatus(createTarget())).toMatchObject({ state: "absent" });
	});
});

test.each([
	["4.0.20.3012", 1],
	["3.0.9.1549", 8],
])("Sonarr %s reports an imported pack of 8 in %d events", async (version, eventCount) => {
	fakes.stack.reset({ versions: { sonarr: version } });
	const { client, fake } = connectManager(fakes, "sonarr");
	await client.webhooks.install(createTarget(), "tv");
	deliveries = [];
	await fake.addHistoryEvent({ event: "imported", title: "Night Signal", partCount: 8 });
	expect(deliveries).toHaveLength(eventCount);
});

test("an installed webhook receives health warnings", async () => {
	const { client, fake } = connectManager(fakes, "sonarr");
	await client.webhooks.install(createTarget(), "tv");
	await fake.setHealthIssues([{ source: "UpdateCheck", type: "warning", message: "Update" }]);
	expect(deliveries.at(-1)?.body).toMatchObject({ eventType: "Health", type: "UpdateCheck" });
});

test("installing fails with the server's message when the relay refuses the test event", async () => {
	const { client } = connectManager(fakes, "radarr");
	await expect(client.webhooks.install(createTarget(`${url}-unknown`), "tv")).rejects.toMatchObject(
		{
			failure: { kind: "request_rejected", serverMessage: "Unable to send test message" },
		},
	);
});

test("completes a webhook that the user created by hand, and keeps its name", async () => {
	const { client, fake } = connectManager(fakes, "radarr");
	fake.notifications.items.push({
		id: 9,
		name: "Phone",
		implementation: "Webhook",
		fields: [{ name: "url", value: url }],
	});
	expect(await client.webhooks.getStatus(createTarget())).toMatchObject({ state: "outdated" });
	await client.webhooks.install(createTarget(), "tv");
	expect(fake.notifications.items).toMatchObject([{ id: 9, name: "Phone", onGrab: true }]);
});

test("removing leaves the user's other Servarr webhooks", async () => {
	const { client, fake } = connectManager(fakes, "radarr");
	fake.notifications.items.push({
		id: 9,
		name: "Chat",
		implementation: "Webhook",
		fields: [{ name: "url", value: `${url}-chat` }],
	});
	await client.webhooks.remove(createTarget());
	expect(fake.notifications.items).toMatchObject([{ name: "Chat" }]);
});

test("installing keeps Listenarr's other settings and webhooks", async () => {
	const { client, fake } = connectManager(fakes, "listenarr");
	fake.settings.webhooks.push({
		id: "chat",
		name: "Chat",
		url: `${url}-chat`,
		triggers: [],
		isEnabled: true,
	});
	await client.webhooks.install(createTarget(), "tv");
	expect(fake.settings).toMatchObject({
		outputPath: "/data/audiobooks",
		webhooks: [{ name: "Chat" }, { name: "Cuestack a1b2c3d4" }],
	});
});

test.each([
	["sonarr", "Basalt", "ManualInteractionRequired"],
	["radarr", "Low Tide", "ManualInteractionRequired"],
	["lidarr", "Sundial", "ImportFailure"],
] as const)(
	"an installed webhook receives a blocked import of %s",
	async (name, title, eventType) => {
		const { client, fake } = connectManager(fakes, name);
		const tracked = fake.addDownload({ title });
		await client.webhooks.install(createTarget(), "tv");
		await fake.blockImport(tracked);
		expect(deliveries.at(-1)?.body).toMatchObject({ eventType });
	},
);

test.each([
	["lidarr", "Sundial", { eventType: "DownloadFailure" }],
	["listenarr", "Signal Fires", { content: "[Failed]" }],
] as const)("an installed webhook receives a failed download of %s", async (name, title, body) => {
	const { client, fake } = connectManager(fakes, name);
	await client.webhooks.install(createTarget(), "tv");
	await fake.addHistoryEvent({ event: "failed", title });
	expect(deliveries.at(-1)?.body).toMatchObject(body);
});

test("a webhook on Sonarr 3 is complete without the flag that this version lacks", async () => {
	fakes.stack.reset({ versions: { sonarr: "3.0.9.1549" } });
	const { client } = connectManager(fakes, "sonarr");
	await client.webhooks.install(createTarget(), "tv");
	expect(await client.webhooks.getStatus(createTarget())).toMatchObject({ state: "installed" });
});

describe("a webhook that release 1 installed", () => {
	async function connectWithOldWebhook() {
		const { client, fake } = connectManager(fakes, "radarr");
		await client.webhooks.install(createTarget(), "tv");
		const changes = { name: "Cuestack", onManualInteractionRequired: false };
		Object.assign(fake.notifications.items[0] ?? {}, changes);
		return { webhooks: client.webhooks, fake };
	}

	test("is outdated", async () => {
		const { webhooks } = await connectWithOldWebhook();
		expect(await webhooks.getStatus(createTarget())).toMatchObject({ state: "outdated" });
	});

	test("gets the missing event and the account's name from an update", async () => {
		const { webhooks, fake } = await connectWithOldWebhook();
		await webhooks.install(createTarget(), "tv");
		expect(fake.notifications.items).toMatchObject([
			{ name: "Cuestack a1b2c3d4", onManualInteractionRequired: true },
		]);
	});

	test("is found by its previous URL after a rotation", async () => {
		const { webhooks, fake } = await connectWithOldWebhook();
		await webhooks.install({ ...createTarget(`${url}-rotated`), previousUrl: url }, "tv");
		expect(fake.notifications.items).toHaveLength(1);
	});

	test("is not taken over by another account", async () => {
		const { webhooks } = await connectWithOldWebhook();
		const otherTarget = { url: `${url}-other`, accountUid: OTHER_ACCOUNT_UID };
		expect(await webhooks.getStatus(otherTarget)).toMatchObject({ state: "absent" });
	});
});
