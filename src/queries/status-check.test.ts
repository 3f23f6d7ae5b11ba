import { createRuntime } from "~/create-runtime";
import { SERVICE_TYPES } from "~/models/instance";
import { getInstanceCheck, isConnectedAtom } from "~/state/instance-checks";
import { removeInstanceSecrets } from "~/state/instance-secrets";
import { setUpInstance } from "../../dev/testing/instance-setup";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { getClient } from "./instance-query";
import { checkInstance, retryInstance, testInstance } from "./status-check";

const fakes = setUpFakeStack();
const HOME = "http://nas:1000";
const AWAY = "https://media.example.com";
const WRONG_PASSWORD = { secrets: { password: "wrong" } };

function countLogins(): number {
	return fakes.stack.listRequests("qbittorrent").filter(({ path }) => path.endsWith("/login"))
		.length;
}

describe.each(SERVICE_TYPES)("%s", (type) => {
	test("is online with its version", async () => {
		const { getCheck } = await setUpInstance(fakes.stack, type);
		expect(getCheck()).toMatchObject({ status: "online", version: expect.stringMatching(/^\d/) });
	});

	test.each([
		["auth_failed", { type: "status", status: 401 }],
		["auth_failed", { type: "status", status: 403 }],
		["offline", { type: "reset" }],
		["offline", { type: "html" }],
	] as const)("is %s for the fault %j, in Test too", async (status, fault) => {
		fakes.stack.setFault(type, fault);
		const { runtime, instance, secrets, getCheck } = await setUpInstance(fakes.stack, type);
		const { failure } = getCheck();
		expect(getCheck().status).toBe(status);
		expect(await testInstance(runtime, undefined, instance, secrets)).toMatchObject({ failure });
	});
});

test("shares one request between concurrent checks", async () => {
	const { runtime, instance } = await setUpInstance(fakes.stack, "sonarr");
	await Promise.all([checkInstance(runtime, instance.id), checkInstance(runtime, instance.id)]);
	expect(fakes.stack.listRequests("sonarr")).toHaveLength(2);
});

test("probes the instance whatever the device reports about its network", async () => {
	const { runtime, check } = await setUpInstance(fakes.stack, "sonarr");
	runtime.store.set(isConnectedAtom, false);
	expect((await check()).status).toBe("online");
});

test("reports secrets that are missing from the secure store", async () => {
	const { runtime, instance } = await setUpInstance(fakes.stack, "sonarr");
	await removeInstanceSecrets(runtime.dependencies.secretStore, instance.id);
	const relaunched = createRuntime(runtime.dependencies);
	await checkInstance(relaunched, instance.id);
	expect(getInstanceCheck(relaunched.store, instance.id).failure?.kind).toBe("secrets_unavailable");
});

test("stays online after a write is refused with 403", async () => {
	const { runtime, instance, check } = await setUpInstance(fakes.stack, "qbittorrent");
	fakes.stack.setFault("qbittorrent", { type: "status", status: 403, match: "transfer/" });
	const client = await getClient(runtime, instance.id, "downloads");
	await expect(client.setSpeedLimit(1024)).rejects.toMatchObject({ failure: { httpStatus: 403 } });
	expect((await check()).status).toBe("online");
});

describe("a rejected password", () => {
	test("is sent once in an hour of checks and polls", async () => {
		const { runtime, instance, check } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
			WRONG_PASSWORD,
		);
		for (let minute = 0; minute < 60; minute += 1) {
			await check();
			await expect(getClient(runtime, instance.id, "downloads")).rejects.toMatchObject({
				kind: "auth_failed",
			});
		}
		expect(countLogins()).toBe(1);
	});

	test("is not sent again after a relaunch", async () => {
		const { runtime, instance } = await setUpInstance(fakes.stack, "qbittorrent", WRONG_PASSWORD);
		await checkInstance(createRuntime(runtime.dependencies), instance.id);
		expect(countLogins()).toBe(1);
	});

	test("is sent once more by Retry", async () => {
		const { runtime, instance, check } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
			WRONG_PASSWORD,
		);
		await retryInstance(runtime, instance.id);
		await check();
		expect(countLogins()).toBe(2);
	});

	test("works again after a Test shows that the server accepts it", async () => {
		const { runtime, instance, secrets, check } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
			WRONG_PASSWORD,
		);
		fakes.stack.reset({ secrets: { qbittorrent: WRONG_PASSWORD.secrets } });
		await testInstance(runtime, instance.id, instance, secrets);
		expect(await check()).toMatchObject({ status: "online", isLoginBlocked: false });
	});

	test("stays blocked after a Test that it fails", async () => {
		const { runtime, instance, secrets, check } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
			WRONG_PASSWORD,
		);
		await testInstance(runtime, instance.id, instance, secrets);
		await check();
		expect(countLogins()).toBe(2);
	});
});

describe("Test of unsaved credentials", () => {
	test("records its result as the status", async () => {
		const { runtime, instance, secrets, getCheck } = await setUpInstance(fakes.stack, "sonarr");
		await testInstance(runtime, instance.id, instance, { ...secrets, apiKey: "wrong" });
		expect(getCheck().status).toBe("auth_failed");
	});

	test("does not stop an instance whose saved password works", async () => {
		const { runtime, instance, secrets, check } = await setUpInstance(fakes.stack, "qbittorrent");
		await testInstance(runtime, instance.id, instance, { ...secrets, password: "typo" });
		expect((await check()).status).toBe("online");
	});
});

describe("second address", () => {
	async function setUpAtHome() {
		const fakeUrl = fakes.stack.getDirectUrl("sonarr");
		return setUpInstance(fakes.stack, "sonarr", {
			settings: { baseUrl: HOME, fallbackUrl: AWAY },
			routes: { [HOME]: fakeUrl, [AWAY]: fakeUrl },
		});
	}

	const respondAsRouter = () => new Response("<html>Router</html>");

	test("is selected on leaving home and released on returning", async () => {
		const { virtualNetwork, check } = await setUpAtHome();
		const homeRoutes = virtualNetwork.routes;
		virtualNetwork.routes = { [AWAY]: fakes.stack.getDirectUrl("sonarr") };
		expect(await check()).toMatchObject({ status: "online", usesFallbackUrl: true });
		virtualNetwork.routes = homeRoutes;
		expect(await check()).toMatchObject({ status: "online", usesFallbackUrl: false });
	});

	test.each([
		[
			"a change of network",
			(clients: { discardSelections(): void }) => clients.discardSelections(),
		],
		["a suspension", () => jest.spyOn(Date, "now").mockReturnValue(Date.now() + 900_000)],
	])("is probed before the first request after %s", async (_description, changeNetwork) => {
		const { runtime, instance, virtualNetwork } = await setUpAtHome();
		virtualNetwork.routes[HOME] = respondAsRouter;
		virtualNetwork.requests.length = 0;
		changeNetwork(runtime.clients);
		const titles = await (await getClient(runtime, instance.id, "library")).listTitles();
		jest.restoreAllMocks();
		expect(titles).not.toHaveLength(0);
		expect(JSON.stringify(virtualNetwork.listRequests(HOME))).not.toContain("dev-sonarr-key");
	});

	test("is not probed again for each request", async () => {
		const { runtime, instance, virtualNetwork } = await setUpAtHome();
		virtualNetwork.requests.length = 0;
		await (await runtime.clients.getClient(instance.id)).getStatus();
		expect(virtualNetwork.requests).toHaveLength(1);
	});
});
