const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push("wasm");
config.watchFolders.push(
	...["src", "translations", "modules", "assets"].map((directory) =>
		path.resolve(__dirname, "..", directory),
	),
);

module.exports = config;
