import { randomUUID } from "node:crypto";
import { checkEvents } from "~/notifications/event-check";
import { selectMode } from "~/notifications/settings";
import { requestSignInCode, signIn } from "~/queries/account/account";
import { createBillingService } from "~/queries/account/billing";
import { getRelayQuery } from "~/queries/account/relay";
import { installWebhooksWrite } from "~/queries/account/webhook-writes";
import { runWrite } from "~/queries/create-write";
import type { AppRuntime } from "~/runtime/app-runtime";
import { type Backend, startBackend } from "../backend/backend";
import { type LoopbackServer, serveBadGateway } from "../backend/loopback-server";
import { connectFakes } from "../entry/connect-fakes";
import type { FakeRadarr } from "../fake-servers/radarr/server";
import type { FakeStack } from "../fake-servers/stack";
import { launchRuntime } from "./launch-runtime";
import { createMemoryDependencies, type MemoryDependencies } from "./memory-dependencies";
import { setUpFakeStack } from "./node-stack";

const BACKEND_START_TIMEOUT_MS = 120_000;

type SignedInDevice = {
	runtime: AppRuntime;
	dependencies: MemoryDependencies;
	email: string;
};

type AccountStack = {
	readonly stack: FakeStack;
	readonly backend: Backend;
	/** Signs a new device in. The default address is a new one, and is also the store user. */
	launchDevice(email?: string): Promise<SignedInDevice>;
	/** Connects Radarr and Sonarr, and buys Pro. */
	subscribeWithInstances(runtime: AppRuntime): Promise<void>;
	/** Selects cloud push, sets up the webhooks and runs the first check. */
	startCloudPush(runtime: AppRuntime): Promise<void>;
	/** While true, the proxy answers 502 to the app and to every webhook. */
	setServerDown(isDown: boolean): void;
	/** Makes Radarr grab a release, which calls its webhooks. */
	grabMovie(): Promise<unknown>;
};

/** Starts the fake stack and the real server for the current Jest file. */
export function setUpAccountStack(): AccountStack {
	const fakes = setUpFakeStack();
	const runtimes: AppRuntime[] = [];
	let backend: Backend;
	let badGateway: LoopbackServer;
	const setServerDown = (isDown: boolean) =>
		fakes.stack.proxy.mount("backend", isDown ? badGateway.url : backend.url);
	beforeAll(async () => {
		const { url, proxy } = fakes.stack;
		backend = await startBackend({ publicUrl: `${url}/backend`, proxy });
		badGateway = await serveBadGateway();
	}, BACKEND_START_TIMEOUT_MS);
	beforeEach(() => {
		setServerDown(false);
		backend.push.reset();
		backend.store.reset();
	});
	afterEach(() => {
		for (const { queryClient } of runtimes.splice(0)) queryClient.clear();
	});
	afterAll(() => Promise.all([backend.stop(), badGateway.stop()]));
	return {
		get stack() {
			return fakes.stack;
		},
		get backend() {
			return backend;
		},
		async launchDevice(email = `${randomUUID()}@example.com`) {
			const dependencies = createMemoryDependencies(fakes.stack.url, fetch);
			dependencies.billing.storeUser = email;
			const runtime = await launchRuntime(dependencies);
			runtimes.push(runtime);
			await requestSignInCode(runtime, email);
			await signIn(runtime, email, await backend.mail.waitForCode(email));
			return { runtime, dependencies, email };
		},
		async subscribeWithInstances(runtime) {
			await connectFakes(runtime, fakes.stack.url, ["radarr", "sonarr"]);
			await createBillingService(runtime).purchase();
		},
		async startCloudPush(runtime) {
			await selectMode(runtime, "cloud");
			await runWrite(runtime, installWebhooksWrite, {});
			await checkEvents(runtime);
		},
		setServerDown,
		grabMovie: () =>
			fakes.stack
				.getService<FakeRadarr>("radarr")
				.addHistoryEvent({ event: "grabbed", title: "Low Tide" }),
	};
}

export async function fetchWebhookUrl(runtime: AppRuntime): Promise<string> {
	return (await runtime.queryClient.fetchQuery(getRelayQuery(runtime))).webhookUrl;
}

/** Fails each request whose URL contains `urlPart`, until the returned function is called. */
export function blockRequests({ transport }: MemoryDependencies, urlPart: string): () => void {
	const { send } = transport;
	transport.send = (request) =>
		request.url.includes(urlPart) ? Promise.reject(new TypeError("Network")) : send(request);
	return () => {
		transport.send = send;
	};
}
