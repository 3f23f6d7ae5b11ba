import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReasonGetter } from "~/hooks/use-write-disabled-reason";
import { getPauseAction, type PauseAction, type QueueRow } from "~/models/queue/queue-row";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import {
	listInstanceIds,
	type RetryAction,
	retryRow,
	setRowsPaused,
} from "~/queries/queue/queue-writes";
import { useRuntime } from "~/runtime/app-runtime";
import { findInstance } from "~/state/instances";
import { RemoveSheet } from "./remove-sheet";

type QueueActions = {
	/** Skips the rows to which `action` does not apply. Resuming asks first when a whole client is paused. */
	setPaused(rows: QueueRow[], action: PauseAction): void;
	/** `onConfirm` runs when the user confirms the removal, before the requests finish. */
	openRemoveSheet(rows: QueueRow[], onConfirm?: () => void): void;
	retry(row: QueueRow, action: RetryAction): void;
	/** Why the rows cannot be removed now, as user text, or null when they can. */
	getRemovalBlock(rows: QueueRow[]): string | null;
};

export function filterByPauseAction(rows: QueueRow[], action: PauseAction): QueueRow[] {
	return rows.filter(({ download }) => download && getPauseAction(download) === action);
}

export function useQueueActions(): QueueActions {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const getDisabledReason = useWriteDisabledReasonGetter();
	const { mutate: runWrite } = useMutation({ mutationFn: (write: () => Promise<void>) => write() });

	function setPaused(selectedRows: QueueRow[], action: PauseAction): void {
		const rows = filterByPauseAction(selectedRows, action);
		const startWrite = () => runWrite(() => setRowsPaused(runtime, rows, action));
		const pausedClientIds = new Set(
			rows.filter((row) => row.isClientPaused).map((row) => row.sourceId),
		);
		if (action === "pause" || pausedClientIds.size === 0) {
			startWrite();
			return;
		}
		const names = [...pausedClientIds].map((id) => findInstance(runtime.store, id)?.name);
		openSheet(
			<ConfirmSheet
				title={t("queue.resumeClient.title", { name: names.join(", ") })}
				message={t("queue.resumeClient.message")}
				confirmLabel={t("queue.action.resume")}
				isDestructive={false}
				onConfirm={startWrite}
			/>,
		);
	}

	return {
		setPaused,
		openRemoveSheet: (rows, onConfirm) =>
			openSheet(<RemoveSheet rows={rows} onConfirm={onConfirm} />),
		retry: (row, action) =>
			runWrite(async () => {
				await retryRow(runtime, row, action);
				showToast({ title: t(`queue.retried.${action}`), message: row.name });
			}),
		getRemovalBlock: (rows) =>
			listInstanceIds(rows)
				.map((id) => getDisabledReason(id))
				.find(Boolean) ?? null,
	};
}
