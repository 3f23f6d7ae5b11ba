import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { listData } from "~/privacy/data-inventory";
import { themePreferenceAtom } from "~/state/appearance";
import { damagedValuesAtom } from "~/state/damaged-values";
import { readInstanceSecrets } from "~/state/instance-secrets";
import { instancesAtom } from "~/state/instances";
import { enabledEventsAtom } from "~/state/notifications";
import { decodeStoredValue } from "~/state/stored-value";
import { launchRuntime } from "../../dev/testing/launch-runtime";
import { createMemoryDependencies } from "../../dev/testing/memory-dependencies";
import { STORED_ATOMS } from "./stored-values";

const SOURCE_DIRECTORY = path.resolve(__dirname, "..");
const definitions = STORED_ATOMS.map(({ definition }) => definition);

const INSTANCES = ["first", "second", "third"].map((id) => ({
	id,
	type: "radarr",
	name: `Radarr {${id}}, "4K"`,
	baseUrl: `http://${id}:7878`,
	fallbackUrl: null,
	allowInsecure: false,
	enabled: true,
	createdAt: "2026-01-01T00:00:00.000Z",
}));
const INSTANCES_TEXT = JSON.stringify(INSTANCES);

function createDevice(texts: Record<string, string>) {
	const dependencies = createMemoryDependencies("http://nas", fetch);
	for (const [key, text] of Object.entries(texts)) dependencies.settingsStore.set(key, text);
	return dependencies;
}

function listDeclaredKeys() {
	return readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: "utf8" })
		.filter((file) => /(?<!\.test)\.tsx?$/.test(file))
		.map((file) => readFileSync(path.join(SOURCE_DIRECTORY, file), "utf8"))
		.flatMap((source) => [...source.matchAll(/= createStoredAtom\b.*?\bkey: "(.+?)"/gs)])
		.map(([, key]) => key);
}

describe("the registry", () => {
	test("lists each declared value once", () => {
		expect(definitions.map(({ key }) => key).sort()).toEqual(
			[...new Set(listDeclaredKeys())].sort(),
		);
	});

	test.each(definitions)("$key is described by the data inventory", ({ inventoryId }) => {
		expect(listData("device").map(({ id }) => id)).toContain(inventoryId);
	});

	test.each(definitions)("$key accepts its own default unchanged", (definition) => {
		const decoded = decodeStoredValue(definition, JSON.stringify(definition.defaultValue));

		expect(decoded).toEqual({ value: definition.defaultValue, damagedText: null });
	});
});

describe("a damaged list of instances", () => {
	test("keeps every complete instance, wherever the text ends", () => {
		for (let length = 0; length < INSTANCES_TEXT.length; length++) {
			const text = INSTANCES_TEXT.slice(0, length);
			const completeInstances = INSTANCES.filter((item) => text.includes(JSON.stringify(item)));

			expect(decodeStoredValue(instancesAtom.definition, text).value).toEqual(completeInstances);
		}
	});

	test("keeps the instances around an invalid one", async () => {
		const [first, second, third] = INSTANCES;
		const instances = JSON.stringify([first, { ...second, type: 7 }, null, third]);

		const { store } = await launchRuntime(createDevice({ instances }));

		expect(store.get(instancesAtom)).toEqual([first, third]);
	});

	test("has its text kept once, through later launches", async () => {
		const text = INSTANCES_TEXT.slice(0, -20);
		const dependencies = createDevice({ instances: text });
		await launchRuntime(dependencies);

		const { store } = await launchRuntime(dependencies);

		expect(store.get(damagedValuesAtom)).toEqual([
			{ key: "instances", text, isAcknowledged: false },
		]);
	});

	test("is not overwritten while the store has no room for its copy", async () => {
		const text = INSTANCES_TEXT.slice(0, -20);
		const dependencies = createDevice({ instances: text });
		jest.spyOn(dependencies.settingsStore, "set").mockImplementationOnce(() => {
			throw new Error("The store is full");
		});

		await launchRuntime(dependencies);

		expect(dependencies.settingsStore.getString("instances")).toBe(text);
	});

	test("does not count as a first launch, which would remove the secrets", async () => {
		const dependencies = createDevice({ instances: "[{", formatVersion: "" });
		await dependencies.secretStore.setSecret("instance.first", "{}");

		await launchRuntime(dependencies);

		expect(await dependencies.secretStore.getSecret("instance.first")).toBe("{}");
	});
});

test("a truncated object keeps its complete fields", async () => {
	const { store } = await launchRuntime(createDevice({ notificationEvents: '{"grab":true,"down' }));

	expect(store.get(enabledEventsAtom)).toEqual({
		...enabledEventsAtom.definition.defaultValue,
		grab: true,
	});
});

test("an unknown choice gives the default", async () => {
	const { store } = await launchRuntime(createDevice({ themePreference: '"sepia"' }));

	expect(store.get(themePreferenceAtom)).toBe("system");
});

test("damage to a recoverable value is not reported", async () => {
	const { store } = await launchRuntime(createDevice({ instanceChecks: '{"first":{' }));

	expect(store.get(damagedValuesAtom)).toEqual([]);
});

test("a damaged secret counts as unavailable", async () => {
	const { secretStore } = createDevice({});
	await secretStore.setSecret("instance.first", '{"apiKey":"ab');

	await expect(readInstanceSecrets(secretStore, "first")).rejects.toMatchObject({
		kind: "secrets_unavailable",
	});
});
