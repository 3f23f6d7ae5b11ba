import { createRuntime } from "~/queries/create-runtime";
import { checkInstance } from "~/queries/status-check";
import { getInstanceCheck } from "~/state/instance-checks";
import { connectFakes } from "../../dev/entry/connect-fakes";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../dev/testing/node-stack";

const fakes = setUpFakeStack();

let dependencies: ReturnType<typeof createMemoryDependencies>;

beforeEach(() => {
	dependencies = createMemoryDependencies(fakes.stack.url, fetch);
});

async function launchApp() {
	const runtime = createRuntime(dependencies);
	await runtime.ready;
	return runtime;
}

describe("launch", () => {
	test("the first one removes the secrets that an earlier install left", async () => {
		await dependencies.secretStore.setSecret("instance.old", "old-key");

		await launchApp();

		expect(await dependencies.secretStore.getSecret("instance.old")).toBeNull();
	});

	test("a later one keeps the secrets, also without an instance", async () => {
		await launchApp();
		await dependencies.secretStore.setSecret("session-token", "token");

		await launchApp();

		expect(await dependencies.secretStore.getSecret("session-token")).toBe("token");
	});

	test("a removal that failed is repeated by the next one", async () => {
		await dependencies.secretStore.setSecret("instance.old", "old-key");
		jest.spyOn(dependencies.secretStore, "clear").mockRejectedValueOnce(new Error("Locked"));
		await launchApp();

		await launchApp();

		expect(await dependencies.secretStore.getSecret("instance.old")).toBeNull();
	});

	test("each one deletes the copy of an exported file", async () => {
		await launchApp();
		await dependencies.exportFiles.shareJson("export.json", "{}");

		await launchApp();

		expect(dependencies.exportFiles.files.size).toBe(0);
	});
});

test.each([
	["a redirect", (key: string) => ({ status: 301, headers: { Location: `/api?apikey=${key}` } })],
	[
		"an error message",
		(key: string) => ({
			status: 200,
			body: JSON.stringify({ status: false, error: `Bad ${key}` }),
		}),
	],
])("a key that %s repeats stays out of the settings store", async (_name, createResponse) => {
	const { apiKey } = fakes.stack.getSecrets("sabnzbd");
	fakes.stack.setFault("sabnzbd", { type: "status", ...createResponse(apiKey) });
	const runtime = await launchApp();

	const { sabnzbd } = await connectFakes(runtime, fakes.stack.url, ["sabnzbd"]);
	await checkInstance(runtime, sabnzbd);

	const { settingsStore } = dependencies;
	expect(getInstanceCheck(runtime.store, sabnzbd).failure).not.toBeNull();
	expect(settingsStore.getAllKeys().map(settingsStore.getString).join()).not.toContain(apiKey);
});
