import type { WebhookOperations, WebhookState } from "~/api/capabilities/webhook-operations";
import { ServiceError, toFailure } from "~/api/http/service-error";
import { SERVICES } from "~/api/registry";
import type { NotificationEvent } from "~/models/account/notification";
import type { Failure } from "~/models/failure";
import type { Instance } from "~/models/instances/instance";
import { createInstanceQuery, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { filterEnabled, findInstance, instancesAtom } from "~/state/instances";
import { activeModeAtom } from "~/state/notifications";
import { getAccountQuery } from "./account";
import { getRelayQuery, rotateWebhookSecret } from "./relay";

export type WebhookFailure = { instance: Instance; failure: Failure };

export function supportsWebhooks({ type }: Pick<Instance, "type">): boolean {
	const { capability } = SERVICES[type];
	return capability === "library" || capability === "indexers";
}

/** The relay passes the parameter on, so that a tap opens the instance's screen. */
export function getInstanceWebhookUrl(webhookUrl: string, instanceId: string): string {
	return `${webhookUrl}?instance=${instanceId}`;
}

async function getOperations(runtime: AppRuntime, instanceId: string): Promise<WebhookOperations> {
	const { webhooks } = await runtime.clients.getClient(instanceId);
	if (!webhooks) throw new ServiceError("not_found");
	return webhooks;
}

export function getWebhookStateQuery(
	runtime: AppRuntime,
	instanceId: string,
	webhookUrl: string,
): InstanceQuery<WebhookState> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["webhookState", webhookUrl],
		fetchData: async () => (await getOperations(runtime, instanceId)).getState(webhookUrl),
		// A setup that waits for this read continues after its screen has closed.
		isAbortable: false,
		staleTime: 0,
	});
}

export type WebhookAction = "install" | "test" | "remove";

/** Reads the state again whatever the outcome, because a failed write can have been applied. */
export async function runWebhookAction(
	runtime: AppRuntime,
	instanceId: string,
	webhookUrl: string,
	action: WebhookAction,
): Promise<void> {
	try {
		const operations = await getOperations(runtime, instanceId);
		await operations[action](getInstanceWebhookUrl(webhookUrl, instanceId));
	} finally {
		const { queryKey } = getWebhookStateQuery(runtime, instanceId, webhookUrl);
		await runtime.queryClient.invalidateQueries({ queryKey });
	}
}

/** Installs the webhook on each enabled instance whose state is in `states`, and returns the failures. */
export async function installWebhooks(
	runtime: AppRuntime,
	webhookUrl: string,
	states: WebhookState[] = ["absent", "outdated"],
): Promise<WebhookFailure[]> {
	async function installWebhook(instance: Instance): Promise<WebhookFailure[]> {
		try {
			const query = getWebhookStateQuery(runtime, instance.id, webhookUrl);
			const state = await runtime.queryClient.fetchQuery(query);
			if (states.includes(state))
				await runWebhookAction(runtime, instance.id, webhookUrl, "install");
			return [];
		} catch (error) {
			return [{ instance, failure: toFailure(error) }];
		}
	}
	const instances = filterEnabled(runtime.store.get(instancesAtom)).filter(supportsWebhooks);
	return (await Promise.all(instances.map(installWebhook))).flat();
}

/** Replaces the webhook URL, then updates the webhooks that the app installed. */
export async function rotateWebhookUrl(runtime: AppRuntime): Promise<WebhookFailure[]> {
	const { webhookUrl } = await rotateWebhookSecret(runtime);
	return installWebhooks(runtime, webhookUrl, ["outdated"]);
}

/**
 * The event types of an instance that the relay delivers to this device now. When that cannot be
 * confirmed the result is empty, because a repeated notification is better than a lost one.
 */
export async function listRelayedEvents(
	runtime: AppRuntime,
	instanceId: string,
): Promise<NotificationEvent[]> {
	const { store, queryClient } = runtime;
	const instance = findInstance(store, instanceId);
	if (store.get(activeModeAtom) !== "cloud" || !instance || !supportsWebhooks(instance)) return [];
	try {
		const [{ isPro }, { webhookUrl }] = await Promise.all([
			queryClient.fetchQuery({ ...getAccountQuery(runtime), staleTime: 0 }),
			queryClient.fetchQuery({ ...getRelayQuery(runtime), staleTime: 0 }),
		]);
		if (!isPro) return [];
		return await (await getOperations(runtime, instanceId)).listSentEvents(webhookUrl);
	} catch {
		return [];
	}
}
