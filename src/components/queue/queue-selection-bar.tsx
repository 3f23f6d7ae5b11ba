import { useTranslation } from "react-i18next";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import type { PauseAction, QueueRow } from "~/models/queue/queue-row";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { SelectionBar } from "../selection-bar";
import { BulkMenu } from "./bulk-menu";
import { filterByPauseAction, useQueueActions } from "./use-queue-actions";

type QueueSelectionBarProps = {
	visibleRows: QueueRow[];
	selectedKeys: ReadonlySet<string>;
	/** Null ends selection mode. */
	onChange(selectedKeys: ReadonlySet<string> | null): void;
};

export function QueueSelectionBar({ visibleRows, selectedKeys, onChange }: QueueSelectionBarProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const actions = useQueueActions();
	const getDisabledReason = useWriteDisabledReasonGetter();
	// A row that a filter or a poll has hidden is never acted on.
	const selectedRows = visibleRows.filter(({ key }) => selectedKeys.has(key));
	// A write goes to all selected rows, so that its report counts those that it could not change.
	const writableRows = selectedRows.filter(
		({ download }) => download && !getDisabledReason(download.instanceId),
	);
	const downloads = selectedRows.flatMap(({ download }) => download ?? []);
	const removalDisabledReason = actions.getRemovalDisabledReason(selectedRows);
	const endSelection = () => onChange(null);

	function createPauseButton(action: PauseAction) {
		return {
			label: t(`queue.action.${action}`),
			disabled: filterByPauseAction(writableRows, action).length === 0,
			onPress: () => {
				actions.setPaused(selectedRows, action);
				endSelection();
			},
		};
	}

	return (
		<SelectionBar
			selectedCount={selectedRows.length}
			totalCount={visibleRows.length}
			description={selectedRows.length === 0 ? t("queue.selection.hint") : undefined}
			disabledReason={removalDisabledReason}
			actions={[
				createPauseButton("pause"),
				createPauseButton("resume"),
				{
					label: t("queue.selection.more"),
					disabled: writableRows.length === 0,
					onPress: () => openSheet(<BulkMenu downloads={downloads} onSend={endSelection} />),
				},
				{
					label: t("queue.action.remove"),
					variant: "destructive",
					disabled: selectedRows.length === 0 || removalDisabledReason !== null,
					onPress: () => actions.openRemoveSheet(selectedRows, endSelection),
				},
			]}
			onSelectAll={() => onChange(new Set(visibleRows.map(({ key }) => key)))}
			onDeselectAll={() => onChange(new Set())}
			onClose={endSelection}
		/>
	);
}
