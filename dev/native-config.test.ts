import { execFileSync } from "node:child_process";
import path from "node:path";
import type { AndroidConfig, InfoPlist } from "expo/config-plugins";

type ModResults = {
	ios: { infoPlist: InfoPlist };
	android: { manifest: AndroidConfig.Manifest.AndroidManifest };
};

/** The native files after every config plugin, including those that libraries add by themselves. */
let modResults: ModResults;

beforeAll(() => {
	const args = [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"];
	const output = execFileSync(process.execPath, args, { cwd: path.resolve(__dirname, "..") });
	modResults = JSON.parse(output.toString())._internal.modResults;
});

test("iOS declares only the background mode of the background check", () => {
	expect(modResults.ios.infoPlist.UIBackgroundModes).toEqual(["processing"]);
});

test("iOS has a usage text for the local network, the camera and nothing else", () => {
	const usageTexts = Object.entries(modResults.ios.infoPlist).filter(([key]) =>
		key.endsWith("UsageDescription"),
	);

	expect(Object.fromEntries(usageTexts)).toEqual({
		NSLocalNetworkUsageDescription: expect.stringContaining("Cuestack"),
		NSCameraUsageDescription: expect.stringContaining("Cuestack"),
	});
});

test("iOS allows plain HTTP to any host", () => {
	expect(modResults.ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
});

test("the app's own Android manifest requests only the camera, the network and vibration", () => {
	const permissions = modResults.android.manifest.manifest["uses-permission"] ?? [];
	const requestedNames = permissions
		.filter(({ $ }) => $["tools:node"] !== "remove")
		.map(({ $ }) => $["android:name"]);

	expect(requestedNames.sort()).toEqual([
		"android.permission.CAMERA",
		"android.permission.INTERNET",
		"android.permission.VIBRATE",
	]);
});

test("Android removes the uploader of ML Kit's usage metrics", () => {
	expect(modResults.android.manifest.manifest.application?.[0]?.service).toContainEqual({
		$: {
			"android:name": expect.stringContaining("TransportBackendDiscovery"),
			"tools:node": "remove",
		},
	});
});

test("iOS opens magnet links beside its own", () => {
	const schemes = modResults.ios.infoPlist.CFBundleURLTypes?.flatMap(
		(type) => type.CFBundleURLSchemes,
	);

	expect(schemes).toEqual(expect.arrayContaining(["cuestack", "magnet"]));
});

test("iOS opens torrent and NZB files", () => {
	expect(modResults.ios.infoPlist.CFBundleDocumentTypes).toMatchObject([
		{ LSItemContentTypes: ["org.bittorrent.torrent"] },
		{ LSItemContentTypes: ["com.newzbin.nzb"] },
	]);
});

test.each([
	{ "android:scheme": "magnet" },
	{ "android:scheme": "content", "android:mimeType": "application/x-bittorrent" },
	{ "android:scheme": "content", "android:mimeType": "application/x-nzb" },
	{ "android:scheme": "https", "android:host": "www.imdb.com", "android:pathPrefix": "/title/" },
])("Android opens %j", (attributes) => {
	const [activity] = modResults.android.manifest.manifest.application?.[0]?.activity ?? [];

	expect(activity?.["intent-filter"]?.flatMap(({ data }) => data)).toContainEqual({
		$: attributes,
	});
});

test("Android does not require a camera", () => {
	expect(modResults.android.manifest.manifest["uses-feature"]).toContainEqual({
		$: { "android:name": "android.hardware.camera", "android:required": "false" },
	});
});
