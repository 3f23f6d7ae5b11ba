const { IOSConfig, withInfoPlist } = require("expo/config-plugins");

/** A second entry in the config's `scheme` would make expo-linking warn at every launch. Android has an intent filter. */
module.exports = (config) =>
	withInfoPlist(config, (modConfig) => {
		modConfig.modResults = IOSConfig.Scheme.appendScheme("magnet", modConfig.modResults);
		return modConfig;
	});
