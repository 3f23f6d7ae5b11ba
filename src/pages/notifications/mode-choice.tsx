import { useMutation, useQuery } from "@tanstack/react-query";
import { router, useIsFocused } from "expo-router";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { describeBackendError } from "~/i18n/describe-backend-error";
import type { NotificationMode } from "~/models/notification";
import { PushTokenError } from "~/notifications/push-registration";
import { getBackgroundAvailabilityQuery, selectMode } from "~/notifications/settings";
import { ChoiceMark, ChoiceRow } from "~/primitives/choice-row";
import { CloudIcon, DeviceIcon } from "~/primitives/icons";
import { Row } from "~/primitives/row";
import { RowGroup } from "~/primitives/row-group";
import { Spinner } from "~/primitives/spinner";
import { showToast } from "~/primitives/toast";
import { useRuntime } from "~/queries/runtime";
import { accountAtom } from "~/state/account";
import { activeModeAtom } from "~/state/notifications";

function useDeliveryNote(mode: NotificationMode): string {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const subscribed = useIsFocused();
	const background = useQuery({ ...getBackgroundAvailabilityQuery(runtime), subscribed });
	if (runtime.dependencies.transport.isBrowser) return t(`notifications.note.${mode}Browser`);
	if (mode === "local" && background.data === false)
		return t("notifications.note.localWithoutBackground");
	return t(`notifications.note.${mode}`);
}

export function ModeChoice({ isBlocked }: { isBlocked: boolean }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const mode = useAtomValue(activeModeAtom);
	const isPro = useAtomValue(accountAtom)?.isPro ?? false;
	const hasBackend = runtime.dependencies.backend.url !== null;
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
		<RowGroup title={t("notifications.delivery")} footnote={useDeliveryNote(mode)}>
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
