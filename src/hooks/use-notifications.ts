import { useAccountSync } from "~/notifications/use-account-sync";
import { useEventChecks } from "~/notifications/use-event-checks";
import { useLapseToast } from "./use-lapse-toast";
import { useNotificationTaps } from "./use-notification-taps";

/**
 * Mounts the hooks that notifications need while the app is in the foreground. Call it once, in the
 * root layout.
 */
export function useNotifications(): void {
	useEventChecks();
	useAccountSync();
	useNotificationTaps();
	useLapseToast();
}
