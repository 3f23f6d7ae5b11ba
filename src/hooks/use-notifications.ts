import { useAccountSync } from "~/notifications/use-account-sync";
import { useEventChecks } from "~/notifications/use-event-checks";
import { useLapseToast } from "./use-lapse-toast";
import { useNotificationTaps } from "./use-notification-taps";

/** Everything that notifications need from an open app. Call it once, in the root layout. */
export function useNotifications(): void {
	useEventChecks();
	useAccountSync();
	useNotificationTaps();
	useLapseToast();
}
