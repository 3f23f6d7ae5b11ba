import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
const PREBUILD_INPUTS = [
	"app.config.ts",
	"assets",
	"modules",
	"package.json",
	"plugins",
	"src/privacy/data-inventory.json",
	"translations",
];
const PREBUILD_TIMEOUT_MS = 180_000;

/** A copy of the project, because prebuild also rewrites package.json. */
let projectDirectory: string;

function runScript(script: string, ...args: string[]): string {
	return execFileSync(process.execPath, [require.resolve(script), ...args], {
		cwd: projectDirectory,
		env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
		encoding: "utf8",
		stdio: "pipe",
	});
}

function readProjectFile(file: string): string {
	return readFileSync(path.join(projectDirectory, file), "utf8");
}

beforeAll(() => {
	projectDirectory = mkdtempSync(path.join(tmpdir(), "cuestack-prebuild-"));
	for (const input of PREBUILD_INPUTS)
		cpSync(path.join(ROOT_DIRECTORY, input), path.join(projectDirectory, input), {
			recursive: true,
		});
	symlinkSync(
		path.join(ROOT_DIRECTORY, "node_modules"),
		path.join(projectDirectory, "node_modules"),
	);
	runScript("expo/bin/cli", "prebuild", "--no-install");
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

test("iOS declares Expo's scene delegate", () => {
	expect(readProjectFile("ios/Cuestack/Info.plist")).toMatch(
		/UIApplicationSceneManifest.*EXExpoAppSceneDelegate/s,
	);
});

test("the iOS app delegate leaves the start of React Native to the scene", () => {
	const appDelegate = readProjectFile("ios/Cuestack/AppDelegate.swift");

	expect(appDelegate).toContain("ExpoReactNativeFactoryProvider");
	expect(appDelegate).not.toContain("startReactNative");
});

test("iOS has the privacy manifest", () => {
	expect(readProjectFile("ios/Cuestack/PrivacyInfo.xcprivacy")).toContain(
		"NSPrivacyCollectedDataTypeEmailAddress",
	);
});

test("Android permits plain HTTP and user-installed CAs", () => {
	const manifest = readProjectFile("android/app/src/main/AndroidManifest.xml");
	const resource = /android:networkSecurityConfig="@([^"]+)"/.exec(manifest)?.[1];

	expect(readProjectFile(`modules/cuestack-network/android/src/main/res/${resource}.xml`)).toMatch(
		/cleartextTrafficPermitted="true".*src="system".*src="user"/s,
	);
});

test("Android keeps the app's data out of backups", () => {
	expect(readProjectFile("android/app/src/main/AndroidManifest.xml")).toContain(
		'android:allowBackup="false"',
	);
});

test.each(["apple", "android"])("%s links both local modules", (platform) => {
	const script = "expo-modules-autolinking/bin/expo-modules-autolinking.js";
	const modules = runScript(script, "resolve", "--platform", platform, "--json");

	expect(modules).toContain("CuestackNetworkModule");
	expect(modules).toContain("StoreBillingModule");
});

test("npm may run Skia's install script, which copies its native libraries", () => {
	expect(JSON.parse(readProjectFile("package.json")).allowScripts).toMatchObject({
		"@shopify/react-native-skia": true,
	});
});
