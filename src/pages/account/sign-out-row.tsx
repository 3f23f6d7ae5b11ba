import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/account/action-row";
import { SignOutIcon } from "~/primitives/icons";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { signOutLocallyWrite, signOutWrite } from "~/queries/account/account-writes";
import { useWrite } from "~/queries/use-write";

export function SignOutRow() {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const localSignOut = useWrite(signOutLocallyWrite);
	const serverSignOut = useWrite(signOutWrite);

	async function signOut(): Promise<void> {
		if ((await serverSignOut.send()).outcome === "confirmed") return;
		openSheet(
			<ConfirmSheet
				title={t("account.signOut.localTitle")}
				message={t("account.signOut.localMessage")}
				confirmLabel={t("account.signOut.localConfirm")}
				onConfirm={() => localSignOut.send()}
			/>,
		);
	}

	return (
		<ActionRow
			icon={SignOutIcon}
			title={t("account.signOut.action")}
			isBusy={serverSignOut.isPending}
			onPress={signOut}
		/>
	);
}
