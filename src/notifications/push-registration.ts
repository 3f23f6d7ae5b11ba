import pLimit from "p-limit";
import { callBackend } from "~/queries/account/backend";
import type { AppRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { activeModeAtom, hasPushTokenAtom, selectedModeAtom } from "~/state/notifications";

/** The device got no token from APNs or FCM. */
export class PushTokenError extends Error {
	constructor(cause: unknown) {
		super("The device could not register for push", { cause });
		this.name = "PushTokenError";
	}
}

/** Keeps a registration and a removal from overtaking each other. */
const runExclusive = pLimit(1);

/** A browser has no token: it receives relayed events over the WebSocket. */
async function registerPushToken(runtime: AppRuntime): Promise<void> {
	const { push } = runtime.dependencies.notifier;
	if (!push) return;
	const token = await push.getToken().catch((error) => Promise.reject(new PushTokenError(error)));
	// Set first: the server can store the token although its response is lost.
	runtime.store.set(hasPushTokenAtom, true);
	await callBackend(runtime, (api) => api.PUT("/push/token", { body: token }));
}

/** The token is invalidated on the device too, which stops pushes when the server cannot be told. */
async function unregisterPushToken(runtime: AppRuntime): Promise<void> {
	const { store, dependencies } = runtime;
	if (!store.get(hasPushTokenAtom)) return;
	await Promise.all([
		dependencies.notifier.push?.removeToken(),
		store.get(accountAtom) && callBackend(runtime, (api) => api.DELETE("/push/token")),
	]);
	store.set(hasPushTokenAtom, false);
}

/** The mode changes only after the server has the token, so a failure leaves the in-app checks on. */
export function activateCloudMode(runtime: AppRuntime): Promise<void> {
	return runExclusive(async () => {
		await registerPushToken(runtime);
		runtime.store.set(selectedModeAtom, "cloud");
	});
}

/** Makes the server's token follow the active mode. It never rejects: the next call tries again. */
export function syncPushRegistration(runtime: AppRuntime): Promise<void> {
	const { store } = runtime;
	return runExclusive(() => {
		// The choice of cloud push does not carry over to the next account.
		if (!store.get(accountAtom) && store.get(selectedModeAtom) === "cloud")
			store.set(selectedModeAtom, "local");
		const isCloud = store.get(activeModeAtom) === "cloud";
		return isCloud ? registerPushToken(runtime) : unregisterPushToken(runtime);
	}).catch(() => undefined);
}
