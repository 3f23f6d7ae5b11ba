import { checkInstance } from "~/queries/instances/status-check";
import { getInstanceCheck } from "~/state/instance-checks";
import { connectFakes } from "../../dev/entry/connect-fakes";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { setUpFakeStack } from "../../dev/testing/node-stack";

const fakes = setUpFakeStack();

let dependencies: ReturnType<typeof createMemoryDependencies>;

beforeEach(() => {
	dependencies = createMemoryDependencies(fakes.stack.url, fetch);
});

describe("launch", () => {
	test("the first one removes the secrets that an earlier install left", async () => {
		await dependencies.secretStore.setSecret("instance.old", "old-key");

		await launchRuntime(dependencies);

		expect(await dependencies.secretStore.getSecret("instance.old")).toBeNull();
	});

	test("a later one keeps the secrets, also without an instance", async () => {
		await launchRuntime(dependencies);
		await dependencies.secretStore.setSecret("session-token", "token");

		await launchRuntime(dependencies);

		expect(await dependencies.secretStore.getSecret("session-token")).toBe("token");
	});

	test("a removal that failed is repeated by the next one", async () => {
		await dependencies.secretStore.setSecret("instance.old", "old-key");
		jest.spyOn(dependencies.secretStore, "clear").mockRejectedValueOnce(new Error("Locked"));
		await launchRuntime(dependencies);

		await launchRuntime(dependencies);

		expect(await dependencies.secretStore.getSecret("instance.old")).toBeNull();
	});

	test("each one deletes the copy of an exported file", async () => {
		await launchRuntime(dependencies);
		await dependencies.exportFiles.shareJson("export.json", "{}");

		await launchRuntime(dependencies);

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
	const runtime = await launchRuntime(dependencies);

	const { sabnzbd } = await connectFakes(runtime, fakes.stack.url, ["sabnzbd"]);
	await checkInstance(runtime, sabnzbd);

	const { settingsStore } = dependencies;
	expect(getInstanceCheck(runtime.store, sabnzbd).failure).not.toBeNull();
	expect(settingsStore.getAllKeys().map(settingsStore.getString).join()).not.toContain(apiKey);
});
