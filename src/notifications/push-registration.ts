import { atom } from "jotai";
import pLimit from "p-limit";
import { callBackend } from "~/queries/account/backend";
import { sendUnsentChanges } from "~/queries/account/relay";
import type { AppRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import type { Store } from "~/state/dependencies";
import { instancesAtom } from "~/state/instances";
import {
	activeModeAtom,
	hasPushTokenAtom,
	mutedInstanceIdsAtom,
	selectedModeAtom,
} from "~/state/notifications";
import { knownWebhooksAtom, pushEndedAtAtom } from "~/state/relay";

/** The device got no token from APNs or FCM. */
export class PushTokenError extends Error {
	constructor(cause: unknown) {
		super("The device could not register for push", { cause });
		this.name = "PushTokenError";
	}
}

/** Runs registrations and removals in the order of their calls. */
const runExclusive = pLimit(1);

/** The sender ids of the instances in `mutedIds` and of the disabled ones. */
function listMutedSenders(get: Store["get"], mutedIds: string[]): string[] {
	const webhooks = get(knownWebhooksAtom);
	return get(instancesAtom)
		.filter(({ id, enabled }) => !enabled || mutedIds.includes(id))
		.map(({ id }) => webhooks[id]?.senderId || id);
}

/** The webhooks whose events this device does not show. */
export const mutedSendersAtom = atom((get) => listMutedSenders(get, get(mutedInstanceIdsAtom)));

/** A browser has no token: it receives relayed events over the WebSocket. */
async function registerPushToken(runtime: AppRuntime, mutedInstanceIds: string[]): Promise<void> {
	const { push } = runtime.dependencies.notifier;
	if (!push) return;
	const token = await push.getToken().catch((error) => Promise.reject(new PushTokenError(error)));
	// This is set before the request, because the server can store the token and lose its response.
	runtime.store.set(hasPushTokenAtom, true);
	const body = { ...token, mutedInstanceIds };
	await callBackend(runtime, (api) => api.PUT("/push/token", { body }));
}

/**
 * The server is told first: it would otherwise record pushes to an invalidated token as delivered.
 * Without an account, invalidating the token on the device is the only way to stop them.
 */
async function unregisterPushToken(runtime: AppRuntime): Promise<void> {
	const { store, dependencies } = runtime;
	if (!store.get(hasPushTokenAtom)) return;
	if (store.get(accountAtom)) await callBackend(runtime, (api) => api.DELETE("/push/token"));
	await dependencies.notifier.push?.removeToken();
	store.set(pushEndedAtAtom, Date.now());
	store.set(hasPushTokenAtom, false);
}

/** The mode changes only after the server has the token, so a failure leaves the in-app checks on. */
export function activateCloudMode(runtime: AppRuntime): Promise<void> {
	return runExclusive(async () => {
		await registerPushToken(runtime, runtime.store.get(mutedSendersAtom));
		runtime.store.set(selectedModeAtom, "cloud");
	});
}

/** In cloud mode the stored list changes only after the server has it. */
export function saveMutedInstances(
	runtime: AppRuntime,
	update: (mutedIds: string[]) => string[],
): Promise<void> {
	const { store } = runtime;
	return runExclusive(async () => {
		const mutedIds = update(store.get(mutedInstanceIdsAtom));
		if (store.get(activeModeAtom) === "cloud")
			await registerPushToken(runtime, listMutedSenders(store.get, mutedIds));
		store.set(mutedInstanceIdsAtom, mutedIds);
	});
}

/**
 * Makes the server's token and preferences follow the active mode. It never rejects: the next call
 * tries again.
 */
export function syncPushRegistration(runtime: AppRuntime): Promise<void> {
	const { store } = runtime;
	return runExclusive(async () => {
		// The choice of cloud push does not carry over to the next account.
		if (!store.get(accountAtom) && store.get(selectedModeAtom) === "cloud")
			store.set(selectedModeAtom, "local");
		if (store.get(activeModeAtom) !== "cloud") return unregisterPushToken(runtime);
		await sendUnsentChanges(runtime);
		await registerPushToken(runtime, store.get(mutedSendersAtom));
	}).catch(() => undefined);
}
