import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { sendTestNotificationWrite } from "~/notifications/notification-writes";
import { Button } from "~/primitives/button";
import { SendIcon } from "~/primitives/icons";
import { useWrite } from "~/queries/use-write";
import { activeModeAtom } from "~/state/notifications";

export function TestButton({ isPermissionDenied }: { isPermissionDenied: boolean }) {
	const { t } = useTranslation();
	const isCloud = useAtomValue(activeModeAtom) === "cloud";
	const isOffline = useWriteDisabledReason() !== null;
	const test = useWrite(sendTestNotificationWrite);
	return (
		<Button
			label={t("notifications.test.action")}
			variant="secondary"
			icon={SendIcon}
			disabled={isPermissionDenied || (isCloud && isOffline)}
			isBusy={test.isPending}
			onPress={() => test.send()}
		/>
	);
}
