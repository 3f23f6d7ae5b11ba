import { QueryObserver } from "@tanstack/react-query";
import NodeWebSocket from "ws";
import { createSocketOpener } from "~/platform/socket";
import { getAccountQuery } from "~/queries/account/account";
import type { AppRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { instancesAtom } from "~/state/instances";
import { activeModeAtom } from "~/state/notifications";
import { signInTestAccount } from "../../dev/backend/test-account";
import { setUpAccountStack } from "../../dev/testing/account-stack";
import type { MemoryDependencies } from "../../dev/testing/memory-dependencies";
import { waitUntil } from "../../dev/testing/wait-until";
import { checkEvents } from "./event-check";
import { openLiveConnection } from "./live-connection";
import { selectMode, setInstanceMuted } from "./settings";

const servers = setUpAccountStack();
let dependencies: MemoryDependencies;
let runtime: AppRuntime;
let email: string;

beforeEach(async () => {
	({ dependencies, runtime, email } = await servers.launchDevice());
});

let sockets: NodeWebSocket[];
let messageCount: number;
const cleanups: (() => void)[] = [];

afterEach(() => {
	for (const cleanup of cleanups.splice(0)) cleanup();
});

async function enterCloudMode() {
	await servers.subscribeWithInstances(runtime);
	await selectMode(runtime, "cloud");
}

/** Resolves when the server has authenticated the socket. */
async function openConnection() {
	sockets = [];
	messageCount = 0;
	class RecordedSocket extends NodeWebSocket {
		constructor(url: string) {
			super(url);
			sockets.push(this.on("message", () => messageCount++));
		}
	}
	runtime.dependencies.openSocket = createSocketOpener(
		RecordedSocket as unknown as typeof WebSocket,
	);
	const observer = new QueryObserver(runtime.queryClient, getAccountQuery(runtime));
	cleanups.push(
		observer.subscribe(() => undefined),
		openLiveConnection(runtime),
	);
	await waitUntil(() => expect(messageCount).toBe(1));
}

test("brings a lapse to the open app", async () => {
	await enterCloudMode();
	await openConnection();
	await dependencies.billing.lapseSubscription();
	await waitUntil(() => expect(runtime.store.get(activeModeAtom)).toBe("local"));
});

test("signs the app out when another device deletes the account", async () => {
	await openConnection();
	await (await signInTestAccount(servers.backend, email)).client.DELETE("/account");
	await waitUntil(() => expect(runtime.store.get(accountAtom)).toBeNull());
});

test("reconnects after the connection is lost", async () => {
	await openConnection();
	sockets[0]?.terminate();
	await waitUntil(() => expect(messageCount).toBe(2));
});

test.each([
	["a browser shows a relayed event", true, ["Grabbed by Radarr"]],
	["a phone leaves a relayed event to its push message", false, []],
])("%s", async (_title, isBrowser, expectedTitles) => {
	await servers.subscribeWithInstances(runtime);
	await servers.startCloudPush(runtime);
	await openConnection();
	runtime.dependencies.transport.isBrowser = isBrowser;
	await servers.grabMovie();
	await waitUntil(() => expect(messageCount).toBe(2));
	expect(dependencies.notifier.notifications.map(({ title }) => title)).toEqual(expectedTitles);
});

describe("in a browser", () => {
	const listTitles = () => dependencies.notifier.notifications.map(({ title }) => title);

	beforeEach(async () => {
		dependencies.notifier.push = undefined;
		await servers.subscribeWithInstances(runtime);
		await servers.startCloudPush(runtime);
	});

	async function relayGrab() {
		await openConnection();
		runtime.dependencies.transport.isBrowser = true;
		await servers.grabMovie();
		await waitUntil(() => expect(messageCount).toBe(2));
	}

	test("a check does not repeat a relayed event", async () => {
		await relayGrab();
		const [relayed] = dependencies.notifier.notifications;
		await checkEvents(runtime);
		expect(dependencies.notifier.notifications).toEqual([relayed]);
	});

	test("a check announces an event that was relayed while the tab was closed", async () => {
		await servers.grabMovie();
		await checkEvents(runtime);
		expect(listTitles()).toEqual(["Grabbed by Radarr"]);
	});

	test("a relayed event of a muted instance is not shown", async () => {
		for (const { id } of runtime.store.get(instancesAtom))
			await setInstanceMuted(runtime, id, true);
		await relayGrab();
		expect(listTitles()).toEqual([]);
	});
});
