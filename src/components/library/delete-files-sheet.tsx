import { useTranslation } from "react-i18next";
import type { Consequence } from "~/components/consequence-list";
import { PlanSheet, type PlanText } from "~/components/plan-sheet";
import { t } from "~/i18n";
import { describeParts } from "~/i18n/describe-parts";
import { joinLabels } from "~/i18n/format";
import type { FileDeletionPlan } from "~/models/library/file-deletion";
import { deleteFilesWrite, type FileSelection } from "~/queries/library/file-writes";
import { usePlan } from "~/queries/use-plan";
import { useInstance } from "~/state/instances";
import { describeDeletedFiles, describeRecycleBin } from "./file-text";
import { TitleThumbnail } from "./title-heading";

function listConsequences(plan: FileDeletionPlan, name: string): Consequence[] {
	const { files, settings, redownload, title } = plan;
	const [firstFile] = files;
	if (!firstFile) return [{ kind: "note", title: t("files.delete.alreadyDeleted") }];
	const count = files.length;
	const consequences = [describeDeletedFiles(files)];
	if (count === 1 && firstFile.parts.length > 1) {
		const parts = describeParts(firstFile.parts);
		consequences.push({ kind: "warning", title: t("files.delete.plan.sharedFile", { parts }) });
	}
	if (title.kind !== "artist")
		consequences.push({ kind: "note", title: t("files.delete.plan.subtitles") });
	return [
		...consequences,
		describeRecycleBin(settings, name),
		{
			kind: "note",
			title: t(`files.delete.plan.redownload.${redownload}.title`, { count, name }),
			detail: t(`files.delete.plan.redownload.${redownload}.detail`, { name }),
		},
	];
}

type DeleteFilesSheetProps = FileSelection & {
	/** Names the season, album or episode. */
	scopeLabel?: string;
};

/** Deletes one library file, or all files of a title, a season or an album. */
export function DeleteFilesSheet({ scopeLabel, ...selection }: DeleteFilesSheetProps) {
	const { t } = useTranslation();
	const name = useInstance(selection.instanceId)?.name ?? "";
	const controls = usePlan(deleteFilesWrite, selection, null);
	const title = controls.state?.title;
	const fileCount = controls.state?.files.length ?? 1;

	function describePlan(plan: FileDeletionPlan): PlanText {
		const count = plan.files.length;
		return {
			consequences: listConsequences(plan, name),
			confirmLabel: t(count > 0 ? "title.delete.next" : "files.done"),
			deletionTitle: t("files.delete.secondQuestion", { count }),
			deletionLabel: t("files.delete.confirm", { count }),
		};
	}

	return (
		<PlanSheet
			title={t("files.delete.question", { count: Math.max(1, fileCount) })}
			subtitle={joinLabels(title?.title, scopeLabel, name)}
			leading={title && <TitleThumbnail title={title} />}
			controls={controls}
			describePlan={describePlan}
			loadingLabel={t("title.delete.next")}
		/>
	);
}
