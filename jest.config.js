const moduleNameMapper = { "^~/(.*)$": "<rootDir>/src/$1" };
const ESM_PACKAGES =
	"@shopify|@gorhom|iconsax-react-nativejs|p-limit|yocto-queue|react-error-boundary";

/** Reading a global inside the `vm` context of Jest calls an interceptor. These become local variables. */
const sandboxInjectedGlobals = ["Array", "JSON", "Math", "Number", "Object", "String"];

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

/** `*.test.tsx` files run once with each platform's preset. */
function createNativeProject(platform) {
	const [untransformedPattern, ...otherPatterns] = require(
		`jest-expo/${platform}/jest-preset`,
	).transformIgnorePatterns;
	return {
		displayName: platform,
		preset: `jest-expo/${platform}`,
		sandboxInjectedGlobals,
		testEnvironment: "<rootDir>/dev/testing/jest-environment.js",
		roots: ["<rootDir>/src"],
		testMatch: ["**/*.test.tsx"],
		moduleNameMapper,
		resolver: "<rootDir>/dev/testing/jest-resolver.js",
		setupFilesAfterEnv: ["<rootDir>/dev/testing/jest-setup.js"],
		transformIgnorePatterns: [
			untransformedPattern.replace("(?!(", `(?!(${ESM_PACKAGES}|`),
			// React's renderer is plain JavaScript, and a tenth of all the source that Babel would process.
			"/Libraries/Renderer/implementations/",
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
		createNativeProject("ios"),
		// The pseudo-locale test opens every screen, and both platforms show the same texts.
		{ ...createNativeProject("android"), testPathIgnorePatterns: ["pseudo-locale"] },
	],
};
