import { useTranslation } from "react-i18next";
import { DeleteIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { deleteAccountWrite } from "~/queries/account/account-writes";
import { useWrite } from "~/queries/use-write";
import type { Account } from "~/state/account";
import { ActionRow } from "./action-row";
import { SubscriberNote } from "./subscriber-note";

export function DeleteAccountRow({ account }: { account: Account }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const deletion = useWrite(deleteAccountWrite);
	const confirmation = (
		<ConfirmSheet
			title={t("account.deletion.title")}
			subtitle={account.email}
			message={t("account.deletion.message")}
			confirmLabel={t("account.deletion.action")}
			onConfirm={() => deletion.send()}
		>
			<SubscriberNote account={account} />
			{account.proExpiresAt !== null && (
				<Notice tone="neutral" message={t("account.deletion.webhookNote")} />
			)}
		</ConfirmSheet>
	);
	return (
		<ActionRow
			icon={DeleteIcon}
			color="error"
			title={t("account.deletion.action")}
			subtitle={t("account.deletion.summary")}
			isBusy={deletion.isPending}
			onPress={() => openSheet(confirmation)}
		/>
	);
}
