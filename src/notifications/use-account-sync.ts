import { focusManager, useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useEffect, useSyncExternalStore } from "react";
import { getAccountQuery } from "~/queries/account/account";
import { createBillingService } from "~/queries/account/billing";
import { getRelayQuery } from "~/queries/account/relay";
import { useRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { isConnectedAtom } from "~/state/instance-checks";
import { hasInstancesAtom } from "~/state/instances";
import { activeModeAtom } from "~/state/notifications";
import { openLiveConnection } from "./live-connection";
import { mutedSendersAtom, syncPushRegistration } from "./push-registration";

const readFocusState = () => focusManager.isFocused();

/**
 * Keeps the account, its purchases and this device's push token current. Without an instance it only
 * completes what the user started: a purchase, or the removal of the token.
 */
export function useAccountSync(): void {
	const runtime = useRuntime();
	const { billing, notifier, transport } = runtime.dependencies;
	const accountUid = useAtomValue(accountAtom)?.uid;
	const isSynced = useAtomValue(hasInstancesAtom) && accountUid !== undefined;
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const mutedSendersKey = JSON.stringify(useAtomValue(mutedSendersAtom));
	const isConnected = useAtomValue(isConnectedAtom);
	const isInForeground = useSyncExternalStore(focusManager.subscribe, readFocusState);
	const isActive = isInForeground && isConnected;

	// An invalidated query is refetched only while it has an observer.
	useQuery({ ...getAccountQuery(runtime), enabled: isSynced });
	useQuery({ ...getRelayQuery(runtime), enabled: isCloud });

	// A hidden browser tab keeps its socket, because relayed events arrive through it.
	const needsSocket = isSynced && isConnected && (isInForeground || transport.isBrowser);
	useEffect(() => {
		if (accountUid && needsSocket) return openLiveConnection(runtime);
	}, [runtime, accountUid, needsSocket]);

	useEffect(() => {
		if (!accountUid || !isActive) return;
		const { submitUnfinishedPurchases } = createBillingService(runtime);
		submitUnfinishedPurchases();
		return billing.watchPurchases(submitUnfinishedPurchases);
	}, [runtime, billing, accountUid, isActive]);

	// biome-ignore lint/correctness/useExhaustiveDependencies: the sync reads the account, the mode and the muted senders from the store.
	useEffect(() => {
		if (!isActive) return;
		syncPushRegistration(runtime);
		return notifier.push?.watchToken(() => syncPushRegistration(runtime));
	}, [runtime, notifier, isActive, accountUid, isCloud, mutedSendersKey]);
}
