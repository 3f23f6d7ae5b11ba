import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { useDismissKey } from "~/hooks/use-dismiss-key";
import { useWriteBlockGetter } from "~/hooks/use-write-block";
import type { QueueRow } from "~/models/queue-row";
import { Button } from "~/primitives/button";
import { IconButton } from "~/primitives/icon-button";
import { CloseIcon } from "~/primitives/icons";
import { Text } from "~/primitives/text";
import { READABLE_WIDTH, SCREEN_MARGIN } from "~/theme/tokens";
import { useBottomInset } from "../screen/bottom-inset";
import { filterByPauseAction, useQueueActions } from "./use-queue-actions";

/** The space that the list leaves free for the bar. */
export const SELECTION_BAR_CLEARANCE = 140;

type SelectionBarProps = {
	selectedRows: QueueRow[];
	areAllSelected: boolean;
	onToggleAll(): void;
	onClose(): void;
};

export function SelectionBar({
	selectedRows,
	areAllSelected,
	onToggleAll,
	onClose,
}: SelectionBarProps) {
	const { t } = useTranslation();
	const actions = useQueueActions();
	const getWriteBlock = useWriteBlockGetter();
	const bottomInset = useBottomInset();
	useDismissKey(onClose);
	const removalBlock = actions.getRemovalBlock(selectedRows);
	const writableRows = selectedRows.filter(({ sourceId }) => !getWriteBlock(sourceId));
	return (
		<View style={styles.anchor(bottomInset)}>
			<View role="toolbar" style={styles.bar}>
				<View style={styles.heading}>
					<IconButton icon={CloseIcon} label={t("queue.selection.close")} onPress={onClose} />
					<Text variant="rowTitle" aria-live="polite" isTabular style={styles.fill}>
						{t("queue.selection.count", { count: selectedRows.length })}
					</Text>
					<Button
						label={t(areAllSelected ? "queue.selection.none" : "queue.selection.all")}
						variant="plain"
						isCompact
						onPress={onToggleAll}
					/>
				</View>
				<View style={styles.buttons}>
					{(["pause", "resume"] as const).map((action) => (
						<Button
							key={action}
							label={t(`queue.action.${action}`)}
							variant="secondary"
							isCompact
							disabled={filterByPauseAction(writableRows, action).length === 0}
							style={styles.fill}
							onPress={() => {
								actions.setPaused(writableRows, action);
								onClose();
							}}
						/>
					))}
					<Button
						label={t("queue.action.remove")}
						variant="destructive"
						isCompact
						disabled={selectedRows.length === 0 || removalBlock !== null}
						style={styles.fill}
						onPress={() => actions.openRemoveSheet(selectedRows, onClose)}
					/>
				</View>
				{removalBlock && (
					<Text variant="caption" color="secondary" align="center" style={styles.reason}>
						{removalBlock}
					</Text>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create((theme) => ({
	anchor: (bottomInset: number) => ({
		position: "absolute",
		left: SCREEN_MARGIN / 2,
		right: SCREEN_MARGIN / 2,
		bottom: bottomInset + SCREEN_MARGIN / 2,
		alignItems: "center",
		pointerEvents: "box-none",
	}),
	bar: {
		width: "100%",
		maxWidth: READABLE_WIDTH,
		paddingTop: 4,
		paddingBottom: 12,
		borderWidth: StyleSheet.hairlineWidth,
		borderColor: theme.colors.divider,
		borderRadius: theme.radius.card,
		backgroundColor: theme.colors.elevated,
		boxShadow: "0 8px 24px rgba(0, 0, 0, 0.28)",
	},
	heading: { flexDirection: "row", alignItems: "center", paddingLeft: 2 },
	buttons: { flexDirection: "row", gap: 8, paddingHorizontal: 12, paddingTop: 2 },
	fill: { flex: 1 },
	reason: { paddingHorizontal: 12, paddingTop: 8 },
}));
