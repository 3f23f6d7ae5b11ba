import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { NOTIFICATION_EVENTS } from "~/models/account/notification";
import { createBackgroundScheduler } from "./background-scheduler";
import { createPushTokenSource } from "./push-token-source";
import type { NotificationPermission, Notifier } from "./types";

function toPermission({
	granted,
	canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
	if (granted) return "granted";
	return canAskAgain ? "undetermined" : "denied";
}

export function createNotifier(): Notifier {
	// Without a handler, a notification is not shown while the app is in the foreground.
	Notifications.setNotificationHandler({
		handleNotification: async () => ({
			shouldShowBanner: true,
			shouldShowList: true,
			shouldPlaySound: true,
			shouldSetBadge: false,
		}),
	});
	return {
		getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
		async requestPermission(channelNames) {
			// Android prompts only once a channel exists. The relay also uses the event as the channel id.
			for (const event of NOTIFICATION_EVENTS)
				await Notifications.setNotificationChannelAsync(event, {
					name: channelNames[event],
					importance: Notifications.AndroidImportance.HIGH,
				});
			return toPermission(await Notifications.requestPermissionsAsync());
		},
		async showNotification({ id, title, body, ...target }) {
			await Notifications.scheduleNotificationAsync({
				identifier: id,
				content: { title, body, data: target, sound: true },
				trigger: { channelId: target.event },
			});
		},
		dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
		watchTaps(listener) {
			function reportTap(response: Notifications.NotificationResponse | null): void {
				if (!response) return;
				Notifications.clearLastNotificationResponse();
				listener(response.notification.request.content.data);
			}
			const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
			reportTap(Notifications.getLastNotificationResponse());
			return () => subscription.remove();
		},
		openSettings,
		push: createPushTokenSource(),
		background: createBackgroundScheduler(),
	};
}
