import { useState } from "react";
import { useTranslation } from "react-i18next";
import { formatBytes, formatReleaseName, joinLabels } from "~/i18n/format";
import { planRemoval } from "~/models/queue/queue-removal";
import type { QueueRow } from "~/models/queue/queue-row";
import {
	canChooseDataRemoval,
	canStopTracking,
	DEFAULT_REMOVAL_CHOICES,
	type RemovalChoices,
} from "~/models/queue/row-removal";
import { Button } from "~/primitives/button";
import { ChoiceRow } from "~/primitives/choice-row";
import { RowGroup } from "~/primitives/row-group";
import type { SheetHeading } from "~/primitives/sheet/sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { stopTrackingWrite } from "~/queries/queue/queue-writes";
import { removeRowsWrite } from "~/queries/queue/removal-writes";
import { usePlan } from "~/queries/use-plan";
import { useWrite } from "~/queries/use-write";
import type { WriteReport } from "~/queries/write-report";
import { PlanSheet } from "../plan-sheet";
import { IncludeOwedRow } from "./include-owed-row";
import { describeRemovalPlan } from "./removal-text";
import { getRowHeading } from "./row-poster";
import { useInstanceNameGetter } from "./use-row-names";

type RemoveSheetProps = {
	rows: QueueRow[];
	initialChoices?: Partial<RemovalChoices>;
	/** Runs when the removal starts, before its requests finish. */
	onConfirm?: (report: Promise<WriteReport>) => void;
};

type ChoicesProps = {
	rows: QueueRow[];
	/** The number of selected torrents that the plan protects unless `choices.includesOwed` is set. */
	owedCount: number;
	canDeleteData: boolean;
	choices: RemovalChoices;
	onChange(changes: Partial<RemovalChoices>): void;
};

function RemovalChoiceRows({ rows, owedCount, canDeleteData, choices, onChange }: ChoicesProps) {
	const { t } = useTranslation();
	const { deleteData, blocklist, includesOwed } = choices;
	const canBlocklist = rows.some(({ item }) => item?.canBlocklist);
	const isBlocklisted = blocklist !== "none";
	if (!canDeleteData && !canBlocklist && owedCount === 0) return null;
	return (
		<RowGroup>
			{canDeleteData && (
				<ChoiceRow
					role="checkbox"
					title={t("queue.remove.deleteData")}
					isSelected={deleteData}
					onPress={() => onChange({ deleteData: !deleteData })}
				/>
			)}
			{owedCount > 0 && (
				<IncludeOwedRow owedCount={owedCount} isSelected={includesOwed} onChange={onChange} />
			)}
			{canBlocklist && (
				<ChoiceRow
					role="checkbox"
					title={t("queue.remove.blocklist", { count: rows.length })}
					isSelected={isBlocklisted}
					onPress={() => onChange({ blocklist: isBlocklisted ? "none" : "blocklist_and_search" })}
				/>
			)}
			{isBlocklisted && (
				<ChoiceRow
					role="checkbox"
					title={t("queue.remove.search")}
					isSelected={blocklist === "blocklist_and_search"}
					onPress={() =>
						onChange({
							blocklist: blocklist === "blocklist" ? "blocklist_and_search" : "blocklist",
						})
					}
				/>
			)}
		</RowGroup>
	);
}

/** Offered for a torrent that its manager can drop while its client keeps it. */
function StopTrackingButton({ row: { key, item, download } }: { row: QueueRow }) {
	const { t } = useTranslation();
	const { closeSheet } = useSheet();
	const { send } = useWrite(stopTrackingWrite);
	if (!item || download?.protocol !== "torrent" || !canStopTracking(item)) return null;
	return (
		<Button
			label={t("queue.stopTracking.title")}
			variant="secondary"
			onPress={() => {
				closeSheet();
				send({ key, item });
			}}
		/>
	);
}

function useRemovalHeading(rows: QueueRow[]): SheetHeading {
	const { t } = useTranslation();
	const [row] = rows;
	const size = formatBytes(rows.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0));
	if (!row || rows.length > 1)
		return { title: t("queue.remove.bulkTitle", { count: rows.length }), subtitle: size };
	const { title, subtitle, leading } = getRowHeading(row);
	return {
		title: t("queue.remove.title", { title: formatReleaseName(title) }),
		subtitle: joinLabels(subtitle, size),
		leading,
	};
}

/** The one way to remove downloads. It plans from fresh reads, and guards cross-seeds and seeding goals. */
export function RemoveSheet({ rows, initialChoices, onConfirm }: RemoveSheetProps) {
	const { t } = useTranslation();
	const getName = useInstanceNameGetter();
	const heading = useRemovalHeading(rows);
	const [choices, setChoices] = useState({ ...DEFAULT_REMOVAL_CHOICES, ...initialChoices });
	const controls = usePlan(removeRowsWrite, rows, choices);
	const { state, plan } = controls;
	const guardedPlan = state && planRemoval(state, { ...choices, includesOwed: false });
	const keepingPlan = state && planRemoval(state, { ...choices, deleteData: false });
	// The sheet does not list `keepingPlan`, so it is offered only when it removes as many rows as `plan`.
	const offersKeeping =
		plan?.affectedTorrents.length &&
		keepingPlan?.deletionKeys.length === 0 &&
		keepingPlan.removals.length === plan.removals.length;
	const onlyRow = rows.length === 1 ? rows[0] : undefined;
	return (
		<PlanSheet
			{...heading}
			controls={controls}
			describePlan={(shownPlan) => describeRemovalPlan(shownPlan, getName)}
			loadingLabel={t("queue.action.remove")}
			saferAction={
				offersKeeping
					? {
							label: t("queue.remove.keepData"),
							confirm: (onSend) => controls.confirm(onSend, { ...choices, deleteData: false }),
						}
					: undefined
			}
			extraButtons={onlyRow && <StopTrackingButton row={onlyRow} />}
			onSend={onConfirm}
		>
			{state && (
				<RemovalChoiceRows
					rows={rows}
					owedCount={guardedPlan?.protectedDebts.length ?? 0}
					canDeleteData={state.targets.some(canChooseDataRemoval)}
					choices={choices}
					onChange={(changes) => setChoices({ ...choices, ...changes })}
				/>
			)}
		</PlanSheet>
	);
}
