const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

function createRemoval(name) {
	return { $: { "android:name": name, "tools:node": "remove" } };
}

/**
 * expo-camera reads QR codes on Android with a bundled ML Kit model, which would send usage metrics to
 * Google. Without `TransportBackendDiscovery` they have no uploader. Without the `DEPENDENCIES` entry,
 * Play services does not download its own scanner, which the app does not use.
 */
module.exports = (config) =>
	withAndroidManifest(config, (modConfig) => {
		AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
		application.service = [
			...(application.service ?? []),
			createRemoval("com.google.android.datatransport.runtime.backends.TransportBackendDiscovery"),
		];
		application["meta-data"] = [
			...(application["meta-data"] ?? []),
			createRemoval("com.google.mlkit.vision.DEPENDENCIES"),
		];
		return modConfig;
	});
