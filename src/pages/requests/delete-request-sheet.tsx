import { useTranslation } from "react-i18next";
import type { Consequence } from "~/components/consequence-list";
import { PlanSheet, type PlanText } from "~/components/plan-sheet";
import { t as translate } from "~/i18n";
import type { MediaRequest } from "~/models/requests/media-request";
import type { RequestDeletionPlan } from "~/models/requests/request-deletion";
import { deleteRequestWrite } from "~/queries/requests/request-writes";
import { usePlan } from "~/queries/use-plan";

const REMAINDER_KINDS = { download: "warning", files: "kept" } as const;

function describePlan({ request, remainder }: RequestDeletionPlan): PlanText {
	const consequences: Consequence[] = [
		{
			kind: "deletion",
			title: translate("requests.deletion.request.title"),
			detail: translate("requests.deletion.request.detail", { name: request.requesterName }),
		},
	];
	if (remainder !== "nothing")
		consequences.push({
			kind: REMAINDER_KINDS[remainder],
			title: translate(`requests.deletion.${remainder}.title`),
			detail: translate(`requests.deletion.${remainder}.detail`),
		});
	const label = translate("requests.deletion.confirm");
	return { consequences, confirmLabel: label, deletionTitle: label, deletionLabel: label };
}

type DeleteRequestSheetProps = { request: MediaRequest; title: string; onDelete?(): void };

export function DeleteRequestSheet({ request, title, onDelete }: DeleteRequestSheetProps) {
	const { t } = useTranslation();
	return (
		<PlanSheet
			title={t("requests.deletion.title", { title })}
			controls={usePlan(deleteRequestWrite, request, null)}
			describePlan={describePlan}
			loadingLabel={t("requests.deletion.confirm")}
			onSend={onDelete}
		/>
	);
}
