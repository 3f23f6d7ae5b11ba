const moduleNameMapper = { "^~/(.*)$": "<rootDir>/src/$1" };
const ESM_PACKAGES =
	"@shopify|@gorhom|iconsax-react-nativejs|p-limit|yocto-queue|react-error-boundary";

const SCRIPT_PATTERN = "\\.[jt]sx?$";
/** Plain CommonJS that the preset would pass to Babel. */
const COMMONJS_DIRECTORIES = [
	"/react-native/Libraries/Renderer/implementations/",
	"/expo-router/build/(?!testing-library/)",
	"/react-native-(screens|svg)/lib/commonjs/",
	"/react-native-uuid/dist/",
	"/@shopify/flash-list/dist/",
];

/** Reading a global inside the `vm` context of Jest calls an interceptor. These become local variables. */
const sandboxInjectedGlobals = [
	"Array",
	"JSON",
	"Math",
	"Number",
	"Object",
	"String",
	"Error",
	"Map",
	"Symbol",
	"WeakMap",
];

/** `*.test.ts` files cover code that imports no React Native module, and run once in Node. */
const nodeProject = {
	displayName: "node",
	testEnvironment: "<rootDir>/dev/testing/node-environment.js",
	sandboxInjectedGlobals,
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
	transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES})`],
};

/** Runs the `*.test.tsx` files with the preset of `platform`, except those that match `ignoredPattern`. */
function createNativeProject(platform, ignoredPattern) {
	const preset = require(`jest-expo/${platform}/jest-preset`);
	const [untransformedPattern, ...otherPatterns] = preset.transformIgnorePatterns;
	const [, { caller }] = preset.transform[SCRIPT_PATTERN];
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		// The preset's mocks would otherwise keep the arguments, and so the trees, of every earlier test.
		clearMocks: true,
		sandboxInjectedGlobals,
		testEnvironment: "<rootDir>/dev/testing/jest-environment.js",
		roots: ["<rootDir>/src"],
		testMatch: ["**/*.test.tsx"],
		testPathIgnorePatterns: [ignoredPattern],
		moduleNameMapper,
		resolver: "<rootDir>/dev/testing/jest-resolver.js",
		setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.js"],
		transform: {
			[SCRIPT_PATTERN]: [
				"babel-jest",
				{
					configFile: require.resolve("./dev/testing/jest-babel.config.js"),
					// As in a release, classes and async functions stay as they are.
					caller: { ...caller, engine: "hermes" },
				},
			],
		},
		transformIgnorePatterns: [
			untransformedPattern.replace("(?!(", `(?!(${ESM_PACKAGES}|`),
			...COMMONJS_DIRECTORIES,
			...otherPatterns,
		],
	};
}

module.exports = {
	testTimeout: 60_000,
	// The default leaves one processor free, which halves the speed on two.
	maxWorkers: "100%",
	projects: [
		nodeProject,
		// The texts and the steps of a flow are the same on both platforms, so each runs under one preset.
		createNativeProject("ios", "pseudo-locale"),
		createNativeProject("android", "\\.flow\\.test"),
	],
};
