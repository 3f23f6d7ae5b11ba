import { TIMEOUT_MS } from "~/api/http/timeouts";
import { SERVICES } from "~/api/registry";
import { SERVICE_TYPES, type ServiceType } from "~/models/instances/instance";
import type { AppRuntime } from "~/runtime/app-runtime";
import { createRuntime } from "~/runtime/create-runtime";
import { getInstanceCheck } from "~/state/instance-checks";
import { connectFakes } from "../../dev/entry/connect-fakes";
import type { Fault } from "../../dev/fake-servers/faults";
import { ABSENT_FIELDS, UNKNOWN_ENUM_VALUES } from "../../dev/fake-servers/record-faults";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../dev/testing/node-stack";
import { waitUntil } from "../../dev/testing/wait-until";
import { getClient } from "./instance-query";
import { checkAllInstances, checkInstance, retryInstance } from "./instances/status-check";

const fakes = setUpFakeStack();

/** The records of the list that the type's main screen shows. */
async function listRecords(
	runtime: AppRuntime,
	instanceId: string,
	type: ServiceType,
): Promise<unknown[]> {
	const { capability } = SERVICES[type];
	switch (capability) {
		case "library":
			return (await getClient(runtime, instanceId, capability)).listTitles();
		case "downloads":
			return (await (await getClient(runtime, instanceId, capability)).listDownloads()).downloads;
		case "indexers":
			return (await getClient(runtime, instanceId, capability)).listIndexers();
		case "subtitles":
			return (
				await (
					await getClient(runtime, instanceId, capability)
				).listMissing("movie", { offset: 0, limit: 20 })
			).items;
		case "requests":
			return (
				await (
					await getClient(runtime, instanceId, capability)
				).listRequests({ filter: "pending", requesterId: null }, { offset: 0, limit: 20 })
			).items;
		case "stats":
			return (await (await getClient(runtime, instanceId, capability)).getActivity()).streams;
	}
}

/** The given types, and a second Radarr that no test gives a fault. */
async function connectWithControlInstance(types: readonly ServiceType[]) {
	const runtime = createRuntime(createMemoryDependencies(fakes.stack.url, fetch));
	const ids = await connectFakes(runtime, fakes.stack.url, [...types, "radarr4k"]);
	await checkAllInstances(runtime);
	return {
		runtime,
		ids,
		getStatus: (instanceId: string) => getInstanceCheck(runtime.store, instanceId).status,
	};
}

const FAILING_FAULTS: [string, Fault, string][] = [
	["a reset connection", { type: "reset" }, "offline"],
	["401", { type: "status", status: 401 }, "auth_failed"],
	["500", { type: "status", status: 500 }, "offline"],
	["HTML", { type: "html" }, "offline"],
	["truncated JSON", { type: "truncated" }, "offline"],
];

describe.each(SERVICE_TYPES)("%s", (type) => {
	describe.each(FAILING_FAULTS)("with %s", (_name, fault, expectedStatus) => {
		async function setUpFault() {
			const setup = await connectWithControlInstance([type]);
			fakes.stack.setFault(type, fault);
			return { ...setup, instanceId: setup.ids[type] };
		}

		test("rejects a read with a ServiceError", async () => {
			const { runtime, instanceId } = await setUpFault();
			await expect(listRecords(runtime, instanceId, type)).rejects.toMatchObject({
				name: "ServiceError",
			});
		});

		test(`is ${expectedStatus} while another instance stays online`, async () => {
			const { runtime, ids, instanceId, getStatus } = await setUpFault();
			await checkAllInstances(runtime);
			expect(getStatus(instanceId)).toBe(expectedStatus);
			expect(getStatus(ids.radarr4k)).toBe("online");
		});

		test("recovers without a restart", async () => {
			const { runtime, instanceId, getStatus } = await setUpFault();
			await checkInstance(runtime, instanceId);
			fakes.stack.setFault(type, null);
			// A rejected password is sent again only on the user's Retry.
			await (expectedStatus === "auth_failed" ? retryInstance : checkInstance)(runtime, instanceId);
			expect(getStatus(instanceId)).toBe("online");
			expect(await listRecords(runtime, instanceId, type)).not.toEqual([]);
		});
	});

	test.each([
		["absent fields", ABSENT_FIELDS],
		["unknown enum values", UNKNOWN_ENUM_VALUES],
	])("lists every record despite %s", async (_name, fault) => {
		const { runtime, ids } = await connectWithControlInstance([type]);
		const expectedCount = (await listRecords(runtime, ids[type], type)).length;
		fakes.stack.setFault(type, fault);
		runtime.clients.removeClient(ids[type]);
		expect(await listRecords(runtime, ids[type], type)).toHaveLength(expectedCount);
	});
});

describe("when every type hangs", () => {
	afterEach(() => void jest.useRealTimers());

	/** Moves the clock past the timeout as soon as the control instance has answered. */
	async function checkHangingInstances() {
		const { runtime, ids, getStatus } = await connectWithControlInstance(SERVICE_TYPES);
		for (const type of SERVICE_TYPES) fakes.stack.setFault(type, { type: "hang" });
		jest.useFakeTimers({ advanceTimers: true, doNotFake: ["nextTick", "queueMicrotask"] });
		const checks = checkAllInstances(runtime);
		await waitUntil(() => expect(runtime.pendingChecks.has(ids.radarr4k)).toBe(false));
		await jest.advanceTimersByTimeAsync(TIMEOUT_MS.default);
		await checks;
		const listStatuses = () => [...new Set(SERVICE_TYPES.map((type) => getStatus(ids[type])))];
		return { runtime, listStatuses, controlStatus: getStatus(ids.radarr4k) };
	}

	test("each is offline while another instance stays online", async () => {
		const { listStatuses, controlStatus } = await checkHangingInstances();

		expect(listStatuses()).toEqual(["offline"]);
		expect(controlStatus).toBe("online");
	});

	test("each recovers at the next check", async () => {
		const { runtime, listStatuses } = await checkHangingInstances();
		for (const type of SERVICE_TYPES) fakes.stack.setFault(type, null);

		await checkAllInstances(runtime);

		expect(listStatuses()).toEqual(["online"]);
	});
});
