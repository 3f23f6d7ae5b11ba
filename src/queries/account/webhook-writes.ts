import { t } from "~/i18n";
import type { Instance } from "~/models/instances/instance";
import { createWrite, runWrite } from "~/queries/create-write";
import { createQueryKey } from "~/queries/query-keys";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { filterEnabled, instancesAtom } from "~/state/instances";
import { getRelayQuery, rotateWebhookSecret } from "./relay";
import { installWebhook, removeWebhook, supportsWebhooks, testWebhook } from "./webhooks";

export function getWebhookItemKey(instanceId: string): string {
	return `webhook/${instanceId}`;
}

function createWebhookStep(instanceId: string, send: () => Promise<void>): WriteStep {
	return {
		instanceId,
		itemKeys: [getWebhookItemKey(instanceId)],
		invalidatedKeys: [createQueryKey(instanceId, "webhookState")],
		send,
	};
}

/** For a step that makes the service post a test event, which changes the relay's time of its last arrival. */
function createPostingStep(
	runtime: AppRuntime,
	instanceId: string,
	send: () => Promise<void>,
): WriteStep {
	const { invalidatedKeys = [], ...step } = createWebhookStep(instanceId, send);
	return { ...step, invalidatedKeys: [...invalidatedKeys, getRelayQuery(runtime).queryKey] };
}

export function createWebhookRemovalStep(runtime: AppRuntime, instanceId: string): WriteStep {
	return createWebhookStep(instanceId, () => removeWebhook(runtime, instanceId));
}

export function createWebhookInstallStep(
	runtime: AppRuntime,
	instanceId: string,
	previousUrl?: string,
): WriteStep {
	return createPostingStep(runtime, instanceId, () =>
		installWebhook(runtime, instanceId, { previousUrl }),
	);
}

function listWebhookInstances({ store }: AppRuntime): Instance[] {
	return filterEnabled(store.get(instancesAtom)).filter(supportsWebhooks);
}

/** Sets up `instance`, or without one every enabled instance that can send webhooks. */
export const installWebhooksWrite = createWrite<{ instance?: Instance; previousUrl?: string }>({
	name: "webhooks.install",
	getSteps: (runtime, { instance, previousUrl }) =>
		(instance ? [instance] : listWebhookInstances(runtime)).map(({ id }) =>
			createWebhookInstallStep(runtime, id, previousUrl),
		),
	describeSuccess({ instance, previousUrl }) {
		if (previousUrl) return { title: t("notifications.webhook.rotated") };
		if (instance)
			return { title: t("notifications.webhook.done.install", { name: instance.name }) };
		return { title: t("notifications.webhook.setUpDone") };
	},
	describeProgress: (confirmedCount, itemCount) =>
		t("notifications.webhook.progress", { confirmedCount, itemCount }),
});

export const removeWebhookWrite = createWrite<Instance>({
	name: "webhooks.remove",
	getSteps: (runtime, { id }) => [createWebhookRemovalStep(runtime, id)],
	describeSuccess: ({ name }) => ({ title: t("notifications.webhook.done.remove", { name }) }),
});

export const testWebhookWrite = createWrite<Instance>({
	name: "webhooks.test",
	getSteps: (runtime, { id }) => [createPostingStep(runtime, id, () => testWebhook(runtime, id))],
	describeSuccess: ({ name, type }) =>
		type === "listenarr"
			? { tone: "neutral", title: t("notifications.webhook.done.testUnconfirmed", { name }) }
			: { title: t("notifications.webhook.done.test", { name }) },
});

/** Follow a confirmed rotation with `installWebhooksWrite` and the previous URL. */
export const rotateWebhookUrlWrite = createWrite({
	name: "webhooks.rotateUrl",
	getSteps: (runtime) => [
		{
			instanceId: null,
			itemKeys: ["account/webhookUrl"],
			uncertainKeys: [getRelayQuery(runtime).queryKey],
			send: async () => {
				await rotateWebhookSecret(runtime);
			},
		},
	],
});

/** Replaces the webhook URL, then points the existing webhooks at the new one. */
export async function rotateWebhookUrl(runtime: AppRuntime, previousUrl: string): Promise<void> {
	const { outcome } = await runWrite(runtime, rotateWebhookUrlWrite, undefined);
	if (outcome === "confirmed") await runWrite(runtime, installWebhooksWrite, { previousUrl });
}
