import type { AppNotification } from "~/models/account/notification";
import type {
	BackgroundScheduler,
	NotificationPermission,
	Notifier,
	PushTokenSource,
} from "~/platform/notifier/types";

function generateToken(): string {
	return Array.from({ length: 64 }, () => Math.floor(Math.random() * 16).toString(16)).join("");
}

/** A phone's notification system in memory. dev/fakePush.ts accepts its push token. */
export class FakeNotifier implements Notifier {
	permission: NotificationPermission = "undetermined";
	/** The user's answer to the permission prompt. */
	promptAnswer: NotificationPermission = "granted";
	promptCount = 0;
	openSettingsCount = 0;
	readonly notifications: AppNotification[] = [];
	onNotification?: (notification: AppNotification) => void;
	/** Null while the device is not registered for push. */
	pushToken: string | null = null;
	isPushAvailable = true;
	isTaskScheduled = false;
	private readonly tapListeners = new Set<(data: unknown) => void>();

	push?: PushTokenSource = {
		getToken: async () => {
			if (!this.isPushAvailable) throw new Error("isPushAvailable is false");
			this.pushToken ??= generateToken();
			return { token: this.pushToken, transport: "apns", environment: "sandbox" };
		},
		removeToken: async () => {
			this.pushToken = null;
		},
		watchToken: () => () => undefined,
	};

	background?: BackgroundScheduler = {
		defineTask: () => undefined,
		setScheduled: async (isScheduled) => {
			this.isTaskScheduled = isScheduled;
		},
	};

	async getPermission(): Promise<NotificationPermission> {
		return this.permission;
	}

	async requestPermission(): Promise<NotificationPermission> {
		if (this.permission === "undetermined") {
			this.promptCount += 1;
			this.permission = this.promptAnswer;
		}
		return this.permission;
	}

	async showNotification(notification: AppNotification): Promise<void> {
		this.notifications.push(notification);
		this.onNotification?.(notification);
	}

	async dismissNotifications(): Promise<void> {
		this.notifications.length = 0;
	}

	watchTaps(listener: (data: unknown) => void): () => void {
		this.tapListeners.add(listener);
		return () => this.tapListeners.delete(listener);
	}

	async openSettings(): Promise<void> {
		this.openSettingsCount += 1;
	}

	tapNotification(data: unknown): void {
		for (const listener of this.tapListeners) listener(data);
	}
}
