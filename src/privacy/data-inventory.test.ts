import { readFileSync } from "node:fs";
import path from "node:path";
import { array, boolean, object, string } from "yup";
import appConfig from "../../app.config";
import { DATA_INVENTORY, type ServerDatum } from "./data-inventory";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");

/** Apple's identifiers are plain strings in the manifest, so nothing else detects a misspelling. */
const APPLE_TYPES = [
	"EmailAddress",
	"UserID",
	"DeviceID",
	"PurchaseHistory",
	"OtherDataTypes",
	"CrashData",
	"PerformanceData",
	"OtherDiagnosticData",
].map((name) => `NSPrivacyCollectedDataType${name}`);

const BASE_SCHEMA = object({
	id: string().required(),
	label: string().required(),
	purpose: string().required(),
	retention: string().required(),
	storage: string().required().oneOf(["device", "third_party"]),
	linked: boolean().required().isFalse(),
}).exact();

const SERVER_SCHEMA = BASE_SCHEMA.shape({
	storage: string().required().oneOf(["server"]),
	linked: boolean().required(),
	appleType: string().required().oneOf(APPLE_TYPES),
	playType: string().required(),
	columns: array(string().required()).required().min(1),
});

const serverData = DATA_INVENTORY.filter(
	(datum): datum is ServerDatum => datum.storage === "server",
);

function readProjectFile(relativePath: string) {
	return readFileSync(path.join(ROOT_DIRECTORY, relativePath), "utf8");
}

/** The cells of each body row of the first table after `heading`. */
function readTable(markdown: string, heading: string) {
	const [table = ""] = /(^\|.*\n)+/m.exec(markdown.slice(markdown.indexOf(heading))) ?? [];
	const rows = table.trim().split("\n").slice(2);
	return rows.map((row) =>
		row
			.split("|")
			.slice(1, -1)
			.map((cell) => cell.trim()),
	);
}

test.each(DATA_INVENTORY)("the entry $id has the fields of its type", (datum) => {
	const schema = datum.storage === "server" ? SERVER_SCHEMA : BASE_SCHEMA;

	expect(schema.validateSync(datum, { strict: true })).toEqual(datum);
});

test("ids are unique", () => {
	expect(new Set(DATA_INVENTORY.map(({ id }) => id)).size).toBe(DATA_INVENTORY.length);
});

test("the server renders its policy from the same inventory", () => {
	expect(JSON.parse(readProjectFile("server/cuestack/pages/data-inventory.json"))).toEqual(
		DATA_INVENTORY,
	);
});

test("the Play Data safety table lists exactly the server's data", () => {
	const rows = readTable(readProjectFile("docs/privacy.md"), "## Google Play Data safety");

	expect(rows.map((cells) => cells.slice(0, 4))).toEqual(
		serverData.map(({ label, playType, linked, retention }) => [
			label,
			playType,
			linked ? "Yes" : "No",
			retention,
		]),
	);
});

test("Android backup is off", () => {
	expect(appConfig.android?.allowBackup).toBe(false);
});

test("the Android manifest stops Firebase from registering at launch", async () => {
	const pluginPath = "./plugins/disable-firebase-auto-init.js";
	const { mods } = require(path.join(ROOT_DIRECTORY, pluginPath))({});
	const application = { $: { "android:name": ".MainApplication" } };

	await mods.android.manifest({
		modRequest: {},
		modResults: { manifest: { application: [application] } },
	});

	expect(appConfig.plugins).toContain(pluginPath);
	expect(application).toHaveProperty("meta-data", [
		{ $: { "android:name": "firebase_messaging_auto_init_enabled", "android:value": "false" } },
	]);
});

describe("the iOS privacy manifest", () => {
	const manifest = appConfig.ios?.privacyManifests;

	test("declares each collected type once, with its linkage", () => {
		const declarations = manifest?.NSPrivacyCollectedDataTypes?.map(
			(entry) => `${entry.NSPrivacyCollectedDataType} ${entry.NSPrivacyCollectedDataTypeLinked}`,
		);

		expect(declarations).toEqual([
			...new Set(serverData.map(({ appleType, linked }) => `${appleType} ${linked}`)),
		]);
	});

	test("declares no tracking", () => {
		expect(manifest).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
		expect(manifest?.NSPrivacyCollectedDataTypes).not.toContainEqual(
			expect.objectContaining({ NSPrivacyCollectedDataTypeTracking: true }),
		);
	});
});
