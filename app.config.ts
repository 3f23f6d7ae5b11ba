import type { ExpoConfig } from "expo/config";

const DARK_BACKGROUND = "#1f1c1b";
const LIGHT_BACKGROUND = "#f2f0ee";
const APPLICATION_ID = "app.cuestack";

const config: ExpoConfig = {
	name: "Cuestack",
	slug: "cuestack",
	scheme: "cuestack",
	version: "1.0.0",
	description: "A remote control for the media server you already run.",
	icon: "./assets/icon.png",
	userInterfaceStyle: "automatic",
	ios: {
		bundleIdentifier: APPLICATION_ID,
		supportsTablet: true,
	},
	android: {
		package: APPLICATION_ID,
		// Without this Firebase file, Android builds have in-app checks but no cloud push.
		googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
		adaptiveIcon: {
			foregroundImage: "./assets/adaptive-icon.png",
			monochromeImage: "./assets/adaptive-icon.png",
			backgroundColor: DARK_BACKGROUND,
		},
	},
	web: { output: "single", favicon: "./assets/favicon.png" },
	plugins: [
		"expo-router",
		"expo-font",
		"expo-image",
		"./modules/cuestack-network/app.plugin.js",
		"expo-background-task",
		["expo-notifications", { icon: "./assets/notification-icon.png", color: "#0f7a4a" }],
		["expo-secure-store", { faceIDPermission: false }],
		[
			"expo-splash-screen",
			{
				image: "./assets/splash-light.png",
				imageWidth: 160,
				backgroundColor: LIGHT_BACKGROUND,
				dark: { image: "./assets/splash-dark.png", backgroundColor: DARK_BACKGROUND },
			},
		],
	],
	experiments: { typedRoutes: true, reactCompiler: true },
};

export default config;
