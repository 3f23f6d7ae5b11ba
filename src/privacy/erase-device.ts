import type { QueryClient } from "@tanstack/react-query";
import { hasBackendCode } from "~/api/backend/backend-error";
import { requestBackend } from "~/api/backend/client";
import { TIMEOUT_MS } from "~/api/http/timeouts";
import { endSession } from "~/queries/account/backend";
import { resetConnection } from "~/queries/instances/status-check";
import type { AppRuntime } from "~/runtime/app-runtime";
import { eraseStoredValues } from "~/runtime/stored-values";
import { readSessionToken, wasSessionRevokedAtom } from "~/state/account";
import { instancesAtom } from "~/state/instances";
import { hasPushTokenAtom } from "~/state/notifications";
import { linkDraftAtom, speedSamplesAtom } from "~/state/queue";

export type EraseResult = {
	/** The sign-out request failed, so the server still lists this device's session. */
	isSessionLeftOnServer: boolean;
};

/**
 * Resolves when no mutation is running, or after `TIMEOUT_MS.default`. A mutation that ended later
 * would write to the cleared cache.
 */
function waitForMutations(queryClient: QueryClient): Promise<void> {
	return new Promise((resolve) => {
		const timer = setTimeout(stopWaiting, TIMEOUT_MS.default);
		const unsubscribe = queryClient.getMutationCache().subscribe(stopWhenIdle);
		function stopWaiting(): void {
			clearTimeout(timer);
			unsubscribe();
			resolve();
		}
		function stopWhenIdle(): void {
			if (queryClient.isMutating() === 0) stopWaiting();
		}
		stopWhenIdle();
	});
}

/** Removes everything that can be downloaded again. */
export async function clearCaches({ queryClient, dependencies }: AppRuntime): Promise<void> {
	queryClient.clear();
	await Promise.all([dependencies.cacheStore.clear(), dependencies.imageStore.clear()]);
}

async function clearLocalData(runtime: AppRuntime): Promise<void> {
	const { store, queryClient, dependencies } = runtime;
	await waitForMutations(queryClient);
	for (const { id } of store.get(instancesAtom)) resetConnection(runtime, id);
	// `removeToken` is not awaited, because on Android it needs a network and an erase must work
	// offline.
	if (store.get(hasPushTokenAtom)) dependencies.notifier.push?.removeToken().catch(() => undefined);
	const sessionEnd = endSession(runtime);
	store.set(wasSessionRevokedAtom, false);
	store.set(speedSamplesAtom, {});
	store.set(linkDraftAtom, "");
	eraseStoredValues(store);
	const results = await Promise.allSettled([
		sessionEnd,
		clearCaches(runtime),
		dependencies.secretStore.clear(),
		dependencies.notifier.dismissNotifications(),
		dependencies.notifier.background?.setScheduled(false),
	]);
	const failure = results.find((result) => result.status === "rejected");
	if (failure) throw failure.reason;
}

async function revokeToken({ dependencies }: AppRuntime, token: string): Promise<boolean> {
	const connection = { url: dependencies.backend.url, transport: dependencies.transport, token };
	return requestBackend(connection, (api) => api.POST("/auth/sign-out")).then(
		() => true,
		(error) => hasBackendCode(error, "unauthorized"),
	);
}

/**
 * Returns the app to a fresh install, with or without a network. When one store fails, the others are
 * still cleared and the promise rejects. It waits for running mutations, so it must not run as one.
 */
export async function eraseDevice(runtime: AppRuntime): Promise<EraseResult> {
	const token = await readSessionToken(runtime.store).catch(() => null);
	const erasure = runtime.requestGate.runWhileClosed(() => clearLocalData(runtime));
	await Promise.allSettled([erasure]);
	const isSessionLeftOnServer = token !== null && !(await revokeToken(runtime, token));
	await erasure;
	return { isSessionLeftOnServer };
}
