import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { DeleteIcon } from "~/primitives/icons";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { deleteAccountWrite } from "~/queries/account/account-writes";
import { useWrite } from "~/queries/use-write";
import type { Account } from "~/state/account";
import { instancesAtom } from "~/state/instances";
import { ActionRow } from "./action-row";
import { SubscriberNote } from "./subscriber-note";
import { WebhookRemovalSheet } from "./webhook-removal-sheet";

export function DeleteAccountRow({ account }: { account: Account }) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const instances = useAtomValue(instancesAtom);
	const deletion = useWrite(deleteAccountWrite);
	const confirmation = (
		<WebhookRemovalSheet
			title={t("account.deletion.title")}
			subtitle={account.email}
			message={t("account.deletion.message")}
			confirmLabel={t("account.deletion.action")}
			instances={instances}
			keptNote={t("notifications.removal.keptWithoutAccount")}
			onConfirm={(webhookInstanceIds) => deletion.send({ webhookInstanceIds })}
		>
			<SubscriberNote account={account} />
		</WebhookRemovalSheet>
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
