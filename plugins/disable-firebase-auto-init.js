const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Firebase would otherwise register every install with Google at launch. Requesting a push token still works. */
module.exports = (config) =>
	withAndroidManifest(config, (modConfig) => {
		AndroidConfig.Manifest.addMetaDataItemToMainApplication(
			AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults),
			"firebase_messaging_auto_init_enabled",
			"false",
		);
		return modConfig;
	});
