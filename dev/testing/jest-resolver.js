const resolveWorklets = require("react-native-worklets/jest/resolver");

const selectSourceEntry = (manifest) => ({
	...manifest,
	main: manifest["react-native"] ?? manifest.main,
});

/**
 * Resolves Gesture Handler to its source, as Metro does. The Worklets plugin does not recognize the
 * gesture callbacks in its CommonJS build, and every swipeable row then logs an error.
 */
module.exports = (request, options) =>
	resolveWorklets(
		request,
		request.startsWith("react-native-gesture-handler")
			? { ...options, packageFilter: selectSourceEntry }
			: options,
	);
