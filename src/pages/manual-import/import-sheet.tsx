import { useTranslation } from "react-i18next";
import type { Consequence } from "~/components/consequence-list";
import { describeRecycleBin, joinFirstNames } from "~/components/library/file-text";
import { PlanSheet, type PlanText } from "~/components/plan-sheet";
import { t } from "~/i18n";
import { formatBytes, formatReleaseName, joinLabels } from "~/i18n/format";
import type { ImportPlan } from "~/models/library/import-plan";
import { sumFileSizes } from "~/models/library/library-file";
import { type ImportSelection, importFilesWrite } from "~/queries/library/import-writes";
import { usePlan } from "~/queries/use-plan";
import type { WriteReport } from "~/queries/write-report";

function describeRejections({ selected }: ImportPlan, name: string): Consequence[] {
	const reasons = selected.flatMap(
		({ rejections }) => rejections ?? [t("files.import.unevaluated", { name })],
	);
	if (reasons.length === 0) return [];
	const detail = [...new Set(reasons)].join("\n");
	return [{ kind: "warning", title: t("files.import.plan.rejected", { name }), detail }];
}

function describeReplaced({ replacedFiles, settings }: ImportPlan, name: string): Consequence[] {
	const count = replacedFiles.length;
	if (count === 0) return [];
	const size = formatBytes(sumFileSizes(replacedFiles));
	const names = joinFirstNames(replacedFiles.map((file) => joinLabels(file.name, file.quality)));
	return [
		{
			kind: "deletion",
			title: t("files.import.plan.replaced", { count, size }),
			detail: `${names}\n${t("files.import.plan.replacedFirst", { name })}`,
		},
		describeRecycleBin(settings, name),
	];
}

function describeUnselected({ unselected, discardedFiles, item }: ImportPlan): Consequence[] {
	const count = unselected.length;
	if (count === 0) return [];
	if (discardedFiles.length === 0)
		return [{ kind: "kept", title: t("files.import.plan.kept", { count }) }];
	const size = formatBytes(sumFileSizes(discardedFiles));
	const timing = t(
		`files.import.plan.discardTiming.${item.protocol === "torrent" ? "torrent" : "usenet"}`,
	);
	return [
		{
			kind: "deletion",
			title: t("files.import.plan.discarded", { count, size }),
			detail: `${joinFirstNames(discardedFiles.map(({ name }) => name))}\n${timing}`,
		},
	];
}

type ImportSheetProps = {
	selection: ImportSelection;
	instanceName: string;
	onSend(report: Promise<WriteReport>): void;
};

export function ImportSheet({ selection, instanceName: name, onSend }: ImportSheetProps) {
	const { t } = useTranslation();
	const controls = usePlan(importFilesWrite, selection, null);
	const count = controls.plan?.selected.length ?? selection.candidates.length;
	const importLabel = t("files.import.confirm", { count });

	function describePlan(plan: ImportPlan): PlanText {
		const deletionCount = plan.deletionKeys.length;
		return {
			consequences: [
				{ kind: "kept", title: t("files.import.plan.imported", { count, name }) },
				...describeRejections(plan, name),
				...describeReplaced(plan, name),
				...describeUnselected(plan),
			],
			confirmLabel: deletionCount > 0 ? t("title.delete.next") : importLabel,
			deletionTitle: t("files.delete.secondQuestion", { count: deletionCount }),
			deletionLabel: t("files.import.confirmDeletion", { count: deletionCount }),
		};
	}

	return (
		<PlanSheet
			title={t("files.import.question", { count })}
			subtitle={formatReleaseName(selection.item.releaseName)}
			controls={controls}
			describePlan={describePlan}
			loadingLabel={importLabel}
			onSend={onSend}
		/>
	);
}
