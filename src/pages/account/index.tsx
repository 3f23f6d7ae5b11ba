import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { Screen } from "~/components/screen/screen";
import { ScreenScroll } from "~/components/screen/screen-scroll";
import { OfflineIcon } from "~/primitives/icons";
import { MessagePanel } from "~/primitives/message-panel";
import { createAccountKey } from "~/queries/account/backend";
import { useRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { AccountDetails } from "./account-details";
import { SignInForm } from "./sign-in-form";

function AccountBody() {
	const { t } = useTranslation();
	const { backend } = useRuntime().dependencies;
	const account = useAtomValue(accountAtom);
	if (backend.url === null)
		return (
			<MessagePanel
				icon={OfflineIcon}
				title={t("account.error.not_configured.title")}
				message={t("account.error.not_configured.message")}
			/>
		);
	return account ? <AccountDetails account={account} /> : <SignInForm />;
}

export function AccountPage() {
	const { t } = useTranslation();
	const { queryClient } = useRuntime();
	const isSignedIn = useAtomValue(accountAtom) !== null;
	const refreshAccount = () => queryClient.invalidateQueries({ queryKey: createAccountKey() });
	return (
		<Screen title={t("navigation.account")} onRefresh={isSignedIn ? refreshAccount : undefined}>
			<ScreenScroll isNarrow gap={20}>
				<AccountBody />
			</ScreenScroll>
		</Screen>
	);
}
