import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { PAUSE_ICONS } from "~/components/queue/pause-all-buttons";
import { getPauseLabel } from "~/components/queue/row-text";
import { useQueueActions } from "~/components/queue/use-queue-actions";
import { goBack } from "~/components/screen/screen-header";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Download } from "~/models/queue/download";
import { getPauseAction, type QueueRow } from "~/models/queue/queue-row";
import { Button } from "~/primitives/button";
import { DeleteIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";

export function ActionButtons({ row, download }: { row: QueueRow; download: Download }) {
	const { t } = useTranslation();
	const actions = useQueueActions();
	const disabledReason = useWriteDisabledReason(download.instanceId);
	const removalDisabledReason = actions.getRemovalDisabledReason([row]);
	const pauseAction = getPauseAction(download);
	return (
		<>
			<View style={styles.buttons}>
				{pauseAction && (
					<Button
						label={getPauseLabel(row, pauseAction)}
						icon={PAUSE_ICONS[pauseAction]}
						variant={row.problem ? "secondary" : "primary"}
						isCompact
						disabled={disabledReason !== null}
						onPress={() => actions.setPaused([row], pauseAction)}
						style={styles.button}
					/>
				)}
				<Button
					label={t("queue.action.remove")}
					icon={DeleteIcon}
					variant="secondary"
					isCompact
					disabled={removalDisabledReason !== null}
					onPress={() => actions.openRemoveSheet([row], goBack)}
					style={styles.button}
				/>
			</View>
			{removalDisabledReason && (
				<Text variant="caption" color="secondary" align="center">
					{removalDisabledReason}
				</Text>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	buttons: { flexDirection: "row", gap: 8 },
	button: { flex: 1 },
});
