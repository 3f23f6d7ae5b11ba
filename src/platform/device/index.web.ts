import Constants from "expo-constants";
import { osName, osVersion } from "expo-device";
import type { DeviceInfo } from "./types";

/** Ordered by specificity: Edge's user agent also names Chrome, and Chrome's also names Safari. */
const BROWSER_PATTERNS = [
	["Edge", /Edg/],
	["Firefox", /Firefox|FxiOS/],
	["Chrome", /Chrome|CriOS/],
	["Safari", /Safari/],
] as const;

export function readDeviceInfo(): DeviceInfo {
	const browser = BROWSER_PATTERNS.find(([, pattern]) => pattern.test(navigator.userAgent))?.[0];
	return {
		name: [browser, osName].filter(Boolean).join(", "),
		platform: "web",
		osVersion: osVersion ?? "",
		appVersion: Constants.expoConfig?.version ?? "",
	};
}
