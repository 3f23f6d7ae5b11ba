import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useTranslation } from "react-i18next";
import { BackendErrorNotice } from "~/components/account/backend-error-notice";
import { DeleteAccountRow } from "~/components/account/delete-account-row";
import { PrivacyIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { getAccountQuery, getSessionsQuery } from "~/queries/account/account";
import { useInstanceQuery } from "~/queries/use-instance-queries";
import { useRuntime } from "~/runtime/app-runtime";
import type { Account } from "~/state/account";
import { DeviceList } from "./device-list";
import { ProSection } from "./pro";
import { ProfileHeader } from "./profile-header";
import { SignOutRow } from "./sign-out-row";

export function AccountDetails({ account }: { account: Account }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const subscribed = useIsFocused();
	const profile = useQuery({ ...getAccountQuery(runtime), subscribed });
	const { data: shownSessions, result: sessions } = useInstanceQuery({
		...getSessionsQuery(runtime),
		subscribed,
	});
	const error = profile.error ?? sessions.error;
	return (
		<>
			<ProfileHeader account={account} />
			{error && (
				<BackendErrorNotice
					error={error}
					isRetrying={profile.isFetching || sessions.isFetching}
					onRetry={() => Promise.all([profile.refetch(), sessions.refetch()])}
				/>
			)}
			<ProSection account={account} />
			<DeviceList sessions={shownSessions} hasFailed={sessions.isError} />
			<RowGroup>
				<Row
					icon={PrivacyIcon}
					title={t("account.privacyLink")}
					onPress={() => router.navigate("/privacy")}
				/>
				<SignOutRow />
				<DeleteAccountRow account={account} />
			</RowGroup>
		</>
	);
}
