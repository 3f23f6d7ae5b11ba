import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { ActionRow } from "~/components/account/action-row";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import { IconButton } from "~/primitives/icon-button";
import { CopyIcon, RefreshIcon } from "~/primitives/icons";
import { RowGroup } from "~/primitives/row-group";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SkeletonLine } from "~/primitives/skeleton";
import { Text } from "~/primitives/text";
import {
	installWebhooksWrite,
	rotateWebhookUrl,
	rotateWebhookUrlWrite,
} from "~/queries/account/webhook-writes";
import { usePendingInputs } from "~/queries/use-write";
import { useRuntime } from "~/runtime/app-runtime";
import { copyWebhookUrl } from "./copy-webhook-url";

/** `webhookUrl` is undefined while it loads. */
export function WebhookAddress({ webhookUrl }: { webhookUrl: string | undefined }) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const isOffline = useWriteDisabledReason() !== null;
	const isRotating = usePendingInputs(rotateWebhookUrlWrite).length > 0;
	const isUpdating = usePendingInputs(installWebhooksWrite).some(({ previousUrl }) => previousUrl);
	const confirmation = (
		<ConfirmSheet
			title={t("notifications.webhook.rotateTitle")}
			message={t("notifications.webhook.rotateMessage")}
			confirmLabel={t("notifications.webhook.rotate")}
			onConfirm={() => webhookUrl && rotateWebhookUrl(runtime, webhookUrl)}
		/>
	);
	return (
		<RowGroup
			title={t("notifications.webhook.address")}
			footnote={t("notifications.webhook.addressNote")}
		>
			<View style={styles.addressRow}>
				<View style={styles.address}>
					{webhookUrl ? <Text selectable>{webhookUrl}</Text> : <SkeletonLine width="90%" />}
				</View>
				<IconButton
					icon={CopyIcon}
					shape="square"
					label={t("notifications.webhook.copy")}
					disabled={!webhookUrl}
					onPress={() => webhookUrl && copyWebhookUrl(webhookUrl)}
				/>
			</View>
			<ActionRow
				icon={RefreshIcon}
				title={t("notifications.webhook.rotate")}
				disabled={isOffline || !webhookUrl}
				isBusy={isRotating || isUpdating}
				onPress={() => openSheet(confirmation)}
			/>
		</RowGroup>
	);
}

const styles = StyleSheet.create({
	addressRow: { flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 12 },
	address: { flex: 1 },
});
