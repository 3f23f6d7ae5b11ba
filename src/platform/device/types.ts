export type DeviceInfo = {
	/** The model or the browser, never the name that the owner gave the device. */
	name: string;
	platform: "ios" | "android" | "web";
	osVersion: string;
	appVersion: string;
};
