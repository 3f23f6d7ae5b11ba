import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Consequence } from "~/components/consequence-list";
import { PlanSheet, type PlanText } from "~/components/plan-sheet";
import { t } from "~/i18n";
import { formatBytes } from "~/i18n/format";
import { sumFileSizes } from "~/models/library/library-file";
import type { Title } from "~/models/library/title";
import type { InstanceTitles, TitleDeletionPlan } from "~/models/library/title-deletion";
import { ChoiceRow } from "~/primitives/choice-row";
import { RowGroup } from "~/primitives/row-group";
import { deleteTitlesWrite } from "~/queries/library/title-deletion-writes";
import { usePlan } from "~/queries/use-plan";
import { useEnabledInstances } from "~/state/instances";
import { describeRecycleBin, joinFirstNames } from "./file-text";
import { TitleThumbnail } from "./title-heading";

function describeFiles(
	{ titles, settings }: InstanceTitles,
	deleteFiles: boolean,
	name: string,
): Consequence[] {
	const [firstTitle] = titles;
	const size = formatBytes(sumFileSizes(titles));
	if (!deleteFiles) {
		const hasFiles = titles.some(({ hasFile }) => hasFile);
		return hasFiles ? [{ kind: "kept", title: t("title.delete.plan.filesStay", { size }) }] : [];
	}
	// A book's manager deletes the files that it tracks. The others delete the title's whole directory.
	const target = firstTitle?.kind === "audiobook" ? "files" : "folders";
	const count = titles.length;
	const directory = count === 1 ? firstTitle?.directory : null;
	const untrackedNote = target === "folders" ? t("title.delete.plan.untracked", { name }) : null;
	return [
		{
			kind: "deletion",
			title: t(`title.delete.plan.${target}`, { count, size, name }),
			detail: [directory, untrackedNote].filter(Boolean).join("\n"),
		},
		describeRecycleBin(settings, name),
	];
}

function describeInstance(
	instance: InstanceTitles,
	{ deleteFiles, addExclusion }: TitleDeletionPlan,
	name: string,
): Consequence[] {
	const { titles, absentTitles, hasImportListExclusions } = instance;
	const consequences: Consequence[] = [];
	if (absentTitles.length > 0) {
		const title = t("title.delete.plan.absent", { count: absentTitles.length, name });
		consequences.push({ kind: "note", title });
	}
	const count = titles.length;
	if (count === 0) return consequences;
	consequences.push(
		{
			kind: "note",
			title: t("title.delete.plan.removed", { count, name }),
			detail:
				count === 1
					? t("title.delete.plan.historyRemoved")
					: joinFirstNames(titles.map(({ title }) => title)),
		},
		...describeFiles(instance, deleteFiles, name),
	);
	if (addExclusion && hasImportListExclusions)
		consequences.push({ kind: "note", title: t("title.delete.plan.excluded", { count, name }) });
	return consequences;
}

type DeleteTitleSheetProps = {
	titles: Title[];
	/** Runs when the user has confirmed the deletion. */
	onDelete?(): void;
};

/** Deletes one title or many, with the choice to delete their files and to exclude them from import lists. */
export function DeleteTitleSheet({ titles, onDelete }: DeleteTitleSheetProps) {
	const { t } = useTranslation();
	const instances = useEnabledInstances("library");
	const [choices, setChoices] = useState({ deleteFiles: false, addExclusion: false });
	const controls = usePlan(deleteTitlesWrite, titles, choices);
	const count = titles.length;
	const onlyTitle = count === 1 ? titles[0] : undefined;
	const getName = (instanceId: string) => instances.find(({ id }) => id === instanceId)?.name ?? "";
	const name = [...new Set(titles.map(({ instanceId }) => getName(instanceId)))].join(", ");
	const textValues = { count, name, title: onlyTitle?.title };
	const currentTitles = controls.plan?.titles ?? titles;

	function describePlan(plan: TitleDeletionPlan): PlanText {
		return {
			consequences: plan.instances.flatMap((instance) =>
				describeInstance(instance, plan, getName(instance.instanceId)),
			),
			confirmLabel:
				plan.deletionKeys.length > 0
					? t("title.delete.next")
					: t("title.delete.fromInstance", { name }),
			deletionTitle: t("title.delete.filesQuestion", textValues),
			deletionLabel: t("title.delete.confirmFiles", textValues),
		};
	}

	return (
		<PlanSheet
			title={t("title.delete.question", textValues)}
			subtitle={name}
			leading={onlyTitle && <TitleThumbnail title={onlyTitle} />}
			controls={controls}
			describePlan={describePlan}
			loadingLabel={t("title.delete.fromInstance", { name })}
			onSend={onDelete}
		>
			<RowGroup>
				{currentTitles.some(({ hasFile }) => hasFile) && (
					<ChoiceRow
						role="checkbox"
						title={t("title.delete.filesOption")}
						subtitle={t("title.delete.filesSize", {
							size: formatBytes(sumFileSizes(currentTitles)),
						})}
						isSelected={choices.deleteFiles}
						onPress={() => setChoices({ ...choices, deleteFiles: !choices.deleteFiles })}
					/>
				)}
				{controls.state?.some(({ hasImportListExclusions }) => hasImportListExclusions) && (
					<ChoiceRow
						role="checkbox"
						title={t("title.delete.exclusionOption")}
						subtitle={t("title.delete.exclusionNote", { count })}
						isSelected={choices.addExclusion}
						onPress={() => setChoices({ ...choices, addExclusion: !choices.addExclusion })}
					/>
				)}
			</RowGroup>
		</PlanSheet>
	);
}
