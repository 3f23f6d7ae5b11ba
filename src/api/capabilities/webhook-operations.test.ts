import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { closeServer, listen } from "../../../dev/fake-servers/listen";
import { connectManager } from "../../../dev/testing/managers";
import { setUpFakeStack } from "../../../dev/testing/node-stack";

const fakes = setUpFakeStack();

let deliveries: { path?: string; body: unknown }[] = [];
let url = "";
const receiver = createServer(async (request, response) => {
	deliveries.push({ path: request.url, body: await json(request) });
	response.writeHead(request.url?.includes("unknown") ? 404 : 202).end();
});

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
		await client.webhooks.install(url);
		deliveries = [];
		return { webhooks: client.webhooks, fake };
	}

	test("has no webhook at first", async () => {
		expect(await connectManager(fakes, name).client.webhooks.getState(url)).toBe("absent");
	});

	test("reports an installed webhook", async () => {
		expect(await (await connectWithWebhook()).webhooks.getState(url)).toBe("installed");
	});

	test("an installed webhook receives grabs and imports", async () => {
		const { fake } = await connectWithWebhook();
		await fake.addHistoryEvent({ event: "grabbed", title });
		await fake.addHistoryEvent({ event: "imported", title });
		expect(deliveries).toMatchObject([{ body: grab }, { body: imported }]);
	});

	test("reports a webhook with the previous URL as outdated", async () => {
		expect(await (await connectWithWebhook()).webhooks.getState(`${url}-rotated`)).toBe("outdated");
	});

	test("recognizes the webhook whatever instance id its URL names", async () => {
		const { webhooks } = await connectWithWebhook();
		expect(await webhooks.getState(`${url}/?instance=other-device`)).toBe("installed");
	});

	test("lists the events that an installed webhook sends", async () => {
		const { webhooks } = await connectWithWebhook();
		expect(await webhooks.listSentEvents(url)).toEqual(
			name === "listenarr" ? ["grab", "download"] : ["grab", "download", "health"],
		);
	});

	test("lists no event for a webhook with the previous URL", async () => {
		const { webhooks } = await connectWithWebhook();
		expect(await webhooks.listSentEvents(`${url}-rotated`)).toEqual([]);
	});

	test("installing with a new URL replaces the previous one", async () => {
		const { webhooks, fake } = await connectWithWebhook();
		await webhooks.install(`${url}-rotated`);
		deliveries = [];
		await fake.addHistoryEvent({ event: "grabbed", title });
		expect(deliveries).toMatchObject([{ path: "/hook/secret-rotated" }]);
	});

	test("the test posts one event", async () => {
		await (await connectWithWebhook()).webhooks.test(url);
		expect(deliveries).toHaveLength(1);
	});

	test("the test fails when the webhook is absent", async () => {
		await expect(connectManager(fakes, name).client.webhooks.test(url)).rejects.toMatchObject({
			kind: "not_found",
		});
	});

	test("removes the webhook", async () => {
		const { webhooks } = await connectWithWebhook();
		await webhooks.remove(url);
		expect(await webhooks.getState(url)).toBe("absent");
	});
});

test.each([
	["4.0.20.3012", 1],
	["3.0.9.1549", 8],
])("Sonarr %s reports an imported pack of 8 in %d events", async (version, eventCount) => {
	fakes.stack.reset({ versions: { sonarr: version } });
	const { client, fake } = connectManager(fakes, "sonarr");
	await client.webhooks.install(url);
	deliveries = [];
	await fake.addHistoryEvent({ event: "imported", title: "Night Signal", partCount: 8 });
	expect(deliveries).toHaveLength(eventCount);
});

test("an installed webhook receives health warnings", async () => {
	const { client, fake } = connectManager(fakes, "sonarr");
	await client.webhooks.install(url);
	await fake.setHealthIssues([{ source: "UpdateCheck", type: "warning", message: "Update" }]);
	expect(deliveries.at(-1)?.body).toMatchObject({ eventType: "Health", type: "UpdateCheck" });
});

test("installing fails with the server's message when the relay refuses the test event", async () => {
	const { client } = connectManager(fakes, "radarr");
	await expect(client.webhooks.install(`${url}-unknown`)).rejects.toMatchObject({
		failure: { kind: "request_rejected", serverMessage: "Unable to send test message" },
	});
});

test("completes a webhook that the user created by hand, and keeps its name", async () => {
	const { client, fake } = connectManager(fakes, "radarr");
	fake.notifications.items.push({
		id: 9,
		name: "Phone",
		implementation: "Webhook",
		fields: [{ name: "url", value: url }],
	});
	expect(await client.webhooks.getState(url)).toBe("outdated");
	await client.webhooks.install(url);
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
	await client.webhooks.remove(url);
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
	await client.webhooks.install(url);
	expect(fake.settings).toMatchObject({
		outputPath: "/data/audiobooks",
		webhooks: [{ name: "Chat" }, { name: "Cuestack" }],
	});
});
