import { useTranslation } from "react-i18next";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { getPauseAction, type PauseAction, type QueueRow } from "~/models/queue/queue-row";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { setPausedWrite } from "~/queries/queue/pause-writes";
import { useWrite } from "~/queries/use-write";
import { RemoveSheet } from "./remove-sheet";
import { useInstanceNameGetter } from "./use-row-names";

type QueueActions = {
	/** Skips the rows to which `action` does not apply. Resuming asks first when a whole client is paused. */
	setPaused(rows: QueueRow[], action: PauseAction): void;
	/** `onConfirm` runs when the removal starts, before its requests finish. */
	openRemoveSheet(rows: QueueRow[], onConfirm?: () => void): void;
	/** Why none of the rows can be removed now, as user text, or null when one can. */
	getRemovalDisabledReason(rows: QueueRow[]): string | null;
};

/** Includes the unfinished rows without a client, so that the write reports them as not changed. */
export function filterByPauseAction(rows: QueueRow[], action: PauseAction): QueueRow[] {
	return rows.filter(({ download, item, state }) =>
		download
			? getPauseAction(download) === action
			: item?.stage === "downloading" && (state === "paused") === (action === "resume"),
	);
}

export function useQueueActions(): QueueActions {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const getName = useInstanceNameGetter();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const { send } = useWrite(setPausedWrite);

	function setPaused(selectedRows: QueueRow[], action: PauseAction): void {
		const rows = filterByPauseAction(selectedRows, action);
		const pausedClientIds = new Set(
			rows.filter((row) => row.isClientPaused).map((row) => row.sourceId),
		);
		if (action === "pause" || pausedClientIds.size === 0) {
			send({ rows, action });
			return;
		}
		openSheet(
			<ConfirmSheet
				title={t("queue.resumeClient.title", {
					name: [...pausedClientIds].map(getName).join(", "),
				})}
				message={t("queue.resumeClient.message")}
				confirmLabel={t("queue.action.resume")}
				isDestructive={false}
				onConfirm={() => send({ rows, action })}
			/>,
		);
	}

	function getRowDisabledReason({ sourceId, item }: QueueRow): string | null {
		return getDisabledReason(sourceId) ?? (item && getDisabledReason(item.instanceId));
	}

	return {
		setPaused,
		openRemoveSheet: (rows, onConfirm) =>
			openSheet(<RemoveSheet rows={rows} onConfirm={onConfirm} />),
		getRemovalDisabledReason: (rows) =>
			rows[0] && rows.every(getRowDisabledReason) ? getRowDisabledReason(rows[0]) : null,
	};
}
