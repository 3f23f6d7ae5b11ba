import { useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/account/action-row";
import { BackendErrorNotice } from "~/components/account/backend-error-notice";
import { DeleteAccountRow } from "~/components/account/delete-account-row";
import { AccountIcon, ExportIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { getAccountExportQuery } from "~/queries/account/account";
import { useAccountExport } from "~/queries/account/use-account-export";
import { useRuntime } from "~/runtime/app-runtime";
import { type Account, accountAtom } from "~/state/account";
import { DataSection } from "./data-section";
import { describeLinkedValues } from "./linked-values";

function SignedInSection({ account }: { account: Account }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { data, error, isFetching, refetch } = useQuery({
		...getAccountExportQuery(runtime),
		subscribed: useIsFocused(),
	});
	const { startExport, isExporting } = useAccountExport();
	return (
		<DataSection
			group="linked"
			values={describeLinkedValues(account, data, error ? t("common.noValue") : null)}
			notice={
				error && <BackendErrorNotice error={error} isRetrying={isFetching} onRetry={refetch} />
			}
		>
			<RowGroup>
				<ActionRow
					icon={ExportIcon}
					title={t("privacy.export.action")}
					subtitle={t("privacy.export.summary")}
					isBusy={isExporting}
					onPress={startExport}
				/>
				<DeleteAccountRow account={account} />
			</RowGroup>
		</DataSection>
	);
}

export function LinkedSection() {
	const { t } = useTranslation();
	const { backend } = useRuntime().dependencies;
	const account = useAtomValue(accountAtom);
	if (backend.url === null)
		return <DataSection group="linked" message={t("account.error.not_configured.message")} />;
	if (account) return <SignedInSection account={account} />;
	return (
		<DataSection group="linked" message={t("privacy.group.linked.signedOutMessage")}>
			<RowGroup>
				<Row
					icon={AccountIcon}
					title={t("privacy.signIn")}
					onPress={() => router.navigate("/account")}
				/>
			</RowGroup>
		</DataSection>
	);
}
