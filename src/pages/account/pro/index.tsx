import { useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { LapseNotice } from "~/components/account/lapse-notice";
import { getBillingStatusQuery } from "~/queries/account/billing";
import { useRuntime } from "~/runtime/app-runtime";
import type { Account } from "~/state/account";
import { lapsedAtAtom } from "~/state/notifications";
import { ProOffer } from "./pro-offer";
import { SubscriptionDetails } from "./subscription-details";

export function ProSection({ account }: { account: Account }) {
	const lapsedAt = useAtomValue(lapsedAtAtom);
	useQuery({ ...getBillingStatusQuery(useRuntime()), subscribed: useIsFocused() });
	if (account.isPro) return <SubscriptionDetails account={account} />;
	return (
		<>
			{lapsedAt !== null && <LapseNotice lapsedAt={lapsedAt} />}
			<ProOffer />
		</>
	);
}
