import type { ExpoConfig } from "expo/config";
import inventory from "./src/privacy/data-inventory.json";

const DARK_BACKGROUND = "#1f1c1b";
const LIGHT_BACKGROUND = "#f2f0ee";
const APPLICATION_ID = "app.cuestack";
/** Both stores refuse an upload whose build number they have already received. */
const BUILD_NUMBER = 2;

/** Android permissions that the template or a library declares for a feature that the app does not use. */
const UNUSED_PERMISSIONS = [
	// The template, expo-file-system and expo-image
	"android.permission.READ_EXTERNAL_STORAGE",
	"android.permission.WRITE_EXTERNAL_STORAGE",
	"android.permission.SYSTEM_ALERT_WINDOW",
	// expo-secure-store's `requireAuthentication`
	"android.permission.USE_BIOMETRIC",
	"android.permission.USE_FINGERPRINT",
	// expo-application's install referrer
	"com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
	// expo-notifications' launcher badges
	"android.permission.READ_APP_BADGE",
	"com.anddoes.launcher.permission.UPDATE_COUNT",
	"com.htc.launcher.permission.READ_SETTINGS",
	"com.htc.launcher.permission.UPDATE_SHORTCUT",
	"com.huawei.android.launcher.permission.CHANGE_BADGE",
	"com.huawei.android.launcher.permission.READ_SETTINGS",
	"com.huawei.android.launcher.permission.WRITE_SETTINGS",
	"com.majeur.launcher.permission.UPDATE_BADGE",
	"com.oppo.launcher.permission.READ_SETTINGS",
	"com.oppo.launcher.permission.WRITE_SETTINGS",
	"com.sec.android.provider.badge.permission.READ",
	"com.sec.android.provider.badge.permission.WRITE",
	"com.sonyericsson.home.permission.BROADCAST_BADGE",
	"com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
	"me.everything.badger.permission.BADGE_COUNT_READ",
	"me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** The required-reason APIs that React Native and the Expo modules call, with Apple's reason codes. */
const ACCESSED_API_REASONS = {
	NSPrivacyAccessedAPICategoryUserDefaults: ["CA92.1"],
	NSPrivacyAccessedAPICategoryFileTimestamp: ["C617.1", "3B52.1"],
	NSPrivacyAccessedAPICategorySystemBootTime: ["35F9.1"],
	NSPrivacyAccessedAPICategoryDiskSpace: ["E174.1", "85F4.1"],
};

/** Declares each type of data that the inventory places on the server. */
function buildPrivacyManifest(): NonNullable<ExpoConfig["ios"]>["privacyManifests"] {
	const linkageByType = new Map<string, boolean>();
	for (const { appleType, linked } of inventory)
		if (appleType) linkageByType.set(appleType, linked || linkageByType.get(appleType) === true);
	return {
		NSPrivacyTracking: false,
		NSPrivacyTrackingDomains: [],
		NSPrivacyCollectedDataTypes: [...linkageByType].map(([type, isLinked]) => ({
			NSPrivacyCollectedDataType: type,
			NSPrivacyCollectedDataTypeLinked: isLinked,
			NSPrivacyCollectedDataTypeTracking: false,
			NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
		})),
		NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([type, reasons]) => ({
			NSPrivacyAccessedAPIType: type,
			NSPrivacyAccessedAPITypeReasons: reasons,
		})),
	};
}

/** The files that other apps can open with Cuestack. iOS knows neither type, so the app declares both. */
const DOWNLOAD_FILE_TYPES = [
	{
		name: "Torrent file",
		uti: "org.bittorrent.torrent",
		extension: "torrent",
		mimeType: "application/x-bittorrent",
	},
	{ name: "NZB file", uti: "com.newzbin.nzb", extension: "nzb", mimeType: "application/x-nzb" },
];

/** The pages of a title. These domains are not ours to verify, so Android asks the user to allow them. */
const TITLE_PAGES = [
	{ hosts: ["imdb.com", "www.imdb.com", "m.imdb.com"], pathPrefixes: ["/title/"] },
	{ hosts: ["themoviedb.org", "www.themoviedb.org"], pathPrefixes: ["/movie/", "/tv/"] },
	{ hosts: ["thetvdb.com", "www.thetvdb.com"], pathPrefixes: ["/series/", "/dereferrer/series/"] },
];

/** Android combines all `data` entries of one filter, so each combination that differs has its own filter. */
function buildIntentFilters(): NonNullable<ExpoConfig["android"]>["intentFilters"] {
	const fileFilters = DOWNLOAD_FILE_TYPES.flatMap(({ extension, mimeType }) => [
		[{ scheme: "content", mimeType }],
		// File managers give an unknown extension a generic media type.
		[{ scheme: "content", host: "*", mimeType: "*/*", pathPattern: `.*\\\\.${extension}` }],
	]);
	const pageFilters = TITLE_PAGES.map(({ hosts, pathPrefixes }) =>
		hosts.flatMap((host) =>
			pathPrefixes.map((pathPrefix) => ({ scheme: "https", host, pathPrefix })),
		),
	);
	return [[{ scheme: "magnet" }], ...fileFilters, ...pageFilters].map((data) => ({
		action: "VIEW",
		category: ["DEFAULT", "BROWSABLE"],
		data,
	}));
}

const config: ExpoConfig = {
	name: "Cuestack",
	slug: "cuestack",
	scheme: "cuestack",
	version: "2.0.0",
	description: "A remote control for the media server you already run.",
	icon: "./assets/icon.png",
	userInterfaceStyle: "automatic",
	ios: {
		bundleIdentifier: APPLICATION_ID,
		buildNumber: String(BUILD_NUMBER),
		supportsTablet: true,
		// The app uses only the system's encryption: TLS, the Keychain and, through expo-crypto, CryptoKit.
		config: { usesNonExemptEncryption: false },
		privacyManifests: buildPrivacyManifest(),
		infoPlist: {
			// iOS then hands over a copy, which needs no security scope and which the app deletes after reading.
			LSSupportsOpeningDocumentsInPlace: false,
			CFBundleDocumentTypes: DOWNLOAD_FILE_TYPES.map(({ name, uti }) => ({
				CFBundleTypeName: name,
				CFBundleTypeRole: "Viewer",
				LSHandlerRank: "Alternate",
				LSItemContentTypes: [uti],
			})),
			UTImportedTypeDeclarations: DOWNLOAD_FILE_TYPES.map(({ name, uti, extension, mimeType }) => ({
				UTTypeIdentifier: uti,
				UTTypeDescription: name,
				UTTypeConformsTo: ["public.data"],
				UTTypeTagSpecification: {
					"public.filename-extension": [extension],
					"public.mime-type": [mimeType],
				},
			})),
		},
	},
	android: {
		package: APPLICATION_ID,
		versionCode: BUILD_NUMBER,
		// A backup would copy the instances and the cached library to Google Drive.
		allowBackup: false,
		blockedPermissions: UNUSED_PERMISSIONS,
		intentFilters: buildIntentFilters(),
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
		// A build with the iOS 27 SDK stops at launch unless it adopts the scene life cycle.
		["expo-build-properties", { ios: { enableSceneSupport: true } }],
		"expo-font",
		"expo-image",
		"./modules/cuestack-network/app.plugin.js",
		"expo-background-task",
		"./plugins/remove-background-fetch-mode.js",
		["expo-notifications", { icon: "./assets/notification-icon.png", color: "#0f7a4a" }],
		"./plugins/disable-firebase-auto-init.js",
		[
			"expo-camera",
			{
				cameraPermission:
					"Cuestack uses the camera to read the QR code that copies your services from another device.",
				microphonePermission: false,
				recordAudioAndroid: false,
			},
		],
		"./plugins/disable-ml-kit-logging.js",
		"./plugins/make-camera-optional.js",
		"./plugins/add-magnet-scheme.js",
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
