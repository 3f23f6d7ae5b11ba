import type { QueryKey } from "@tanstack/react-query";
import { t } from "~/i18n";
import { hasBillingCode } from "~/platform/billing/types";
import { type DiagnosticReport, sendReport } from "~/privacy/diagnostics/report";
import { createWrite } from "~/queries/create-write";
import { createUpdate } from "~/queries/data-updates";
import type { WriteStep } from "~/queries/write-steps";
import type { AppRuntime } from "~/runtime/app-runtime";
import { mailedCodeAtom, unfinishedPurchaseAtom } from "~/state/account";
import { activeModeAtom } from "~/state/notifications";
import {
	deleteAccount,
	getSessionsQuery,
	requestSignInCode,
	revokeSession,
	signIn,
	signOut,
} from "./account";
import { createAccountKey, endSession } from "./backend";
import { createBillingService } from "./billing";
import { createWebhookRemovalStep } from "./webhook-writes";

/** After an unknown outcome, reading the account again shows whether its session has ended. */
const UNCERTAIN_KEYS: QueryKey[] = [createAccountKey()];

function listSessionSteps(send: () => Promise<void>): WriteStep[] {
	return [{ instanceId: null, itemKeys: ["account/session"], uncertainKeys: UNCERTAIN_KEYS, send }];
}

export const requestCodeWrite = createWrite<{ email: string; isResend?: boolean }>({
	name: "account.requestCode",
	showsOwnError: true,
	getSteps: (runtime, { email }) =>
		listSessionSteps(async () => {
			await requestSignInCode(runtime, email);
			runtime.store.set(mailedCodeAtom, { email, sentAt: performance.now() });
		}),
	describeSuccess: ({ isResend }) => (isResend ? { title: t("account.code.resent") } : null),
});

export const signInWrite = createWrite<{ email: string; code: string }>({
	name: "account.signIn",
	showsOwnError: true,
	getSteps: (runtime, { email, code }) => listSessionSteps(() => signIn(runtime, email, code)),
});

export const signOutWrite = createWrite({
	name: "account.signOut",
	showsOwnError: true,
	getSteps: (runtime) => listSessionSteps(() => signOut(runtime)),
	describeSuccess: () => ({ title: t("account.signOut.done") }),
});

/** For when the server cannot be told. Its session stays valid there. */
export const signOutLocallyWrite = createWrite({
	name: "account.signOutLocally",
	getSteps: (runtime) => listSessionSteps(() => endSession(runtime)),
	describeSuccess: () => ({ title: t("account.signOut.done") }),
});

/** The webhooks are removed first, because the deleted account's URL no longer identifies them. */
export const deleteAccountWrite = createWrite<{ webhookInstanceIds: string[] }>({
	name: "account.delete",
	stopsAtFailure: true,
	getSteps: (runtime, { webhookInstanceIds }) => [
		...webhookInstanceIds.map((instanceId) => createWebhookRemovalStep(runtime, instanceId)),
		...listSessionSteps(() => deleteAccount(runtime)),
	],
	describeProgress: () => t("account.deletion.notConfirmed"),
	describeSuccess: () => ({
		title: t("account.deletion.done"),
		message: t("account.deletion.doneMessage"),
	}),
});

export function getSessionItemKey(sessionId: string): string {
	return `account/session/${sessionId}`;
}

export const revokeSessionWrite = createWrite<{ sessionId: string; name: string }>({
	name: "account.revokeSession",
	getSteps: (runtime, { sessionId }) => [
		{
			instanceId: null,
			itemKeys: [getSessionItemKey(sessionId)],
			updates: [
				createUpdate(getSessionsQuery(runtime), (sessions) =>
					sessions.filter(({ id }) => id !== sessionId),
				),
			],
			invalidatedKeys: [getSessionsQuery(runtime).queryKey],
			send: () => revokeSession(runtime, sessionId),
		},
	],
	describeSuccess: ({ name }) => ({ title: t("account.devices.revoked", { name }) }),
});

type BillingAction = "purchase" | "restore";

type BillingResult = { isPro: boolean; isCloudMode: boolean };

async function runBillingAction(
	runtime: AppRuntime,
	action: BillingAction,
): Promise<BillingResult> {
	const { store } = runtime;
	try {
		const { isPro } = await createBillingService(runtime)[action]();
		if (isPro || store.get(unfinishedPurchaseAtom) === "verification_deferred")
			store.set(unfinishedPurchaseAtom, null);
		return { isPro, isCloudMode: store.get(activeModeAtom) === "cloud" };
	} catch (error) {
		for (const code of ["pending", "verification_deferred"] as const)
			if (hasBillingCode(error, code)) store.set(unfinishedPurchaseAtom, code);
		throw error;
	}
}

export const subscribeWrite = createWrite<BillingAction, BillingResult>({
	name: "account.subscribe",
	showsOwnError: true,
	getSteps: (runtime, action) => [
		{
			instanceId: null,
			itemKeys: ["account/subscription"],
			uncertainKeys: UNCERTAIN_KEYS,
			send: () => runBillingAction(runtime, action),
		},
	],
	describeSuccess(action, [result]) {
		if (!result?.isPro)
			return {
				tone: "neutral",
				title: t("pro.result.nothingToRestore"),
				message: t("pro.result.nothingToRestoreMessage"),
			};
		return {
			title: t(action === "purchase" ? "pro.result.subscribed" : "pro.result.restored"),
			message: t(result.isCloudMode ? "pro.result.cloudMessage" : "pro.result.subscribedMessage"),
		};
	},
});

export const sendReportWrite = createWrite<DiagnosticReport>({
	name: "account.sendReport",
	showsOwnError: true,
	getSteps: (runtime, report) => [
		{ instanceId: null, itemKeys: ["diagnostics"], send: () => sendReport(runtime, report) },
	],
	describeSuccess: () => ({
		title: t("privacy.diagnostics.sent"),
		message: t("privacy.diagnostics.sentMessage"),
	}),
});
