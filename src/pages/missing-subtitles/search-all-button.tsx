import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { SubtitleKind } from "~/models/subtitles/subtitle";
import { Button } from "~/primitives/button";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { searchAllSubtitlesWrite } from "~/queries/subtitles/subtitle-writes";
import { useWrite } from "~/queries/use-write";

type SearchAllButtonProps = { instanceId: string; kind: SubtitleKind; hasMissing: boolean };

export function SearchAllButton({ instanceId, kind, hasMissing }: SearchAllButtonProps) {
	const { t } = useTranslation();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(instanceId);
	const search = useWrite(searchAllSubtitlesWrite);
	const confirmation = (
		<ConfirmSheet
			title={t(`subtitles.search.confirmAll.${kind}`)}
			message={t("subtitles.search.confirmAll.message")}
			confirmLabel={t("subtitles.search.all")}
			isDestructive={false}
			onConfirm={() => search.send({ instanceId, kind })}
		/>
	);
	return (
		<Button
			label={t("subtitles.search.all")}
			variant="secondary"
			isCompact
			isBusy={search.isPending}
			disabled={!hasMissing || disabledReason !== null}
			onPress={() => openSheet(confirmation)}
		/>
	);
}
