import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";

const ROOT_DIRECTORY = join(__dirname, "../../..");

function runTool(...commandArguments: string[]) {
	const output = execFileSync("npx", [...commandArguments, "--json"], {
		cwd: ROOT_DIRECTORY,
		env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
		encoding: "utf8",
	});
	return JSON.parse(output);
}

/** What prebuild writes, after every config plugin has run. */
const { ios, android } = runTool("expo", "config", "--type", "introspect")._internal.modResults;

test("permits plain HTTP on iOS, without a key that overrides it", () => {
	expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

test("explains the local-network prompt on iOS", () => {
	expect(ios.infoPlist.NSLocalNetworkUsageDescription).toMatch(/^Cuestack connects/);
});

test("permits plain HTTP and user-installed CAs on Android", () => {
	const [application] = android.manifest.manifest.application;
	const resource = application.$["android:networkSecurityConfig"].replace("@", "");
	const path = `modules/cuestack-network/android/src/main/res/${resource}.xml`;
	expect(readFileSync(join(ROOT_DIRECTORY, path), "utf8")).toMatch(
		/cleartextTrafficPermitted="true".*src="system".*src="user"/s,
	);
});

test.each(["apple", "android"])("links the network module on %s", (platform) => {
	const { modules } = runTool("expo-modules-autolinking", "resolve", "--platform", platform);
	expect(JSON.stringify(modules)).toContain("CuestackNetworkModule");
});
