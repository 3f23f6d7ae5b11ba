const moduleNameMapper = { "^~/(.*)$": "<rootDir>/src/$1" };

/** `*.test.ts` files cover code that imports no React Native module, and run once in Node. */
const nodeProject = {
	displayName: "node",
	testEnvironment: "node",
	roots: ["<rootDir>/src", "<rootDir>/dev"],
	testMatch: ["**/*.test.ts"],
	moduleNameMapper,
	transform: {
		"\\.[jt]s$": [
			"babel-jest",
			{
				configFile: false,
				presets: ["@babel/preset-typescript"],
				plugins: ["@babel/plugin-transform-modules-commonjs"],
			},
		],
	},
	transformIgnorePatterns: ["/node_modules/(?!p-limit|yocto-queue)"],
};

module.exports = { testTimeout: 60_000, projects: [nodeProject] };
