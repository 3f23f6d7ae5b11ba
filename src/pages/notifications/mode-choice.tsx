import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { describeBackendError } from "~/i18n/describe-backend-error";
import type { NotificationMode } from "~/models/account/notification";
import { PushTokenError } from "~/notifications/push-registration";
import { selectMode } from "~/notifications/settings";
import { ChoiceMark, ChoiceRow } from "~/primitives/choice-row";
import { CloudIcon, DeviceIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Spinner } from "~/primitives/spinner";
import { showToast } from "~/primitives/toast";
import { useRuntime } from "~/runtime/app-runtime";
import { accountAtom } from "~/state/account";
import { activeModeAtom } from "~/state/notifications";

export function ModeChoice({ isBlocked }: { isBlocked: boolean }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const mode = useAtomValue(activeModeAtom);
	const isPro = useAtomValue(accountAtom)?.isPro ?? false;
	const { backend, transport } = runtime.dependencies;
	const hasBackend = backend.url !== null;
	const deliveryNote = t(`notifications.note.${mode}${transport.isBrowser ? "Browser" : ""}`);
	const selection = useMutation({
		mutationFn: (selectedMode: NotificationMode) => selectMode(runtime, selectedMode),
		meta: { showsOwnError: true },
		onError: (error) => {
			const text =
				error instanceof PushTokenError
					? t("notifications.pushTokenError", { returnObjects: true })
					: describeBackendError(error);
			showToast({ tone: "error", ...text });
		},
	});
	function changeMode(selectedMode: NotificationMode): void {
		if (selectedMode !== mode && !selection.isPending) selection.mutate(selectedMode);
	}
	const cloudRow = {
		icon: CloudIcon,
		title: t("notifications.mode.cloud"),
		"aria-label": t("notifications.mode.cloud"),
	};
	return (
		<RowGroup title={t("notifications.delivery")} footnote={deliveryNote}>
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
					disabled={isBlocked}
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
