const { name, slug, scheme, version, userInterfaceStyle } = require("tsx/cjs/api").require(
	"../app.config.ts",
	__filename,
).default;

// Native settings come from the root project, from which development builds are made.
module.exports = {
	name,
	slug,
	scheme,
	version,
	userInterfaceStyle,
	web: { output: "single", favicon: "../assets/favicon.png" },
	experiments: { reactCompiler: true },
	// The router's root is part of Metro's cache key, so it equals that of the release.
	extra: { router: { root: "src/app" } },
};
