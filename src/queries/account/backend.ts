import type { QueryKey } from "@tanstack/react-query";
import { BackendError, hasBackendCode } from "~/api/backend/backend-error";
import { type BackendCall, requestBackend } from "~/api/backend/client";
import type { AppRuntime } from "~/runtime/app-runtime";
import {
	accountAtom,
	getSessionSignal,
	readSessionToken,
	removeSession,
	wasSessionRevokedAtom,
} from "~/state/account";
import { removeRelayState } from "~/state/relay";

type AccountResource =
	| []
	| ["profile" | "sessions" | "export" | "billingStatus" | "relay"]
	| ["webhookPresence", instanceId: string];

/** Without `resource`, the key matches every query with account data. Signing out removes those. */
export function createAccountKey(...resource: AccountResource): QueryKey {
	return ["account", ...resource];
}

/** Signs this device out without telling the server, and removes its copies of the account's data. */
export async function endSession({ store, queryClient, dependencies }: AppRuntime): Promise<void> {
	const removal = removeSession(store);
	removeRelayState(store);
	queryClient.removeQueries({ queryKey: createAccountKey() });
	await Promise.all([removal, dependencies.exportFiles.clear()]);
}

/** Calls the account server without the session token, whether or not the user is signed in. */
export function callBackendAnonymously<Data>(
	{ dependencies: { backend, transport }, store }: AppRuntime,
	call: BackendCall<Data>,
): Promise<Data> {
	const signal = getSessionSignal(store);
	return requestBackend({ url: backend.url, transport, token: null, signal }, call);
}

/** Calls the account server as the signed-in user. A 401 or an absent token signs the user out. */
export async function callBackend<Data>(
	runtime: AppRuntime,
	call: BackendCall<Data>,
): Promise<Data> {
	const { dependencies, store } = runtime;
	if (store.get(accountAtom) === null) throw new BackendError("unauthorized");
	const signal = getSessionSignal(store);
	const token = await readSessionToken(store).catch(() => {
		throw new BackendError("unavailable");
	});
	try {
		if (token === null) throw new BackendError("unauthorized");
		const { backend, transport } = dependencies;
		return await requestBackend({ url: backend.url, transport, token, signal }, call);
	} catch (error) {
		if (hasBackendCode(error, "unauthorized") && !signal.aborted) {
			store.set(wasSessionRevokedAtom, true);
			await endSession(runtime);
		}
		throw error;
	}
}
