import { t } from "~/i18n";
import type { NotificationEvent, NotificationMode } from "~/models/account/notification";
import type { Instance } from "~/models/instances/instance";
import { getRelayQuery } from "~/queries/account/relay";
import { createWebhookInstallStep } from "~/queries/account/webhook-writes";
import { createWrite } from "~/queries/create-write";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { activeModeAtom } from "~/state/notifications";
import { knownWebhooksAtom } from "~/state/relay";
import { selectMode, sendTestNotification, setEventEnabled, setInstanceMuted } from "./settings";

/** All settings have one item key, so that changes are applied in the order of the taps. */
function createSettingsStep(runtime: AppRuntime, send: () => Promise<void>): WriteStep {
	return {
		instanceId: null,
		itemKeys: ["notifications/settings"],
		uncertainKeys: [getRelayQuery(runtime).queryKey],
		send,
	};
}

export const setEventEnabledWrite = createWrite<{ event: NotificationEvent; isEnabled: boolean }>({
	name: "notifications.setEventEnabled",
	getSteps: (runtime, { event, isEnabled }) => [
		createSettingsStep(runtime, () => setEventEnabled(runtime, event, isEnabled)),
	],
});

export const selectModeWrite = createWrite<NotificationMode>({
	name: "notifications.selectMode",
	showsOwnError: true,
	getSteps: (runtime, mode) => [createSettingsStep(runtime, () => selectMode(runtime, mode))],
});

export const setInstanceMutedWrite = createWrite<{ instance: Instance; isMuted: boolean }>({
	name: "notifications.setInstanceMuted",
	stopsAtFailure: true,
	getSteps(runtime, { instance: { id }, isMuted }) {
		const webhook = runtime.store.get(knownWebhooksAtom)[id];
		const muteStep = createSettingsStep(runtime, () => setInstanceMuted(runtime, id, isMuted));
		// The relay cannot tell which instance sends to a URL without a sender id, so that gets one first.
		const needsSenderId =
			isMuted &&
			runtime.store.get(activeModeAtom) === "cloud" &&
			webhook?.isPresent &&
			webhook.senderId === "";
		return needsSenderId ? [createWebhookInstallStep(runtime, id), muteStep] : [muteStep];
	},
});

/** Its value tells whether the notification went through the relay. */
export const sendTestNotificationWrite = createWrite<void, boolean>({
	name: "notifications.sendTest",
	getSteps: (runtime) => [
		{
			instanceId: null,
			itemKeys: ["notifications/test"],
			send: async () =>
				(await sendTestNotification(runtime)) && runtime.store.get(activeModeAtom) === "cloud",
		},
	],
	describeSuccess: (_input, [wasRelayed]) =>
		wasRelayed ? { title: t("notifications.test.sent") } : null,
});
