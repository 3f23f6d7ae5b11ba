import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionRow } from "~/components/account/action-row";
import { DeleteIcon } from "~/primitives/icons";
import { Notice } from "~/primitives/notice";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { type EraseResult, eraseDevice } from "~/privacy/erase-device";
import { useRuntime } from "~/runtime/app-runtime";
import type { Account } from "~/state/account";

export function EraseDeviceRow({ account }: { account: Account | null }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const [isErasing, setIsErasing] = useState(false);

	function showResult({ isSessionLeftOnServer }: EraseResult): void {
		const title = t("privacy.erase.done");
		if (isSessionLeftOnServer)
			showToast({ tone: "warning", title, message: t("privacy.erase.sessionLeft") });
		else showToast({ title });
		router.dismissTo("/welcome");
	}
	function showFailure(): void {
		const message = t("privacy.erase.failedMessage");
		showToast({ tone: "error", title: t("privacy.erase.failed"), message });
	}
	function runErase(): void {
		setIsErasing(true);
		eraseDevice(runtime)
			.then(showResult, showFailure)
			.finally(() => setIsErasing(false));
	}

	const confirmation = (
		<ConfirmSheet
			title={t("privacy.erase.title")}
			message={t("privacy.erase.message")}
			confirmLabel={t("privacy.erase.action")}
			onConfirm={runErase}
		>
			{account && <Notice tone="neutral" message={t("privacy.erase.accountNote")} />}
			{account?.isPro && <Notice tone="warning" message={t("privacy.erase.webhookNote")} />}
		</ConfirmSheet>
	);
	return (
		<ActionRow
			icon={DeleteIcon}
			color="error"
			title={t("privacy.erase.action")}
			subtitle={t("privacy.erase.summary")}
			isBusy={isErasing}
			onPress={() => openSheet(confirmation)}
		/>
	);
}
