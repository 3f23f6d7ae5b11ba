import { SERVICE_TYPES } from "~/models/instances/instance";
import { getClient } from "~/queries/instance-query";
import { createRuntime } from "~/runtime/create-runtime";
import { getInstanceCheck, isConnectedAtom } from "~/state/instance-checks";
import { removeInstanceSecrets } from "~/state/instance-secrets";
import { setUpInstance } from "../../../dev/testing/instance-setup";
import { setUpFakeStack } from "../../../dev/testing/node-stack";
import { waitUntil } from "../../../dev/testing/wait-until";
import { checkInstance, discardNetworkState, retryInstance, testInstance } from "./status-check";

const fakes = setUpFakeStack();
const BASE_URL = "http://nas:1000";
const FALLBACK_URL = "https://media.example.com";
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

test("does not share a check that started before a change of network", async () => {
	const { runtime, settings, virtualNetwork, runCheck } = await setUpInstance(
		fakes.stack,
		"sonarr",
	);
	const workingRoutes = virtualNetwork.routes;
	virtualNetwork.routes = { [settings.baseUrl]: "hang" };
	runCheck();
	await waitUntil(() => expect(virtualNetwork.requests).toHaveLength(2));

	virtualNetwork.routes = workingRoutes;
	discardNetworkState(runtime);
	expect((await runCheck()).status).toBe("online");
});

test("probes the instance whatever the device reports about its network", async () => {
	const { runtime, runCheck } = await setUpInstance(fakes.stack, "sonarr");
	runtime.store.set(isConnectedAtom, false);
	expect((await runCheck()).status).toBe("online");
});

test("reports secrets that are missing from the secure store", async () => {
	const { runtime, instance } = await setUpInstance(fakes.stack, "sonarr");
	await removeInstanceSecrets(runtime.dependencies.secretStore, instance.id);
	const relaunched = createRuntime(runtime.dependencies);
	await checkInstance(relaunched, instance.id);
	expect(getInstanceCheck(relaunched.store, instance.id).failure?.kind).toBe("secrets_unavailable");
});

test("stays online after a write is refused with 403", async () => {
	const { runtime, instance, runCheck } = await setUpInstance(fakes.stack, "qbittorrent");
	fakes.stack.setFault("qbittorrent", { type: "status", status: 403, match: "transfer/" });
	const client = await getClient(runtime, instance.id, "downloads");
	await expect(client.setSpeedLimit(1024)).rejects.toMatchObject({ failure: { httpStatus: 403 } });
	expect((await runCheck()).status).toBe("online");
});

test.each(["qbittorrent", "deluge", "transmission"] as const)(
	"%s is online again by itself after a proxy's 403",
	async (type) => {
		const { runCheck } = await setUpInstance(fakes.stack, type);
		fakes.stack.setFault(type, { type: "status", status: 403 });
		await runCheck();
		fakes.stack.setFault(type, null);
		expect((await runCheck()).status).toBe("online");
	},
);

describe("a rejected password", () => {
	test("is sent once in an hour of checks and polls", async () => {
		const { runtime, instance, runCheck } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
			WRONG_PASSWORD,
		);
		for (let minute = 0; minute < 60; minute += 1) {
			await runCheck();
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
		const { runtime, instance, runCheck } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
			WRONG_PASSWORD,
		);
		await retryInstance(runtime, instance.id);
		await runCheck();
		expect(countLogins()).toBe(2);
	});

	test("works again after a Test shows that the server accepts it", async () => {
		const { runtime, instance, secrets, runCheck } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
			WRONG_PASSWORD,
		);
		fakes.stack.reset({ secrets: { qbittorrent: WRONG_PASSWORD.secrets } });
		await testInstance(runtime, instance.id, instance, secrets);
		expect(await runCheck()).toMatchObject({ status: "online", isLoginBlocked: false });
	});

	test("stays blocked after a Test that it fails", async () => {
		const { runtime, instance, secrets, runCheck } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
			WRONG_PASSWORD,
		);
		await testInstance(runtime, instance.id, instance, secrets);
		await runCheck();
		expect(countLogins()).toBe(2);
	});
});

describe("Test of unsaved credentials", () => {
	test("records its result as the status", async () => {
		const { runtime, instance, secrets, getCheck } = await setUpInstance(fakes.stack, "sonarr");
		await testInstance(runtime, instance.id, instance, { ...secrets, apiKey: "wrong" });
		expect(getCheck().status).toBe("auth_failed");
	});

	test("leaves the status unchanged when the address is edited", async () => {
		const { runtime, instance, secrets, getCheck } = await setUpInstance(fakes.stack, "sonarr");
		const savedCheck = getCheck();
		await testInstance(runtime, instance.id, { ...instance, baseUrl: "http://nas:2000" }, secrets);
		expect(getCheck()).toEqual(savedCheck);
	});

	test("does not stop an instance whose saved password works", async () => {
		const { runtime, instance, secrets, runCheck } = await setUpInstance(
			fakes.stack,
			"qbittorrent",
		);
		await testInstance(runtime, instance.id, instance, { ...secrets, password: "typo" });
		expect((await runCheck()).status).toBe("online");
	});
});

describe("fallbackUrl", () => {
	async function setUpWithFallbackUrl() {
		const fakeUrl = fakes.stack.getDirectUrl("sonarr");
		return setUpInstance(fakes.stack, "sonarr", {
			settings: { baseUrl: BASE_URL, fallbackUrl: FALLBACK_URL },
			routes: { [BASE_URL]: fakeUrl, [FALLBACK_URL]: fakeUrl },
		});
	}

	const respondAsRouter = () => new Response("<html>Router</html>");

	test("is selected only while baseUrl is unreachable", async () => {
		const { virtualNetwork, runCheck } = await setUpWithFallbackUrl();
		const initialRoutes = virtualNetwork.routes;
		virtualNetwork.routes = { [FALLBACK_URL]: fakes.stack.getDirectUrl("sonarr") };
		expect(await runCheck()).toMatchObject({ status: "online", usesFallbackUrl: true });
		virtualNetwork.routes = initialRoutes;
		expect(await runCheck()).toMatchObject({ status: "online", usesFallbackUrl: false });
	});

	test.each([
		["a change of network", discardNetworkState],
		["a suspension", () => jest.spyOn(Date, "now").mockReturnValue(Date.now() + 900_000)],
	])("is probed before the first request after %s", async (_description, changeNetwork) => {
		const { runtime, instance, virtualNetwork } = await setUpWithFallbackUrl();
		virtualNetwork.routes[BASE_URL] = respondAsRouter;
		virtualNetwork.requests.length = 0;
		changeNetwork(runtime);
		const titles = await (await getClient(runtime, instance.id, "library")).listTitles();
		jest.restoreAllMocks();
		expect(titles).not.toHaveLength(0);
		expect(JSON.stringify(virtualNetwork.listRequests(BASE_URL))).not.toContain("dev-sonarr-key");
	});

	describe("while baseUrl serves its page but its API hangs", () => {
		async function setUpHangingApi() {
			const setup = await setUpWithFallbackUrl();
			setup.virtualNetwork.routes = { [`${BASE_URL}/api`]: "hang", ...setup.virtualNetwork.routes };
			return setup;
		}

		test("is selected", async () => {
			const { runCheck } = await setUpHangingApi();
			expect(await runCheck()).toMatchObject({ status: "online", usesFallbackUrl: true });
		});

		test("keeps serving reads during the next check", async () => {
			const { runtime, instance, virtualNetwork, runCheck } = await setUpHangingApi();
			await runCheck();
			virtualNetwork.requests.length = 0;
			runCheck();
			await waitUntil(() => expect(virtualNetwork.listRequests(`${BASE_URL}/api`)).toHaveLength(1));
			await expect(
				(await runtime.clients.getClient(instance.id)).getStatus(),
			).resolves.toHaveProperty("version");
		});
	});

	test("is not probed again for each request", async () => {
		const { runtime, instance, virtualNetwork } = await setUpWithFallbackUrl();
		virtualNetwork.requests.length = 0;
		await (await runtime.clients.getClient(instance.id)).getStatus();
		expect(virtualNetwork.requests).toHaveLength(1);
	});
});
