import { useMutation } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { sendTestNotification } from "~/notifications/settings";
import { Button } from "~/primitives/button";
import { SendIcon } from "~/primitives/icons";
import { showToast } from "~/primitives/toast";
import { useRuntime } from "~/runtime/app-runtime";
import { activeModeAtom } from "~/state/notifications";

export function TestButton({ isBlocked }: { isBlocked: boolean }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const isOffline = useWriteDisabledReason() !== null;
	const testSend = useMutation({
		mutationFn: () => sendTestNotification(runtime),
		onSuccess: (wasSent) => {
			if (wasSent && isCloud) showToast({ title: t("notifications.test.sent") });
		},
	});
	return (
		<Button
			label={t("notifications.test.action")}
			variant="secondary"
			icon={SendIcon}
			disabled={isBlocked || (isCloud && isOffline)}
			isBusy={testSend.isPending}
			onPress={() => testSend.mutate()}
		/>
	);
}
