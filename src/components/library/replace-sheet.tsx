import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Consequence } from "~/components/consequence-list";
import { openReleases } from "~/components/navigation/title-links";
import { PlanSheet, type PlanText } from "~/components/plan-sheet";
import { t } from "~/i18n";
import { formatReleaseName, joinLabels } from "~/i18n/format";
import type { ReplacementChoices, ReplacementPlan } from "~/models/library/file-deletion";
import type { TitleScope } from "~/models/library/title";
import { ChoiceRow } from "~/primitives/choice-row";
import { RowGroup } from "~/primitives/row-group";
import { SegmentedControl } from "~/primitives/segmented-control";
import { replaceFilesWrite } from "~/queries/library/file-writes";
import { usePlan } from "~/queries/use-plan";
import type { WriteReport } from "~/queries/write-report";
import { useInstance } from "~/state/instances";
import { describeDeletedFiles, describeRecycleBin } from "./file-text";
import { TitleThumbnail } from "./title-heading";

const METHODS = ["search", "choose"] as const;

function describeBlocklisting({ source }: ReplacementPlan, name: string): Consequence {
	if (!source) {
		const detail = t("files.replace.plan.noSource.detail", { name });
		return { kind: "warning", title: t("files.replace.plan.noSource.title"), detail };
	}
	const title = t("files.replace.plan.blocklisted", { count: source.partCount });
	return { kind: "note", title, detail: formatReleaseName(source.releaseName) };
}

function listFileConsequences(plan: ReplacementPlan, name: string): Consequence[] {
	const { files, settings, deletesNow, method } = plan;
	const count = files.length;
	if (count === 0) return [];
	if (deletesNow) {
		const consequences = [describeDeletedFiles(files), describeRecycleBin(settings, name)];
		if (!settings.unmonitorsDeleted) return consequences;
		return [
			...consequences,
			{ kind: "warning", title: t("files.replace.plan.unmonitored", { name }) },
		];
	}
	const detail = t(`files.replace.plan.kept.${method}`, { name });
	return [{ kind: "kept", title: t("files.replace.plan.kept.title", { count }), detail }];
}

function describeNextStep(plan: ReplacementPlan, name: string): Consequence {
	const searchesToo = plan.method === "choose" && plan.source !== null && plan.redownloadsFailed;
	return {
		kind: "note",
		title: t(`files.replace.plan.next.${plan.method}`, { name }),
		detail: searchesToo ? t("files.replace.plan.searchesToo", { name }) : null,
	};
}

type ReplaceSheetProps = {
	instanceId: string;
	/** A movie (`title`), an episode (`part`) or an album (`group`). */
	scope: TitleScope;
	/** Names the episode or the album. */
	scopeLabel?: string;
	/** Runs when the user has confirmed. */
	onSend?(report: Promise<WriteReport>): void;
};

/** Blocklists the release that produced a file, and then searches or opens the list of releases. */
export function ReplaceSheet({ instanceId, scope, scopeLabel, onSend }: ReplaceSheetProps) {
	const { t } = useTranslation();
	const name = useInstance(instanceId)?.name ?? "";
	const [choices, setChoices] = useState<ReplacementChoices>({
		method: "search",
		deletesNow: false,
	});
	const controls = usePlan(replaceFilesWrite, { instanceId, scope }, choices);
	const title = controls.state?.title;
	const count = controls.state?.files.length ?? 1;
	const actionLabel = t(`files.replace.confirm.${choices.method}`);

	function describePlan(plan: ReplacementPlan): PlanText {
		return {
			consequences: [
				describeBlocklisting(plan, name),
				...listFileConsequences(plan, name),
				describeNextStep(plan, name),
			],
			confirmLabel: plan.deletionKeys.length > 0 ? t("title.delete.next") : actionLabel,
			deletionTitle: t("files.delete.secondQuestion", { count }),
			deletionLabel: t(`files.replace.confirmDeletion.${plan.method}`),
		};
	}

	async function continueAfterSend(report: Promise<WriteReport>): Promise<void> {
		onSend?.(report);
		const { outcome } = await report;
		if (outcome === "confirmed" && choices.method === "choose")
			openReleases(instanceId, scope, scopeLabel);
	}

	return (
		<PlanSheet
			title={t("files.replace.question", { count: Math.max(1, count) })}
			subtitle={joinLabels(title?.title, scopeLabel, name)}
			leading={title && <TitleThumbnail title={title} />}
			controls={controls}
			describePlan={describePlan}
			loadingLabel={actionLabel}
			onSend={continueAfterSend}
		>
			<SegmentedControl
				segments={METHODS.map((value) => ({ value, label: t(`files.replace.method.${value}`) }))}
				selectedValue={choices.method}
				onChange={(method) => setChoices({ ...choices, method })}
			/>
			{count > 0 && (
				<RowGroup>
					<ChoiceRow
						role="checkbox"
						title={t("files.replace.deleteOption", { count })}
						subtitle={t("files.replace.deleteNote")}
						isSelected={choices.deletesNow}
						onPress={() => setChoices({ ...choices, deletesNow: !choices.deletesNow })}
					/>
				</RowGroup>
			)}
		</PlanSheet>
	);
}
