import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/account/action-row";
import { SignOutIcon } from "~/primitives/icons";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { signOut } from "~/queries/account/account";
import { endSession } from "~/queries/account/backend";
import { useRuntime } from "~/runtime/app-runtime";

export function SignOutRow() {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const onSuccess = () => showToast({ title: t("account.signOut.done") });
	const localSignOut = useMutation({ mutationFn: () => endSession(runtime), onSuccess });
	const serverSignOut = useMutation({
		mutationFn: () => signOut(runtime),
		meta: { showsOwnError: true },
		onSuccess,
		onError: () =>
			openSheet(
				<ConfirmSheet
					title={t("account.signOut.localTitle")}
					message={t("account.signOut.localMessage")}
					confirmLabel={t("account.signOut.localConfirm")}
					onConfirm={() => localSignOut.mutate()}
				/>,
			),
	});
	return (
		<ActionRow
			icon={SignOutIcon}
			title={t("account.signOut.action")}
			isBusy={serverSignOut.isPending}
			onPress={() => serverSignOut.mutate()}
		/>
	);
}
