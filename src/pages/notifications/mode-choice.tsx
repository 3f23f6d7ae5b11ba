import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { describeBackendError } from "~/i18n/describe-backend-error";
import type { NotificationMode } from "~/models/account/notification";
import { selectModeWrite } from "~/notifications/notification-writes";
import { PushTokenError } from "~/notifications/push-registration";
import { ChoiceMark, ChoiceRow } from "~/primitives/choice-row";
import { CloudIcon, DeviceIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Spinner } from "~/primitives/spinner";
import { showToast } from "~/primitives/toast";
import { useWrite } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { activeModeAtom } from "~/state/notifications";

export function ModeChoice({ isPermissionDenied }: { isPermissionDenied: boolean }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const mode = useAtomValue(activeModeAtom);
	const isPro = useAtomValue(accountAtom)?.isPro ?? false;
	const { backend, device, transport } = runtime.dependencies;
	const hasBackend = backend.url !== null;
	const deliveryNote = t(`notifications.note.${mode}${transport.isBrowser ? "Browser" : ""}`);
	const isIos = device.platform === "ios";
	const selection = useWrite(selectModeWrite);
	async function changeMode(selectedMode: NotificationMode): Promise<void> {
		if (selectedMode === mode || selection.isPending) return;
		const [failure] = (await selection.send(selectedMode)).failures;
		if (!failure) return;
		const text =
			failure.error instanceof PushTokenError
				? t("notifications.pushTokenError", { returnObjects: true })
				: describeBackendError(failure.error);
		showToast({ tone: "error", ...text });
	}
	const cloudRow = {
		icon: CloudIcon,
		title: t("notifications.mode.cloud"),
		"aria-label": t("notifications.mode.cloud"),
	};
	return (
		<RowGroup
			title={t("notifications.delivery")}
			footnote={isIos ? t("notifications.note.ios", { deliveryNote }) : deliveryNote}
		>
			<ChoiceRow
				icon={DeviceIcon}
				title={t("notifications.mode.local")}
				aria-label={t("notifications.mode.local")}
				subtitle={t("notifications.mode.localDescription")}
				isSelected={mode === "local"}
				onPress={() => changeMode("local")}
			/>
			{isPro ? (
				<Row
					{...cloudRow}
					role="radio"
					aria-checked={mode === "cloud"}
					subtitle={t("notifications.mode.cloudDescription")}
					disabled={isPermissionDenied}
					trailing={
						selection.isPending ? <Spinner /> : <ChoiceMark isSelected={mode === "cloud"} />
					}
					onPress={() => changeMode("cloud")}
				/>
			) : (
				<Row
					{...cloudRow}
					subtitle={t(`notifications.mode.${hasBackend ? "cloudNeedsPro" : "cloudNotConfigured"}`)}
					onPress={hasBackend ? () => router.push("/account") : undefined}
				/>
			)}
		</RowGroup>
	);
}
