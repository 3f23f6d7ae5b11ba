import type { Connection } from "~/api/http/http-client";
import { createFetchTransport } from "~/platform/transport/fetch-transport";
import type { FakeStack } from "../fake-servers/stack";
import type { FakeName } from "../test-logins";

/** node-environment.js sets it. */
declare function startFakeStack(): Promise<FakeStack>;

export type NodeStack = {
	readonly stack: FakeStack;
	/** A connection to the fake's own port with its test login, as on a phone. */
	createConnection(name: FakeName, overrides?: Partial<Connection>): Connection;
};

/** Starts the fake stack for the current Jest file and resets it before each test. */
export function setUpFakeStack(): NodeStack {
	let stack: FakeStack;
	beforeAll(async () => {
		stack = await startFakeStack();
	});
	beforeEach(() => stack.reset());
	afterAll(() => stack.stop());
	return {
		get stack() {
			return stack;
		},
		createConnection: (name, overrides) => ({
			instanceId: name,
			transport: createFetchTransport(fetch, false),
			baseUrl: stack.getDirectUrl(name),
			allowInsecure: false,
			secrets: stack.getSecrets(name),
			...overrides,
		}),
	};
}
