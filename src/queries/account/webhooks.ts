import { BackendError } from "~/api/backend/backend-error";
import type { WebhookStatus, WebhookTarget } from "~/api/capabilities/webhook-operations";
import { ServiceError } from "~/api/http/service-error";
import { readBack } from "~/api/read-back";
import { SERVICES } from "~/api/registry";
import type { Instance } from "~/models/instances/instance";
import { createInstanceQuery, getOperations, type InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { findInstance } from "~/state/instances";
import { knownWebhooksAtom, recordWebhook } from "~/state/relay";
import { getRelayQuery } from "./relay";

export function supportsWebhooks({ type }: Pick<Instance, "type">): boolean {
	const { capability } = SERVICES[type];
	return capability === "library" || capability === "indexers";
}

/** The id that the instance's webhook has or will get. It stays the same when another device updates it. */
function getSenderId({ store }: AppRuntime, instanceId: string): string {
	return store.get(knownWebhooksAtom)[instanceId]?.senderId || instanceId;
}

function createTarget({ store }: AppRuntime, webhookUrl: string): WebhookTarget {
	const account = store.get(accountAtom);
	if (!account) throw new BackendError("unauthorized");
	return { url: webhookUrl, accountUid: account.uid };
}

async function fetchTarget(runtime: AppRuntime): Promise<WebhookTarget> {
	const { webhookUrl } = await runtime.queryClient.fetchQuery(getRelayQuery(runtime));
	return createTarget(runtime, webhookUrl);
}

/** Also records the result in `knownWebhooksAtom`. */
async function readWebhook(
	runtime: AppRuntime,
	instanceId: string,
	target: WebhookTarget,
): Promise<WebhookStatus> {
	const status = await (await getOperations(runtime, instanceId, "webhooks")).getStatus(target);
	if (findInstance(runtime.store, instanceId))
		recordWebhook(runtime.store, instanceId, status.senderId);
	return status;
}

export async function fetchWebhook(
	runtime: AppRuntime,
	instanceId: string,
): Promise<WebhookStatus> {
	return readWebhook(runtime, instanceId, await fetchTarget(runtime));
}

export function getWebhookQuery(
	runtime: AppRuntime,
	instanceId: string,
	webhookUrl: string,
): InstanceQuery<WebhookStatus> {
	return createInstanceQuery(runtime, {
		instanceId,
		key: ["webhookState", webhookUrl],
		fetchData: () => readWebhook(runtime, instanceId, createTarget(runtime, webhookUrl)),
		staleTime: 0,
	});
}

/** Reads the webhook after a write. The result is cached, so that its row does not contradict the write's toast. */
async function confirmWebhookState(
	runtime: AppRuntime,
	instanceId: string,
	target: WebhookTarget,
	expectedState: WebhookStatus["state"],
): Promise<void> {
	const status = await readBack(() => readWebhook(runtime, instanceId, target));
	if (status.state !== expectedState) throw new ServiceError("no_effect");
	runtime.queryClient.setQueryData(
		getWebhookQuery(runtime, instanceId, target.url).queryKey,
		status,
	);
}

type InstallOptions = {
	/** The account's URL before a rotation. Only an existing webhook is then changed. */
	previousUrl?: string;
};

/** Creates or updates the account's webhook, unless it is current. */
export async function installWebhook(
	runtime: AppRuntime,
	instanceId: string,
	{ previousUrl }: InstallOptions = {},
): Promise<void> {
	const target = { ...(await fetchTarget(runtime)), previousUrl };
	const { state } = await readWebhook(runtime, instanceId, target);
	if (state === "installed" || (state === "absent" && previousUrl)) return;
	const operations = await getOperations(runtime, instanceId, "webhooks");
	await operations.install(target, getSenderId(runtime, instanceId));
	await confirmWebhookState(runtime, instanceId, target, "installed");
}

export async function removeWebhook(runtime: AppRuntime, instanceId: string): Promise<void> {
	const target = await fetchTarget(runtime);
	await (await getOperations(runtime, instanceId, "webhooks")).remove(target);
	await confirmWebhookState(runtime, instanceId, target, "absent");
}

export async function testWebhook(runtime: AppRuntime, instanceId: string): Promise<void> {
	const target = await fetchTarget(runtime);
	await (await getOperations(runtime, instanceId, "webhooks")).test(target);
}
