import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes } from "~/i18n/format";
import {
	canChooseDataRemoval,
	planRemoval,
	type RemovalChoices,
} from "~/models/queue/queue-removal";
import type { QueueRow } from "~/models/queue/queue-row";
import { ChoiceRow } from "~/primitives/choice-row";
import { Notice } from "~/primitives/notice";
import { RowGroup } from "~/primitives/row-group";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { removeRows } from "~/queries/queue/queue-writes";
import { useRuntime } from "~/runtime/app-runtime";
import { getRowHeading } from "./row-poster";
import { getRowTitle } from "./row-text";
import { useRowNames } from "./use-row-names";

type RemoveSheetProps = {
	rows: QueueRow[];
	initialBlocklist?: RemovalChoices["blocklist"];
	/** Runs when the user confirms, before the requests finish. */
	onConfirm?: () => void;
};

export function RemoveSheet({ rows, initialBlocklist = "none", onConfirm }: RemoveSheetProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const [deleteData, setDeleteData] = useState(false);
	const [blocklist, setBlocklist] = useState(initialBlocklist);
	const choices = { deleteData, blocklist };
	const onlyRow = rows.length === 1 ? rows[0] : undefined;
	const names = useRowNames(onlyRow);
	const { mutate: startRemoval } = useMutation({
		mutationFn: () => removeRows(runtime, rows, choices),
		onSuccess: () =>
			showToast({
				title: t(`queue.remove.done.${blocklist}`),
				message: onlyRow ? getRowTitle(onlyRow) : t("queue.downloadCount", { count: rows.length }),
			}),
	});

	const effects = rows.map((row) => planRemoval(row, choices).effect);
	const deletedRows = rows.filter((_row, index) => effects[index] === "files_deleted");
	const effectSentences = [...new Set(effects)].map((effect) =>
		onlyRow
			? t(`queue.remove.effect.${effect}`, names)
			: t(`queue.remove.bulkEffect.${effect}`, {
					count: effects.filter((other) => other === effect).length,
				}),
	);
	const canDeleteData = rows.some(canChooseDataRemoval);
	const canBlocklist = rows.some(({ item }) => item?.canBlocklist);
	const isBlocklisted = blocklist !== "none";
	if (
		isBlocklisted &&
		effects.some((effect) => effect === "files_kept" || effect === "stays_in_client")
	)
		effectSentences.push(t("queue.remove.blocklistCaveat"));
	const heading = onlyRow
		? getRowHeading(onlyRow)
		: { title: t("queue.remove.title", { count: rows.length }) };

	function removeNow(): void {
		startRemoval();
		onConfirm?.();
	}

	function confirmDeletion(): void {
		const size = formatBytes(deletedRows.reduce((sum, row) => sum + row.downloadedBytes, 0));
		openSheet(
			<ConfirmSheet
				title={t("queue.remove.confirm.title", { size })}
				subtitle={
					onlyRow ? getRowTitle(onlyRow) : t("queue.downloadCount", { count: deletedRows.length })
				}
				message={t("queue.remove.confirm.message")}
				confirmLabel={t("queue.remove.confirm.button")}
				onConfirm={removeNow}
			/>,
		);
	}

	return (
		<ConfirmSheet
			{...heading}
			confirmLabel={t(deletedRows.length > 0 ? "queue.remove.withFiles" : "queue.action.remove")}
			onConfirm={deletedRows.length > 0 ? confirmDeletion : removeNow}
		>
			{(canDeleteData || canBlocklist) && (
				<RowGroup>
					{canDeleteData && (
						<ChoiceRow
							role="checkbox"
							title={t("queue.remove.deleteData")}
							isSelected={deleteData}
							onPress={() => setDeleteData(!deleteData)}
						/>
					)}
					{canBlocklist && (
						<ChoiceRow
							role="checkbox"
							title={t("queue.remove.blocklist", { count: rows.length })}
							subtitle={t("queue.remove.blocklistHint", { count: rows.length })}
							isSelected={isBlocklisted}
							onPress={() => setBlocklist(isBlocklisted ? "none" : "blocklist_and_search")}
						/>
					)}
					{isBlocklisted && (
						<ChoiceRow
							role="checkbox"
							title={t("queue.remove.search")}
							isSelected={blocklist === "blocklist_and_search"}
							onPress={() =>
								setBlocklist(blocklist === "blocklist" ? "blocklist_and_search" : "blocklist")
							}
						/>
					)}
				</RowGroup>
			)}
			<Notice
				tone={deletedRows.length > 0 ? "warning" : "neutral"}
				message={effectSentences.join(" ")}
			/>
		</ConfirmSheet>
	);
}
