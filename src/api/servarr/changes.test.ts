import { createFetchTransport } from "~/platform/transport/fetch-transport";
import { connectManager } from "../../../dev/testing/managers";
import { openNodeSocket } from "../../../dev/testing/node-socket";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import type { Connection } from "../http/http-client";

const fakes = setUpFakeStack();
const MANAGER_NAMES = ["sonarr", "radarr", "lidarr"] as const;
const BROWSER_TRANSPORT = createFetchTransport(fetch, true);
const PROXY_HEADERS = [{ name: "CF-Access-Client-Id", value: "proxy-secret" }];

let unsubscribe: (() => void) | null = null;
afterEach(() => unsubscribe?.());

function subscribe(name: (typeof MANAGER_NAMES)[number], overrides?: Partial<Connection>) {
	const { client, fake } = connectManager(fakes, name, overrides);
	const handlers = { onConnect: jest.fn(), onChange: jest.fn(), onDisconnect: jest.fn() };
	unsubscribe = client.changes.subscribe(openNodeSocket, handlers);
	return { client, fake, ...handlers };
}

async function connect(...parameters: Parameters<typeof subscribe>) {
	const subscription = subscribe(...parameters);
	await waitUntil(() => expect(subscription.onConnect).toHaveBeenCalled());
	return subscription;
}

function createSecretsWithProxyHeader() {
	return { ...fakes.stack.getSecrets("radarr"), headers: PROXY_HEADERS };
}

describe.each(MANAGER_NAMES)("%s", (name) => {
	test("announces a changed title", async () => {
		const { fake, onChange } = await connect(name);
		for (const title of fake.library.titles.slice(2, 3)) fake.announceTitle(title);
		await waitUntil(() => expect(onChange).toHaveBeenCalledWith({ type: "title", titleId: 3 }));
	});

	test("announces a deleted title", async () => {
		const { client, onChange } = await connect(name);
		await client.deleteTitle(3, { deleteFiles: false, addExclusion: false });
		await waitUntil(() =>
			expect(onChange).toHaveBeenCalledWith({ type: "title_deleted", titleId: 3 }),
		);
	});

	test("lists the title of an import after the cursor, and only once", async () => {
		const { client, fake } = connectManager(fakes, name);
		const cursor = await client.changes.getHistoryCursor();
		await fake.addHistoryEvent({
			event: "imported",
			title: fake.library.titles[2]?.catalog.title ?? "",
		});

		const first = await client.changes.listChangedTitles(cursor);
		const second = await client.changes.listChangedTitles(first.cursor);

		expect(first.titleIds).toContain(3);
		expect(second.titleIds).toEqual([]);
	});
});

test("takes a message about an episode for a change of its series", async () => {
	const { fake, onChange } = await connect("sonarr");
	fake.hub.publish("episode", { action: "updated", resource: { id: 77, seriesId: 4 } });
	await waitUntil(() => expect(onChange).toHaveBeenCalledWith({ type: "title", titleId: 4 }));
});

test("reports a message of Sonarr 5 once, although both of its APIs send it", async () => {
	fakes.stack.reset({ versions: { sonarr: "5.0.0.1" } });
	const { fake, onChange } = await connect("sonarr");
	fake.hub.publish("tag");
	fake.hub.publish("health");
	await waitUntil(() => expect(onChange).toHaveBeenCalledWith({ type: "health" }));
	expect(onChange.mock.calls.filter(([{ type }]) => type === "tags")).toHaveLength(1);
});

test("reports a refused key as a disconnection", async () => {
	const secrets = { ...fakes.stack.getSecrets("radarr"), apiKey: "wrong" };
	const { onConnect, onDisconnect } = subscribe("radarr", { secrets });
	await waitUntil(() => expect(onDisconnect).toHaveBeenCalledTimes(1));
	expect(onConnect).not.toHaveBeenCalled();
});

test("sends the key and the proxy's header as headers on a phone", async () => {
	const secrets = createSecretsWithProxyHeader();
	await connect("radarr", { secrets });
	expect(fakes.stack.listRequests("radarr")).toMatchObject([
		{
			path: "/signalr/messages",
			headers: { "x-api-key": secrets.apiKey, "cf-access-client-id": "proxy-secret" },
		},
	]);
});

test("passes the key as access_token in a browser", async () => {
	await connect("radarr", { transport: BROWSER_TRANSPORT });
	expect(fakes.stack.listRequests("radarr")[0]?.path).toBe(
		`/signalr/messages?access_token=${fakes.stack.getSecrets("radarr").apiKey}`,
	);
});

test("opens no socket in a browser for an instance with proxy credentials", () => {
	subscribe("radarr", { transport: BROWSER_TRANSPORT, secrets: createSecretsWithProxyHeader() });
	expect(unsubscribe).toBeNull();
});

test("opens no socket to an address whose certificate is pinned", () => {
	const baseUrl = fakes.stack.getDirectUrl("radarr").replace("http", "https");
	subscribe("radarr", { baseUrl, allowInsecure: true });
	expect(unsubscribe).toBeNull();
});
