import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { DeleteIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { deleteAccount } from "~/queries/account/account";
import { useRuntime } from "~/runtime/app-runtime";
import type { Account } from "~/state/account";
import { ActionRow } from "./action-row";
import { SubscriberNote } from "./subscriber-note";

export function DeleteAccountRow({ account }: { account: Account }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const deletion = useMutation({
		mutationFn: () => deleteAccount(runtime),
		onSuccess: () =>
			showToast({ title: t("account.deletion.done"), message: t("account.deletion.doneMessage") }),
	});
	const confirmation = (
		<ConfirmSheet
			title={t("account.deletion.title")}
			subtitle={account.email}
			message={t("account.deletion.message")}
			confirmLabel={t("account.deletion.action")}
			onConfirm={() => deletion.mutate()}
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
