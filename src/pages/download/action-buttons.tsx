import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { openTitleOrEpisode } from "~/components/navigation/title-links";
import { PAUSE_ICONS } from "~/components/queue/pause-all-buttons";
import { getPauseLabel } from "~/components/queue/row-text";
import { useQueueActions } from "~/components/queue/use-queue-actions";
import { goBack } from "~/components/screen/screen-header";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { Download } from "~/models/queue/download";
import { getPauseAction, type QueueRow } from "~/models/queue/queue-row";
import { Button } from "~/primitives/button";
import { DeleteIcon, LibraryIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { useHasLargeText } from "~/primitives/use-has-large-text";

export function ActionButtons({ row, download }: { row: QueueRow; download: Download }) {
	const { t } = useTranslation();
	const actions = useQueueActions();
	const disabledReason = useWriteDisabledReason(download.instanceId);
	const removalDisabledReason = actions.getRemovalDisabledReason([row]);
	const { item } = row;
	const title = item?.title;
	const isEpisode = item?.parts.length === 1 && item.parts[0]?.episodeNumber !== null;
	const buttonStyle = styles.button(useHasLargeText());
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
						style={buttonStyle}
					/>
				)}
				{title && (
					<Button
						label={t(isEpisode ? "clients.detail.openEpisode" : "clients.detail.openTitle")}
						icon={LibraryIcon}
						variant="secondary"
						isCompact
						onPress={() => openTitleOrEpisode(item.instanceId, title.titleId, item.parts)}
						style={buttonStyle}
					/>
				)}
				<Button
					label={t("queue.action.remove")}
					icon={DeleteIcon}
					variant="secondary"
					isCompact
					disabled={removalDisabledReason !== null}
					onPress={() => actions.openRemoveSheet([row], goBack)}
					style={buttonStyle}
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
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
	button: (hasLargeText: boolean) => ({ flexGrow: 1, paddingHorizontal: hasLargeText ? 12 : 4 }),
});
