import { randomUUID } from "node:crypto";
import { runWrite } from "~/queries/create-write";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createRuntime } from "~/runtime/create-runtime";
import { accountAtom, readSessionToken, wasSessionRevokedAtom } from "~/state/account";
import { type Backend, startBackend } from "../../../dev/backend/backend";
import { signInTestAccount } from "../../../dev/backend/test-account";
import { launchRuntime } from "../../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../../dev/testing/memory-dependencies";
import {
	deleteAccount,
	exportAccount,
	getAccountQuery,
	getSessionsQuery,
	requestSignInCode,
	signIn,
	signOut,
} from "./account";
import { revokeSessionWrite } from "./account-writes";
import { callBackend, endSession } from "./backend";

let backend: Backend;
let runtime: AppRuntime;
let dependencies: ReturnType<typeof createMemoryDependencies>;
let email: string;

beforeAll(async () => {
	backend = await startBackend({ publicUrl: "https://cuestack.example" });
});
afterAll(() => backend.stop());

beforeEach(async () => {
	dependencies = { ...createMemoryDependencies("", fetch), backend: { url: backend.url } };
	runtime = await launchRuntime(dependencies);
	email = `${randomUUID()}@example.com`;
	await requestSignInCode(runtime, email);
	await signIn(runtime, email, await backend.mail.waitForCode(email));
});
afterEach(() => runtime.queryClient.clear());

function refreshAccount() {
	return runtime.queryClient.fetchQuery({ ...getAccountQuery(runtime), staleTime: 0 });
}

async function getTokenStatus(token: string | null) {
	const headers = { Authorization: `Bearer ${token}` };
	return (await fetch(`${backend.url}/account`, { headers })).status;
}

function disconnectServer() {
	dependencies.transport.send = () => Promise.reject(new TypeError("Network request failed"));
}

test("the account survives a relaunch", () => {
	expect(createRuntime(dependencies).store.get(accountAtom)).toMatchObject({ email, isPro: false });
});

test("the token is kept out of plain storage", async () => {
	const { settingsStore, cacheStore } = dependencies;
	const settings = settingsStore.getAllKeys().map((key) => settingsStore.getString(key));

	const token = await readSessionToken(runtime.store);

	expect(await getTokenStatus(token)).toBe(200);
	expect(JSON.stringify([settings, await cacheStore.entries()])).not.toContain(token);
});

test("signing out revokes the session on the server", async () => {
	const token = await readSessionToken(runtime.store);

	await signOut(runtime);

	expect(await getTokenStatus(token)).toBe(401);
	expect(await readSessionToken(runtime.store)).toBeNull();
});

test("a sign-out that does not reach the server keeps the session", async () => {
	disconnectServer();

	await expect(signOut(runtime)).rejects.toMatchObject({ code: "unavailable" });
	expect(runtime.store.get(accountAtom)?.email).toBe(email);
});

test("a 401 signs the user out and removes the account's queries", async () => {
	const otherDevice = await signInTestAccount(backend, email);
	await otherDevice.client.DELETE("/account");

	await refreshAccount().catch(() => undefined);

	expect(runtime.store.get(accountAtom)).toBeNull();
	expect(runtime.store.get(wasSessionRevokedAtom)).toBe(true);
	expect(runtime.queryClient.getQueryCache().getAll()).toEqual([]);
	expect(await readSessionToken(runtime.store)).toBeNull();
});

test("an unreachable server keeps the last known account", async () => {
	disconnectServer();

	await expect(refreshAccount()).rejects.toMatchObject({ code: "unavailable" });
	expect(runtime.store.get(accountAtom)?.email).toBe(email);
});

test("a restored backup, which has the account but no token, is signed out", async () => {
	await dependencies.secretStore.clear();

	await refreshAccount().catch(() => undefined);

	expect(runtime.store.get(accountAtom)).toBeNull();
});

test("a secure store that cannot be read does not sign the user out", async () => {
	dependencies.secretStore.getSecret = () => Promise.reject(new Error("The Keychain is locked"));

	await expect(refreshAccount()).rejects.toMatchObject({ code: "unavailable" });
	expect(runtime.store.get(accountAtom)?.email).toBe(email);
});

test("a response that arrives after the session ended is discarded", async () => {
	const { send } = dependencies.transport;
	dependencies.transport.send = async (request) => {
		const response = await send({ ...request, signal: new AbortController().signal });
		await endSession(runtime);
		return response;
	};

	const request = callBackend(runtime, (api) => api.GET("/account"));

	await expect(request).rejects.toMatchObject({ code: "cancelled" });
});

test("lists this device first, under its model name", async () => {
	await signInTestAccount(backend, email);

	const sessions = await runtime.queryClient.fetchQuery(getSessionsQuery(runtime));

	expect(sessions).toMatchObject([
		{ deviceName: dependencies.device.name, isCurrent: true },
		{ deviceName: "Test device", isCurrent: false },
	]);
});

test("revoking a device invalidates only its token", async () => {
	const otherDevice = await signInTestAccount(backend, email);
	const [, otherSession] = await runtime.queryClient.fetchQuery(getSessionsQuery(runtime));

	await runWrite(runtime, revokeSessionWrite, {
		sessionId: String(otherSession?.id),
		name: "Tablet",
	});

	expect(await getTokenStatus(otherDevice.token)).toBe(401);
	expect(await getTokenStatus(await readSessionToken(runtime.store))).toBe(200);
	expect(runtime.queryClient.getQueryData(getSessionsQuery(runtime).queryKey)).toHaveLength(1);
});

test("the export is the server's complete JSON", async () => {
	const headers = { Authorization: `Bearer ${await readSessionToken(runtime.store)}` };
	const expected = await (await fetch(`${backend.url}/account/export`, { headers })).json();

	await exportAccount(runtime);

	const [text = ""] = dependencies.exportFiles.files.values();
	expect(JSON.parse(text)).toEqual({ ...expected, exportedAt: expect.any(String) });
});

test.each([
	["deleting the account", deleteAccount],
	["signing out", signOut],
])("%s also removes the exported file", async (_name, leaveAccount) => {
	await exportAccount(runtime);

	await leaveAccount(runtime);

	expect(runtime.store.get(accountAtom)).toBeNull();
	expect(dependencies.exportFiles.files.size).toBe(0);
});
