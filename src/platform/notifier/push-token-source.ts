import { getIosPushNotificationServiceEnvironmentAsync } from "expo-application";
import * as Notifications from "expo-notifications";
import type { PushToken, PushTokenSource } from "./types";

/** iOS never answers a registration while it cannot reach APNs. */
const TOKEN_TIMEOUT_MS = 15_000;

function requestDeviceToken(): Promise<Notifications.DevicePushToken> {
	return new Promise((resolve, reject) => {
		const timer = setTimeout(
			() => reject(new Error(`No push token after timeoutMs=${TOKEN_TIMEOUT_MS}`)),
			TOKEN_TIMEOUT_MS,
		);
		Notifications.getDevicePushTokenAsync()
			.then(resolve, reject)
			.finally(() => clearTimeout(timer));
	});
}

export function createPushTokenSource(): PushTokenSource {
	let currentToken: string | null = null;
	return {
		async getToken(): Promise<PushToken> {
			const { type, data: token } = await requestDeviceToken();
			currentToken = token;
			if (type !== "ios") return { token, transport: "fcm", environment: "production" };
			// A store build has no provisioning profile, which gives null.
			const isDevelopment =
				(await getIosPushNotificationServiceEnvironmentAsync()) === "development";
			return { token, transport: "apns", environment: isDevelopment ? "sandbox" : "production" };
		},
		removeToken: () => Notifications.unregisterForNotificationsAsync(),
		watchToken(listener) {
			// The event also fires for every `getToken` call, which `listener` makes, so an unchanged
			// token must be ignored to avoid a loop.
			const subscription = Notifications.addPushTokenListener(({ data: token }) => {
				const isReplacement = currentToken !== null && token !== currentToken;
				currentToken = token;
				if (isReplacement) listener();
			});
			return () => subscription.remove();
		},
	};
}
