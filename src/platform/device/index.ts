import Constants from "expo-constants";
import { modelName, osVersion } from "expo-device";
import { Platform } from "react-native";
import type { DeviceInfo } from "./types";

export function readDeviceInfo(): DeviceInfo {
	return {
		name: modelName ?? "",
		platform: Platform.OS === "ios" ? "ios" : "android",
		osVersion: osVersion ?? "",
		appVersion: Constants.expoConfig?.version ?? "",
	};
}
