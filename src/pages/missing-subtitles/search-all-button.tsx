import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useWriteDisabledReason } from "~/hooks/use-write-disabled-reason";
import type { SubtitleKind } from "~/models/subtitles/subtitle";
import { Button } from "~/primitives/button";
import { ConfirmSheet } from "~/primitives/sheet/confirm-sheet";
import { useSheet } from "~/primitives/sheet/sheet-state";
import { showToast } from "~/primitives/toast";
import { changeSubtitles } from "~/queries/subtitles/subtitles";
import { useRuntime } from "~/runtime/app-runtime";

type SearchAllButtonProps = { instanceId: string; kind: SubtitleKind; hasMissing: boolean };

export function SearchAllButton({ instanceId, kind, hasMissing }: SearchAllButtonProps) {
	const { t } = useTranslation();
	const runtime = useRuntime();
	const { openSheet } = useSheet();
	const disabledReason = useWriteDisabledReason(instanceId);
	const search = useMutation({
		mutationFn: () =>
			changeSubtitles(runtime, instanceId, (client) => client.searchAllMissing(kind)),
		onSuccess: () =>
			showToast({
				title: t("subtitles.search.allStarted"),
				message: t("subtitles.search.allStartedMessage"),
			}),
	});
	const confirmation = (
		<ConfirmSheet
			title={t(`subtitles.search.confirmAll.${kind}`)}
			message={t("subtitles.search.confirmAll.message")}
			confirmLabel={t("subtitles.search.all")}
			isDestructive={false}
			onConfirm={() => search.mutate()}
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
