import { useTranslation } from "react-i18next";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import type { PauseAction, QueueRow } from "~/models/queue/queue-row";
import { SelectionBar } from "../selection-bar";
import { filterByPauseAction, useQueueActions } from "./use-queue-actions";

type QueueSelectionBarProps = {
	visibleRows: QueueRow[];
	selectedKeys: ReadonlySet<string>;
	/** Null ends selection mode. */
	onChange(selectedKeys: ReadonlySet<string> | null): void;
};

export function QueueSelectionBar({ visibleRows, selectedKeys, onChange }: QueueSelectionBarProps) {
	const { t } = useTranslation();
	const actions = useQueueActions();
	const getDisabledReason = useWriteDisabledReasonGetter();
	// A row that a filter or a poll has hidden is never acted on.
	const selectedRows = visibleRows.filter(({ key }) => selectedKeys.has(key));
	const writableRows = selectedRows.filter(({ sourceId }) => !getDisabledReason(sourceId));
	const removalBlock = actions.getRemovalBlock(selectedRows);
	const endSelection = () => onChange(null);

	function createPauseButton(action: PauseAction) {
		return {
			label: t(`queue.action.${action}`),
			disabled: filterByPauseAction(writableRows, action).length === 0,
			onPress: () => {
				actions.setPaused(writableRows, action);
				endSelection();
			},
		};
	}

	return (
		<SelectionBar
			selectedCount={selectedRows.length}
			totalCount={visibleRows.length}
			description={selectedRows.length === 0 ? t("queue.selection.hint") : undefined}
			disabledReason={removalBlock}
			actions={[
				createPauseButton("pause"),
				createPauseButton("resume"),
				{
					label: t("queue.action.remove"),
					variant: "destructive",
					disabled: selectedRows.length === 0 || removalBlock !== null,
					onPress: () => actions.openRemoveSheet(selectedRows, endSelection),
				},
			]}
			onSelectAll={() => onChange(new Set(visibleRows.map(({ key }) => key)))}
			onDeselectAll={() => onChange(new Set())}
			onClose={endSelection}
		/>
	);
}
