module.exports = {
	extends: "../../babel.config.js",
	overrides: [
		{
			// Their entry points import hundreds of modules that the app does not use.
			test: /node_modules\/react-native/,
			presets: [["babel-preset-expo", { lazyImports: () => true }]],
		},
	],
};
