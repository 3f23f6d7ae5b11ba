const { withAndroidManifest } = require("expo/config-plugins");

const IMPLIED_FEATURES = ["android.hardware.camera", "android.hardware.camera.autofocus"];

/** Play infers `IMPLIED_FEATURES` from the camera permission, and would hide the app from devices without them. */
module.exports = (config) =>
	withAndroidManifest(config, (modConfig) => {
		const { manifest } = modConfig.modResults;
		manifest["uses-feature"] = [
			...(manifest["uses-feature"] ?? []),
			...IMPLIED_FEATURES.map((name) => ({
				$: { "android:name": name, "android:required": "false" },
			})),
		];
		return modConfig;
	});
