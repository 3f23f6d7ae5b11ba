const { withInfoPlist } = require("expo/config-plugins");

/** expo-task-manager always declares the `fetch` mode, but expo-background-task uses only `processing`. */
module.exports = (config) =>
	withInfoPlist(config, (modConfig) => {
		const modes = modConfig.modResults.UIBackgroundModes ?? [];
		modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
		return modConfig;
	});
