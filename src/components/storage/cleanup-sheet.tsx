import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TitleThumbnail } from "~/components/library/title-heading";
import { PlanSheet } from "~/components/plan-sheet";
import { IncludeOwedRow } from "~/components/queue/include-owed-row";
import { useInstanceNameGetter } from "~/components/queue/use-row-names";
import { formatBytes, joinLabels } from "~/i18n/format";
import { sumFileSizes } from "~/models/library/library-file";
import {
	type CleanupAction,
	type CleanupChoices,
	type CleanupPlan,
	type CleanupState,
	INITIAL_CLEANUP_CHOICES,
	planCleanup,
} from "~/models/storage/cleanup-plan";
import type { StorageEntry } from "~/models/storage/storage-lists";
import { ChoiceRow } from "~/primitives/choice-row";
import { RowGroup } from "~/primitives/row-group";
import { cleanUpWrite } from "~/queries/storage/cleanup-writes";
import { usePlan } from "~/queries/use-plan";
import type { WriteReport } from "~/queries/write-report";
import { describeCleanupPlan } from "./cleanup-text";

type ChoiceRowsProps = {
	state: CleanupState;
	choices: CleanupChoices;
	onChange(changes: Partial<CleanupChoices>): void;
};

function listActions({ targets }: CleanupState): CleanupAction[] {
	const actions: CleanupAction[] = [];
	if (targets.some(({ manager }) => manager.canDeleteFiles)) actions.push("delete_files");
	if (targets.every(({ seasonNumbers }) => seasonNumbers === null)) actions.push("delete_titles");
	return actions;
}

function ChoiceRows({ state, choices, onChange }: ChoiceRowsProps) {
	const { t } = useTranslation();
	const { removesTorrents, includesOwed } = choices;
	const torrentCount = state.removalState.targets.length;
	const guardedPlan = planCleanup(state, { ...choices, includesOwed: false });
	const owedCount = guardedPlan.removal?.protectedDebts.length ?? 0;
	return (
		<RowGroup>
			{listActions(state).map((action) => (
				<ChoiceRow
					key={action}
					title={t(`storage.plan.${action}.title`)}
					subtitle={t(`storage.plan.${action}.subtitle`)}
					isSelected={choices.action === action}
					onPress={() => onChange({ action })}
				/>
			))}
			{torrentCount > 0 && (
				<ChoiceRow
					role="checkbox"
					title={t("storage.plan.removeTorrents", { count: torrentCount })}
					isSelected={removesTorrents}
					onPress={() => onChange({ removesTorrents: !removesTorrents, includesOwed: false })}
				/>
			)}
			{owedCount > 0 && (
				<IncludeOwedRow owedCount={owedCount} isSelected={includesOwed} onChange={onChange} />
			)}
		</RowGroup>
	);
}

type CleanupSheetProps = {
	entries: StorageEntry[];
	/** Runs when the write starts. */
	onSend(plan: CleanupPlan, report: Promise<WriteReport>): void;
};

/** One plan for the files, titles and torrents of `entries`. No choice is preselected. */
export function CleanupSheet({ entries, onSend }: CleanupSheetProps) {
	const { t } = useTranslation();
	const getName = useInstanceNameGetter();
	const [choices, setChoices] = useState(INITIAL_CLEANUP_CHOICES);
	const controls = usePlan(cleanUpWrite, entries, choices);
	const { state, plan } = controls;
	const onlyTitle = entries.length === 1 ? entries[0]?.title : undefined;
	return (
		<PlanSheet
			title={t("storage.plan.question")}
			subtitle={joinLabels(
				onlyTitle?.title ?? t("storage.plan.itemCount", { count: entries.length }),
				t("storage.upTo", { size: formatBytes(sumFileSizes(entries)) }),
			)}
			leading={onlyTitle && <TitleThumbnail title={onlyTitle} />}
			controls={controls}
			describePlan={(shownPlan) => describeCleanupPlan(shownPlan, getName)}
			loadingLabel={t("storage.plan.choose")}
			onSend={(report) => plan && onSend(plan, report)}
		>
			{state && state.targets.length > 0 && (
				<ChoiceRows
					state={state}
					choices={choices}
					onChange={(changes) => setChoices({ ...choices, ...changes })}
				/>
			)}
		</PlanSheet>
	);
}
