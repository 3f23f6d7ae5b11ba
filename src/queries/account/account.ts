import { queryOptions } from "@tanstack/react-query";
import { hasBackendCode } from "~/api/backend/backend-error";
import type { BackendSchemas } from "~/api/backend/client";
import type { InstanceQuery } from "~/queries/instance-query";
import type { AppRuntime } from "~/runtime/app-runtime";
import { type Account, accountAtom, saveSession, wasSessionRevokedAtom } from "~/state/account";
import { callBackend, callBackendAnonymously, createAccountKey, endSession } from "./backend";

export type Session = BackendSchemas["SessionResponse"];

export type AccountExport = BackendSchemas["AccountExport"];

const ACCOUNT_STALE_TIME_MS = 10_000;
const UNUSED_EXPORT_LIFETIME_MS = 60_000;

/** Refreshes `accountAtom`, from which screens read the account. */
export function getAccountQuery(runtime: AppRuntime) {
	return queryOptions({
		queryKey: createAccountKey("profile"),
		queryFn: async ({ signal }): Promise<Account> => {
			const account = await callBackend(runtime, (api) => api.GET("/account", { signal }));
			runtime.store.set(accountAtom, account);
			return account;
		},
		staleTime: ACCOUNT_STALE_TIME_MS,
	});
}

/** This device first, then the most recently used. */
export function getSessionsQuery(runtime: AppRuntime): InstanceQuery<Session[]> {
	return queryOptions<Session[]>({
		queryKey: createAccountKey("sessions"),
		queryFn: async ({ signal }): Promise<Session[]> => {
			const sessions = await callBackend(runtime, (api) =>
				api.GET("/account/sessions", { signal }),
			);
			return sessions.sort(
				(first, second) =>
					Number(second.isCurrent) - Number(first.isCurrent) ||
					Date.parse(second.lastUsedAt) - Date.parse(first.lastUsedAt),
			);
		},
	});
}

/** Everything that the server stores about the account. It includes the webhook secret, so it is never persisted. */
export function getAccountExportQuery(runtime: AppRuntime) {
	return queryOptions({
		queryKey: createAccountKey("export"),
		queryFn: ({ signal }): Promise<AccountExport> =>
			callBackend(runtime, (api) => api.GET("/account/export", { signal })),
		gcTime: UNUSED_EXPORT_LIFETIME_MS,
	});
}

export async function requestSignInCode(runtime: AppRuntime, email: string): Promise<void> {
	await callBackendAnonymously(runtime, (api) => api.POST("/auth/code", { body: { email } }));
}

export async function signIn(runtime: AppRuntime, email: string, code: string): Promise<void> {
	const { name: deviceName, platform } = runtime.dependencies.device;
	const { token, account } = await callBackendAnonymously(runtime, (api) =>
		api.POST("/auth/verify", { body: { email, code, deviceName, platform } }),
	);
	runtime.queryClient.setQueryData(getAccountQuery(runtime).queryKey, account);
	await saveSession(runtime.store, token, account);
}

/** Revokes the session on the server. When that fails, the device stays signed in. */
export async function signOut(runtime: AppRuntime): Promise<void> {
	await callBackend(runtime, (api) => api.POST("/auth/sign-out")).catch((error) => {
		const hasSessionEnded =
			hasBackendCode(error, "unauthorized") || hasBackendCode(error, "cancelled");
		if (!hasSessionEnded) throw error;
	});
	runtime.store.set(wasSessionRevokedAtom, false);
	await endSession(runtime);
}

export async function revokeSession(runtime: AppRuntime, sessionId: string): Promise<void> {
	await callBackend(runtime, (api) =>
		api.DELETE("/account/sessions/{sessionId}", { params: { path: { sessionId } } }),
	).catch((error) => {
		if (!hasBackendCode(error, "not_found")) throw error;
	});
}

export async function deleteAccount(runtime: AppRuntime): Promise<void> {
	await callBackend(runtime, (api) => api.DELETE("/account"));
	await endSession(runtime);
}

/** Downloads the account's data and hands it to the user as a JSON file. */
export async function exportAccount(runtime: AppRuntime): Promise<void> {
	const data = await runtime.queryClient.fetchQuery(getAccountExportQuery(runtime));
	await runtime.dependencies.exportFiles.shareJson(
		`cuestack-account-${data.exportedAt.slice(0, 10)}.json`,
		JSON.stringify(data, null, 2),
	);
}
